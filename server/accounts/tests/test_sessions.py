from datetime import UTC, datetime

from accounts.models import AuthSession
from accounts.tests.support import (
    NEW_PASSWORD,
    PASSWORD,
    list_sessions,
    send_password_change,
    send_sign_in,
    sign_in_device,
)
from core import rate_limits
from tests.support import assert_success, get_error, get_field_errors


def test_the_list_names_each_device_and_marks_the_current_one(email, owner):
    sessions = list_sessions(sign_in_device(email, device_name="Pixel"))
    assert [(row["device_name"], row["is_current"]) for row in sessions] == [
        ("Pixel", True),
        ("", False),
    ]


def test_sign_up_stores_the_device_name(anonymous):
    body = {"email": "ada@example.com", "password": PASSWORD, "display_name": "Ada"}
    assert_success(anonymous.send("POST", "/auth/signup", body | {"device_name": "iPad"}))
    assert AuthSession.objects.get().device_name == "iPad"


def test_closed_sign_up_is_refused_while_sign_in_works(settings, anonymous, email):
    settings.SIGNUP_ENABLED = False
    body = {"email": "ada@example.com", "password": PASSWORD, "display_name": "Ada"}
    assert get_error(anonymous.send("POST", "/auth/signup", body)) == (403, "sign_up_closed")
    assert send_sign_in(email).status_code == 200


def test_a_refresh_updates_last_used_at(anonymous, email):
    refresh_token = send_sign_in(email, device_name="Pixel").json()["refresh_token"]
    old_time = datetime(2020, 1, 1, tzinfo=UTC)
    AuthSession.objects.update(last_used_at=old_time)

    assert_success(anonymous.send("POST", "/auth/refresh", {"refresh_token": refresh_token}))

    assert AuthSession.objects.get(last_used_at__gt=old_time).device_name == "Pixel"


def test_revoking_a_session_signs_out_that_device_only(newcomer, email):
    [session] = list_sessions(newcomer)
    device = sign_in_device(email)

    assert_success(device.send("DELETE", f"/account/sessions/{session['id']}"))

    assert newcomer.send("GET", "/account").status_code == 401
    assert device.send("GET", "/account").status_code == 200


def test_a_password_change_replaces_the_password(newcomer, email):
    assert_success(send_password_change(newcomer))
    assert send_sign_in(email).status_code == 401
    assert send_sign_in(email, password=NEW_PASSWORD).status_code == 200


def test_a_password_change_ends_the_other_sessions(newcomer, email):
    device = sign_in_device(email)
    assert_success(send_password_change(newcomer))
    assert device.send("GET", "/account").status_code == 401
    assert newcomer.send("GET", "/account").status_code == 200


def test_a_wrong_current_password_is_a_field_error(newcomer, email):
    response = send_password_change(newcomer, current_password="wrong")
    assert get_field_errors(response) == {"current_password": "wrong_password"}


def test_a_common_new_password_is_refused(newcomer, email):
    response = send_password_change(newcomer, new_password="password123")
    assert get_field_errors(response) == {"new_password": "password_too_common"}


def test_wrong_current_passwords_are_throttled(newcomer, email):
    for _ in range(rate_limits.PASSWORD_FAILURES_PER_ACCOUNT.max_attempts):
        send_password_change(newcomer, current_password="wrong")
    assert get_error(send_password_change(newcomer)) == (429, "throttled")
