from dataclasses import dataclass
from typing import IO, BinaryIO, cast

from tinytag import TinyTag, TinyTagException

from core.errors import ApiError, ErrorCode
from files.formats.bounded_file import BoundedFile
from files.formats.mp3 import validate_mp3
from files.formats.mp4 import validate_mp4
from files.models import MAX_TRACK_TITLE_LENGTH, AudioFormat


@dataclass(frozen=True)
class AudioMetadata:
    format: str
    duration_seconds: float
    # Empty if the file has no title tag.
    title: str


def inspect_audio(content: IO[bytes], *, audio_format: str) -> AudioMetadata:
    if audio_format == AudioFormat.MP3:
        validate_mp3(content)
    else:
        validate_mp4(content)
    content.seek(0)
    bounded_content = BoundedFile(content, error_code=ErrorCode.FILE_DAMAGED)
    try:
        tags = TinyTag.get(file_obj=cast(BinaryIO, bounded_content))
    except TinyTagException as error:
        raise ApiError(ErrorCode.FILE_DAMAGED, "The audio metadata is unreadable") from error
    if not tags.duration or tags.duration < 0:
        raise ApiError(ErrorCode.FILE_DAMAGED, "The audio has no duration")
    # PostgreSQL text cannot hold NUL.
    title = (tags.title or "").replace("\0", " ").strip()[:MAX_TRACK_TITLE_LENGTH]
    return AudioMetadata(audio_format, round(tags.duration, 3), title)
