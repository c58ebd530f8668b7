"""Plays a conversation with the advisor until it gives a result."""

from collections.abc import Callable
from dataclasses import dataclass

from cranny.advisor.engine import Advisor
from cranny.advisor.state import AskedQuestion, ConversationState
from cranny.advisor.types import Context, IdentificationReply, QuestionReply, Turn

SelectOption = Callable[[AskedQuestion], int]
"""Returns an index into the question's options: -2 is "None of these" and -1 is "Not sure"."""


@dataclass(frozen=True)
class Transcript:
    result: IdentificationReply | None
    question_count: int

    @property
    def ranked_pest_ids(self) -> list[str]:
        if self.result is None:
            return []
        return [self.result.pest_id, *(other.pest_id for other in self.result.alternatives)]


def play_conversation(
    advisor: Advisor, text: str, context: Context, select_option: SelectOption
) -> Transcript:
    """Stops at the first result, so optional questions stay unanswered."""
    state = ConversationState()
    while True:
        state, replies = advisor.respond_to_turn(state, Turn(text), context)
        result = next((reply for reply in replies if isinstance(reply, IdentificationReply)), None)
        question = replies[-1]
        if result or not isinstance(question, QuestionReply) or not state.pending_question:
            return Transcript(result, state.question_count)
        text = question.options[select_option(state.pending_question)].text
