"""Creates users, signs them in and out, and changes their profile."""

from uuid import UUID

from sqlalchemy import delete, select

from cranny.accounts.codes import redeem_code
from cranny.accounts.models import AuthSession, User
from cranny.accounts.schemas import AccountIn, GuestIn, SessionOut, UserOut, VerificationIn
from cranny.accounts.tokens import issue_token
from cranny.database import db
from cranny.errors import ApiError, ErrorCode
from cranny.live.events import publish_change


def create_guest(guest: GuestIn) -> SessionOut:
    return start_session(User(locale=guest.locale, country=guest.country))


def sign_in(verification: VerificationIn) -> SessionOut:
    """Returns a new token. The first sign-in with an address creates its account."""
    email = verification.email
    redeem_code(email, "sign_in", verification.code)
    statement = select(User).filter_by(email=email).with_for_update(read=True, key_share=True)
    user = db.session.scalar(statement)
    return start_session(
        user or User(email=email, locale=verification.locale, country=verification.country)
    )


def start_session(user: User) -> SessionOut:
    db.session.add(user)
    db.session.flush()
    token = issue_token(user)
    db.session.commit()
    return SessionOut(token=token, user=UserOut.model_validate(user))


def sign_out(user: User, auth_session_id: UUID) -> None:
    """Revokes one token, and with it that phone's push registration."""
    if user.is_guest:
        message = "A guest cannot sign out, since no other token reaches the guest's data."
        raise ApiError(409, ErrorCode.CONFLICT, message)
    db.session.execute(delete(AuthSession).filter_by(id=auth_session_id))
    publish_change(user.id, "account", user.id)
    db.session.commit()


def update_account(user: User, changes: AccountIn) -> None:
    for field_name, value in changes:
        if value is not None:
            setattr(user, field_name, value)
    user.display_name = user.display_name or None
    if db.session.is_modified(user):
        publish_change(user.id, "account", user.id)
    db.session.commit()
