from io import BytesIO

import pytest
from PIL import ExifTags, Image

from files.tests.samples import build_image
from files.tests.support import list_stored_files, send_image, upload_image
from tests.support import get_error, get_field_errors

ROTATE_90_DEGREES = 6


@pytest.fixture
def cover_path(book_id):
    return f"/books/{book_id}/cover"


def download_image(client, image_id, size="full"):
    response = client.send("GET", f"/images/{image_id}?size={size}", HTTP_ACCEPT="image/*")
    return Image.open(BytesIO(response.getvalue()))


def build_exif(tags):
    exif = Image.Exif()
    exif.update(tags)
    return exif


def test_a_cover_reaches_the_family(owner, member, book_id, cover_path):
    image_id = upload_image(owner, cover_path)
    assert member.get_row("books", book_id)["cover_id"] == image_id
    assert download_image(member, image_id).size == (60, 90)


def test_an_avatar_reaches_the_family(owner, member):
    image_id = upload_image(member, f"/members/{member.member_id}/avatar")
    assert owner.get_row("members", member.member_id)["avatar_id"] == image_id


def test_deleting_a_cover_clears_it(owner, book_id, cover_path):
    upload_image(owner, cover_path)
    owner.send("DELETE", cover_path)
    assert owner.get_row("books", book_id)["cover_id"] is None


def test_deleting_an_avatar_clears_it(owner):
    path = f"/members/{owner.member_id}/avatar"
    upload_image(owner, path)
    owner.send("DELETE", path)
    assert owner.get_row("members", owner.member_id)["avatar_id"] is None


@pytest.mark.parametrize(
    ("size", "expected_dimensions"), [("full", (800, 1_600)), ("thumbnail", (270, 540))]
)
def test_an_image_is_scaled_down(owner, cover_path, size, expected_dimensions):
    image_id = upload_image(owner, cover_path, build_image((1_000, 2_000)))
    assert download_image(owner, image_id, size).size == expected_dimensions


def test_the_rotation_is_applied(owner, cover_path):
    exif = build_exif({ExifTags.Base.Orientation: ROTATE_90_DEGREES})
    image_id = upload_image(owner, cover_path, build_image((90, 60), exif=exif))
    assert download_image(owner, image_id).size == (60, 90)


def test_the_metadata_is_stripped(owner, cover_path):
    exif = build_exif({ExifTags.IFD.GPSInfo: {ExifTags.GPS.GPSLatitudeRef: "N"}})
    image_id = upload_image(owner, cover_path, build_image(exif=exif, comment="At home"))
    assert download_image(owner, image_id).info.keys().isdisjoint({"exif", "comment"})


def test_transparency_becomes_white(owner, cover_path):
    content = build_image(image_format="PNG", mode="RGBA", color=(0, 0, 0, 0))
    image = download_image(owner, upload_image(owner, cover_path, content))
    assert image.getpixel((0, 0)) == (255, 255, 255)


def test_a_repeated_upload_stores_nothing_more(owner, cover_path):
    image_id = upload_image(owner, cover_path)
    assert send_image(owner, cover_path, image_id=image_id).status_code == 204
    assert len(list_stored_files()) == 2


def test_another_images_id_is_invalid(owner, outsider, cover_path):
    image_id = upload_image(outsider, f"/members/{outsider.member_id}/avatar")
    response = send_image(owner, cover_path, image_id=image_id)
    assert get_field_errors(response) == {"image_id": "invalid"}


@pytest.mark.parametrize(
    ("build_content", "expected_error"),
    [
        (lambda: b"<svg/>", (415, "unsupported_file_type")),
        (lambda: build_image((600, 900))[:-2_000], (422, "file_damaged")),
        (lambda: build_image((8_000, 7_000), "PNG", "1", 0), (413, "image_too_large")),
        (lambda: bytes(20 * 1024 * 1024 + 1), (413, "image_too_large")),
    ],
)
def test_a_refused_image_leaves_the_cover(
    owner, book_id, cover_path, build_content, expected_error
):
    image_id = upload_image(owner, cover_path)
    assert get_error(send_image(owner, cover_path, build_content())) == expected_error
    assert owner.get_row("books", book_id)["cover_id"] == image_id
