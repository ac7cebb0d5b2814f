from typing import Any

from rest_framework import serializers

from accounts.models import MAX_DISPLAY_NAME_LENGTH
from core.errors import FieldErrorCode
from core.fields import TextField, TextListField
from families.models import (
    MAX_FAMILY_NAME_LENGTH,
    MAX_INTEREST_COUNT,
    MAX_INTEREST_LENGTH,
    MAX_WEEKLY_GOAL_MINUTES,
    MemberRole,
)


class FamilySerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    name = serializers.CharField()
    owner_id = serializers.UUIDField()
    invite_code = serializers.CharField(source="visible_invite_code", allow_null=True)
    invite_expires_at = serializers.DateTimeField(
        source="visible_invite_expires_at", allow_null=True
    )
    created_at = serializers.DateTimeField()


class MemberSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    display_name = serializers.CharField()
    role = serializers.ChoiceField(MemberRole.choices)
    is_guardian = serializers.BooleanField()
    is_child = serializers.BooleanField()
    is_active = serializers.BooleanField()
    interests = serializers.ListField(source="visible_interests", child=serializers.CharField())
    weekly_goal_minutes = serializers.IntegerField(allow_null=True)
    avatar_id = serializers.UUIDField(allow_null=True)
    joined_at = serializers.DateTimeField()


class FamilyCreateRequestSerializer(serializers.Serializer[Any]):
    name = TextField(max_length=MAX_FAMILY_NAME_LENGTH)


class FamilyJoinRequestSerializer(serializers.Serializer[Any]):
    invite_code = TextField()

    def validate_invite_code(self, invite_code: str) -> str:
        return invite_code.upper()


class OwnerChangeRequestSerializer(serializers.Serializer[Any]):
    member_id = serializers.UUIDField()


class GuardianChangeRequestSerializer(serializers.Serializer[Any]):
    is_guardian = serializers.BooleanField()


class MemberUpdateRequestSerializer(serializers.Serializer[Any]):
    display_name = TextField(max_length=MAX_DISPLAY_NAME_LENGTH, required=False)
    interests = TextListField(
        child=TextField(max_length=MAX_INTEREST_LENGTH),
        max_length=MAX_INTEREST_COUNT,
        required=False,
    )
    weekly_goal_minutes = serializers.IntegerField(
        min_value=1, max_value=MAX_WEEKLY_GOAL_MINUTES, allow_null=True, required=False
    )

    def validate_interests(self, interests: list[str]) -> list[str]:
        if len({interest.lower() for interest in interests}) < len(interests):
            raise serializers.ValidationError(code=FieldErrorCode.INVALID)
        return interests
