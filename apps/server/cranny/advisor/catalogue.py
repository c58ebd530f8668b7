"""The hypotheses as arrays: priors, trait strengths, sizes and look-alikes."""

from collections.abc import Iterable, Sequence

import numpy as np
from numpy.typing import NDArray

from cranny.advisor.hypotheses import OFF_TOPIC_ID, OTHER_ID, Hypothesis
from cranny.advisor.parser import DescriptionParser
from cranny.advisor.state import SizeSubject
from cranny.advisor.traits import SizeRange, load_traits

Vector = NDArray[np.float64]

TYPICAL_STRENGTH = 1.0
POSSIBLE_STRENGTH = 0.3


class Catalogue:
    """Every array has one column per hypothesis."""

    def __init__(self, hypotheses: Sequence[Hypothesis], parser: DescriptionParser) -> None:
        self.hypotheses = hypotheses
        self.indices = {hypothesis.id: index for index, hypothesis in enumerate(hypotheses)}
        self.other_index = self.indices[OTHER_ID]
        self.off_topic_index = self.indices[OFF_TOPIC_ID]
        self.is_pest = np.array([hypothesis.category == "pest" for hypothesis in hypotheses])
        self.has_profile = np.array(
            [float(bool(item.sheet or item.unlisted)) for item in hypotheses]
        )
        self.needs_caution = np.array([hypothesis.needs_caution for hypothesis in hypotheses])
        species_ids = [hypothesis.species_id for hypothesis in hypotheses]
        self.species_indices = np.unique_inverse(species_ids).inverse_indices
        """Equal for the life stages of one species."""
        self.is_same_species = np.equal.outer(self.species_indices, self.species_indices)
        self.is_look_alike = self._build_look_alikes()
        self.log_size_ranges: dict[SizeSubject, Vector] = {
            "body": _stack_log_ranges(item.body_size_mm for item in hypotheses),
            "hole": _stack_log_ranges(item.profile.hole_size_mm for item in hypotheses),
            "dropping": _stack_log_ranges(item.profile.dropping_size_mm for item in hypotheses),
        }
        self.trait_strengths = self._build_trait_strengths(parser)

    def __len__(self) -> int:
        return len(self.hypotheses)

    def get_pest(self, pest_id: str | None) -> Hypothesis | None:
        index = self.indices.get(pest_id or "")
        return self.hypotheses[index] if index is not None and self.is_pest[index] else None

    def find_indices(self, hypothesis_ids: Iterable[str]) -> list[int]:
        """Skips the ids of hypotheses that no longer exist."""
        return [self.indices[id_] for id_ in hypothesis_ids if id_ in self.indices]

    def _build_look_alikes(self) -> NDArray[np.bool_]:
        matrix = np.zeros((len(self), len(self)), dtype=np.bool_)
        for index, hypothesis in enumerate(self.hypotheses):
            if hypothesis.sheet:
                pest_ids = [look_alike.pest_id for look_alike in hypothesis.sheet.look_alikes]
                matrix[index, self.find_indices(pest_ids)] = True
        return matrix | matrix.T

    def _build_trait_strengths(self, parser: DescriptionParser) -> dict[str, Vector]:
        traits = load_traits()
        strengths = {trait_id: np.zeros(len(self)) for trait_id in traits}
        for index, hypothesis in enumerate(self.hypotheses):
            typical_ids = hypothesis.profile.typical_traits or _read_sheet_traits(
                hypothesis, parser
            )
            for trait_id in traits.keys() & hypothesis.profile.possible_traits:
                strengths[trait_id][index] = POSSIBLE_STRENGTH
            for trait_id in traits.keys() & typical_ids:
                strengths[trait_id][index] = TYPICAL_STRENGTH
        for trait_id, trait in traits.items():
            if trait.definition.size_mm:
                overlap = self._calculate_size_overlap(trait.definition.size_mm)
                strengths[trait_id] = np.maximum(strengths[trait_id], overlap)
        return strengths

    def _calculate_size_overlap(self, size_mm: SizeRange) -> Vector:
        """Returns the share of each body size range, widened by 20%, that lies in `size_mm`."""
        low, high = self.log_size_ranges["body"] + np.log([[1 / 1.2], [1.2]])
        overlap = np.minimum(high, np.log(size_mm[1])) - np.maximum(low, np.log(size_mm[0]))
        shares: Vector = np.nan_to_num(np.clip(overlap / (high - low), 0, 1))
        return shares


def _read_sheet_traits(hypothesis: Hypothesis, parser: DescriptionParser) -> list[str]:
    """The fallback for a pest whose profile lists no traits."""
    return parser.parse_text(". ".join(hypothesis.list_sheet_texts("en")), "en").asserted_traits


def _stack_log_ranges(ranges: Iterable[SizeRange | None]) -> Vector:
    """Returns rows of lower and upper bounds, which are NaN where a range is unknown."""
    bounds: Vector = np.log([size_range or (np.nan, np.nan) for size_range in ranges])
    return bounds.T
