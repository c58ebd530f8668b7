"""Moves a guest's records to an account."""

from uuid import UUID

from sqlalchemy import delete, select, update

from cranny.accounts.household import Household
from cranny.accounts.models import AuthSession, User
from cranny.accounts.tokens import decode_session_id
from cranny.addresses.service import reassign_addresses
from cranny.appointments.models import Appointment
from cranny.conversations.models import Conversation
from cranny.database import db
from cranny.errors import ApiError, ErrorCode
from cranny.live.events import publish_change
from cranny.media.models import Media
from cranny.notifications.service import reassign_device
from cranny.orders.privacy import reassign_orders
from cranny.plans.models import Correction, Identification, Plan

REASSIGNED_MODELS = [Conversation, Plan, Identification, Correction, Media, Appointment]


def merge_guest(account: User, auth_session_id: UUID, guest_token: str) -> None:
    """Moves everything in one transaction and deletes the guest. A repeat changes nothing."""
    if account.is_guest:
        raise ApiError(409, ErrorCode.CONFLICT, "The bearer token must belong to an account.")
    guest = lock_guest(guest_token)
    if guest is None:
        return
    for model in REASSIGNED_MODELS:
        db.session.execute(update(model).filter_by(user_id=guest.id).values(user_id=account.id))
    reassign_orders(guest, account)
    reassign_addresses(guest, account)
    reassign_device(guest, account, auth_session_id)
    merge_profile(guest, account)
    db.session.execute(delete(User).filter_by(id=guest.id))
    publish_change(guest.id, "account", guest.id)
    publish_change(account.id, "account", account.id)
    db.session.commit()


def lock_guest(guest_token: str) -> User | None:
    """Waits for the guest's running requests. Returns None if the guest no longer exists."""
    auth_session_id = decode_session_id(guest_token)
    statement = select(User).join(AuthSession).where(AuthSession.id == auth_session_id)
    owner = db.session.scalar(statement)
    if auth_session_id is None or (owner and not owner.is_guest):
        raise ApiError(422, ErrorCode.VALIDATION_FAILED, "guestToken must be a guest's token.")
    return db.session.scalar(
        statement.with_for_update(of=User).execution_options(populate_existing=True)
    )


def merge_profile(guest: User, account: User) -> None:
    account.locale = guest.locale
    account.country = guest.country
    account.display_name = account.display_name or guest.display_name
    account.has_hosted_consent |= guest.has_hosted_consent
    if guest.household:
        # Facts from both sides are kept, so that no plan loses a warning.
        known = account.household or Household()
        account.household = Household(
            **{name: is_set or getattr(known, name) for name, is_set in guest.household}
        )
