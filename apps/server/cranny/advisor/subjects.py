"""Handles messages that bring up an animal by name, apart from identifying it."""

import numpy as np

from cranny.advisor.belief import Belief
from cranny.advisor.catalogue import Catalogue
from cranny.advisor.description import list_traits_in_groups
from cranny.advisor.hypotheses import Hypothesis
from cranny.advisor.message import Message
from cranny.advisor.results import describe_difference
from cranny.advisor.state import Description
from cranny.advisor.tokens import split_words
from cranny.advisor.topics import answer_topics
from cranny.advisor.types import TextReply


def names_other_animal(description: Description, result_id: str, catalogue: Catalogue) -> bool:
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
    if split_words(message.statement_text):
        return None
    return answer_topics(sheet, message.signals, message.context)


def compare_with_suspect(message: Message, pest: Hypothesis, belief: Belief) -> TextReply | None:
    """Answers "could it be bed bugs?" with that species' probability and its difference."""
    catalogue = belief.catalogue
    names = message.description.names
    indices = catalogue.find_indices(id_ for id_ in names if names[id_] == "suspected")
    if not indices or catalogue.is_same_species[catalogue.indices[pest.id], indices].any():
        return None
    index = max(indices, key=belief.get_confidence)
    suspect, locale = catalogue.hypotheses[index], message.context.locale
    if not suspect.sheet:
        return None
    return message.build_reply(
        "comparison",
        name=suspect.get_name(locale),
        percent=max(1, round(100 * belief.get_confidence(index))),
        difference=describe_difference(pest, suspect, locale),
    )
