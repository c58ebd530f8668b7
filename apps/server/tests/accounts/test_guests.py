import jwt

from tests.api_client import ApiClient, create_id, get_error_code


def test_guest_token_opens_the_guests_account(create_guest):
    account = create_guest(locale="de", country="at").get("/account").json

    assert (account["isGuest"], account["locale"], account["country"]) == (True, "de", "AT")


def test_request_without_token_is_unauthorized(client):
    response = client.get("/account")

    assert (response.status_code, get_error_code(response)) == (401, "unauthorized")


def test_guest_id_is_not_a_token(app, guest):
    assert ApiClient(app, guest.user_id, guest.user_id).get("/account").status_code == 401


def test_token_signed_with_another_key_is_unauthorized(app, guest):
    claims = jwt.decode(guest.token, options={"verify_signature": False})
    forged_token = jwt.encode(claims, jwt.Key.from_secret(create_id()))

    assert ApiClient(app, forged_token, guest.user_id).get("/account").status_code == 401


def test_update_account_keeps_absent_fields(guest):
    guest.patch("/account", json={"displayName": " Kitchen phone "})

    account = guest.patch("/account", json={"locale": "de"}).json

    assert (account["displayName"], account["locale"]) == ("Kitchen phone", "de")


def test_unsupported_locale_is_rejected(client):
    response = client.post("/auth/guest", json={"locale": "fr", "country": "FR"})

    assert (response.status_code, get_error_code(response)) == (422, "validation_failed")
