"""The one form that every source is parsed into. Its values fit the limits of a `Book`."""

import re
from dataclasses import dataclass

from rest_framework.exceptions import ValidationError

from books.models import MAX_AUTHOR_COUNT, MAX_AUTHOR_LENGTH, MAX_PAGE_COUNT, MAX_TITLE_LENGTH
from books.serializers import ISBNField

CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x1f\x7f]")
# A year from 1000 to 2099 in free text, such as "c1993" or "March 4, 2001".
YEAR_PATTERN = re.compile(r"(?<![0-9])(1[0-9]|20)[0-9]{2}(?![0-9])")
ISBN_FIELD = ISBNField()


@dataclass(frozen=True)
class CatalogRecord:
    title: str
    authors: tuple[str, ...] = ()
    isbn: str | None = None
    page_count: int | None = None
    published_year: int | None = None


def clean_title(value: object) -> str:
    return _clean_text(value, max_length=MAX_TITLE_LENGTH)


def clean_author(value: object) -> str:
    return _clean_text(value, max_length=MAX_AUTHOR_LENGTH)


def clean_authors(value: object) -> tuple[str, ...]:
    """Accept one name or a list, and drop empty and repeated names."""
    names = dict.fromkeys(clean_author(name) for name in wrap_in_list(value))
    return tuple(name for name in names if name)[:MAX_AUTHOR_COUNT]


def clean_isbn(value: object) -> str | None:
    """Return 13 digits, or None if `value` is not a valid ISBN."""
    try:
        return ISBN_FIELD.to_internal_value(str(value))
    except ValidationError:
        return None


def clean_page_count(value: object) -> int | None:
    try:
        page_count = float(str(value))
    except ValueError:
        return None
    return int(page_count) if 1 <= page_count <= MAX_PAGE_COUNT else None


def clean_year(value: object) -> int | None:
    match = YEAR_PATTERN.search(str(value))
    return int(match.group()) if match else None


def wrap_in_list(value: object) -> list[object]:
    if value is None:
        return []
    return value if isinstance(value, list) else [value]


def _clean_text(value: object, *, max_length: int) -> str:
    """Return one line of at most `max_length` characters, or "" if `value` is not a string."""
    if not isinstance(value, str):
        return ""
    words = CONTROL_CHARACTER_PATTERN.sub(" ", value).split()
    return " ".join(words)[:max_length].rstrip()
