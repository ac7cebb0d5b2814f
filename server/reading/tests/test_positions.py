"""What `tests/cases/positions.json` leaves out: validation, clamping and separate members."""

from datetime import datetime

import pytest
from django.utils import timezone

from tests.support import generate_id, get_field_errors

EPUB = {"file_id": generate_id(), "cfi": "epubcfi(/6/4!/4/2/1:0)", "pct": 10}
AUDIO = {"track_id": generate_id(), "seconds": 60}


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({}, {"epub": "required", "audio": "required"}),
        ({"epub": EPUB, "audio": AUDIO}, {"epub": "invalid", "audio": "invalid"}),
        ({"epub": EPUB, "progress_pct": 101}, {"progress_pct": "out_of_range"}),
        ({"epub": "epubcfi(/6/4)"}, {"epub": "invalid"}),
        ({"epub": EPUB | {"pct": "nan"}}, {"epub": "invalid"}),
        ({"epub": EPUB | {"cfi": "a" * 2_001}}, {"epub": "too_long"}),
        ({"audio": AUDIO | {"seconds": -1}}, {"audio": "out_of_range"}),
    ],
)
def test_an_invalid_position_is_refused(owner, book_id, fields, expected_errors):
    assert get_field_errors(owner.send_position(book_id, **fields)) == expected_errors


def test_a_future_timestamp_is_clamped(owner, book_id):
    owner.send_position(book_id, epub=EPUB, changed_at="2999-01-01T00:00:00Z")
    updated_at = owner.get_state(book_id)["epub_position_updated_at"]
    assert datetime.fromisoformat(updated_at) <= timezone.now()


def test_p3_each_member_has_their_own_position(owner, member, book_id):
    owner.send_position(book_id, epub=EPUB | {"pct": 60})
    member.send_position(book_id, epub=EPUB | {"pct": 20})
    assert [user.get_state(book_id)["epub_pct"] for user in (owner, member)] == [60, 20]


def test_an_ignored_position_creates_no_row(owner, book_id):
    owner.send_position(book_id, epub=EPUB, read_index=1)
    assert owner.get_rows("reading_states") == []
