from dev.senders import find_code

EMAIL = "user@example.com"


def request_code(client, email=EMAIL):
    return client.post("/delete-account", data={"email": email})


def confirm_deletion(client, code, email=EMAIL):
    return client.post("/delete-account/confirm", data={"email": email, "code": code})


def test_mailed_code_deletes_the_account(client, sign_in, sent_mail):
    account = sign_in(EMAIL)
    request_code(client, " User@example.com")

    page = confirm_deletion(client, find_code(sent_mail[-1].body))

    assert "Your account is deleted" in page.text
    assert account.get("/account").status_code == 401


def test_sign_in_code_does_not_delete_the_account(client, sign_in, sent_mail):
    account = sign_in(EMAIL)
    client.post("/auth/code", json={"email": EMAIL})

    page = confirm_deletion(client, find_code(sent_mail[-1].body))

    assert "That code isn’t right" in page.text
    assert account.get("/account").status_code == 200


def test_page_does_not_reveal_whether_an_address_is_registered(client, sign_in):
    unregistered_page = request_code(client).text
    sign_in(EMAIL)

    assert request_code(client).text == unregistered_page


def test_invalid_address_is_shown_as_text(client):
    page = request_code(client, '"><script>')

    assert (page.status_code, "<script>" in page.text) == (422, False)


def test_request_limit_is_explained(client):
    pages = [request_code(client) for _ in range(6)]

    assert "Too many codes" in pages[-1].text


def test_page_follows_the_browsers_language(client):
    page = client.get("/delete-account", headers={"Accept-Language": "de-AT"})

    assert "Konto löschen" in page.text


def test_ip_address_limit_is_explained(app, client, monkeypatch):
    monkeypatch.setattr(app.extensions["settings"], "rate_limit_multiplier", 1)

    pages = [request_code(client, "not an address") for _ in range(31)]

    assert (pages[-1].status_code, "Too many attempts" in pages[-1].text) == (429, True)
