"""JSON columns must stay readable. Change a sample only with a migration that rewrites the rows."""

import json
from pathlib import Path

import pytest
from pydantic import TypeAdapter

import cranny.app  # noqa: F401 - Importing the application registers every model.
from cranny.database import PydanticJson, db

SAMPLES_PATH = Path(__file__).parent.parent / "fixtures" / "stored_formats.json"
SAMPLES = json.loads(SAMPLES_PATH.read_text(encoding="utf-8"))
JSON_COLUMNS = [
    column
    for table in db.metadata.sorted_tables
    for column in table.columns
    if isinstance(column.type, PydanticJson)
]


@pytest.mark.parametrize("column", JSON_COLUMNS, ids=str)
def test_stored_value_is_read_without_loss(column):
    stored = SAMPLES[str(column)]
    adapter = TypeAdapter(column.type.value_type)

    value = adapter.validate_python(stored)

    assert adapter.dump_python(value, mode="json", exclude_unset=True) == stored
