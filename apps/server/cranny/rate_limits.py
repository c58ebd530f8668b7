"""Request rate limits, shared through Redis when it is configured."""

import hashlib
from collections.abc import Callable

from flask import request
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from cranny.services import get_settings


def get_client_key() -> str:
    """Identifies a client by its token, since many phones can share one IP address."""
    authorization = request.headers.get("Authorization")
    if authorization is None:
        return get_remote_address()
    return hashlib.sha256(authorization.encode()).hexdigest()


def scale_limit(request_count: int, period: str) -> Callable[[], str]:
    return lambda: f"{request_count * get_settings().rate_limit_multiplier} per {period}"


limiter = Limiter(
    get_client_key, default_limits=[scale_limit(300, "minute")], in_memory_fallback_enabled=True
)
