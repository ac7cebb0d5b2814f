"""Decides what an import adds. It never changes a row that exists."""

from dataclasses import dataclass, field
from uuid import UUID

from books.models import Book
from families.models import Member
from imports.matching import Match, ShelfIndex, match_rows
from imports.records import ParsedFile, RowNotice, SkipReason, WarningReason
from reading.models import ReadingState
from reading.rules import ReadingStatus
from reviews.models import Review


@dataclass
class ImportPlan:
    new_books: list[Match] = field(default_factory=list)
    existing_books: list[Match] = field(default_factory=list)
    new_states: list[Match] = field(default_factory=list)
    new_reviews: list[Match] = field(default_factory=list)
    skipped_rows: list[RowNotice] = field(default_factory=list)
    warnings: list[RowNotice] = field(default_factory=list)

    def add_warning(self, match: Match, reason: WarningReason) -> None:
        self.warnings.append(RowNotice(match.row.row_number, match.row.title, reason))


def plan_import(*, member: Member, parsed_file: ParsedFile) -> ImportPlan:
    books = Book.objects.filter(family_id=member.family_id).order_by("is_archived", "created_at")
    shelf = ShelfIndex(books.values_list("id", "title", "authors", "isbn"))
    statuses = dict(ReadingState.objects.filter(member=member).values_list("book_id", "status"))
    reviews = {
        book_id: (rating, text)
        for book_id, rating, text in Review.objects.filter(member=member).values_list(
            "book_id", "rating", "text"
        )
    }

    plan = ImportPlan(skipped_rows=list(parsed_file.skipped_rows))
    planned_ids: set[UUID] = set()
    for match in match_rows(parsed_file.rows, shelf):
        row = match.row
        if match.book_id in planned_ids:
            plan.skipped_rows.append(RowNotice(row.row_number, row.title, SkipReason.DUPLICATE_ROW))
            continue
        planned_ids.add(match.book_id)
        (plan.new_books if match.is_new_book else plan.existing_books).append(match)
        for reason in row.warnings:
            plan.add_warning(match, reason)
        _plan_state(plan, match, current_status=statuses.get(match.book_id))
        _plan_review(plan, match, current_review=reviews.get(match.book_id))
    plan.skipped_rows.sort(key=lambda notice: notice.row_number)
    return plan


def _plan_state(plan: ImportPlan, match: Match, *, current_status: str | None) -> None:
    if match.row.status == ReadingStatus.WANT and not match.row.finish_dates:
        # The absence of a row already expresses this.
        return
    if current_status is None:
        plan.new_states.append(match)
    elif current_status != match.row.status:
        plan.add_warning(match, WarningReason.STATUS_KEPT)


def _plan_review(plan: ImportPlan, match: Match, *, current_review: tuple[int, str] | None) -> None:
    if match.row.rating is None:
        return
    if current_review is None:
        plan.new_reviews.append(match)
    elif current_review != (match.row.rating, match.row.review_text):
        plan.add_warning(match, WarningReason.REVIEW_KEPT)
