"""Imports editions in batches. Author names wait in a temporary table, not in memory."""

from collections.abc import Iterable
from dataclasses import replace
from itertools import islice

from django.db import connection

from catalog.parsers import ParsedEdition
from catalog.records import CatalogRecord, clean_authors
from catalog.services import optimize_indexes, save_records

BATCH_SIZE = 5_000


def import_editions(
    *, editions: Iterable[ParsedEdition], authors: Iterable[tuple[str, str]]
) -> int:
    """Commit each batch on its own, and return the number of entries written."""
    _create_author_table(authors)
    written_count = 0
    remaining_editions = iter(editions)
    while batch := list(islice(remaining_editions, BATCH_SIZE)):
        written_count += save_records(records=_resolve_authors(batch), is_starter=False)
    optimize_indexes()
    return written_count


def _create_author_table(authors: Iterable[tuple[str, str]]) -> None:
    with connection.cursor() as cursor:
        cursor.execute("DROP TABLE IF EXISTS pg_temp.imported_author")
        cursor.execute('CREATE TEMPORARY TABLE imported_author (key text COLLATE "C", name text)')
        with cursor.copy("COPY imported_author FROM STDIN") as copy:
            for author in authors:
                copy.write_row(author)
        cursor.execute("CREATE INDEX ON imported_author (key)")
        cursor.execute("ANALYZE imported_author")


def _resolve_authors(editions: list[ParsedEdition]) -> list[CatalogRecord]:
    author_keys = [key for edition in editions for key in edition.author_keys]
    with connection.cursor() as cursor:
        cursor.execute("SELECT key, name FROM imported_author WHERE key = ANY(%s)", [author_keys])
        names_by_key = dict(cursor.fetchall())

    records: list[CatalogRecord] = []
    for edition in editions:
        names = clean_authors([names_by_key.get(key) for key in edition.author_keys])
        records.extend(
            replace(record, authors=names) if names else record for record in edition.records
        )
    return records
