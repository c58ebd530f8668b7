"""Emergencies and first aid, which come before any identification."""

from functools import cache
from typing import Literal

from cranny.advisor.signals import Signals, load_signal_detector
from cranny.advisor.traits import ADVISOR_DIRECTORY
from cranny.advisor.types import Context, PhoneNumber, TextReply
from cranny.content_files import ContentError, ContentModel, read_content_file
from cranny.localization import LocalizedText

Service = Literal["emergency", "poison", "doctor", "crisis"]
_DEFAULT_COUNTRY = "default"


class Contact(ContentModel):
    label: LocalizedText
    number: str


class TriageRule(ContentModel):
    when: list[list[str]]
    """The rule applies when all signals of one inner list are present. Matching stops at the
    first absent one, so a slow pattern goes last."""
    unless: list[str] = []
    text: LocalizedText
    services: list[Service] = []
    is_emergency: bool = True
    """An emergency ends the turn. Other advice precedes the identification."""


class TriageFile(ContentModel):
    rules: dict[str, TriageRule]
    contacts: dict[str, dict[Service, list[Contact]]]
    """By country. A service that a country lacks falls back to the entry "default"."""


@cache
def load_triage() -> TriageFile:
    path = ADVISOR_DIRECTORY / "triage.yaml"
    triage = read_content_file(path, TriageFile)
    for rule_id, rule in triage.rules.items():
        signal_ids = {*rule.unless, *(id_ for signal_ids in rule.when for id_ in signal_ids)}
        if unknown_ids := signal_ids - load_signal_detector().signal_ids:
            raise ContentError(f"{path}: rules.{rule_id}: unknown signals {sorted(unknown_ids)}")
    return triage


def build_triage_reply(signals: Signals, context: Context) -> TextReply | None:
    """Returns the reply of the first rule that applies."""
    for rule in load_triage().rules.values():
        if any(map(signals.has_all, rule.when)) and not signals.has_any(rule.unless):
            emergency_number = _get_contacts("emergency", context.country)[0].number
            return TextReply(
                text=rule.text.get(context.locale).format(emergency_number=emergency_number),
                is_emergency=rule.is_emergency,
                phone_numbers=[
                    PhoneNumber(contact.label.get(context.locale), contact.number)
                    for service in rule.services
                    for contact in _get_contacts(service, context.country)
                ],
            )
    return None


def _get_contacts(service: Service, country: str) -> list[Contact]:
    contacts = load_triage().contacts
    return (contacts[_DEFAULT_COUNTRY] | contacts.get(country, {})).get(service, [])
