from typing import Any

from rest_framework import serializers

from core.fields import BoundedListField, TextField
from files.models import (
    MAX_FILE_NAME_LENGTH,
    MAX_TRACK_COUNT,
    MAX_TRACK_TITLE_LENGTH,
    AudioFormat,
    FileKind,
    ImageSize,
    TrackKind,
)


class EpubFileSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    book_id = serializers.UUIDField()
    size_bytes = serializers.IntegerField()
    sha256 = serializers.CharField()
    created_at = serializers.DateTimeField()


class AudioTrackSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    book_id = serializers.UUIDField()
    title = serializers.CharField()
    file_name = serializers.CharField()
    kind = serializers.ChoiceField(TrackKind.choices)
    format = serializers.ChoiceField(AudioFormat.choices)
    duration_seconds = serializers.FloatField()
    order = serializers.IntegerField(allow_null=True)
    size_bytes = serializers.IntegerField()
    sha256 = serializers.CharField()
    added_by_id = serializers.UUIDField()
    created_at = serializers.DateTimeField()


class UploadQuerySerializer(serializers.Serializer[Any]):
    upload_id = serializers.UUIDField()
    member_id = serializers.UUIDField()
    offset = serializers.IntegerField(min_value=0)
    size_bytes = serializers.IntegerField(min_value=0)
    sha256 = serializers.RegexField(r"^[0-9a-f]{64}$")
    file_name = TextField(max_length=MAX_FILE_NAME_LENGTH)
    kind = serializers.ChoiceField(FileKind.choices)
    title = TextField(max_length=MAX_TRACK_TITLE_LENGTH, allow_blank=True, required=False)


class UploadProgressSerializer(serializers.Serializer[Any]):
    received_bytes = serializers.IntegerField()
    is_complete = serializers.BooleanField()


class SignedUrlSerializer(serializers.Serializer[Any]):
    path = serializers.CharField()
    expires_at = serializers.DateTimeField()


class TrackUpdateRequestSerializer(serializers.Serializer[Any]):
    member_id = serializers.UUIDField()
    title = TextField(max_length=MAX_TRACK_TITLE_LENGTH, required=False)
    kind = serializers.ChoiceField(TrackKind.choices, required=False)


class TrackOrderRequestSerializer(serializers.Serializer[Any]):
    member_id = serializers.UUIDField()
    track_ids = BoundedListField(child=serializers.UUIDField(), max_length=MAX_TRACK_COUNT)


class AvatarQuerySerializer(serializers.Serializer[Any]):
    image_id = serializers.UUIDField()


class CoverDeleteQuerySerializer(serializers.Serializer[Any]):
    member_id = serializers.UUIDField(required=False, help_text="Defaults to the caller")


class CoverQuerySerializer(CoverDeleteQuerySerializer):
    image_id = serializers.UUIDField()


class ImageQuerySerializer(serializers.Serializer[Any]):
    size = serializers.ChoiceField(ImageSize.choices, default=ImageSize.FULL.value)
