"""Writes everything stored about a user to a ZIP file: `data.json` and `photos/`."""

from datetime import datetime
from tempfile import TemporaryFile
from typing import IO, TypeVar
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZipFile

from sqlalchemy import select

from cranny.accounts.models import AuthSession, User
from cranny.accounts.schemas import UserOut
from cranny.addresses.schemas import SavedAddressOut
from cranny.addresses.service import list_addresses
from cranny.appointments.models import Appointment
from cranny.appointments.schemas import AppointmentOut
from cranny.conversations.models import Conversation, Message
from cranny.conversations.presenter import present_messages
from cranny.conversations.schemas import ConversationOut, MessageOut
from cranny.conversations.service import describe_conversations
from cranny.database import db, get_utc_now
from cranny.errors import NotFoundError
from cranny.media.models import Media
from cranny.media.service import get_storage_key, load_photo
from cranny.notifications.models import Device
from cranny.notifications.schemas import DeviceOut
from cranny.orders.privacy import export_orders
from cranny.orders.schemas import OrderOut
from cranny.pests.catalogue import get_catalogue
from cranny.plans.models import Correction, Identification
from cranny.plans.presenter import present_results
from cranny.plans.schemas import ResultOut
from cranny.schemas import ApiModel

RowT = TypeVar(
    "RowT", Appointment, AuthSession, Conversation, Correction, Device, Identification, Media
)


class SignInExport(ApiModel):
    id: UUID
    created_at: datetime


class PhotoExport(ApiModel):
    id: UUID
    has_training_consent: bool
    created_at: datetime


class CorrectionExport(ApiModel):
    id: UUID
    conversation_id: UUID | None
    rejected_pest_id: str
    chosen_pest_id: str | None
    training_media_ids: list[UUID]
    created_at: datetime


class DataExport(ApiModel):
    exported_at: datetime
    account: UserOut
    sign_ins: list[SignInExport]
    devices: list[DeviceOut]
    addresses: list[SavedAddressOut]
    conversations: list[ConversationOut]
    messages: list[MessageOut]
    identifications: list[ResultOut]
    corrections: list[CorrectionExport]
    photos: list[PhotoExport]
    orders: list[OrderOut]
    appointments: list[AppointmentOut]


def create_export_archive(user: User) -> IO[bytes]:
    """Returns an open temporary file, which closing deletes."""
    export = collect_data(user)
    # Reading photos can take seconds, during which the request holds no connection.
    db.session.commit()
    output = TemporaryFile()  # noqa: SIM115
    with ZipFile(output, "w") as archive:
        archive.writestr("data.json", export.model_dump_json(by_alias=True, indent=2), ZIP_DEFLATED)
        for photo in export.photos:
            try:
                archive.writestr(f"photos/{get_storage_key(photo.id)}", load_photo(photo.id))
            except NotFoundError:
                continue  # An interrupted upload leaves a row without a file.
    output.seek(0)
    return output


def collect_data(user: User) -> DataExport:
    catalogue = get_catalogue()
    messages = db.session.scalars(
        select(Message)
        .join(Conversation)
        .where(Conversation.user_id == user.id)
        .order_by(Conversation.created_at, Message.created_at)
    ).all()
    return DataExport.model_validate(
        {
            "exported_at": get_utc_now(),
            "account": user,
            "sign_ins": list_rows(AuthSession, user),
            "devices": list_rows(Device, user),
            "addresses": list_addresses(user).items,
            "conversations": describe_conversations(user, list_rows(Conversation, user)),
            "messages": present_messages(messages, user, catalogue),
            "identifications": present_results(list_rows(Identification, user), user, catalogue),
            "corrections": list_rows(Correction, user),
            "photos": list_rows(Media, user),
            "orders": export_orders(user),
            "appointments": list_rows(Appointment, user),
        }
    )


def list_rows(model: type[RowT], user: User) -> list[RowT]:
    statement = select(model).filter_by(user_id=user.id).order_by(model.created_at)
    return list(db.session.scalars(statement))
