from tests.authorization.entry import describe_owner_only
from words.tests.support import send_word, send_word_delete, send_word_review, send_word_update

ENTRIES = {
    "PUT /words": describe_owner_only(
        lambda client, target: send_word(client, target.book_id, member_id=target.member_id)
    ),
    "PATCH /words": describe_owner_only(
        lambda client, target: send_word_update(
            client, target.book_id, member_id=target.member_id, definition="Changed"
        )
    ),
    "DELETE /words": describe_owner_only(
        lambda client, target: send_word_delete(client, target.book_id, member_id=target.member_id)
    ),
    "POST /word-reviews": describe_owner_only(
        lambda client, target: send_word_review(client, target.word_id, member_id=target.member_id)
    ),
}
