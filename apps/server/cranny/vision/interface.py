from collections.abc import Sequence
from typing import Protocol

from cranny.advisor.types import PhotoEvidence


class PhotoClassifier(Protocol):
    def classify_photos(self, photos: Sequence[bytes]) -> PhotoEvidence:
        """Return the combined evidence of `photos`, which are upright JPEGs of one subject."""
