"""Converts stored rows to the API's `DictionaryEntry`."""

from collections.abc import Sequence
from textwrap import shorten
from typing import Any, NamedTuple

from dictionary.models import DictionaryLanguage

MAX_SUMMARY_LENGTH = 200
SUMMARY_GLOSS_COUNT = 3

Entry = dict[str, Any]


class StoredReading(NamedTuple):
    # Syllables with tone marks, separated by spaces.
    pinyin: str
    tones: list[int]
    definitions: list[str]


class StoredSense(NamedTuple):
    part_of_speech: str
    # Occurrences of this sense in WordNet's tagged corpus.
    frequency: int
    definition: str


def build_chinese_entry(headword: str, readings: Sequence[StoredReading]) -> Entry:
    return {
        "headword": headword,
        "lang": DictionaryLanguage.CHINESE.value,
        "readings": [_build_reading(reading) for reading in readings],
        "senses": [],
        "definition": _shorten_summary("; ".join(readings[0].definitions[:SUMMARY_GLOSS_COUNT])),
    }


def build_english_entry(headword: str, senses: Sequence[StoredSense]) -> Entry:
    return {
        "headword": headword,
        "lang": DictionaryLanguage.ENGLISH.value,
        "readings": [],
        "senses": [
            {"part_of_speech": sense.part_of_speech, "definition": sense.definition}
            for sense in senses
        ],
        "definition": _shorten_summary(senses[0].definition),
    }


def _build_reading(reading: StoredReading) -> dict[str, Any]:
    syllables = zip(reading.pinyin.split(" "), reading.tones, strict=True)
    return {
        "pinyin": reading.pinyin,
        "tone": reading.tones[0],
        "syllables": [{"pinyin": pinyin, "tone": tone} for pinyin, tone in syllables],
        "definitions": reading.definitions,
    }


def _shorten_summary(text: str) -> str:
    # `shorten` is slow even for a text that fits.
    if len(text) <= MAX_SUMMARY_LENGTH:
        return text
    return shorten(text, MAX_SUMMARY_LENGTH, placeholder="…")
