from hashlib import sha256
from urllib.parse import urlencode

import pytest
from django.test import Client

from dictionary.offline_file import encode_offline_file
from dictionary.tests.epubs import build_archive
from tests.support import assert_success, generate_id, get_error

pytestmark = pytest.mark.usefixtures("loaded_dictionary")

CONTAINER = '<container><rootfiles><rootfile full-path="book.opf"/></rootfiles></container>'


@pytest.fixture(autouse=True)
def temporary_media_root(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path


def upload_chapter(user, markup):
    members = {"META-INF/container.xml": CONTAINER, "book.opf": "<package/>", "1.xhtml": markup}
    content = build_archive(members).read()
    query = {
        "upload_id": generate_id(),
        "member_id": user.member_id,
        "offset": 0,
        "size_bytes": len(content),
        "sha256": sha256(content).hexdigest(),
        "file_name": "book.epub",
        "kind": "epub",
    }
    response = Client().post(
        f"/books/{user.create_book()}/files?{urlencode(query)}",
        content,
        content_type="application/octet-stream",
        headers={"Authorization": f"Bearer {user.access_token}"},
    )
    assert_success(response)
    return query["upload_id"]


@pytest.mark.parametrize(
    ("markup", "expected_forms"),
    [
        ("<p>去<ruby>银<rt>yin</rt></ruby><b>行</b>。</p>", ["去", "银", "行", "银行"]),
        ("<p>“M&#173;ice” don&#8217;t</p>", ["mice", "don't", "don"]),
        ("<p>…</p>", []),
    ],
)
def test_the_file_has_the_online_entries_of_the_words_in_the_book(
    owner, member, markup, expected_forms
):
    file_id = upload_chapter(owner, markup)
    entries = member.send("POST", "/dictionary/lookup", {"forms": expected_forms}).json()["entries"]

    response = member.send("GET", f"/files/{file_id}/dictionary")

    assert response.content == encode_offline_file(entries)


def test_the_file_of_another_family_is_not_found(owner, outsider):
    file_id = upload_chapter(owner, "<p>whale</p>")
    assert get_error(outsider.send("GET", f"/files/{file_id}/dictionary")) == (404, "not_found")
