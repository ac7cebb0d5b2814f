from tests.authorization.entry import describe_owner_only
from tests.support import generate_id

AUDIO_POSITION = {"track_id": generate_id(), "seconds": 60}

ENTRIES = {
    "POST /books": describe_owner_only(
        lambda client, target: client.send_book_create(member_id=target.member_id)
    ),
    "PATCH /books/{book_id}": describe_owner_only(
        lambda client, target: client.send_book_update(
            target.book_id, member_id=target.member_id, title="Changed"
        )
    ),
    "DELETE /books/{book_id}": describe_owner_only(
        lambda client, target: client.send("DELETE", f"/books/{target.book_id}"),
        guardian_for_child=403,
        own_child_device=403,
    ),
    "PUT /books/{book_id}/state": describe_owner_only(
        lambda client, target: client.send_status_change(
            target.book_id, "paused", member_id=target.member_id
        )
    ),
    "PUT /books/{book_id}/position": describe_owner_only(
        lambda client, target: client.send_position(
            target.book_id, member_id=target.member_id, audio=AUDIO_POSITION
        )
    ),
    "POST /logs": describe_owner_only(
        lambda client, target: client.send_log_create(target.book_id, member_id=target.member_id)
    ),
    "PATCH /logs/{log_id}": describe_owner_only(
        lambda client, target: client.send_log_update(
            target.log_id, member_id=target.member_id, seconds=60
        )
    ),
    "DELETE /logs/{log_id}": describe_owner_only(
        lambda client, target: client.send_log_delete(target.log_id, target.member_id)
    ),
}
