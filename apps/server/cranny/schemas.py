"""Base classes and field types of the request and response schemas."""

from typing import Annotated

from apiflask.fields import UploadFile
from flask import Response
from pydantic import BaseModel, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel

UserText = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00]*$")]
"""Trimmed text without NUL, which PostgreSQL cannot store."""

CountryCode = Annotated[str, StringConstraints(pattern=r"^[A-Za-z]{2}$", to_upper=True)]


class ApiModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, populate_by_name=True, from_attributes=True)


class FileIn(BaseModel):
    file: UploadFile


def create_json_response(model: ApiModel) -> Response:
    """For large responses. APIFlask would build a dictionary first and then encode that."""
    return Response(model.model_dump_json(by_alias=True), mimetype="application/json")
