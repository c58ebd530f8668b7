import io
from datetime import timedelta

import pytest
import time_machine
from PIL import ExifTags, Image

from cranny.database import get_utc_now
from cranny.media.images import normalize_photo
from cranny.media.service import purge_photos
from tests.api_client import encode_image, get_error_code


def upload_and_download(user, content):
    return user.get(user.upload_file(content).json["url"]).data


def encode_blank_png(edge_pixels):
    output = io.BytesIO()
    Image.new("1", (edge_pixels, edge_pixels)).save(output, "PNG")
    return output.getvalue()


@pytest.mark.parametrize(("orientation", "marker"), [(3, (35, 15)), (6, (15, 5)), (8, (5, 35))])
def test_orientation_is_applied(guest, orientation, marker):
    photo = Image.new("L", (40, 20), "white")
    photo.paste(0, (0, 0, 10, 10))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    content = io.BytesIO()
    photo.save(content, "JPEG", exif=exif)

    stored = Image.open(io.BytesIO(upload_and_download(guest, content.getvalue())))

    assert stored.convert("L").getpixel(marker) < 50


def test_orientation_is_applied_when_another_exif_tag_is_damaged(guest):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.XResolution] = 72.0
    rational_tag, ascii_tag = bytes.fromhex("011a0005"), bytes.fromhex("011a0002")
    content = encode_image((40, 20), exif=exif.tobytes().replace(rational_tag, ascii_tag))

    assert Image.open(io.BytesIO(upload_and_download(guest, content))).size == (20, 40)


def test_jpeg_of_25_megapixels_is_accepted(guest):
    assert guest.upload_file(encode_image((5000, 5000))).status_code == 200


def test_metadata_is_removed(guest):
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitude] = (52.0, 31.0, 0.0)

    stored = upload_and_download(guest, encode_image(exif=exif, comment="private", xmp=b"private"))

    assert not Image.open(io.BytesIO(stored)).getexif()
    assert b"private" not in stored


def test_large_png_becomes_a_jpeg_of_1600_pixels(guest):
    stored = Image.open(io.BytesIO(upload_and_download(guest, encode_image((3200, 1600), "PNG"))))

    assert (stored.format, stored.size) == ("JPEG", (1600, 800))


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg/>", encode_image()[:-2000], encode_blank_png(9000), encode_blank_png(5000)],
    ids=["empty", "not_an_image", "truncated", "decompression_bomb", "png_of_25_megapixels"],
)
def test_undecodable_file_is_rejected(guest, content):
    response = guest.upload_file(content)

    assert (response.status_code, get_error_code(response)) == (422, "invalid_image")


def test_oversized_file_is_rejected(guest):
    assert get_error_code(guest.upload_file(bytes(13 * 1024 * 1024))) == "payload_too_large"


def test_photo_is_reduced_to_the_requested_edge():
    photo = normalize_photo(encode_image((1600, 1200)), max_edge_pixels=800)

    assert Image.open(io.BytesIO(photo)).size == (800, 600)


def test_request_without_a_file_is_rejected(guest):
    assert guest.post("/media", data={"file": "text"}).status_code == 422


def test_photo_is_not_found_for_another_user(guest, create_guest):
    assert create_guest().get(guest.upload_photo()).status_code == 404


def test_purge_deletes_only_uploads_that_no_message_uses(app, guest):
    unused_url, used_url = guest.upload_photo(), guest.upload_photo()
    guest.identify_pest(imageUrls=[used_url])

    with time_machine.travel(get_utc_now() + timedelta(days=31)), app.app_context():
        purge_photos()

    assert (guest.get(unused_url).status_code, guest.get(used_url).status_code) == (404, 200)
