"""A photo turn holds no lock while the classifier runs, so other requests can come between."""

import contextvars

from cranny.advisor.types import PhotoEvidence
from tests.api_client import get_error_code


class InterruptedClassifier:
    """Runs another request in the middle of a turn."""

    def __init__(self, send_request):
        self.send_request = send_request

    def classify_photos(self, photos):
        # An empty context gives the request a database session of its own.
        contextvars.Context().run(self.send_request)
        return PhotoEvidence("unavailable")


def test_deleting_the_conversation_during_a_turn_deletes_its_photo(guest, replace_services):
    conversation_id, url = guest.create_conversation(), guest.upload_photo()
    classifier = InterruptedClassifier(lambda: guest.delete(f"/conversations/{conversation_id}"))
    replace_services(photo_classifier=classifier)

    guest.send_message(conversation_id, "", imageUrls=[url])

    assert guest.get(url).status_code == 404


def test_merge_during_a_turn_reports_the_revoked_token(guest, sign_in, replace_services):
    account, merge = sign_in(), {"guestToken": guest.token}
    classifier = InterruptedClassifier(lambda: account.post("/auth/merge", json=merge))
    replace_services(photo_classifier=classifier)

    response = guest.send_message(guest.create_conversation(), "", imageUrls=[guest.upload_photo()])

    assert get_error_code(response) == "unauthorized"
