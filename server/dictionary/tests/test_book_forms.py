import json
from base64 import b64decode
from pathlib import Path

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from core.errors import ValidationFailedError
from dictionary.epub_text import MAX_MARKUP_BYTES, extract_texts, parse_text_nodes
from dictionary.forms import find_chinese_forms, find_english_forms, normalize_text
from dictionary.offline_file import encode_offline_file
from dictionary.tests.epubs import build_archive

CASES_PATH = Path(__file__).parents[3] / "tests" / "cases" / "dictionary.json"
CASES = json.loads(CASES_PATH.read_text("utf-8"))

markup_fragments = st.sampled_from(
    ["<", ">", "</", "<!", "<![", "<![CDATA[", "]]>", "<!--", "<?", "&", "&#", '"', "p", "rt", " "]
)


def extract_chapter_texts(document):
    return extract_texts(build_archive({"chapter.xhtml": document}))


@pytest.mark.parametrize(
    ("markup", "expected_text"),
    [
        ("<p>wh<i>al</i>e</p>", "whale"),
        ("<p><ruby>银<rp>(</rp><rt>yín</rt><rp>)</rp></ruby>行</p>", "银行"),
        ("<p><ruby>银<rt>yín</ruby>行</p>", "银行"),
        ("<p>caf&eacute; &#x884C;</p>", "café 行"),
        ("<script/><title/><p>after</p>", "after"),
        ('<p>one<span class="line">two</span></p>', "two"),
        ("<p>first</p><p>un<b>closed</p>", "unclosed"),
    ],
)
def test_the_text_is_extracted_as_it_is_displayed(markup, expected_text):
    assert expected_text in extract_chapter_texts(markup)


@pytest.mark.parametrize("encoding", ["utf-16", "gb18030"])
def test_a_document_is_decoded_in_its_own_encoding(encoding):
    document = f'<?xml version="1.0" encoding="{encoding}"?><p>银行</p>'.encode(encoding)
    assert "银行" in extract_chapter_texts(document)


def test_a_declared_entity_is_not_expanded():
    assert "&word;" in extract_chapter_texts('<!DOCTYPE p [<!ENTITY word "whale">]><p>&word;</p>')


def test_too_much_markup_is_refused():
    with pytest.raises(ValidationFailedError, match="file: too_long"):
        extract_chapter_texts(b" " * (MAX_MARKUP_BYTES + 1))


def test_a_numeric_reference_of_any_length_is_tolerated():
    assert "after" in extract_chapter_texts(f"<p>&#{'9' * 5000};</p><p>after</p>")


@settings(derandomize=True, deadline=None, max_examples=500)
@given(fragments=st.lists(markup_fragments, max_size=20))
def test_malformed_markup_keeps_the_text_before_it(fragments):
    assert "whale" in parse_text_nodes("<p>whale</p>" + "".join(fragments))


@settings(derandomize=True, deadline=None)
@given(text=st.text("银行家。"), known_forms=st.sets(st.text("银行家人", min_size=1, max_size=5)))
def test_exactly_the_known_substrings_are_found(text, known_forms):
    assert find_chinese_forms(text, known_forms) == {form for form in known_forms if form in text}


@pytest.mark.parametrize("case", CASES["english_presses"], ids=lambda case: case["sentence"])
def test_every_form_that_the_app_generates_is_found(case):
    assert find_english_forms(normalize_text(case["sentence"])) >= set(case["forms"])


def test_the_offline_file_is_the_one_that_the_app_reads():
    case = CASES["offline_file"]
    assert encode_offline_file(case["entries"]) == b64decode(case["base64"])
