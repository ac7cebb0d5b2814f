from typing import Any

from django.contrib.auth.password_validation import validate_password
from rest_framework import serializers

from accounts.models import MAX_DISPLAY_NAME_LENGTH, MAX_EMAIL_LENGTH, Account
from accounts.selectors import find_active_member_id
from core.fields import TextField

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128


class LowerCaseEmailField(serializers.EmailField):
    def to_internal_value(self, data: Any) -> str:
        return super().to_internal_value(data).lower()


class SignUpRequestSerializer(serializers.Serializer[Any]):
    email = LowerCaseEmailField(max_length=MAX_EMAIL_LENGTH)
    password = TextField(
        min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH, trim_whitespace=False
    )
    display_name = TextField(max_length=MAX_DISPLAY_NAME_LENGTH)

    def validate_password(self, password: str) -> str:
        validate_password(password)
        return password


class SignInRequestSerializer(serializers.Serializer[Any]):
    email = LowerCaseEmailField(max_length=MAX_EMAIL_LENGTH)
    password = TextField(max_length=MAX_PASSWORD_LENGTH, trim_whitespace=False)


class RefreshTokenRequestSerializer(serializers.Serializer[Any]):
    refresh_token = TextField()


class AccountSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    email = serializers.EmailField()
    display_name = serializers.CharField()
    member_id = serializers.UUIDField(allow_null=True)

    def to_representation(self, instance: Account) -> dict[str, Any]:
        return super().to_representation(
            {
                "id": instance.id,
                "email": instance.email,
                "display_name": instance.display_name,
                "member_id": find_active_member_id(account=instance),
            }
        )


class AuthResultSerializer(serializers.Serializer[Any]):
    access_token = serializers.CharField()
    refresh_token = serializers.CharField()
    account = AccountSerializer()


class RefreshResultSerializer(serializers.Serializer[Any]):
    access_token = serializers.CharField()
