"""Gives a user a record of every kind, for the tests that must cover all of them."""

from uuid import UUID

from sqlalchemy import select

from cranny.appointments.schemas import AppointmentDraft
from cranny.appointments.service import create_appointment
from cranny.database import db
from cranny.shop.drafts import ProductDraft, VariantDraft
from cranny.shop.editing import adjust_stock, save_product, save_variant
from dev.sample_legal_pages import load_sample_legal_pages
from tests.api_client import create_id

ADDRESS = {
    "name": "Test Customer",
    "street": "Teststraße 1",
    "postcode": "10115",
    "city": "Berlin",
    "country": "DE",
}
ORDER_EMAIL = "customer@example.com"
APPOINTMENT = AppointmentDraft(starts_at="2030-05-06T09:30:00+02:00", topic="Kitchen inspection")
COUNT = {"count": 3, "countedAt": "2030-01-01T00:00:00Z"}


def create_records(user):
    """Returns the records' ids by the name that path parameters give them."""
    photo_url = user.upload_photo()
    identification = user.identify_pest(imageUrls=[photo_url])
    plan = identification["plan"]
    ids = {
        "media_id": photo_url.removeprefix("/media/"),
        "conversation_id": identification["conversationId"],
        "identification_id": identification["id"],
        "plan_id": plan["id"],
        "step_id": plan["steps"][0]["id"],
        "count_id": create_id(),
        "address_id": create_id(),
        "order_id": create_id(),
    }
    with user.app.app_context():
        lines = [{"variantId": create_variant(), "quantity": 1}]
        ids["appointment_id"] = str(create_appointment(UUID(user.user_id), APPOINTMENT).id)
    order = {"id": ids["order_id"], "lines": lines, "address": ADDRESS, "email": ORDER_EMAIL}
    correction = {"id": create_id(), "allowsPhotoTraining": True}
    user.register_device()
    responses = [
        user.put(f"/plans/{plan['id']}/counts/{ids['count_id']}", json=COUNT),
        user.post(f"/identifications/{identification['id']}/corrections", json=correction),
        user.put(f"/addresses/{ids['address_id']}", json=ADDRESS),
        user.post("/orders", json=order),
    ]
    assert [response.status_code for response in responses] == [200] * len(responses)
    return ids


def create_variant():
    load_sample_legal_pages()
    text = {"en": "Trap", "de": "Falle"}
    save_product(ProductDraft(id="trap", name=text, description=text, method="trap"))
    save_variant(
        VariantDraft(
            id="trap-1",
            product_id="trap",
            size_label=text,
            content_amount=1,
            content_unit="piece",
            base_price_unit="piece",
            price_cents=500,
        )
    )
    return adjust_stock("trap-1", 1).id


def read_row_ids(app, user_id):
    """Returns the ids of the user's rows, by each column that has a foreign key to `users`."""
    columns = [
        foreign_key.parent
        for table in db.metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.column.table.name == "users"
    ]
    with app.app_context():
        return {
            str(column): {
                str(row_id)
                for row_id in db.session.scalars(select(column.table.c.id).where(column == user_id))
            }
            for column in columns
        }
