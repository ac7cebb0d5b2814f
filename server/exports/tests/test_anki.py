import csv

from tests.support import LATER_CHANGED_AT, assert_success
from words.tests.support import PENDING_FIELDS, save_word


def download_lines(client):
    response = client.send("GET", f"/export/words?member_id={client.member_id}")
    return assert_success(response).content.decode().splitlines()


def read_notes(client):
    lines = [line for line in download_lines(client) if not line.startswith("#")]
    return list(csv.reader(lines, delimiter="\t"))


def test_an_empty_list_has_only_the_headers(owner):
    assert download_lines(owner) == [
        "#separator:Tab",
        "#html:true",
        "#tags:hearthleaf",
        "#columns:Front\tBack",
    ]


def test_a_note_has_the_chosen_reading_the_definition_and_the_source(owner, book_id):
    save_word(owner, book_id, chosen_reading_index=1, definition="row")
    assert read_notes(owner) == [["行", "háng<br>row<br>三人行<br>Matilda"]]


def test_a_word_from_two_books_is_one_note(owner, book_id):
    save_word(owner, book_id)
    second_book_id = owner.create_book(title="Heidi")
    save_word(owner, second_book_id, context="", changed_at=LATER_CHANGED_AT, **PENDING_FIELDS)
    assert read_notes(owner) == [["行", "xíng<br>to walk<br>三人行<br>Matilda<hr>Heidi"]]


def test_markup_and_separators_stay_text(owner, book_id):
    definition = '<b>"a"</b>\t[sound:a.mp3]\nb'
    save_word(owner, book_id, **PENDING_FIELDS | {"definition": definition, "context": ""})
    expected_back = "&lt;b&gt;&quot;a&quot;&lt;/b&gt;\t&#91;sound:a.mp3]<br>b<br>Matilda"
    assert read_notes(owner) == [["行", expected_back]]


def test_a_headword_is_neither_a_comment_nor_a_formula(owner, book_id):
    save_word(owner, book_id, headword="#tag")
    save_word(owner, book_id, headword="=1")
    assert {front for front, _ in read_notes(owner)} == {"#tag", "&#61;1"}
