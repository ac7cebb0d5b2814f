import pytest

from children.tests.support import send_child_create, send_guardian_change
from reviews.tests.support import create_review, publish_item, send_public_request
from sync.tests.replica import Replica
from tests.support import assert_success, generate_id, get_error, get_field_errors
from words.tests.support import save_word


def test_a_new_child_reaches_the_other_devices(owner, member):
    replica = Replica(member)
    replica.pull_all_pages()
    child_id = generate_id()

    assert send_child_create(owner, id=child_id, display_name="小明").status_code == 204

    child = replica.pull_all_pages()["members", child_id]
    assert (child["display_name"], child["is_child"], child["is_guardian"]) == ("小明", True, False)


def test_a_repeated_create_changes_nothing(owner, child_id):
    assert_success(send_child_create(owner, id=child_id, display_name="Changed"))
    assert owner.get_row("members", child_id)["display_name"] == "Pip"


def test_a_repeated_create_does_not_restore_a_removed_child(owner, child_id):
    assert_success(owner.send("DELETE", f"/members/{child_id}"))
    assert_success(send_child_create(owner, id=child_id))
    assert not owner.get_row("members", child_id)["is_active"]


def test_the_id_of_an_adult_or_of_another_familys_child_is_invalid(outsider, child_id):
    assert get_field_errors(send_child_create(outsider, id=child_id)) == {"id": "invalid"}
    assert get_field_errors(send_child_create(outsider, id=outsider.member_id)) == {"id": "invalid"}


def test_a_childs_words_follow_guardianship(owner, member, book_id, child_id):
    word_id = save_word(owner, book_id, member_id=child_id)
    replica = Replica(member)
    replica.pull_all_pages()

    assert_success(send_guardian_change(owner, member.member_id, True))
    assert ("vocab_words", word_id) in replica.pull_all_pages()

    assert_success(send_guardian_change(owner, member.member_id, False))
    assert ("vocab_words", word_id) not in replica.pull_all_pages()


def test_the_owner_stays_a_guardian(owner):
    response = send_guardian_change(owner, owner.member_id, False)
    assert get_field_errors(response) == {"is_guardian": "invalid"}


def test_a_child_cannot_become_a_guardian(owner, child_id):
    assert get_field_errors(send_guardian_change(owner, child_id)) == {"is_guardian": "invalid"}


def test_a_child_cannot_become_the_owner(owner, child_id):
    response = owner.send("PUT", "/family/owner", {"member_id": child_id})
    assert get_field_errors(response) == {"member_id": "invalid"}


def test_removing_a_child_hides_their_entries_and_revokes_their_shares(
    owner, guardian, book_id, child_id
):
    review_id = create_review(owner, book_id, member_id=child_id)
    share_id = publish_item(owner, review_id, member_id=child_id)

    assert_success(guardian.send("DELETE", f"/members/{child_id}"))

    assert owner.get_rows("reviews") == []
    assert send_public_request(share_id).status_code == 404


def test_removing_a_child_signs_out_their_devices(owner, child_device):
    owner.remove_member(child_device)
    assert get_error(child_device.send("GET", "/account")) == (401, "not_authenticated")


def test_removing_a_child_keeps_the_invite_code(owner, child_id):
    invite_code = owner.get_invite_code()
    assert_success(owner.send("DELETE", f"/members/{child_id}"))
    assert owner.get_invite_code() == invite_code


def test_a_guardian_cannot_remove_an_adult(guardian, member):
    assert get_error(guardian.send("DELETE", f"/members/{member.member_id}")) == (403, "forbidden")


def test_the_only_adult_can_delete_a_family_with_children(owner, child_device):
    assert owner.send("DELETE", "/family").status_code == 204
    assert child_device.send("GET", "/sync").status_code == 401


def test_a_guardian_sets_and_clears_a_weekly_goal(owner, child_id):
    for minutes in (10_080, None):
        assert_success(
            owner.send("PATCH", f"/members/{child_id}", {"weekly_goal_minutes": minutes})
        )
        assert owner.get_row("members", child_id)["weekly_goal_minutes"] == minutes


@pytest.mark.parametrize("minutes", [0, 10_081])
def test_a_weekly_goal_has_a_range(owner, minutes):
    response = owner.send_member_update(weekly_goal_minutes=minutes)
    assert get_field_errors(response) == {"weekly_goal_minutes": "out_of_range"}


def test_reading_together_is_one_log_per_member_with_one_group_id(owner, book_id, child_id):
    group_id = generate_id()
    owner.create_log(book_id, group_id=group_id)
    owner.create_log(book_id, group_id=group_id, member_id=child_id)

    group_ids = {log["member_id"]: log["group_id"] for log in owner.get_rows("reading_logs")}
    assert group_ids == {owner.member_id: group_id, child_id: group_id}
