"""What the advisor remembers between the turns of a conversation.

The state holds evidence under string ids, never scores or matrix indices, so it stays valid when
pests, traits or questions change. Every collection has a maximum length or is keyed by such ids.
"""

from functools import cached_property
from typing import Literal, Self

from pydantic import BaseModel, ConfigDict, Field

from cranny.advisor.types import ConfidenceBand, Reply

Polarity = Literal["asserted", "suspected", "compared", "denied"]
"""For example: "a tick", "is it a tick?", "like a tick" and "not a tick"."""
SizeSubject = Literal["body", "hole", "dropping"]


class StateModel(BaseModel):
    model_config = ConfigDict(frozen=True)


class Description(StateModel):
    """The evidence in a text."""

    stems: list[str] = Field(default_factory=list)
    """Content words. One that is not asserted has a prefix for its polarity."""
    traits: dict[str, Polarity] = Field(default_factory=dict)
    names: dict[str, Polarity] = Field(default_factory=dict)
    """The hypotheses that the text names, by id."""
    sizes_mm: dict[SizeSubject, float] = Field(default_factory=dict)

    @cached_property
    def asserted_traits(self) -> list[str]:
        return [trait_id for trait_id, polarity in self.traits.items() if polarity == "asserted"]

    @cached_property
    def asserted_names(self) -> list[str]:
        return [name_id for name_id, polarity in self.names.items() if polarity == "asserted"]


class AskedQuestion(StateModel):
    question_id: str
    option_ids: list[str]


class Answer(AskedQuestion):
    choice: str
    """One of `option_ids`, or `NONE_OF_THESE`, `NOT_SURE` or `FREE_TEXT`."""


NONE_OF_THESE = "_none"
NOT_SURE = "_not_sure"
FREE_TEXT = "_free_text"


class Result(StateModel):
    pest_id: str
    band: ConfidenceBand


class ConversationState(StateModel):
    description: Description = Field(default_factory=Description)
    answers: list[Answer] = Field(default_factory=list)
    photo_log_ratios: dict[str, float] = Field(default_factory=dict)
    """By pest id, the log likelihood of all photos relative to an unlisted animal."""
    hosted_log_ratios: dict[str, float] = Field(default_factory=dict)
    rejected_pest_ids: list[str] = Field(default_factory=list)
    chosen_pest_id: str | None = None
    pending_question: AskedQuestion | None = None
    question_count: int = 0
    optional_question_count: int = 0
    result: Result | None = None
    bites_reply_count: int = 0
    bites_text_ids: list[str] = Field(default_factory=list)
    """The advice on unexplained bites that has been given."""
    has_reported_sting: bool = False

    def update(self, **changes: object) -> Self:
        return self.model_copy(update=changes)


Outcome = tuple[ConversationState, list[Reply]]
