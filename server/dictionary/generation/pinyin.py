"""Converts CC-CEDICT's numbered pinyin (`lu:4`) to tone marks (`lǜ`)."""

import re
import unicodedata

NEUTRAL_TONE = 5
TONE_MARKS = {1: "\u0304", 2: "\u0301", 3: "\u030c", 4: "\u0300", NEUTRAL_TONE: ""}
NUMBERED_SYLLABLE = re.compile(r"((?:[uU]:|[A-Za-zü])+)([1-5])")
# The mark goes on a or e, on the o of ou, on the last vowel, or else on a syllabic consonant.
MARKED_LETTER_PATTERNS = ("[ae]", "o(?=u)", "[iouü](?![iouü])", "[mn]")
# CC-CEDICT's placeholder for a character without a Mandarin reading.
UNKNOWN_SYLLABLE = "xx5"


def add_tone_mark(letters: str, tone: int) -> str:
    letters = letters.replace("u:", "ü").replace("U:", "Ü")
    for pattern in MARKED_LETTER_PATTERNS:
        if match := re.search(pattern, letters, re.IGNORECASE):
            marked = letters[: match.end()] + TONE_MARKS[tone] + letters[match.end() :]
            return unicodedata.normalize("NFC", marked)
    return letters


def convert_to_tone_marks(text: str) -> str:
    return NUMBERED_SYLLABLE.sub(
        lambda match: add_tone_mark(match[1], int(match[2])), text.replace(UNKNOWN_SYLLABLE, "?")
    )


def parse_syllables(numbered_pinyin: str) -> list[tuple[str, int]]:
    """Return (pinyin, tone) pairs. Punctuation is dropped; a letter or a number is neutral."""
    syllables = []
    for token in re.findall(rf"{NUMBERED_SYLLABLE.pattern}|([^\W_]+)", numbered_pinyin):
        letters, tone, literal = token
        if literal:
            syllables.append((literal, NEUTRAL_TONE))
        else:
            syllables.append((convert_to_tone_marks(letters + tone), int(tone)))
    return syllables
