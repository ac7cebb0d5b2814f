import gzip
import re
from io import StringIO

import pytest
from django.core.management import call_command

from dictionary.data_files import CHINESE_ENTRIES_PATH, FUNCTION_WORDS_PATH
from dictionary.generation.english import parse_function_words
from dictionary.models import DictionaryEntry, DictionaryVersion
from dictionary.selectors import get_entries_by_form

pytestmark = [pytest.mark.django_db, pytest.mark.usefixtures("loaded_dictionary")]


def run_load_command():
    output = StringIO()
    call_command("load_dictionary", stdout=output)
    return output.getvalue()


@pytest.mark.parametrize(("lang", "min_count"), [("zh", 190_000), ("en", 147_306)])
def test_each_dictionary_is_loaded_whole(lang, min_count):
    assert DictionaryEntry.objects.filter(lang=lang).count() >= min_count


def test_loading_current_data_runs_one_query(django_assert_num_queries):
    with django_assert_num_queries(1):
        assert "up to date" in run_load_command()


def test_entries_from_other_files_are_replaced():
    DictionaryVersion.objects.update(sha256="previous")
    DictionaryEntry.objects.filter(form="whale").update(form="outdated whale")

    run_load_command()

    assert get_entries_by_form(forms=["whale", "outdated whale"]).keys() == {"whale"}


def test_the_data_has_the_current_function_words():
    function_words = parse_function_words(FUNCTION_WORDS_PATH.read_text("utf-8"))
    entries = get_entries_by_form(forms=function_words)
    assert {form: entries[form][0]["definition"] for form in function_words} == {
        form: senses[0].sense.definition for form, senses in function_words.items()
    }


def test_no_chinese_entry_keeps_the_notation_of_cc_cedict():
    text = gzip.decompress(CHINESE_ENTRIES_PATH.read_bytes()).decode()
    assert re.findall(r"CL:|\b[lnLN]u:|\||\b[a-z]*[aeiou](?:n|ng|r)?[1-5]\b", text) == []
