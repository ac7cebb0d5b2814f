from typing import Any

from rest_framework import serializers
from stdnum import isbn
from stdnum.exceptions import ValidationError as ISBNValidationError

from books.models import (
    MAX_AUTHOR_COUNT,
    MAX_AUTHOR_LENGTH,
    MAX_DESCRIPTION_LENGTH,
    MAX_PAGE_COUNT,
    MAX_TITLE_LENGTH,
)
from core.fields import TextField, TextListField


class ISBNField(TextField):
    """Accepts an ISBN-10 or ISBN-13, with or without separators, and returns 13 digits."""

    def to_internal_value(self, data: Any) -> str:
        text = super().to_internal_value(data)
        # stdnum also accepts a 9-digit SBN, which here would be an ISBN-10 with a digit missing.
        if sum(character.isalnum() for character in text) not in (10, 13):
            self.fail("invalid")
        try:
            return isbn.to_isbn13(isbn.validate(text))
        except ISBNValidationError:
            self.fail("invalid")


class BookSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    title = serializers.CharField()
    authors = serializers.ListField(child=serializers.CharField())
    isbn = serializers.CharField(allow_null=True)
    description = serializers.CharField()
    page_count = serializers.IntegerField(allow_null=True)
    has_paper_copy = serializers.BooleanField()
    is_archived = serializers.BooleanField()
    cover_id = serializers.UUIDField(allow_null=True)
    added_by_id = serializers.UUIDField()
    created_at = serializers.DateTimeField()


class BookRequestSerializer(serializers.Serializer[Any]):
    member_id = serializers.UUIDField()
    authors = TextListField(
        child=TextField(max_length=MAX_AUTHOR_LENGTH), max_length=MAX_AUTHOR_COUNT, required=False
    )
    isbn = ISBNField(allow_null=True, required=False)
    description = TextField(max_length=MAX_DESCRIPTION_LENGTH, allow_blank=True, required=False)
    page_count = serializers.IntegerField(
        min_value=1, max_value=MAX_PAGE_COUNT, allow_null=True, required=False
    )
    has_paper_copy = serializers.BooleanField(required=False)


class BookCreateRequestSerializer(BookRequestSerializer):
    id = serializers.UUIDField(source="book_id")
    title = TextField(max_length=MAX_TITLE_LENGTH)


class BookUpdateRequestSerializer(BookRequestSerializer):
    title = TextField(max_length=MAX_TITLE_LENGTH, required=False)
    is_archived = serializers.BooleanField(required=False)
