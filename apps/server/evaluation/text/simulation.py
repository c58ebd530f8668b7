"""A simulated user who starts vague and answers one question in five wrongly or with "Not sure"."""

import random
from dataclasses import dataclass
from functools import partial

import numpy as np

from cranny.advisor.catalogue import TYPICAL_STRENGTH
from cranny.advisor.engine import Advisor
from cranny.advisor.questions import SPECIES_QUESTION_ID
from cranny.advisor.state import AskedQuestion, Description
from cranny.advisor.traits import TraitGroup, load_traits
from cranny.advisor.types import Context
from evaluation.text.conversation import play_conversation

_NOISE_RATE = 0.2
_LOOK_ALIKE_PICK_RATE = 0.5
_RUN_COUNT = 12
_NONE_OF_THESE_INDEX, _NOT_SURE_INDEX = -2, -1


@dataclass(frozen=True)
class SimulationResult:
    accuracy: float
    mean_question_count: float


def simulate_users(
    advisor: Advisor, context: Context, *, has_opening_trait: bool
) -> SimulationResult:
    """Plays every pest several times and weights the outcomes by its prior.

    The user opens with "I found a pest", plus one of its traits when `has_opening_trait` is set.
    """
    catalogue = advisor.scorer.catalogue
    generator = random.Random(0)
    prior = advisor.scorer.priors.calculate_prior(Description(), context)
    outcomes, weights = [], []
    for index in map(int, np.flatnonzero(catalogue.is_pest)):
        for _ in range(_RUN_COUNT):
            phrase = _select_opening_trait(advisor, index, generator) if has_opening_trait else ""
            select_option = partial(_select_option, advisor, index, generator)
            transcript = play_conversation(
                advisor, f"I found a pest. {phrase}", context, select_option
            )
            found_indices = catalogue.find_indices(transcript.ranked_pest_ids[:1])
            is_correct = int(catalogue.is_same_species[index, found_indices].any())
            outcomes.append((is_correct, transcript.question_count))
            weights.append(prior[index])
    accuracy, mean_question_count = np.average(outcomes, axis=0, weights=weights)
    return SimulationResult(float(accuracy), float(mean_question_count))


def _select_opening_trait(advisor: Advisor, index: int, generator: random.Random) -> str:
    """Returns the kind of animal or a place where it is typically found."""
    groups: tuple[TraitGroup, ...] = ("kind", "place")
    phrases = [
        trait.definition.en[0]
        for trait_id, trait in load_traits().items()
        if trait.group in groups
        and advisor.scorer.catalogue.trait_strengths[trait_id][index] >= TYPICAL_STRENGTH
    ]
    return generator.choice(phrases or [""])


def _select_option(
    advisor: Advisor, index: int, generator: random.Random, asked: AskedQuestion
) -> int:
    option_count = len(asked.option_ids)
    true_index = _select_true_option(advisor, index, generator, asked)
    if generator.random() >= _NOISE_RATE:
        return true_index
    wrong_indices = [i for i in [*range(option_count), _NONE_OF_THESE_INDEX] if i != true_index]
    return generator.choice([_NOT_SURE_INDEX, generator.choice(wrong_indices)])


def _select_true_option(
    advisor: Advisor, index: int, generator: random.Random, asked: AskedQuestion
) -> int:
    """Draws the truth from all options of the question, whether or not they were offered."""
    question = advisor.policy.questions.questions[asked.question_id]
    strengths = question.strengths[:, index]
    if asked.question_id == SPECIES_QUESTION_ID:
        offered = [strengths[question.option_rows[id_]] for id_ in asked.option_ids]
        is_picked = max(offered) >= TYPICAL_STRENGTH or (
            max(offered) > 0 and generator.random() < _LOOK_ALIKE_PICK_RATE
        )
        return int(np.argmax(offered)) if is_picked else _NONE_OF_THESE_INDEX
    if not strengths.any():
        return _NONE_OF_THESE_INDEX
    (option_id,) = generator.choices(list(question.options), weights=list(strengths))
    return (
        asked.option_ids.index(option_id) if option_id in asked.option_ids else _NONE_OF_THESE_INDEX
    )
