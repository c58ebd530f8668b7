"""Trains the photo head and writes it to content/vision/head.npz.

Usage: python -m training.photo_head PHOTO_DIRECTORY --model-directory DIRECTORY
"""

from collections import Counter
from collections.abc import Callable, Sequence
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from pathlib import Path

import click
import numpy as np
from PIL import Image
from threadpoolctl import threadpool_limits
from tqdm import tqdm

from cranny.vision.backbone import Backbone, FloatArray
from cranny.vision.features import decode_photo, extract_features
from cranny.vision.groups import list_class_names, load_photo_groups
from cranny.vision.head import HEAD_PATH, save_head
from training.options import EXISTING_DIRECTORY, model_directory_option
from training.photo_augmentation import simulate_empty_surface, simulate_phone_photo, vary_framing
from training.photo_dataset import TrainingPhoto, list_training_photos
from training.photo_fitting import Samples, fit_head

Transform = Callable[[Image.Image, np.random.Generator], Image.Image]

# Small classes get more phone-style copies of each photo, up to this many for the class.
PHONE_COPIES_PER_CLASS = 80
MIN_PHONE_COPY_COUNT = 1
MAX_PHONE_COPY_COUNT = 6
# The share of a photo's weight that goes to its phone-style copies.
PHONE_WEIGHT = 0.5
EMPTY_SURFACE_CLASS = "empty_surface"
PHOTOS_PER_EMPTY_SURFACE = 8


@dataclass(frozen=True)
class Variant:
    photo_index: int
    path: Path
    class_name: str
    transform: Transform | None
    weight: float


def list_variants(photos: Sequence[TrainingPhoto]) -> list[Variant]:
    photo_counts = Counter(photo.class_name for photo in photos)
    variants = []
    for index, photo in enumerate(photos):
        copy_count = PHONE_COPIES_PER_CLASS // photo_counts[photo.class_name]
        copy_count = min(max(copy_count, MIN_PHONE_COPY_COUNT), MAX_PHONE_COPY_COUNT)
        weighted_transforms: list[tuple[Transform | None, float]] = [
            (None, (1 - PHONE_WEIGHT) / 2),
            (vary_framing, (1 - PHONE_WEIGHT) / 2),
            *[(simulate_phone_photo, PHONE_WEIGHT / copy_count)] * copy_count,
        ]
        variants += [
            Variant(index, photo.path, photo.class_name, transform, weight)
            for transform, weight in weighted_transforms
        ]
    variants += [
        Variant(len(photos) + index, photo.path, EMPTY_SURFACE_CLASS, simulate_empty_surface, 1)
        for index, photo in enumerate(photos[::PHOTOS_PER_EMPTY_SURFACE])
    ]
    return variants


def extract_all_features(
    backbone: Backbone, variants: Sequence[Variant], thread_count: int
) -> FloatArray:
    def extract_variant_features(index: int) -> FloatArray:
        variant = variants[index]
        image = decode_photo(variant.path.read_bytes())
        if variant.transform:
            image = variant.transform(image, np.random.default_rng(index))
        return extract_features(backbone, image)

    with threadpool_limits(1), ThreadPoolExecutor(thread_count) as executor:
        rows = executor.map(extract_variant_features, range(len(variants)))
        return np.stack(list(tqdm(rows, total=len(variants), unit="image")))


def build_samples(variants: Sequence[Variant], features: FloatArray) -> Samples:
    class_names = list_class_names(load_photo_groups())
    return Samples(
        features=features,
        labels=np.array([class_names.index(variant.class_name) for variant in variants]),
        photo_indices=np.array([variant.photo_index for variant in variants]),
        weights=np.array([variant.weight for variant in variants], np.float32),
    )


@click.command()
@click.argument("photo_directory", type=EXISTING_DIRECTORY)
@model_directory_option
@click.option("--thread-count", default=2, type=click.IntRange(min=1), show_default=True)
def train_head(photo_directory: Path, model_directory: Path, thread_count: int) -> None:
    """Train the head on PHOTO_DIRECTORY, which contains training/ and display/."""
    photos = list_training_photos(photo_directory)
    variants = list_variants(photos)
    features = extract_all_features(Backbone(model_directory), variants, thread_count)
    save_head(fit_head(build_samples(variants, features), load_photo_groups()))
    click.echo(f"Wrote {HEAD_PATH} from {len(photos)} photos in {len(variants)} variants.")


if __name__ == "__main__":
    train_head()
