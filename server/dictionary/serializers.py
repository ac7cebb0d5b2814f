from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from core.fields import TextField, TextListField
from dictionary.models import DictionaryLanguage, PartOfSpeech

MAX_FORM_COUNT = 32
MAX_FORM_LENGTH = 100


@extend_schema_field(
    {"type": "string", "enum": DictionaryLanguage.values}, component_name="DictionaryLanguage"
)
class DictionaryLanguageField(serializers.CharField):
    pass


@extend_schema_field({"type": "string", "enum": PartOfSpeech.values}, component_name="PartOfSpeech")
class PartOfSpeechField(serializers.CharField):
    pass


class DictionarySyllableSerializer(serializers.Serializer[Any]):
    pinyin = serializers.CharField()
    tone = serializers.IntegerField(min_value=1, max_value=5, help_text="5 is the neutral tone")


class DictionaryReadingSerializer(serializers.Serializer[Any]):
    pinyin = serializers.CharField(help_text="Syllables with tone marks, separated by spaces")
    tone = serializers.IntegerField(min_value=1, max_value=5, help_text="Of the first syllable")
    syllables = DictionarySyllableSerializer(many=True)
    definitions = serializers.ListField(child=serializers.CharField())


class DictionarySenseSerializer(serializers.Serializer[Any]):
    part_of_speech = PartOfSpeechField()
    definition = serializers.CharField()


class DictionaryEntrySerializer(serializers.Serializer[Any]):
    headword = serializers.CharField()
    lang = DictionaryLanguageField()
    readings = DictionaryReadingSerializer(many=True, help_text="Empty for an English entry")
    senses = DictionarySenseSerializer(many=True, help_text="Empty for a Chinese entry")
    definition = serializers.CharField(help_text="A short summary")


class DictionaryLookupSerializer(serializers.Serializer[Any]):
    entries = serializers.DictField(
        child=DictionaryEntrySerializer(many=True),
        help_text="The entries of each form, best first. A form without entries is omitted",
    )


class DictionaryLookupRequestSerializer(serializers.Serializer[Any]):
    forms = TextListField(
        child=TextField(max_length=MAX_FORM_LENGTH, trim_whitespace=False),
        max_length=MAX_FORM_COUNT,
    )
