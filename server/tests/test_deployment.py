"""Loads the production settings in a new process, with only the required variables set."""

import secrets
import subprocess
import sys
from pathlib import Path

import pytest

from core import rate_limits
from tests.support import ApiClient

SERVER_DIRECTORY = Path(__file__).parent.parent
REQUIRED_ENVIRONMENT = {
    "DATABASE_URL": "postgres://hearthleaf@127.0.0.1/hearthleaf",
    "PUBLIC_URL": "https://books.example.com",
}


def run_python(*args, **environment):
    return subprocess.run(
        [sys.executable, *args],
        cwd=SERVER_DIRECTORY,
        env=REQUIRED_ENVIRONMENT | environment,
        capture_output=True,
        text=True,
    )


def test_the_deployment_check_is_clean():
    result = run_python("manage.py", "check", "--deploy", SECRET_KEY=secrets.token_urlsafe(50))
    assert result.stdout == "System check identified no issues (0 silenced).\n", result.stderr


@pytest.mark.parametrize("environment", [{}, {"SECRET_KEY": ""}, {"SECRET_KEY": "changeme"}])
def test_the_server_refuses_to_start_without_a_secret_key(environment):
    result = run_python("-m", "gunicorn", "--check-config", **environment)
    assert result.returncode != 0
    assert "SECRET_KEY" in result.stderr.splitlines()[-1]


def test_email_url_configures_smtp():
    script = "from config import settings as s; print(s.EMAIL_HOST, s.EMAIL_PORT, s.EMAIL_USE_TLS)"
    email_url = "smtp+tls://user:password@mail.example.com:587"
    result = run_python("-c", script, SECRET_KEY=secrets.token_urlsafe(50), EMAIL_URL=email_url)
    assert result.stdout == "mail.example.com 587 True\n", result.stderr


def test_clients_behind_a_proxy_are_throttled_separately(db, settings):
    settings.REST_FRAMEWORK = settings.REST_FRAMEWORK | {"NUM_PROXIES": 1}

    def send_wrong_code(forwarded_for):
        body = {"code": "00000000"}
        return ApiClient().send("POST", "/auth/pair", body, HTTP_X_FORWARDED_FOR=forwarded_for)

    for _ in range(rate_limits.PAIRING_FAILURES_PER_IP.max_attempts):
        send_wrong_code("192.0.2.1")

    assert send_wrong_code("192.0.2.2").status_code == 422
    # The proxy appends the real address to the header that the client sent.
    assert send_wrong_code("192.0.2.2, 192.0.2.1").status_code == 429
