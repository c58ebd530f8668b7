"""Turns every exception into `{"error": {"code", "message", "details"}}`."""

from typing import Any

import structlog
from apiflask import APIFlask, HTTPError
from sqlalchemy import exc

from cranny.errors import ApiError, ErrorCode

ErrorResponse = tuple[dict[str, Any], int]

CODE_BY_STATUS = {
    401: ErrorCode.UNAUTHORIZED,
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.PAYLOAD_TOO_LARGE,
    422: ErrorCode.VALIDATION_FAILED,
    429: ErrorCode.RATE_LIMITED,
    500: ErrorCode.INTERNAL_ERROR,
}

logger = structlog.get_logger()


def format_api_error(error: ApiError) -> ErrorResponse:
    body = {"code": error.code, "message": error.message, "details": error.details}
    return {"error": body}, error.status


def format_http_error(error: HTTPError) -> tuple[dict[str, Any], int, Any]:
    code = CODE_BY_STATUS.get(error.status_code, ErrorCode.BAD_REQUEST)
    api_error = ApiError(error.status_code, code, str(error.message), dict(error.detail))
    return *format_api_error(api_error), error.headers


def format_database_error(error: Exception) -> ErrorResponse:
    logger.error("database_unavailable", error_type=type(error).__name__)
    message = "The database is unavailable. Repeat the request."
    return format_api_error(ApiError(503, ErrorCode.SERVICE_UNAVAILABLE, message))


def format_driver_error(error: exc.DBAPIError) -> ErrorResponse:
    """psycopg2 reports a lost connection under several classes. Anything else is a defect."""
    if not error.connection_invalidated:
        raise error
    return format_database_error(error)


def format_recursion_error(error: RecursionError) -> ErrorResponse:
    message = "The request body is nested too deeply."
    return format_api_error(ApiError(400, ErrorCode.BAD_REQUEST, message))


def register_error_handlers(app: APIFlask) -> None:
    app.error_processor(format_http_error)
    app.register_error_handler(ApiError, format_api_error)
    app.register_error_handler(exc.OperationalError, format_database_error)
    app.register_error_handler(exc.DBAPIError, format_driver_error)
    app.register_error_handler(exc.TimeoutError, format_database_error)
    app.register_error_handler(RecursionError, format_recursion_error)
