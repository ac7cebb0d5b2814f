import bz2
import gzip
from argparse import ArgumentParser
from collections.abc import Iterable, Sequence
from pathlib import Path
from typing import Any

import orjson
from django.core.management.base import BaseCommand

from dictionary import data_files
from dictionary.entries import StoredReading, StoredSense
from dictionary.generation import cedict, english, unihan, wordnet
from dictionary.models import DictionaryLanguage

# form, headword, content
SourceRow = tuple[str, str, Sequence[StoredReading | StoredSense]]


class Command(BaseCommand):
    help = "Rewrite dictionary/data from the source files. Run it through regenerate_data.sh."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("cedict_path", type=Path)
        parser.add_argument("unihan_path", type=Path)
        parser.add_argument("wordnet_directory", type=Path)

    def handle(self, *args: Any, **options: Any) -> None:
        write_chinese_data(options["cedict_path"], options["unihan_path"])
        write_english_data(options["wordnet_directory"])


def write_chinese_data(cedict_path: Path, unihan_path: Path) -> None:
    with bz2.open(unihan_path, "rt", encoding="utf-8") as unihan_lines:
        frequencies = unihan.parse_reading_frequencies(unihan_lines)
    lines = cedict.parse_lines(cedict_path.read_text("utf-8"))
    readings_by_form = cedict.build_readings_by_form(lines, frequencies)
    rows = ((form, form, readings) for form, readings in readings_by_form.items())
    write_rows(data_files.CHINESE_ENTRIES_PATH, DictionaryLanguage.CHINESE, rows)


def write_english_data(wordnet_directory: Path) -> None:
    senses_by_form = english.merge_senses(
        english.parse_function_words(data_files.FUNCTION_WORDS_PATH.read_text("utf-8")),
        wordnet.read_word_senses(wordnet_directory),
    )
    rows = (
        (form, english.choose_headword(form, senses), [item.sense for item in senses])
        for form, senses in senses_by_form.items()
    )
    write_rows(data_files.ENGLISH_ENTRIES_PATH, DictionaryLanguage.ENGLISH, rows)
    irregular_forms = wordnet.read_irregular_forms(wordnet_directory)
    data_files.IRREGULAR_FORMS_PATH.write_bytes(orjson.dumps(irregular_forms))


def write_rows(path: Path, lang: DictionaryLanguage, rows: Iterable[SourceRow]) -> None:
    """Sorted rows load fastest, and the same sources always give the same bytes."""
    lines = sorted(
        f"{form}\t{headword}\t{lang.value}\t{orjson.dumps(content, default=tuple).decode()}\n"
        for form, headword, content in rows
    )
    text = "".join(lines).replace("\\", "\\\\")
    path.write_bytes(gzip.compress(text.encode(), mtime=0))
