"""Typesets PDFs with Typst."""

import json
from collections.abc import Mapping
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Any

import typst
from font_hanken_grotesk import font_directory

FONTS = typst.Fonts(include_system_fonts=False, font_paths=[font_directory])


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
