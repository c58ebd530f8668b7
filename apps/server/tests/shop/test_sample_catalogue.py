import pytest

from dev.sample_catalogue import load_sample_catalogue, read_sample_products
from tests.shop.factories import add_product, build_lines, get_stock

# No product helps against these, so their plans have steps only.
PESTS_WITHOUT_PRODUCT = {"mole", "oak-processionary"}


@pytest.fixture
def catalogue(app):
    with app.app_context():
        load_sample_catalogue()


def test_250_ml_at_9_99_costs_4_euros_per_100_ml(catalogue, guest):
    variant = guest.get("/products/cedar-repellent").json["variants"][1]

    assert (variant["sizeLabel"], variant["effectivePriceCents"]) == ("250 ml", 999)
    assert variant["basePrices"] == [
        {"priceCents": 3996, "unit": "1l"},
        {"priceCents": 400, "unit": "100ml"},
    ]


def test_one_euro_item_makes_a_38_euro_cart_ship_free(catalogue, guest):
    jars, clip = build_lines(**{"storage-jars-3": 2, "bag-clip-1": 1})

    before = guest.post("/cart/quote", json={"lines": [jars]}).json
    after = guest.post("/cart/quote", json={"lines": [jars, clip]}).json

    assert (before["subtotalCents"], before["shippingCents"]) == (3800, 495)
    assert (after["subtotalCents"], after["shippingCents"]) == (3900, 0)


def test_sale_uses_the_sample_price_history(catalogue, guest):
    variant = guest.get("/products/hygrometer").json["variants"][0]

    assert (variant["priceCents"], variant["referencePriceCents"]) == (1290, 1090)
    assert variant["discountPercent"] == 9


def test_harmful_pests_have_a_product(catalogue, guest):
    pests = guest.get("/pests").json["items"]

    unserved_ids = {
        pest["id"] for pest in pests if pest["verdict"] != "harmless" and not pest["productIds"]
    }
    assert unserved_ids == PESTS_WITHOUT_PRODUCT


def test_products_link_only_to_harmful_pests(guest):
    pests = guest.get("/pests").json["items"]

    linked_ids = {pest_id for product in read_sample_products() for pest_id in product.pest_ids}
    assert linked_ids <= {pest["id"] for pest in pests if pest["verdict"] != "harmless"}


@pytest.mark.parametrize(
    ("text", "repellent_id"),
    [
        ("case-bearing clothes moths, cases like rice grains on my wool rug", "cedar-repellent"),
        ("black garden ants, a trail from the terrace to the sugar", "ant-repellent"),
    ],
)
def test_cat_removes_the_repellent_from_the_plan(catalogue, guest, text, repellent_id):
    assert repellent_id in guest.identify_pest(text)["plan"]["productIds"]

    guest.patch("/account", json={"household": {"hasCats": True}})

    assert repellent_id not in guest.identify_pest(text)["plan"]["productIds"]


def test_loading_again_keeps_stock_and_edits(app, catalogue, guest):
    add_product(app, "bag-clip", name={"en": "Edited clip", "de": "Clip"})
    stock = get_stock(app, "bag-clip-1")

    with app.app_context():
        load_sample_catalogue()

    assert guest.get("/products/bag-clip").json["name"] == "Edited clip"
    assert get_stock(app, "bag-clip-1") == stock
