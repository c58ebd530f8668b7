"""Stores one turn: the user's message and the advisor's replies."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, select

from cranny.accounts.models import User
from cranny.advisor.types import IdentificationReply, QuestionReply, Reply, TextReply
from cranny.conversations.models import Conversation, Message, MessageDetails, MessageKind
from cranny.conversations.presenter import present_messages
from cranny.conversations.schemas import TurnOut
from cranny.database import db, get_utc_now
from cranny.live.events import publish_change
from cranny.localization import LocalizedText
from cranny.pests.catalogue import Catalogue
from cranny.plans.service import record_identification

RESULT_PHOTO_COUNT = 3
PLAN_TEXT = LocalizedText(en="Your plan", de="Ihr Plan")
# Built once, because every turn runs it.
TURN_ID_STATEMENT = select(Message.turn_id).filter_by(
    conversation_id=bindparam("conversation_id"), id=bindparam("id")
)


def find_stored_turn(
    user: User, conversation: Conversation, turn_id: UUID, catalogue: Catalogue
) -> TurnOut | None:
    """Returns the turn that contains the message `turn_id`, if a request has stored it."""
    message_key = {"conversation_id": conversation.id, "id": turn_id}
    stored_turn_id = db.session.scalar(TURN_ID_STATEMENT, message_key)
    if stored_turn_id is None:
        return None
    statement = select(Message).filter_by(conversation_id=conversation.id, turn_id=stored_turn_id)
    messages = db.session.scalars(statement.order_by(Message.created_at)).all()
    return present_turn(messages, user, catalogue)


def build_reply_messages(
    user: User, conversation: Conversation, replies: Sequence[Reply], catalogue: Catalogue
) -> list[Message]:
    messages = []
    for reply in replies:
        match reply:
            case TextReply():
                messages.append(build_text_message(reply))
            case QuestionReply():
                messages.append(build_question_message(reply))
            case IdentificationReply():
                messages += build_result_messages(user, conversation, reply, catalogue)
    return messages


def build_text_message(reply: TextReply) -> Message:
    details = MessageDetails(
        quick_replies=reply.quick_replies,
        is_emergency=reply.is_emergency,
        phone_numbers=reply.phone_numbers,
    )
    return Message(role="advisor", kind="text", text=reply.text, details=details)


def build_question_message(reply: QuestionReply) -> Message:
    details = MessageDetails(
        quick_replies=[option.text for option in reply.options], question=reply
    )
    text = f"{reply.introduction} {reply.text}".strip()
    return Message(role="advisor", kind="question", text=text, details=details)


def build_result_messages(
    user: User, conversation: Conversation, reply: IdentificationReply, catalogue: Catalogue
) -> list[Message]:
    identification = record_identification(
        user,
        conversation.id,
        reply,
        catalogue.sheets[reply.pest_id],
        conversation.media_ids[-RESULT_PHOTO_COUNT:],
        is_first=not conversation.has_identification,
    )
    conversation.has_identification = True
    texts: dict[MessageKind, str] = {
        "identification": reply.text,
        "plan": PLAN_TEXT.get(user.locale),
    }
    return [
        Message(role="advisor", kind=kind, text=text, identification=identification)
        for kind, text in texts.items()
    ]


def commit_turn(
    user: User,
    conversation: Conversation,
    user_message: Message,
    reply_messages: Sequence[Message],
    catalogue: Catalogue,
) -> TurnOut:
    """Appends the messages to the locked conversation and commits."""
    messages = [user_message, *reply_messages]
    # Times order the thread, so they increase strictly even when servers' clocks differ.
    created_at = max(get_utc_now(), conversation.updated_at)
    for message in messages:
        created_at += timedelta(microseconds=1)
        message.created_at = created_at
        message.conversation_id = conversation.id
        message.turn_id = user_message.id
    conversation.updated_at = created_at
    db.session.add_all(messages)
    db.session.flush()
    turn = present_turn(messages, user, catalogue)
    publish_change(user.id, "conversation", conversation.id)
    db.session.commit()
    return turn


def present_turn(messages: Sequence[Message], user: User, catalogue: Catalogue) -> TurnOut:
    user_message, *replies = present_messages(messages, user, catalogue)
    return TurnOut(user_message=user_message, messages=replies)
