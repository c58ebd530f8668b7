"""The API's error codes and its one error shape."""

from enum import StrEnum
from typing import Any


class ErrorCode(StrEnum):
    BAD_REQUEST = "bad_request"
    VALIDATION_FAILED = "validation_failed"
    UNAUTHORIZED = "unauthorized"
    NOT_FOUND = "not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    CONFLICT = "conflict"
    PAYLOAD_TOO_LARGE = "payload_too_large"
    RATE_LIMITED = "rate_limited"
    INTERNAL_ERROR = "internal_error"
    SERVICE_UNAVAILABLE = "service_unavailable"
    INVALID_CODE = "invalid_code"
    EXPIRED_CODE = "expired_code"
    TOO_MANY_ATTEMPTS = "too_many_attempts"
    TOO_MANY_CODES = "too_many_codes"
    TOO_MANY_ADDRESSES = "too_many_addresses"
    INVALID_IMAGE = "invalid_image"
    INVALID_AUDIO = "invalid_audio"
    AUDIO_TOO_LONG = "audio_too_long"
    NO_SPEECH = "no_speech"
    UNSUPPORTED_LANGUAGE = "unsupported_language"
    UNKNOWN_MEDIA = "unknown_media"
    SHOP_CLOSED = "shop_closed"
    PRODUCT_UNAVAILABLE = "product_unavailable"
    INSUFFICIENT_STOCK = "insufficient_stock"
    NOT_DELIVERABLE = "not_deliverable"
    PRICE_CHANGED = "price_changed"
    INVALID_ORDER_STATUS = "invalid_order_status"
    PAYMENT_UNAVAILABLE = "payment_unavailable"
    NOT_WITHDRAWABLE = "not_withdrawable"


class ApiError(Exception):
    """A failure that the client can act on. `message` is for developers; apps read `code`."""

    def __init__(
        self, status: int, code: ErrorCode, message: str, details: dict[str, Any] | None = None
    ) -> None:
        super().__init__(message)
        self.status = status
        self.code = code
        self.message = message
        self.details = details or {}


class NotFoundError(ApiError):
    """The record does not exist or belongs to another user."""

    def __init__(self, record_type: str, record_id: object) -> None:
        super().__init__(404, ErrorCode.NOT_FOUND, f"No {record_type} with id {record_id}.")
