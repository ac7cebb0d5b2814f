from reviews.tests.support import create_excerpt, create_review, publish_item
from tests.support import assert_success
from words.tests.support import save_word, send_word_review


def create_entries(client, book_id):
    """Create one entry of each kind, and return the id of the review's share."""
    client.create_log(book_id, progress_pct=100)
    create_excerpt(client, book_id)
    assert_success(send_word_review(client, save_word(client, book_id)))
    return publish_item(client, create_review(client, book_id))
