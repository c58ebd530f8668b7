import pytest
import webtest

from cranny.admin.editors import add_editor
from cranny.commands import load_content
from cranny.database import db
from cranny.guides.models import Article
from cranny.pests.models import Pest
from tests.admin.browser import EDITOR_EMAIL, sign_in_editor


@pytest.fixture
def browser(app):
    """A signed-out browser that submits forms as they are rendered."""
    with app.app_context():
        add_editor(EDITOR_EMAIL)
    return webtest.TestApp(app)


@pytest.fixture
def editor(browser, sent_mail):
    sign_in_editor(browser, sent_mail)
    return browser


@pytest.fixture
def restore_content(app):
    """Undoes a test's edits to pests and guides, whose tables outlive the test."""
    with app.app_context():
        original_ids = {
            model: db.session.scalars(db.select(model.id)).all() for model in (Pest, Article)
        }
    yield
    with app.app_context():
        for table_name in ("plans", "corrections"):
            db.session.execute(db.metadata.tables[table_name].delete())
        for model, ids in original_ids.items():
            db.session.execute(db.delete(model).where(model.id.not_in(ids)))
            db.session.execute(db.update(model).filter_by(is_edited=True).values(is_edited=False))
        db.session.execute(db.update(Pest).filter_by(id="silverfish").values(photos=[]))
        load_content()
