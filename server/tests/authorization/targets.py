from accounts.tests.support import list_sessions
from children.tests.support import list_devices
from files.tests.samples import build_epub, build_mp3
from files.tests.support import Upload, upload_file, upload_image
from reviews.tests.support import create_excerpt, create_review, publish_item
from tests.authorization.entry import Target
from words.tests.support import save_word


def create_target(*, author, owner, child_id):
    """Create one row of each kind as `author`, who is `owner` or the device of `child_id`."""
    book_id = author.create_book(title="The Secret Garden")
    unfinished_upload = Upload(author, book_id, build_mp3())
    unfinished_upload.send_chunk(0, 1_000)
    child_session_id = list_devices(owner, child_id)[0]["id"]
    return Target(
        member_id=author.member_id,
        book_id=book_id,
        log_id=author.create_log(book_id),
        epub_file_id=upload_file(author, book_id, build_epub(), kind="epub"),
        track_id=upload_file(author, book_id, kind="narration"),
        upload_id=unfinished_upload.id,
        image_id=upload_image(author, f"/books/{book_id}/cover"),
        excerpt_id=create_excerpt(author, book_id),
        share_id=publish_item(owner, create_review(author, book_id), member_id=author.member_id),
        word_id=save_word(author, book_id),
        session_id=list_sessions(owner)[0]["id"] if author is owner else child_session_id,
        child_id=child_id,
        child_session_id=child_session_id,
    )
