"""Limits the size of request bodies."""

from flask import request

MAX_UPLOAD_BYTES = 12 * 1024 * 1024
MAX_BODY_BYTES = 512 * 1024


def limit_request_size() -> None:
    is_upload = request.mimetype == "multipart/form-data"
    request.max_content_length = MAX_UPLOAD_BYTES if is_upload else MAX_BODY_BYTES
