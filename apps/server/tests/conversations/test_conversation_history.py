from tests.api_client import create_id


def test_repeated_creation_returns_the_same_conversation(guest):
    body = {"id": create_id()}

    assert (
        guest.post("/conversations", json=body).json == guest.post("/conversations", json=body).json
    )


def test_creation_with_another_users_id_is_not_found(guest, create_guest):
    response = create_guest().post("/conversations", json={"id": guest.create_conversation()})

    assert response.status_code == 404


def test_list_shows_the_current_identification(guest):
    guest.identify_pest()

    conversation = guest.get("/conversations").json["items"][0]

    assert conversation["status"] == "identified"
    assert conversation["identification"]["pestId"] == "silverfish"


def test_list_counts_the_plans_steps(guest):
    steps = guest.identify_pest()["plan"]["steps"]

    conversation = guest.get("/conversations").json["items"][0]

    assert conversation["progress"] == {"doneStepCount": 0, "stepCount": len(steps)}


def test_first_message_is_the_title(guest):
    conversation_id = guest.create_conversation()

    guest.send_message(conversation_id, "a  beetle\nin the hall")
    guest.send_message(conversation_id, "Not sure")

    assert guest.get(f"/conversations/{conversation_id}").json["title"] == "a beetle in the hall"


def test_later_turn_keeps_the_identification(guest):
    result = guest.identify_pest()

    guest.send_message(result["conversationId"], "How long will this take?")

    assert guest.get("/conversations").json["items"][0]["identification"]["id"] == result["id"]


def test_history_shows_a_turn_as_it_was_returned(guest):
    conversation_id = guest.create_conversation()
    turn = guest.send_message(conversation_id, "a beetle", imageUrls=[guest.upload_photo()]).json

    history = guest.get(f"/conversations/{conversation_id}/messages").json["items"]

    assert history[::-1] == [turn["userMessage"], *turn["messages"]]


def test_pages_hold_every_conversation_once_and_newest_first(guest):
    created_ids = [guest.create_conversation() for _ in range(5)]

    first_page = guest.get("/conversations?limit=3").json
    last_page = guest.get(f"/conversations?limit=3&cursor={first_page['nextCursor']}").json

    assert [item["id"] for item in first_page["items"] + last_page["items"]] == created_ids[::-1]
    assert last_page["nextCursor"] is None


def test_deletion_removes_the_identification(guest):
    result = guest.identify_pest()

    guest.delete(f"/conversations/{result['conversationId']}")

    assert guest.get(f"/identifications/{result['id']}").status_code == 404


def test_deletion_removes_the_photo_file(guest, media_directory):
    url = guest.upload_photo()
    photo_path = media_directory / f"{url.removeprefix('/media/')}.jpg"
    result = guest.identify_pest(imageUrls=[url])
    assert photo_path.exists()

    guest.delete(f"/conversations/{result['conversationId']}")

    assert not photo_path.exists()


def test_deletion_keeps_a_photo_that_another_conversation_shows(guest):
    url = guest.upload_photo()
    result = guest.identify_pest(imageUrls=[url])
    guest.identify_pest(imageUrls=[url])

    guest.delete(f"/conversations/{result['conversationId']}")

    assert guest.get(url).status_code == 200
