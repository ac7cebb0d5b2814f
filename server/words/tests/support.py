"""Word requests for an `ApiClient`."""

from urllib.parse import urlencode

from tests.support import CHANGED_AT, assert_success, generate_id

HEADWORD = "行"
READINGS = [
    {
        "pinyin": pinyin,
        "tone": 2,
        "syllables": [{"pinyin": pinyin, "tone": 2}],
        "definitions": [definition],
    }
    for pinyin, definition in [("xíng", "to walk"), ("háng", "row")]
]
PENDING_FIELDS = {
    "readings": [],
    "chosen_reading_index": None,
    "definition": "",
    "is_definition_pending": True,
}


def build_word_key(client, book_id):
    return {"member_id": client.member_id, "book_id": book_id, "headword": HEADWORD}


def send_word(client, book_id, **fields):
    body = {
        "book_title": "The device's title",
        "lang": "zh",
        "readings": READINGS,
        "chosen_reading_index": 0,
        "definition": "to walk",
        "is_definition_pending": False,
        "context": "三人行",
        "epub_cfi": None,
        "epub_file_id": None,
        "changed_at": CHANGED_AT,
    }
    return client.send("PUT", "/words", build_word_key(client, book_id) | body | fields)


def send_word_update(client, book_id, **fields):
    return client.send("PATCH", "/words", build_word_key(client, book_id) | fields)


def send_word_delete(client, book_id, **fields):
    return client.send("DELETE", f"/words?{urlencode(build_word_key(client, book_id) | fields)}")


def send_word_review(client, word_id, **fields):
    body = {
        "id": generate_id(),
        "member_id": client.member_id,
        "word_id": word_id,
        "result": "known",
        "reviewed_at": CHANGED_AT,
    }
    return client.send("POST", "/word-reviews", body | fields)


def save_word(client, book_id, **fields):
    assert_success(send_word(client, book_id, **fields))
    return "{member_id}:{book_id}:{headword}".format_map(build_word_key(client, book_id) | fields)
