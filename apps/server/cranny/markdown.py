"""Converts Markdown to sanitised HTML."""

import nh3
from markdown_it import MarkdownIt

MARKDOWN_PARSER = MarkdownIt("commonmark", {"html": False}).enable("table")


def render_markdown(source: str) -> str:
    """Raw HTML in `source` stays text."""
    return nh3.clean(MARKDOWN_PARSER.render(source))
