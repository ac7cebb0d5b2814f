from files.tests.support import send_file_delete, send_track_order, send_track_update, upload_file
from tests.support import generate_id, get_error


def get_orders(client):
    return {track["id"]: track["order"] for track in client.get_rows("audio_tracks")}


def test_an_update_changes_only_the_sent_fields(owner, book_id):
    track_id = upload_file(owner, book_id)
    send_track_update(owner, track_id, kind="narration")
    track = owner.get_row("audio_tracks", track_id)
    assert (track["title"], track["kind"]) == ("Chapter 1", "narration")


def test_a_member_renames_their_own_narration(member, book_id):
    track_id = upload_file(member, book_id, kind="narration")
    send_track_update(member, track_id, title="Bedtime")
    assert member.get_row("audio_tracks", track_id)["title"] == "Bedtime"


def test_a_member_cannot_turn_their_narration_into_the_books_audio(member, book_id):
    track_id = upload_file(member, book_id, kind="narration")
    assert get_error(send_track_update(member, track_id, kind="audio")) == (403, "forbidden")


def test_a_member_deletes_their_own_narration(member, book_id):
    send_file_delete(member, upload_file(member, book_id, kind="narration"))
    assert member.get_rows("audio_tracks") == []


def test_the_owner_deletes_another_members_narration(owner, member, book_id):
    send_file_delete(owner, upload_file(member, book_id, kind="narration"))
    assert owner.get_rows("audio_tracks") == []


def test_a_repeated_deletion_succeeds(owner, book_id):
    track_id = upload_file(owner, book_id)
    send_file_delete(owner, track_id)
    assert send_file_delete(owner, track_id).status_code == 204


def test_a_tracks_order_is_its_index_in_the_list(owner, book_id):
    first_id, second_id = upload_file(owner, book_id), upload_file(owner, book_id)
    send_track_order(owner, book_id, [second_id, generate_id(), first_id])
    assert get_orders(owner) == {second_id: 0, first_id: 2}


def test_an_unlisted_track_loses_its_order(owner, book_id):
    first_id, second_id = upload_file(owner, book_id), upload_file(owner, book_id)
    send_track_order(owner, book_id, [first_id, second_id])
    send_track_order(owner, book_id, [second_id])
    assert get_orders(owner) == {second_id: 0, first_id: None}


def test_another_books_track_is_not_reordered(owner, book_id):
    track_id = upload_file(owner, owner.create_book())
    send_track_order(owner, book_id, [track_id])
    assert get_orders(owner) == {track_id: None}
