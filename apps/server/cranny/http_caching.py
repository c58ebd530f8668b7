"""Responses that clients may cache: content lists and immutable files."""

import hashlib
import io
from dataclasses import dataclass

from flask import Response, request, send_file

from cranny.schemas import ApiModel

ONE_YEAR_SECONDS = 365 * 24 * 60 * 60


@dataclass(frozen=True)
class TaggedJson:
    body: bytes
    etag: str


def serialize_with_etag(model: ApiModel) -> TaggedJson:
    body = model.model_dump_json(by_alias=True).encode()
    return TaggedJson(body, hashlib.sha256(body).hexdigest())


def create_conditional_response(content: TaggedJson) -> Response:
    """Returns the JSON with its ETag, or 304 when the client already has it."""
    response = Response(content.body, mimetype="application/json")
    response.set_etag(content.etag)
    response.cache_control.private = True
    response.cache_control.no_cache = True
    response.make_conditional(request)
    return response


def create_immutable_response(content: bytes, content_type: str) -> Response:
    """Returns a public file whose URL changes with its content."""
    response = send_file(io.BytesIO(content), content_type, max_age=ONE_YEAR_SECONDS)
    response.cache_control.immutable = True
    return response
