"""The delivery addresses that checkout offers."""

from uuid import UUID

from sqlalchemy import delete, select, tuple_, update
from sqlalchemy.dialects.postgresql import insert

from cranny.accounts.models import User
from cranny.addresses.models import SavedAddress
from cranny.addresses.schemas import SavedAddressListOut, SavedAddressOut
from cranny.database import db, get_utc_now, lock_key
from cranny.errors import ApiError, ErrorCode, NotFoundError
from cranny.live.events import publish_change
from cranny.shop.addresses import AddressIn

MAX_ADDRESS_COUNT = 20


def list_addresses(user: User) -> SavedAddressListOut:
    statement = select(SavedAddress).filter_by(user_id=user.id)
    rows = db.session.scalars(statement.order_by(SavedAddress.updated_at.desc()))
    items = [SavedAddressOut.model_validate(row) for row in rows]
    return SavedAddressListOut(items=items, next_cursor=None)


def save_address(user: User, address_id: UUID, address: AddressIn) -> SavedAddressOut:
    """Creates or replaces the address with the id that the phone chose."""
    lock_key(f"addresses:{user.id}")
    saved_ids = db.session.scalars(select(SavedAddress.id).filter_by(user_id=user.id)).all()
    if address_id not in saved_ids and len(saved_ids) >= MAX_ADDRESS_COUNT:
        message = f"A user can save at most {MAX_ADDRESS_COUNT} addresses."
        raise ApiError(409, ErrorCode.TOO_MANY_ADDRESSES, message)
    fields = {**address.model_dump(), "updated_at": get_utc_now()}
    saved = db.session.scalar(
        insert(SavedAddress)
        .values(id=address_id, user_id=user.id, **fields)
        .on_conflict_do_update(
            index_elements=[SavedAddress.id], set_=fields, where=SavedAddress.user_id == user.id
        )
        .returning(SavedAddress)
    )
    if saved is None:
        raise NotFoundError("address", address_id)
    publish_change(user.id, "address", address_id)
    db.session.commit()
    return SavedAddressOut.model_validate(saved)


def delete_address(user: User, address_id: UUID) -> None:
    statement = delete(SavedAddress).filter_by(id=address_id, user_id=user.id)
    if db.session.scalar(statement.returning(SavedAddress.id)) is None:
        raise NotFoundError("address", address_id)
    publish_change(user.id, "address", address_id)
    db.session.commit()


def reassign_addresses(guest: User, account: User) -> None:
    """Moves the guest's addresses that the account does not have yet. The caller commits."""
    columns = [getattr(SavedAddress, name) for name in AddressIn.model_fields]
    known = select(*columns).where(SavedAddress.user_id == account.id).correlate(None)
    statement = update(SavedAddress).where(
        SavedAddress.user_id == guest.id, tuple_(*columns).not_in(known)
    )
    db.session.execute(statement.values(user_id=account.id))
