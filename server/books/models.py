from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import Q
from django.utils import timezone

from families.models import Member, SyncedModel

MAX_AUTHOR_COUNT = 10
MAX_AUTHOR_LENGTH = 120
MAX_DESCRIPTION_LENGTH = 4_000
MAX_PAGE_COUNT = 20_000
MAX_TITLE_LENGTH = 300


class Book(SyncedModel):
    id = models.UUIDField(primary_key=True)
    title = models.CharField(max_length=MAX_TITLE_LENGTH)
    authors = ArrayField(models.CharField(max_length=MAX_AUTHOR_LENGTH), default=list)
    isbn = models.CharField(max_length=13, null=True)  # noqa: DJ001 - the API sends null
    description = models.CharField(max_length=MAX_DESCRIPTION_LENGTH, default="")
    page_count = models.PositiveSmallIntegerField(null=True)
    has_paper_copy = models.BooleanField(default=False)
    is_archived = models.BooleanField(default=False)
    # The id of a `files.Image`.
    cover_id = models.UUIDField(null=True)
    added_by = models.ForeignKey(Member, on_delete=models.RESTRICT, related_name="+")
    created_at = models.DateTimeField(default=timezone.now)

    class Meta(SyncedModel.Meta):
        constraints = [
            models.CheckConstraint(condition=~Q(title=""), name="book_title_not_empty"),
            models.CheckConstraint(condition=Q(isbn__regex=r"^\d{13}$"), name="book_isbn_format"),
            models.CheckConstraint(
                condition=Q(page_count__range=(1, MAX_PAGE_COUNT)), name="book_page_count_range"
            ),
        ]

    def __str__(self) -> str:
        return self.title
