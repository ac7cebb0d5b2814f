import re
from collections import Counter
from collections.abc import Iterable

# Occurrences by (character, syllable with its tone mark).
ReadingFrequencies = Counter[tuple[str, str]]


def parse_reading_frequencies(lines: Iterable[str]) -> ReadingFrequencies:
    """Read `kHanyuPinlu`. The customary reading, `kMandarin`, counts once, to break ties."""
    frequencies: ReadingFrequencies = Counter()
    for line in lines:
        match = re.match(r"U\+(\w+)\t(kHanyuPinlu|kMandarin)\t(.*)", line)
        if not match:
            continue
        character = chr(int(match[1], 16))
        for syllable, count in re.findall(r"([^\s(]+)(?:\((\d+)\))?", match[3]):
            frequencies[character, syllable] += int(count or 1)
    return frequencies
