import base64
import hashlib
import re

import pytest

from reviews.tests.support import create_review, publish_item, send_revoke

MARKUP = '"><script>alert(1)</script>'


@pytest.fixture
def share_id(owner, book_id):
    return publish_item(owner, create_review(owner, book_id, text="First line\nSecond line"))


@pytest.mark.parametrize("accept", ["text/html,application/xml;q=0.9,*/*;q=0.8", "*/*", "image/*"])
def test_a_client_that_does_not_ask_for_json_gets_the_page(client, share_id, accept):
    page = client.get(f"/public/{share_id}", headers={"Accept": accept}).text
    assert 'dir="auto">First line\nSecond line</blockquote>' in page


def test_the_page_takes_one_query(client, share_id, django_assert_num_queries):
    with django_assert_num_queries(1):
        client.get(f"/public/{share_id}")


def test_the_page_is_neither_cached_nor_indexed(client, share_id):
    response = client.get(f"/public/{share_id}")
    assert (response["Cache-Control"], response["X-Robots-Tag"]) == ("no-store", "noindex")


def test_the_page_has_link_preview_tags(client, share_id):
    assert (
        'property="og:title" content="Matilda · Olivia"' in client.get(f"/public/{share_id}").text
    )


def test_the_only_link_opens_the_app(client, share_id):
    urls = re.findall(r'(?:href|src)="(.*?)"', client.get(f"/public/{share_id}").text)
    assert urls == [f"hearthleaf://public/{share_id}?server=http%3A%2F%2Ftestserver"]


def test_the_policy_allows_only_the_pages_stylesheet(client, share_id):
    response = client.get(f"/public/{share_id}")
    [stylesheet] = re.findall(r"<style>(.*)</style>", response.text, re.DOTALL)
    digest = base64.b64encode(hashlib.sha256(stylesheet.encode()).digest()).decode()
    expected_prefix = f"default-src 'none'; style-src 'sha256-{digest}';"
    assert response["Content-Security-Policy"].startswith(expected_prefix)


def test_markup_in_any_field_stays_text(client, owner):
    owner.send_member_update(display_name=MARKUP)
    review_id = create_review(owner, owner.create_book(title=MARKUP), text=MARKUP)
    page = client.get(f"/public/{publish_item(owner, review_id)}").text
    assert "<script" not in page
    assert "&quot;&gt;&lt;script&gt;" in page


@pytest.mark.parametrize(
    ("accept_language", "expected_heading"),
    [
        ("", "No longer shared"),
        ("fr, zh-CN;q=0.8, en;q=0.5", "已不再分享"),
        ("zh;q=0.5, en-GB", "No longer shared"),
    ],
)
def test_a_revoked_page_says_so_in_the_preferred_language(
    client, owner, share_id, accept_language, expected_heading
):
    send_revoke(owner, share_id)
    response = client.get(f"/public/{share_id}", headers={"Accept-Language": accept_language})
    assert response.status_code == 404
    assert f"<h1>{expected_heading}</h1>" in response.text
