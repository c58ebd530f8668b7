from cranny.addresses.service import MAX_ADDRESS_COUNT
from tests.api_client import create_id, get_error_code
from tests.user_records import ADDRESS


def save_address(user, address_id=None, **changes):
    return user.put(f"/addresses/{address_id or create_id()}", json={**ADDRESS, **changes})


def list_cities(user):
    return [address["city"] for address in user.get("/addresses").json["items"]]


def test_last_saved_address_is_listed_first(guest):
    save_address(guest)
    save_address(guest, city="Potsdam")

    assert list_cities(guest) == ["Potsdam", "Berlin"]


def test_saving_an_id_again_replaces_the_address(guest):
    address_id = save_address(guest).json["id"]

    save_address(guest, address_id, city="Potsdam")

    assert list_cities(guest) == ["Potsdam"]


def test_deleted_address_is_not_listed(guest):
    guest.delete(f"/addresses/{save_address(guest).json['id']}")

    assert list_cities(guest) == []


def test_checkouts_postcode_rule_applies(guest):
    assert save_address(guest, postcode="123").status_code == 422


def test_limit_blocks_new_addresses_but_not_edits(guest):
    address_ids = [save_address(guest).json["id"] for _ in range(MAX_ADDRESS_COUNT)]

    assert get_error_code(save_address(guest)) == "too_many_addresses"
    assert save_address(guest, address_ids[0]).status_code == 200
