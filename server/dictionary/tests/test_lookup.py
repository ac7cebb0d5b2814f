import pytest

from dictionary.serializers import MAX_FORM_COUNT, MAX_FORM_LENGTH
from tests.support import assert_success, get_error, get_field_errors
from tests.test_openapi import list_schema_errors

pytestmark = pytest.mark.usefixtures("loaded_dictionary")


def send_lookup(user, forms):
    return user.send("POST", "/dictionary/lookup", {"forms": forms})


def get_entries(user, form):
    return assert_success(send_lookup(user, [form])).json()["entries"][form]


def get_readings(user, form):
    [entry] = get_entries(user, form)
    return entry["readings"]


def list_definitions(entry):
    return [sense["definition"] for sense in entry["senses"]]


@pytest.mark.parametrize(
    ("form", "expected_pinyin"),
    [
        ("行", ["xíng", "háng", "héng"]),
        ("长", ["zhǎng", "cháng"]),
        ("了", ["le", "liǎo", "liào"]),
        ("绿", ["lǜ", "lù"]),
        ("一点儿", ["yī diǎn r"]),
        ("东西", ["dōng xi", "dōng xī"]),
        ("说", ["shuō", "shuì"]),
        ("𰻝", ["biáng"]),
    ],
)
def test_every_reading_is_listed_with_the_common_one_first(owner, form, expected_pinyin):
    assert [reading["pinyin"] for reading in get_readings(owner, form)] == expected_pinyin


@pytest.mark.parametrize("form", ["书", "書"])
def test_w1_simplified_and_traditional_both_match(owner, form):
    [reading] = get_readings(owner, form)
    assert (reading["pinyin"], reading["tone"], reading["definitions"][0]) == ("shū", 1, "book")


def test_w2_only_the_candidates_that_are_words_have_entries(owner):
    entries = send_lookup(owner, ["去银行", "银行", "行"]).json()["entries"]
    first_readings = {form: entry["readings"][0]["pinyin"] for form, [entry] in entries.items()}
    assert first_readings == {"银行": "yín háng", "行": "xíng"}


def test_each_syllable_has_its_own_tone(owner):
    assert get_readings(owner, "东西")[0]["syllables"] == [
        {"pinyin": "dōng", "tone": 1},
        {"pinyin": "xi", "tone": 5},
    ]


def test_each_reading_has_its_own_definitions(owner):
    definitions = [reading["definitions"] for reading in get_readings(owner, "东西")]
    assert definitions == [["thing", "stuff", "person"], ["east and west"]]


def test_a_surname_reading_comes_last(owner):
    assert get_readings(owner, "单")[-1]["definitions"] == ["surname Shan"]


def test_a_variant_has_the_meaning_of_its_standard_form(owner):
    assert get_entries(owner, "一点儿")[0]["definition"].startswith("a bit")


@pytest.mark.parametrize(
    ("form", "expected_headword"),
    [
        ("ran", "run"),
        ("mice", "mouse"),
        ("women", "woman"),
        ("don't", "don't"),
        ("hello", "hello"),
        ("he", "he"),
        ("was", "be"),
        ("does", "do"),
        ("stories", "story"),
        ("boxes", "box"),
        ("stopped", "stop"),
        ("happiest", "happy"),
        ("building", "building"),
        ("café", "cafe"),
        ("paris", "Paris"),
        ("ice cream", "ice cream"),
    ],
)
def test_the_best_english_entry_comes_first(owner, form, expected_headword):
    assert get_entries(owner, form)[0]["headword"] == expected_headword


def test_a_form_can_have_several_entries(owner):
    assert [entry["headword"] for entry in get_entries(owner, "saw")] == ["see", "saw"]


def test_a_regular_inflection_has_one_lemma(owner):
    assert [entry["headword"] for entry in get_entries(owner, "hoping")] == ["hope"]


def test_an_inflection_has_only_its_own_part_of_speech(owner):
    [entry] = get_entries(owner, "ran")
    assert {sense["part_of_speech"] for sense in entry["senses"]} == {"verb"}


def test_he_is_a_pronoun_and_not_helium(owner):
    [entry] = get_entries(owner, "he")
    assert [sense["part_of_speech"] for sense in entry["senses"]] == ["pronoun"]


def test_a_contraction_is_spelled_out(owner):
    assert get_entries(owner, "don't")[0]["definition"] == "short for “do not”"


def test_a_vulgar_english_sense_is_left_out(owner):
    definitions = list_definitions(get_entries(owner, "cock")[0])
    assert "adult male chicken" in definitions
    assert "obscene" not in " ".join(definitions)


def test_a_vulgar_chinese_gloss_is_left_out(owner):
    definitions = get_readings(owner, "幹")[0]["definitions"]
    assert "to do" in definitions
    assert "vulgar" not in " ".join(definitions)


def test_unknown_forms_are_omitted(owner):
    assert send_lookup(owner, ["zzxqy", "行行行行", "%"]).json() == {"entries": {}}


def test_the_reply_matches_its_schema(owner):
    reply = send_lookup(owner, ["行", "T恤", "saw", "the"]).json()
    assert len(reply["entries"]) == 4
    assert list_schema_errors("DictionaryLookup", reply) == []


def test_a_lookup_adds_one_query_to_authentication(owner, django_assert_num_queries):
    with django_assert_num_queries(2):
        send_lookup(owner, ["银行", "行", "ran", "mice"])


@pytest.mark.parametrize(
    ("forms", "expected_code"),
    [
        (["a"] * (MAX_FORM_COUNT + 1), "too_many"),
        (["a" * (MAX_FORM_LENGTH + 1)], "too_long"),
        (["a\x00"], "invalid"),
        ([1], "invalid"),
        ("word", "invalid"),
    ],
)
def test_invalid_forms_are_refused(owner, forms, expected_code):
    assert get_field_errors(send_lookup(owner, forms)) == {"forms": expected_code}


def test_a_lookup_needs_an_access_token(anonymous):
    assert get_error(send_lookup(anonymous, ["行"])) == (401, "not_authenticated")
