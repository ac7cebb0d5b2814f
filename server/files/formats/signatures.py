"""Identifies a file's format from its first bytes."""

from core.errors import ApiError, ErrorCode
from files.formats.mp3 import calculate_frame_length
from files.models import AudioFormat, FileKind

HEADER_BYTES = 12


def detect_format(*, header: bytes, kind: str) -> str:
    """Return "epub" or an `AudioFormat`. `header` must match a format that suits `kind`."""
    if kind == FileKind.EPUB:
        if header.startswith(b"PK\x03\x04"):
            return FileKind.EPUB
    elif header.startswith(b"ftyp", 4):
        return AudioFormat.M4A
    elif header.startswith(b"ID3") or calculate_frame_length(header) is not None:
        return AudioFormat.MP3
    raise ApiError(ErrorCode.UNSUPPORTED_FILE_TYPE, "Only EPUB, MP3, M4A")
