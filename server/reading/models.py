from django.db import models
from django.db.models import Q

from books.models import MAX_PAGE_COUNT, Book
from families.models import Member, SyncedModel
from reading.rules import COMPLETE_PCT, ReadingStatus

MAX_CFI_LENGTH = 2_000
MAX_READ_INDEX = 10_000
MAX_LOG_SECONDS = 86_400
MAX_MANUAL_LOG_SECONDS = 36_000
MIN_MANUAL_LOG_SECONDS = 60


class LogSource(models.TextChoices):
    MANUAL = "manual"
    READER = "reader"
    AUDIO = "audio"


class MemberBookModel(SyncedModel):
    """A row of one member about one book."""

    member = models.ForeignKey(Member, on_delete=models.RESTRICT, related_name="+")
    book = models.ForeignKey(Book, on_delete=models.RESTRICT, related_name="+")

    class Meta(SyncedModel.Meta):
        abstract = True


class ReadingState(MemberBookModel):
    # "{member_id}:{book_id}", so that two offline devices create the same row.
    id = models.TextField(primary_key=True, db_collation="C")
    status = models.CharField(max_length=16, choices=ReadingStatus)
    progress_pct = models.PositiveSmallIntegerField(default=0)
    read_index = models.PositiveSmallIntegerField(default=0)
    last_read_on = models.DateField(null=True)
    started_at = models.DateTimeField(null=True)
    finished_at = models.DateTimeField(null=True)
    status_updated_at = models.DateTimeField()
    # The file ids are not foreign keys, because a position outlives a replaced file.
    epub_cfi = models.CharField(max_length=MAX_CFI_LENGTH, null=True)  # noqa: DJ001
    epub_file_id = models.UUIDField(null=True)
    epub_pct = models.FloatField(null=True)
    epub_position_updated_at = models.DateTimeField(null=True)
    audio_track_id = models.UUIDField(null=True)
    audio_position_seconds = models.FloatField(null=True)
    audio_position_updated_at = models.DateTimeField(null=True)
    position_pct = models.PositiveSmallIntegerField(null=True)
    position_date = models.DateField(null=True)
    position_updated_at = models.DateTimeField(null=True)

    class Meta(MemberBookModel.Meta):
        constraints = [
            models.UniqueConstraint(fields=["member", "book"], name="readingstate_natural_key"),
            models.CheckConstraint(
                condition=Q(status__in=ReadingStatus.values), name="readingstate_status_values"
            ),
            models.CheckConstraint(
                condition=Q(progress_pct__lte=COMPLETE_PCT), name="readingstate_progress_range"
            ),
            models.CheckConstraint(
                condition=Q(status=ReadingStatus.FINISHED, finished_at__isnull=False)
                | (~Q(status=ReadingStatus.FINISHED) & Q(finished_at__isnull=True)),
                name="readingstate_finished_at_matches_status",
            ),
        ]

    def __str__(self) -> str:
        return self.id


class BookCompletion(MemberBookModel):
    """One finished reading of a book."""

    # "{member_id}:{book_id}:{read_index}"
    id = models.TextField(primary_key=True, db_collation="C")
    read_index = models.PositiveSmallIntegerField()
    # Null for an imported reading whose file gives no date.
    date = models.DateField(null=True)

    class Meta(MemberBookModel.Meta):
        constraints = [
            models.UniqueConstraint(
                fields=["member", "book", "read_index"], name="bookcompletion_natural_key"
            ),
        ]

    def __str__(self) -> str:
        return self.id


class ReadingLog(MemberBookModel):
    id = models.UUIDField(primary_key=True)
    date = models.DateField()
    seconds = models.PositiveIntegerField()
    pages_to = models.PositiveSmallIntegerField(null=True)
    progress_pct = models.PositiveSmallIntegerField(null=True)
    source = models.CharField(max_length=16, choices=LogSource)
    read_index = models.PositiveSmallIntegerField()
    # Shared by the logs of members who read together.
    group_id = models.UUIDField(null=True)
    created_at = models.DateTimeField()

    class Meta(MemberBookModel.Meta):
        constraints = [
            models.CheckConstraint(
                condition=Q(seconds__range=(1, MAX_LOG_SECONDS)), name="readinglog_seconds_range"
            ),
            models.CheckConstraint(
                condition=Q(pages_to__range=(1, MAX_PAGE_COUNT)), name="readinglog_pages_to_range"
            ),
            models.CheckConstraint(
                condition=Q(progress_pct__lte=COMPLETE_PCT), name="readinglog_progress_range"
            ),
            models.CheckConstraint(
                condition=Q(source__in=LogSource.values), name="readinglog_source_values"
            ),
        ]

    def __str__(self) -> str:
        return str(self.id)
