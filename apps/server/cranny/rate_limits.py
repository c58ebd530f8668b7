"""Request rate limits, shared through Redis when it is configured."""

from collections.abc import Callable

from flask import request
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from cranny.accounts.tokens import decode_session_id
from cranny.services import get_settings


def get_client_key() -> str:
    """Identifies a client by its signed token if it has one, since phones can share an address."""
    token = request.authorization.token if request.authorization else None
    session_id = decode_session_id(token) if token else None
    return str(session_id) if session_id else get_remote_address()


def scale_limit(request_count: int, period: str) -> Callable[[], str]:
    return lambda: f"{request_count * get_settings().rate_limit_multiplier} per {period}"


limiter = Limiter(
    get_client_key,
    default_limits=[scale_limit(300, "minute")],
    in_memory_fallback_enabled=True,
    # Only the first thread that finds Redis down retries in memory. Concurrent ones would raise.
    swallow_errors=True,
)
