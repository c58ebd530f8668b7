"""Converts Markdown to sanitised HTML."""

import nh3
from markdown_it import MarkdownIt

MARKDOWN_PARSER = MarkdownIt("commonmark", {"html": False}).enable("table")
LINE_BREAK_PARSER = MarkdownIt("commonmark", {"html": False, "breaks": True}).enable("table")


def render_markdown(source: str) -> str:
    """Raw HTML in `source` stays text. Line breaks are kept, as a postal address needs."""
    return nh3.clean(LINE_BREAK_PARSER.render(source))
