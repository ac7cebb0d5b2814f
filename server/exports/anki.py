"""Formats a word list for Anki's text import, as notes with a front and a back."""

import csv
import html
import io
from itertools import groupby
from operator import attrgetter

from exports.spreadsheets import starts_like_formula
from families.models import Member
from words.models import VocabWord

FILE_HEADER = "#separator:Tab\n#html:true\n#tags:hearthleaf\n#columns:Front\tBack\n"


def build_anki_file(*, member: Member) -> str:
    """Anki identifies a note by its front, so a word saved from several books is one note."""
    words = VocabWord.objects.filter(member=member).order_by("headword", "created_at")
    output = io.StringIO()
    # Quoting keeps a headword that starts with "#" from being read as a comment.
    writer = csv.writer(output, delimiter="\t", lineterminator="\n", quoting=csv.QUOTE_ALL)
    for headword, saved_words in groupby(words, key=attrgetter("headword")):
        back = "<hr>".join(_format_back(word) for word in saved_words)
        writer.writerow([_escape_text(headword), back])
    return FILE_HEADER + output.getvalue()


def _format_back(word: VocabWord) -> str:
    index = word.chosen_reading_index
    readings = word.readings if index is None else [word.readings[index]]
    pinyin = " / ".join(reading["pinyin"] for reading in readings)
    lines = (pinyin, word.definition, word.context, word.book_title)
    return "<br>".join(_escape_text(line) for line in lines if line)


def _escape_text(text: str) -> str:
    """Character references also keep text from being a `[sound:]` tag or a formula."""
    escaped = "<br>".join(html.escape(text).replace("[", "&#91;").splitlines())
    return f"&#{ord(escaped[0])};{escaped[1:]}" if starts_like_formula(escaped) else escaped
