"""One-time codes that prove access to a mailbox. A code is valid for one purpose only.

Callers pass addresses that the `AccountEmail` schema type has normalised.
"""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy import delete, select

from cranny.accounts.code_mail import compose_code_mail
from cranny.accounts.models import CodePurpose, OneTimeCode
from cranny.database import db, get_utc_now, lock_key
from cranny.errors import ApiError, ErrorCode
from cranny.localization import Locale
from cranny.notifications.outbox import queue_mail
from cranny.services import get_settings

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPTS_PER_CODE = 5
MAX_CODES_BY_PERIOD = {timedelta(hours=1): 5, timedelta(days=1): 15}


def send_code(email: str, purpose: CodePurpose, locale: Locale) -> None:
    """Mails a code that replaces any earlier one, and commits. Raises ApiError over the limit."""
    earlier_codes = lock_codes(email, purpose)
    now = get_utc_now()
    for period, max_count in MAX_CODES_BY_PERIOD.items():
        if sum(earlier.created_at > now - period for earlier in earlier_codes) >= max_count:
            db.session.rollback()
            message = f"At most {max_count} unused codes are sent to one address in {period}."
            raise ApiError(429, ErrorCode.TOO_MANY_CODES, message)
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}}"
    db.session.add(
        OneTimeCode(
            address_hash=hash_values(purpose, email), code_hash=hash_values(purpose, email, code)
        )
    )
    subject, body = compose_code_mail(code, purpose, locale, CODE_LIFETIME)
    queue_mail(email, subject, body, lifetime=CODE_LIFETIME)
    db.session.commit()


def redeem_code(email: str, purpose: CodePurpose, code: str) -> None:
    """Uses up the code in the caller's transaction, or commits the failure and raises ApiError."""
    latest = next(iter(lock_codes(email, purpose)), None)
    if latest is None:
        error = ApiError(422, ErrorCode.INVALID_CODE, "The code is wrong or was already used.")
    elif latest.created_at + CODE_LIFETIME <= get_utc_now():
        error = ApiError(422, ErrorCode.EXPIRED_CODE, "The code has expired.")
    elif latest.attempt_count >= MAX_ATTEMPTS_PER_CODE:
        message = f"The code is blocked after {MAX_ATTEMPTS_PER_CODE} wrong attempts."
        error = ApiError(429, ErrorCode.TOO_MANY_ATTEMPTS, message)
    elif not hmac.compare_digest(latest.code_hash, hash_values(purpose, email, code)):
        latest.attempt_count += 1
        error = ApiError(422, ErrorCode.INVALID_CODE, "The code is wrong or was already used.")
    else:
        db.session.execute(delete(OneTimeCode).filter_by(address_hash=latest.address_hash))
        return
    db.session.commit()
    raise error


def purge_codes() -> None:
    """Deletes the codes that no longer count towards a limit."""
    cutoff = get_utc_now() - max(MAX_CODES_BY_PERIOD)
    db.session.execute(delete(OneTimeCode).where(OneTimeCode.created_at < cutoff))
    db.session.commit()


def lock_codes(email: str, purpose: CodePurpose) -> list[OneTimeCode]:
    """Returns the unused codes, newest first. Concurrent calls wait, so limits hold exactly."""
    address_hash = hash_values(purpose, email)
    lock_key(f"codes:{address_hash}")
    statement = select(OneTimeCode).filter_by(address_hash=address_hash)
    return list(db.session.scalars(statement.order_by(OneTimeCode.id.desc())))


def hash_values(*values: str) -> str:
    """The hash is keyed, because a plain hash of six digits can be reversed by trying them all."""
    secret_key = get_settings().secret_key.get_secret_value()
    return hmac.digest(secret_key.encode(), "\n".join(values).encode(), "sha256").hex()
