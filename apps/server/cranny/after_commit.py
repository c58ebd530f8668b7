"""Side effects that must happen only if the current transaction commits."""

from collections.abc import Callable

from sqlalchemy import event
from sqlalchemy.orm import Session, SessionTransaction

from cranny.database import db

PENDING_KEY = "pending_callbacks"
COMMITTED_KEY = "committed_callbacks"


def run_after_commit(callback: Callable[[], None]) -> None:
    """Calls `callback` after the next commit. A rollback discards it. It must not raise."""
    session = db.session()
    if not session.in_transaction():
        session.begin()
    session.info.setdefault(PENDING_KEY, []).append(callback)


@event.listens_for(db.session, "after_commit")
def mark_callbacks_committed(session: Session) -> None:
    if not session.in_nested_transaction():
        session.info[COMMITTED_KEY] = session.info.pop(PENDING_KEY, [])


@event.listens_for(db.session, "after_transaction_end")
def run_committed_callbacks(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None:
        session.info.pop(PENDING_KEY, None)
        for callback in session.info.pop(COMMITTED_KEY, []):
            callback()
