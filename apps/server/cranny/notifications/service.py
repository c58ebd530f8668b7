"""Registers the phone behind a token for push notifications."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from cranny.accounts.models import AuthSession, User
from cranny.database import db, lock_key
from cranny.errors import ApiError, ErrorCode
from cranny.notifications.models import Device
from cranny.notifications.schemas import DeviceIn


def register_device(user: User, auth_session_id: UUID, device: DeviceIn) -> None:
    """Any earlier registration of the push token is deleted, with its unsent notifications."""
    lock_key(f"push-token:{device.push_token}")
    auth_session = select(AuthSession.id).filter_by(id=auth_session_id)
    if db.session.scalar(auth_session.with_for_update(read=True, key_share=True)) is None:
        raise ApiError(401, ErrorCode.UNAUTHORIZED, "The token was revoked.")
    db.session.execute(
        delete(Device).where(
            Device.push_token == device.push_token, Device.auth_session_id != auth_session_id
        )
    )
    fields = device.model_dump()
    statement = insert(Device).values(user_id=user.id, auth_session_id=auth_session_id, **fields)
    db.session.execute(
        statement.on_conflict_do_update(index_elements=[Device.auth_session_id], set_=fields)
    )
    db.session.commit()


def unregister_device(auth_session_id: UUID) -> None:
    db.session.execute(delete(Device).filter_by(auth_session_id=auth_session_id))
    db.session.commit()
