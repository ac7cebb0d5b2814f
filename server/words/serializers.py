from typing import Any

from rest_framework import serializers

from books.models import MAX_TITLE_LENGTH
from core.fields import BoundedListField, ClientTimestampField, TextField
from reading.models import MAX_CFI_LENGTH
from words.models import (
    MAX_CONTEXT_LENGTH,
    MAX_DEFINITION_LENGTH,
    MAX_HEADWORD_LENGTH,
    WordLanguage,
    WordReviewResult,
)

MAX_GLOSS_COUNT = 100
MAX_GLOSS_LENGTH = 2_000
MAX_PINYIN_LENGTH = 300
MAX_READING_COUNT = 20
MAX_WORD_ID_LENGTH = 74 + MAX_HEADWORD_LENGTH
NEUTRAL_TONE = 5


class WordSyllableSerializer(serializers.Serializer[Any]):
    pinyin = TextField(max_length=MAX_PINYIN_LENGTH)
    tone = serializers.IntegerField(min_value=1, max_value=NEUTRAL_TONE)


class WordReadingSerializer(WordSyllableSerializer):
    syllables = BoundedListField(child=WordSyllableSerializer(), max_length=MAX_HEADWORD_LENGTH)
    definitions = BoundedListField(
        child=TextField(max_length=MAX_GLOSS_LENGTH), max_length=MAX_GLOSS_COUNT
    )


class VocabWordSerializer(serializers.Serializer[Any]):
    id = serializers.CharField()
    member_id = serializers.UUIDField()
    book_id = serializers.UUIDField()
    book_title = serializers.CharField()
    headword = serializers.CharField()
    lang = serializers.ChoiceField(WordLanguage.choices)
    readings = WordReadingSerializer(many=True)
    chosen_reading_index = serializers.IntegerField(allow_null=True)
    definition = serializers.CharField()
    is_definition_pending = serializers.BooleanField()
    context = serializers.CharField()  # type: ignore[assignment]
    epub_cfi = serializers.CharField(allow_null=True)
    epub_file_id = serializers.UUIDField(allow_null=True)
    created_at = serializers.DateTimeField()


class WordReviewSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    word_id = serializers.CharField()
    member_id = serializers.UUIDField()
    result = serializers.ChoiceField(WordReviewResult.choices)
    reviewed_at = serializers.DateTimeField()


class WordKeySerializer(serializers.Serializer[Any]):
    member_id = serializers.UUIDField()
    book_id = serializers.UUIDField()
    headword = TextField(max_length=MAX_HEADWORD_LENGTH)


class WordSaveRequestSerializer(WordKeySerializer):
    book_title = TextField(max_length=MAX_TITLE_LENGTH, allow_blank=True)
    lang = serializers.ChoiceField(WordLanguage.choices)
    readings = BoundedListField(child=WordReadingSerializer(), max_length=MAX_READING_COUNT)
    chosen_reading_index = serializers.IntegerField(min_value=0, allow_null=True)
    definition = TextField(max_length=MAX_DEFINITION_LENGTH, allow_blank=True)
    is_definition_pending = serializers.BooleanField()
    context = TextField(max_length=MAX_CONTEXT_LENGTH, allow_blank=True)  # type: ignore[assignment]
    epub_cfi = TextField(max_length=MAX_CFI_LENGTH, allow_null=True)
    epub_file_id = serializers.UUIDField(allow_null=True)
    changed_at = ClientTimestampField()


class WordUpdateRequestSerializer(WordKeySerializer):
    lang = serializers.ChoiceField(WordLanguage.choices, required=False)
    readings = BoundedListField(
        child=WordReadingSerializer(), max_length=MAX_READING_COUNT, required=False
    )
    chosen_reading_index = serializers.IntegerField(min_value=0, allow_null=True, required=False)
    definition = TextField(max_length=MAX_DEFINITION_LENGTH, allow_blank=True, required=False)


class WordReviewRequestSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(source="review_id")
    member_id = serializers.UUIDField()
    word_id = TextField(max_length=MAX_WORD_ID_LENGTH)
    result = serializers.ChoiceField(WordReviewResult.choices)
    reviewed_at = ClientTimestampField()
