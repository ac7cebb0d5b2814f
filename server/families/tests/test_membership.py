import pytest

from core.errors import ApiError
from families import services
from families.models import Family, Member
from tests.support import create_child_profile, get_error, get_field_errors

READING_TABLES = ["reading_states", "book_completions", "reading_logs"]


def get_role(client, member_id):
    row = client.get_row("members", member_id)
    return row["role"], row["is_guardian"]


def transfer_ownership(client, member_id):
    return client.send("PUT", "/family/owner", {"member_id": member_id})


def test_the_creator_is_the_owner_and_a_guardian(owner):
    assert owner.get_rows("families")[0]["owner_id"] == owner.member_id
    assert get_role(owner, owner.member_id) == ("owner", True)


def test_joining_does_not_make_a_guardian(member):
    assert get_role(member, member.member_id) == ("member", False)


@pytest.mark.parametrize(("name", "expected_code"), [(" ", "required"), ("a" * 41, "too_long")])
def test_a_bad_family_name_is_refused(newcomer, name, expected_code):
    response = newcomer.send("POST", "/family", {"name": name})
    assert get_field_errors(response) == {"name": expected_code}


def test_an_account_without_a_family_cannot_sync(newcomer):
    assert get_error(newcomer.send("GET", "/sync")) == (403, "no_family")


def test_a_transfer_swaps_the_roles_and_leaves_both_guardians(owner, member):
    transfer_ownership(owner, member.member_id)
    assert get_role(owner, member.member_id) == ("owner", True)
    assert get_role(owner, owner.member_id) == ("member", True)


def test_a_transfer_moves_the_invite_code_to_the_new_owner(owner, member):
    invite_code = owner.get_invite_code()
    transfer_ownership(owner, member.member_id)
    assert (owner.get_invite_code(), member.get_invite_code()) == (None, invite_code)


def test_a_transfer_to_the_owner_keeps_the_owner(owner):
    assert transfer_ownership(owner, owner.member_id).status_code == 204
    assert get_role(owner, owner.member_id) == ("owner", True)


def test_a_child_profile_cannot_become_the_owner(owner):
    response = transfer_ownership(owner, create_child_profile(owner))
    assert get_field_errors(response) == {"member_id": "invalid"}


def test_a_former_member_cannot_become_the_owner(owner, member):
    owner.remove_member(member)
    assert get_error(transfer_ownership(owner, member.member_id)) == (404, "not_found")


def test_the_owner_cannot_leave(owner):
    assert get_error(owner.send("POST", "/family/leave")) == (409, "ownership_not_transferred")


def test_the_owner_cannot_be_removed(owner):
    response = owner.send("DELETE", f"/members/{owner.member_id}")
    assert get_error(response) == (409, "ownership_not_transferred")


def test_the_previous_owner_can_leave(owner, member):
    transfer_ownership(owner, member.member_id)
    assert owner.send("POST", "/family/leave").status_code == 204
    assert owner.send("GET", "/account").json()["member_id"] is None


def test_leaving_renews_the_invite_code(owner, member):
    previous_code = owner.get_invite_code()
    member.send("POST", "/family/leave")
    assert owner.get_invite_code() != previous_code


def test_a_removed_member_cannot_rejoin_with_the_previous_code(owner, member):
    previous_code = owner.get_invite_code()
    owner.remove_member(member)
    assert member.send_join(previous_code).status_code == 422


def test_a_removed_member_is_listed_as_inactive_without_interests(owner, member):
    member.send_member_update(interests=["Space"])
    owner.remove_member(member)
    row = owner.get_row("members", member.member_id)
    assert (row["is_active"], row["interests"]) == (False, [])


def test_a_removed_members_books_stay_and_their_reading_is_hidden(owner, member):
    book_id = member.create_book()
    member.create_log(book_id, progress_pct=100)
    owner.remove_member(member)
    assert [book["id"] for book in owner.get_rows("books")] == [book_id]
    assert [owner.get_rows(table) for table in READING_TABLES] == [[], [], []]


def test_rejoining_restores_the_members_rows(owner, member):
    member.send_member_update(interests=["Space"])
    member.create_log(member.create_book(), progress_pct=100)
    tables = ["members", *READING_TABLES]
    expected_rows = [owner.get_rows(table) for table in tables]
    owner.remove_member(member)
    member.join_family_of(owner)
    assert [owner.get_rows(table) for table in tables] == expected_rows


def test_a_member_removed_before_the_lock_is_acquired_cannot_write(owner, member):
    stale_caller = Member.objects.get(id=member.member_id)
    owner.remove_member(member)
    with pytest.raises(ApiError, match="is not active"):
        services.update_member(caller=stale_caller, member_id=stale_caller.id, interests=[])


def test_a_family_with_other_members_cannot_be_deleted(owner, member):
    assert get_error(owner.send("DELETE", "/family")) == (409, "family_has_members")


def test_a_sole_owner_deletes_the_family_with_all_its_rows(owner, member):
    member.create_log(member.create_book(), progress_pct=100)
    owner.delete_book(owner.create_book())
    owner.remove_member(member)
    assert owner.send("DELETE", "/family").status_code == 204
    assert not Family.objects.exists()
