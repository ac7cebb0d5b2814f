"""Converts the text of single cells."""

import html
import math
import re
import unicodedata

from books.models import MAX_AUTHOR_COUNT, MAX_AUTHOR_LENGTH, MAX_PAGE_COUNT
from catalog.records import clean_isbn
from reviews.models import MAX_RATING

# Every control character except the tab and the line feed.
CONTROL_PATTERN = re.compile(r"[\x00-\x08\x0b-\x1f\x7f-\x9f]")
LINE_BREAK_TAG_PATTERN = re.compile(r"<br ?/?>|</(?:p|div|li|blockquote)>", re.IGNORECASE)
TAG_PATTERN = re.compile(r"</?[a-z][a-z0-9]*(?:\s[^<>]*)?/?>", re.IGNORECASE)
EMPTY_LINES_PATTERN = re.compile(r"\n{3,}")
AUTHOR_SEPARATOR_PATTERN = re.compile("[;\uff1b、]")
AUTHOR_COMMA_PATTERN = re.compile(r",(?! ?(?:Jr|Sr|II|III|PhD)\b)")

EXPONENT_PATTERN = re.compile(r"(\d)(?:[.,](\d+))?E\+?(\d\d?)", re.ASCII)
# An ISBN-10 starts with at most three zeros, so a shorter number is something else.
UNPADDED_ISBN_PATTERN = re.compile(r"[1-9]\d{6,8}", re.ASCII)
# 9.78123E+12 written out in full, which passes the checksum one time in ten.
ZERO_FILLED_ISBN_PATTERN = re.compile(r"97[89]\d{4}0{6}", re.ASCII)


def clean_line(text: str) -> str:
    return " ".join(unicodedata.normalize("NFC", CONTROL_PATTERN.sub(" ", text)).split())


def convert_html_to_text(markup: str) -> str:
    text = html.unescape(TAG_PATTERN.sub("", LINE_BREAK_TAG_PATTERN.sub("\n", markup)))
    text = unicodedata.normalize("NFC", CONTROL_PATTERN.sub("", text))
    return EMPTY_LINES_PATTERN.sub("\n\n", text).strip()


def split_authors(text: str, *, is_comma_separated: bool) -> list[str]:
    """Unless `is_comma_separated`, "Dahl, Roald" is one author."""
    line = clean_line(text)
    if is_comma_separated:
        line = AUTHOR_COMMA_PATTERN.sub(";", line)
    names = (name.strip()[:MAX_AUTHOR_LENGTH] for name in AUTHOR_SEPARATOR_PATTERN.split(line))
    return [name for name in names if name][:MAX_AUTHOR_COUNT]


def unwrap_identifier(text: str) -> str:
    """Undo the formula `="…"`, and the number formats that lose no digit."""
    identifier = unicodedata.normalize("NFKC", text).upper().strip("=\"' ").removesuffix(".0")
    if match := EXPONENT_PATTERN.fullmatch(identifier):
        digits = match[1] + (match[2] or "")
        if len(digits) == int(match[3]) + 1:
            return digits
    return identifier


def is_rounded_isbn(identifier: str) -> bool:
    return bool(
        EXPONENT_PATTERN.fullmatch(identifier) or ZERO_FILLED_ISBN_PATTERN.fullmatch(identifier)
    )


def parse_isbn(identifier: str) -> str | None:
    """Return 13 digits. Leading zeros are restored only if the checksum then holds."""
    if not identifier or is_rounded_isbn(identifier):
        return None
    if UNPADDED_ISBN_PATTERN.fullmatch(identifier):
        return clean_isbn(identifier.zfill(10))
    return clean_isbn(identifier)


def parse_number(text: str) -> float | None:
    """Accept a decimal point or a decimal comma."""
    try:
        number = float(unicodedata.normalize("NFKC", text).replace(",", "."))
    except ValueError:
        return None
    return number if math.isfinite(number) else None


def parse_page_count(text: str) -> int | None:
    """A separator before three digits, as in 1,216, groups thousands."""
    number = parse_number(re.sub(r"[,.\s](?=\d{3}$)", "", text))
    if number is None or not number.is_integer() or not 1 <= number <= MAX_PAGE_COUNT:
        return None
    return int(number)


def parse_rating(text: str) -> int | None:
    """Return whole stars, with a half rounded up, or None for no rating.

    Raise `ValueError` if `text` is not a number from 0 to `MAX_RATING`.
    """
    number = parse_number(text) if text else 0
    if number is None or not 0 <= number <= MAX_RATING:
        raise ValueError(f"rating {text!r} is not a number from 0 to {MAX_RATING}")
    return max(1, math.floor(number + 0.5)) if number else None
