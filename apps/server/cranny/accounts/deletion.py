"""Erases a user."""

from uuid import UUID

from sqlalchemy import delete, select

from cranny.accounts.codes import redeem_code
from cranny.accounts.models import User
from cranny.database import db
from cranny.live.events import publish_change
from cranny.media.service import purge_photos
from cranny.orders.privacy import anonymize_orders


def delete_account(user_id: UUID) -> None:
    # Authentication took a shared lock on the user. Two requests that upgraded it would deadlock.
    db.session.rollback()
    erase_user(user_id)


def delete_account_by_code(email: str, code: str) -> None:
    redeem_code(email, "deletion", code)
    if user_id := db.session.scalar(select(User.id).filter_by(email=email)):
        erase_user(user_id)
    db.session.commit()


def erase_user(user_id: UUID) -> None:
    """Foreign keys delete the user's rows and release the photos. Orders stay, anonymised."""
    user = db.session.scalar(select(User).filter_by(id=user_id).with_for_update())
    if user is None:
        return
    anonymize_orders(user)
    db.session.execute(delete(User).filter_by(id=user_id))
    publish_change(user_id, "account", user_id)
    db.session.commit()
    purge_photos()
