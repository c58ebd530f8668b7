import pytest

from tests.api_client import create_id
from tests.concurrency import run_concurrently
from tests.user_records import ADDRESS, create_records, read_row_ids


@pytest.fixture
def account(sign_in):
    return sign_in()


def merge_guest(account, guest_token):
    return account.post("/auth/merge", json={"guestToken": guest_token})


def test_account_opens_the_guests_photo(account, guest):
    photo_url = guest.upload_photo()

    merge_guest(account, guest.token)

    assert account.get(photo_url).status_code == 200


def test_merge_revokes_the_guests_token(account, guest):
    merge_guest(account, guest.token)

    assert guest.get("/account").status_code == 401


def test_concurrent_repeats_all_succeed(account, guest):
    guest.create_conversation()

    responses = run_concurrently(*[lambda: merge_guest(account, guest.token)] * 4)

    assert [response.status_code for response in responses] == [200] * 4
    assert len(account.get("/conversations").json["items"]) == 1


def test_no_acknowledged_conversation_is_lost_during_a_merge(account, guest):
    def create_conversation():
        return guest.post("/conversations", json={"id": create_id()})

    _, *responses = run_concurrently(
        lambda: merge_guest(account, guest.token), *[create_conversation] * 6
    )

    acknowledged = {response.json["id"] for response in responses if response.status_code != 401}
    assert {item["id"] for item in account.get("/conversations").json["items"]} == acknowledged


def test_failed_merge_moves_nothing(app, account, guest, monkeypatch):
    def raise_error(*arguments):
        raise RuntimeError

    create_records(guest)
    expected_rows = read_row_ids(app, guest.user_id)
    monkeypatch.setattr("cranny.accounts.merge.merge_profile", raise_error)

    assert merge_guest(account, guest.token).status_code == 500
    assert read_row_ids(app, guest.user_id) == expected_rows


def test_merge_keeps_the_household_facts_of_both(account, guest):
    account.patch("/account", json={"household": {"hasCats": True}})
    guest.patch("/account", json={"household": {"hasSmallChildren": True}})

    household = merge_guest(account, guest.token).json["household"]

    assert {name for name, is_set in household.items() if is_set} == {"hasCats", "hasSmallChildren"}


def test_merge_takes_the_guests_language_country_and_consent(account, create_guest):
    guest = create_guest(locale="de", country="AT")
    guest.patch("/account", json={"hasHostedConsent": True})

    user = merge_guest(account, guest.token).json

    assert (user["locale"], user["country"], user["hasHostedConsent"]) == ("de", "AT", True)


def test_merge_does_not_duplicate_an_address(account, guest):
    account.put(f"/addresses/{create_id()}", json=ADDRESS)
    guest.put(f"/addresses/{create_id()}", json=ADDRESS)

    merge_guest(account, guest.token)

    assert len(account.get("/addresses").json["items"]) == 1


def test_merge_keeps_a_device_that_the_account_has_registered(app, account, guest):
    guest.register_device()
    account.register_device()
    expected_ids = read_row_ids(app, account.user_id)["devices.user_id"]

    assert merge_guest(account, guest.token).status_code == 200
    assert read_row_ids(app, account.user_id)["devices.user_id"] == expected_ids


def test_guest_id_does_not_replace_the_guests_token(account, guest):
    assert merge_guest(account, guest.user_id).status_code == 422


def test_another_account_cannot_be_merged(account, sign_in):
    assert merge_guest(account, sign_in("other@example.com").token).status_code == 422


def test_guest_cannot_receive_a_merge(guest, create_guest):
    assert merge_guest(guest, create_guest().token).status_code == 409
