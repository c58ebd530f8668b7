from sqlalchemy import select

from cranny.database import db
from cranny.plans.models import Correction
from tests.api_client import create_id


def send_correction(user, result, **fields):
    body = {"id": create_id(), **fields}
    return user.post(f"/identifications/{result['id']}/corrections", json=body)


def list_corrections(app):
    with app.app_context():
        return db.session.scalars(select(Correction)).all()


def test_choosing_an_alternative_gives_its_plan(guest):
    response = send_correction(guest, guest.identify_pest(), chosenPestId="firebrat")

    identification, plan = response.json["messages"][:2]
    assert identification["identification"]["pestId"] == "firebrat"
    assert plan["plan"]["identificationId"] == identification["identification"]["id"]


def test_rejected_result_leaves_the_open_plans(guest):
    result = guest.identify_pest()

    send_correction(guest, result)

    open_results = guest.get("/identifications?openOnly=true").json["items"]
    assert "silverfish" not in [item["pestId"] for item in open_results]


def test_rejecting_an_earlier_result_also_rejects_later_results_for_its_pest(guest):
    earlier = guest.identify_pest()
    replies = send_correction(guest, earlier, chosenPestId="silverfish").json["messages"]
    later_id = replies[0]["identification"]["id"]

    send_correction(guest, earlier)

    assert guest.get(f"/identifications/{later_id}").json["status"] == "rejected"


def test_repeated_correction_is_stored_once(app, guest):
    result, correction_id = guest.identify_pest(), create_id()

    for _ in range(2):
        send_correction(guest, result, id=correction_id, chosenPestId="firebrat")

    assert [(row.rejected_pest_id, row.chosen_pest_id) for row in list_corrections(app)] == [
        ("silverfish", "firebrat")
    ]


def test_unknown_pest_is_not_found(guest):
    assert send_correction(guest, guest.identify_pest(), chosenPestId="dragon").status_code == 404


def test_photo_is_not_kept_for_training_without_consent(app, guest):
    send_correction(guest, guest.identify_pest(imageUrls=[guest.upload_photo()]))

    assert list_corrections(app)[0].training_media_ids == []


def test_photo_given_for_training_outlives_its_conversation(guest):
    url = guest.upload_photo()
    result = guest.identify_pest(imageUrls=[url])
    send_correction(guest, result, allowsPhotoTraining=True)

    guest.delete(f"/conversations/{result['conversationId']}")

    assert guest.get(url).status_code == 200
