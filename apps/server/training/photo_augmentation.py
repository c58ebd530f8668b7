"""Random variants of a training photo, most of them like a phone snapshot."""

import io

import numpy as np
from PIL import Image, ImageEnhance, ImageFilter

CANVAS_SIZE = 512


def vary_framing(image: Image.Image, generator: np.random.Generator) -> Image.Image:
    """Rotate, mirror and crop `image` slightly, without reducing its quality."""
    rotated = image.rotate(90 * int(generator.integers(4)), expand=True)
    if generator.random() < 0.5:
        rotated = rotated.transpose(Image.Transpose.FLIP_LEFT_RIGHT)
    left, top, right, bottom = generator.uniform(0, 0.12, 4) * (rotated.size * 2)
    return rotated.crop((left, top, rotated.width - right, rotated.height - bottom))


def simulate_phone_photo(image: Image.Image, generator: np.random.Generator) -> Image.Image:
    """Make the subject small, blurred, dim and noisy."""
    return _degrade_image(_shrink_subject(vary_framing(image, generator), generator), generator)


def simulate_empty_surface(image: Image.Image, generator: np.random.Generator) -> Image.Image:
    """Enlarge a corner of `image`, which shows the wall, floor or fabric under the animal."""
    side = min(image.size) * generator.uniform(0.03, 0.25)
    corner = vary_framing(image, generator).resize(
        (CANVAS_SIZE, CANVAS_SIZE), box=(0, 0, side, side)
    )
    return _degrade_image(corner, generator)


def _shrink_subject(image: Image.Image, generator: np.random.Generator) -> Image.Image:
    """Paste a reduced `image` with feathered edges onto a canvas of its border colour."""
    pixels = np.asarray(image)
    border = np.concatenate([pixels[0], pixels[-1], pixels[:, 0], pixels[:, -1]])
    red, green, blue = (int(value) for value in np.median(border, axis=0))
    canvas = Image.new("RGB", (CANVAS_SIZE, CANVAS_SIZE), (red, green, blue))

    subject = image.copy()
    subject_size = round(CANVAS_SIZE * np.exp(generator.uniform(np.log(0.2), 0)))
    subject.thumbnail((subject_size, subject_size))
    margin = max(1, min(subject.size) // 12)
    mask = Image.new("L", subject.size)
    mask.paste(255, (margin, margin, subject.width - margin, subject.height - margin))
    left = round((CANVAS_SIZE - subject.width) * generator.uniform(0.2, 0.8))
    top = round((CANVAS_SIZE - subject.height) * generator.uniform(0.2, 0.8))
    canvas.paste(subject, (left, top), mask.filter(ImageFilter.GaussianBlur(margin / 2)))
    return canvas


def _degrade_image(image: Image.Image, generator: np.random.Generator) -> Image.Image:
    image = image.filter(ImageFilter.GaussianBlur(generator.uniform(0, 1.2)))
    image = ImageEnhance.Color(image).enhance(generator.uniform(0.6, 1.1))
    size = int(generator.integers(CANVAS_SIZE // 2, CANVAS_SIZE))
    pixels = np.asarray(image.resize((size, size)), dtype=np.float32) / 255
    gamma = generator.uniform(0.9, 1.7)
    channel_gains = generator.uniform(0.7, 1.05) * generator.uniform(0.93, 1.07, 3)
    noise = generator.normal(0, generator.uniform(0, 0.015), pixels.shape)
    degraded = np.clip((pixels**gamma * channel_gains + noise) * 255, 0, 255).astype(np.uint8)
    buffer = io.BytesIO()
    Image.fromarray(degraded).save(buffer, "JPEG", quality=int(generator.integers(50, 90)))
    return Image.open(buffer)
