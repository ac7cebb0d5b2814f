"""The limits that the authorization matrix does not reach."""

from children.tests.support import list_devices
from files.tests.samples import build_epub
from files.tests.support import Upload, upload_file
from tests.support import assert_success, create_child_profile, get_error
from words.tests.support import save_word


def test_it_does_not_receive_the_invite_code(child_device):
    assert child_device.get_invite_code() is None


def test_it_receives_only_its_own_words(owner, child_device, book_id):
    save_word(owner, book_id)
    save_word(owner, book_id, member_id=create_child_profile(owner))
    word_id = save_word(child_device, book_id)
    assert [word["id"] for word in child_device.get_rows("vocab_words")] == [word_id]


def test_it_cannot_act_for_a_sibling(owner, child_device, book_id):
    response = child_device.send_log_create(book_id, member_id=create_child_profile(owner))
    assert get_error(response) == (403, "forbidden")


def test_it_cannot_archive_its_own_book(child_device):
    response = child_device.send_book_update(child_device.create_book(), is_archived=True)
    assert get_error(response) == (403, "forbidden")


def test_it_cannot_replace_an_epub(owner, child_device):
    book_id = child_device.create_book()
    upload_file(owner, book_id, build_epub(), kind="epub")
    response = Upload(child_device, book_id, build_epub(), kind="epub").send_chunk()
    assert get_error(response) == (403, "forbidden")


def test_it_can_repeat_the_upload_of_a_first_epub(child_device):
    upload = Upload(child_device, child_device.create_book(), build_epub(), kind="epub")
    assert_success(upload.send_chunk())
    assert upload.send_chunk().json()["is_complete"]


def test_its_signed_url_works_until_it_is_revoked(
    owner, anonymous, child_id, child_device, book_id
):
    path = child_device.send("POST", f"/files/{upload_file(owner, book_id)}/url").json()["path"]
    assert anonymous.send("HEAD", path).status_code == 200

    [device] = list_devices(owner, child_id)
    assert_success(owner.send("DELETE", f"/children/{child_id}/devices/{device['id']}"))
    assert anonymous.send("HEAD", path).status_code == 401
