from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GinIndex
from django.db import models
from django.db.models import Q

from books.models import MAX_AUTHOR_LENGTH, MAX_PAGE_COUNT, MAX_TITLE_LENGTH

MIN_POPULAR_EDITION_COUNT = 5

# The subsets that a search reads in turn. Each has its own partial index.
IS_STARTER_WORK = Q(is_starter=True, edition_count__gte=1)
IS_POPULAR_WORK = Q(edition_count__gte=MIN_POPULAR_EDITION_COUNT)
IS_WORK = Q(edition_count__gte=1)


class CatalogEntry(models.Model):
    """One edition of a work. The catalog is the same for every family."""

    # The ISBN, or `work_key` for an entry without one.
    key = models.CharField(max_length=32, unique=True, db_collation="C")
    title = models.CharField(max_length=MAX_TITLE_LENGTH)
    authors = ArrayField(models.CharField(max_length=MAX_AUTHOR_LENGTH))
    isbn = models.CharField(max_length=13, null=True)  # noqa: DJ001 - the API sends null
    page_count = models.PositiveSmallIntegerField(null=True)
    published_year = models.PositiveSmallIntegerField(null=True)
    is_starter = models.BooleanField()

    work_key = models.CharField(max_length=32, db_collation="C")
    # The work's number of entries on the one entry that searches return, and 0 on the others.
    edition_count = models.PositiveIntegerField()
    title_key = models.CharField(max_length=MAX_TITLE_LENGTH, db_collation="C")
    terms = ArrayField(models.TextField(db_collation="C"))

    class Meta:
        indexes = [
            models.Index(fields=["work_key"], name="catalog_work_key"),
            models.Index(fields=["title_key", "-edition_count"], name="catalog_title_key"),
            GinIndex(fields=["terms"], condition=IS_STARTER_WORK, name="catalog_starter_terms"),
            GinIndex(fields=["terms"], condition=IS_POPULAR_WORK, name="catalog_popular_terms"),
            GinIndex(fields=["terms"], condition=IS_WORK, name="catalog_terms"),
        ]
        constraints = [
            models.CheckConstraint(condition=~Q(title=""), name="catalog_title_not_empty"),
            models.CheckConstraint(
                condition=Q(isbn__regex=r"^\d{13}$"), name="catalog_isbn_format"
            ),
            models.CheckConstraint(
                condition=Q(page_count__range=(1, MAX_PAGE_COUNT)), name="catalog_page_count_range"
            ),
        ]

    def __str__(self) -> str:
        return self.title


class CatalogWord(models.Model):
    """A word of some title or author, and so a possible correction of a typo."""

    text = models.TextField(primary_key=True, db_collation="C")

    def __str__(self) -> str:
        return self.text
