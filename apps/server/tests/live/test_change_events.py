from tests.api_client import create_id
from tests.user_records import COUNT


def describe_changes(changes):
    return [(str(change.user_id), change.resource, str(change.resource_id)) for change in changes]


def test_turn_publishes_its_conversation(guest, published_changes):
    conversation_id = guest.create_conversation()

    guest.send_message(conversation_id, "ants")

    assert describe_changes(published_changes) == [(guest.user_id, "conversation", conversation_id)]


def test_deletion_publishes_its_conversation(guest, published_changes):
    conversation_id = guest.create_conversation()

    guest.delete(f"/conversations/{conversation_id}")

    assert describe_changes(published_changes) == [(guest.user_id, "conversation", conversation_id)]


def test_progress_publishes_its_plan(guest, published_changes):
    plan_id = guest.identify_pest()["plan"]["id"]

    guest.put(f"/plans/{plan_id}/counts/{create_id()}", json=COUNT)

    assert describe_changes(published_changes)[-1] == (guest.user_id, "plan", plan_id)


def test_account_update_is_published_only_if_it_changes_something(guest, published_changes):
    guest.patch("/account", json={"locale": "de"})
    guest.patch("/account", json={"locale": "de"})

    assert describe_changes(published_changes) == [(guest.user_id, "account", guest.user_id)]
