"""Adds what a turn contributes to the conversation state."""

from cranny.advisor.belief import MAX_HOSTED_LOG_RATIO, MAX_PHOTO_LOG_RATIO, accumulate_log_ratios
from cranny.advisor.description import merge_descriptions
from cranny.advisor.questions import load_question_definitions
from cranny.advisor.state import Answer, AskedQuestion, ConversationState, Description
from cranny.advisor.types import Turn

_MAX_ANSWER_COUNT = 12


def add_answer(state: ConversationState, asked: AskedQuestion, choice: str) -> ConversationState:
    answer = Answer(question_id=asked.question_id, option_ids=asked.option_ids, choice=choice)
    return state.update(
        answers=[*state.answers, answer][-_MAX_ANSWER_COUNT:], pending_question=None
    )


def add_description(
    state: ConversationState, message: Description, *, is_correction: bool
) -> ConversationState:
    """A correction also withdraws the earlier answers on the same subject."""
    withdrawn_ids = {
        question_id
        for question_id, definition in load_question_definitions().items()
        if is_correction and definition.is_answered_by(message)
    }
    return state.update(
        description=merge_descriptions(state.description, message, is_correction=is_correction),
        answers=[answer for answer in state.answers if answer.question_id not in withdrawn_ids],
    )


def add_model_evidence(state: ConversationState, turn: Turn) -> ConversationState:
    photo = turn.photo_evidence
    if photo and photo.status == "animal" and photo.likelihoods:
        log_ratios = accumulate_log_ratios(
            state.photo_log_ratios, photo.likelihoods, MAX_PHOTO_LOG_RATIO
        )
        state = state.update(photo_log_ratios=log_ratios)
    if turn.hosted_likelihoods:
        log_ratios = accumulate_log_ratios(
            state.hosted_log_ratios, turn.hosted_likelihoods, MAX_HOSTED_LOG_RATIO
        )
        state = state.update(hosted_log_ratios=log_ratios)
    return state


def add_rejection(state: ConversationState, pest_id: str) -> ConversationState:
    """Excludes `pest_id` and starts a new round of questions."""
    return state.update(
        rejected_pest_ids=list(dict.fromkeys([*state.rejected_pest_ids, pest_id])),
        chosen_pest_id=None,
        result=None,
        pending_question=None,
        question_count=0,
        optional_question_count=0,
    )
