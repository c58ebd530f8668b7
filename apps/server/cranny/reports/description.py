"""Selects the user's words that a report quotes."""

from itertools import pairwise

from sqlalchemy import select

from cranny.conversations.models import Message
from cranny.conversations.turns import REJECTION_TEXT
from cranny.database import db
from cranny.plans.schemas import ResultOut

MAX_QUOTED_MESSAGE_COUNT = 10


def fetch_messages_until_result(result: ResultOut) -> list[Message]:
    """Returns the conversation's messages, oldest first, up to the one that shows `result`."""
    statement = select(Message).filter_by(conversation_id=result.conversation_id)
    messages = list(db.session.scalars(statement.order_by(Message.created_at)))
    identification_ids = [message.identification_id for message in messages]
    return messages[: identification_ids.index(result.id) + 1]


def build_description(messages: list[Message]) -> str:
    """Joins the typed messages that the advisor answered with a question or a result.

    Greetings and the user's own questions, such as about the landlord, get a text reply instead.
    """
    evidence_turn_ids = {
        message.turn_id for message in messages if message.kind in ("question", "identification")
    }
    quick_reply_ids = {
        message.id
        for previous, message in pairwise(messages)
        if message.text in previous.details.quick_replies
    }
    quoted_ids = evidence_turn_ids - quick_reply_ids
    texts = [
        message.text
        for message in messages
        if message.id in quoted_ids
        and message.text not in ("", REJECTION_TEXT.en, REJECTION_TEXT.de)
    ]
    return "\n".join(texts[-MAX_QUOTED_MESSAGE_COUNT:])
