"""Fixed-window rate limits. The counters are in PostgreSQL, so all workers share them."""

import math
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import timedelta

from django.conf import settings
from django.db import transaction
from django.db.models import F
from django.utils import timezone
from django.utils.crypto import salted_hmac
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from core.errors import ThrottledError
from core.models import RateLimitCounter


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempts: int
    window: timedelta


FAILURE_WINDOW = timedelta(minutes=15)

SIGN_UPS_PER_IP = RateLimit("sign_ups_per_ip", settings.SIGNUP_LIMIT_PER_HOUR, timedelta(hours=1))
SIGN_IN_FAILURES_PER_EMAIL = RateLimit("sign_in_failures_per_email", 10, FAILURE_WINDOW)
SIGN_IN_FAILURES_PER_IP = RateLimit("sign_in_failures_per_ip", 50, FAILURE_WINDOW)
INVITE_FAILURES_PER_ACCOUNT = RateLimit("invite_failures_per_account", 10, FAILURE_WINDOW)
INVITE_FAILURES_PER_IP = RateLimit("invite_failures_per_ip", 50, FAILURE_WINDOW)
PAIRING_FAILURES_PER_IP = RateLimit("pairing_failures_per_ip", 50, FAILURE_WINDOW)
PASSWORD_FAILURES_PER_ACCOUNT = RateLimit("password_failures_per_account", 10, FAILURE_WINDOW)
RECOVERY_REQUESTS_PER_EMAIL = RateLimit("recovery_requests_per_email", 5, timedelta(hours=1))
RECOVERY_REQUESTS_PER_IP = RateLimit("recovery_requests_per_ip", 50, timedelta(hours=1))
RECOVERY_FAILURES_PER_EMAIL = RateLimit("recovery_failures_per_email", 5, FAILURE_WINDOW)
RECOVERY_FAILURES_PER_IP = RateLimit("recovery_failures_per_ip", 50, FAILURE_WINDOW)


def get_client_ip(request: Request) -> str:
    """Read `X-Forwarded-For` only as far back as `TRUSTED_PROXY_COUNT` allows."""
    return BaseThrottle().get_ident(request)


def record_attempt(subjects: Mapping[RateLimit, str]) -> None:
    """Count one attempt against each limit, or count none and raise `ThrottledError`.

    The transaction is durable, so a later rollback in the request cannot undo the count.
    """
    now = timezone.now()
    delete_expired_counters()
    with transaction.atomic(durable=True):
        for limit, subject in subjects.items():
            counter, _ = RateLimitCounter.objects.select_for_update().get_or_create(
                key=_build_key(limit, subject), defaults={"expires_at": now + limit.window}
            )
            if counter.attempt_count >= limit.max_attempts:
                raise ThrottledError(math.ceil((counter.expires_at - now).total_seconds()))
            counter.attempt_count += 1
            counter.save(update_fields=["attempt_count"])


@contextmanager
def limit_failures(subjects: Mapping[RateLimit, str]) -> Iterator[None]:
    """Count the block as an attempt only if it raises.

    The attempt is recorded first and refunded on success, so parallel requests cannot exceed
    the limit.
    """
    record_attempt(subjects)
    yield
    for limit, subject in subjects.items():
        RateLimitCounter.objects.filter(key=_build_key(limit, subject), attempt_count__gt=0).update(
            attempt_count=F("attempt_count") - 1
        )


def delete_expired_counters() -> int:
    """Return the number of counters deleted."""
    deleted_count, _ = RateLimitCounter.objects.filter(expires_at__lte=timezone.now()).delete()
    return deleted_count


def _build_key(limit: RateLimit, subject: str) -> str:
    """Hash `subject`, so that the table holds no e-mail or IP address."""
    return salted_hmac(limit.name, subject, algorithm="sha256").hexdigest()
