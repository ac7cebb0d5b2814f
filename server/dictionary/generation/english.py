"""Merges the function words with WordNet."""

from collections import defaultdict
from collections.abc import Mapping

from dictionary.entries import StoredSense
from dictionary.generation.wordnet import WordSense, select_senses
from dictionary.models import PartOfSpeech

# Above every frequency in WordNet, so that a function word's own senses come first.
FUNCTION_WORD_FREQUENCY = 100_000


def parse_function_words(text: str) -> dict[str, list[WordSense]]:
    senses_by_form = defaultdict(list)
    for line in text.splitlines():
        if line.startswith("#"):
            continue
        spelling, part_of_speech, definition = line.split("\t")
        sense = StoredSense(PartOfSpeech(part_of_speech).value, FUNCTION_WORD_FREQUENCY, definition)
        senses_by_form[spelling.lower()].append(WordSense(spelling, False, sense))
    return senses_by_form


def merge_senses(
    function_words: Mapping[str, list[WordSense]], wordnet: Mapping[str, list[WordSense]]
) -> dict[str, list[WordSense]]:
    """A function word keeps only WordNet's attested common senses: "he" is not helium."""
    senses_by_form = dict(wordnet)
    for form, senses in function_words.items():
        senses_by_form[form] = senses + [
            item for item in wordnet.get(form, []) if item.sense.frequency and item.spelling == form
        ]
    return {form: select_senses(senses) for form, senses in senses_by_form.items()}


def choose_headword(form: str, senses: list[WordSense]) -> str:
    """Use capitals only if every sense has them."""
    return form if any(item.spelling == form for item in senses) else senses[0].spelling
