"""How often each hypothesis is asked about, by region and month."""

from collections.abc import Sequence

import numpy as np

from cranny.advisor.catalogue import Vector
from cranny.advisor.hypotheses import Hypothesis
from cranny.advisor.state import Description
from cranny.advisor.types import Context

NORTH_AMERICAN_COUNTRIES = frozenset({"US", "CA", "MX"})
_NORTH_AMERICA_TRAIT = "north-america"
_SEASON_MONTHS = {"spring": 4, "summer": 7, "autumn": 10, "winter": 1}

# The share of the North American prior. The country is a device setting and pests travel, so the
# other region always keeps some weight, and more so for a user who reads English.
_SHARE_IN_NORTH_AMERICA = 0.98
_SHARE_WHEN_MENTIONED = 0.7
_SHARE_BY_LOCALE = {"en": 0.15, "de": 0.04}
_OFF_SEASON_FACTOR = 0.6


class Priors:
    def __init__(self, hypotheses: Sequence[Hypothesis]) -> None:
        profiles = [hypothesis.profile for hypothesis in hypotheses]
        self._europe = np.array([profile.prior.europe for profile in profiles])
        self._north_america = np.array([profile.prior.north_america for profile in profiles])
        is_in_season = [
            [month in (profile.peak_months or [month]) for profile in profiles]
            for month in range(1, 13)
        ]
        self._month_factors = np.where(is_in_season, 1, _OFF_SEASON_FACTOR)

    def calculate_prior(self, description: Description, context: Context) -> Vector:
        """A region or season in `description` takes precedence over `context`."""
        traits = description.asserted_traits
        if context.country in NORTH_AMERICAN_COUNTRIES:
            american_share = _SHARE_IN_NORTH_AMERICA
        elif _NORTH_AMERICA_TRAIT in traits:
            american_share = _SHARE_WHEN_MENTIONED
        else:
            american_share = _SHARE_BY_LOCALE[context.locale]
        months = [month for season, month in _SEASON_MONTHS.items() if season in traits]
        factors = self._month_factors[[month - 1 for month in months or [context.month]]].max(0)
        weights: Vector = factors * (
            american_share * self._north_america + (1 - american_share) * self._europe
        )
        return weights / float(weights.sum())
