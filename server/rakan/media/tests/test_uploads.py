import io
import struct
import zlib

import pytest
from django.core.files.base import ContentFile
from hypothesis import HealthCheck, given, settings, strategies
from PIL import ExifTags, Image

from rakan.media.models import MediaFile
from rakan.media.services import store_file
from rakan.media.tests.samples import PDF_CONTENT, create_photo_content, encode_image, upload_file

MEGABYTE = 1024 * 1024


@pytest.fixture
def employee_client(create_client, employee):
    return create_client(employee)


def download_content(employee_client, url):
    return employee_client.get(url).getvalue()


def upload_and_open_image(employee_client, content, name="photo.jpg"):
    url = upload_file(employee_client, content, name).json()["url"]
    return Image.open(io.BytesIO(download_content(employee_client, url)))


def create_gif_content():
    frames = [Image.effect_noise((60, 40), sigma) for sigma in (20, 40, 80)]
    return encode_image(frames[0], "GIF", save_all=True, append_images=frames[1:], duration=100)


def create_png_with_dimensions(width, height):
    """A small PNG whose header declares `width` and `height`."""
    content = encode_image(Image.new("1", (1, 1)), "PNG")
    header = b"IHDR" + struct.pack(">II", width, height) + content[24:29]
    return content[:12] + header + struct.pack(">I", zlib.crc32(header)) + content[33:]


def test_upload_describes_the_stored_photo(employee_client):
    response = upload_file(employee_client, create_photo_content((120, 80)), "Lunch.JPEG")

    file = MediaFile.objects.get()
    assert response.status_code == 201
    assert response.json() == {
        "url": f"/media/{file.id}",
        "thumbnailUrl": f"/media/{file.id}/thumbnail",
        "kind": "photo",
        "name": "Lunch.jpg",
        "contentType": "image/jpeg",
        "sizeBytes": file.content.size,
        "width": 120,
        "height": 80,
    }


def test_upload_requires_a_token(anonymous_client):
    assert upload_file(anonymous_client, create_photo_content()).status_code == 401


def test_upload_requires_the_file_field(employee_client):
    response = employee_client.post("/media", {"name": "photo.jpg"}, format="multipart")

    assert response.json()["fields"] == {"file": ["required"]}


def test_name_field_replaces_the_encoded_part_name(employee_client):
    body = {"file": ContentFile(PDF_CONTENT, name="Town%20hall.pdf"), "name": "Town hall.pdf"}

    assert (
        employee_client.post("/media", body, format="multipart").json()["name"] == "Town hall.pdf"
    )


def test_large_photo_is_resized_to_1600_pixels(employee_client):
    assert upload_and_open_image(employee_client, create_photo_content((4000, 3000))).size == (
        1600,
        1200,
    )


def test_thin_image_keeps_one_row_of_pixels(employee_client):
    image = upload_and_open_image(employee_client, create_photo_content((4000, 1)))

    assert image.size == (1600, 1)


def test_thumbnail_is_480_pixels(employee_client):
    url = upload_file(employee_client, create_photo_content((1000, 2000))).json()["thumbnailUrl"]

    assert Image.open(io.BytesIO(download_content(employee_client, url))).size == (240, 480)


def test_photo_is_rotated_upright(employee_client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    content = encode_image(Image.new("RGB", (120, 80)), exif=exif)

    assert upload_and_open_image(employee_client, content).size == (80, 120)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "MPO"])
@pytest.mark.parametrize("url_field", ["url", "thumbnailUrl"])
def test_stored_photo_has_no_gps_data_or_other_metadata(employee_client, image_format, url_field):
    exif = Image.Exif()
    exif[ExifTags.Base.Make] = "private-camera"
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitude] = (3.0, 9.0, 27.0)
    content = encode_image(
        Image.new("RGB", (120, 80)), image_format, exif=exif, xmp=b"private", comment=b"private"
    )
    assert Image.open(io.BytesIO(content)).getexif().get_ifd(ExifTags.IFD.GPSInfo)

    stored_content = download_content(
        employee_client, upload_file(employee_client, content).json()[url_field]
    )

    assert dict(Image.open(io.BytesIO(stored_content)).getexif()) == {}
    assert b"private" not in stored_content


def test_transparency_is_flattened_on_white(employee_client):
    content = encode_image(Image.new("RGBA", (20, 20), (0, 0, 0, 0)), "PNG")

    assert upload_and_open_image(employee_client, content, "logo.png").getpixel((10, 10)) == (
        255,
        255,
        255,
    )


