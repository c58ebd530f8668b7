"""Every background job, with the interval at which the scheduler queues it."""

from datetime import timedelta

from cranny.accounts.codes import purge_codes
from cranny.jobs.interface import Job
from cranny.media.service import purge_photos
from cranny.notifications.delivery import check_push_receipts, send_due_mail, send_due_pushes
from cranny.orders.archive import purge_archived_mails
from cranny.orders.expiry import expire_reservations
from cranny.orders.refunds import send_due_refunds

PERIODIC_JOBS: list[tuple[Job, timedelta]] = [
    (send_due_mail, timedelta(seconds=10)),
    (send_due_pushes, timedelta(seconds=10)),
    (check_push_receipts, timedelta(minutes=15)),
    (expire_reservations, timedelta(minutes=1)),
    (send_due_refunds, timedelta(minutes=1)),
    (purge_archived_mails, timedelta(hours=1)),
    (purge_codes, timedelta(hours=1)),
    (purge_photos, timedelta(minutes=10)),
]
