import pytest

from tests.support import create_child_profile, get_error, get_field_errors


def test_a_new_display_name_reaches_the_member_and_the_account(owner, member):
    member.send_member_update(display_name="Matt")
    assert owner.get_row("members", member.member_id)["display_name"] == "Matt"
    assert member.send("GET", "/account").json()["display_name"] == "Matt"


def test_an_update_keeps_the_fields_that_it_omits(owner):
    owner.send_member_update(interests=[" Space ", "恐龙"])
    owner.send_member_update(display_name="Liv")
    assert owner.get_row("members", owner.member_id)["interests"] == ["Space", "恐龙"]


@pytest.mark.parametrize(
    ("interests", "expected_code"),
    [
        ([f"tag {index}" for index in range(21)], "too_many"),
        (["a" * 31], "too_long"),
        (["Space", "space"], "invalid"),
        ([" "], "required"),
        ("Space", "invalid"),
    ],
)
def test_bad_interests_are_refused(owner, interests, expected_code):
    response = owner.send_member_update(interests=interests)
    assert get_field_errors(response) == {"interests": expected_code}


def test_a_guardian_acts_for_a_child_profile(owner):
    child_id = create_child_profile(owner)
    log_id = owner.create_log(owner.create_book(), member_id=child_id)
    assert owner.get_row("reading_logs", log_id)["member_id"] == child_id


def test_renaming_a_child_profile_keeps_the_guardians_name(owner):
    owner.send("PATCH", f"/members/{create_child_profile(owner)}", {"display_name": "Pippa"})
    assert owner.send("GET", "/account").json()["display_name"] == "Olivia"


def test_a_member_who_is_no_guardian_cannot_act_for_a_child_profile(owner, member):
    response = member.send_book_create(member_id=create_child_profile(owner))
    assert get_error(response) == (403, "forbidden")


def test_a_guardian_cannot_act_for_a_member_with_an_account(owner, member):
    assert get_error(owner.send_book_create(member_id=member.member_id)) == (403, "forbidden")


def test_a_guardian_cannot_act_for_another_familys_child_profile(owner, outsider):
    response = outsider.send_book_create(member_id=create_child_profile(owner))
    assert get_error(response) == (404, "not_found")
