"""Handles messages that bring up an animal by name, apart from identifying it."""

import numpy as np

from cranny.advisor.catalogue import Catalogue
from cranny.advisor.description import list_traits_in_groups
from cranny.advisor.message import Message
from cranny.advisor.state import Description
from cranny.advisor.topics import answer_topics
from cranny.advisor.types import TextReply


def is_other_animal_named(description: Description, result_id: str, catalogue: Catalogue) -> bool:
    """True when the text asserts names or kinds and none of them fits the result."""
    stage_indices = np.flatnonzero(
        catalogue.is_same_species[catalogue.find_indices([result_id])].any(axis=0)
    )
    name_fits = [
        index in stage_indices for index in catalogue.find_indices(description.asserted_names)
    ]
    kind_fits = [
        catalogue.trait_strengths[trait_id][stage_indices].any()
        for trait_id in list_traits_in_groups(description, ["kind"])
    ]
    return bool(name_fits or kind_fits) and not any(name_fits or kind_fits)


def answer_general_question(message: Message, catalogue: Catalogue) -> TextReply | None:
    """Answers "what do bed bugs look like?", which names a pest without reporting one."""
    indices = catalogue.find_indices(message.description.asserted_names)
    sheet = catalogue.hypotheses[indices[0]].sheet if indices else None
    if not sheet or not message.is_topic_question or "topic-control" in message.signals:
        return None
    if message.has_statement:
        return None
    return answer_topics(sheet, message.signals, message.context)


def is_additional_animal(earlier: Description, message: Message) -> bool:
    """True for "I also have ants" while the questions are about mice."""
    earlier_kinds = list_traits_in_groups(earlier, ["kind"])
    kinds = list_traits_in_groups(message.description, ["kind"])
    has_other_kind = earlier_kinds and kinds and set(kinds).isdisjoint(earlier_kinds)
    return bool(has_other_kind) and "addition" in message.signals
