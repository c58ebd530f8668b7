import pytest
from pydantic import ValidationError

from cranny.shop.addresses import AddressIn
from cranny.shop.shipping import SHIPPING_COUNTRIES
from tests.orders.checkout import ADDRESS


@pytest.mark.parametrize(
    ("country", "typed", "expected"),
    [
        ("DE", " 01067 ", "01067"),
        ("de", "D-10115", "10115"),
        ("DE", "10 115", "10115"),
        ("DE", "１０１１５", "10115"),
        ("NL", "1012ab", "1012 AB"),
        ("LU", "L-1009", "1009"),
        ("PL", "00950", "00-950"),
    ],
)
def test_postcode_is_accepted_as_typed(country, typed, expected):
    assert AddressIn(**ADDRESS | {"country": country, "postcode": typed}).postcode == expected


@pytest.mark.parametrize("country", SHIPPING_COUNTRIES.values(), ids=SHIPPING_COUNTRIES)
def test_postcode_example_is_in_standard_form(country):
    assert country.parse_postcode(country.postcode_example) == country.postcode_example


@pytest.mark.parametrize("name", ["O’Brien-Müller", "Łukasz", "李", "Dr. Nguyễn, c/o A & B"])
def test_name_may_use_any_script_and_punctuation(name):
    assert AddressIn(**ADDRESS | {"name": name}).name == name


def test_line_breaks_become_spaces():
    assert AddressIn(**ADDRESS | {"street": " Weg 1\r\nHinterhaus"}).street == "Weg 1 Hinterhaus"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("postcode", "1011"),
        ("country", "US"),
        ("name", "  "),
        ("city", "a\x00"),
        ("name", "\ud800"),
    ],
    ids=ascii,
)
def test_invalid_field_is_named(field, value):
    with pytest.raises(ValidationError) as raised:
        AddressIn(**ADDRESS | {field: value})

    assert [error["loc"] for error in raised.value.errors()] == [(field,)]
