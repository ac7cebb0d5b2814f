from typing import Any

from django.contrib.auth.password_validation import validate_password
from rest_framework import serializers

from accounts.models import (
    MAX_DEVICE_NAME_LENGTH,
    MAX_DISPLAY_NAME_LENGTH,
    MAX_EMAIL_LENGTH,
    AuthSession,
)
from accounts.recovery_mail import MailLanguage
from core.fields import CodeField, TextField

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128


class LowerCaseEmailField(serializers.EmailField):
    def to_internal_value(self, data: Any) -> str:
        return super().to_internal_value(data).lower()


class PasswordField(TextField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=MAX_PASSWORD_LENGTH, trim_whitespace=False, **kwargs)


class NewPasswordField(PasswordField):
    def __init__(self) -> None:
        super().__init__(min_length=MIN_PASSWORD_LENGTH)
        self.validators.append(validate_password)


class DeviceRequestSerializer(serializers.Serializer[Any]):
    device_name = TextField(max_length=MAX_DEVICE_NAME_LENGTH, allow_blank=True, default="")


class SignUpRequestSerializer(DeviceRequestSerializer):
    email = LowerCaseEmailField(max_length=MAX_EMAIL_LENGTH)
    password = NewPasswordField()
    display_name = TextField(max_length=MAX_DISPLAY_NAME_LENGTH)


class SignInRequestSerializer(DeviceRequestSerializer):
    email = LowerCaseEmailField(max_length=MAX_EMAIL_LENGTH)
    password = PasswordField()


class RefreshTokenRequestSerializer(serializers.Serializer[Any]):
    refresh_token = TextField()


class AccountSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    email = serializers.CharField(help_text="Empty for a child's device")
    display_name = serializers.CharField()
    member_id = serializers.UUIDField(allow_null=True)
    is_child_device = serializers.BooleanField()


class AuthResultSerializer(serializers.Serializer[Any]):
    access_token = serializers.CharField()
    refresh_token = serializers.CharField()
    account = AccountSerializer()


class RefreshResultSerializer(serializers.Serializer[Any]):
    access_token = serializers.CharField()


class DeviceSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    device_name = serializers.CharField()
    created_at = serializers.DateTimeField()
    last_used_at = serializers.DateTimeField()


class AuthSessionSerializer(DeviceSerializer):
    is_current = serializers.SerializerMethodField()

    def get_is_current(self, session: AuthSession) -> bool:
        return bool(session == self.context["current_session"])


class AuthSessionListSerializer(serializers.Serializer[Any]):
    sessions = AuthSessionSerializer(many=True)


class PasswordChangeRequestSerializer(serializers.Serializer[Any]):
    current_password = PasswordField()
    new_password = NewPasswordField()


class RecoveryRequestSerializer(serializers.Serializer[Any]):
    email = LowerCaseEmailField(max_length=MAX_EMAIL_LENGTH)
    language = serializers.ChoiceField(MailLanguage.choices, default=MailLanguage.ENGLISH.value)


class RecoveryConfirmRequestSerializer(DeviceRequestSerializer):
    email = LowerCaseEmailField(max_length=MAX_EMAIL_LENGTH)
    code = CodeField()
    new_password = NewPasswordField()


class DeletedFamilySerializer(serializers.Serializer[Any]):
    name = serializers.CharField()
    book_count = serializers.IntegerField()
    file_count = serializers.IntegerField()
    child_count = serializers.IntegerField()


class DeletionSummarySerializer(serializers.Serializer[Any]):
    is_ownership_transfer_required = serializers.BooleanField()
    log_count = serializers.IntegerField()
    review_count = serializers.IntegerField()
    excerpt_count = serializers.IntegerField()
    word_count = serializers.IntegerField()
    share_count = serializers.IntegerField()
    deleted_family = DeletedFamilySerializer(allow_null=True)


class AccountDeletionRequestSerializer(serializers.Serializer[Any]):
    password = PasswordField()
