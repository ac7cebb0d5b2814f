from django.db import models
from django.db.models import Q

from books.models import MAX_TITLE_LENGTH
from families.models import Member, SyncedModel
from reading.models import MAX_CFI_LENGTH

MAX_CONTEXT_LENGTH = 2_000
MAX_DEFINITION_LENGTH = 10_000
MAX_HEADWORD_LENGTH = 100


class WordLanguage(models.TextChoices):
    CHINESE = "zh"
    ENGLISH = "en"
    OTHER = "other"


class WordReviewResult(models.TextChoices):
    KNOWN = "known"
    AGAIN = "again"


class VocabWord(SyncedModel):
    # "{member_id}:{book_id}:{headword}", so that two offline devices create the same row.
    id = models.TextField(primary_key=True, db_collation="C")
    member = models.ForeignKey(Member, on_delete=models.RESTRICT, related_name="+")
    # Not a foreign key, because a word outlives its book.
    book_id = models.UUIDField(db_index=True)
    book_title = models.CharField(max_length=MAX_TITLE_LENGTH, default="")
    headword = models.CharField(max_length=MAX_HEADWORD_LENGTH)
    lang = models.CharField(max_length=8, choices=WordLanguage)
    # A list in the shape of `WordReadingSerializer`.
    readings = models.JSONField(default=list)
    chosen_reading_index = models.PositiveSmallIntegerField(null=True)
    definition = models.CharField(max_length=MAX_DEFINITION_LENGTH, default="")
    is_definition_pending = models.BooleanField(default=False)
    context = models.CharField(max_length=MAX_CONTEXT_LENGTH, default="")
    epub_cfi = models.CharField(max_length=MAX_CFI_LENGTH, null=True)  # noqa: DJ001
    epub_file_id = models.UUIDField(null=True)
    created_at = models.DateTimeField()

    class Meta(SyncedModel.Meta):
        constraints = [
            models.UniqueConstraint(
                fields=["member", "book_id", "headword"], name="vocabword_natural_key"
            ),
            models.CheckConstraint(
                condition=Q(lang__in=WordLanguage.values), name="vocabword_lang_values"
            ),
        ]

    def __str__(self) -> str:
        return self.id


class WordReview(SyncedModel):
    id = models.UUIDField(primary_key=True)
    word = models.ForeignKey(VocabWord, on_delete=models.RESTRICT, related_name="+")
    member = models.ForeignKey(Member, on_delete=models.RESTRICT, related_name="+")
    result = models.CharField(max_length=8, choices=WordReviewResult)
    reviewed_at = models.DateTimeField()

    class Meta(SyncedModel.Meta):
        constraints = [
            models.CheckConstraint(
                condition=Q(result__in=WordReviewResult.values), name="wordreview_result_values"
            ),
        ]

    def __str__(self) -> str:
        return str(self.id)
