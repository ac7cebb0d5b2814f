from children.tests.support import send_child_create, send_guardian_change
from tests.authorization.entry import Entry


def describe_guardian_only(send, success_status, outsider=404):
    return Entry(
        send,
        outsider=outsider,
        removed_member=403,
        member=403,
        guardian=success_status,
        guardian_for_child=success_status,
        own_child_device=403,
    )


ENTRIES = {
    "PUT /members/{member_id}/guardian": Entry(
        lambda client, target: send_guardian_change(client, target.member_id),
        outsider=404,
        removed_member=403,
        member=403,
        guardian_for_child=403,
        own_child_device=403,
    ),
    "POST /children": describe_guardian_only(
        lambda client, target: send_child_create(client), 204, outsider=204
    ),
    "POST /children/{member_id}/pairing-code": describe_guardian_only(
        lambda client, target: client.send("POST", f"/children/{target.child_id}/pairing-code"), 200
    ),
    "GET /children/{member_id}/devices": describe_guardian_only(
        lambda client, target: client.send("GET", f"/children/{target.child_id}/devices"), 200
    ),
    "DELETE /children/{member_id}/devices/{session_id}": describe_guardian_only(
        lambda client, target: client.send(
            "DELETE", f"/children/{target.child_id}/devices/{target.child_session_id}"
        ),
        204,
    ),
}
