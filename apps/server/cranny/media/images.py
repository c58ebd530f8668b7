"""Turns an uploaded picture into an upright one of bounded size, without metadata."""

import io

from PIL import ExifTags, Image, ImageOps
from PIL.JpegImagePlugin import JpegImageFile

from cranny.errors import ApiError, ErrorCode

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
# Pillow decodes a JPEG at a reduced scale, but holds the other formats in memory at full size.
MAX_JPEG_PIXEL_COUNT = 52_000_000
MAX_OTHER_PIXEL_COUNT = 17_000_000
MAX_EDGE_PIXELS = 1600


def normalize_photo(content: bytes, max_edge_pixels: int = MAX_EDGE_PIXELS) -> bytes:
    """Returns a JPEG. Transparent areas become white."""
    photo = decode_picture(content, max_edge_pixels)
    if photo.mode == "RGBA":
        photo = Image.alpha_composite(Image.new("RGBA", photo.size, "white"), photo).convert("RGB")
    output = io.BytesIO()
    photo.save(output, "JPEG", quality=88)
    return output.getvalue()


def normalize_drawing(content: bytes) -> bytes:
    """Returns a PNG, which keeps the transparency of a plate or packshot."""
    output = io.BytesIO()
    decode_picture(content, MAX_EDGE_PIXELS).save(output, "PNG")
    return output.getvalue()


def decode_picture(content: bytes, max_edge_pixels: int) -> Image.Image:
    try:
        picture: Image.Image = Image.open(io.BytesIO(content), formats=ACCEPTED_FORMATS)
        check_pixel_count(picture)
        picture.thumbnail((max_edge_pixels, max_edge_pixels), reducing_gap=1)
        orientation = picture.getexif().get(ExifTags.Base.Orientation, 1)
        picture = picture.convert("RGBA" if picture.has_transparency_data else "RGB")
    except (OSError, ValueError, SyntaxError, Image.DecompressionBombError) as error:
        message = (
            f"file must be a complete JPEG of at most {MAX_JPEG_PIXEL_COUNT} pixels, "
            f"or a PNG or WebP of at most {MAX_OTHER_PIXEL_COUNT}."
        )
        raise ApiError(422, ErrorCode.INVALID_IMAGE, message) from error
    # Pillow would copy comments and colour profiles from `info`, and fail on its damaged EXIF tags.
    picture.info.clear()
    picture.getexif()[ExifTags.Base.Orientation] = orientation
    ImageOps.exif_transpose(picture, in_place=True)
    return picture


def check_pixel_count(picture: Image.Image) -> None:
    is_jpeg = isinstance(picture, JpegImageFile)
    max_pixel_count = MAX_JPEG_PIXEL_COUNT if is_jpeg else MAX_OTHER_PIXEL_COUNT
    if picture.width * picture.height > max_pixel_count:
        raise Image.DecompressionBombError(f"size {picture.size} is too large")
