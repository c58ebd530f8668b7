"""Background jobs that send the outbox.

A row, and a push's device, stay locked while it is sent, so concurrent jobs never send the same
message. A crash between sending and committing sends it again: delivery is at least once.
"""

from collections.abc import Callable
from datetime import timedelta
from typing import TypeVar

import structlog
from sqlalchemy import delete, select

from cranny.database import db, get_utc_now
from cranny.notifications.interface import (
    DEAD_TOKEN_CODE,
    DeadTokenError,
    Mail,
    MessageDeferredError,
    MessageRejectedError,
    Push,
    ServiceUnavailableError,
)
from cranny.notifications.models import Device, OutboxRow, OutgoingMail, OutgoingPush, PushTicket
from cranny.services import get_services

RowT = TypeVar("RowT", bound=OutboxRow)

FIRST_RETRY_DELAY = timedelta(seconds=2)
MAX_RETRY_EXPONENT = 8
RECEIPT_DELAY = timedelta(minutes=15)
RECEIPT_LIFETIME = timedelta(hours=24)
RECEIPT_BATCH_SIZE = 1000

logger = structlog.get_logger()


def send_due_mail() -> None:
    send_due_rows(OutgoingMail, send_mail)


def send_due_pushes() -> None:
    send_due_rows(OutgoingPush, send_push)


def send_due_rows(model: type[RowT], send_row: Callable[[RowT], None]) -> None:
    statement = select(model).where(model.due_at <= get_utc_now()).order_by(model.due_at).limit(1)
    is_service_available = True
    while is_service_available and (
        row := db.session.scalar(statement.with_for_update(skip_locked=True, key_share=True))
    ):
        is_service_available = attempt_delivery(row, send_row)
        db.session.commit()


def attempt_delivery(row: RowT, send_row: Callable[[RowT], None]) -> bool:
    """Deletes `row` or schedules its retry. Returns False if the service is unavailable."""
    log = logger.bind(table=row.__tablename__, row_id=str(row.id))
    try:
        if row.expires_at > get_utc_now():
            send_row(row)
        else:
            log.error("message_expired")
    except MessageRejectedError as error:
        log.warning("message_rejected", reason=str(error))
    except (MessageDeferredError, ServiceUnavailableError) as error:
        log.warning("message_deferred", reason=str(error), attempt_count=row.attempt_count)
        delay = FIRST_RETRY_DELAY * 2 ** min(row.attempt_count, MAX_RETRY_EXPONENT)
        row.due_at = get_utc_now() + delay
        row.attempt_count += 1
        return isinstance(error, MessageDeferredError)
    db.session.execute(delete(type(row)).filter_by(id=row.id))
    return True


def send_mail(row: OutgoingMail) -> None:
    mail = Mail(id=row.id, recipient=row.recipient, subject=row.subject, body=row.body)
    get_services().mail_sender.send_mail(mail)


def send_push(row: OutgoingPush) -> None:
    push = Push(token=row.device.push_token, title=row.title, body=row.body, path=row.path)
    try:
        ticket_id = get_services().push_sender.send_push(push)
    except DeadTokenError:
        db.session.execute(delete(Device).filter_by(push_token=push.token))
    else:
        db.session.add(PushTicket(id=ticket_id, device_id=row.device_id, push_token=push.token))


def check_push_receipts() -> None:
    """Removes the devices whose receipts report a dead token."""
    now = get_utc_now()
    db.session.execute(delete(PushTicket).where(PushTicket.created_at < now - RECEIPT_LIFETIME))
    db.session.commit()
    statement = select(PushTicket).where(PushTicket.created_at <= now - RECEIPT_DELAY)
    result = db.session.scalars(statement.with_for_update(skip_locked=True))
    for tickets in list(result.partitions(RECEIPT_BATCH_SIZE)):
        try:
            receipts = get_services().push_sender.fetch_receipts([ticket.id for ticket in tickets])
        except ServiceUnavailableError as error:
            logger.warning("push_receipts_unavailable", reason=str(error))
            break
        for ticket in tickets:
            if ticket.id in receipts:
                apply_receipt(ticket, receipts[ticket.id])
    db.session.commit()


def apply_receipt(ticket: PushTicket, error_code: str | None) -> None:
    if error_code == DEAD_TOKEN_CODE:
        db.session.execute(delete(Device).filter_by(push_token=ticket.push_token))
    elif error_code:
        logger.error("push_failed", error_code=error_code)
    db.session.execute(delete(PushTicket).filter_by(id=ticket.id))
