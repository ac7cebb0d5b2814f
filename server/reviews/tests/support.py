"""Review, excerpt and share requests for an `ApiClient`."""

import secrets

from tests.support import CHANGED_AT, ApiClient, assert_success, generate_id


def generate_share_id():
    return secrets.token_hex(32)


def send_review(client, book_id, **fields):
    body = {"member_id": client.member_id, "rating": 4, "text": "Lovely", "changed_at": CHANGED_AT}
    return client.send("PUT", f"/books/{book_id}/review", body | fields)


def send_review_delete(client, book_id, member_id=None):
    query = f"member_id={member_id or client.member_id}"
    return client.send("DELETE", f"/books/{book_id}/review?{query}")


def send_excerpt_create(client, book_id, **fields):
    body = {
        "id": generate_id(),
        "member_id": client.member_id,
        "book_id": book_id,
        "text": "Spring was moving in the air above",
        "changed_at": CHANGED_AT,
    }
    return client.send("POST", "/excerpts", body | fields)


def send_excerpt_update(client, excerpt_id, **fields):
    return client.send("PATCH", f"/excerpts/{excerpt_id}", {"member_id": client.member_id} | fields)


def send_excerpt_delete(client, excerpt_id, member_id=None):
    query = f"member_id={member_id or client.member_id}"
    return client.send("DELETE", f"/excerpts/{excerpt_id}?{query}")


def send_publish(client, share_id, item_id, **fields):
    body = {"member_id": client.member_id, "kind": "review", "item_id": item_id}
    return client.send("PUT", f"/shares/{share_id}", body | fields)


def send_revoke(client, share_id, member_id=None):
    return client.send("DELETE", f"/shares/{share_id}?member_id={member_id or client.member_id}")


def send_public_request(share_id):
    return ApiClient().send("GET", f"/public/{share_id}", HTTP_ACCEPT="application/json")


def create_review(client, book_id, **fields):
    assert_success(send_review(client, book_id, **fields))
    return f"{fields.get('member_id', client.member_id)}:{book_id}"


def create_excerpt(client, book_id, **fields):
    excerpt_id = generate_id()
    assert_success(send_excerpt_create(client, book_id, id=excerpt_id, **fields))
    return excerpt_id


def publish_item(client, item_id, **fields):
    share_id = generate_share_id()
    assert_success(send_publish(client, share_id, item_id, **fields))
    return share_id
