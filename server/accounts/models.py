import uuid

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.db import models
from django.utils import timezone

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
    account = models.ForeignKey(Account, on_delete=models.CASCADE, related_name="auth_sessions")
    refresh_token_hash = models.CharField(max_length=64, unique=True)
    created_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return str(self.id)
