import pytest
from webtest import Upload

from tests.admin.browser import find_main_form, open_form, submit_form
from tests.api_client import encode_image
from tests.shop.factories import add_product

VARIANT_PATH = "/admin/variants/trap/edit"
PRODUCT_PATH = "/admin/products/trap/edit"


@pytest.fixture(autouse=True)
def trap(app):
    add_product(app, price_cents=1000, stock=10)


@pytest.mark.parametrize(
    ("price", "expected"),
    [("", "Fill in this field."), ("20000", "Enter at most €10,000.00.")],
)
def test_price_error_is_in_an_editors_terms(editor, price, expected):
    page = submit_form(editor, VARIANT_PATH, 422, price_cents=price)

    assert page.html.select_one(".invalid-feedback").get_text() == expected


def test_error_names_fields_by_their_labels(editor):
    page = submit_form(editor, VARIANT_PATH, 422, sale_price_cents="12")

    assert "must be less than “Price in €, with VAT”" in page


def test_refused_form_requires_its_upload_again(editor):
    picture = Upload("picture.png", encode_image(image_format="PNG"))

    page = submit_form(editor, PRODUCT_PATH, 422, name__de="", pictures=[picture])

    assert page.html.select_one("#pictures").has_attr("required")


@pytest.mark.parametrize("path", ["/admin/products/missing/edit", "/admin/products/?page=-1"])
def test_missing_page_is_reported_in_html(editor, path):
    page = editor.get(path, status=404)

    assert page.html.select_one("[role=alert]").get_text() == "This page does not exist."


def test_concurrent_edit_is_reported_after_a_typing_error_is_corrected(editor):
    stale_form = open_form(editor, VARIANT_PATH, price_cents="nine")
    submit_form(editor, VARIANT_PATH, price_cents="12")
    corrected_form = find_main_form(stale_form.submit(status=422))
    corrected_form["price_cents"] = "9"

    assert "Someone changed this record" in corrected_form.submit(status=422)
