import gzip
import json
from io import StringIO

import pytest
from django.core.management import CommandError, call_command

from catalog.models import CatalogEntry
from catalog.tests.support import (
    ISBN,
    OTHER_ISBN,
    add_entry,
    format_dump_line,
    generate_isbn,
    search_entries,
    search_titles,
)

pytestmark = pytest.mark.django_db

CLEAN_CONTENT = f'{{"title": "Matilda", "isbn": "{ISBN}"}}\n{{"title": "西游记"}}\n'.encode()


def format_json_lines(*documents):
    return "\n".join(map(json.dumps, documents)).encode()


def list_values(field_name):
    return list(CatalogEntry.objects.order_by("id").values_list(field_name, flat=True))


@pytest.fixture
def run_import(tmp_path):
    def import_content(content, authors_content=None):
        path = tmp_path / "books"
        path.write_bytes(content)
        arguments = [path]
        if authors_content:
            (tmp_path / "authors").write_bytes(authors_content)
            arguments.append(f"--authors={tmp_path / 'authors'}")
        output = StringIO()
        call_command("import_catalog", *arguments, stdout=output)
        return output.getvalue()

    return import_content


@pytest.mark.parametrize(
    "content",
    [
        CLEAN_CONTENT,
        gzip.compress(CLEAN_CONTENT),
        b"\xef\xbb\xbf" + CLEAN_CONTENT,
        CLEAN_CONTENT.replace(b"\n", b"\r\n"),
        b"\n" + CLEAN_CONTENT.replace(b"\n", b"\n \n"),
        CLEAN_CONTENT.rstrip(),
    ],
    ids=["clean", "gzip", "bom", "crlf", "empty_lines", "no_final_newline"],
)
def test_every_form_of_a_file_gives_the_same_result(run_import, content):
    assert "2 lines read, 0 skipped" in run_import(content)
    assert list_values("title") == ["Matilda", "西游记"]


def test_an_edition_gets_its_authors_from_the_authors_dump(run_import):
    authors = [
        format_dump_line("author", key="/authors/OL1A", name="Quentin Blake"),
        format_dump_line("author", key="/authors/OL2A", name="Roald Dahl"),
    ]
    references = [{"key": f"/authors/OL{number}A"} for number in (2, 404, 1)]
    edition = format_dump_line("edition", title="Matilda", authors=references)

    run_import(edition.encode(), gzip.compress("\n".join(authors).encode()))

    assert list_values("authors") == [["Roald Dahl", "Quentin Blake"]]


def test_unusable_lines_are_counted_and_the_others_imported(run_import):
    output = run_import(b'not json\n{"title": "Caf\xe9"}\n{"authors": []}\n' + CLEAN_CONTENT)
    assert "5 lines read, 3 skipped" in output
    assert list_values("title") == ["Matilda", "西游记"]


def test_special_characters_are_stored_as_text(run_import):
    text = 'NULL, {"a\\b"} \\N %s'
    run_import(format_json_lines({"title": text, "authors": [text, "null"]}))
    assert (list_values("title"), list_values("authors")) == ([text], [[text, "null"]])


def test_a_repeated_import_changes_nothing(run_import):
    run_import(CLEAN_CONTENT)
    rows_before = list(CatalogEntry.objects.order_by("id").values())
    assert "added or changed: 0" in run_import(CLEAN_CONTENT)
    assert list(CatalogEntry.objects.order_by("id").values()) == rows_before


def test_an_import_replaces_the_entry_with_the_same_isbn(run_import):
    run_import(format_json_lines({"title": "Mathilda", "isbn": ISBN}))
    run_import(format_json_lines({"title": "Matilda", "isbn": ISBN}))
    assert list_values("title") == ["Matilda"]


def test_a_work_stays_searchable_when_its_listed_edition_is_retitled(run_import, owner):
    add_entry("Holes", isbn=OTHER_ISBN)
    add_entry("Holes", isbn=ISBN)
    run_import(format_json_lines({"title": "Matilda", "isbn": OTHER_ISBN}))
    assert [entry["isbn"] for entry in search_entries(owner, "holes")] == [ISBN]


def test_an_import_keeps_a_starter_entry(run_import):
    add_entry("Matilda", isbn=ISBN, is_starter=True)
    run_import(format_json_lines({"title": "MATILDA (PB)", "isbn": ISBN}))
    assert list_values("title") == ["Matilda"]


def test_editions_in_different_batches_form_one_work(run_import, owner, monkeypatch):
    monkeypatch.setattr("catalog.importing.BATCH_SIZE", 2)
    run_import(format_json_lines(*({"title": "Holes", "isbn": generate_isbn(n)} for n in range(5))))
    assert CatalogEntry.objects.count() == 5
    assert search_titles(owner, "holes") == ["Holes"]


def test_progress_is_reported_during_the_import(run_import, monkeypatch):
    monkeypatch.setattr("catalog.line_reader.PROGRESS_LINE_INTERVAL", 1)
    assert run_import(CLEAN_CONTENT).startswith("books: 1 lines read, 0 skipped\n")


def test_a_truncated_gzip_file_is_an_error(run_import):
    with pytest.raises(CommandError, match="truncated"):
        run_import(gzip.compress(CLEAN_CONTENT)[:-12])


def test_a_file_in_another_format_is_an_error(run_import):
    with pytest.raises(CommandError, match="has no Open Library edition"):
        run_import(b"title,authors\nMatilda,Roald Dahl\n")


def test_a_missing_file_is_an_error(tmp_path):
    with pytest.raises(CommandError, match="is not a file"):
        call_command("import_catalog", tmp_path / "missing")
