import pytest
from sqlalchemy import event

from cranny.database import db
from tests.orders.checkout import place_order
from tests.shop.factories import add_product, build_lines, update_variant

BIOCIDE = {"method": "repellent", "is_biocide": True, "active_substances": ["lavender oil"]}


def list_ids(guest, **query):
    return [product["id"] for product in guest.get("/products", query_string=query).json["items"]]


def count_queries(app, send_request):
    statements = []

    def record_statement(connection, cursor, statement, *arguments):
        statements.append(statement)

    with app.app_context():
        engine = db.engine
    event.listen(engine, "before_cursor_execute", record_statement)
    assert send_request().status_code == 200
    event.remove(engine, "before_cursor_execute", record_statement)
    return len(statements)


def test_product_is_in_the_users_language(app, create_guest):
    add_product(app)

    product = create_guest("de").get("/products/trap").json

    assert (product["name"], product["variants"][0]["sizeLabel"]) == ("Klebefalle", "1 Stück")


def test_pages_return_each_product_once_in_position_order(app, guest):
    for product_id, position in [("a", 2), ("b", 1), ("c", 1)]:
        add_product(app, product_id, position=position)

    first = guest.get("/products?limit=2").json
    second = guest.get(f"/products?limit=2&cursor={first['nextCursor']}").json

    assert [product["id"] for product in first["items"] + second["items"]] == ["b", "c", "a"]
    assert second["nextCursor"] is None


@pytest.mark.parametrize("search", ["MÄUSE", "mause", "maeuse", "falle gross", "mouse box"])
def test_search_ignores_case_and_umlaut_spelling(app, guest, search):
    add_product(app, "other")
    add_product(app, "box", name={"en": "Mouse box", "de": "Große Mäusefalle"})

    assert list_ids(guest, search=search) == ["box"]


def test_search_finds_products_by_pest_name(app, guest):
    add_product(app, "other")
    add_product(app, pest_ids=["silverfish"])

    assert list_ids(guest, search="silberfisch") == ["trap"]


def test_short_search_term_matches_only_word_starts(app, guest):
    add_product(app, "net", name={"en": "Plant net", "de": "Netz"})
    add_product(app, "barrier", name={"en": "Ant barrier", "de": "Barriere"})

    assert list_ids(guest, search="ant") == ["barrier"]


def test_larva_filter_includes_the_adults_products(app, guest):
    add_product(app, "other", pest_ids=["silverfish"])
    add_product(app, pest_ids=["webbing-clothes-moth"])

    assert list_ids(guest, pestId="clothes-moth-larva") == ["trap"]


def test_protected_pest_filter_leaves_out_lethal_products(app, guest):
    add_product(app, pest_ids=["wood-mouse"], method="snap_trap")
    add_product(app, "mesh", pest_ids=["wood-mouse"], method="exclusion")

    assert list_ids(guest, pestId="wood-mouse") == ["mesh"]


def test_sale_filter_returns_only_sales_in_stock(app, guest):
    add_product(app, "regular")
    for product_id, stock in [("offer", 1), ("sold-out", 0)]:
        add_product(app, product_id, stock=stock)
        update_variant(app, product_id, sale_price_cents=800)

    assert list_ids(guest, onSale="true") == ["offer"]


@pytest.mark.parametrize(("ids", "expected"), [("a,unknown", ["a"]), ("", [])])
def test_id_filter_returns_only_the_named_products(app, guest, ids, expected):
    add_product(app, "a")
    add_product(app, "b")

    assert list_ids(guest, ids=ids) == expected


@pytest.mark.parametrize("fields", [{"is_published": False}, {"requires_sales_consultation": True}])
def test_product_that_cannot_be_ordered_is_not_offered(app, guest, fields):
    add_product(app, **fields)

    assert list_ids(guest) == []
    assert guest.get("/products/trap").status_code == 404


def test_default_variant_is_in_stock(app, guest):
    add_product(app, "spray")
    update_variant(app, "a-sold-out-size", product_id="spray")

    assert guest.get("/products/spray").json["defaultVariantId"] == "spray"


def test_biocide_carries_the_notice_in_list_and_quote(app, guest):
    add_product(app, "oil", **BIOCIDE)

    product = guest.get("/products").json["items"][0]
    line = guest.post("/cart/quote", json={"lines": build_lines(oil=1)}).json["lines"][0]

    assert product["biocideNotice"].startswith("Use biocides safely.")
    assert line["item"]["biocideNotice"] == product["biocideNotice"]


def test_etag_holds_until_a_price_changes(app, guest):
    add_product(app)
    headers = {"If-None-Match": guest.get("/products").headers["ETag"]}

    assert guest.get("/products", headers=headers).status_code == 304
    update_variant(app, price_cents=1100)
    assert guest.get("/products", headers=headers).status_code == 200


def test_list_shows_the_stock_after_an_order(app, guest):
    add_product(app)
    guest.get("/products")

    place_order(guest)

    assert guest.get("/products").json["items"][0]["variants"][0]["stock"] == 8


@pytest.mark.parametrize("query", ["cursor=x", "limit=0", "search=%00", "pestId=%00", "ids=%00"])
def test_invalid_query_is_refused(guest, query):
    assert guest.get(f"/products?{query}").status_code == 422


@pytest.mark.parametrize("product_count", [1, 15])
def test_query_count_does_not_depend_on_the_product_count(app, guest, product_count):
    quantities = {f"product-{index}": 1 for index in range(product_count)}
    for product_id in quantities:
        add_product(app, product_id)
    cart = {"lines": build_lines(**quantities)}

    assert count_queries(app, lambda: guest.get("/products")) == 3
    assert count_queries(app, lambda: guest.post("/cart/quote", json=cart)) == 3


def test_shipping_countries_are_named_in_the_users_language(create_guest):
    countries = create_guest("de").get("/shipping").json["countries"]

    assert {country["code"]: country["name"] for country in countries}["AT"] == "Österreich"
