import pytest

from cranny.hosted.interface import HostedRefusalError


class RefusingAdvisor:
    def assess_evidence(self, text, photos, pest_names):
        raise HostedRefusalError


class UnavailableAdvisor:
    def assess_evidence(self, text, photos, pest_names):
        return None


@pytest.fixture
def consenting_guest(guest):
    guest.patch("/account", json={"hasHostedConsent": True})
    return guest


def test_hosted_model_is_not_called_without_consent(guest, replace_services):
    replace_services(hosted_advisor=RefusingAdvisor())

    assert guest.identify_pest()["pestId"] == "silverfish"


def test_outage_falls_back_to_the_built_in_advisor(consenting_guest, replace_services):
    replace_services(hosted_advisor=UnavailableAdvisor())

    assert consenting_guest.identify_pest()["pestId"] == "silverfish"


def test_refusal_gives_an_error_message(consenting_guest, replace_services):
    replace_services(hosted_advisor=RefusingAdvisor())

    response = consenting_guest.send_message(consenting_guest.create_conversation(), "a beetle")

    assert [reply["kind"] for reply in response.json["messages"]] == ["error"]


def test_refusal_does_not_hide_emergency_advice(consenting_guest, replace_services):
    replace_services(hosted_advisor=RefusingAdvisor())
    text = "A wasp stung me and I can't breathe"

    response = consenting_guest.send_message(consenting_guest.create_conversation(), text)

    assert response.json["messages"][0]["isEmergency"]
