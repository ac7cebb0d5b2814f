"""Builds the conditions under which an entry's terms match the words of a query."""

from itertools import combinations
from string import ascii_lowercase

from catalog.models import CatalogWord
from catalog.text import build_prefix_term, is_cjk, list_bigrams

# A shorter word is within one edit of too many others, so only transpositions are corrected.
MIN_EDITED_WORD_LENGTH = 4
MIN_EDITED_CJK_LENGTH = 3
MAX_EDITED_CJK_LENGTH = 8
# People add these to a title that lacks them, as in "the matilda by roald dahl".
FILLER_WORDS = ("a", "an", "and", "by", "the")

# An entry matches if it has at least one term of every group.
TermGroups = list[set[str]]


def build_whole_word_groups(words: list[str]) -> TermGroups:
    groups: TermGroups = []
    for word in words:
        terms = list_bigrams(word) if is_cjk(word) and len(word) > 1 else [word]
        groups.extend({term} for term in terms)
    return groups


def build_prefix_groups(words: list[str]) -> TermGroups:
    return [
        group | {build_prefix_term(term) for term in group if not is_cjk(term)}
        for group in build_whole_word_groups(words)
    ]


def build_typo_groups(words: list[str]) -> TermGroups:
    """Allow one edit in each word, and ignore filler words."""
    words = [word for word in words if word not in FILLER_WORDS] or words
    edits_by_word = {word: _generate_edits(word) for word in words if not is_cjk(word)}
    known_edits = CatalogWord.objects.filter(text__in=set().union(*edits_by_word.values()))
    known_words = set(known_edits.values_list("text", flat=True))
    groups: TermGroups = []
    for word in words:
        if is_cjk(word):
            groups.extend(_build_cjk_typo_groups(word))
        else:
            groups.append({word, build_prefix_term(word)} | (edits_by_word[word] & known_words))
    return groups


def _build_cjk_typo_groups(word: str) -> TermGroups:
    """Match the characters in any order. At most one is missing if every pair has one present."""
    if MIN_EDITED_CJK_LENGTH <= len(word) <= MAX_EDITED_CJK_LENGTH:
        return [set(pair) for pair in combinations(word, 2)]
    return [{character} for character in word]


def _generate_edits(word: str) -> set[str]:
    """Return the strings that are one transposition, deletion, insertion or substitution away."""
    splits = [(word[:index], word[index:]) for index in range(len(word) + 1)]
    edits = {head + tail[1] + tail[0] + tail[2:] for head, tail in splits if len(tail) > 1}
    if len(word) >= MIN_EDITED_WORD_LENGTH:
        letters = {*ascii_lowercase, *word}
        edits.update(head + tail[1:] for head, tail in splits)
        edits.update(head + letter + tail for head, tail in splits for letter in letters)
        edits.update(head + letter + tail[1:] for head, tail in splits for letter in letters)
    return edits
