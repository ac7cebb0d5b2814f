from collections.abc import Mapping
from datetime import datetime
from typing import TypedDict, Unpack
from uuid import UUID

from books.models import Book
from books.selectors import get_book_for_member
from families.authorization import authorize_member
from families.models import Member
from families.writes import FamilyWrite, begin_family_write, save_row
from reviews.models import Excerpt, Review, ShareKind
from reviews.selectors import get_editable_item
from sync.models import TableName
from sync.services import delete_rows, delete_tombstone, has_tombstone, is_repeated_create


class ExcerptFields(TypedDict, total=False):
    text: str
    location: str
    epub_cfi: str | None
    epub_file_id: UUID | None


def save_review(
    *, caller: Member, member_id: UUID, book_id: UUID, rating: int, text: str, changed_at: datetime
) -> None:
    """A write from before the review's last change is ignored."""
    with begin_family_write(caller=caller) as write:
        member = authorize_member(caller=write.caller, member_id=member_id)
        book = get_book_for_member(member=member, book_id=book_id)
        review = Review.objects.filter(member=member, book=book).first()
        if review is None:
            review = Review(
                id=f"{member.id}:{book.id}", member=member, book=book, created_at=changed_at
            )
            delete_tombstone(write=write, table=TableName.REVIEWS, row_id=review.id)
        elif changed_at < review.updated_at:
            return
        review.updated_at = changed_at
        _edit_item(
            write=write, author=member, item=review, changes={"rating": rating, "text": text}
        )


def delete_review(*, caller: Member, member_id: UUID, book_id: UUID) -> None:
    with begin_family_write(caller=caller) as write:
        member = authorize_member(caller=write.caller, member_id=member_id)
        book = get_book_for_member(member=member, book_id=book_id)
        rows = Review.objects.filter(member=member, book=book)
        delete_rows(write=write, table=TableName.REVIEWS, rows=rows)


def create_excerpt(
    *,
    caller: Member,
    member_id: UUID,
    excerpt_id: UUID,
    book_id: UUID,
    changed_at: datetime,
    **fields: Unpack[ExcerptFields],
) -> None:
    with begin_family_write(caller=caller) as write:
        member = authorize_member(caller=write.caller, member_id=member_id)
        own_excerpts = Excerpt.objects.filter(member=member)
        if is_repeated_create(
            write=write, table=TableName.EXCERPTS, row_id=excerpt_id, own_rows=own_excerpts
        ):
            return
        book = get_book_for_member(member=member, book_id=book_id)
        excerpt = Excerpt(id=excerpt_id, member=member, book=book, created_at=changed_at, **fields)
        save_row(write=write, row=excerpt)


def update_excerpt(
    *, caller: Member, member_id: UUID, excerpt_id: UUID, **changes: Unpack[ExcerptFields]
) -> None:
    with begin_family_write(caller=caller) as write:
        member = authorize_member(caller=write.caller, member_id=member_id)
        excerpt = get_editable_item(member=member, kind=ShareKind.EXCERPT, item_id=excerpt_id)
        _edit_item(write=write, author=member, item=excerpt, changes=changes)


def delete_excerpt(*, caller: Member, member_id: UUID, excerpt_id: UUID) -> None:
    with begin_family_write(caller=caller) as write:
        member = authorize_member(caller=write.caller, member_id=member_id)
        if has_tombstone(write=write, table=TableName.EXCERPTS, row_id=excerpt_id):
            return
        get_editable_item(member=member, kind=ShareKind.EXCERPT, item_id=excerpt_id)
        rows = Excerpt.objects.filter(id=excerpt_id)
        delete_rows(write=write, table=TableName.EXCERPTS, rows=rows)


def delete_book_reviews_and_excerpts(*, write: FamilyWrite, book: Book) -> None:
    delete_rows(write=write, table=TableName.REVIEWS, rows=Review.objects.filter(book=book))
    delete_rows(write=write, table=TableName.EXCERPTS, rows=Excerpt.objects.filter(book=book))


def _edit_item(
    *, write: FamilyWrite, author: Member, item: Review | Excerpt, changes: Mapping[str, object]
) -> None:
    """A change to a child profile's item ends its share, which covered the previous content."""
    is_changed = any(getattr(item, name) != value for name, value in changes.items())
    if is_changed and author.is_child:
        item.share = None
    for name, value in changes.items():
        setattr(item, name, value)
    save_row(write=write, row=item)
