from accounts.tests.support import send_account_deletion, send_password_change
from tests.authorization.entry import Entry, describe_owner_only


def describe_account_only(send, status):
    """Return the entry of a request that concerns only the caller's own account."""
    return Entry(
        send,
        outsider=status,
        removed_member=status,
        member=status,
        guardian_for_child=status,
        child_device=403,
        own_child_device=403,
    )


ENTRIES = {
    "GET /account/sessions": describe_account_only(
        lambda client, target: client.send("GET", "/account/sessions"), 200
    ),
    "DELETE /account/sessions/{session_id}": describe_account_only(
        lambda client, target: client.send("DELETE", f"/account/sessions/{target.session_id}"), 404
    ),
    # The accounts in this test have no password, so every password is wrong.
    "PUT /account/password": describe_account_only(
        lambda client, target: send_password_change(client), 422
    ),
    "POST /account/deletion": describe_account_only(
        lambda client, target: send_account_deletion(client), 422
    ),
    "GET /account/deletion-summary": describe_account_only(
        lambda client, target: client.send("GET", "/account/deletion-summary"), 200
    ),
    "GET /export": describe_account_only(lambda client, target: client.send("GET", "/export"), 200),
    "GET /export/words": describe_owner_only(
        lambda client, target: client.send("GET", f"/export/words?member_id={target.member_id}"),
        success_status=200,
    ),
}
