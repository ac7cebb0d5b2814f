"""Finds the forms that occur in a text.

The app decides which forms a press generates. These functions need only return a superset.
"""

import re
import unicodedata
from collections.abc import Iterable

HAN_RANGES = "\u3007\u3400-\u4dbf\u4e00-\u9fff\uf900-\ufaff\U00020000-\U000323af"
HAN_CHARACTER = re.compile(f"[{HAN_RANGES}]")

LATIN_RUN = "[0-9A-Za-z\u00c0-\u00d6\u00d8-\u00f6\u00f8-\u024f\u0300-\u036f\ufb00-\ufb06]+"
LATIN_WORD = re.compile(f"{LATIN_RUN}(?:['-]{LATIN_RUN})*")
APOSTROPHE_VARIANT = re.compile("[\u2018\u2019\u02bc]")
HYPHEN_VARIANT = re.compile("[\u2010\u2011]")
# Soft hyphen, zero-width characters and variation selectors.
INVISIBLE_CHARACTER = re.compile(
    "[\u00ad\u200b-\u200d\u2060\ufeff\ufe00-\ufe0f\U000e0100-\U000e01ef]"
)


def is_chinese(text: str) -> bool:
    return HAN_CHARACTER.search(text) is not None


def normalize_text(text: str) -> str:
    visible_text = INVISIBLE_CHARACTER.sub("", text)
    return HYPHEN_VARIANT.sub("-", APOSTROPHE_VARIANT.sub("'", visible_text))


def remove_accents(form: str) -> str:
    """Also expands ligatures, as the English data is ASCII."""
    if form.isascii():
        return form
    decomposed = unicodedata.normalize("NFKD", form.replace("æ", "ae").replace("œ", "oe"))
    return "".join(character for character in decomposed if not unicodedata.combining(character))


def find_english_forms(text: str) -> set[str]:
    """Each word, open, closed and in parts if hyphenated, with and without an ending like `'s`."""
    forms: set[str] = set()
    for word in {word.lower() for word in LATIN_WORD.findall(text)}:
        forms.update((word, word.replace("-", ""), word.replace("-", " "), *word.split("-")))
    return forms | {form.rsplit("'", 1)[0] for form in forms}


def find_chinese_forms(text: str, known_forms: Iterable[str]) -> set[str]:
    """Each of `known_forms` that is a substring of `text`."""
    characters = set(text)
    possible_forms = {form for form in known_forms if characters.issuperset(form)}
    prefixes = {form[:end] for form in possible_forms for end in range(1, len(form) + 1)}
    found_prefixes = set()
    for start in range(len(text)):
        end = start + 1
        while end <= len(text) and (prefix := text[start:end]) in prefixes:
            found_prefixes.add(prefix)
            end += 1
    return found_prefixes & possible_forms
