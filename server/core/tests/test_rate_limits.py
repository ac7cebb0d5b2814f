from contextlib import suppress
from datetime import timedelta

import pytest
from django.utils import timezone
from rest_framework.request import Request

from core.errors import ThrottledError
from core.models import RateLimitCounter
from core.rate_limits import RateLimit, get_client_ip, limit_failures, record_attempt
from tests.concurrency import run_in_threads

LIMIT = RateLimit("test", max_attempts=3, window=timedelta(minutes=1))

pytestmark = pytest.mark.django_db


def exhaust_limit(subject):
    for _ in range(LIMIT.max_attempts):
        record_attempt({LIMIT: subject})


def is_attempt_allowed(subject):
    try:
        record_attempt({LIMIT: subject})
    except ThrottledError:
        return False
    return True


def test_a_limit_applies_to_one_subject():
    exhaust_limit("first")
    assert not is_attempt_allowed("first")
    assert is_attempt_allowed("second")


def test_a_limit_resets_after_its_window():
    exhaust_limit("subject")
    RateLimitCounter.objects.update(expires_at=timezone.now())
    assert is_attempt_allowed("subject")


def test_a_success_is_not_counted_as_a_failure():
    for _ in range(LIMIT.max_attempts):
        with limit_failures({LIMIT: "subject"}):
            pass
    assert is_attempt_allowed("subject")


def test_an_exception_is_counted_as_a_failure():
    for _ in range(LIMIT.max_attempts):
        with suppress(ValueError), limit_failures({LIMIT: "subject"}):
            raise ValueError
    assert not is_attempt_allowed("subject")


@pytest.mark.django_db(transaction=True)
def test_parallel_attempts_cannot_exceed_the_limit():
    results = run_in_threads([lambda: is_attempt_allowed("subject")] * 10)
    assert results.count(True) == LIMIT.max_attempts


@pytest.mark.parametrize(("proxy_count", "expected_ip"), [(0, "192.0.2.3"), (1, "192.0.2.2")])
def test_the_client_ip_comes_from_trusted_proxies_only(rf, settings, proxy_count, expected_ip):
    settings.REST_FRAMEWORK = settings.REST_FRAMEWORK | {"NUM_PROXIES": proxy_count}
    request = rf.get("/", HTTP_X_FORWARDED_FOR="192.0.2.1, 192.0.2.2", REMOTE_ADDR="192.0.2.3")
    assert get_client_ip(Request(request)) == expected_ip
