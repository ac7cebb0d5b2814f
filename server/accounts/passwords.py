"""Changes a password, given the current one or a recovery code."""

from datetime import timedelta
from uuid import UUID

from django.conf import settings
from django.db import transaction
from django.utils import timezone

from accounts.models import Account, RecoveryCode
from accounts.recovery_mail import enqueue_recovery_mail
from accounts.services import AuthResult, create_auth_session
from core import rate_limits
from core.codes import generate_one_time_code, hash_one_time_code
from core.errors import ApiError, ErrorCode, FieldErrorCode, ValidationFailedError

RECOVERY_CODE_LIFETIME = timedelta(minutes=30)


def verify_password(*, account: Account, password: str, field_name: str) -> None:
    """A wrong password is a field error, because a 401 would make the app refresh its token."""
    with rate_limits.limit_failures({rate_limits.PASSWORD_FAILURES_PER_ACCOUNT: str(account.id)}):
        if not account.check_password(password):
            raise ValidationFailedError({field_name: FieldErrorCode.WRONG_PASSWORD})


def change_password(
    *, account: Account, current_session_id: UUID, current_password: str, new_password: str
) -> None:
    verify_password(account=account, password=current_password, field_name="current_password")
    with transaction.atomic():
        _save_password(account=account, password=new_password)
        account.auth_sessions.exclude(id=current_session_id).delete()


def request_recovery(*, email: str, language: str, client_ip: str) -> None:
    """The outcome is the same for an `email` without an account."""
    if not settings.EMAIL_URL:
        raise ApiError(ErrorCode.EMAIL_NOT_CONFIGURED, "EMAIL_URL is not set")
    rate_limits.record_attempt(
        {
            rate_limits.RECOVERY_REQUESTS_PER_EMAIL: email,
            rate_limits.RECOVERY_REQUESTS_PER_IP: client_ip,
        }
    )
    account = Account.objects.filter(email=email).first()
    if account is not None:
        code = create_recovery_code(account=account)
        enqueue_recovery_mail(
            email=account.email, code=code, lifetime=RECOVERY_CODE_LIFETIME, language=language
        )


def create_recovery_code(*, account: Account) -> str:
    code = generate_one_time_code()
    account.recovery_codes.create(
        code_hash=hash_one_time_code(code), expires_at=timezone.now() + RECOVERY_CODE_LIFETIME
    )
    return code


def confirm_recovery(
    *, email: str, code: str, new_password: str, device_name: str, client_ip: str
) -> AuthResult:
    subjects = {
        rate_limits.RECOVERY_FAILURES_PER_EMAIL: email,
        rate_limits.RECOVERY_FAILURES_PER_IP: client_ip,
    }
    with rate_limits.limit_failures(subjects), transaction.atomic():
        # Deleting the row claims the code, so only one of two parallel requests succeeds.
        deleted_count, _ = RecoveryCode.objects.filter(
            account__email=email, code_hash=hash_one_time_code(code), expires_at__gt=timezone.now()
        ).delete()
        if deleted_count == 0:
            raise ValidationFailedError({"code": FieldErrorCode.CODE_NOT_FOUND})
        account = Account.objects.get(email=email)
        _save_password(account=account, password=new_password)
        account.auth_sessions.all().delete()
        return create_auth_session(account=account, device_name=device_name)


def delete_expired_recovery_codes() -> int:
    """Return the number of codes deleted."""
    deleted_count, _ = RecoveryCode.objects.filter(expires_at__lte=timezone.now()).delete()
    return deleted_count


def _save_password(*, account: Account, password: str) -> None:
    account.set_password(password)
    account.save(update_fields=["password"])
    account.recovery_codes.all().delete()
