import re
from concurrent.futures import ThreadPoolExecutor
from io import StringIO
from threading import Event
from unittest.mock import Mock

import pytest
from django.core.management import CommandError, call_command
from django.utils import timezone

from accounts import recovery_mail
from accounts.models import RecoveryCode
from accounts.passwords import RECOVERY_CODE_LIFETIME
from accounts.tests.support import NEW_PASSWORD, send_password_change, send_sign_in, set_password
from core import rate_limits
from tests.concurrency import TIMEOUT_SECONDS
from tests.support import ApiClient, assert_success, get_error, get_field_errors

CODE_NOT_FOUND = {"code": "code_not_found"}


@pytest.fixture(autouse=True)
def mail_executor(settings, monkeypatch):
    """Its `shutdown` waits for the mail, which pytest-django collects in `mailoutbox`."""
    settings.EMAIL_URL = "memorymail://"
    with ThreadPoolExecutor() as executor:
        monkeypatch.setattr(recovery_mail, "mail_executor", executor)
        yield executor


@pytest.fixture
def code(email):
    output = StringIO()
    call_command("create_recovery_code", email.upper(), stdout=output)
    return output.getvalue().strip()


def send_request(email, **fields):
    return ApiClient().send("POST", "/auth/recovery", {"email": email} | fields)


def send_confirmation(email, code, new_password=NEW_PASSWORD):
    body = {"email": email, "code": code, "new_password": new_password}
    return ApiClient().send("POST", "/auth/recovery/confirm", body)


@pytest.mark.parametrize(
    ("fields", "expected_subject"), [({}, "recovery code"), ({"language": "zh"}, "验证码")]
)
def test_the_mailed_code_sets_a_new_password(
    email, mailoutbox, mail_executor, fields, expected_subject
):
    assert_success(send_request(email, **fields))
    mail_executor.shutdown()
    [message] = mailoutbox
    [code] = re.findall(r"^[2-9A-Z]{8}$", message.body, re.MULTILINE)

    assert_success(send_confirmation(email, code))

    assert message.to == [email]
    assert expected_subject in message.subject
    assert send_sign_in(email, password=NEW_PASSWORD).status_code == 200


def test_an_unknown_address_gets_the_same_reply_and_no_mail(email, mailoutbox, mail_executor):
    responses = [send_request(email), send_request("unknown@example.com")]
    mail_executor.shutdown()
    assert [(response.status_code, response.content) for response in responses] == [(204, b"")] * 2
    assert [message.to for message in mailoutbox] == [[email]]


def test_the_reply_does_not_wait_for_the_mail_server(email, monkeypatch, mail_executor):
    has_replied = Event()
    wait_results = []
    monkeypatch.setattr(
        recovery_mail,
        "send_mail",
        lambda *args, **kwargs: wait_results.append(has_replied.wait(TIMEOUT_SECONDS)),
    )
    assert_success(send_request(email))
    has_replied.set()
    mail_executor.shutdown()
    assert wait_results == [True]


def test_a_mail_failure_is_logged(email, monkeypatch, mail_executor, caplog):
    monkeypatch.setattr(recovery_mail, "send_mail", Mock(side_effect=ConnectionRefusedError))
    assert_success(send_request(email))
    mail_executor.shutdown()
    assert "ConnectionRefusedError" in caplog.text


def test_a_request_keeps_the_password_the_sessions_and_earlier_codes(newcomer, email, code):
    assert_success(send_request(email))
    assert newcomer.send("GET", "/account").status_code == 200
    assert send_sign_in(email).status_code == 200
    assert send_confirmation(email, code).status_code == 200


def test_requests_are_throttled_also_without_an_account(db):
    for _ in range(rate_limits.RECOVERY_REQUESTS_PER_EMAIL.max_attempts):
        assert_success(send_request("unknown@example.com"))
    assert get_error(send_request("unknown@example.com")) == (429, "throttled")


def test_without_a_mail_backend_only_the_operators_code_works(settings, email, code):
    settings.EMAIL_URL = ""
    assert get_error(send_request(email)) == (409, "email_not_configured")
    assert send_confirmation(email, code).status_code == 200


def test_the_command_refuses_an_unknown_address(db):
    with pytest.raises(CommandError, match="No account"):
        call_command("create_recovery_code", "unknown@example.com")


def test_a_confirmation_leaves_only_the_new_session(newcomer, email, code):
    device = ApiClient(send_confirmation(email, code).json()["access_token"])
    assert device.send("GET", "/account").status_code == 200
    assert newcomer.send("GET", "/account").status_code == 401


def test_the_code_is_not_stored(code):
    assert code not in str(RecoveryCode.objects.values().get())


def test_a_code_works_once(email, code):
    assert_success(send_confirmation(email, code))
    assert get_field_errors(send_confirmation(email, code)) == CODE_NOT_FOUND


def test_a_code_expires(email, code, monkeypatch):
    expiry_time = timezone.now() + RECOVERY_CODE_LIFETIME
    monkeypatch.setattr(timezone, "now", lambda: expiry_time)
    assert get_field_errors(send_confirmation(email, code)) == CODE_NOT_FOUND


def test_a_code_does_not_work_for_another_account(owner, code):
    assert get_field_errors(send_confirmation(set_password(owner), code)) == CODE_NOT_FOUND


def test_a_password_change_invalidates_a_code(newcomer, email, code):
    assert_success(send_password_change(newcomer))
    assert get_field_errors(send_confirmation(email, code)) == CODE_NOT_FOUND


def test_a_refused_new_password_keeps_the_code(email, code):
    assert get_field_errors(send_confirmation(email, code, "x7")) == {"new_password": "too_short"}
    assert send_confirmation(email, code).status_code == 200


def test_wrong_codes_are_throttled(email, code):
    for _ in range(rate_limits.RECOVERY_FAILURES_PER_EMAIL.max_attempts):
        send_confirmation(email, "00000000")
    assert get_error(send_confirmation(email, code)) == (429, "throttled")
