from io import BytesIO

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from core.errors import HTTP_STATUS_BY_ERROR_CODE, ApiError
from files.formats.audio import inspect_audio
from files.formats.epub import validate_epub
from files.formats.images import encode_image
from files.models import MEGABYTE
from files.tests.samples import (
    build_encrypted_epub,
    build_epub,
    build_id3_tag,
    build_image,
    build_mp3,
    build_mp4,
    build_zip,
)
from files.tests.support import Upload, list_stored_files, upload_file
from tests.support import get_error

AES = "http://www.w3.org/2001/04/xmlenc#aes128-cbc"
UNSUPPORTED = (415, "unsupported_file_type")
DAMAGED = (422, "file_damaged")
DRM = (422, "drm_protected")
BOMB = (422, "archive_bomb")

REFUSED_FILES = {
    "a PDF": ("epub", b"%PDF-1.7 and its pages", UNSUPPORTED),
    "a ZIP that is not an EPUB": ("epub", build_zip({"word/document.xml": "<a/>"}), UNSUPPORTED),
    "an MP3 as an EPUB": ("epub", build_mp3(), UNSUPPORTED),
    "an EPUB as audio": ("audio", build_epub(), UNSUPPORTED),
    "a WAV": ("audio", b"RIFF\0\0\0\0WAVEfmt ", UNSUPPORTED),
    "UTF-16 text": ("audio", "Once upon a time".encode("utf-16"), UNSUPPORTED),
    "a video": ("audio", build_mp4([b"avc1", b"mp4a"]), UNSUPPORTED),
    "an empty file": ("audio", b"", DAMAGED),
    "a truncated EPUB": ("epub", build_epub()[:-40], DAMAGED),
    "an EPUB without a package": ("epub", build_epub({"META-INF/container.xml": "<a/>"}), DAMAGED),
    "a truncated M4A": ("audio", build_mp4()[:-40], DAMAGED),
    "an ID3 tag without audio": ("audio", build_id3_tag("Title") + bytes(5_000), DAMAGED),
    "an encrypted EPUB": ("epub", build_encrypted_epub(AES), DRM),
    "an encrypted M4A": ("audio", build_mp4([b"drms"]), DRM),
    "a huge expansion": ("epub", build_epub({"zeros": bytes(20 * MEGABYTE)}), BOMB),
}


@pytest.mark.parametrize("name", REFUSED_FILES)
def test_a_refusal_names_its_cause(owner, book_id, name):
    kind, content, expected_error = REFUSED_FILES[name]
    assert get_error(Upload(owner, book_id, content, kind=kind).send_chunk()) == expected_error


def test_too_many_entries_are_an_archive_bomb(monkeypatch, owner, book_id):
    monkeypatch.setattr("files.formats.epub.MAX_ENTRY_COUNT", 3)
    assert get_error(Upload(owner, book_id, build_epub(), kind="epub").send_chunk()) == BOMB


def test_a_wrong_hash_is_refused(owner, book_id):
    response = Upload(owner, book_id, build_mp3(), sha256="0" * 64).send_chunk()
    assert get_error(response) == (422, "checksum_mismatch")


def test_a_wrong_type_is_refused_at_the_first_chunk(owner, book_id):
    response = Upload(owner, book_id, b"%PDF-1.7" * 1_000, kind="epub").send_chunk(0, 100)
    assert response.json()["message"] == "Only EPUB, MP3, M4A"


@pytest.mark.parametrize(("kind", "max_megabytes"), [("epub", 100), ("narration", 500)])
def test_an_oversized_file_is_refused_before_any_content(owner, book_id, kind, max_megabytes):
    upload = Upload(owner, book_id, b"", kind=kind, size_bytes=max_megabytes * MEGABYTE + 1)
    assert get_error(upload.send_chunk()) == (413, "file_too_large")


@pytest.mark.parametrize(
    "algorithm", ["http://www.idpf.org/2008/embedding", "http://ns.adobe.com/pdf/enc#RC"]
)
def test_font_obfuscation_is_accepted(owner, book_id, algorithm):
    upload = Upload(owner, book_id, build_encrypted_epub(algorithm), kind="epub")
    assert upload.send_chunk().json()["is_complete"]


@pytest.mark.parametrize("codecs", [[b"mp4a", b"jpeg"], [b"Opus"]])
def test_chapter_pictures_and_opus_are_accepted(owner, book_id, codecs):
    assert Upload(owner, book_id, build_mp4(codecs)).send_chunk().json()["is_complete"]


@pytest.mark.django_db(transaction=True)
def test_a_refused_epub_leaves_the_previous_one(owner, book_id):
    file_id = upload_file(owner, book_id, build_epub(), kind="epub")
    Upload(owner, book_id, build_encrypted_epub(AES), kind="epub").send_chunk()
    assert [file["id"] for file in owner.get_rows("epub_files")] == [file_id]
    assert len(list_stored_files()) == 1


def get_parse_status(parse, content):
    try:
        parse(content)
    except ApiError as error:
        return HTTP_STATUS_BY_ERROR_CODE[error.code]
    return 200


@st.composite
def alter_content(draw, content):
    altered_content = bytearray(content)
    indexes = st.integers(0, len(content) - 1)
    for index, value in draw(st.lists(st.tuples(indexes, st.integers(0, 255)), max_size=6)):
        altered_content[index] = value
    return BytesIO(altered_content[: draw(st.none() | indexes)])


@settings(derandomize=True, deadline=None, max_examples=300)
@given(data=st.data())
@pytest.mark.parametrize(
    ("content", "parse"),
    [
        (build_encrypted_epub("http://www.idpf.org/2008/embedding"), validate_epub),
        (
            build_id3_tag("Title") + build_mp3(4),
            lambda file: inspect_audio(file, audio_format="mp3"),
        ),
        (build_mp4(), lambda file: inspect_audio(file, audio_format="m4a")),
        (build_image(), encode_image),
        (build_image(image_format="PNG"), encode_image),
    ],
    ids=["epub", "mp3", "m4a", "jpeg", "png"],
)
def test_altered_content_is_accepted_or_refused_but_never_a_fault(content, parse, data):
    assert get_parse_status(parse, data.draw(alter_content(content))) in (200, 413, 415, 422)
