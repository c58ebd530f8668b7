"""Answers a user's message or correction. Repeating a request returns the stored turn."""

from uuid import UUID

from cranny.accounts.models import User
from cranny.accounts.tokens import renew_user_lock
from cranny.advisor.types import Context, TextReply, Turn
from cranny.conversations.evidence import collect_evidence, get_hosted_advisor
from cranny.conversations.models import Message
from cranny.conversations.replies import build_reply_messages
from cranny.conversations.schemas import CorrectionIn, MessageIn, TurnOut
from cranny.conversations.storage import begin_turn, commit_turn
from cranny.database import db, get_utc_now
from cranny.errors import NotFoundError
from cranny.hosted.interface import HostedRefusalError
from cranny.localization import LocalizedText
from cranny.media.service import attach_photos, parse_media_url, record_training_consent
from cranny.plans.models import Correction
from cranny.plans.service import get_identification, reject_identification

REJECTION_TEXT = LocalizedText(en="That's not it.", de="Das ist es nicht.")
CHOICE_TEXT = LocalizedText(en="It looks more like: {name}", de="Es sieht eher aus wie: {name}")
REFUSAL_TEXT = LocalizedText(
    en="I can't process that message. Please describe the animal in other words, or send a "
    "photo that shows only the animal.",
    de="Diese Nachricht kann ich nicht verarbeiten. Bitte beschreiben Sie das Tier mit anderen "
    "Worten oder senden Sie ein Foto, das nur das Tier zeigt.",
)


def build_context(user: User) -> Context:
    return Context(locale=user.locale, country=user.country, month=get_utc_now().month)


def send_message(user: User, conversation_id: UUID, message: MessageIn) -> TurnOut:
    media_ids = list(dict.fromkeys(parse_media_url(url) for url in message.image_urls))
    turn = Turn(message.text)
    is_refused = False
    if media_ids or get_hosted_advisor(user):
        conversation, catalogue, stored_turn = begin_turn(user, conversation_id, message.id)
        if stored_turn:
            return stored_turn
        attach_photos(user, media_ids)
        conversation.media_ids = list(dict.fromkeys([*conversation.media_ids, *media_ids]))
        # Models take up to seconds, during which the request holds no lock and no connection.
        db.session.commit()
        try:
            turn = collect_evidence(user, message.text, media_ids, catalogue)
        except HostedRefusalError:
            is_refused = True
        renew_user_lock(user)

    conversation, catalogue, stored_turn = begin_turn(user, conversation_id, message.id)
    if stored_turn:
        return stored_turn
    state, replies = catalogue.advisor.respond_to_turn(
        conversation.advisor_state, turn, build_context(user)
    )
    text_replies = [reply for reply in replies if isinstance(reply, TextReply)]
    # A refusal by the hosted model never hides emergency advice.
    if is_refused and not any(reply.is_emergency for reply in text_replies):
        state = conversation.advisor_state
        reply_messages = [Message(role="advisor", kind="error", text=REFUSAL_TEXT.get(user.locale))]
    else:
        reply_messages = build_reply_messages(user, conversation, replies, catalogue)
    user_message = Message(
        id=message.id,
        role="user",
        kind="text",
        text=message.text,
        media_ids=media_ids,
        audio_transcript=message.audio_transcript,
        is_unanswered=any(reply.is_unanswered for reply in text_replies),
    )
    return commit_turn(user, conversation, [user_message, *reply_messages], state, catalogue)


def correct_identification(
    user: User, identification_id: UUID, correction: CorrectionIn
) -> TurnOut:
    identification = get_identification(user, identification_id)
    conversation, catalogue, stored_turn = begin_turn(
        user, identification.conversation_id, correction.id
    )
    if stored_turn:
        return stored_turn
    chosen_pest_id = correction.chosen_pest_id
    if chosen_pest_id and chosen_pest_id not in catalogue.sheets:
        raise NotFoundError("pest", chosen_pest_id)

    training_media_ids = identification.media_ids if correction.allows_photo_training else []
    record_training_consent(training_media_ids)
    reject_identification(identification)
    db.session.add(
        Correction(
            user_id=user.id,
            conversation_id=conversation.id,
            rejected_pest_id=identification.pest_id,
            rejected_confidence=identification.confidence,
            chosen_pest_id=chosen_pest_id,
            training_media_ids=training_media_ids,
        )
    )
    context = build_context(user)
    advisor = catalogue.advisor
    state, replies = advisor.reject_pest(
        conversation.advisor_state, identification.pest_id, context
    )
    text = REJECTION_TEXT.get(user.locale)
    if chosen_pest_id:
        state, replies = advisor.choose_pest(state, chosen_pest_id, context)
        chosen_name = catalogue.sheets[chosen_pest_id].name.get(user.locale)
        text = CHOICE_TEXT.get(user.locale).format(name=chosen_name)
    user_message = Message(id=correction.id, role="user", kind="text", text=text)
    reply_messages = build_reply_messages(user, conversation, replies, catalogue)
    return commit_turn(user, conversation, [user_message, *reply_messages], state, catalogue)
