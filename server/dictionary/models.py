from django.db import models


class DictionaryLanguage(models.TextChoices):
    CHINESE = "zh"
    ENGLISH = "en"


class PartOfSpeech(models.TextChoices):
    NOUN = "noun"
    VERB = "verb"
    ADJECTIVE = "adjective"
    ADVERB = "adverb"
    PRONOUN = "pronoun"
    DETERMINER = "determiner"
    PREPOSITION = "preposition"
    CONJUNCTION = "conjunction"
    INTERJECTION = "interjection"
    CONTRACTION = "contraction"


class DictionaryEntry(models.Model):
    """One line of a file in `data/`. Only `load_dictionary` writes this table."""

    # English forms are lower case. Chinese forms contain a Han character, so the two never collide.
    # Forms are only compared for equality, and the C collation builds the index fastest.
    form = models.TextField(primary_key=True, db_collation="C")
    headword = models.TextField()
    lang = models.CharField(max_length=2, choices=DictionaryLanguage)
    # A JSON array of `StoredReading` or `StoredSense`; see `entries.py`.
    content = models.TextField()

    def __str__(self) -> str:
        return self.headword


class DictionaryVersion(models.Model):
    """The only row identifies the files that `DictionaryEntry` was loaded from."""

    sha256 = models.CharField(max_length=64, primary_key=True)

    def __str__(self) -> str:
        return self.sha256
