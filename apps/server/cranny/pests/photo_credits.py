"""Reads the `credits.csv` that accompanies a directory of reference photos."""

import csv
import io
import re
from dataclasses import dataclass
from pathlib import Path

from cranny.content_files import ContentError

DELIMITERS = ",;\t|"
REQUIRED_COLUMNS = ("file", "author", "licence")
COLUMN_ALIASES = {"class": "taxon", "license": "licence"}


@dataclass(frozen=True)
class CreditRow:
    line_number: int
    values: dict[str, str]
    """The non-empty cells by column name."""
    has_surplus_cells: bool


def read_credit_rows(path: Path, encoding: str) -> list[CreditRow]:
    """Returns the non-empty rows below the header. Raises ContentError."""
    try:
        text = path.read_text(encoding=encoding)
    except (OSError, LookupError) as error:
        raise ContentError(f"{path}: {error}") from error
    except UnicodeError as error:
        raise ContentError(
            f"{path}: cannot decode the file as {encoding}. Save it as CSV UTF-8, "
            "or pass its encoding, for example --encoding cp1252."
        ) from error
    lines = io.StringIO(text).readlines()
    header_index, delimiter = find_header(lines, path)
    reader = csv.reader(
        lines[header_index:], delimiter=delimiter, skipinitialspace=True, strict=True
    )
    rows = []
    line_number = header_index + 1
    try:
        columns = [normalize_column_name(cell) for cell in next(reader)]
        line_number += 1
        for cells in reader:
            if any(cell.strip() for cell in cells):
                rows.append(build_row(line_number, columns, cells))
            line_number = header_index + reader.line_num + 1
    except csv.Error as error:
        raise ContentError(f"{path}: line {line_number}: invalid CSV: {error}") from error
    return rows


def find_header(lines: list[str], path: Path) -> tuple[int, str]:
    """Returns the header's line index and delimiter. Spreadsheets may put a title above it."""
    for index, line in enumerate(lines):
        for delimiter in DELIMITERS:
            columns = {normalize_column_name(cell) for cell in line.split(delimiter)}
            if columns.issuperset(REQUIRED_COLUMNS):
                return index, delimiter
    raise ContentError(f"{path}: no header row has the columns {', '.join(REQUIRED_COLUMNS)}")


def normalize_column_name(cell: str) -> str:
    name = "_".join(re.findall(r"[a-z0-9]+", cell.lower()))
    return COLUMN_ALIASES.get(name, name)


def build_row(line_number: int, columns: list[str], cells: list[str]) -> CreditRow:
    values = [" ".join(cell.split()) for cell in cells]
    return CreditRow(
        line_number,
        values={column: value for column, value in zip(columns, values, strict=False) if value},
        has_surplus_cells=any(values[len(columns) :]),
    )
