"""The `Range` header of RFC 9110, section 14."""

import re
from dataclasses import dataclass

# Several ranges, another unit or an absurdly long number do not match, and are ignored.
SINGLE_RANGE_PATTERN = re.compile(r"bytes=([0-9]{0,30})-([0-9]{0,30})", re.IGNORECASE | re.ASCII)


class UnsatisfiableRangeError(Exception):
    pass


@dataclass(frozen=True)
class ByteRange:
    """Both offsets are inclusive."""

    first_offset: int
    last_offset: int

    @property
    def size_bytes(self) -> int:
        return self.last_offset - self.first_offset + 1


def parse_range_header(header: str, *, size_bytes: int) -> ByteRange | None:
    """Return None if `header` is to be ignored. `size_bytes` must be positive."""
    match = SINGLE_RANGE_PATTERN.fullmatch(header.strip())
    if match is None:
        return None
    first, last = (int(digits) if digits else None for digits in match.groups())
    if first is None:
        if last is None:
            return None
        # A suffix range: the final `last` bytes.
        first, last = max(size_bytes - last, 0), None
    if last is not None and last < first:
        return None
    if first >= size_bytes:
        raise UnsatisfiableRangeError(f"Offset {first} is beyond size_bytes {size_bytes}")
    return ByteRange(first, size_bytes - 1 if last is None else min(last, size_bytes - 1))
