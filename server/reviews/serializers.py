from typing import Any

from rest_framework import serializers

from core.fields import ClientTimestampField, TextField
from reading.models import MAX_CFI_LENGTH
from reviews.models import (
    MAX_EXCERPT_LENGTH,
    MAX_LOCATION_LENGTH,
    MAX_RATING,
    MAX_REVIEW_LENGTH,
    SHARE_ID_PATTERN,
    ShareKind,
)

MAX_ITEM_ID_LENGTH = 73


class ReviewSerializer(serializers.Serializer[Any]):
    id = serializers.CharField()
    member_id = serializers.UUIDField()
    book_id = serializers.UUIDField()
    rating = serializers.IntegerField()
    text = serializers.CharField()
    share_id = serializers.CharField(allow_null=True)
    created_at = serializers.DateTimeField()
    updated_at = serializers.DateTimeField()


class ExcerptSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    member_id = serializers.UUIDField()
    book_id = serializers.UUIDField()
    text = serializers.CharField()
    location = serializers.CharField()
    epub_cfi = serializers.CharField(allow_null=True)
    epub_file_id = serializers.UUIDField(allow_null=True)
    share_id = serializers.CharField(allow_null=True)
    created_at = serializers.DateTimeField()


class PublicShareSerializer(serializers.Serializer[Any]):
    share_id = serializers.CharField()
    kind = serializers.ChoiceField(ShareKind.choices)
    book_title = serializers.CharField()
    text = serializers.CharField()
    rating = serializers.IntegerField(allow_null=True)
    author_name = serializers.CharField()
    created_at = serializers.DateTimeField()


class ReviewRequestSerializer(serializers.Serializer[Any]):
    member_id = serializers.UUIDField()
    rating = serializers.IntegerField(min_value=1, max_value=MAX_RATING)
    text = TextField(max_length=MAX_REVIEW_LENGTH, allow_blank=True)
    changed_at = ClientTimestampField()


class ExcerptRequestSerializer(serializers.Serializer[Any]):
    member_id = serializers.UUIDField()
    location = TextField(max_length=MAX_LOCATION_LENGTH, allow_blank=True, required=False)


class ExcerptCreateRequestSerializer(ExcerptRequestSerializer):
    id = serializers.UUIDField(source="excerpt_id")
    book_id = serializers.UUIDField()
    text = TextField(max_length=MAX_EXCERPT_LENGTH)
    epub_cfi = TextField(max_length=MAX_CFI_LENGTH, allow_null=True, required=False)
    epub_file_id = serializers.UUIDField(allow_null=True, required=False)
    changed_at = ClientTimestampField()


class ExcerptUpdateRequestSerializer(ExcerptRequestSerializer):
    text = TextField(max_length=MAX_EXCERPT_LENGTH, required=False)


class SharePathSerializer(serializers.Serializer[Any]):
    share_id = serializers.RegexField(SHARE_ID_PATTERN)


class ShareRequestSerializer(serializers.Serializer[Any]):
    member_id = serializers.UUIDField()
    kind = serializers.ChoiceField(ShareKind.choices)
    item_id = TextField(max_length=MAX_ITEM_ID_LENGTH)
