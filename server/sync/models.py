from django.db import models

from families.models import Member, SyncedModel


class TableName(models.TextChoices):
    FAMILIES = "families"
    MEMBERS = "members"
    BOOKS = "books"
    EPUB_FILES = "epub_files"
    AUDIO_TRACKS = "audio_tracks"
    READING_STATES = "reading_states"
    BOOK_COMPLETIONS = "book_completions"
    READING_LOGS = "reading_logs"
    REVIEWS = "reviews"
    EXCERPTS = "excerpts"
    VOCAB_WORDS = "vocab_words"
    WORD_REVIEWS = "word_reviews"


class Tombstone(SyncedModel):
    """The record of a deleted row. It reaches other devices and blocks a repeated create."""

    # A `TableName`, declared without `choices` so that a new table needs no migration here.
    table = models.CharField(max_length=40)
    row_id = models.TextField(db_collation="C")
    # Set if the row was hidden from the rest of the family, since `row_id` can reveal content.
    private_to = models.ForeignKey(Member, on_delete=models.CASCADE, null=True, related_name="+")

    class Meta(SyncedModel.Meta):
        constraints = [
            models.UniqueConstraint(fields=["family", "table", "row_id"], name="tombstone_unique"),
        ]

    def __str__(self) -> str:
        return f"{self.table}/{self.row_id}"
