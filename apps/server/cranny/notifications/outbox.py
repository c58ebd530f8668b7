"""Queues mail and push notifications as rows of the caller's transaction."""

from datetime import timedelta
from functools import partial
from uuid import UUID

from sqlalchemy import select

from cranny.after_commit import run_after_commit
from cranny.database import db, get_utc_now
from cranny.jobs.interface import Job
from cranny.notifications.delivery import send_due_mail, send_due_pushes
from cranny.notifications.interface import Topic
from cranny.notifications.models import Device, OutgoingMail, OutgoingPush
from cranny.services import get_services

DEFAULT_LIFETIME = timedelta(days=7)
TOGGLE_BY_TOPIC = {"orders": Device.notify_orders, "appointments": Device.notify_appointments}


def queue_mail(
    recipient: str, subject: str, body: str, *, lifetime: timedelta = DEFAULT_LIFETIME
) -> None:
    """Sends plain text after the caller commits. Delivery is retried until `lifetime` ends."""
    expires_at = get_utc_now() + lifetime
    db.session.add(
        OutgoingMail(recipient=recipient, subject=subject, body=body, expires_at=expires_at)
    )
    enqueue_after_commit(send_due_mail)


def queue_push(user_id: UUID, topic: Topic, title: str, body: str, path: str) -> None:
    """Notifies the user's devices that have `topic` on. A tap opens the app route `path`."""
    statement = select(Device.id).where(Device.user_id == user_id, TOGGLE_BY_TOPIC[topic])
    # The lock keeps a concurrent sign-out from failing the caller's commit on the foreign key.
    device_ids = db.session.scalars(statement.with_for_update(read=True, key_share=True)).all()
    expires_at = get_utc_now() + DEFAULT_LIFETIME
    db.session.add_all(
        OutgoingPush(device_id=device_id, title=title, body=body, path=path, expires_at=expires_at)
        for device_id in device_ids
    )
    if device_ids:
        enqueue_after_commit(send_due_pushes)


def enqueue_after_commit(job: Job) -> None:
    run_after_commit(partial(get_services().job_queue.enqueue_job, job))
