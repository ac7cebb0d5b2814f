import pytest
from django.apps import apps

from accounts.tests.support import send_account_deletion, send_sign_in, set_password
from children.tests.support import create_pairing_code
from families.models import Family, SyncedModel
from files.tests.samples import build_mp3
from files.tests.support import Upload, list_stored_files, upload_file, upload_image
from reviews.tests.support import send_public_request
from sync.tests.replica import Replica
from tests.entries import create_entries
from tests.support import assert_success, get_error, get_field_errors
from words.tests.support import save_word, send_word_delete


@pytest.fixture
def delete_account(django_capture_on_commit_callbacks):
    def delete(client):
        set_password(client)
        with django_capture_on_commit_callbacks(execute=True):
            assert_success(send_account_deletion(client))

    return delete


def get_summary(client):
    return assert_success(client.send("GET", "/account/deletion-summary")).json()


def list_tables_containing(text):
    return {
        model.__name__ for model in apps.get_models() if text in str(list(model.objects.values()))
    }


def test_the_summary_counts_own_entries_in_current_and_former_families(
    owner, member, outsider, book_id
):
    create_entries(owner, book_id)
    create_entries(member, book_id)
    owner.remove_member(member)
    member.join_family_of(outsider)
    create_entries(member, member.create_book())

    assert get_summary(member) == {
        "is_ownership_transfer_required": False,
        "log_count": 2,
        "review_count": 2,
        "excerpt_count": 2,
        "word_count": 2,
        "share_count": 1,
        "deleted_family": None,
    }


def test_the_summary_counts_merged_logs(owner, book_id):
    for _ in range(3):
        owner.create_log(book_id, source="reader", seconds=20)
    assert get_summary(owner)["log_count"] == 1


def test_the_summary_describes_the_family_of_an_only_adult(owner, book_id, child_id):
    upload_file(owner, book_id)
    expected_family = {"name": "Reed", "book_count": 1, "file_count": 1, "child_count": 1}
    assert get_summary(owner)["deleted_family"] == expected_family


def test_an_owner_with_other_adults_must_transfer_ownership(owner, member):
    set_password(owner)
    assert get_summary(owner)["is_ownership_transfer_required"]
    assert get_error(send_account_deletion(owner)) == (409, "ownership_not_transferred")


def test_a_wrong_password_deletes_nothing(newcomer, email):
    response = send_account_deletion(newcomer, "wrong")
    assert get_field_errors(response) == {"password": "wrong_password"}
    assert send_sign_in(email).status_code == 200


def test_the_login_and_its_sessions_end(newcomer, email, delete_account):
    delete_account(newcomer)
    assert newcomer.send("GET", "/account").status_code == 401
    assert send_sign_in(email).status_code == 401


@pytest.mark.parametrize("has_left", [False, True])
def test_only_an_anonymous_member_row_remains(owner, member, book_id, delete_account, has_left):
    create_entries(member, book_id)
    save_word(member, book_id, headword="deleted")
    assert_success(send_word_delete(member, book_id, headword="deleted"))
    upload_image(member, f"/members/{member.member_id}/avatar")
    Upload(member, book_id, build_mp3(), kind="narration").send_chunk(0, 1_000)
    if has_left:
        owner.remove_member(member)

    delete_account(member)

    assert list_tables_containing(member.member_id) == {"Member"}
    assert list_tables_containing("Mateo") == set()
    assert list_stored_files() == []


@pytest.mark.parametrize("has_left", [False, True])
def test_other_devices_drop_the_entries_and_the_name(
    owner, member, book_id, delete_account, has_left
):
    create_entries(member, book_id)
    if has_left:
        owner.remove_member(member)
    replica = Replica(owner)
    replica.pull_all_pages()

    delete_account(member)

    rows = replica.pull_all_pages()
    former_member = rows["members", member.member_id]
    assert {table for table, _ in rows} == {"families", "members", "books"}
    assert (former_member["display_name"], former_member["is_child"]) == ("", False)


def test_public_links_end(member, book_id, delete_account):
    share_id = create_entries(member, book_id)
    delete_account(member)
    assert send_public_request(share_id).status_code == 404


def test_added_books_and_files_stay(owner, member, delete_account):
    track_id = upload_file(member, member.create_book())
    delete_account(member)
    assert owner.send("HEAD", f"/files/{track_id}").status_code == 200


def test_a_guardians_children_stay(guardian, child_id, child_device, delete_account):
    create_pairing_code(guardian, child_id)
    delete_account(guardian)
    assert child_device.get_row("members", child_id)["is_active"]


def test_a_guardian_cannot_act_for_a_deleted_account(owner, member, book_id, delete_account):
    delete_account(member)
    assert owner.send_log_create(book_id, member_id=member.member_id).status_code == 403


def test_the_only_adults_family_and_files_go_too(owner, book_id, child_device, delete_account):
    upload_file(owner, book_id)
    create_entries(owner, book_id)
    child_device.create_log(book_id)

    delete_account(owner)

    family_models = [
        model for model in apps.get_models() if issubclass(model, Family | SyncedModel)
    ]
    assert [model for model in family_models if model.objects.exists()] == []
    assert list_stored_files() == []
    assert child_device.send("GET", "/sync").status_code == 401
