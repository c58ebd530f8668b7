"""Typesets PDFs and rasterises SVGs with Typst, which releases the GIL while it works."""

import json
from collections.abc import Mapping
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Any

import typst
from font_hanken_grotesk import font_directory

from cranny.native_limits import release_freed_memory

FONTS = typst.Fonts(include_system_fonts=False, font_paths=[font_directory])
ONE_INCH_SVG_TEMPLATE = b"""
#set page(width: auto, height: auto, margin: 0pt, fill: none)
#image(bytes(sys.inputs.svg), width: 1in)
"""


@release_freed_memory()
def render_pdf(template_path: Path, data: Mapping[str, Any], files: Mapping[str, bytes]) -> bytes:
    """Renders a template that reads `json(bytes(sys.inputs.data))` and the named `files`.

    Text passed in `data` is never parsed as markup.
    """
    with TemporaryDirectory() as directory:
        for name, content in {**files, "main.typ": template_path.read_bytes()}.items():
            Path(directory, name).write_bytes(content)
        return typst.compile(
            Path(directory, "main.typ"), font_paths=FONTS, sys_inputs={"data": json.dumps(data)}
        )


def rasterize_svg(svg: str, width: int) -> bytes:
    """Returns a PNG that is `width` pixels wide."""
    return typst.compile(
        ONE_INCH_SVG_TEMPLATE, format="png", ppi=width, font_paths=FONTS, sys_inputs={"svg": svg}
    )
