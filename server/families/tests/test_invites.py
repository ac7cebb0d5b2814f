import re
from datetime import UTC, datetime, timedelta

import pytest
from django.utils import timezone

from families.models import Family
from tests.concurrency import run_in_threads
from tests.support import create_user, get_error, get_field_errors

UNKNOWN_INVITE_CODE = "000000"
NOT_FOUND_ERRORS = {"invite_code": "invite_code_not_found"}


def test_an_invite_code_has_six_unambiguous_characters(owner):
    assert re.fullmatch("[2-9A-HJ-NP-Z]{6}", owner.get_invite_code())


def test_only_the_owner_sees_the_invite(member):
    [family] = member.get_rows("families")
    assert (family["invite_code"], family["invite_expires_at"]) == (None, None)


def test_an_invite_code_is_trimmed_and_case_insensitive(owner, newcomer):
    assert newcomer.send_join(f" {owner.get_invite_code().lower()} ").status_code == 200


def test_an_unknown_invite_code_is_not_found(newcomer):
    assert get_field_errors(newcomer.send_join(UNKNOWN_INVITE_CODE)) == NOT_FOUND_ERRORS


def test_an_expired_invite_code_is_not_found(owner, newcomer):
    Family.objects.update(invite_expires_at=timezone.now())
    assert get_field_errors(newcomer.send_join(owner.get_invite_code())) == NOT_FOUND_ERRORS


def test_renewing_invalidates_the_previous_code(owner, newcomer):
    previous_code = owner.get_invite_code()
    owner.send("POST", "/family/invite-code")
    assert get_field_errors(newcomer.send_join(previous_code)) == NOT_FOUND_ERRORS


def test_a_renewed_code_is_synced_and_lasts_14_days(owner):
    Family.objects.update(invite_expires_at=timezone.now())
    cursor = owner.get_cursor()
    owner.send("POST", "/family/invite-code")
    [family] = owner.get_page(cursor)["rows"]["families"]
    lifetime = datetime.fromisoformat(family["invite_expires_at"]) - datetime.now(UTC)
    assert timedelta(days=13, hours=23) < lifetime <= timedelta(days=14)


def test_failed_joins_are_throttled_per_account(owner, newcomer):
    for index in range(10):
        response = newcomer.send_join(UNKNOWN_INVITE_CODE, REMOTE_ADDR=f"192.0.2.{index}")
        assert response.status_code == 422
    assert get_error(newcomer.send_join(owner.get_invite_code())) == (429, "throttled")


def test_failed_joins_are_throttled_per_ip(newcomer):
    for _ in range(50):
        assert create_user("Guest").send_join(UNKNOWN_INVITE_CODE).status_code == 422
    assert get_error(newcomer.send_join(UNKNOWN_INVITE_CODE)) == (429, "throttled")


@pytest.mark.django_db(transaction=True)
def test_parallel_joins_put_an_account_in_one_family(owner, outsider, newcomer):
    first_code, second_code = owner.get_invite_code(), outsider.get_invite_code()
    responses = run_in_threads(
        [lambda: newcomer.send_join(first_code), lambda: newcomer.send_join(second_code)]
    )
    assert sorted(response.status_code for response in responses) == [200, 409]
