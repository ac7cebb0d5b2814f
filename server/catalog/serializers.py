from typing import Any

from rest_framework import serializers

from books.models import MAX_TITLE_LENGTH
from books.serializers import ISBNField
from core.fields import TextField


class CatalogEntrySerializer(serializers.Serializer[Any]):
    id = serializers.IntegerField()
    title = serializers.CharField()
    authors = serializers.ListField(child=serializers.CharField())
    isbn = serializers.CharField(allow_null=True)
    page_count = serializers.IntegerField(allow_null=True)
    published_year = serializers.IntegerField(allow_null=True)


class CatalogSearchResultSerializer(serializers.Serializer[Any]):
    entries = CatalogEntrySerializer(many=True)


class CatalogSearchRequestSerializer(serializers.Serializer[Any]):
    query = TextField(max_length=MAX_TITLE_LENGTH, allow_blank=True)


class ISBNLookupRequestSerializer(serializers.Serializer[Any]):
    isbn = ISBNField()
