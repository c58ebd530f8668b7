"""What goes into the advisor and what comes out of it."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from typing import Literal

from cranny.localization import Locale

ConfidenceBand = Literal["high", "medium", "low"]


@dataclass(frozen=True)
class Context:
    locale: Locale
    country: str
    month: int


@dataclass(frozen=True)
class Likelihoods:
    """Evidence from a model: the relative likelihood of the observation under each hypothesis."""

    by_pest_id: Mapping[str, float]
    unlisted: float
    """The likelihood for an animal outside the catalogue and for a pest not in `by_pest_id`."""


@dataclass(frozen=True)
class PhotoEvidence:
    """The combined result for the photos of one message."""

    status: Literal["animal", "no_animal", "unavailable"]
    likelihoods: Likelihoods | None = None


@dataclass(frozen=True)
class Turn:
    text: str
    photo_evidence: PhotoEvidence | None = None
    hosted_likelihoods: Likelihoods | None = None


@dataclass(frozen=True)
class AnswerOption:
    text: str
    plate_id: str | None = None
    """The file stem of a picture in `content/plates`."""


@dataclass(frozen=True)
class QuestionReply:
    introduction: str
    text: str
    options: list[AnswerOption]
    number: int | None
    """1 to 3, or None for an optional question that follows a result."""


@dataclass(frozen=True)
class Alternative:
    pest_id: str
    confidence: float
    difference: str


@dataclass(frozen=True)
class IdentificationReply:
    pest_id: str
    confidence: float
    band: ConfidenceBand
    is_most_likely: bool
    text: str
    matched_traits: list[str]
    alternatives: list[Alternative]


@dataclass(frozen=True)
class PhoneNumber:
    label: str
    number: str


@dataclass(frozen=True)
class TextReply:
    text: str
    quick_replies: list[str] = field(default_factory=list)
    is_emergency: bool = False
    phone_numbers: list[PhoneNumber] = field(default_factory=list)
    is_unanswered: bool = False
    """True when the user asked something that the content does not answer."""


Reply = QuestionReply | IdentificationReply | TextReply
