"""Writes entries, and keeps the search index consistent with them."""

from collections import defaultdict
from collections.abc import Iterable
from typing import Any

from django.db import connection, transaction
from django.db.models import Count, Window
from django.db.models.functions import RowNumber

from catalog.models import CatalogEntry, CatalogWord
from catalog.records import CatalogRecord
from catalog.text import build_terms, build_title_key, build_work_key, collect_words, is_cjk

WRITE_LOCK_NAME = "catalog_write"
# The first entry of a work in this order is the one that searches return.
EDITION_ORDER = ("-is_starter", "isbn")


def build_entry_key(record: CatalogRecord) -> str:
    return record.isbn or build_work_key(record.title, record.authors)


@transaction.atomic
def save_records(*, records: Iterable[CatalogRecord], is_starter: bool) -> int:
    """Add or replace an entry for each record, and return the number of entries written.

    Among records with one key the last wins. An import never replaces a starter entry.
    """
    _lock_catalog()
    records_by_key = {build_entry_key(record): record for record in records}
    outdated_keys = []
    work_keys = set()
    for entry in CatalogEntry.objects.filter(key__in=records_by_key).defer("terms"):
        is_current = entry.is_starter == is_starter and (
            _build_record(entry) == records_by_key[entry.key]
        )
        if is_current or (entry.is_starter and not is_starter):
            del records_by_key[entry.key]
        else:
            outdated_keys.append(entry.key)
            work_keys.add(entry.work_key)

    CatalogEntry.objects.filter(key__in=outdated_keys).delete()
    work_keys |= _insert_records(list(records_by_key.values()), is_starter=is_starter)
    _recount_editions(work_keys)
    return len(records_by_key)


@transaction.atomic
def replace_starter_entries(*, records: list[CatalogRecord]) -> int:
    """Return the number of entries that were written or deleted."""
    written_count = save_records(records=records, is_starter=True)
    current_keys = [build_entry_key(record) for record in records]
    removed_entries = CatalogEntry.objects.filter(is_starter=True).exclude(key__in=current_keys)
    work_keys = set(removed_entries.values_list("work_key", flat=True))
    deleted_count, _ = removed_entries.delete()
    _recount_editions(work_keys)
    return written_count + deleted_count


def optimize_indexes() -> None:
    """Merge the GIN pending lists, which every search would scan, and update the statistics."""
    with connection.cursor() as cursor:
        for name in ("catalog_starter_terms", "catalog_popular_terms", "catalog_terms"):
            cursor.execute("SELECT gin_clean_pending_list(%s::regclass)", [name])
        cursor.execute(f"ANALYZE {CatalogEntry._meta.db_table}, {CatalogWord._meta.db_table}")


def _lock_catalog() -> None:
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_advisory_xact_lock(hashtext(%s))", [WRITE_LOCK_NAME])


def _build_record(entry: CatalogEntry) -> CatalogRecord:
    return CatalogRecord(
        entry.title, tuple(entry.authors), entry.isbn, entry.page_count, entry.published_year
    )


def _insert_records(records: list[CatalogRecord], *, is_starter: bool) -> set[str]:
    """Insert each record as a work's only edition, and return the keys of their works."""
    rows: list[dict[str, Any]] = []
    all_words: set[str] = set()
    for record in records:
        words = collect_words(record.title, record.authors)
        all_words |= words
        rows.append(
            {
                "key": build_entry_key(record),
                "title": record.title,
                "authors": list(record.authors),
                "isbn": record.isbn,
                "page_count": record.page_count,
                "published_year": record.published_year,
                "is_starter": is_starter,
                "work_key": build_work_key(record.title, record.authors),
                "edition_count": 1,
                "title_key": build_title_key(record.title),
                "terms": _format_term_array(build_terms(words)),
            }
        )
    if rows:
        _copy_entry_rows(rows)
    _insert_words([word for word in all_words if not is_cjk(word)])
    return {row["work_key"] for row in rows}


def _format_term_array(terms: list[str]) -> str:
    """Terms hold no quotes or backslashes, so the driver's slow escaping can be skipped."""
    return "{" + ",".join([f'"{term}"' for term in terms]) + "}"


def _insert_words(words: list[str]) -> None:
    """`bulk_create` takes several times as long, since it builds a model instance per word."""
    with connection.cursor() as cursor:
        cursor.execute(
            f"INSERT INTO {CatalogWord._meta.db_table} (text)"
            " SELECT unnest(%s::text[]) ON CONFLICT DO NOTHING",
            [_format_term_array(words)],
        )


def _copy_entry_rows(rows: list[dict[str, Any]]) -> None:
    """The ORM has no COPY. Each row maps the same column names, in the same order, to values."""
    statement = f"COPY {CatalogEntry._meta.db_table} ({', '.join(rows[0])}) FROM STDIN"
    with connection.cursor() as cursor, cursor.copy(statement) as copy:
        for row in rows:
            copy.write_row(list(row.values()))


def _recount_editions(work_keys: set[str]) -> None:
    editions = CatalogEntry.objects.filter(work_key__in=work_keys).values_list(
        "id",
        "edition_count",
        Window(RowNumber(), partition_by="work_key", order_by=EDITION_ORDER),
        Window(Count("id"), partition_by="work_key"),
    )
    ids_by_count: dict[int, list[int]] = defaultdict(list)
    for entry_id, stored_count, row_number, work_entry_count in editions:
        edition_count = work_entry_count if row_number == 1 else 0
        if edition_count != stored_count:
            ids_by_count[edition_count].append(entry_id)
    for edition_count, entry_ids in ids_by_count.items():
        CatalogEntry.objects.filter(id__in=entry_ids).update(edition_count=edition_count)
