from datetime import timedelta

import pytest
from rest_framework_simplejwt.tokens import AccessToken

from accounts.models import Account, AuthSession
from config import settings as production_settings
from core import rate_limits
from tests.support import ApiClient, generate_id, get_error, get_field_errors

EMAIL = "ada@example.com"
PASSWORD = generate_id()

pytestmark = pytest.mark.django_db


def sign_up(**fields):
    body = {"email": EMAIL, "password": PASSWORD, "display_name": "Ada"}
    return ApiClient().send("POST", "/auth/signup", body | fields)


def sign_in(email=EMAIL, password=PASSWORD, **extra):
    return ApiClient().send("POST", "/auth/signin", {"email": email, "password": password}, **extra)


def send_refresh_token(path, refresh_token):
    return ApiClient().send("POST", path, {"refresh_token": refresh_token})


def get_account(access_token):
    return ApiClient(access_token).send("GET", "/account")


def test_sign_up_returns_an_account_without_a_family():
    response = sign_up(email=" Ada@Example.com ", display_name=" Ada ")
    assert response.status_code == 201
    assert response.json()["account"] == {
        "id": str(Account.objects.get().id),
        "email": EMAIL,
        "display_name": "Ada",
        "member_id": None,
        "is_child_device": False,
    }


def test_the_access_token_identifies_the_account():
    result = sign_up().json()
    assert get_account(result["access_token"]).json() == result["account"]


def test_the_password_is_hashed_with_argon2(settings):
    settings.PASSWORD_HASHERS = production_settings.PASSWORD_HASHERS
    sign_up()
    assert Account.objects.get().password.startswith("argon2$argon2id$")


def test_the_refresh_token_is_not_stored():
    refresh_token = sign_up().json()["refresh_token"]
    assert refresh_token not in str(AuthSession.objects.values().get())


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("email", "", "required"),
        ("email", "ada", "invalid"),
        ("email", "a\x00@example.com", "invalid"),
        ("email", "ada@ex\ud800mple.com", "invalid"),
        ("password", "k7#pq2x", "too_short"),
        ("password", "k" * 129, "too_long"),
        ("password", "password123", "password_too_common"),
        ("password", "long enough \ud800", "invalid"),
        ("display_name", "  ", "required"),
        ("display_name", "a" * 41, "too_long"),
    ],
    ids=ascii,
)
def test_sign_up_refuses_bad_input(field, value, expected_code):
    assert get_field_errors(sign_up(**{field: value})) == {field: expected_code}


def test_an_email_is_taken_in_any_case():
    sign_up()
    assert get_field_errors(sign_up(email=EMAIL.upper())) == {"email": "email_taken"}


def test_sign_in_ignores_the_case_of_the_email():
    account = sign_up().json()["account"]
    assert sign_in(email=EMAIL.upper()).json()["account"] == account


def test_a_wrong_password_and_an_unknown_email_get_the_same_error():
    sign_up()
    response = sign_in(password="wrong")
    assert get_error(response) == (401, "invalid_credentials")
    assert sign_in(email="other@example.com").json() == response.json()


def test_a_refresh_token_can_be_used_repeatedly():
    refresh_token = sign_up().json()["refresh_token"]
    send_refresh_token("/auth/refresh", refresh_token)
    access_token = send_refresh_token("/auth/refresh", refresh_token).json()["access_token"]
    assert get_account(access_token).status_code == 200


def test_sign_out_revokes_both_tokens():
    result = sign_up().json()
    send_refresh_token("/auth/signout", result["refresh_token"])
    refresh_response = send_refresh_token("/auth/refresh", result["refresh_token"])
    assert get_error(refresh_response) == (401, "invalid_refresh_token")
    assert get_error(get_account(result["access_token"])) == (401, "not_authenticated")


def test_sign_out_leaves_other_devices_signed_in():
    first_device, second_device = sign_up().json(), sign_in().json()
    send_refresh_token("/auth/signout", first_device["refresh_token"])
    assert get_account(second_device["access_token"]).status_code == 200


def test_sign_out_accepts_an_unknown_token():
    assert send_refresh_token("/auth/signout", "unknown").status_code == 204


def test_an_expired_access_token_is_refused():
    token = AccessToken(sign_up().json()["access_token"])
    token.set_exp(lifetime=timedelta(seconds=-1))
    assert get_error(get_account(str(token))) == (401, "not_authenticated")


@pytest.mark.parametrize("access_token", ["not-a-jwt", "two words", "\xff"])
def test_a_malformed_access_token_is_refused(access_token):
    assert get_error(get_account(access_token)) == (401, "not_authenticated")


def test_failed_sign_ins_are_throttled_per_email():
    sign_up()
    for index in range(10):
        assert sign_in(password="wrong", REMOTE_ADDR=f"192.0.2.{index}").status_code == 401
    response = sign_in()
    assert get_error(response) == (429, "throttled")
    assert 0 < int(response["Retry-After"]) <= 15 * 60


def test_failed_sign_ins_are_throttled_per_ip():
    for index in range(50):
        assert sign_in(email=f"user{index}@example.com").status_code == 401
    assert sign_in().status_code == 429
    assert sign_in(REMOTE_ADDR="192.0.2.1").status_code == 401


def test_successful_sign_ins_are_not_throttled():
    sign_up()
    assert {sign_in().status_code for _ in range(12)} == {200}


def test_sign_ups_are_throttled_per_ip():
    for index in range(rate_limits.SIGN_UPS_PER_IP.max_attempts):
        assert sign_up(email=f"user{index}@example.com").status_code == 201
    assert get_error(sign_up()) == (429, "throttled")
