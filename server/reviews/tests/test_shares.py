from unittest.mock import ANY

import pytest

from reviews.tests.support import (
    create_excerpt,
    create_review,
    generate_share_id,
    publish_item,
    send_excerpt_delete,
    send_public_request,
    send_publish,
    send_review_delete,
    send_revoke,
)
from tests.support import create_child_profile, get_error, get_field_errors


@pytest.fixture
def review_id(member, book_id):
    return create_review(member, book_id)


@pytest.fixture
def share_id(member, review_id):
    return publish_item(member, review_id)


def assert_not_shared(share_id):
    assert get_error(send_public_request(share_id)) == (404, "no_longer_shared")


def test_a_share_shows_the_item_and_nothing_else(share_id):
    assert send_public_request(share_id).json() == {
        "share_id": share_id,
        "kind": "review",
        "book_title": "Matilda",
        "text": "Lovely",
        "rating": 4,
        "author_name": "Mateo",
        "created_at": ANY,
    }


def test_a_shared_excerpt_has_no_rating(owner, book_id):
    share_id = publish_item(owner, create_excerpt(owner, book_id), kind="excerpt")
    share = send_public_request(share_id).json()
    assert (share["kind"], share["rating"]) == ("excerpt", None)


def test_the_family_sees_that_an_item_is_public(owner, review_id, share_id):
    assert owner.get_row("reviews", review_id)["share_id"] == share_id


def test_a_share_follows_the_text_the_title_and_the_name(owner, member, book_id, share_id):
    create_review(member, book_id, text="Edited")
    owner.send_book_update(book_id, title="The BFG")
    member.send_member_update(display_name="Teo")
    share = send_public_request(share_id).json()
    assert (share["text"], share["book_title"], share["author_name"]) == (
        "Edited",
        "The BFG",
        "Teo",
    )


def test_a_repeated_publish_keeps_the_share(member, review_id, share_id):
    assert send_publish(member, share_id, review_id).status_code == 204
    assert send_public_request(share_id).status_code == 200


def test_a_revocation_ends_the_link_and_syncs(member, share_id):
    cursor = member.get_cursor()
    send_revoke(member, share_id)
    assert_not_shared(share_id)
    assert [row["share_id"] for row in member.get_page(cursor)["rows"]["reviews"]] == [None]


def test_a_revoked_id_never_works_again(member, review_id, share_id):
    send_revoke(member, share_id)
    assert send_publish(member, share_id, review_id).status_code == 204
    assert_not_shared(share_id)


def test_a_publish_that_arrives_after_its_revocation_does_nothing(member, review_id):
    share_id = generate_share_id()
    send_revoke(member, share_id)
    assert send_publish(member, share_id, review_id).status_code == 204
    assert_not_shared(share_id)


def test_a_new_id_revokes_the_previous_one(member, review_id, share_id):
    publish_item(member, review_id)
    assert_not_shared(share_id)


def test_a_review_written_again_is_not_shared(member, book_id, share_id):
    send_review_delete(member, book_id)
    create_review(member, book_id)
    assert_not_shared(share_id)


def test_deleting_an_excerpt_ends_its_share(owner, book_id):
    excerpt_id = create_excerpt(owner, book_id)
    share_id = publish_item(owner, excerpt_id, kind="excerpt")
    send_excerpt_delete(owner, excerpt_id)
    assert_not_shared(share_id)


def test_deleting_the_book_ends_the_share(owner, book_id, share_id):
    owner.delete_book(book_id)
    assert_not_shared(share_id)


def test_a_removed_members_share_stays_revoked_after_rejoining(owner, member, share_id):
    owner.remove_member(member)
    member.join_family_of(owner)
    assert_not_shared(share_id)


def test_a_deleted_familys_id_cannot_be_taken_over(owner, outsider, book_id):
    share_id = publish_item(owner, create_review(owner, book_id))
    assert owner.send("DELETE", "/family").status_code == 204
    send_publish(outsider, share_id, create_review(outsider, outsider.create_book()))
    assert_not_shared(share_id)


def test_an_edit_of_a_child_profiles_item_ends_its_share(owner, book_id):
    child_id = create_child_profile(owner)
    review_id = create_review(owner, book_id, member_id=child_id)
    share_id = publish_item(owner, review_id, member_id=child_id)
    create_review(owner, book_id, member_id=child_id, text="Edited")
    assert_not_shared(share_id)


def test_not_even_the_owner_publishes_another_members_item(owner, review_id):
    assert get_error(send_publish(owner, generate_share_id(), review_id)) == (403, "forbidden")


@pytest.mark.parametrize(("caller_name", "expected_status"), [("owner", 403), ("outsider", 404)])
def test_nobody_overwrites_another_members_share(request, share_id, caller_name, expected_status):
    caller = request.getfixturevalue(caller_name)
    own_review_id = create_review(caller, caller.create_book(), text="Overwritten")
    assert send_publish(caller, share_id, own_review_id).status_code == expected_status
    assert send_public_request(share_id).json()["text"] == "Lovely"


@pytest.mark.parametrize(("caller_name", "expected_status"), [("owner", 403), ("outsider", 404)])
def test_nobody_revokes_another_members_share(request, share_id, caller_name, expected_status):
    caller = request.getfixturevalue(caller_name)
    assert send_revoke(caller, share_id).status_code == expected_status
    assert send_public_request(share_id).status_code == 200


def test_a_short_share_id_is_refused(member, review_id):
    assert get_field_errors(send_publish(member, "abc123", review_id)) == {"share_id": "invalid"}


def test_an_item_of_another_kind_is_not_found(member, review_id):
    response = send_publish(member, generate_share_id(), review_id, kind="excerpt")
    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize("unknown_id", ["0" * 64, "short", "%00"])
def test_an_unknown_id_looks_like_a_revoked_one(db, unknown_id):
    assert_not_shared(unknown_id)
