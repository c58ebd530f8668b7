"""Reads and writes one turn: the user's message and the advisor's replies.

Every turn runs the two statements below, so they are built once and bypass the ORM's flush.
"""

from collections.abc import Sequence
from datetime import timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, column, func, insert, select, update
from sqlalchemy.dialects.postgresql import JSONB

from cranny.accounts.models import User
from cranny.advisor.state import ConversationState
from cranny.conversations.models import Conversation, Message
from cranny.conversations.presenter import present_turn
from cranny.conversations.schemas import TurnOut
from cranny.conversations.service import get_conversation
from cranny.database import db, get_column_values, get_utc_now
from cranny.live.events import publish_change
from cranny.localization import LocalizedText
from cranny.pests.catalogue import CATALOGUE_VERSION, Catalogue, get_catalogue_for_version

MAX_TITLE_LENGTH = 80
PHOTO_TITLE = LocalizedText(en="Photo", de="Foto")

TURN_ID_AND_VERSION_STATEMENT = select(
    select(Message.turn_id)
    .filter_by(conversation_id=bindparam("conversation_id"), id=bindparam("message_id"))
    .scalar_subquery(),
    CATALOGUE_VERSION.scalar_subquery(),
)

# One JSON parameter carries any number of messages, so the statement's SQL never changes.
NEW_MESSAGE_ROWS = (
    func.jsonb_to_recordset(bindparam("messages", type_=JSONB))
    .table_valued(*(column(stored.name, stored.type) for stored in Message.__table__.columns))
    .render_derived(with_types=True)
)
APPEND_TURN_STATEMENT = (
    update(Conversation)
    .filter_by(id=bindparam("conversation_id"))
    .add_cte(insert(Message).from_select(NEW_MESSAGE_ROWS.columns.keys(), NEW_MESSAGE_ROWS).cte())
)


class TurnStart(NamedTuple):
    conversation: Conversation
    catalogue: Catalogue
    stored_turn: TurnOut | None
    """Set if an earlier request has stored the message."""


def begin_turn(user: User, conversation_id: UUID, message_id: UUID) -> TurnStart:
    """Locks the conversation until the transaction ends."""
    conversation = get_conversation(user, conversation_id, lock=True)
    # A statement of its own, so that it sees what the lock's previous holder has committed.
    result = db.session.connection().execute(
        TURN_ID_AND_VERSION_STATEMENT,
        {"conversation_id": conversation_id, "message_id": message_id},
    )
    turn_id, catalogue_version = result.one()
    catalogue = get_catalogue_for_version(catalogue_version)
    if turn_id is None:
        return TurnStart(conversation, catalogue, None)
    statement = select(Message).filter_by(conversation_id=conversation_id, turn_id=turn_id)
    messages = db.session.scalars(statement.order_by(Message.created_at)).all()
    return TurnStart(conversation, catalogue, present_turn(messages, user, catalogue))


def commit_turn(
    user: User,
    conversation: Conversation,
    messages: Sequence[Message],
    advisor_state: ConversationState,
    catalogue: Catalogue,
) -> TurnOut:
    """Appends `messages`, of which the user's is the first, to the locked conversation.

    The `conversation` object keeps the values that it had before the turn.
    """
    user_message = messages[0]
    # Times order the thread, so they increase strictly even when servers' clocks differ.
    created_at = max(get_utc_now(), conversation.updated_at)
    for message in messages:
        created_at += timedelta(microseconds=1)
        message.created_at = created_at
        message.conversation_id = conversation.id
        message.turn_id = user_message.id
    has_new_identification = any(message.identification_id for message in messages)
    db.session.connection().execute(
        APPEND_TURN_STATEMENT,
        {
            "conversation_id": conversation.id,
            "messages": [get_column_values(message) for message in messages],
            "title": conversation.title or build_title(user_message, user),
            "advisor_state": advisor_state,
            "has_identification": conversation.has_identification or has_new_identification,
            "updated_at": created_at,
        },
    )
    turn = present_turn(messages, user, catalogue)
    publish_change(user.id, "conversation", conversation.id)
    db.session.commit()
    return turn


def build_title(message: Message, user: User) -> str:
    return " ".join(message.text.split())[:MAX_TITLE_LENGTH] or PHOTO_TITLE.get(user.locale)
