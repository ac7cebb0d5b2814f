"""Counts what deleting an account would delete."""

from dataclasses import dataclass

from accounts.models import Account
from accounts.selectors import find_active_member
from books.selectors import list_visible_books
from families.models import Member
from families.selectors import has_other_adults, list_visible_members
from files.selectors import list_visible_epub_files, list_visible_tracks
from reading.log_entries import merge_logs
from reading.models import ReadingLog
from reviews.models import Excerpt, Review
from words.models import VocabWord


@dataclass(frozen=True)
class DeletedFamily:
    name: str
    book_count: int
    file_count: int
    child_count: int


@dataclass(frozen=True)
class DeletionSummary:
    is_ownership_transfer_required: bool
    log_count: int
    review_count: int
    excerpt_count: int
    word_count: int
    share_count: int
    deleted_family: DeletedFamily | None


def summarize_deletion(*, account: Account) -> DeletionSummary:
    """The entry counts cover the account's current family and its former ones."""
    is_transfer_required = False
    deleted_family = None
    member = find_active_member(account=account)
    if member is not None and member.is_owner:
        is_transfer_required = has_other_adults(member=member)
        deleted_family = None if is_transfer_required else _summarize_family(owner=member)

    log_entries = merge_logs(ReadingLog.objects.filter(member__account=account))
    reviews = Review.objects.filter(member__account=account)
    excerpts = Excerpt.objects.filter(member__account=account)
    return DeletionSummary(
        is_ownership_transfer_required=is_transfer_required,
        # The app does not show an entry that rounds to zero minutes.
        log_count=sum(entry.minutes > 0 for entry in log_entries),
        review_count=reviews.count(),
        excerpt_count=excerpts.count(),
        word_count=VocabWord.objects.filter(member__account=account).count(),
        share_count=reviews.exclude(share=None).count() + excerpts.exclude(share=None).count(),
        deleted_family=deleted_family,
    )


def _summarize_family(*, owner: Member) -> DeletedFamily:
    epub_count = list_visible_epub_files(caller=owner).count()
    return DeletedFamily(
        name=owner.family.name,
        book_count=list_visible_books(caller=owner).count(),
        file_count=epub_count + list_visible_tracks(caller=owner).count(),
        child_count=list_visible_members(caller=owner)
        .filter(is_child=True, is_active=True)
        .count(),
    )
