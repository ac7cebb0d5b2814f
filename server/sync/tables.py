"""The tables that `GET /sync` delivers. A new table is one `TableName` and one entry here."""

from dataclasses import dataclass
from typing import Any, Protocol

from django.db.models import Q, QuerySet
from rest_framework import serializers

from books.selectors import list_visible_books
from books.serializers import BookSerializer
from families.models import Member
from families.selectors import list_represented_members, list_visible_families, list_visible_members
from families.serializers import FamilySerializer, MemberSerializer
from files.selectors import list_visible_epub_files, list_visible_tracks
from files.serializers import AudioTrackSerializer, EpubFileSerializer
from reading.selectors import list_visible_completions, list_visible_logs, list_visible_states
from reading.serializers import (
    BookCompletionSerializer,
    ReadingLogSerializer,
    ReadingStateSerializer,
)
from reviews.selectors import list_visible_excerpts, list_visible_reviews
from reviews.serializers import ExcerptSerializer, ReviewSerializer
from sync.models import TableName, Tombstone
from words.selectors import list_visible_word_reviews, list_visible_words
from words.serializers import VocabWordSerializer, WordReviewSerializer


class RowSelector(Protocol):
    def __call__(self, *, caller: Member) -> QuerySet[Any]: ...


@dataclass(frozen=True)
class SyncTable:
    name: str
    # Declares the row in the OpenAPI schema. Each field's `source` is the column to select.
    serializer_class: type[serializers.Serializer[Any]]
    list_visible_rows: RowSelector


class TombstoneSerializer(serializers.Serializer[Any]):
    table = serializers.ChoiceField(TableName.choices)
    id = serializers.CharField(source="row_id")


def list_visible_tombstones(*, caller: Member) -> QuerySet[Tombstone]:
    is_visible = Q(private_to=None) | Q(private_to__in=list_represented_members(caller=caller))
    return Tombstone.objects.filter(is_visible, family_id=caller.family_id)


# In a full sync the shelf tables never share a page with the history tables.
SHELF_TABLES = (
    SyncTable(TableName.FAMILIES.value, FamilySerializer, list_visible_families),
    SyncTable(TableName.MEMBERS.value, MemberSerializer, list_visible_members),
    SyncTable(TableName.BOOKS.value, BookSerializer, list_visible_books),
    SyncTable(TableName.EPUB_FILES.value, EpubFileSerializer, list_visible_epub_files),
    SyncTable(TableName.AUDIO_TRACKS.value, AudioTrackSerializer, list_visible_tracks),
    SyncTable(TableName.READING_STATES.value, ReadingStateSerializer, list_visible_states),
)
HISTORY_TABLES = (
    SyncTable(TableName.BOOK_COMPLETIONS.value, BookCompletionSerializer, list_visible_completions),
    SyncTable(TableName.READING_LOGS.value, ReadingLogSerializer, list_visible_logs),
    SyncTable(TableName.REVIEWS.value, ReviewSerializer, list_visible_reviews),
    SyncTable(TableName.EXCERPTS.value, ExcerptSerializer, list_visible_excerpts),
    SyncTable(TableName.VOCAB_WORDS.value, VocabWordSerializer, list_visible_words),
    SyncTable(TableName.WORD_REVIEWS.value, WordReviewSerializer, list_visible_word_reviews),
)
ROW_TABLES = SHELF_TABLES + HISTORY_TABLES
TOMBSTONE_TABLE = SyncTable("tombstones", TombstoneSerializer, list_visible_tombstones)
