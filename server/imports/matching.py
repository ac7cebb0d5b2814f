"""Finds the book on the shelf that each row describes."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from typing import NamedTuple
from uuid import UUID, uuid4

from catalog.text import TRAILING_NOTE_PATTERN, build_title_key, split_words
from imports.records import BookRow

# Bounds the comparisons for one row, in case thousands of books share a title.
MAX_CANDIDATE_COUNT = 50


class BookKey(NamedTuple):
    title: str
    # A series or volume note, such as "(Saga, #2)". Empty if absent, as is `author`.
    note: str
    author: str


@dataclass(frozen=True)
class Match:
    row: BookRow
    book_id: UUID
    is_new_book: bool


def build_book_key(title: str, authors: Sequence[str]) -> BookKey:
    """Ignore case, accents, punctuation, a leading article and the order of an author's names."""
    note = TRAILING_NOTE_PATTERN.search(title)
    return BookKey(
        title=build_title_key(title) or title,
        note=" ".join(split_words(note[0])) if note else "",
        # Sorting the letters also equates "J.K. Rowling" with "Rowling, JK".
        author="".join(sorted("".join(split_words(authors[0])))) if authors else "",
    )


class ShelfIndex:
    """`books` holds the id, title, authors and ISBN of each book, preferred matches first."""

    def __init__(self, books: Iterable[tuple[UUID, str, list[str], str | None]]) -> None:
        self._ids_by_isbn: dict[str, UUID] = {}
        self._ids_by_key: dict[BookKey, UUID] = {}
        self._candidates_by_title: dict[str, list[tuple[BookKey, UUID]]] = defaultdict(list)
        for book_id, title, authors, isbn in books:
            key = build_book_key(title, authors)
            self.add_book(book_id, key, isbn)
            self._candidates_by_title[key.title].append((key, book_id))

    def add_book(self, book_id: UUID, key: BookKey, isbn: str | None) -> None:
        self._ids_by_key.setdefault(key, book_id)
        if isbn:
            self._ids_by_isbn.setdefault(isbn, book_id)

    def find_exact_match(self, key: BookKey, isbn: str | None) -> UUID | None:
        return self._ids_by_isbn.get(isbn or "") or self._ids_by_key.get(key)

    def find_partial_match(self, key: BookKey, *, excluded_ids: set[UUID]) -> UUID | None:
        """Match a book that differs only in a note or an author that one side lacks."""
        for other, book_id in self._candidates_by_title[key.title][:MAX_CANDIDATE_COUNT]:
            is_compatible = all(
                left == right or not left or not right
                for left, right in zip(key, other, strict=True)
            )
            if is_compatible and book_id not in excluded_ids:
                return book_id
        return None


def match_rows(rows: Sequence[BookRow], shelf: ShelfIndex) -> list[Match]:
    """Rows that describe the same book get the same `book_id`."""
    keyed_rows = [(row, build_book_key(row.title, row.authors)) for row in rows]
    # A partial match must not take a book that another row matches exactly.
    matched_ids = {
        book_id for row, key in keyed_rows if (book_id := shelf.find_exact_match(key, row.isbn))
    }
    matches = []
    for row, key in keyed_rows:
        existing_id = shelf.find_exact_match(key, row.isbn) or shelf.find_partial_match(
            key, excluded_ids=matched_ids
        )
        book_id = existing_id or uuid4()
        shelf.add_book(book_id, key, row.isbn)
        matched_ids.add(book_id)
        matches.append(Match(row, book_id, is_new_book=existing_id is None))
    return matches
