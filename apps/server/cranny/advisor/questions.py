"""The follow-up questions, how each species would answer them, and which to ask next."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from functools import cache, cached_property

import numpy as np
from pydantic import Field, PositiveFloat, RootModel

from cranny.advisor.catalogue import TYPICAL_STRENGTH, Catalogue, Vector
from cranny.advisor.description import is_noise_only, is_sign_only, is_unseen, list_traits_in_groups
from cranny.advisor.state import (
    NONE_OF_THESE,
    NOT_SURE,
    Answer,
    AskedQuestion,
    ConversationState,
    Description,
    SizeSubject,
)
from cranny.advisor.traits import ADVISOR_DIRECTORY, check_trait_ids
from cranny.content_files import ContentModel, Slug, read_content_file
from cranny.localization import LocalizedText

SPECIES_QUESTION_ID = "species"
"""The question whose options are the plates of the leading candidates."""

_ANSWER_ERROR_RATE = 0.15
_LOOK_ALIKE_STRENGTH = 0.12
_MIN_OPTION_PROBABILITY = 0.007
_MIN_OPTION_RATIO = 0.04
"""The probability that an option needs, relative to that of the likeliest option."""
_OTHER_KIND_FACTOR = 0.1
_MIN_INFORMATION_GAIN = 0.03
_MIN_OPTION_COUNT = 2
_MAX_SHORT_OPTION_COUNT = 4
"""A question with at most this many options shows the unlikely ones too."""
_MAX_COMPARISON_COUNT = 6
_SIGHTING_RATE_WITH_SIGNS = 0.2
_SIGHTING_RATE_AFTER_NOT_SURE = 0.6


class Option(ContentModel):
    text: LocalizedText
    traits: list[str] = []
    plate: Slug | None = None


class QuestionDefinition(ContentModel):
    text: LocalizedText
    answer_rate: float = Field(gt=0, le=1, description="The share of users who can answer it.")
    none_strength: PositiveFloat = Field(
        default=0.04, description='The odds of "None of these" although an option fits the species.'
    )
    requires_sighting: bool = False
    is_finding: bool = Field(default=True, description="An answer shows an animal or its traces.")
    requires_traits: list[str] = Field(default=[], description="One must have been mentioned.")
    known_traits: list[str] = Field(default=[], description="These answer it, like its options.")
    size_subject: SizeSubject | None = Field(default=None, description="Its size answers it.")
    max_options: int = 6
    options: dict[Slug, Option] = {}

    @cached_property
    def answering_traits(self) -> frozenset[str]:
        option_traits = (trait for option in self.options.values() for trait in option.traits)
        return frozenset({*option_traits, *self.known_traits})

    def is_answered_by(self, description: Description) -> bool:
        is_measured = self.size_subject in description.sizes_mm
        return is_measured or not self.answering_traits.isdisjoint(description.asserted_traits)


class QuestionFile(RootModel[dict[Slug, QuestionDefinition]]):
    pass


@cache
def load_question_definitions() -> Mapping[str, QuestionDefinition]:
    definitions: dict[str, QuestionDefinition] = {}
    for path in sorted((ADVISOR_DIRECTORY / "questions").glob("*.yaml")):
        for question_id, question in read_content_file(path, QuestionFile).root.items():
            trait_ids = [*question.answering_traits, *question.requires_traits]
            check_trait_ids(trait_ids, f"{path}: {question_id}")
            definitions[question_id] = question
    return definitions


def is_finding(answer: Answer) -> bool:
    definition = load_question_definitions().get(answer.question_id)
    return bool(definition and definition.is_finding and answer.choice in answer.option_ids)


@dataclass(frozen=True)
class Question:
    definition: QuestionDefinition
    options: Mapping[str, Option]
    strengths: Vector
    """How well each option (row) fits each hypothesis (column), from 0 to 1."""

    @cached_property
    def direct_strengths(self) -> Vector:
        """`strengths` without the weak fit of a look-alike's picture."""
        return np.where(self.strengths > _LOOK_ALIKE_STRENGTH, self.strengths, 0)

    @cached_property
    def option_ids(self) -> list[str]:
        return list(self.options)

    @cached_property
    def option_rows(self) -> dict[str, int]:
        return {option_id: row for row, option_id in enumerate(self.options)}


