"""Sends one request to the OpenAI-compatible API within a total deadline."""

import asyncio
from collections.abc import Awaitable, Callable
from typing import TypeVar

from openai import AsyncOpenAI

from cranny.hosted.settings import HostedSettings

ResponseT = TypeVar("ResponseT")


def send_request(
    settings: HostedSettings, request: Callable[[AsyncOpenAI], Awaitable[ResponseT]]
) -> ResponseT:
    """Run `request` without retries. Raises `TimeoutError` after `settings.timeout_seconds`.

    The SDK's own timeout applies to each read, so it never expires on a server that sends
    keep-alive bytes. Cancelling the asynchronous client bounds the whole exchange.
    """

    async def send_with_deadline() -> ResponseT:
        async with AsyncOpenAI(
            base_url=str(settings.base_url),
            api_key=settings.api_key.get_secret_value(),
            max_retries=0,
        ) as client:
            return await asyncio.wait_for(request(client), settings.timeout_seconds)

    return asyncio.run(send_with_deadline())
