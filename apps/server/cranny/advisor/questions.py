"""The follow-up questions, how each species would answer them, and which to ask next."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from functools import cache, cached_property

import numpy as np
from pydantic import Field, RootModel

from cranny.advisor.catalogue import TYPICAL_STRENGTH, Catalogue, Vector
from cranny.advisor.description import is_sign_only, list_traits_in_groups
from cranny.advisor.hypotheses import Hypothesis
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

_ANSWER_ERROR_RATE = 0.12
_LOOK_ALIKE_STRENGTH = 0.12
_NONE_STRENGTH = 0.04
_MIN_OPTION_PROBABILITY = 0.015
_OTHER_KIND_FACTOR = 0.2
_MIN_INFORMATION_GAIN = 0.03
_UNSEEN_ANSWER_RATE = 0.2


class Option(ContentModel):
    text: LocalizedText
    traits: list[str] = []
    plate: Slug | None = None


class QuestionDefinition(ContentModel):
    text: LocalizedText
    answer_rate: float = Field(gt=0, le=1, description="The share of users who can answer it.")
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
        sighting_rate = self._estimate_sighting_rate(state)
        best_question, best_gain = None, _MIN_INFORMATION_GAIN
        for question_id, question in self.questions.items():
            option_ids = self._select_options(question_id, state, probabilities)
            if len(option_ids) < 2:
                continue
            likelihoods = self._calculate_likelihoods(question, option_ids)
            gain = _calculate_mutual_information(likelihoods, probabilities)
            gain *= question.definition.answer_rate
            gain *= sighting_rate if question.definition.requires_sighting else 1
            if gain > best_gain:
                best_question = AskedQuestion(question_id=question_id, option_ids=option_ids)
                best_gain = gain
        return best_question

    def _estimate_sighting_rate(self, state: ConversationState) -> float:
        """Returns the chance that the user saw the animal well enough to describe it."""
        definitions = load_question_definitions()
        doubt_count = is_sign_only(state.description) + sum(
            answer.choice == NOT_SURE and definitions[answer.question_id].requires_sighting
            for answer in state.answers
            if answer.question_id in definitions
        )
        return _UNSEEN_ANSWER_RATE**doubt_count

    def _select_options(
        self, question_id: str, state: ConversationState, probabilities: Vector
    ) -> list[str]:
        """Returns the most probable options, or none when the question is not to be asked."""
        question = self.questions[question_id]
        definition = question.definition
        answers = [answer for answer in state.answers if answer.question_id == question_id]
        is_applicable = not definition.requires_traits or not set(
            definition.requires_traits
        ).isdisjoint(state.description.asserted_traits)
        # After "None of these" the question may return with the options that were not shown.
        is_answered = any(answer.choice != NONE_OF_THESE for answer in answers)
        if is_answered or not is_applicable or definition.is_answered_by(state.description):
            return []
        masses = question.direct_strengths @ probabilities
        if question_id == SPECIES_QUESTION_ID:
            masses *= self._weigh_by_kind(state.description)
        shown_ids = {option_id for answer in answers for option_id in answer.option_ids}
        for option_id in shown_ids & question.option_rows.keys():
            masses[question.option_rows[option_id]] = 0
        rows = np.argsort(-masses)[: definition.max_options].tolist()
        option_ids = list(question.options)
        return [option_ids[row] for row in sorted(rows) if masses[row] >= _MIN_OPTION_PROBABILITY]

    def _weigh_by_kind(self, description: Description) -> Vector:
        """Returns a factor per pest that demotes those of another kind than the stated one."""
        catalogue = self._catalogue
        kind_ids = list_traits_in_groups(description, ["kind"])
        strengths = [catalogue.trait_strengths[id_][catalogue.is_pest] for id_ in kind_ids]
        is_other_kind = np.max(strengths, axis=0) < TYPICAL_STRENGTH if strengths else False
        return np.where(is_other_kind, _OTHER_KIND_FACTOR, 1.0)

    def _calculate_likelihoods(self, question: Question, option_ids: Sequence[str]) -> Vector:
        """Returns P(choice | hypothesis): a row per option and a last one for "None of these"."""
        offered = question.strengths[[question.option_rows[id_] for id_ in option_ids]]
        weights = np.vstack([offered, _NONE_STRENGTH + 1 - offered.max(axis=0)])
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
            item.id: Option(text=caption, plate=item.id)
            for item in catalogue.hypotheses
            if (caption := get_caption(item))
        }
        strengths = np.eye(len(catalogue)) + _LOOK_ALIKE_STRENGTH * catalogue.is_look_alike
        return Question(definition, options, strengths[catalogue.find_indices(options)])


def get_caption(hypothesis: Hypothesis) -> LocalizedText | None:
    """Returns None for a hypothesis that is not a pest."""
    return (hypothesis.profile.caption or hypothesis.sheet.name) if hypothesis.sheet else None


def _calculate_mutual_information(likelihoods: Vector, probabilities: Vector) -> float:
    marginals = likelihoods @ probabilities
    return float(
        (likelihoods * np.log2(likelihoods / marginals[:, None])).sum(axis=0) @ probabilities
    )
