from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from django.conf import settings
from django.contrib.auth import authenticate
from django.contrib.auth.hashers import make_password
from django.db import transaction
from django.utils import timezone

from accounts.models import Account, AuthSession
from accounts.selectors import Identity, get_identity
from accounts.tokens import create_access_token, generate_refresh_token, hash_refresh_token
from core import rate_limits
from core.errors import ApiError, ErrorCode, FieldErrorCode, ValidationFailedError
from families.models import Member

MAX_SESSION_IDLE_TIME = timedelta(days=365)


@dataclass(frozen=True)
class AuthResult:
    access_token: str
    refresh_token: str
    account: Identity


def sign_up(
    *, email: str, password: str, display_name: str, device_name: str, client_ip: str
) -> AuthResult:
    if not settings.SIGNUP_ENABLED:
        raise ApiError(ErrorCode.SIGN_UP_CLOSED, "SIGNUP_ENABLED is false")
    rate_limits.record_attempt({rate_limits.SIGN_UPS_PER_IP: client_ip})
    password_hash = make_password(password)
    with transaction.atomic():
        account, is_created = Account.objects.get_or_create(
            email=email, defaults={"password": password_hash, "display_name": display_name}
        )
        if not is_created:
            raise ValidationFailedError({"email": FieldErrorCode.EMAIL_TAKEN})
        return create_auth_session(account=account, device_name=device_name)


def sign_in(*, email: str, password: str, device_name: str, client_ip: str) -> AuthResult:
    subjects = {
        rate_limits.SIGN_IN_FAILURES_PER_EMAIL: email,
        rate_limits.SIGN_IN_FAILURES_PER_IP: client_ip,
    }
    with rate_limits.limit_failures(subjects):
        account = authenticate(email=email, password=password)
        if account is None:
            raise ApiError(ErrorCode.INVALID_CREDENTIALS, "email and password match no account")
    return create_auth_session(account=account, device_name=device_name)


def create_auth_session(
    *, account: Account | None = None, child: Member | None = None, device_name: str = ""
) -> AuthResult:
    """Pass either `account` or `child`."""
    refresh_token = generate_refresh_token()
    session = AuthSession.objects.create(
        account=account,
        child=child,
        device_name=device_name,
        refresh_token_hash=hash_refresh_token(refresh_token),
    )
    return AuthResult(
        access_token=create_access_token(session=session),
        refresh_token=refresh_token,
        account=get_identity(session=session),
    )


def refresh_access_token(*, refresh_token: str) -> str:
    try:
        session = AuthSession.objects.get(refresh_token_hash=hash_refresh_token(refresh_token))
    except AuthSession.DoesNotExist:
        message = "refresh_token matches no AuthSession"
        raise ApiError(ErrorCode.INVALID_REFRESH_TOKEN, message) from None
    AuthSession.objects.filter(id=session.id).update(last_used_at=timezone.now())
    return create_access_token(session=session)


def sign_out(*, refresh_token: str) -> None:
    AuthSession.objects.filter(refresh_token_hash=hash_refresh_token(refresh_token)).delete()


def revoke_session(*, account: Account, session_id: UUID) -> None:
    deleted_count, _ = account.auth_sessions.filter(id=session_id).delete()
    if deleted_count == 0:
        raise ApiError(ErrorCode.NOT_FOUND, f"AuthSession {session_id} does not exist")


def delete_idle_sessions() -> int:
    """Return the number of sessions deleted."""
    idle_time = timezone.now() - MAX_SESSION_IDLE_TIME
    deleted_count, _ = AuthSession.objects.filter(last_used_at__lt=idle_time).delete()
    return deleted_count
