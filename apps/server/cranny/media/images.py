"""Turns an uploaded picture into an upright one of bounded size, without metadata."""

import io

from PIL import Image, ImageOps

from cranny.errors import ApiError, ErrorCode

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_PIXEL_COUNT = 52_000_000
MAX_EDGE_PIXELS = 1600


def normalize_photo(content: bytes) -> bytes:
    """Returns a JPEG. Transparent areas become white."""
    photo = decode_picture(content)
    if photo.mode == "RGBA":
        photo = Image.alpha_composite(Image.new("RGBA", photo.size, "white"), photo).convert("RGB")
    output = io.BytesIO()
    photo.save(output, "JPEG", quality=88)
    return output.getvalue()


def normalize_drawing(content: bytes) -> bytes:
    """Returns a PNG, which keeps the transparency of a plate or packshot."""
    output = io.BytesIO()
    decode_picture(content).save(output, "PNG")
    return output.getvalue()


def decode_picture(content: bytes) -> Image.Image:
    try:
        picture: Image.Image = Image.open(io.BytesIO(content), formats=ACCEPTED_FORMATS)
        if picture.width * picture.height > MAX_PIXEL_COUNT:
            raise Image.DecompressionBombError(f"size {picture.size} is too large")
        picture.thumbnail((MAX_EDGE_PIXELS, MAX_EDGE_PIXELS), reducing_gap=1)
        picture = ImageOps.exif_transpose(picture)
        picture = picture.convert("RGBA" if picture.has_transparency_data else "RGB")
    except (OSError, ValueError, SyntaxError, Image.DecompressionBombError) as error:
        message = f"file must be a complete JPEG, PNG or WebP of at most {MAX_PIXEL_COUNT} pixels."
        raise ApiError(422, ErrorCode.INVALID_IMAGE, message) from error
    # Pillow copies comments and colour profiles from `info` unless they are removed.
    picture.info.clear()
    return picture
