"""Keeps confirmations and withdrawal receipts for the period of AO section 147."""

from datetime import date

from sqlalchemy import delete

from cranny.database import db, get_utc_now
from cranny.orders.models import ArchivedMail

RETENTION_YEARS = 8


def calculate_deletion_date(sent_on: date) -> date:
    """The period starts at the end of the calendar year."""
    return date(sent_on.year + RETENTION_YEARS + 1, 1, 1)


def purge_archived_mails() -> None:
    db.session.execute(delete(ArchivedMail).where(ArchivedMail.delete_on <= get_utc_now().date()))
    db.session.commit()
