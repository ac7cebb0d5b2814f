from collections import defaultdict
from collections.abc import Collection, Iterable, Mapping
from typing import NamedTuple

import orjson

from dictionary.entries import (
    Entry,
    StoredReading,
    StoredSense,
    build_chinese_entry,
    build_english_entry,
)
from dictionary.forms import (
    find_chinese_forms,
    find_english_forms,
    is_chinese,
    normalize_text,
    remove_accents,
)
from dictionary.inflections import SUFFIX_RULES, is_irregular, list_possible_lemmas
from dictionary.models import DictionaryEntry, DictionaryLanguage

# A form's own entry ranks first unless a lemma is this many times as frequent:
# "building" comes before "build", but "saw" comes after "see".
EXACT_FORM_WEIGHT = 10


class Row(NamedTuple):
    headword: str
    content: str


def get_entries_by_form(*, forms: Collection[str]) -> dict[str, list[Entry]]:
    """The entries of each form that has any, best first, from one query."""
    chinese_forms = [form for form in forms if is_chinese(form)]
    spellings = {form: remove_accents(form) for form in forms if not is_chinese(form)}
    lemmas = [
        lemma
        for spelling in spellings.values()
        for part_of_speech in SUFFIX_RULES
        for lemma in list_possible_lemmas(spelling, part_of_speech)
    ]
    rows = _get_rows({*chinese_forms, *spellings.values(), *lemmas})

    entries_by_form = {
        form: [_build_chinese_entry(rows[form])] for form in chinese_forms if form in rows
    }
    for form, spelling in spellings.items():
        if entries := _list_english_entries(spelling, rows):
            entries_by_form[form] = entries
    return entries_by_form


def get_entries_for_texts(*, texts: Iterable[str]) -> dict[str, list[Entry]]:
    """The entries of every form that occurs in `texts`."""
    text = normalize_text("\n".join(texts))
    forms = find_english_forms(text)
    if is_chinese(text):
        chinese_entries = DictionaryEntry.objects.filter(lang=DictionaryLanguage.CHINESE)
        forms |= find_chinese_forms(text, chinese_entries.values_list("form", flat=True))
    return get_entries_by_form(forms=forms)


def _get_rows(forms: Collection[str]) -> dict[str, Row]:
    rows = DictionaryEntry.objects.filter(form__in=forms).values_list("form", "headword", "content")
    return {form: Row(headword, content) for form, headword, content in rows}


def _build_chinese_entry(row: Row) -> Entry:
    readings = [StoredReading(*values) for values in orjson.loads(row.content)]
    return build_chinese_entry(row.headword, readings)


def _list_senses(row: Row | None) -> list[StoredSense]:
    return [StoredSense(*values) for values in orjson.loads(row.content)] if row else []


def _list_english_entries(form: str, rows: Mapping[str, Row]) -> list[Entry]:
    """A lemma's entry has only the parts of speech in which `form` is its inflection."""
    senses_by_lemma: defaultdict[str, list[StoredSense]] = defaultdict(list)
    if form in rows:
        senses_by_lemma[form] = _list_senses(rows[form])
    for part_of_speech in SUFFIX_RULES:
        for lemma in list_possible_lemmas(form, part_of_speech):
            senses = [
                sense
                for sense in _list_senses(rows.get(lemma))
                if sense.part_of_speech == part_of_speech
            ]
            if senses and lemma != form:
                senses_by_lemma[lemma] += senses
                if not is_irregular(form, part_of_speech):
                    break

    def calculate_score(lemma: str) -> int:
        frequency = 1 + sum(sense.frequency for sense in senses_by_lemma[lemma])
        return frequency * EXACT_FORM_WEIGHT if lemma == form else frequency

    return [
        build_english_entry(
            rows[lemma].headword, sorted(senses_by_lemma[lemma], key=lambda sense: -sense.frequency)
        )
        for lemma in sorted(senses_by_lemma, key=calculate_score, reverse=True)
    ]
