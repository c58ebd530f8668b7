import pytest

from cranny.after_commit import run_after_commit
from cranny.database import db


@pytest.fixture
def calls(app):
    """The calls of a callback that is registered in an open transaction."""
    calls = []
    with app.app_context():
        run_after_commit(lambda: calls.append("called"))
        yield calls


def test_callback_runs_once_after_the_commit(calls):
    db.session.commit()
    db.session.commit()

    assert calls == ["called"]


def test_rollback_discards_the_callback(calls):
    db.session.rollback()
    db.session.commit()

    assert calls == []


def test_savepoint_is_not_a_commit(calls):
    db.session.begin_nested().commit()
    db.session.rollback()

    assert calls == []
