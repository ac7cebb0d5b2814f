from typing import TypedDict, Unpack
from uuid import UUID

from books.models import Book
from books.selectors import get_editable_book
from families.authorization import authorize_member, refuse_child_device
from families.models import Member
from families.writes import begin_family_write, save_row
from files.services import delete_book_files
from reading.services import delete_reading_history, recalculate_book_progress
from reviews.services import delete_book_reviews_and_excerpts
from sync.models import TableName
from sync.services import delete_rows, is_repeated_create
from words.services import record_final_book_title


class BookFields(TypedDict, total=False):
    title: str
    authors: list[str]
    isbn: str | None
    description: str
    page_count: int | None
    has_paper_copy: bool
    is_archived: bool


def create_book(
    *, caller: Member, member_id: UUID, book_id: UUID, **fields: Unpack[BookFields]
) -> None:
    with begin_family_write(caller=caller) as write:
        member = authorize_member(caller=write.caller, member_id=member_id)
        own_books = Book.objects.filter(added_by=member)
        if is_repeated_create(
            write=write, table=TableName.BOOKS, row_id=book_id, own_rows=own_books
        ):
            return
        save_row(write=write, row=Book(id=book_id, added_by=member, **fields))


def update_book(
    *, caller: Member, member_id: UUID, book_id: UUID, **changes: Unpack[BookFields]
) -> None:
    if "is_archived" in changes:
        refuse_child_device(caller=caller)
    with begin_family_write(caller=caller) as write:
        member = authorize_member(caller=write.caller, member_id=member_id)
        book = get_editable_book(member=member, book_id=book_id)
        for name, value in changes.items():
            setattr(book, name, value)
        save_row(write=write, row=book)
        if "page_count" in changes:
            recalculate_book_progress(write=write, book=book)


def delete_book(*, caller: Member, book_id: UUID) -> None:
    """Foreign keys to `Book` are RESTRICT, so a child row cannot vanish without a tombstone."""
    refuse_child_device(caller=caller)
    with begin_family_write(caller=caller) as write:
        book = get_editable_book(member=write.caller, book_id=book_id)
        delete_reading_history(write=write, book=book)
        delete_book_reviews_and_excerpts(write=write, book=book)
        delete_book_files(write=write, book=book)
        record_final_book_title(write=write, book=book)
        delete_rows(write=write, table=TableName.BOOKS, rows=Book.objects.filter(id=book.id))
