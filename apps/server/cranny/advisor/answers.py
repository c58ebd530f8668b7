"""Presents a question, and recognises which of its options a message picks."""

from rapidfuzz import fuzz, process

from cranny.advisor.fixed_texts import format_text
from cranny.advisor.language import LANGUAGES
from cranny.advisor.questions import Question
from cranny.advisor.signals import Signals
from cranny.advisor.state import NONE_OF_THESE, NOT_SURE, AskedQuestion
from cranny.advisor.tokens import split_words
from cranny.advisor.types import AnswerOption, QuestionReply
from cranny.localization import Locale

_MIN_SIMILARITY = 92
_MAX_SPOKEN_POSITION = 6
"""The last position that has an "option-" signal."""
_CHOICE_BY_SIGNAL = {"not-sure": NOT_SURE, "none-of-these": NONE_OF_THESE}


def build_question_reply(
    question: Question,
    asked: AskedQuestion,
    locale: Locale,
    *,
    introduction_id: str,
    number: int | None,
) -> QuestionReply:
    options = [question.options[option_id] for option_id in asked.option_ids]
    return QuestionReply(
        introduction=format_text(introduction_id, locale),
        text=question.definition.text.get(locale),
        options=[
            *(AnswerOption(option.text.get(locale), option.plate) for option in options),
            AnswerOption(format_text("none-of-these", locale)),
            AnswerOption(format_text("not-sure", locale)),
        ],
        number=number,
    )


def match_choice(
    question: Question, asked: AskedQuestion, text: str, signals: Signals
) -> str | None:
    """Returns None for a free answer, which is then read as a description."""
    for signal_id, choice in _CHOICE_BY_SIGNAL.items():
        if signal_id in signals:
            return choice
    for position, option_id in enumerate(asked.option_ids[:_MAX_SPOKEN_POSITION], start=1):
        if f"option-{position}" in signals:
            return option_id
    option_ids_by_text = {
        " ".join(split_words(question.options[option_id].text.get(language))): option_id
        for option_id in asked.option_ids
        for language in LANGUAGES
    }
    nearest = process.extractOne(
        " ".join(split_words(text)),
        list(option_ids_by_text),
        scorer=fuzz.ratio,
        score_cutoff=_MIN_SIMILARITY,
    )
    return option_ids_by_text[nearest[0]] if nearest else None
