"""Turns an uploaded picture into an upright JPEG without metadata."""

import io

from PIL import Image, ImageOps

from cranny.errors import ApiError, ErrorCode

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_PIXEL_COUNT = 52_000_000
MAX_EDGE_PIXELS = 1600


def normalize_photo(content: bytes) -> bytes:
    try:
        photo = decode_photo(content)
    except (OSError, ValueError, SyntaxError, Image.DecompressionBombError) as error:
        message = f"file must be a complete JPEG, PNG or WebP of at most {MAX_PIXEL_COUNT} pixels."
        raise ApiError(422, ErrorCode.INVALID_IMAGE, message) from error
    # Pillow copies a JPEG comment from `info` unless it is removed.
    photo.info.clear()
    output = io.BytesIO()
    photo.save(output, "JPEG", quality=88)
    return output.getvalue()


def decode_photo(content: bytes) -> Image.Image:
    source = Image.open(io.BytesIO(content), formats=ACCEPTED_FORMATS)
    if source.width * source.height > MAX_PIXEL_COUNT:
        raise Image.DecompressionBombError(f"size {source.size} exceeds {MAX_PIXEL_COUNT} pixels")
    source.thumbnail((MAX_EDGE_PIXELS, MAX_EDGE_PIXELS), reducing_gap=1)
    photo = ImageOps.exif_transpose(source)
    if photo.has_transparency_data:
        background = Image.new("RGBA", photo.size, "white")
        photo = Image.alpha_composite(background, photo.convert("RGBA"))
    return photo.convert("RGB")
