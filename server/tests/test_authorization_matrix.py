"""Sends every operation in `openapi.yaml` at one family's data, as each kind of caller.

A new operation fails here until it has an entry in `MATRIX` or `PUBLIC_OPERATIONS`.
"""

from collections.abc import Callable
from dataclasses import dataclass

import pytest
from django.apps import apps

from families.models import Family, Member, SyncedModel
from tests.openapi import OPERATIONS
from tests.support import ApiClient, create_user, generate_id

PUBLIC_OPERATIONS = {
    "GET /health",
    "POST /auth/signup",
    "POST /auth/signin",
    "POST /auth/refresh",
    "POST /auth/signout",
}


@dataclass(frozen=True)
class Target:
    """The owner's member, book and log."""

    member_id: str
    book_id: str
    log_id: str


@dataclass(frozen=True)
class Entry:
    """A request, and the status that each caller other than the owner gets for it."""

    send: Callable[[ApiClient, Target], object]
    outsider: int
    removed_member: int
    member: int
    # The request succeeds for a member because it changes only that member's own row.
    changes_own_membership: bool = False


# fmt: off
MATRIX = {
    "GET /account": Entry(
        lambda client, target: client.send("GET", "/account"),
        outsider=200, removed_member=200, member=200,
    ),
    "GET /sync": Entry(
        lambda client, target: client.send("GET", "/sync"),
        outsider=200, removed_member=403, member=200,
    ),
    "POST /family": Entry(
        lambda client, target: client.send("POST", "/family", {"name": "Other"}),
        outsider=409, removed_member=201, member=409,
    ),
    "DELETE /family": Entry(
        lambda client, target: client.send("DELETE", "/family"),
        outsider=204, removed_member=403, member=403,
    ),
    "POST /family/join": Entry(
        lambda client, target: client.send_join("000000"),
        outsider=409, removed_member=422, member=409,
    ),
    "POST /family/invite-code": Entry(
        lambda client, target: client.send("POST", "/family/invite-code"),
        outsider=204, removed_member=403, member=403,
    ),
    "PUT /family/owner": Entry(
        lambda client, target: client.send("PUT", "/family/owner", {"member_id": target.member_id}),
        outsider=404, removed_member=403, member=403,
    ),
    "POST /family/leave": Entry(
        lambda client, target: client.send("POST", "/family/leave"),
        outsider=409, removed_member=403, member=204, changes_own_membership=True,
    ),
    "PATCH /members/{member_id}": Entry(
        lambda client, target: client.send(
            "PATCH", f"/members/{target.member_id}", {"display_name": "Changed"}
        ),
        outsider=404, removed_member=403, member=403,
    ),
    "DELETE /members/{member_id}": Entry(
        lambda client, target: client.send("DELETE", f"/members/{target.member_id}"),
        outsider=404, removed_member=403, member=403,
    ),
    "POST /books": Entry(
        lambda client, target: client.send_book_create(member_id=target.member_id),
        outsider=404, removed_member=403, member=403,
    ),
    "PATCH /books/{book_id}": Entry(
        lambda client, target: client.send_book_update(
            target.book_id, member_id=target.member_id, title="Changed"
        ),
        outsider=404, removed_member=403, member=403,
    ),
    "DELETE /books/{book_id}": Entry(
        lambda client, target: client.send("DELETE", f"/books/{target.book_id}"),
        outsider=404, removed_member=403, member=403,
    ),
    "PUT /books/{book_id}/state": Entry(
        lambda client, target: client.send_status_change(
            target.book_id, "paused", member_id=target.member_id
        ),
        outsider=404, removed_member=403, member=403,
    ),
    "POST /logs": Entry(
        lambda client, target: client.send_log_create(target.book_id, member_id=target.member_id),
        outsider=404, removed_member=403, member=403,
    ),
    "PATCH /logs/{log_id}": Entry(
        lambda client, target: client.send_log_update(
            target.log_id, member_id=target.member_id, seconds=60
        ),
        outsider=404, removed_member=403, member=403,
    ),
    "DELETE /logs/{log_id}": Entry(
        lambda client, target: client.send_log_delete(target.log_id, target.member_id),
        outsider=404, removed_member=403, member=403,
    ),
}
# fmt: on


