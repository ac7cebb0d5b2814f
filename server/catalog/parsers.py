"""Parses one line of each import format. An unusable line gives None."""

import re
from dataclasses import dataclass, replace
from typing import Any

import orjson

from catalog.records import (
    CatalogRecord,
    clean_author,
    clean_authors,
    clean_isbn,
    clean_page_count,
    clean_title,
    clean_year,
    wrap_in_list,
)

# Type, key, revision, modification time and JSON document.
DUMP_COLUMN_COUNT = 5
AUTHOR_KEY_PATTERN = re.compile(r"/authors/OL[0-9]{1,20}A")


@dataclass(frozen=True)
class ParsedEdition:
    # One record per ISBN.
    records: tuple[CatalogRecord, ...]
    # Open Library keys. The names that they resolve to replace the records' authors.
    author_keys: tuple[str, ...] = ()


def parse_edition_line(line: str) -> ParsedEdition | None:
    """Parse a line of JSON Lines, or of an Open Library editions dump."""
    return _parse_dump_edition(line) if line.startswith("/") else _parse_json_edition(line)


def parse_author_line(line: str) -> tuple[str, str] | None:
    """Return the key and the name in a line of an Open Library authors dump."""
    document = _parse_dump_document(line, expected_type="/type/author")
    key = _get_author_key(document)
    name = clean_author(document.get("name")) or clean_author(document.get("personal_name"))
    return (key, name) if key and name else None


def _parse_json_edition(line: str) -> ParsedEdition | None:
    document = _parse_json_object(line)
    title = clean_title(document.get("title"))
    if not title:
        return None
    record = CatalogRecord(
        title=title,
        authors=clean_authors(document.get("authors")),
        isbn=clean_isbn(document.get("isbn") or document.get("isbn13")),
        page_count=clean_page_count(document.get("page_count")),
        published_year=clean_year(document.get("published_year")),
    )
    return ParsedEdition((record,))


def _parse_dump_edition(line: str) -> ParsedEdition | None:
    document = _parse_dump_document(line, expected_type="/type/edition")
    title = clean_title(document.get("title"))
    if not title:
        return None
    if subtitle := clean_title(document.get("subtitle")):
        title = clean_title(f"{title.rstrip(' :')}: {subtitle}")
    record = CatalogRecord(
        title=title,
        page_count=clean_page_count(document.get("number_of_pages")),
        published_year=clean_year(document.get("publish_date")),
    )
    isbn_values = wrap_in_list(document.get("isbn_13")) + wrap_in_list(document.get("isbn_10"))
    isbns = dict.fromkeys(filter(None, map(clean_isbn, isbn_values)))
    author_keys = filter(None, map(_get_author_key, wrap_in_list(document.get("authors"))))
    return ParsedEdition(
        records=tuple(replace(record, isbn=isbn) for isbn in isbns) or (record,),
        author_keys=tuple(author_keys),
    )


def _get_author_key(reference: object) -> str | None:
    """`reference` is a key, or an object that has one."""
    key = reference.get("key") if isinstance(reference, dict) else reference
    return key if isinstance(key, str) and AUTHOR_KEY_PATTERN.fullmatch(key) else None


def _parse_dump_document(line: str, *, expected_type: str) -> dict[str, Any]:
    columns = line.split("\t", DUMP_COLUMN_COUNT - 1)
    if len(columns) != DUMP_COLUMN_COUNT or columns[0] != expected_type:
        return {}
    return _parse_json_object(columns[-1])


def _parse_json_object(text: str) -> dict[str, Any]:
    try:
        document = orjson.loads(text)
    except orjson.JSONDecodeError:
        return {}
    return document if isinstance(document, dict) else {}
