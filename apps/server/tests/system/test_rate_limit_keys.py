import pytest

from cranny.rate_limits import get_client_key


@pytest.fixture
def get_key(app):
    def get_key_for_header(authorization):
        with app.test_request_context(
            headers={"Authorization": authorization}, environ_base={"REMOTE_ADDR": "192.0.2.1"}
        ):
            return get_client_key()

    return get_key_for_header


def test_users_at_one_address_are_counted_separately(get_key, create_guest):
    assert get_key(f"Bearer {create_guest().token}") != get_key(f"Bearer {create_guest().token}")


def test_spelling_of_the_header_does_not_reset_the_count(get_key, guest):
    assert get_key(f"Bearer {guest.token}") == get_key(f"bearer  {guest.token}")


@pytest.mark.parametrize("authorization", ["", "Bearer invented", "Basic dXNlcjpwYXNz"])
def test_request_without_a_valid_token_is_counted_by_address(get_key, authorization):
    assert get_key(authorization) == "192.0.2.1"