@pytest.fixture
def target(owner):
    book_id = owner.create_book(title="The Secret Garden")
    return Target(owner.member_id, book_id, owner.create_log(book_id))


@pytest.fixture
def removed_member(owner):
    user = create_user("Rory")
    user.join_family_of(owner)
    owner.remove_member(user)
    return user


def read_family_rows(target):
    """Return every stored row of the target's family, from all present and future tables."""
    family_id = Member.objects.get(id=target.member_id).family_id
    rows = {Family: list(Family.objects.filter(id=family_id).values())}
    for model in apps.get_models():
        if issubclass(model, SyncedModel):
            rows[model] = list(model.objects.filter(family_id=family_id).order_by("id").values())
    return rows


def assert_no_family_data(response, target):
    """An error message may repeat an id from the request, so only successes are checked for ids."""
    private_values = ["Reed", "Olivia", "The Secret Garden"]
    if response.status_code < 300:
        private_values += [target.member_id, target.book_id, target.log_id]
    assert [value for value in private_values if value in response.content.decode()] == []


def test_every_operation_has_an_entry():
    assert OPERATIONS.keys() == MATRIX.keys() | PUBLIC_OPERATIONS


def test_only_the_public_operations_need_no_token():
    unsecured = {name for name, operation in OPERATIONS.items() if not operation.get("security")}
    assert unsecured == PUBLIC_OPERATIONS


@pytest.mark.parametrize("operation", MATRIX)
@pytest.mark.parametrize("caller_name", ["anonymous", "outsider", "removed_member"])
def test_a_non_member_reads_nothing_and_changes_nothing(request, target, operation, caller_name):
    caller = request.getfixturevalue(caller_name)
    entry = MATRIX[operation]
    rows_before = read_family_rows(target)

    response = entry.send(caller, target)

    expected_status = 401 if caller_name == "anonymous" else getattr(entry, caller_name)
    assert response.status_code == expected_status
    assert_no_family_data(response, target)
    assert read_family_rows(target) == rows_before


@pytest.mark.parametrize("operation", MATRIX)
def test_a_member_cannot_write_another_members_rows(target, member, operation):
    entry = MATRIX[operation]
    rows_before = read_family_rows(target)

    response = entry.send(member, target)

    assert response.status_code == entry.member
    assert (read_family_rows(target) != rows_before) == entry.changes_own_membership


@pytest.mark.parametrize(
    "send",
    [
        lambda client, target: client.send_book_update(target.book_id, title="Changed"),
        lambda client, target: client.send_status_change(target.book_id, "paused"),
        lambda client, target: client.send_log_create(target.book_id),
        lambda client, target: client.send_log_update(target.log_id, seconds=60),
        lambda client, target: client.send_log_delete(target.log_id),
    ],
)
def test_an_outsider_acting_as_themselves_cannot_tell_that_a_row_exists(target, outsider, send):
    missing_target = Target(generate_id(), generate_id(), generate_id())
    rows_before = read_family_rows(target)

    assert send(outsider, target).status_code == send(outsider, missing_target).status_code == 404
    assert read_family_rows(target) == rows_before


@pytest.mark.parametrize(
    "send",
    [
        lambda client, target: client.send_book_update(target.book_id, title="Changed"),
        lambda client, target: client.send_log_update(target.log_id, seconds=60),
        lambda client, target: client.send_log_delete(target.log_id),
    ],
)
def test_a_member_acting_as_themselves_cannot_edit_another_members_row(target, member, send):
    rows_before = read_family_rows(target)

    assert send(member, target).status_code == 403
    assert read_family_rows(target) == rows_before
