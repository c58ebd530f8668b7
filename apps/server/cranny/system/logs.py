"""One JSON object a line, without tokens, codes, addresses or users' text."""

import logging
import re
import sys
import time
import traceback
from typing import Any
from uuid import uuid4

import structlog
from flask import Flask, Response, g, request, request_started
from structlog.typing import EventDict, Processor

REQUEST_ID_HEADER = "X-Request-Id"
REQUEST_ID_PATTERN = re.compile(r"[A-Za-z0-9-]{8,64}")
# At DEBUG, libraries log request bodies, so that level is not offered. These log noise at INFO.
QUIET_LOGGERS = [
    "engineio.server",
    "socketio.server",
    "celery.app.trace",
    "celery.worker.strategy",
    "httpx2",
    "stripe",
]

logger = structlog.get_logger()


def configure_logging(level: str) -> None:
    """Sends structlog's and the libraries' records to standard error."""
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        describe_exception,
    ]
    renderer = structlog.processors.JSONRenderer()
    # Writes directly, since the `logging` module would triple the cost of each request's line.
    structlog.configure(
        processors=[*processors, renderer],
        logger_factory=structlog.WriteLoggerFactory(sys.stderr),
        wrapper_class=structlog.make_filtering_bound_logger(level),
        cache_logger_on_first_use=True,
    )
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            foreign_pre_chain=[*processors, structlog.stdlib.add_logger_name],
            processors=[structlog.stdlib.ProcessorFormatter.remove_processors_meta, renderer],
        )
    )
    logging.basicConfig(level=level, handlers=[handler], force=True)
    for name in QUIET_LOGGERS:
        logging.getLogger(name).setLevel(logging.WARNING)


def describe_exception(_logger: Any, _method_name: str, event: EventDict) -> EventDict:
    """Logs each exception's type and stack. Its message is left out, as it can quote input."""
    exc_info = event.pop("exc_info", None)
    error = sys.exception() if exc_info is True else exc_info
    error = error[1] if isinstance(error, tuple) else error
    chain: list[BaseException] = []
    while isinstance(error, BaseException) and error not in chain:
        chain.append(error)
        error = error.__cause__ or error.__context__
    if chain:
        event["exceptions"] = [
            {
                "type": type(link).__name__,
                "stack": [
                    f"{frame.filename}:{frame.lineno} in {frame.name}"
                    for frame in traceback.extract_tb(link.__traceback__)
                ],
            }
            for link in chain
        ]
    return event


def register_request_logging(app: Flask) -> None:
    # The signal precedes every `before_request` function, including one that rejects the request.
    request_started.connect(start_request, app)
    app.after_request(log_request)


def start_request(app: Flask, **arguments: object) -> None:
    proxy_id = request.headers.get(REQUEST_ID_HEADER, "")
    g.request_id = proxy_id if REQUEST_ID_PATTERN.fullmatch(proxy_id) else uuid4().hex
    g.request_start = time.perf_counter()
    structlog.contextvars.bind_contextvars(request_id=g.request_id)


def log_request(response: Response) -> Response:
    """Logs the route's pattern and not the URL, whose query can hold a search text."""
    response.headers[REQUEST_ID_HEADER] = g.request_id
    logger.info(
        "request",
        method=request.method,
        route=request.url_rule and request.url_rule.rule,
        status=response.status_code,
        duration_ms=round((time.perf_counter() - g.request_start) * 1000, 1),
    )
    return response
