"""Bearer authentication for routes: `@blueprint.auth_required(auth)`."""

from typing import cast
from uuid import UUID

from apiflask import HTTPTokenAuth
from flask import request

from cranny.accounts.models import User
from cranny.accounts.tokens import decode_session_id, find_token_user


def verify_token(token: str) -> User | None:
    # The lock makes a concurrent merge or account deletion wait for this request's writes.
    return find_token_user(token, lock=request.method != "GET") if token else None


auth = HTTPTokenAuth()
auth.verify_token(verify_token)


def get_current_user() -> User:
    return cast(User, auth.current_user)


def get_current_session_id() -> UUID:
    return cast(UUID, decode_session_id(auth.get_auth().token))
