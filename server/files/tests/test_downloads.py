import hashlib
from datetime import timedelta

import pytest

from accounts.models import AuthSession
from files.tests.samples import build_epub, build_id3_tag, build_mp3
from files.tests.support import upload_file
from tests.support import get_error

CONTENT = build_id3_tag("Title") + build_mp3()
SIZE = len(CONTENT)
ETAG = f'"{hashlib.sha256(CONTENT).hexdigest()}"'


@pytest.fixture
def path(owner, book_id):
    return f"/files/{upload_file(owner, book_id, CONTENT)}"


@pytest.fixture
def signed_path(member, path):
    return member.send("POST", f"{path}/url").json()["path"]


def test_a_member_downloads_the_whole_file(member, path):
    response = member.send("GET", path, HTTP_ACCEPT="audio/*")
    assert (response.status_code, response.getvalue()) == (200, CONTENT)
    assert (response["Content-Type"], response["Accept-Ranges"]) == ("audio/mpeg", "bytes")


def test_an_epub_has_its_media_type(owner, book_id):
    file_id = upload_file(owner, book_id, build_epub(), kind="epub")
    assert owner.send("GET", f"/files/{file_id}")["Content-Type"] == "application/epub+zip"


def test_a_range_gets_partial_content(owner, path):
    response = owner.send("GET", path, HTTP_RANGE="bytes=10-19")
    assert (response.status_code, response.getvalue()) == (206, CONTENT[10:20])
    assert (response["Content-Range"], response["Content-Length"]) == (f"bytes 10-19/{SIZE}", "10")


def test_a_range_beyond_the_end_reports_the_size(owner, path):
    response = owner.send("GET", path, HTTP_RANGE=f"bytes={SIZE}-")
    assert get_error(response) == (416, "range_not_satisfiable")
    assert response["Content-Range"] == f"bytes */{SIZE}"


@pytest.mark.parametrize(
    ("if_range", "expected_status"),
    [(ETAG, 206), (f"W/{ETAG}", 200), ('"other"', 200), ("Sun, 10 Mar 2024 12:00:00 GMT", 200)],
)
def test_if_range_needs_the_strong_etag(owner, path, if_range, expected_status):
    response = owner.send("GET", path, HTTP_RANGE="bytes=10-", HTTP_IF_RANGE=if_range)
    assert response.status_code == expected_status


def test_a_matching_etag_is_not_modified(owner, path):
    assert owner.send("GET", path, HTTP_IF_NONE_MATCH=ETAG).status_code == 304


def test_head_describes_the_whole_file(owner, path):
    response = owner.send("HEAD", path, HTTP_RANGE="bytes=10-19")
    assert (response.status_code, response.content) == (200, b"")
    assert (response["Content-Length"], response["ETag"]) == (str(SIZE), ETAG)


def test_a_signed_url_needs_no_token(anonymous, signed_path):
    assert anonymous.send("GET", signed_path).getvalue() == CONTENT


def test_a_signature_opens_no_other_file(anonymous, owner, book_id, path, signed_path):
    other_path = signed_path.replace(path, f"/files/{upload_file(owner, book_id)}")
    assert get_error(anonymous.send("GET", other_path)) == (401, "not_authenticated")


def test_a_signature_does_not_authorize_a_deletion(anonymous, member, signed_path):
    response = anonymous.send("DELETE", f"{signed_path}&member_id={member.member_id}")
    assert get_error(response) == (401, "not_authenticated")


def test_a_signed_url_expires(monkeypatch, anonymous, signed_path):
    monkeypatch.setattr("files.signed_urls.SIGNED_URL_LIFETIME", timedelta(seconds=-1))
    assert get_error(anonymous.send("GET", signed_path)) == (401, "not_authenticated")


def test_a_signed_url_ends_with_its_session(anonymous, signed_path):
    AuthSession.objects.filter(account__display_name="Mateo").delete()
    assert get_error(anonymous.send("GET", signed_path)) == (401, "not_authenticated")


def test_a_signed_url_ends_with_the_membership(anonymous, owner, member, signed_path):
    owner.remove_member(member)
    assert get_error(anonymous.send("GET", signed_path)) == (403, "no_family")
