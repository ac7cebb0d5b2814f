import unicodedata

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from dictionary.generation.cedict import Line, parse_lines
from dictionary.generation.glosses import format_gloss
from dictionary.generation.pinyin import TONE_MARKS, parse_syllables
from dictionary.generation.unihan import parse_reading_frequencies
from dictionary.generation.wordnet import parse_synset

syllables = st.from_regex(r"(zh|[bdlnqx])?(a|ao|ei|iu|ou|uai|ui|u:|u:e|iong)", fullmatch=True)
words = st.text("书書行𰻝T", min_size=1)
glosses = st.text(st.characters(exclude_characters="/\n"), min_size=1)


@pytest.mark.parametrize(
    ("numbered_pinyin", "expected_syllables"),
    [
        ("lu:4", [("lǜ", 4)]),
        ("nu:e4", [("nüè", 4)]),
        ("gui4 liu2", [("guì", 4), ("liú", 2)]),
        ("kuai4 zou3", [("kuài", 4), ("zǒu", 3)]),
        ("Ou1", [("Ōu", 1)]),
        ("dian3 r5", [("diǎn", 3), ("r", 5)]),
        ("m2", [("ḿ", 2)]),
        ("xx5", [("?", 5)]),
        ("T xu4", [("T", 5), ("xù", 4)]),
        ("11 Qu1", [("11", 5), ("Qū", 1)]),
        ("yi1 , er4", [("yī", 1), ("èr", 4)]),
    ],
)
def test_numbered_pinyin_gets_tone_marks(numbered_pinyin, expected_syllables):
    assert parse_syllables(numbered_pinyin) == expected_syllables


@settings(derandomize=True, deadline=None)
@given(letters=syllables, tone=st.integers(1, 4))
def test_a_syllable_gains_exactly_one_mark(letters, tone):
    [(pinyin, _)] = parse_syllables(f"{letters}{tone}")
    before_mark, after_mark = unicodedata.normalize("NFD", pinyin).split(TONE_MARKS[tone])
    assert before_mark + after_mark == letters.replace(":", "\u0308")


@settings(derandomize=True, deadline=None)
@given(line=st.builds(Line, words, words, syllables, st.lists(glosses, min_size=1)))
def test_a_formatted_line_parses_back(line):
    text = (
        f"# note\n{line.traditional} {line.simplified} [{line.pinyin}] /{'/'.join(line.glosses)}/"
    )
    assert parse_lines(text) == [line]


@pytest.mark.parametrize(
    ("gloss", "expected_text"),
    [
        ("CL:本[ben3],冊|册[ce4]", ""),
        ("light; ray (CL:道[dao4])", "light; ray"),
        ("abbr. for 書經|书经[Shu1 jing1]", "short for 书经 (Shū jīng)"),
        ("Taiwan pr. [lu:4]", "Taiwan pronounced lǜ"),
        ("to give sb sth", "to give somebody something"),
        ("MP3 player", "MP3 player"),
    ],
)
def test_a_gloss_becomes_plain_text(gloss, expected_text):
    assert format_gloss(gloss, is_traditional=False) == expected_text


def test_a_traditional_entry_cites_traditional_words():
    assert format_gloss("see 書經|书经", is_traditional=True) == "see 書經"


def test_reading_frequencies_combine_both_unihan_fields():
    lines = ["U+884C\tkHanyuPinlu\txíng(2943) háng(218)\n", "U+884C\tkMandarin\txíng\n", "# note"]
    assert parse_reading_frequencies(lines) == {("行", "xíng"): 2944, ("行", "háng"): 218}


def test_a_synset_loses_its_markers_and_examples():
    synset = parse_synset('00000001 00 s 02 well_off(p) 0 rich 0 000 | having money; "a rich man" ')
    assert (synset.words, synset.definition) == (["well off", "rich"], "having money")


def test_a_usage_pointer_can_mark_one_word_of_a_synset():
    synset = parse_synset("00000001 00 n 02 mild 0 rude 0 001 ;u 07124340 n 0201 | a thing")
    assert synset.offensive_words == ["rude"]
