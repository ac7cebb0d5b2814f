from typing import Any

from rest_framework import serializers

from books.models import MAX_PAGE_COUNT
from core.errors import FieldErrorCode
from core.fields import ClientTimestampField, FiniteFloatField, LocalDateField, TextField
from reading.models import MAX_CFI_LENGTH, MAX_LOG_SECONDS, MAX_READ_INDEX, LogSource
from reading.positions import AudioPosition, EpubPosition
from reading.rules import COMPLETE_PCT, ReadingStatus


class ReadingStateSerializer(serializers.Serializer[Any]):
    id = serializers.CharField()
    member_id = serializers.UUIDField()
    book_id = serializers.UUIDField()
    status = serializers.ChoiceField(ReadingStatus.choices)
    progress_pct = serializers.IntegerField()
    read_index = serializers.IntegerField()
    last_read_on = serializers.DateField(allow_null=True)
    started_at = serializers.DateTimeField(allow_null=True)
    finished_at = serializers.DateTimeField(allow_null=True)
    status_updated_at = serializers.DateTimeField()
    epub_cfi = serializers.CharField(allow_null=True)
    epub_file_id = serializers.UUIDField(allow_null=True)
    epub_pct = serializers.FloatField(allow_null=True)
    epub_position_updated_at = serializers.DateTimeField(allow_null=True)
    audio_track_id = serializers.UUIDField(allow_null=True)
    audio_position_seconds = serializers.FloatField(allow_null=True)
    audio_position_updated_at = serializers.DateTimeField(allow_null=True)
    position_pct = serializers.IntegerField(allow_null=True)
    position_date = serializers.DateField(allow_null=True)
    position_updated_at = serializers.DateTimeField(allow_null=True)


class BookCompletionSerializer(serializers.Serializer[Any]):
    id = serializers.CharField()
    member_id = serializers.UUIDField()
    book_id = serializers.UUIDField()
    read_index = serializers.IntegerField()
    date = serializers.DateField(allow_null=True)


class ReadingLogSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    member_id = serializers.UUIDField()
    book_id = serializers.UUIDField()
    date = serializers.DateField()
    seconds = serializers.IntegerField()
    pages_to = serializers.IntegerField(allow_null=True)
    progress_pct = serializers.IntegerField(allow_null=True)
    source = serializers.ChoiceField(LogSource.choices)  # type: ignore[assignment]
    read_index = serializers.IntegerField()
    group_id = serializers.UUIDField(allow_null=True)
    created_at = serializers.DateTimeField()


class StatusChangeRequestSerializer(serializers.Serializer[Any]):
    member_id = serializers.UUIDField()
    status = serializers.ChoiceField(ReadingStatus.choices)
    read_index = serializers.IntegerField(min_value=0, max_value=MAX_READ_INDEX)
    date = LocalDateField()
    changed_at = ClientTimestampField()


class EpubPositionSerializer(serializers.Serializer[Any]):
    file_id = serializers.UUIDField()
    cfi = TextField(max_length=MAX_CFI_LENGTH)
    pct = FiniteFloatField(min_value=0, max_value=COMPLETE_PCT)

    def validate(self, attrs: dict[str, Any]) -> EpubPosition:
        return EpubPosition(**attrs)


class AudioPositionSerializer(serializers.Serializer[Any]):
    track_id = serializers.UUIDField()
    seconds = FiniteFloatField(min_value=0)

    def validate(self, attrs: dict[str, Any]) -> AudioPosition:
        return AudioPosition(**attrs)


class PositionRequestSerializer(serializers.Serializer[Any]):
    """Has exactly one of `epub` and `audio`."""

    member_id = serializers.UUIDField()
    read_index = serializers.IntegerField(min_value=0, max_value=MAX_READ_INDEX)
    date = LocalDateField()
    changed_at = ClientTimestampField()
    progress_pct = serializers.IntegerField(min_value=0, max_value=COMPLETE_PCT, allow_null=True)
    epub = EpubPositionSerializer(required=False)
    audio = AudioPositionSerializer(required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if ("epub" in attrs) == ("audio" in attrs):
            code = FieldErrorCode.INVALID if "epub" in attrs else FieldErrorCode.REQUIRED
            raise serializers.ValidationError({"epub": code, "audio": code}, code=code)
        return attrs


class LogRequestSerializer(serializers.Serializer[Any]):
    member_id = serializers.UUIDField()
    changed_at = ClientTimestampField()
    pages_to = serializers.IntegerField(
        min_value=1, max_value=MAX_PAGE_COUNT, allow_null=True, required=False
    )
    progress_pct = serializers.IntegerField(
        min_value=0, max_value=COMPLETE_PCT, allow_null=True, required=False
    )


class LogCreateRequestSerializer(LogRequestSerializer):
    id = serializers.UUIDField(source="log_id")
    book_id = serializers.UUIDField()
    date = LocalDateField()
    seconds = serializers.IntegerField(min_value=1, max_value=MAX_LOG_SECONDS)
    source = serializers.ChoiceField(LogSource.choices)  # type: ignore[assignment]
    read_index = serializers.IntegerField(min_value=0, max_value=MAX_READ_INDEX)
    group_id = serializers.UUIDField(allow_null=True, required=False)


class LogUpdateRequestSerializer(LogRequestSerializer):
    date = LocalDateField(required=False)
    seconds = serializers.IntegerField(min_value=1, max_value=MAX_LOG_SECONDS, required=False)
