from collections.abc import Mapping, Sequence
from typing import Protocol

from cranny.advisor.types import Likelihoods


class HostedRefusalError(RuntimeError):
    """The hosted model refused the request or its content filter blocked it."""


class HostedAdvisor(Protocol):
    def assess_evidence(
        self, text: str, photos: Sequence[bytes], pest_names: Mapping[str, str]
    ) -> Likelihoods | None:
        """Return the evidence in `text` and the JPEGs `photos` over the ids in `pest_names`.

        Returns None after an outage, a timeout, a rate limit or malformed output, and when the
        input gives no evidence. Raises `HostedRefusalError` when the model refuses.
        """
