"""Reads WordNet's database files, whose format is described in `wndb(5)`."""

import re
from collections import defaultdict
from collections.abc import Iterator
from pathlib import Path
from typing import NamedTuple

from dictionary.entries import StoredSense
from dictionary.models import PartOfSpeech

MAX_SENSES_PER_PART_OF_SPEECH = 4
FILE_SUFFIXES = {
    PartOfSpeech.NOUN.value: "noun",
    PartOfSpeech.VERB.value: "verb",
    PartOfSpeech.ADJECTIVE.value: "adj",
    PartOfSpeech.ADVERB.value: "adv",
}
FILE_SUFFIX_BY_SYNSET_TYPE = {"1": "noun", "2": "verb", "3": "adj", "4": "adv", "5": "adj"}

# Usage pointers to the synsets "obscenity", "ethnic slur" and "disparagement". The group is the
# number of the word that the pointer applies to, or 00 for all of the synset's words.
OFFENSIVE_USAGE_POINTER = re.compile(r";u (?:07124340|06718862|06717170) n (\w\w)")
OFFENSIVE_DEFINITION = re.compile(
    r"\b(?:offensive|vulgar|obscene|derogatory|disparaging) (?:term|name|word|slang)|ethnic slur"
)


class Synset(NamedTuple):
    words: list[str]
    definition: str
    offensive_words: list[str]


class WordSense(NamedTuple):
    # With its capitals: "Paris".
    spelling: str
    is_offensive: bool
    sense: StoredSense


def parse_synset(line: str) -> Synset:
    header, _, gloss = line.partition(" | ")
    fields = header.split()
    word_fields = fields[4 : 4 + 2 * int(fields[3], 16) : 2]
    # An adjective may end in a position marker such as "(p)".
    words = [re.sub(r"\(\w+\)$", "", word).replace("_", " ") for word in word_fields]
    # Quoted examples follow the definition, which itself quotes as `this'.
    definition = re.sub(r"`([^`']*)'", r"“\1”", re.split(r'[;:] ?"', gloss)[0]).strip(" ;\n")
    numbers = {int(number, 16) for number in OFFENSIVE_USAGE_POINTER.findall(header)}
    if 0 in numbers or OFFENSIVE_DEFINITION.search(definition):
        return Synset(words, definition, words)
    return Synset(words, definition, [words[number - 1] for number in sorted(numbers)])


def read_word_senses(directory: Path) -> dict[str, list[WordSense]]:
    """The senses of each lower-case lemma, by part of speech and then in WordNet's order."""
    frequencies = _read_frequencies(directory)
    senses_by_form = defaultdict(list)
    for part_of_speech, suffix in FILE_SUFFIXES.items():
        synsets = {
            line[:8]: parse_synset(line) for line in _read_lines(directory / f"data.{suffix}")
        }
        for line in _read_lines(directory / f"index.{suffix}"):
            lemma, _, synset_count, *fields = line.split()
            form = lemma.replace("_", " ")
            counts = iter(sorted(frequencies[lemma, suffix], reverse=True))
            for offset in fields[-int(synset_count) :]:
                synset = synsets[offset]
                spelling = max(word for word in synset.words if word.lower() == form)
                sense = StoredSense(part_of_speech, next(counts, 0), synset.definition)
                is_offensive = spelling in synset.offensive_words
                senses_by_form[form].append(WordSense(spelling, is_offensive, sense))
    return senses_by_form


def select_senses(word_senses: list[WordSense]) -> list[WordSense]:
    """Keep the first few of each part of speech, and offensive ones only if there are no others."""
    allowed_senses = [item for item in word_senses if not item.is_offensive] or word_senses
    senses_by_part_of_speech = defaultdict(list)
    for item in allowed_senses:
        senses_by_part_of_speech[item.sense.part_of_speech].append(item)
    return [
        item
        for items in senses_by_part_of_speech.values()
        for item in items[:MAX_SENSES_PER_PART_OF_SPEECH]
    ]


def read_irregular_forms(directory: Path) -> dict[str, dict[str, list[str]]]:
    lemmas_by_part_of_speech: dict[str, dict[str, list[str]]] = {}
    for part_of_speech, suffix in FILE_SUFFIXES.items():
        lemmas_by_form = lemmas_by_part_of_speech[part_of_speech] = {}
        for line in _read_lines(directory / f"{suffix}.exc"):
            form, *lemmas = (word.replace("_", " ") for word in line.split())
            lemmas_by_form[form] = list(dict.fromkeys([*lemmas_by_form.get(form, []), *lemmas]))
    return lemmas_by_part_of_speech


def _read_frequencies(directory: Path) -> defaultdict[tuple[str, str], list[int]]:
    frequencies = defaultdict(list)
    for line in _read_lines(directory / "cntlist.rev"):
        sense_key, _, count = line.split()
        lemma, _, sense_id = sense_key.partition("%")
        frequencies[lemma, FILE_SUFFIX_BY_SYNSET_TYPE[sense_id[0]]].append(int(count))
    return frequencies


def _read_lines(path: Path) -> Iterator[str]:
    """The licence header is indented, and is skipped."""
    return (line for line in path.read_text("utf-8").splitlines() if not line.startswith(" "))
