"""Turns titles, authors and queries into the keys and terms that the search index holds."""

import hashlib
import re
import unicodedata
from collections.abc import Sequence

from books.models import MAX_TITLE_LENGTH

MAX_WORD_LENGTH = 24
LEADING_ARTICLES = ("a", "an", "the")

# Kana, Han and Hangul.
CJK_RANGES = "\u3040-\u30fa\u30fc-\u30ff\u3400-\u9fff\uac00-\ud7af\U00020000-\U000323af"
CJK_PATTERN = re.compile(f"[{CJK_RANGES}]")
WORD_PATTERN = re.compile(rf"[{CJK_RANGES}]+|[^\W_{CJK_RANGES}]+")
# A series or edition note, as in "Eldest (Inheritance, #2)".
TRAILING_NOTE_PATTERN = re.compile(r"(?<=\S)\s*\([^()]*\)$")

# Apostrophes, and the letters that Unicode does not decompose into a base letter and an accent.
REPLACEMENTS = str.maketrans(
    {"'": "", "\u2019": "", "&": " and ", "æ": "ae", "œ": "oe", "ø": "o", "ł": "l", "đ": "d"}
)


def split_words(text: str) -> list[str]:
    """Drop case, accents and punctuation. A run of CJK characters counts as one word."""
    if not text.isascii():
        decomposed = unicodedata.normalize("NFKD", text)
        unaccented = "".join(c for c in decomposed if not unicodedata.category(c).startswith("M"))
        text = unicodedata.normalize("NFC", unaccented)
    words: list[str] = WORD_PATTERN.findall(text.casefold().translate(REPLACEMENTS))
    return [word if is_cjk(word) else word[:MAX_WORD_LENGTH] for word in words]


def is_cjk(word: str) -> bool:
    return CJK_PATTERN.match(word) is not None


def list_bigrams(word: str) -> list[str]:
    return [word[index : index + 2] for index in range(len(word) - 1)]


def build_prefix_term(prefix: str) -> str:
    """Return the term of every word that starts with `prefix` and is longer than it."""
    return f"{prefix}*"


def build_title_key(title: str) -> str:
    """Equal for titles that differ in case, accents, punctuation, article or trailing note."""
    words = split_words(TRAILING_NOTE_PATTERN.sub("", title))
    if len(words) > 1 and words[0] in LEADING_ARTICLES:
        del words[0]
    return " ".join(words)[:MAX_TITLE_LENGTH]


def build_work_key(title: str, authors: Sequence[str]) -> str:
    """Equal for the editions of one work: the same title and first author, in any name order."""
    author_words = sorted(split_words(authors[0])) if authors else []
    identity = f"{build_title_key(title) or title}/{' '.join(author_words)}"
    return hashlib.blake2b(identity.encode(), digest_size=16).hexdigest()


def collect_words(title: str, authors: Sequence[str]) -> set[str]:
    """Include each author's joined initials, so that "jk" finds "J. K. Rowling"."""
    words = set(split_words(title))
    for author in authors:
        name_words = split_words(author)
        words.update(name_words)
        if initials := "".join(word for word in name_words if len(word) == 1):
            words.add(initials)
    return words


def build_terms(words: set[str]) -> list[str]:
    """Index a CJK word by its characters and bigrams, and any other by itself and its prefixes."""
    terms: set[str] = set()
    for word in words:
        if is_cjk(word):
            terms.update(word, list_bigrams(word))
        else:
            terms.add(word)
            terms.update(build_prefix_term(word[:length]) for length in range(1, len(word)))
    return sorted(terms)
