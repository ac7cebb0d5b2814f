import re
from datetime import timedelta

import pytest
from django.utils import timezone

from children.models import PairingCode
from children.tests.support import (
    create_pairing_code,
    list_devices,
    pair_device,
    send_guardian_change,
    send_pair,
)
from core import rate_limits
from tests.concurrency import run_in_threads
from tests.support import (
    ApiClient,
    assert_success,
    create_child_profile,
    get_error,
    get_field_errors,
)

CODE_NOT_FOUND = {"code": "code_not_found"}


@pytest.fixture
def code(owner, child_id):
    return create_pairing_code(owner, child_id)


def test_a_code_signs_a_device_in_as_the_child(code, child_id):
    assert send_pair(code).json()["account"] == {
        "id": child_id,
        "email": "",
        "display_name": "Pip",
        "member_id": child_id,
        "is_child_device": True,
    }


def test_a_code_has_eight_unambiguous_characters(code):
    assert re.fullmatch(r"[2-9A-HJ-NP-Z]{8}", code)


def test_case_and_separators_are_ignored(code):
    assert send_pair(f"{code[:4]} - {code[4:]}".lower()).status_code == 200


def test_the_code_is_not_stored(code):
    assert code not in str(PairingCode.objects.values().get())


@pytest.mark.django_db(transaction=True)
def test_a_code_works_once_even_for_parallel_requests(code):
    statuses = run_in_threads([lambda: send_pair(code).status_code] * 4)
    assert sorted(statuses) == [200, 422, 422, 422]


def test_a_code_expires_after_ten_minutes(code, monkeypatch):
    expiry_time = timezone.now() + timedelta(minutes=10)
    monkeypatch.setattr(timezone, "now", lambda: expiry_time)
    assert get_field_errors(send_pair(code)) == CODE_NOT_FOUND


def test_a_new_code_replaces_the_previous_one(owner, child_id, code):
    create_pairing_code(owner, child_id)
    assert get_field_errors(send_pair(code)) == CODE_NOT_FOUND


def test_a_code_ends_with_its_child(owner, child_id, code):
    assert_success(owner.send("DELETE", f"/members/{child_id}"))
    assert get_field_errors(send_pair(code)) == CODE_NOT_FOUND


def test_a_code_ends_with_its_creators_guardianship(owner, guardian, child_id):
    code = create_pairing_code(guardian, child_id)
    assert_success(send_guardian_change(owner, guardian.member_id, False))
    assert get_field_errors(send_pair(code)) == CODE_NOT_FOUND


def test_an_adult_cannot_be_paired(owner, member):
    assert owner.send("POST", f"/children/{member.member_id}/pairing-code").status_code == 404


def test_failures_are_throttled_per_ip_address(code):
    for _ in range(rate_limits.PAIRING_FAILURES_PER_IP.max_attempts):
        send_pair("00000000")
    assert get_error(send_pair(code)) == (429, "throttled")
    assert send_pair(code, REMOTE_ADDR="192.0.2.1").status_code == 200


def test_a_childs_device_refreshes_its_token(code):
    body = {"refresh_token": send_pair(code).json()["refresh_token"]}
    access_token = ApiClient().send("POST", "/auth/refresh", body).json()["access_token"]
    assert ApiClient(access_token).send("GET", "/sync").status_code == 200


def test_a_guardian_revokes_one_device(owner, child_id, child_device):
    [device] = list_devices(owner, child_id)
    second_device = pair_device(owner, child_id)

    assert_success(owner.send("DELETE", f"/children/{child_id}/devices/{device['id']}"))

    assert child_device.send("GET", "/sync").status_code == 401
    assert second_device.send("GET", "/sync").status_code == 200


def test_a_device_cannot_be_revoked_through_another_child(owner, outsider, child_id, child_device):
    [device] = list_devices(owner, child_id)
    path = f"/children/{create_child_profile(outsider)}/devices/{device['id']}"
    assert outsider.send("DELETE", path).status_code == 404
