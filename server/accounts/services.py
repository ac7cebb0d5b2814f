from dataclasses import dataclass

from django.contrib.auth import authenticate
from django.contrib.auth.hashers import make_password
from django.db import transaction

from accounts.models import Account, AuthSession
from accounts.tokens import create_access_token, generate_refresh_token, hash_refresh_token
from core import rate_limits
from core.errors import ApiError, ErrorCode, FieldErrorCode, ValidationFailedError


@dataclass(frozen=True)
class AuthResult:
    access_token: str
    refresh_token: str
    account: Account


def sign_up(*, email: str, password: str, display_name: str, client_ip: str) -> AuthResult:
    rate_limits.record_attempt({rate_limits.SIGN_UPS_PER_IP: client_ip})
    password_hash = make_password(password)
    with transaction.atomic():
        account, is_created = Account.objects.get_or_create(
            email=email, defaults={"password": password_hash, "display_name": display_name}
        )
        if not is_created:
            raise ValidationFailedError({"email": FieldErrorCode.EMAIL_TAKEN})
        return create_auth_session(account=account)


def sign_in(*, email: str, password: str, client_ip: str) -> AuthResult:
    subjects = {
        rate_limits.SIGN_IN_FAILURES_PER_EMAIL: email,
        rate_limits.SIGN_IN_FAILURES_PER_IP: client_ip,
    }
    with rate_limits.limit_failures(subjects):
        account = authenticate(email=email, password=password)
        if account is None:
            raise ApiError(ErrorCode.INVALID_CREDENTIALS, "email and password match no account")
    return create_auth_session(account=account)


def create_auth_session(*, account: Account) -> AuthResult:
    refresh_token = generate_refresh_token()
    session = AuthSession.objects.create(
        account=account, refresh_token_hash=hash_refresh_token(refresh_token)
    )
    return AuthResult(
        access_token=create_access_token(session=session),
        refresh_token=refresh_token,
        account=account,
    )


def refresh_access_token(*, refresh_token: str) -> str:
    try:
        session = AuthSession.objects.get(refresh_token_hash=hash_refresh_token(refresh_token))
    except AuthSession.DoesNotExist:
        message = "refresh_token matches no AuthSession"
        raise ApiError(ErrorCode.INVALID_REFRESH_TOKEN, message) from None
    return create_access_token(session=session)


def sign_out(*, refresh_token: str) -> None:
    AuthSession.objects.filter(refresh_token_hash=hash_refresh_token(refresh_token)).delete()
