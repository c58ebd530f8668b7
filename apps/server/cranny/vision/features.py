"""Turns a photo into one feature vector, from the whole frame and two crops of the animal."""

import io
import math

import numpy as np
from PIL import Image

from cranny.vision.backbone import Backbone, FloatArray

Box = tuple[float, float, float, float]

CELL_SIZE = 32
FRAME_SIZE = 288
MAX_FRAME_CELL_COUNT = 18
CROP_SIZE = 224
CROP_FRACTIONS = (0.55, 0.28)
# At this size the smallest crop has `CROP_SIZE` pixels, so decoding more would gain nothing.
DECODED_SIZE = 600
IMAGENET_ANIMAL_CLASS_COUNT = 398
# Damps the few very large activations, which would otherwise dominate every distance.
ACTIVATION_EXPONENT = 0.7


def decode_photo(photo: bytes) -> Image.Image:
    image = Image.open(io.BytesIO(photo))
    image.draft("RGB", (DECODED_SIZE, DECODED_SIZE))
    return image.convert("RGB")


def extract_features(backbone: Backbone, image: Image.Image) -> FloatArray:
    """Return the embedding, followed by the ImageNet log odds that the photo shows an animal."""
    return pool_feature_maps(backbone, compute_feature_maps(backbone, image))


def compute_feature_maps(backbone: Backbone, image: Image.Image) -> list[FloatArray]:
    """Each crop is centred on the animal as found in the view before it."""
    box: Box = (0, 0, image.width, image.height)
    feature_maps = [backbone.compute_feature_map(image.resize(_calculate_frame_size(image)))]
    for fraction in CROP_FRACTIONS:
        centre = _locate_animal(_calculate_saliency(backbone, feature_maps[-1]), box)
        box = _calculate_crop_box(image, centre, fraction)
        crop = image.resize((CROP_SIZE, CROP_SIZE), box=box)
        feature_maps.append(backbone.compute_feature_map(crop))
    return feature_maps


def pool_feature_maps(backbone: Backbone, feature_maps: list[FloatArray]) -> FloatArray:
    salient_means = []
    for feature_map in feature_maps:
        weights = _calculate_saliency(backbone, feature_map) ** 2
        salient_means.append(np.tensordot(weights / weights.sum(), feature_map, axes=2))
    maxima = [feature_map.max(axis=(0, 1)) for feature_map in feature_maps]
    animal_log_odds = max(
        _calculate_animal_log_odds(backbone, feature_map) for feature_map in feature_maps
    )
    return np.concatenate(
        [_average_views(salient_means), _average_views(maxima), [animal_log_odds]], dtype=np.float32
    )


def _calculate_frame_size(image: Image.Image) -> tuple[int, int]:
    """Keeps the aspect ratio at an area of about `FRAME_SIZE` squared, in whole cells."""
    cells_per_pixel = FRAME_SIZE / math.sqrt(image.width * image.height) / CELL_SIZE
    column_count, row_count = (
        min(max(round(side * cells_per_pixel), 1), MAX_FRAME_CELL_COUNT) for side in image.size
    )
    return column_count * CELL_SIZE, row_count * CELL_SIZE


def _calculate_saliency(backbone: Backbone, feature_map: FloatArray) -> FloatArray:
    """Return each cell's largest animal logit, scaled to (0, 1]."""
    logits = backbone.compute_imagenet_logits(feature_map.reshape(-1, feature_map.shape[-1]))
    saliency = np.maximum(logits[:, :IMAGENET_ANIMAL_CLASS_COUNT].max(axis=1), 1e-3)
    scaled: FloatArray = saliency / saliency.max()
    return scaled.reshape(feature_map.shape[:2])


def _locate_animal(saliency: FloatArray, box: Box) -> tuple[float, float]:
    """Return the centroid of the most salient cells of the view `box`, in the photo's pixels."""
    left, top, right, bottom = box
    weights = saliency**4
    rows, columns = np.indices(saliency.shape) + 0.5
    row_count, column_count = saliency.shape
    return (
        left + (right - left) * float(np.average(columns, weights=weights)) / column_count,
        top + (bottom - top) * float(np.average(rows, weights=weights)) / row_count,
    )


def _calculate_crop_box(image: Image.Image, centre: tuple[float, float], fraction: float) -> Box:
    side = min(fraction * math.sqrt(image.width * image.height), *image.size)
    left = min(max(centre[0] - side / 2, 0), image.width - side)
    top = min(max(centre[1] - side / 2, 0), image.height - side)
    return left, top, min(left + side, image.width), min(top + side, image.height)


def _calculate_animal_log_odds(backbone: Backbone, feature_map: FloatArray) -> float:
    logits = backbone.compute_imagenet_logits(feature_map.mean(axis=(0, 1)))
    animal_logits, object_logits = np.split(logits, [IMAGENET_ANIMAL_CLASS_COUNT])
    return float(np.logaddexp.reduce(animal_logits) - np.logaddexp.reduce(object_logits))


def _average_views(vectors: list[FloatArray]) -> FloatArray:
    damped = np.stack(vectors) ** ACTIVATION_EXPONENT
    mean: FloatArray = (damped / np.linalg.norm(damped, axis=1, keepdims=True)).mean(axis=0)
    return mean / np.linalg.norm(mean)
