"""Rewrites CC-CEDICT's gloss notation as plain text."""

import re

from dictionary.generation.pinyin import NUMBERED_SYLLABLE, convert_to_tone_marks

CLASSIFIER_NOTE = re.compile(r"\s*\(CL:[^)]*\)|[;,]?\s*\bCL:[^)]*")
SCRIPT_PAIR = re.compile(r"([^\s|\[\]();:\"]+)\|([^\s|\[\]();:\"]+)")
BRACKETED_TEXT = re.compile(r"(\s*)\[([^\]]*)\]")
CANTONESE_TONE_DIGIT = re.compile(r"(?<=[a-z])[1-6]\b")
ABBREVIATIONS = {
    "sb": "somebody",
    "sth": "something",
    "abbr.": "short",
    "coll.": "informal",
    "fig.": "figuratively",
    "lit.": "literally",
    "pr.": "pronounced",
    "(Tw)": "(Taiwan)",
}
ABBREVIATION = re.compile(rf"(?<!\w)(?:{'|'.join(map(re.escape, ABBREVIATIONS))})(?!\w)")


def format_gloss(gloss: str, *, is_traditional: bool) -> str:
    """Return an empty string for a gloss that only lists classifiers."""
    text = CLASSIFIER_NOTE.sub("", gloss).replace("(bound form) ", "")
    text = SCRIPT_PAIR.sub(lambda match: _choose_script(match, is_traditional), text)
    text = BRACKETED_TEXT.sub(_format_bracketed_text, text)
    if "Cantonese" in text or "Jyutping" in text:
        text = CANTONESE_TONE_DIGIT.sub("", text)
    return ABBREVIATION.sub(lambda match: ABBREVIATIONS[match[0]], text).strip()


def _choose_script(match: re.Match[str], is_traditional: bool) -> str:
    """Both words have the same length, so any further characters are the surrounding text."""
    length = min(len(match[1]), len(match[2]))
    word = match[1][-length:] if is_traditional else match[2][:length]
    return match[1][:-length] + word + match[2][length:]


def _format_bracketed_text(match: re.Match[str]) -> str:
    leading_space, text = match.groups()
    if not NUMBERED_SYLLABLE.search(text):
        return match[0]
    pinyin = convert_to_tone_marks(text)
    # Pinyin that is attached to a word annotates it; otherwise it is part of the sentence.
    return f" {pinyin}" if leading_space else f" ({pinyin})"
