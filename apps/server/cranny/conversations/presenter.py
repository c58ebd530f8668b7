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
)
from cranny.media.service import get_media_url
from cranny.pests.catalogue import Catalogue
from cranny.plans.models import Identification
from cranny.plans.presenter import present_identification, present_results
from cranny.plans.schemas import ResultOut


def present_conversation(
    conversation: Conversation, current: Identification | None, user: User, catalogue: Catalogue
) -> ConversationOut:
    status: ConversationStatus = "open"
    progress = None
    if current:
        plan = current.plan
        done_step_count = sum(step.is_done for step in plan.steps)
        progress = ProgressOut(done_step_count=done_step_count, step_count=len(plan.steps))
        is_resolved = not plan.is_open and catalogue.sheets[plan.pest_id].verdict != "harmless"
        status = "closed" if is_resolved else "identified"
    return ConversationOut(
        id=conversation.id,
        user_id=conversation.user_id,
        title=conversation.title,
        status=status,
        identification=present_identification(current, user, catalogue) if current else None,
        progress=progress,
        created_at=conversation.created_at,
        updated_at=conversation.updated_at,
    )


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
