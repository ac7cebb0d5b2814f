from files.tests.samples import build_mp3
from files.tests.support import (
    Upload,
    send_file_delete,
    send_image,
    send_track_order,
    send_track_update,
)
from tests.authorization.entry import Entry, describe_family_only, describe_owner_only

ENTRIES = {
    "POST /books/{book_id}/files": describe_owner_only(
        lambda client, target: Upload(
            client, target.book_id, build_mp3(), member_id=target.member_id, kind="narration"
        ).send_chunk(),
        success_status=200,
    ),
    # Another family's upload looks like an unknown one, which has nothing to cancel.
    "DELETE /uploads/{upload_id}": Entry(
        lambda client, target: client.send("DELETE", f"/uploads/{target.upload_id}"),
        outsider=204,
        removed_member=403,
        member=403,
        guardian_for_child=204,
        own_child_device=204,
    ),
    "GET /files/{file_id}": describe_family_only(
        lambda client, target: client.send("GET", f"/files/{target.epub_file_id}")
    ),
    "POST /files/{file_id}/url": describe_family_only(
        lambda client, target: client.send("POST", f"/files/{target.track_id}/url")
    ),
    "DELETE /files/{file_id}": describe_owner_only(
        lambda client, target: send_file_delete(client, target.track_id, target.member_id),
        own_child_device=403,
    ),
    "PATCH /tracks/{track_id}": describe_owner_only(
        lambda client, target: send_track_update(
            client, target.track_id, member_id=target.member_id, title="Changed"
        )
    ),
    "PUT /books/{book_id}/track-order": describe_owner_only(
        lambda client, target: send_track_order(
            client, target.book_id, [target.track_id], member_id=target.member_id
        )
    ),
    # Without `member_id`, the caller acts as themselves.
    "PUT /books/{book_id}/cover": describe_owner_only(
        lambda client, target: send_image(client, f"/books/{target.book_id}/cover"),
        guardian_for_child=403,
    ),
    "DELETE /books/{book_id}/cover": describe_owner_only(
        lambda client, target: client.send("DELETE", f"/books/{target.book_id}/cover"),
        guardian_for_child=403,
    ),
    "PUT /members/{member_id}/avatar": describe_owner_only(
        lambda client, target: send_image(client, f"/members/{target.member_id}/avatar")
    ),
    "DELETE /members/{member_id}/avatar": describe_owner_only(
        lambda client, target: client.send("DELETE", f"/members/{target.member_id}/avatar")
    ),
    "GET /images/{image_id}": describe_family_only(
        lambda client, target: client.send("GET", f"/images/{target.image_id}")
    ),
}
