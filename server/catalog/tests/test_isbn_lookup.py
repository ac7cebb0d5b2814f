from unittest.mock import ANY

import pytest

from catalog.tests.support import ISBN, add_editions, add_entry, generate_isbn
from tests.support import get_error, get_field_errors


@pytest.mark.parametrize("isbn", [ISBN, "978-0-8044-2957-3", "080442957x"])
def test_any_form_of_an_isbn_finds_its_entry(owner, isbn):
    add_entry("Matilda", "Roald Dahl", isbn=ISBN, page_count=240, published_year=1988)
    assert owner.send("GET", f"/catalog/isbn/{isbn}").json() == {
        "id": ANY,
        "title": "Matilda",
        "authors": ["Roald Dahl"],
        "isbn": ISBN,
        "page_count": 240,
        "published_year": 1988,
    }


def test_an_edition_that_searches_omit_is_found_by_its_isbn(owner):
    add_editions("Matilda", "Roald Dahl", range(2))
    isbn = generate_isbn(1)
    assert owner.send("GET", f"/catalog/isbn/{isbn}").json()["isbn"] == isbn


def test_an_unknown_isbn_is_not_found(owner):
    assert get_error(owner.send("GET", f"/catalog/isbn/{ISBN}")) == (404, "not_found")


def test_an_isbn_with_a_wrong_checksum_is_refused(owner):
    assert get_field_errors(owner.send("GET", "/catalog/isbn/9780804429574")) == {"isbn": "invalid"}


def test_a_lookup_needs_a_family(newcomer):
    assert get_error(newcomer.send("GET", f"/catalog/isbn/{ISBN}")) == (403, "no_family")
