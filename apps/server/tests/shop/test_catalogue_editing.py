from datetime import timedelta

import pytest
from pydantic import ValidationError

from cranny.database import get_utc_now
from cranny.errors import ApiError
from cranny.shop.editing import adjust_stock, save_product
from tests.shop.factories import (
    add_product,
    build_product_draft,
    build_variant_draft,
    get_stock,
    update_variant,
)


@pytest.mark.parametrize(
    ("history", "expected_reference"),
    [
        pytest.param([(60, 1299, None), (0, 1299, 999)], 1299, id="plain sale"),
        pytest.param(
            [(60, 1299, None), (21, 1099, None), (10, 1299, None), (0, 1299, 999)],
            1099,
            id="lower price within 30 days",
        ),
        pytest.param(
            [(60, 1099, None), (29, 1299, None), (0, 1299, 999)], 1099, id="ended 29 days ago"
        ),
        pytest.param(
            [(60, 1099, None), (31, 1299, None), (0, 1299, 999)], 1299, id="ended 31 days ago"
        ),
        pytest.param(
            [(60, 1299, None), (5, 1299, 1099), (0, 1299, 999)], 1299, id="deepening sale"
        ),
        pytest.param([(60, 1299, None), (5, 1299, 999), (0, 1299, 1099)], None, id="raised sale"),
        pytest.param([(60, 999, None), (1, 1999, None), (0, 1999, 1299)], None, id="inflated"),
        pytest.param([(0, 1299, 999)], None, id="never sold at the list price"),
    ],
)
def test_sale_refers_to_the_lowest_price_of_30_days(app, guest, history, expected_reference):
    with app.app_context():
        save_product(build_product_draft())
    for age_days, price_cents, sale_price_cents in history:
        changed_at = get_utc_now() - timedelta(days=age_days)
        update_variant(
            app, changed_at=changed_at, price_cents=price_cents, sale_price_cents=sale_price_cents
        )

    variant = guest.get("/products/trap").json["variants"][0]

    assert variant["referencePriceCents"] == expected_reference
    assert variant["isOnSale"] == (expected_reference is not None)


def test_saving_a_variant_keeps_its_stock(app):
    add_product(app, stock=7)

    update_variant(app, price_cents=1200)

    assert get_stock(app) == 7


def test_saving_a_product_keeps_its_variants(app, guest):
    add_product(app)

    with app.app_context():
        save_product(build_product_draft(name={"en": "Monitor", "de": "Monitor"}))

    product = guest.get("/products?search=monitor").json["items"][0]
    assert [variant["id"] for variant in product["variants"]] == ["trap"]


def test_stock_cannot_become_negative(app):
    add_product(app, stock=2)

    with app.app_context(), pytest.raises(ApiError, match="Stock 2 plus -3"):
        adjust_stock("trap", -3)


def test_unpublished_variant_leaves_the_pest_sheet_at_once(app, guest):
    def get_linked_ids():
        pests = guest.get("/pests").json["items"]
        return next(pest["productIds"] for pest in pests if pest["id"] == "silverfish")

    add_product(app, pest_ids=["silverfish"])
    assert get_linked_ids() == ["trap"]

    update_variant(app, is_published=False)

    assert get_linked_ids() == []


@pytest.mark.parametrize("claim", ["Non-toxic", "natürliches", "hautfreundlich", "Bio-Spray"])
def test_biocide_must_not_play_down_its_risk(claim):
    with pytest.raises(ValidationError, match="must not be advertised"):
        build_product_draft(
            name={"en": "Oil", "de": claim}, is_biocide=True, active_substances=["lavender oil"]
        )


def test_insecticide_needs_a_sales_consultation():
    with pytest.raises(ValidationError, match="requires_sales_consultation"):
        build_product_draft(method="insecticide", is_biocide=True, active_substances=["permethrin"])


@pytest.mark.parametrize("fields", [{"sale_price_cents": 1000}, {"base_price_unit": "100g"}])
def test_inconsistent_variant_is_refused(fields):
    with pytest.raises(ValidationError, match=next(iter(fields))):
        build_variant_draft(**fields)
