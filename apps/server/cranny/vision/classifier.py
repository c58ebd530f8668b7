"""The photo classifier: a frozen backbone and the trained head."""

import threading
from collections.abc import Sequence
from pathlib import Path

import structlog

from cranny.advisor.types import PhotoEvidence
from cranny.vision.backbone import Backbone
from cranny.vision.download import is_backbone_valid
from cranny.vision.evidence import PhotoScores, build_evidence
from cranny.vision.features import decode_photo, extract_features
from cranny.vision.groups import load_photo_groups
from cranny.vision.head import Head, load_head
from cranny.vision.interface import PhotoClassifier

logger = structlog.get_logger()


class OnnxPhotoClassifier:
    """Analyses one message at a time, which bounds memory and leaves CPU for other requests."""

    def __init__(self, backbone: Backbone, head: Head) -> None:
        self._backbone = backbone
        self._head = head
        self._groups = load_photo_groups()
        self._lock = threading.Lock()

    def classify_photos(self, photos: Sequence[bytes]) -> PhotoEvidence:
        # A repeated photo is no further evidence.
        distinct_photos = dict.fromkeys(photos)
        with self._lock:
            scores = [self.score_photo(photo) for photo in distinct_photos]
        return build_evidence(scores, self._groups)

    def score_photo(self, photo: bytes) -> PhotoScores:
        features = extract_features(self._backbone, decode_photo(photo))
        return PhotoScores(
            self._head.groups.calculate_scores(features),
            self._head.classes.calculate_scores(features),
        )


class UnavailablePhotoClassifier:
    def classify_photos(self, photos: Sequence[bytes]) -> PhotoEvidence:
        return PhotoEvidence("unavailable")


def load_photo_classifier(model_directory: Path) -> PhotoClassifier:
    if not is_backbone_valid(model_directory):
        logger.warning(
            "The photo model is missing or damaged, so photos are not analysed. "
            "Run `flask models download` and restart.",
            model_directory=str(model_directory),
        )
        return UnavailablePhotoClassifier()
    return OnnxPhotoClassifier(Backbone(model_directory), load_head())
