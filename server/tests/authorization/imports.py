from imports.tests.support import send_import
from tests.authorization.entry import describe_owner_only

ENTRIES = {
    "POST /imports": describe_owner_only(
        lambda client, target: send_import(client, "Title\nHeidi", member_id=target.member_id),
        success_status=200,
        own_child_device=403,
    ),
}
