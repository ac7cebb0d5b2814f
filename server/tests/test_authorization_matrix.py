"""Sends every operation in `openapi.yaml` at one family's data, as each kind of caller.

A new operation fails here until it has an entry in `tests/authorization` or `PUBLIC_OPERATIONS`.
"""

from dataclasses import astuple, fields
from io import BytesIO
from zipfile import ZipFile

import pytest
from django.apps import apps

from families.models import Family, Member, SyncedModel
from files.models import FileUpload, Image
from files.tests.samples import build_mp3
from files.tests.support import (
    Upload,
    send_file_delete,
    send_track_order,
    send_track_update,
)
from reviews.tests.support import (
    send_excerpt_create,
    send_excerpt_delete,
    send_excerpt_update,
    send_review,
)
from tests.authorization import (
    accounts,
    books,
    children,
    families,
    files,
    imports,
    reference_data,
    reviews,
    words,
)
from tests.authorization.entry import Target
from tests.authorization.targets import create_target
from tests.openapi import OPERATIONS
from tests.support import create_user, generate_id
from words.tests.support import send_word, send_word_review

PUBLIC_OPERATIONS = {
    "GET /health",
    "POST /auth/signup",
    "POST /auth/signin",
    "POST /auth/refresh",
    "POST /auth/signout",
    "POST /auth/pair",
    "POST /auth/recovery",
    "POST /auth/recovery/confirm",
    "GET /public/{share_id}",
}
MATRIX = {
    operation: entry
    for area in (
        accounts,
        families,
        children,
        books,
        files,
        reviews,
        words,
        reference_data,
        imports,
    )
    for operation, entry in area.ENTRIES.items()
}


@pytest.fixture
def target(owner, child_device):
    return create_target(author=owner, owner=owner, child_id=child_device.member_id)


@pytest.fixture
def child_target(owner, child_device):
    return create_target(author=child_device, owner=owner, child_id=child_device.member_id)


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
        if issubclass(model, SyncedModel | FileUpload | Image):
            rows[model] = list(model.objects.filter(family_id=family_id).order_by("id").values())
    return rows


def read_text(response):
    content = response.getvalue()
    if response.get("Content-Type") == "application/zip":
        with ZipFile(BytesIO(content)) as archive:
            content = b"".join(archive.read(name) for name in archive.namelist())
    return content.decode()


def assert_no_family_data(response, target):
    """An error message may repeat an id from the request, so only successes are checked for ids."""
    private_values = ["Reed", "Olivia", "The Secret Garden"]
    if response.status_code < 300:
        private_values += astuple(target)
    text = read_text(response)
    assert [value for value in private_values if value in text] == []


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


@pytest.mark.parametrize("operation", MATRIX)
@pytest.mark.parametrize(
    ("caller_name", "target_name", "column"),
    [
        ("child_device", "target", "child_device"),
        ("child_device", "child_target", "own_child_device"),
        ("guardian", "target", "guardian"),
        ("guardian", "child_target", "guardian_for_child"),
        ("member", "child_target", "member"),
    ],
)
def test_only_a_guardian_and_the_childs_device_act_for_a_child(
    request, operation, caller_name, target_name, column
):
    caller = request.getfixturevalue(caller_name)
    target = request.getfixturevalue(target_name)
    entry = MATRIX[operation]
    rows_before = read_family_rows(target)

    response = entry.send(caller, target)

    assert response.status_code == (getattr(entry, column) or entry.member)
    if response.status_code >= 400:
        assert read_family_rows(target) == rows_before


@pytest.mark.parametrize(
    "send",
    [
        lambda client, target: client.send_book_update(target.book_id, title="Changed"),
        lambda client, target: client.send_status_change(target.book_id, "paused"),
        lambda client, target: client.send_log_create(target.book_id),
        lambda client, target: client.send_log_update(target.log_id, seconds=60),
        lambda client, target: client.send_log_delete(target.log_id),
        lambda client, target: send_track_update(client, target.track_id, title="Changed"),
        lambda client, target: send_track_order(client, target.book_id, [target.track_id]),
        lambda client, target: send_file_delete(client, target.track_id),
        lambda client, target: send_file_delete(client, target.epub_file_id),
        lambda client, target: send_excerpt_update(client, target.excerpt_id, text="Changed"),
        lambda client, target: send_excerpt_delete(client, target.excerpt_id),
        lambda client, target: Upload(
            client, target.book_id, build_mp3(), kind="narration"
        ).send_chunk(),
        lambda client, target: send_review(client, target.book_id),
        lambda client, target: send_excerpt_create(client, target.book_id),
        lambda client, target: send_word(client, target.book_id),
        lambda client, target: send_word_review(client, target.word_id),
    ],
)
def test_an_outsider_acting_as_themselves_cannot_tell_that_a_row_exists(target, outsider, send):
    missing_target = Target(*(generate_id() for _ in fields(Target)))
    rows_before = read_family_rows(target)

    assert send(outsider, target).status_code == send(outsider, missing_target).status_code == 404
    assert read_family_rows(target) == rows_before


@pytest.mark.parametrize(
    "send",
    [
        lambda client, target: client.send_book_update(target.book_id, title="Changed"),
        lambda client, target: client.send_log_update(target.log_id, seconds=60),
        lambda client, target: client.send_log_delete(target.log_id),
        lambda client, target: send_track_update(client, target.track_id, title="Changed"),
        lambda client, target: send_track_order(client, target.book_id, [target.track_id]),
        lambda client, target: send_file_delete(client, target.track_id),
        lambda client, target: send_file_delete(client, target.epub_file_id),
        lambda client, target: send_excerpt_update(client, target.excerpt_id, text="Changed"),
        lambda client, target: send_excerpt_delete(client, target.excerpt_id),
    ],
)
def test_a_member_acting_as_themselves_cannot_edit_another_members_row(target, member, send):
    rows_before = read_family_rows(target)

    assert send(member, target).status_code == 403
    assert read_family_rows(target) == rows_before
