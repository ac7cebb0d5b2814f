import json
from dataclasses import asdict
from uuid import uuid4

import pytest
from hypothesis import given, seed, settings
from hypothesis import strategies as st

from books.serializers import BookCreateRequestSerializer
from catalog.parsers import parse_author_line, parse_edition_line
from catalog.records import CatalogRecord
from catalog.tests.support import ISBN, OTHER_ISBN, format_dump_line, generate_isbn

SEED = 20240310
PROPERTY_SETTINGS = settings(max_examples=200, deadline=None, database=None)

NAMES = st.from_regex(r"[A-Zé西\"\\][a-z游]{0,9}( [A-Z][a-z]{1,9})?", fullmatch=True)
ISBNS = st.integers(0, 10**9 - 1).map(generate_isbn)
LONG_TEXT = st.text(min_size=1).map(lambda text: text * 400)
SCALARS = st.none() | st.booleans() | st.integers() | st.floats() | st.text() | LONG_TEXT | ISBNS
VALUES = SCALARS | st.lists(SCALARS | st.fixed_dictionaries({"key": SCALARS}), max_size=12)
FIELD_NAMES = (
    "subtitle",
    "authors",
    "isbn",
    "isbn_10",
    "isbn_13",
    "page_count",
    "number_of_pages",
    "published_year",
    "publish_date",
)
DOCUMENTS = st.fixed_dictionaries(
    {"title": st.text() | LONG_TEXT}, optional=dict.fromkeys(FIELD_NAMES, VALUES)
)
RECORDS = st.builds(
    CatalogRecord,
    title=NAMES,
    authors=st.lists(NAMES, max_size=10, unique=True).map(tuple),
    isbn=st.none() | ISBNS,
    page_count=st.none() | st.integers(1, 20_000),
    published_year=st.none() | st.integers(1000, 2099),
)


def list_book_errors(record):
    body = asdict(record) | {"id": uuid4(), "member_id": uuid4(), "authors": list(record.authors)}
    serializer = BookCreateRequestSerializer(data=body)
    serializer.is_valid()
    return list(serializer.errors)


def parse_dump_records(**document):
    return parse_edition_line(format_dump_line("edition", **document)).records


@seed(SEED)
@PROPERTY_SETTINGS
@given(record=RECORDS)
def test_a_valid_json_line_is_parsed_unchanged(record):
    assert parse_edition_line(json.dumps(asdict(record))).records == (record,)


@seed(SEED)
@PROPERTY_SETTINGS
@given(document=DOCUMENTS, is_dump=st.booleans())
def test_any_document_is_skipped_or_fits_a_book(document, is_dump):
    line = format_dump_line("edition", **document) if is_dump else json.dumps(document)
    edition = parse_edition_line(line)
    for record in edition.records if edition else ():
        assert list_book_errors(record) == []


@seed(SEED)
@PROPERTY_SETTINGS
@given(title=NAMES, data=st.data())
def test_a_truncated_dump_line_is_skipped(title, data):
    line = format_dump_line("edition", title=title)
    assert parse_edition_line(line[: data.draw(st.integers(0, len(line) - 1))]) is None


@seed(SEED)
@PROPERTY_SETTINGS
@given(name=VALUES)
def test_any_author_is_skipped_or_fits_a_book(name):
    author = parse_author_line(format_dump_line("author", key="/authors/OL1A", name=name))
    assert author is None or list_book_errors(CatalogRecord("Matilda", (author[1],))) == []


def test_an_edition_has_one_record_per_distinct_valid_isbn():
    records = parse_dump_records(
        title="Matilda", isbn_13=[ISBN, "9780000000000"], isbn_10=["080442957X", "0306406152"]
    )
    assert [record.isbn for record in records] == [ISBN, OTHER_ISBN]


def test_a_subtitle_follows_the_title():
    [record] = parse_dump_records(title="Boy :", subtitle="Tales of Childhood")
    assert record.title == "Boy: Tales of Childhood"


@pytest.mark.parametrize(
    ("publish_date", "expected_year"),
    [
        ("March 4, 2001", 2001),
        ("c1993", 1993),
        ("1988-10-01", 1988),
        ("19uu", None),
        ("9999", None),
    ],
)
def test_the_year_is_read_from_free_text(publish_date, expected_year):
    [record] = parse_dump_records(title="Matilda", publish_date=publish_date)
    assert record.published_year == expected_year


@pytest.mark.parametrize(
    "line", ["title,authors", "[]", '{"title": " "}', format_dump_line("work", title="Matilda")]
)
def test_a_line_that_is_not_a_titled_edition_is_skipped(line):
    assert parse_edition_line(line) is None
