from datetime import date

import pytest
from sqlalchemy import delete

from cranny.database import db
from cranny.guides.draft import ArticleDraft
from cranny.guides.models import Article
from cranny.guides.service import save_article
from cranny.localization import LocalizedText
from cranny.pests.models import Pest


@pytest.fixture
def save_guide(app):
    """Saves the guide `test-guide` as an editor would, and deletes it after the test."""

    def save_body(body, **changes):
        with app.app_context():
            fields = {
                "id": "test-guide",
                "kind": "article",
                "title": LocalizedText(en="Damp rooms", de="Feuchte Räume"),
                "summary": LocalizedText(en="How to dry them.", de="So werden sie trocken."),
                "body": LocalizedText(en=body, de=body),
                "cover_asset_id": db.session.get_one(Pest, "silverfish").plate_asset_id,
                "published_on": date(2027, 1, 1),
            }
            return save_article(ArticleDraft(**fields | changes))

    yield save_body
    with app.app_context():
        db.session.execute(delete(Article).where(Article.id == "test-guide"))
        db.session.commit()


@pytest.fixture
def fetch_guide(guest):
    def fetch_article(article_id="test-guide"):
        items = guest.get("/articles").json["items"]
        return next((item for item in items if item["id"] == article_id), None)

    return fetch_article
