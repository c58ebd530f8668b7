"""Completes the OpenAPI document that APIFlask generates."""

import json
import re
from typing import Any

from cranny.errors import ErrorCode

SCHEMA_PREFIX = "#/components/schemas/"

ERROR_SCHEMA = {
    "type": "object",
    "required": ["error"],
    "properties": {
        "error": {
            "type": "object",
            "required": ["code", "message", "details"],
            "properties": {
                "code": {"type": "string", "enum": [code.value for code in ErrorCode]},
                "message": {"type": "string"},
                "details": {"type": "object", "additionalProperties": True},
            },
        }
    },
}
ERROR_RESPONSE = {
    "description": "An error with an enumerated code",
    "content": {"application/json": {"schema": {"$ref": f"{SCHEMA_PREFIX}ErrorResponse"}}},
}


def complete_document(generated_document: Any) -> dict[str, Any]:
    document = flatten_schema_names(generated_document)
    schemas = document["components"]["schemas"]
    schemas.pop("HTTPError", None)
    schemas.pop("ValidationError", None)
    schemas["ErrorResponse"] = ERROR_SCHEMA
    for path_item in document["paths"].values():
        for operation in path_item.values():
            responses = operation["responses"].items()
            operation["responses"] = {
                **{status: response for status, response in responses if int(status) < 400},
                "default": ERROR_RESPONSE,
            }
            if "requestBody" in operation:
                operation["requestBody"]["required"] = True
    return document


def flatten_schema_names(document: dict[str, Any]) -> dict[str, Any]:
    """Renames `Parent.Child` to `Child`: APIFlask repeats a nested model under each parent."""
    serialized = re.sub(rf"{SCHEMA_PREFIX}\w+\.", SCHEMA_PREFIX, json.dumps(document))
    flattened: dict[str, Any] = json.loads(serialized)
    schemas = flattened["components"]["schemas"].items()
    flattened["components"]["schemas"] = {name.split(".")[-1]: schema for name, schema in schemas}
    return flattened
