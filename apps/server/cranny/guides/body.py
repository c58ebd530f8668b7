"""Turns a guide's Markdown body into what the reader shows."""

import math
import re
from collections.abc import Mapping
from html import escape

import nh3
from markdown_it.tree import SyntaxTreeNode

from cranny.assets.service import get_asset_url
from cranny.markdown import MARKDOWN_PARSER

WORDS_PER_MINUTE = 200
PLATE_PATH_PATTERN = re.compile(r"/plate/[a-z0-9-]+")


def resolve_plate_paths(body: str, plate_asset_ids: Mapping[str, str]) -> str:
    """Replaces each `/plate/<id>` with the URL of that plate's asset."""
    urls = {path: get_asset_url(asset_id) for path, asset_id in plate_asset_ids.items()}
    return PLATE_PATH_PATTERN.sub(lambda match: urls.get(match[0], match[0]), body)


def parse_body(body: str) -> SyntaxTreeNode:
    return SyntaxTreeNode(MARKDOWN_PARSER.parse(body))


def get_figure_images(block: SyntaxTreeNode) -> list[SyntaxTreeNode]:
    """Returns the images of a paragraph that contains nothing else, or an empty list."""
    if block.type != "paragraph":
        return []
    nodes = [node for node in block.children[0].children if node.type != "softbreak"]
    return nodes if all(node.type == "image" for node in nodes) else []


def render_body_html(body: str) -> str:
    html = "".join(render_block(block) for block in parse_body(body).children)
    return nh3.clean(html, allowed_classes={"div": {"figures"}})


def render_block(block: SyntaxTreeNode) -> str:
    if images := get_figure_images(block):
        return f'<div class="figures">{"".join(map(render_figure, images))}</div>\n'
    return str(MARKDOWN_PARSER.renderer.render(block.to_tokens(), MARKDOWN_PARSER.options, {}))


def render_figure(image: SyntaxTreeNode) -> str:
    url = escape(str(image.attrs["src"]))
    caption = escape(image.content)
    # The caption describes the picture, so alt text would be read out twice.
    return f'<figure><img src="{url}" alt=""><figcaption>{caption}</figcaption></figure>'


def calculate_reading_minutes(body: str) -> int:
    words = [word for word in body.split() if any(map(str.isalnum, word))]
    return max(1, math.ceil(len(words) / WORDS_PER_MINUTE))
