import uuid

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.db import models
from django.db.models import Q
from django.utils import timezone

MAX_DEVICE_NAME_LENGTH = 100
MAX_DISPLAY_NAME_LENGTH = 40
MAX_EMAIL_LENGTH = 254


class Account(AbstractBaseUser):
    """A login. The person that it represents in a family is a `Member`."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    # Stored in lower case.
    email = models.EmailField(max_length=MAX_EMAIL_LENGTH, unique=True)
    display_name = models.CharField(max_length=MAX_DISPLAY_NAME_LENGTH)
    created_at = models.DateTimeField(default=timezone.now)

    objects = BaseUserManager["Account"]()

    USERNAME_FIELD = "email"


class AuthSession(models.Model):
    """One signed-in device. Deleting it revokes its refresh token and its access tokens."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    account = models.ForeignKey(
        Account, on_delete=models.CASCADE, null=True, related_name="auth_sessions"
    )
    # Set instead of `account` for a child's device.
    child = models.ForeignKey(
        "families.Member", on_delete=models.CASCADE, null=True, related_name="auth_sessions"
    )
    device_name = models.CharField(max_length=MAX_DEVICE_NAME_LENGTH, default="")
    refresh_token_hash = models.CharField(max_length=64, unique=True)
    created_at = models.DateTimeField(default=timezone.now)
    last_used_at = models.DateTimeField(default=timezone.now)

    # A session is the request's `user`, and the `IsAuthenticated` permission reads this.
    is_authenticated = True

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=Q(account__isnull=True) ^ Q(child__isnull=True),
                name="authsession_account_or_child",
            ),
        ]

    def __str__(self) -> str:
        return str(self.id)


class RecoveryCode(models.Model):
    """A single-use code that sets a new password. A new one does not invalidate earlier ones."""

    account = models.ForeignKey(Account, on_delete=models.CASCADE, related_name="recovery_codes")
    code_hash = models.CharField(max_length=64)
    expires_at = models.DateTimeField()

    def __str__(self) -> str:
        return str(self.pk)
