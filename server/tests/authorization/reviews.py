from reviews.tests.support import (
    generate_share_id,
    send_excerpt_create,
    send_excerpt_delete,
    send_excerpt_update,
    send_publish,
    send_review,
    send_review_delete,
    send_revoke,
)
from tests.authorization.entry import describe_owner_only

ENTRIES = {
    "PUT /books/{book_id}/review": describe_owner_only(
        lambda client, target: send_review(client, target.book_id, member_id=target.member_id)
    ),
    "DELETE /books/{book_id}/review": describe_owner_only(
        lambda client, target: send_review_delete(client, target.book_id, target.member_id)
    ),
    "POST /excerpts": describe_owner_only(
        lambda client, target: send_excerpt_create(
            client, target.book_id, member_id=target.member_id
        )
    ),
    "PATCH /excerpts/{excerpt_id}": describe_owner_only(
        lambda client, target: send_excerpt_update(
            client, target.excerpt_id, member_id=target.member_id, text="Changed"
        )
    ),
    "DELETE /excerpts/{excerpt_id}": describe_owner_only(
        lambda client, target: send_excerpt_delete(client, target.excerpt_id, target.member_id)
    ),
    "PUT /shares/{share_id}": describe_owner_only(
        lambda client, target: send_publish(
            client,
            generate_share_id(),
            target.excerpt_id,
            member_id=target.member_id,
            kind="excerpt",
        ),
        own_child_device=403,
    ),
    "DELETE /shares/{share_id}": describe_owner_only(
        lambda client, target: send_revoke(client, target.share_id, target.member_id)
    ),
}