class QuestionBank:
    def __init__(self, catalogue: Catalogue) -> None:
        self._catalogue = catalogue
        self.questions = {
            question_id: self._build_species_question(definition)
            if question_id == SPECIES_QUESTION_ID
            else self._build_trait_question(definition)
            for question_id, definition in load_question_definitions().items()
        }

    def find_question(self, asked: AskedQuestion) -> Question | None:
        """Returns None when the question or one of its options has since been removed."""
        question = self.questions.get(asked.question_id)
        return question if question and question.options.keys() >= set(asked.option_ids) else None

    def score_answers(self, answers: Sequence[Answer]) -> Vector:
        """Returns the log likelihood of `answers` under each hypothesis."""
        scores = np.zeros(len(self._catalogue))
        for answer in answers:
            question = self.find_question(answer)
            choices = [*answer.option_ids, NONE_OF_THESE]
            if question and answer.choice in choices:
                likelihoods = self._calculate_likelihoods(question, answer.option_ids)
                scores += np.log(likelihoods[choices.index(answer.choice)])
        return scores

    def select_question(
        self, state: ConversationState, probabilities: Vector
    ) -> AskedQuestion | None:
        """Returns the question with the highest expected information gain, if any is useful."""
        sighting_rate = _estimate_sighting_rate(state)
        option_weights = probabilities * self._weigh_by_kind(state.description)
        best_question, best_gain = None, _MIN_INFORMATION_GAIN
        for question_id, question in self.questions.items():
            definition = question.definition
            answer_rate = definition.answer_rate
            answer_rate *= sighting_rate if definition.requires_sighting else 1
            if not answer_rate or not _is_open(question_id, definition, state):
                continue
            option_ids = self._select_options(question_id, state, option_weights)
            if len(option_ids) < _MIN_OPTION_COUNT:
                continue
            likelihoods = self._calculate_likelihoods(question, option_ids)
            gain = answer_rate * _calculate_mutual_information(likelihoods, probabilities)
            if gain > best_gain:
                best_question = AskedQuestion(question_id=question_id, option_ids=option_ids)
                best_gain = gain
        return best_question

    def build_picture_question(
        self, state: ConversationState, indices: Sequence[int]
    ) -> AskedQuestion | None:
        """Returns the choice between the plates of the first of `indices`, if it can be asked."""
        has_answer = any(answer.question_id == SPECIES_QUESTION_ID for answer in state.answers)
        pest_ids = [self._catalogue.hypotheses[index].id for index in dict.fromkeys(indices)]
        if has_answer or not _estimate_sighting_rate(state) or len(pest_ids) < _MIN_OPTION_COUNT:
            return None
        option_ids = sorted(pest_ids[:_MAX_COMPARISON_COUNT])
        return AskedQuestion(question_id=SPECIES_QUESTION_ID, option_ids=option_ids)

    def _select_options(
        self, question_id: str, state: ConversationState, weights: Vector
    ) -> list[str]:
        """Returns the most probable options that have not been shown, in the order of the file."""
        question = self.questions[question_id]
        masses = question.direct_strengths @ weights
        for answer in state.answers:
            if answer.question_id == question_id:
                shown_ids = question.option_rows.keys() & answer.option_ids
                masses[[question.option_rows[option_id] for option_id in shown_ids]] = 0
        rows = np.argsort(-masses)[: question.definition.max_options]
        min_mass = max(_MIN_OPTION_PROBABILITY, _MIN_OPTION_RATIO * masses.max(initial=0))
        is_short = len(question.options) <= _MAX_SHORT_OPTION_COUNT
        rows = np.sort(rows[masses[rows] > (0 if is_short else min_mass)])
        return [question.option_ids[row] for row in rows.tolist()]

    def _weigh_by_kind(self, description: Description) -> Vector:
        """Returns a factor per hypothesis that demotes other kinds than the stated one."""
        kind_ids = list_traits_in_groups(description, ["kind"])
        if not kind_ids:
            return np.ones(len(self._catalogue))
        strengths = np.max([self._catalogue.trait_strengths[id_] for id_ in kind_ids], axis=0)
        # A bed bug is often called a beetle, and must stay among the pictures.
        is_kept = (strengths >= TYPICAL_STRENGTH) | (
            self._catalogue.needs_caution & (strengths > 0)
        )
        return np.where(is_kept, 1.0, _OTHER_KIND_FACTOR)

    def _calculate_likelihoods(self, question: Question, option_ids: Sequence[str]) -> Vector:
        """Returns P(choice | hypothesis): a row per option and a last one for "None of these"."""
        offered = question.strengths[[question.option_rows[id_] for id_ in option_ids]]
        weights = np.vstack([offered, question.definition.none_strength + 1 - offered.max(axis=0)])
        # An unknown animal fits any option now and then.
        weights[:-1, self._catalogue.other_index] = 1 / len(option_ids)
        shares = weights / weights.sum(axis=0)
        likelihoods: Vector = (1 - _ANSWER_ERROR_RATE) * shares + _ANSWER_ERROR_RATE / len(weights)
        return likelihoods

    def _build_trait_question(self, definition: QuestionDefinition) -> Question:
        strengths = [
            np.max([self._catalogue.trait_strengths[id_] for id_ in option.traits], axis=0)
            for option in definition.options.values()
        ]
        return Question(definition, definition.options, np.array(strengths))

    def _build_species_question(self, definition: QuestionDefinition) -> Question:
        catalogue = self._catalogue
        options = {
            item.id: Option(text=item.profile.caption or item.sheet.name, plate=item.id)
            for item in catalogue.hypotheses
            if item.sheet
        }
        strengths = np.eye(len(catalogue)) + _LOOK_ALIKE_STRENGTH * catalogue.is_look_alike
        return Question(definition, options, strengths[catalogue.find_indices(options)])


def _is_open(question_id: str, definition: QuestionDefinition, state: ConversationState) -> bool:
    """False when the question does not apply or its answer is known."""
    traits = state.description.asserted_traits
    if definition.requires_traits and set(definition.requires_traits).isdisjoint(traits):
        return False
    # After "None of these" the question may return with the options that were not shown.
    is_answered = any(
        answer.question_id == question_id and answer.choice != NONE_OF_THESE
        for answer in state.answers
    )
    return not is_answered and not definition.is_answered_by(state.description)


def _estimate_sighting_rate(state: ConversationState) -> float:
    """Returns the chance that the user saw the animal well enough to describe it."""
    description = state.description
    if not state.photo_log_ratios and (is_unseen(description) or is_noise_only(description)):
        return 0
    definitions = load_question_definitions()
    not_sure_count = sum(
        answer.choice == NOT_SURE and definitions[answer.question_id].requires_sighting
        for answer in state.answers
        if answer.question_id in definitions
    )
    if is_sign_only(description):
        return 0 if not_sure_count else _SIGHTING_RATE_WITH_SIGNS
    return _SIGHTING_RATE_AFTER_NOT_SURE**not_sure_count


def _calculate_mutual_information(likelihoods: Vector, probabilities: Vector) -> float:
    marginals = likelihoods @ probabilities
    return float(
        (likelihoods * np.log2(likelihoods / marginals[:, None])).sum(axis=0) @ probabilities
    )
