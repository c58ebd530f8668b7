"""Registers the phone behind a token for push notifications."""

from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert

from cranny.accounts.models import AuthSession, User
from cranny.database import db, lock_key
from cranny.errors import ApiError, ErrorCode
from cranny.notifications.models import Device
from cranny.notifications.schemas import DeviceIn, DeviceOut


def register_device(user: User, auth_session_id: UUID, device: DeviceIn) -> DeviceOut:
    """Any other registration of the push token is deleted, with its unsent notifications."""
    lock_key(f"push-token:{device.push_token}")
    lock_auth_session(auth_session_id)
    db.session.execute(
        delete(Device).where(
            Device.push_token == device.push_token, Device.auth_session_id != auth_session_id
        )
    )
    fields = device.model_dump()
    saved = db.session.scalar(
        insert(Device)
        .values(user_id=user.id, auth_session_id=auth_session_id, **fields)
        .on_conflict_do_update(index_elements=[Device.auth_session_id], set_=fields)
        .returning(Device)
    )
    db.session.commit()
    return DeviceOut.model_validate(saved)


def unregister_device(auth_session_id: UUID) -> None:
    db.session.execute(delete(Device).filter_by(auth_session_id=auth_session_id))
    db.session.commit()


def reassign_device(guest: User, account: User, auth_session_id: UUID) -> None:
    """Moves the guest's one device to the sign-in, unless that has its own. The caller commits."""
    lock_auth_session(auth_session_id)
    if db.session.scalar(select(Device.id).filter_by(auth_session_id=auth_session_id)) is None:
        statement = update(Device).filter_by(user_id=guest.id)
        db.session.execute(statement.values(user_id=account.id, auth_session_id=auth_session_id))


def lock_auth_session(auth_session_id: UUID) -> None:
    """Makes a concurrent sign-out or registration with the same token wait."""
    if db.session.get(AuthSession, auth_session_id, with_for_update=True) is None:
        raise ApiError(401, ErrorCode.UNAUTHORIZED, "The token was revoked.")
