"""Turns the advisor's replies into messages."""

from collections.abc import Sequence

from cranny.accounts.models import User
from cranny.advisor.types import IdentificationReply, QuestionReply, Reply, TextReply
from cranny.conversations.models import Conversation, Message, MessageDetails, MessageKind
from cranny.localization import Locale, LocalizedText
from cranny.pests.catalogue import Catalogue
from cranny.plans.models import Identification
from cranny.plans.service import record_identification

RESULT_PHOTO_COUNT = 3
PLAN_TEXT = LocalizedText(en="Your plan", de="Ihr Plan")


def build_reply_messages(
    user: User, conversation: Conversation, replies: Sequence[Reply], catalogue: Catalogue
) -> list[Message]:
    """Also records each identification, so the caller holds the conversation's lock."""
    messages: list[Message] = []
    is_first_result = not conversation.has_identification
    for reply in replies:
        match reply:
            case TextReply():
                messages.append(build_text_message(reply))
            case QuestionReply():
                messages.append(build_question_message(reply))
            case IdentificationReply():
                identification = record_identification(
                    user,
                    conversation.id,
                    reply,
                    catalogue.sheets[reply.pest_id],
                    conversation.media_ids[-RESULT_PHOTO_COUNT:],
                    is_first=is_first_result,
                )
                is_first_result = False
                messages += build_result_messages(reply, identification, user.locale)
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
    reply: IdentificationReply, identification: Identification, locale: Locale
) -> list[Message]:
    texts: dict[MessageKind, str] = {"identification": reply.text, "plan": PLAN_TEXT.get(locale)}
    return [
        Message(
            role="advisor",
            kind=kind,
            text=text,
            identification_id=identification.id,
            identification=identification,
        )
        for kind, text in texts.items()
    ]