def test_16_bit_scan_keeps_its_grey_level(employee_client):
    content = encode_image(Image.new("I;16", (20, 20), 32768), "PNG")

    assert upload_and_open_image(employee_client, content, "scan.png").getpixel((10, 10)) == (
        128,
        128,
        128,
    )


def test_gif_keeps_its_animation(employee_client):
    assert upload_and_open_image(employee_client, create_gif_content(), "wave.gif").n_frames == 3


@pytest.mark.parametrize(
    ("content", "name", "expected_kind", "expected_name"),
    [
        (PDF_CONTENT, "invoice.pdf", "pdf", "invoice.pdf"),
        (PDF_CONTENT + b"\0" * 4096, "padded.pdf", "pdf", "padded.pdf"),
        (PDF_CONTENT, "invoice", "pdf", "invoice.pdf"),
        (create_photo_content(), "scan.pdf", "photo", "scan.jpg"),
        (b"PK\x03\x04" + PDF_CONTENT, "invoices.zip", "other", "invoices.zip"),
        (b"name,amount\n", "收据.csv", "other", "收据.csv"),
    ],
    ids=["pdf", "padded", "no_extension", "photo_named_pdf", "archive", "csv"],
)
def test_type_is_detected_from_content(
    employee_client, content, name, expected_kind, expected_name
):
    body = upload_file(employee_client, content, name).json()

    assert (body["kind"], body["name"]) == (expected_kind, expected_name)


@pytest.mark.parametrize(
    ("content", "name", "expected_code"),
    [
        (b"", "receipt.jpg", "file_empty"),
        (encode_image(Image.effect_noise((200, 200), 50))[:5000], "receipt.jpg", "file_damaged"),
        (create_gif_content()[:-300] + b"x", "wave.gif", "file_damaged"),
        (PDF_CONTENT[:40], "invoice.pdf", "file_damaged"),
        (b"<html><script></script></html>", "receipt.jpg", "file_type_mismatch"),
        (b"plain text", "invoice.pdf", "file_type_mismatch"),
        (b"\0\0\0\x18ftypheic\0\0\0\0", "IMG_1.HEIC", "file_type_mismatch"),
        (create_png_with_dimensions(20_000, 10_000), "panorama.png", "image_too_large"),
        (create_png_with_dimensions(8_001, 8_000), "panorama.png", "image_too_large"),
    ],
    ids=[
        "empty",
        "truncated_photo",
        "truncated_gif",
        "truncated_pdf",
        "mislabelled_photo",
        "mislabelled_pdf",
        "heic",
        "200_megapixels",
        "above_64_megapixels",
    ],
)
def test_unusable_file_is_refused_and_not_stored(
    employee_client, settings, content, name, expected_code
):
    response = upload_file(employee_client, content, name)

    assert (response.status_code, response.json()["code"]) == (400, expected_code)
    assert not MediaFile.objects.exists()
    assert not settings.MEDIA_ROOT.exists()


@pytest.mark.parametrize(
    ("size_bytes", "expected_status"), [(25 * MEGABYTE, 201), (25 * MEGABYTE + 1, 413)]
)
def test_size_limit_is_25_megabytes(employee_client, size_bytes, expected_status):
    assert (
        upload_file(employee_client, b"x" * size_bytes, "export.csv").status_code == expected_status
    )


def test_oversized_request_is_refused_from_its_header(employee_client):
    response = employee_client.post(
        "/media", b"", content_type="multipart/form-data", CONTENT_LENGTH=str(900 * MEGABYTE)
    )

    assert (response.status_code, response.json()["code"]) == (413, "file_too_large")


def test_name_loses_directories_and_control_characters(employee):
    file = ContentFile(b"text", name="..\\..\\no\0tes\u202e.txt")

    assert store_file(uploader=employee, file=file).name == "notes.txt"


def test_same_content_has_the_same_digest(employee_client):
    upload_file(employee_client, create_photo_content(), "first.jpg")
    upload_file(employee_client, create_photo_content(), "second.jpg")

    assert MediaFile.objects.values("sha256").distinct().count() == 1


@settings(max_examples=60, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(
    image_format=strategies.sampled_from(["JPEG", "PNG", "GIF", "WEBP", "AVIF"]),
    index=strategies.integers(0, 120),
    replacement=strategies.binary(min_size=1, max_size=4),
)
def test_corrupted_image_is_stored_or_refused(employee_client, image_format, index, replacement):
    content = bytearray(encode_image(Image.linear_gradient("L").resize((32, 32)), image_format))
    content[index : index + len(replacement)] = replacement

    assert upload_file(employee_client, bytes(content)).status_code in (201, 400)
