"""Turns a photo into one feature vector, from the whole frame and two crops of the animal."""

import io
import math
from dataclasses import dataclass

import numpy as np
from PIL import Image

from cranny.vision.backbone import Backbone, FloatArray

Box = tuple[float, float, float, float]

CELL_SIZE = 32
FRAME_SIZE = 288
MAX_FRAME_CELL_COUNT = 18
CROP_SIZE = 224
CROP_FRACTIONS = (0.55, 0.28)
# For the frame and each crop. Only the smallest crop resolves a small animal.
VIEW_WEIGHTS = (1, 1, 1.5)
# The decoder skips detail beyond this shorter side, which the smallest crop would not resolve.
DECODED_SIZE = 600
IMAGENET_ANIMAL_CLASS_COUNT = 398
# Damps the few very large activations, which would otherwise dominate every distance.
ACTIVATION_EXPONENT = 0.35


@dataclass(frozen=True)
class _View:
    embeddings: list[FloatArray]
    """One unit vector for each output of the backbone."""
    saliency: FloatArray
    animal_log_odds: float


def decode_photo(photo: bytes) -> Image.Image:
    image = Image.open(io.BytesIO(photo))
    image.draft("RGB", (DECODED_SIZE, DECODED_SIZE))
    return image.convert("RGB")


def extract_features(backbone: Backbone, image: Image.Image) -> FloatArray:
    """Return each layer's embedding, then the ImageNet log odds that `image` shows an animal."""
    box: Box = (0, 0, image.width, image.height)
    views = [_analyze_view(backbone, image.resize(_calculate_frame_size(image)))]
    for fraction in CROP_FRACTIONS:
        box = _calculate_crop_box(image, _locate_animal(views[-1].saliency, box), fraction)
        views.append(_analyze_view(backbone, image.resize((CROP_SIZE, CROP_SIZE), box=box)))
    embeddings = [
        _normalize_vector(np.average(layer_embeddings, axis=0, weights=VIEW_WEIGHTS))
        for layer_embeddings in zip(*(view.embeddings for view in views), strict=True)
    ]
    animal_log_odds = max(view.animal_log_odds for view in views)
    return np.concatenate([*embeddings, [animal_log_odds]], dtype=np.float32)


def _analyze_view(backbone: Backbone, image: Image.Image) -> _View:
    feature_maps = backbone.compute_feature_maps(image)
    saliency = _calculate_saliency(backbone, feature_maps[-1])
    return _View(
        [_pool_salient_cells(feature_map, saliency) for feature_map in feature_maps],
        saliency,
        _calculate_animal_log_odds(backbone, feature_maps[-1]),
    )


def _pool_salient_cells(feature_map: FloatArray, saliency: FloatArray) -> FloatArray:
    scale = len(feature_map) // len(saliency)
    weights = (saliency**2).repeat(scale, axis=0).repeat(scale, axis=1)
    pooled = np.einsum("rc,rcf->f", weights, feature_map)
    return _normalize_vector(pooled**ACTIVATION_EXPONENT)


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


def _calculate_crop_box(image: Image.Image, center: tuple[float, float], fraction: float) -> Box:
    side = min(fraction * math.sqrt(image.width * image.height), *image.size)
    left = min(max(center[0] - side / 2, 0), image.width - side)
    top = min(max(center[1] - side / 2, 0), image.height - side)
    return left, top, min(left + side, image.width), min(top + side, image.height)


def _calculate_animal_log_odds(backbone: Backbone, feature_map: FloatArray) -> float:
    logits = backbone.compute_imagenet_logits(feature_map.mean(axis=(0, 1)))
    animal_logits, object_logits = np.split(logits, [IMAGENET_ANIMAL_CLASS_COUNT])
    return float(np.logaddexp.reduce(animal_logits) - np.logaddexp.reduce(object_logits))


def _normalize_vector(vector: FloatArray) -> FloatArray:
    return vector / np.linalg.norm(vector)
