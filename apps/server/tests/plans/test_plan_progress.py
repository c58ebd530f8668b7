from datetime import timedelta, timezone

import pytest
import time_machine

from cranny.database import get_utc_now
from tests.api_client import create_id


@pytest.fixture
def plan(guest):
    """A silverfish plan that began 100 days ago."""
    with time_machine.travel(get_utc_now() - timedelta(days=100)):
        return guest.identify_pest()["plan"]


def format_plan_day(day):
    return (get_utc_now() + timedelta(days=day - 100)).isoformat()


def update_step(user, plan, *, is_done, day):
    body = {"isDone": is_done, "changedAt": format_plan_day(day)}
    return user.put(f"/plans/{plan['id']}/steps/{plan['steps'][0]['id']}", json=body)


def add_count(user, plan, *, count, day, count_id=None):
    body = {"count": count, "countedAt": format_plan_day(day)}
    return user.put(f"/plans/{plan['id']}/counts/{count_id or create_id()}", json=body).json


def test_ticked_step_shows_in_the_conversations_progress(guest, plan):
    update_step(guest, plan, is_done=True, day=1)

    assert guest.get("/conversations").json["items"][0]["progress"]["doneStepCount"] == 1


def test_older_offline_change_does_not_undo_a_newer_one(guest, plan):
    update_step(guest, plan, is_done=True, day=2)

    response = update_step(guest, plan, is_done=False, day=1)

    assert response.json["steps"][0]["isDone"]


def test_change_from_a_fast_clock_does_not_block_later_changes(guest, plan):
    update_step(guest, plan, is_done=True, day=500)

    response = update_step(guest, plan, is_done=False, day=100.001)

    assert not response.json["steps"][0]["isDone"]


def test_another_users_plan_is_not_found(create_guest, plan):
    assert update_step(create_guest(), plan, is_done=True, day=1).status_code == 404


def test_repeated_count_is_stored_once(guest, plan):
    count_id = create_id()
    add_count(guest, plan, count=3, day=7, count_id=count_id)

    follow_up = add_count(guest, plan, count=3, day=7, count_id=count_id)["followUp"]

    assert [count["count"] for count in follow_up["counts"]] == [3]


def test_deleted_count_leaves_the_trend(guest, plan):
    count_id = create_id()
    add_count(guest, plan, count=30, day=7, count_id=count_id)

    response = guest.delete(f"/plans/{plan['id']}/counts/{count_id}")

    assert response.json["followUp"]["periods"] == []


def test_pest_that_is_gone_closes_the_conversation(guest, plan):
    add_count(guest, plan, count=5, day=7)

    add_count(guest, plan, count=0, day=40)

    assert guest.get("/conversations").json["items"][0]["status"] == "closed"


def test_no_improvement_gives_the_sheets_next_step(guest, plan):
    add_count(guest, plan, count=5, day=7)

    follow_up = add_count(guest, plan, count=6, day=14)["followUp"]

    assert follow_up["verdictText"].startswith("Look for a leak")


def test_no_improvement_after_the_deadline_calls_for_a_professional(guest, plan):
    add_count(guest, plan, count=20, day=30)

    assert add_count(guest, plan, count=20, day=60)["followUp"]["needsProfessional"]


def test_household_profile_changes_an_existing_plan(guest, plan):
    guest.patch("/account", json={"household": {"hasCats": True}})

    updated_plan = guest.get(f"/identifications/{plan['identificationId']}").json["plan"]

    assert (plan["needsHousehold"], updated_plan["needsHousehold"]) == (True, False)
    assert [warning["id"] for warning in updated_plan["warnings"]] == ["cats-insecticides"]


def test_count_with_an_offset_beyond_the_range_of_postgresql_is_stored(guest, plan):
    counted_at = get_utc_now().astimezone(timezone(timedelta(hours=23)))
    body = {"count": 4, "countedAt": counted_at.isoformat()}

    response = guest.put(f"/plans/{plan['id']}/counts/{create_id()}", json=body)

    assert [count["count"] for count in response.json["followUp"]["counts"]] == [4]
