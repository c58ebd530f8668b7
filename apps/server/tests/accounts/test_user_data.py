"""Merge, export and deletion must handle every table that has a foreign key to `users`."""

import io
import json
from zipfile import ZipFile

import pytest

from cranny.media.service import purge_photos
from tests.api_client import encode_image
from tests.concurrency import run_concurrently
from tests.user_records import ADDRESS, ORDER_EMAIL, create_records, read_row_ids

SHOP_TABLES = {"products", "variants", "price_changes", "legal_pages"}


@pytest.fixture
def ids(guest):
    return create_records(guest)


@pytest.fixture
def row_ids(app, guest, ids):
    row_ids = read_row_ids(app, guest.user_id)
    missing_columns = [column for column, values in row_ids.items() if not values]
    assert not missing_columns, f"create_records must fill {missing_columns}"
    return row_ids


def download_export(user):
    with user.get("/account/export") as response:
        return ZipFile(io.BytesIO(response.data))


def test_merge_moves_the_rows_of_every_table(app, guest, row_ids, sign_in):
    account = sign_in()
    own_sessions = read_row_ids(app, account.user_id)["auth_sessions.user_id"]

    account.post("/auth/merge", json={"guestToken": guest.token})

    assert read_row_ids(app, account.user_id) == {**row_ids, "auth_sessions.user_id": own_sessions}


def test_export_contains_the_rows_of_every_table(guest, row_ids):
    data = download_export(guest).read("data.json").decode()

    assert [
        column
        for column, values in row_ids.items()
        if not all(f'"id": "{row_id}"' in data for row_id in values)
    ] == []


def test_export_contains_messages_and_plan_progress(guest, ids):
    data = json.loads(download_export(guest).read("data.json"))

    assert data["messages"][0]["text"] == "small silver insects in the bathroom"
    assert ids["count_id"] in json.dumps(data["identifications"])


def test_export_contains_the_photos(guest):
    photo_url = guest.upload_photo()

    photo = download_export(guest).read(f"photos/{photo_url.removeprefix('/media/')}.jpg")

    assert photo == guest.get(photo_url).data


def test_export_contains_nothing_of_another_user(row_ids, create_guest):
    archive = download_export(create_guest())
    data = archive.read("data.json").decode()

    assert archive.namelist() == ["data.json"]
    assert [row_id for row_id in set().union(*row_ids.values()) if row_id in data] == []


def test_deletion_leaves_only_the_order(guest, row_ids, read_database):
    guest.delete("/account")

    assert {table for table, rows in read_database().items() if rows} - SHOP_TABLES == {"orders"}


def test_deletion_anonymises_the_order(guest, ids, read_database):
    guest.delete("/account")

    [order] = read_database()["orders"]
    personal_values = [guest.user_id, ORDER_EMAIL, ADDRESS["name"], ADDRESS["street"]]
    assert [value for value in personal_values if value in order] == []


def test_deletion_removes_photo_files_even_with_training_consent(guest, ids, media_directory):
    path = media_directory / f"{ids['media_id']}.jpg"
    assert path.exists()

    guest.delete("/account")

    assert not path.exists()


def test_file_that_could_not_be_deleted_is_deleted_later(
    app, guest, ids, media_directory, services, monkeypatch
):
    def raise_error(key):
        raise OSError

    with monkeypatch.context() as patch:
        patch.setattr(services.media_storage, "delete_file", raise_error)
        assert guest.delete("/account").status_code == 204

    with app.app_context():
        purge_photos()

    assert not (media_directory / f"{ids['media_id']}.jpg").exists()


def test_upload_that_races_with_deletion_leaves_no_file(guest, media_directory):
    expected_files = set(media_directory.iterdir())

    run_concurrently(
        lambda: guest.delete("/account"), *[lambda: guest.upload_file(encode_image())] * 6
    )

    assert set(media_directory.iterdir()) == expected_files


def test_deletion_keeps_other_users_rows(app, guest, row_ids, create_guest):
    create_guest().delete("/account")

    assert read_row_ids(app, guest.user_id) == row_ids


def test_deletion_revokes_every_token(sign_in):
    phone, tablet = sign_in(), sign_in()

    phone.delete("/account")

    assert (phone.get("/account").status_code, tablet.get("/account").status_code) == (401, 401)


def test_history_is_empty_after_deleting_and_signing_in_again(sign_in):
    account = sign_in()
    account.create_conversation()

    account.delete("/account")

    assert sign_in().get("/conversations").json["items"] == []


def test_concurrent_deletions_do_not_fail(guest):
    responses = run_concurrently(*[lambda: guest.delete("/account")] * 4)

    assert {response.status_code for response in responses} in ({204}, {204, 401})
