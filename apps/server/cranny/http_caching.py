"""Conditional responses for content lists."""

import hashlib
from dataclasses import dataclass

from flask import Response, request

from cranny.schemas import ApiModel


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
