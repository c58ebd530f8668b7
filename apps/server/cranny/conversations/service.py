"""Creates, lists and deletes conversations."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import defer, joinedload

from cranny.accounts.models import User
from cranny.conversations.models import Conversation, Message
from cranny.conversations.presenter import (
    present_conversation,
    present_identified_conversation,
    present_messages,
)
from cranny.conversations.schemas import ConversationListOut, ConversationOut, MessageListOut
from cranny.database import db
from cranny.errors import NotFoundError
from cranny.live.events import publish_change
from cranny.media.service import purge_photos, release_photos
from cranny.pagination import PageQuery, fetch_page
from cranny.pests.catalogue import get_catalogue
from cranny.plans.models import Identification, Plan

# Built once, because building a statement costs about as much as running it.
CONVERSATION_STATEMENT = select(Conversation).filter_by(
    id=bindparam("id"), user_id=bindparam("user_id")
)
LOCKING_CONVERSATION_STATEMENT = CONVERSATION_STATEMENT.with_for_update().execution_options(
    populate_existing=True
)
CREATION_STATEMENT = insert(Conversation).on_conflict_do_nothing().returning(Conversation)
CURRENT_IDENTIFICATIONS_STATEMENT = (
    select(Identification)
    .where(Identification.conversation_id.in_(bindparam("ids")), Identification.status == "current")
    .options(
        joinedload(Identification.plan)
        .load_only(Plan.pest_id, Plan.is_open, Plan.step_count, Plan.done_step_count)
        .lazyload(Plan.counts)
    )
)


def get_conversation(user: User, conversation_id: UUID, *, lock: bool = False) -> Conversation:
    statement = LOCKING_CONVERSATION_STATEMENT if lock else CONVERSATION_STATEMENT
    conversation = db.session.scalar(statement, {"id": conversation_id, "user_id": user.id})
    if conversation is None:
        raise NotFoundError("conversation", conversation_id)
    return conversation


def create_conversation(user: User, conversation_id: UUID) -> ConversationOut:
    """A repeated request returns the stored conversation."""
    created = db.session.scalar(CREATION_STATEMENT, {"id": conversation_id, "user_id": user.id})
    if created is None:
        return describe_conversation(user, conversation_id)
    db.session.commit()
    return present_conversation(created)


def describe_conversation(user: User, conversation_id: UUID) -> ConversationOut:
    return describe_conversations(user, [get_conversation(user, conversation_id)])[0]


def describe_conversations(
    user: User, conversations: Sequence[Conversation]
) -> list[ConversationOut]:
    current = fetch_current_identifications(conversations)
    catalogue = get_catalogue()
    return [
        present_identified_conversation(conversation, current[conversation.id], user, catalogue)
        if conversation.id in current
        else present_conversation(conversation)
        for conversation in conversations
    ]


def fetch_current_identifications(
    conversations: Sequence[Conversation],
) -> dict[UUID, Identification]:
    """Returns them by conversation id."""
    ids = [conversation.id for conversation in conversations if conversation.has_identification]
    if not ids:
        return {}
    rows = db.session.scalars(CURRENT_IDENTIFICATIONS_STATEMENT, {"ids": ids})
    return {row.conversation_id: row for row in rows}


def list_conversations(user: User, query: PageQuery) -> ConversationListOut:
    statement = (
        select(Conversation).filter_by(user_id=user.id).options(defer(Conversation.advisor_state))
    )
    conversations, cursor = fetch_page(statement, Conversation.updated_at, Conversation.id, query)
    return ConversationListOut(
        items=describe_conversations(user, conversations), next_cursor=cursor
    )


def list_messages(user: User, conversation_id: UUID, query: PageQuery) -> MessageListOut:
    conversation = get_conversation(user, conversation_id)
    statement = select(Message).filter_by(conversation_id=conversation.id)
    messages, cursor = fetch_page(statement, Message.created_at, Message.id, query)
    return MessageListOut(
        items=present_messages(messages, user, get_catalogue()), next_cursor=cursor
    )


def delete_conversation(user: User, conversation_id: UUID) -> None:
    """Deletes the conversation with its messages, results, plans and photos."""
    media_ids = get_conversation(user, conversation_id, lock=True).media_ids
    db.session.execute(delete(Conversation).filter_by(id=conversation_id))
    if media_ids:
        still_used = db.session.scalars(
            select(Conversation.media_ids).where(
                Conversation.user_id == user.id, Conversation.media_ids.overlap(media_ids)
            )
        )
        release_photos(set(media_ids).difference(*still_used))
    publish_change(user.id, "conversation", conversation_id)
    db.session.commit()
    purge_photos()
