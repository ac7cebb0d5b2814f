"""Groups CC-CEDICT's lines by form and pronunciation, and orders them."""

import math
import re
from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence
from typing import NamedTuple

from dictionary.entries import StoredReading
from dictionary.forms import is_chinese
from dictionary.generation.glosses import format_gloss
from dictionary.generation.pinyin import parse_syllables
from dictionary.generation.unihan import ReadingFrequencies

LINE = re.compile(r"(\S+) (\S+) \[([^\]]+)\] /(.+)/")
VARIANT_GLOSS = re.compile(r"(?:\(?[\w.]+\)? ){0,2}variant of ([^|\[\s]+)(?:\|[^\[\s]+)?\[(.+?)\]")
MINOR_GLOSS = re.compile(rf"{VARIANT_GLOSS.pattern}|used in |see |surname ")
OFFENSIVE_GLOSS = re.compile(r"\([^()]*\b(?:vulgar|offensive|slur)\b[^()]*\)")


class Line(NamedTuple):
    traditional: str
    simplified: str
    pinyin: str
    glosses: list[str]

    @property
    def is_proper_noun(self) -> bool:
        return self.pinyin[0].isupper()

    @property
    def is_minor(self) -> bool:
        return all(MINOR_GLOSS.match(gloss) for gloss in self.glosses)


def parse_lines(text: str) -> list[Line]:
    matches = (LINE.match(line) for line in text.split("\n") if not line.startswith("#"))
    return [Line(match[1], match[2], match[3], match[4].split("/")) for match in matches if match]


def build_readings_by_form(
    lines: Sequence[Line], frequencies: ReadingFrequencies
) -> dict[str, list[StoredReading]]:
    """Forms without a Han character, such as "OK", are left to the English dictionary."""
    lines_by_word = {(line.traditional, line.pinyin): line for line in lines}
    lines_by_form = defaultdict(list)
    for line in lines:
        for form in filter(is_chinese, {line.traditional, line.simplified}):
            lines_by_form[form].append(line)
    readings_by_form = {
        form: _build_readings(form, _remove_offensive_glosses(lines), lines_by_word, frequencies)
        for form, lines in lines_by_form.items()
    }
    return {form: readings for form, readings in readings_by_form.items() if readings}


def _remove_offensive_glosses(lines: list[Line]) -> list[Line]:
    """A form that has no other glosses keeps them."""
    filtered_lines = [
        line._replace(glosses=glosses)
        for line in lines
        if (glosses := [gloss for gloss in line.glosses if not OFFENSIVE_GLOSS.search(gloss)])
    ]
    has_meaning = any(
        not gloss.startswith("CL:") for line in filtered_lines for gloss in line.glosses
    )
    return filtered_lines if has_meaning else lines


def _build_readings(
    form: str,
    lines: Iterable[Line],
    lines_by_word: Mapping[tuple[str, str], Line],
    frequencies: ReadingFrequencies,
) -> list[StoredReading]:
    def get_sort_key(line: Line) -> tuple[bool, bool, int, int, int]:
        return (
            line.is_proper_noun,
            line.is_minor,
            -_estimate_frequency(form, line.pinyin, frequencies),
            # Of the homophones that one form merges, the common one tends to have more glosses.
            -len(line.glosses),
            -sum(map(len, line.glosses)),
        )

    lines_by_pronunciation = defaultdict(list)
    for line in sorted(lines, key=get_sort_key):
        lines_by_pronunciation[line.pinyin.lower()].append(line)

    readings = []
    for homophones in lines_by_pronunciation.values():
        pinyin, tones = zip(*parse_syllables(homophones[0].pinyin), strict=True)
        if definitions := _list_definitions(form, homophones, lines_by_word):
            readings.append(StoredReading(" ".join(pinyin), list(tones), definitions))
    return readings


def _estimate_frequency(word: str, numbered_pinyin: str, frequencies: ReadingFrequencies) -> int:
    """Unihan counts characters, not words, so a word scores the product of its characters."""
    syllables = parse_syllables(numbered_pinyin.lower())
    return math.prod(
        1 + frequencies[character, pinyin]
        for character, (pinyin, _) in zip(word, syllables, strict=False)
    )


def _list_definitions(
    form: str, lines: Sequence[Line], lines_by_word: Mapping[tuple[str, str], Line]
) -> list[str]:
    """A "variant of" gloss is preceded by the glosses of the word that it refers to."""
    glosses = []
    for line in lines:
        for gloss in line.glosses:
            variant = VARIANT_GLOSS.fullmatch(gloss)
            target = lines_by_word.get((variant[1], variant[2])) if variant else None
            if target:
                glosses += _remove_offensive_glosses([target])[0].glosses
            if not target or form not in (target.traditional, target.simplified):
                glosses.append(gloss)
    is_traditional = all(form != line.simplified for line in lines)
    definitions = (format_gloss(gloss, is_traditional=is_traditional) for gloss in glosses)
    return list(dict.fromkeys(filter(None, definitions)))
