from sqlalchemy import delete

from cranny.database import db
from cranny.pests.models import Pest


def test_server_with_content_is_ready(client):
    assert client.get("/ready").json == {"status": "ok"}


def test_server_without_content_is_not_ready(app, client):
    # The request shares this context's transaction, which is never committed.
    with app.app_context():
        db.session.execute(delete(Pest))

        assert client.get("/ready").status_code == 503
