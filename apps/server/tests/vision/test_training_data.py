from collections import defaultdict

import numpy as np
import pytest
from PIL import Image

from cranny.content_files import read_content_file
from cranny.vision.groups import list_class_names, load_photo_groups
from training.photo_augmentation import simulate_phone_photo
from training.photo_dataset import LABELS_PATH, LabelRules, list_training_photos
from training.photo_head import EMPTY_SURFACE_CLASS, list_variants


@pytest.mark.parametrize(
    ("directory_name", "subject", "expected_class"),
    [
        ("moth", "Webbing clothes moth, Tineola bisselliella", "clothes_moth"),
        ("moth", "Indian meal moth", "food_moth"),
        ("carpet_beetle", "Adult beside a shed larval skin", "carpet_beetle_adult"),
        ("flea", "Cat flea", "flea"),
    ],
)
def test_subject_selects_the_class(directory_name, subject, expected_class):
    rules = read_content_file(LABELS_PATH, LabelRules)

    assert rules.find_class(directory_name, subject) == expected_class


def test_phone_simulation_is_reproducible():
    image = Image.linear_gradient("L").convert("RGB")

    first, second = (simulate_phone_photo(image, np.random.default_rng(1)) for _ in range(2))

    assert first.tobytes() == second.tobytes()


def test_every_class_has_training_photos(photo_directory):
    class_names = {photo.class_name for photo in list_training_photos(photo_directory)}

    assert class_names | {EMPTY_SURFACE_CLASS} == set(list_class_names(load_photo_groups()))


def test_each_photo_has_the_same_total_weight(photo_directory):
    weights = defaultdict(float)
    for variant in list_variants(list_training_photos(photo_directory)):
        weights[variant.photo_index] += variant.weight

    assert list(weights.values()) == pytest.approx([1] * len(weights))
