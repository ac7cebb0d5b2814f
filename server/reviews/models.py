from django.db import models
from django.db.models import Q
from django.utils import timezone

from families.models import Member
from reading.models import MAX_CFI_LENGTH, MemberBookModel

MAX_EXCERPT_LENGTH = 2_000
MAX_LOCATION_LENGTH = 300
MAX_RATING = 5
MAX_REVIEW_LENGTH = 5_000
SHARE_ID_PATTERN = r"^[0-9a-f]{64}$"


class ShareKind(models.TextChoices):
    REVIEW = "review"
    EXCERPT = "excerpt"


class Share(models.Model):
    """A used share id. It is public while an item refers to it, and is never used again."""

    id = models.CharField(primary_key=True, max_length=64, db_collation="C")
    # Null once the member's family or account has been deleted.
    member = models.ForeignKey(Member, on_delete=models.SET_NULL, null=True, related_name="+")
    created_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return self.id


class Review(MemberBookModel):
    # "{member_id}:{book_id}", so that two offline devices create the same row.
    id = models.TextField(primary_key=True, db_collation="C")
    rating = models.PositiveSmallIntegerField()
    text = models.CharField(max_length=MAX_REVIEW_LENGTH)
    share = models.OneToOneField(Share, on_delete=models.RESTRICT, null=True)
    created_at = models.DateTimeField()
    updated_at = models.DateTimeField()

    class Meta(MemberBookModel.Meta):
        constraints = [
            models.UniqueConstraint(fields=["member", "book"], name="review_natural_key"),
            models.CheckConstraint(
                condition=Q(rating__range=(1, MAX_RATING)), name="review_rating_range"
            ),
        ]

    def __str__(self) -> str:
        return self.id


class Excerpt(MemberBookModel):
    id = models.UUIDField(primary_key=True)
    text = models.CharField(max_length=MAX_EXCERPT_LENGTH)
    location = models.CharField(max_length=MAX_LOCATION_LENGTH, default="")
    epub_cfi = models.CharField(max_length=MAX_CFI_LENGTH, null=True)  # noqa: DJ001
    epub_file_id = models.UUIDField(null=True)
    share = models.OneToOneField(Share, on_delete=models.RESTRICT, null=True)
    created_at = models.DateTimeField()

    class Meta(MemberBookModel.Meta):
        constraints = [
            models.CheckConstraint(condition=~Q(text=""), name="excerpt_text_not_empty"),
        ]

    def __str__(self) -> str:
        return str(self.id)
