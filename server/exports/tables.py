"""The rows of an export. Columns are listed by name, so no invite code or share id gets in."""

from collections.abc import Iterator
from dataclasses import dataclass
from typing import Any

from django.db.models import BooleanField, ExpressionWrapper, F, Q, QuerySet

from accounts.models import Account
from accounts.selectors import find_active_member
from books.models import Book
from books.selectors import list_visible_books
from families.models import Member
from families.selectors import list_represented_members, list_visible_families, list_visible_members
from files.selectors import list_visible_epub_files, list_visible_tracks
from reading.log_entries import merge_logs
from reading.models import BookCompletion, ReadingLog, ReadingState
from reviews.models import Excerpt, Review
from words.models import VocabWord, WordReview

MEMBER_COLUMNS = ("member_id", "member_name")
ENTRY_COLUMNS = (*MEMBER_COLUMNS, "book_id", "book_title")
# fmt: off
COLUMNS_BY_TABLE = {
    "account": ("email", "display_name", "created_at"),
    "family": ("name", "created_at"),
    "members": (
        "id", "display_name", "role", "is_guardian", "is_child", "interests",
        "weekly_goal_minutes", "joined_at",
    ),
    "books": (
        "id", "title", "authors", "isbn", "description", "page_count", "has_paper_copy",
        "is_archived", "added_by_id", "created_at",
    ),
    "epub_files": ("book_id", "size_bytes", "sha256", "created_at"),
    "audio_tracks": (
        "book_id", "title", "file_name", "kind", "duration_seconds", "size_bytes", "sha256",
        "created_at",
    ),
    "reading_states": (
        *ENTRY_COLUMNS, "status", "progress_pct", "read_index", "last_read_on", "started_at",
        "finished_at", "epub_cfi", "audio_position_seconds",
    ),
    "book_completions": (*ENTRY_COLUMNS, "date", "read_index"),
    "reading_logs": (
        *ENTRY_COLUMNS, "date", "source", "minutes", "seconds", "pages_to", "progress_pct",
        "group_ids",
    ),
    "reviews": (*ENTRY_COLUMNS, "rating", "text", "is_public", "created_at", "updated_at"),
    "excerpts": (*ENTRY_COLUMNS, "text", "location", "epub_cfi", "is_public", "created_at"),
    "vocab_words": (
        *ENTRY_COLUMNS, "headword", "lang", "definition", "readings", "chosen_reading_index",
        "context", "created_at",
    ),
    "word_reviews": (*MEMBER_COLUMNS, "book_id", "headword", "result", "reviewed_at"),
}
# fmt: on


@dataclass(frozen=True)
class ExportTable:
    # The path in the archive, without an extension.
    path: str
    columns: tuple[str, ...]
    rows: list[dict[str, Any]]


def read_export_tables(*, account: Account) -> Iterator[ExportTable]:
    """Read one table at a time, so that only that table is in memory."""
    yield _read_table("", "account", Account.objects.filter(id=account.id))
    caller = find_active_member(account=account)
    if caller is not None:
        yield from _read_family_tables("family/", caller=caller)
    former_members = account.members.filter(is_active=False)
    if former_members.exists():
        yield from _read_entry_tables("former_families/", members=former_members)
        yield from _read_word_tables("former_families/", members=former_members)


def _read_family_tables(directory: str, *, caller: Member) -> Iterator[ExportTable]:
    members = list_visible_members(caller=caller).filter(is_active=True)
    yield _read_table(directory, "family", list_visible_families(caller=caller))
    yield _read_table(directory, "members", members.order_by("joined_at"))
    for name, rows in (
        ("books", list_visible_books(caller=caller)),
        ("epub_files", list_visible_epub_files(caller=caller)),
        ("audio_tracks", list_visible_tracks(caller=caller)),
    ):
        yield _read_table(directory, name, rows.order_by("created_at"))
    yield from _read_entry_tables(directory, members=members)
    yield from _read_word_tables(directory, members=list_represented_members(caller=caller))


def _read_entry_tables(directory: str, *, members: QuerySet[Member]) -> Iterator[ExportTable]:
    is_public = ExpressionWrapper(Q(share__isnull=False), output_field=BooleanField())
    rows_by_table: dict[str, QuerySet[Any]] = {
        "reading_states": ReadingState.objects.order_by("status_updated_at"),
        "book_completions": BookCompletion.objects.order_by("date"),
        "reviews": Review.objects.annotate(is_public=is_public).order_by("created_at"),
        "excerpts": Excerpt.objects.annotate(is_public=is_public).order_by("created_at"),
    }
    for name, all_rows in rows_by_table.items():
        rows = _filter_by_members(all_rows, members).annotate(book_title=F("book__title"))
        yield _read_table(directory, name, rows)
    yield _read_log_table(directory, members=members)


def _read_log_table(directory: str, *, members: QuerySet[Member]) -> ExportTable:
    logs = ReadingLog.objects.filter(member__in=members)
    entries = merge_logs(logs)
    name_by_member_id = dict(members.values_list("id", "display_name"))
    books = Book.objects.filter(id__in=logs.values("book_id"))
    title_by_book_id = dict(books.values_list("id", "title"))
    rows = [
        {
            **vars(entry),
            "member_name": name_by_member_id.get(entry.member_id),
            "book_title": title_by_book_id.get(entry.book_id),
            "minutes": entry.minutes,
        }
        for entry in entries
    ]
    return ExportTable(f"{directory}reading_logs", COLUMNS_BY_TABLE["reading_logs"], rows)


def _read_word_tables(directory: str, *, members: QuerySet[Member]) -> Iterator[ExportTable]:
    words = VocabWord.objects.order_by("created_at")
    yield _read_table(directory, "vocab_words", _filter_by_members(words, members))
    reviews = WordReview.objects.annotate(
        book_id=F("word__book_id"), headword=F("word__headword")
    ).order_by("reviewed_at")
    yield _read_table(directory, "word_reviews", _filter_by_members(reviews, members))


def _filter_by_members(rows: QuerySet[Any], members: QuerySet[Member]) -> QuerySet[Any]:
    named_rows: QuerySet[Any] = rows.annotate(member_name=F("member__display_name"))
    return named_rows.filter(member__in=members)


def _read_table(directory: str, name: str, rows: QuerySet[Any]) -> ExportTable:
    columns = COLUMNS_BY_TABLE[name]
    return ExportTable(f"{directory}{name}", columns, list(rows.values(*columns)))
