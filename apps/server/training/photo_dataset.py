"""Lists the training photos with their classes."""

import csv
import re
from dataclasses import dataclass
from pathlib import Path

from cranny.content_files import ContentModel, read_content_file

LABELS_PATH = Path(__file__).with_name("photo_labels.yaml")
EXCLUDED_CLASS = "excluded"


class LabelRules(ContentModel):
    display_photos: dict[str, str]
    subject_patterns: dict[str, dict[str, str]]

    def find_class(self, directory_name: str, subject: str) -> str:
        for class_name, pattern in self.subject_patterns.get(directory_name, {}).items():
            if re.search(pattern, subject, re.IGNORECASE):
                return class_name
        return directory_name


@dataclass(frozen=True, order=True)
class TrainingPhoto:
    class_name: str
    path: Path


def list_training_photos(photo_directory: Path) -> list[TrainingPhoto]:
    """Return the photos in `training/` and `display/` under `photo_directory`, sorted by class."""
    rules = read_content_file(LABELS_PATH, LabelRules)
    training_directory = photo_directory / "training"
    with (training_directory / "credits.csv").open(encoding="utf-8", newline="") as file:
        photos = [
            TrainingPhoto(
                rules.find_class(row["class"], row["subject"]), training_directory / row["file"]
            )
            for row in csv.DictReader(file)
        ]
    photos += [
        TrainingPhoto(class_name, photo_directory / "display" / file_name)
        for file_name, class_name in rules.display_photos.items()
    ]
    return sorted(photo for photo in photos if photo.class_name != EXCLUDED_CLASS)
