from uuid import UUID

from django.db.models import QuerySet

from books.models import Book
from core.errors import ApiError, ErrorCode
from families.models import Member


def list_visible_books(*, caller: Member) -> QuerySet[Book]:
    return Book.objects.filter(family_id=caller.family_id)


def get_book_for_member(*, member: Member, book_id: UUID) -> Book:
    try:
        return list_visible_books(caller=member).get(id=book_id)
    except Book.DoesNotExist:
        raise ApiError(ErrorCode.NOT_FOUND, f"Book {book_id} does not exist") from None


def get_editable_book(*, member: Member, book_id: UUID) -> Book:
    book = get_book_for_member(member=member, book_id=book_id)
    if not member.is_owner and book.added_by_id != member.id:
        message = f"Member {member.id} is neither the owner nor the adder of book {book_id}"
        raise ApiError(ErrorCode.FORBIDDEN, message)
    return book
