"""Reduces an English form to the lemmas that it may be an inflection of."""

from functools import cache

import orjson

from dictionary.data_files import IRREGULAR_FORMS_PATH
from dictionary.models import PartOfSpeech

# (suffix, replacement), most likely first: "hoping" is "hope" rather than "hop".
SUFFIX_RULES = {
    PartOfSpeech.NOUN.value: [
        ("s", ""),
        ("ses", "s"),
        ("xes", "x"),
        ("zes", "z"),
        ("ches", "ch"),
        ("shes", "sh"),
        ("ies", "y"),
        ("men", "man"),
    ],
    PartOfSpeech.VERB.value: [
        ("s", ""),
        ("ies", "y"),
        ("es", ""),
        ("ed", "e"),
        ("ed", ""),
        ("ing", "e"),
        ("ing", ""),
    ],
    PartOfSpeech.ADJECTIVE.value: [("er", "e"), ("er", ""), ("est", "e"), ("est", "")],
    PartOfSpeech.ADVERB.value: [],
}
# Shorter lemmas are mostly abbreviations: "was" is not the plural of "WA".
MIN_LEMMA_LENGTH = 3
SHORT_LEMMAS = {"be", "do", "go", "ax"}


@cache
def load_irregular_forms() -> dict[str, dict[str, list[str]]]:
    """Lemmas by part of speech, then by form."""
    lemmas: dict[str, dict[str, list[str]]] = orjson.loads(IRREGULAR_FORMS_PATH.read_bytes())
    return lemmas


def is_irregular(form: str, part_of_speech: str) -> bool:
    return form in load_irregular_forms()[part_of_speech]


def list_possible_lemmas(form: str, part_of_speech: str) -> list[str]:
    """All lemmas of an irregular form are right; of a regular form's, the first that exists."""
    if is_irregular(form, part_of_speech):
        return load_irregular_forms()[part_of_speech][form]
    if form.endswith("ss"):
        return []
    lemmas = [
        form.removesuffix(suffix) + replacement
        for suffix, replacement in SUFFIX_RULES[part_of_speech]
        if form.endswith(suffix)
    ]
    return [lemma for lemma in lemmas if len(lemma) >= MIN_LEMMA_LENGTH or lemma in SHORT_LEMMAS]
