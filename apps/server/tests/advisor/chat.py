"""Holds a conversation the way the server does, with the state stored as JSON between turns."""

from cranny.advisor.state import ConversationState
from cranny.advisor.types import (
    Context,
    IdentificationReply,
    Likelihoods,
    PhotoEvidence,
    QuestionReply,
    TextReply,
    Turn,
)


def build_photo(likelihoods_by_pest_id):
    return PhotoEvidence("animal", Likelihoods(likelihoods_by_pest_id, unlisted=1))


class Chat:
    def __init__(self, advisor, locale="en", country="DE", month=7):
        self.advisor = advisor
        self.context = Context(locale, country, month)
        self.state = ConversationState()
        self.replies = []

    def send_text(self, text, photo=None, hosted=None):
        return self._store_outcome(
            self.advisor.respond_to_turn(self.state, Turn(text, photo, hosted), self.context)
        )

    def reject_pest(self, pest_id):
        return self._store_outcome(self.advisor.reject_pest(self.state, pest_id, self.context))

    def choose_pest(self, pest_id):
        return self._store_outcome(self.advisor.choose_pest(self.state, pest_id, self.context))

    def pick_plate(self, plate_id):
        (option,) = [option for option in self.question.options if option.plate_id == plate_id]
        return self.send_text(option.text)

    def skip_questions(self):
        while self.question and not self.result:
            self.send_text("Not sure")
        return self

    @property
    def result(self):
        return self._find_reply(IdentificationReply)

    @property
    def question(self):
        return self._find_reply(QuestionReply)

    @property
    def text_reply(self):
        return self._find_reply(TextReply)

    @property
    def alternatives(self):
        return {other.pest_id: other.confidence for other in self.result.alternatives}

    def _find_reply(self, reply_type):
        return next((reply for reply in self.replies if isinstance(reply, reply_type)), None)

    def _store_outcome(self, outcome):
        state, self.replies = outcome
        self.state = ConversationState.model_validate_json(state.model_dump_json())
        return self
