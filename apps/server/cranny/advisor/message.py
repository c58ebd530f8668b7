"""A user's turn together with what was read from it."""

import re
from dataclasses import dataclass
from functools import cached_property

from cranny.advisor.fixed_texts import format_text
from cranny.advisor.signals import Signals
from cranny.advisor.state import Description
from cranny.advisor.tokens import split_words
from cranny.advisor.topics import has_specific_topic
from cranny.advisor.types import Context, TextReply, Turn

_CLAUSE_PATTERN = re.compile(r"[^.,;!?]+[.,;!?]*")


@dataclass(frozen=True)
class Message:
    turn: Turn
    context: Context
    signals: Signals
    description: Description

    @property
    def photo_status(self) -> str | None:
        return self.turn.photo_evidence.status if self.turn.photo_evidence else None

    @property
    def is_topic_question(self) -> bool:
        return "question" in self.signals and has_specific_topic(self.signals)

    @property
    def question_text(self) -> str:
        return " ".join(clause for clause, is_question in self._clauses if is_question)

    @property
    def statement_text(self) -> str:
        return " ".join(clause for clause, is_question in self._clauses if not is_question)

    @property
    def has_statement(self) -> bool:
        return bool(split_words(self.statement_text))

    @cached_property
    def _clauses(self) -> list[tuple[str, bool]]:
        """Each clause of the text, and whether it is a question."""
        clauses = _CLAUSE_PATTERN.findall(self.turn.text)
        return [(clause, "question" in Signals(clause)) for clause in clauses]

    def build_reply(self, text_id: str, **values: object) -> TextReply:
        return TextReply(format_text(text_id, self.context.locale, **values))
