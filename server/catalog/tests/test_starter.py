from io import StringIO

import pytest
from django.core.management import call_command

from catalog.models import CatalogEntry
from catalog.parsers import parse_edition_line
from catalog.starter import STARTER_PATH, read_starter_records
from catalog.tests.support import add_entry, search_entries, search_titles
from catalog.text import build_work_key


def load_catalog():
    output = StringIO()
    call_command("load_catalog", stdout=output)
    return output.getvalue()


def test_the_starter_catalog_has_at_least_500_works():
    records = read_starter_records()
    assert len({build_work_key(record.title, record.authors) for record in records}) >= 500


def test_the_import_rules_leave_every_starter_entry_unchanged():
    lines = STARTER_PATH.read_text(encoding="utf-8").splitlines()
    assert [parse_edition_line(line).records[0] for line in lines] == read_starter_records()


def test_a_starter_isbn_finds_its_book(owner):
    load_catalog()
    assert owner.send("GET", "/catalog/isbn/9780394800165").json()["title"] == "Green Eggs and Ham"


@pytest.mark.django_db
def test_a_second_load_changes_nothing():
    load_catalog()
    assert load_catalog().endswith(" 0 changed\n")


def test_a_load_deletes_former_starter_entries_but_not_imported_ones(owner):
    add_entry("Zymurgy for Starters", is_starter=True)
    add_entry("Zymurgy for Importers")
    load_catalog()
    assert search_titles(owner, "zymurgy") == ["Zymurgy for Importers"]


def test_a_load_replaces_an_imported_entry_with_a_starter_isbn(owner):
    add_entry("GREEN EGGS & HAM (HB)", isbn="9780394800165")
    load_catalog()
    assert [entry["authors"] for entry in search_entries(owner, "green eggs")] == [["Dr. Seuss"]]
    assert CatalogEntry.objects.count() == len(read_starter_records())
