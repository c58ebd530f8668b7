"""Issues and checks bearer tokens."""

from functools import lru_cache
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlalchemy import Connection, bindparam, select

from cranny.accounts.models import AuthSession, User
from cranny.database import db
from cranny.errors import ApiError, ErrorCode
from cranny.services import get_settings

ALGORITHM = "HS256"
AUDIENCE = "cranny-app"

# Built once, because every request and every socket event runs one of them.
USER_STATEMENT = select(User).join(AuthSession).where(AuthSession.id == bindparam("session_id"))
LOCKING_USER_STATEMENT = USER_STATEMENT.with_for_update(read=True, key_share=True, of=User)
SESSION_STATEMENT = select(AuthSession.id).filter_by(id=bindparam("session_id"))


def build_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.from_secret(secret_key.get_secret_value(), ALGORITHM)


def issue_token(user: User) -> str:
    auth_session = AuthSession(user_id=user.id)
    db.session.add(auth_session)
    db.session.flush()
    claims = {"jti": str(auth_session.id), "aud": AUDIENCE}
    return jwt.encode(claims, build_signing_key(get_settings().secret_key), ALGORITHM)


def decode_session_id(token: str) -> UUID | None:
    try:
        return verify_signature(token, get_settings().secret_key)
    except jwt.InvalidTokenError:
        return None


@lru_cache(maxsize=4096)
def verify_signature(token: str, secret_key: SecretStr) -> UUID:
    """Returns the session id. Tokens never expire, and revocation is checked in the database."""
    claims = jwt.decode(token, build_signing_key(secret_key), [ALGORITHM], audience=AUDIENCE)
    return UUID(claims["jti"])


def find_token_user(token: str, *, lock: bool = False) -> User | None:
    """Returns the token's user. With `lock`, the user cannot be deleted until the commit."""
    statement = LOCKING_USER_STATEMENT if lock else USER_STATEMENT
    return db.session.scalar(statement, {"session_id": decode_session_id(token)})


def is_session_active(connection: Connection, session_id: UUID) -> bool:
    return connection.scalar(SESSION_STATEMENT, {"session_id": session_id}) is not None


def renew_user_lock(user: User) -> None:
    """Takes authentication's lock again after a commit. Fails after a merge or a deletion."""
    statement = select(User.id).filter_by(id=user.id).with_for_update(read=True, key_share=True)
    if db.session.scalar(statement) is None:
        raise ApiError(401, ErrorCode.UNAUTHORIZED, "The token was revoked during the request.")
