"""A user's turn together with what was read from it."""

import re
from dataclasses import dataclass

from cranny.advisor.fixed_texts import format_text
from cranny.advisor.signals import load_signal_detector
from cranny.advisor.state import Description
from cranny.advisor.topics import has_specific_topic
from cranny.advisor.types import Context, TextReply, Turn

_CLAUSE_PATTERN = re.compile(r"[^.,;!?]+[.,;!?]*")


@dataclass(frozen=True)
class Message:
    turn: Turn
    context: Context
    signals: set[str]
    description: Description

    @property
    def photo_status(self) -> str | None:
        return self.turn.photo_evidence.status if self.turn.photo_evidence else None

    @property
    def is_topic_question(self) -> bool:
        return "question" in self.signals and has_specific_topic(self.signals)

    def join_clauses(self, *, is_question: bool) -> str:
        """Returns the questions in the text, or its statements."""
        detector = load_signal_detector()
        return " ".join(
            clause
            for clause in _CLAUSE_PATTERN.findall(self.turn.text)
            if detector.has_signal(clause, "question") == is_question
        )

    def build_reply(self, text_id: str, **values: object) -> TextReply:
        return TextReply(format_text(text_id, self.context.locale, **values))
