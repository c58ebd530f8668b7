"""Presents conversations and messages for one user."""

from collections.abc import Sequence

from cranny.accounts.models import User
from cranny.advisor.types import AnswerOption, QuestionReply
from cranny.conversations.models import Conversation, ConversationStatus, Message
from cranny.conversations.schemas import (
    AnswerOptionOut,
    ConversationOut,
    MessageOut,
    PhoneNumberOut,
    ProgressOut,
    QuestionOut,
    TurnOut,
)
from cranny.media.service import get_media_url
from cranny.pests.catalogue import Catalogue
from cranny.plans.models import Identification
from cranny.plans.presenter import present_identification, present_results
from cranny.plans.schemas import IdentificationOut, ResultOut


def present_conversation(
    conversation: Conversation,
    status: ConversationStatus = "open",
    identification: IdentificationOut | None = None,
    progress: ProgressOut | None = None,
) -> ConversationOut:
    return ConversationOut(
        id=conversation.id,
        user_id=conversation.user_id,
        title=conversation.title,
        status=status,
        identification=identification,
        progress=progress,
        created_at=conversation.created_at,
        updated_at=conversation.updated_at,
    )


def present_identified_conversation(
    conversation: Conversation, current: Identification, user: User, catalogue: Catalogue
) -> ConversationOut:
    plan = current.plan
    is_resolved = not plan.is_open and catalogue.sheets[plan.pest_id].verdict != "harmless"
    return present_conversation(
        conversation,
        "closed" if is_resolved else "identified",
        present_identification(current, user, catalogue),
        ProgressOut(done_step_count=plan.done_step_count, step_count=plan.step_count),
    )


def present_turn(messages: Sequence[Message], user: User, catalogue: Catalogue) -> TurnOut:
    user_message, *replies = present_messages(messages, user, catalogue)
    return TurnOut(user_message=user_message, messages=replies)


def present_messages(
    messages: Sequence[Message], user: User, catalogue: Catalogue
) -> list[MessageOut]:
    identifications = {message.identification for message in messages if message.identification}
    results = present_results(list(identifications), user, catalogue)
    results_by_id = {result.id: result for result in results}
    return [
        present_message(
            message,
            results_by_id[message.identification_id] if message.identification_id else None,
            catalogue,
        )
        for message in messages
    ]


def present_message(message: Message, result: ResultOut | None, catalogue: Catalogue) -> MessageOut:
    details = message.details
    return MessageOut(
        id=message.id,
        conversation_id=message.conversation_id,
        role=message.role,
        kind=message.kind,
        text=message.text,
        image_urls=[get_media_url(media_id) for media_id in message.media_ids],
        audio_transcript=message.audio_transcript,
        quick_replies=details.quick_replies,
        question=present_question(details.question, catalogue) if details.question else None,
        identification=result if message.kind == "identification" else None,
        plan=result.plan if result and message.kind == "plan" else None,
        is_emergency=details.is_emergency,
        phone_numbers=[PhoneNumberOut.model_validate(number) for number in details.phone_numbers],
        is_ai_generated=message.role == "advisor",
        created_at=message.created_at,
    )


def present_question(question: QuestionReply, catalogue: Catalogue) -> QuestionOut:
    return QuestionOut(
        introduction=question.introduction,
        text=question.text,
        number=question.number,
        options=[present_option(option, catalogue) for option in question.options],
    )


def present_option(option: AnswerOption, catalogue: Catalogue) -> AnswerOptionOut:
    if option.plate_id is None:
        return AnswerOptionOut(text=option.text, plate_url=None, category=None)
    sheet = catalogue.sheets.get(option.plate_id)
    return AnswerOptionOut(
        text=option.text,
        plate_url=catalogue.plate_urls.get(option.plate_id),
        category=sheet.category if sheet else None,
    )
