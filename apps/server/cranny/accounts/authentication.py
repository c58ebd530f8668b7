"""Bearer authentication for routes: `@blueprint.auth_required(auth)`."""

from typing import cast

from apiflask import HTTPTokenAuth
from flask import request

from cranny.accounts.models import User
from cranny.accounts.tokens import find_token_user

auth = HTTPTokenAuth()


@auth.verify_token
def verify_token(token: str) -> User | None:
    # The lock makes a concurrent merge or account deletion wait for this request's writes.
    return find_token_user(token, lock=request.method != "GET") if token else None


def get_current_user() -> User:
    return cast(User, auth.current_user)
