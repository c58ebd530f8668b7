"""Plans follow the shop, although each process caches the products."""

import pytest

from cranny.shop.editing import adjust_stock, save_product
from tests.shop.factories import add_product, build_product_draft, update_variant


@pytest.fixture
def get_product_ids(app, guest):
    add_product(app, stock=1, pest_ids=["silverfish"])
    result = guest.identify_pest()
    assert result["plan"]["productIds"] == ["trap"]
    return lambda: guest.get(f"/identifications/{result['id']}").json["plan"]["productIds"]


def test_sold_out_product_leaves_the_plan_until_it_is_restocked(app, get_product_ids):
    product_ids = []
    for difference in (-1, 1):
        with app.app_context():
            adjust_stock("trap", difference)
        product_ids.append(get_product_ids())

    assert product_ids == [[], ["trap"]]


def test_product_without_a_published_variant_leaves_the_plan(app, get_product_ids):
    update_variant(app, is_published=False)

    assert get_product_ids() == []


def test_product_moved_to_another_pest_leaves_the_plan(app, get_product_ids):
    with app.app_context():
        save_product(build_product_draft(pest_ids=["house-mouse"]))

    assert get_product_ids() == []
