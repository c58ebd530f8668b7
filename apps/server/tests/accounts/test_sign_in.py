from collections import Counter
from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import select

from cranny.accounts.codes import purge_codes, redeem_code, send_code
from cranny.accounts.models import OneTimeCode
from cranny.database import db, get_utc_now
from cranny.errors import ApiError
from dev.senders import find_code
from tests.api_client import get_error_code
from tests.concurrency import run_concurrently

EMAIL = "user@example.com"


@pytest.fixture
def request_code(app):
    return lambda email=EMAIL, **fields: app.test_client().post(
        "/auth/code", json={"email": email, **fields}
    )


@pytest.fixture
def verify(app):
    return lambda code, email=EMAIL: app.test_client().post(
        "/auth/verify", json={"email": email, "code": code}
    )


@pytest.fixture
def code(request_code, sent_mail):
    request_code()
    return find_code(sent_mail[-1].body)


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def advance_clock(**duration):
    return time_machine.travel(get_utc_now() + timedelta(**duration))


def test_first_sign_in_creates_an_account(code, verify):
    user = verify(code).json["user"]

    assert (user["email"], user["isGuest"]) == (EMAIL, False)


def test_second_device_opens_the_same_history(sign_in):
    conversation_id = sign_in().create_conversation()

    conversations = sign_in().get("/conversations").json["items"]

    assert [conversation["id"] for conversation in conversations] == [conversation_id]


def test_case_and_spaces_do_not_matter(code, verify):
    response = verify(f"{code[:3]} {code[3:]}", " User @Example.COM\n")

    assert response.json["user"]["email"] == EMAIL


@pytest.mark.parametrize(
    "email", ["", "user", "a@example.com\r\nBcc: b@example.com", "a\0@example.com", None, 1]
)
def test_invalid_address_is_rejected(request_code, sent_mail, email):
    assert (request_code(email).status_code, sent_mail) == (422, [])


def test_response_does_not_reveal_whether_an_address_is_registered(sign_in, request_code):
    sign_in(EMAIL)

    registered, unknown = request_code(EMAIL), request_code("unknown@example.com")

    assert (registered.status_code, registered.data) == (unknown.status_code, unknown.data)


def test_mail_is_in_the_requested_language(request_code, sent_mail):
    request_code(locale="de")

    assert sent_mail[0].subject == "Ihr Anmeldecode für Cranny"


def test_database_holds_neither_the_code_nor_the_address(code, read_database):
    stored_text = str(read_database())

    assert f"'{code}'" not in stored_text
    assert EMAIL not in stored_text


def test_wrong_code_is_rejected(code, verify):
    response = verify(get_wrong_code(code))

    assert (response.status_code, get_error_code(response)) == (422, "invalid_code")


def test_code_does_not_open_another_address(code, request_code, verify):
    request_code("other@example.com")

    assert get_error_code(verify(code, "other@example.com")) == "invalid_code"


def test_new_code_replaces_the_earlier_one(code, request_code, verify):
    request_code()

    assert get_error_code(verify(code)) == "invalid_code"


def test_code_works_after_nine_minutes(code, verify):
    with advance_clock(minutes=9):
        assert verify(code).status_code == 200


def test_code_expires_after_ten_minutes(code, verify):
    with advance_clock(minutes=10):
        assert get_error_code(verify(code)) == "expired_code"


def test_app_code_does_not_open_the_back_office(app, code):
    with app.app_context(), pytest.raises(ApiError, match="wrong"):
        redeem_code(EMAIL, "back_office", code)


def test_back_office_code_does_not_open_the_app(app, sent_mail, verify):
    with app.app_context():
        send_code(EMAIL, "back_office", "en")

    assert get_error_code(verify(find_code(sent_mail[0].body))) == "invalid_code"


def test_concurrent_uses_of_one_code_give_one_token(code, verify):
    responses = run_concurrently(*[lambda: verify(code)] * 8)

    assert Counter(response.status_code for response in responses) == {200: 1, 422: 7}


def test_concurrent_guesses_stop_at_the_attempt_limit(code, verify):
    responses = run_concurrently(*[lambda: verify(get_wrong_code(code))] * 12)

    assert Counter(map(get_error_code, responses)) == {"invalid_code": 5, "too_many_attempts": 7}


def test_right_code_is_blocked_after_the_attempt_limit(code, verify):
    for _ in range(5):
        verify(get_wrong_code(code))

    assert get_error_code(verify(code)) == "too_many_attempts"


def test_concurrent_requests_stop_at_the_hourly_limit(request_code, sent_mail):
    responses = run_concurrently(*[request_code] * 12)

    assert Counter(response.status_code for response in responses) == {204: 5, 429: 7}
    assert len(sent_mail) == 5


def test_daily_limit_applies_across_hours(request_code, sent_mail):
    for hour in range(0, 8, 2):
        with advance_clock(hours=hour):
            for _ in range(5):
                request_code()

    assert len(sent_mail) == 15


@pytest.mark.parametrize(("age_hours", "expected_count"), [(23, 1), (25, 0)])
def test_codes_are_purged_after_a_day(app, code, age_hours, expected_count):
    with advance_clock(hours=age_hours), app.app_context():
        purge_codes()

        assert len(db.session.scalars(select(OneTimeCode)).all()) == expected_count


def test_sign_out_revokes_only_that_token(sign_in):
    phone, tablet = sign_in(), sign_in()

    phone.post("/auth/sign-out")

    assert (phone.get("/account").status_code, tablet.get("/account").status_code) == (401, 200)


def test_guest_cannot_sign_out_and_lose_their_history(guest):
    assert guest.post("/auth/sign-out").status_code == 409
