import pytest
from sqlalchemy import delete

from cranny.database import db
from cranny.legal.models import LegalPage
from cranny.legal.service import PAGE_TITLES
from tests.api_client import get_error_code
from tests.orders.checkout import build_order
from tests.shop.factories import add_product, build_lines, get_stock


def add_product_without_page(app, page_id):
    add_product(app, stock=10)
    with app.app_context():
        db.session.execute(delete(LegalPage).filter_by(id=page_id))
        db.session.commit()


@pytest.mark.parametrize("page_id", PAGE_TITLES)
def test_order_is_refused_while_a_page_is_missing(app, guest, page_id):
    add_product_without_page(app, page_id)

    response = guest.post("/orders", json=build_order())

    assert get_error_code(response) == "shop_closed"
    assert get_stock(app) == 10


def test_cart_reports_the_closed_shop_before_checkout(app, guest):
    add_product_without_page(app, "terms")

    response = guest.post("/cart/quote", json={"lines": build_lines(trap=1)})

    assert get_error_code(response) == "shop_closed"
