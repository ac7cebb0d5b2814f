from datetime import datetime
from typing import Any, TypedDict, Unpack
from uuid import UUID

from books.models import Book
from books.selectors import get_book_for_member
from core.errors import ApiError, ErrorCode, FieldErrorCode, ValidationFailedError
from families.authorization import authorize_member
from families.models import Member
from families.writes import FamilyWrite, begin_family_write, save_row
from sync.models import TableName
from sync.services import delete_rows, delete_tombstone, has_tombstone, is_repeated_create
from words.models import VocabWord, WordReview


class DefinitionFields(TypedDict, total=False):
    lang: str
    readings: list[dict[str, Any]]
    chosen_reading_index: int | None
    definition: str


def save_word(
    *,
    caller: Member,
    member_id: UUID,
    book_id: UUID,
    book_title: str,
    headword: str,
    is_definition_pending: bool,
    context: str,
    epub_cfi: str | None,
    epub_file_id: UUID | None,
    changed_at: datetime,
    **definition_fields: Unpack[DefinitionFields],
) -> None:
    """`book_title` is used only if the book has been deleted."""
    with begin_family_write(caller=caller) as write:
        member = authorize_member(caller=write.caller, member_id=member_id)
        word_id = f"{member.id}:{book_id}:{headword}"
        word = VocabWord.objects.filter(id=word_id).first()
        if word is None:
            word = VocabWord(
                id=word_id,
                member=member,
                book_id=book_id,
                book_title=book_title,
                headword=headword,
                is_definition_pending=True,
                created_at=changed_at,
            )
            delete_tombstone(write=write, table=TableName.VOCAB_WORDS, row_id=word_id)
        if not has_tombstone(write=write, table=TableName.BOOKS, row_id=book_id):
            word.book_title = get_book_for_member(member=member, book_id=book_id).title
        if word.is_definition_pending or not is_definition_pending:
            _set_definition_fields(word=word, fields=definition_fields)
            word.is_definition_pending = is_definition_pending
        word.context = context
        word.epub_cfi = epub_cfi
        word.epub_file_id = epub_file_id
        save_row(write=write, row=word)


def update_word_definition(
    *,
    caller: Member,
    member_id: UUID,
    book_id: UUID,
    headword: str,
    **changes: Unpack[DefinitionFields],
) -> None:
    """A word that has been deleted meanwhile stays deleted."""
    with begin_family_write(caller=caller) as write:
        member = authorize_member(caller=write.caller, member_id=member_id)
        word = VocabWord.objects.filter(member=member, book_id=book_id, headword=headword).first()
        if word is None:
            return
        _set_definition_fields(word=word, fields=changes)
        if "definition" in changes:
            word.is_definition_pending = False
        save_row(write=write, row=word)


def delete_word(*, caller: Member, member_id: UUID, book_id: UUID, headword: str) -> None:
    with begin_family_write(caller=caller) as write:
        member = authorize_member(caller=write.caller, member_id=member_id)
        words = VocabWord.objects.filter(member=member, book_id=book_id, headword=headword)
        reviews = WordReview.objects.filter(word__in=words)
        delete_rows(write=write, table=TableName.WORD_REVIEWS, rows=reviews, private_to=member)
        delete_rows(write=write, table=TableName.VOCAB_WORDS, rows=words, private_to=member)


def create_word_review(
    *,
    caller: Member,
    member_id: UUID,
    review_id: UUID,
    word_id: str,
    result: str,
    reviewed_at: datetime,
) -> None:
    """The review of a word that has been deleted meanwhile is dropped."""
    with begin_family_write(caller=caller) as write:
        member = authorize_member(caller=write.caller, member_id=member_id)
        own_reviews = WordReview.objects.filter(member=member)
        if is_repeated_create(
            write=write, table=TableName.WORD_REVIEWS, row_id=review_id, own_rows=own_reviews
        ):
            return
        word = VocabWord.objects.filter(id=word_id, member=member).first()
        if word is None:
            # The reply must not reveal which words another member has saved or deleted.
            if word_id.startswith(f"{member.id}:") and has_tombstone(
                write=write, table=TableName.VOCAB_WORDS, row_id=word_id
            ):
                return
            raise ApiError(ErrorCode.NOT_FOUND, f"VocabWord {word_id} does not exist")
        review = WordReview(
            id=review_id, word=word, member=member, result=result, reviewed_at=reviewed_at
        )
        save_row(write=write, row=review)


def record_final_book_title(*, write: FamilyWrite, book: Book) -> None:
    """Call this before deleting `book`, which may have been renamed since a word was saved."""
    words = VocabWord.objects.filter(book_id=book.id, family=write.family)
    words.exclude(book_title=book.title).update(book_title=book.title, revision=write.revision)


def _set_definition_fields(*, word: VocabWord, fields: DefinitionFields) -> None:
    for name, value in fields.items():
        setattr(word, name, value)
    if word.chosen_reading_index is not None and word.chosen_reading_index >= len(word.readings):
        raise ValidationFailedError({"chosen_reading_index": FieldErrorCode.OUT_OF_RANGE})
