"""Checks that an MP4 container is complete and holds unprotected audio, without video."""

import os
from collections.abc import Iterator
from dataclasses import dataclass
from typing import IO

from core.errors import ApiError, ErrorCode

BOX_HEADER_BYTES = 8
MAX_BOX_COUNT = 200_000
SAMPLE_DESCRIPTION_PATH = (b"moov", b"trak", b"mdia", b"minf", b"stbl", b"stsd")

AUDIO_CODECS = {b"mp4a", b"alac", b"Opus"}
DRM_CODECS = {b"drms", b"enca", b"aavd"}
# An audiobook's chapter pictures are a JPEG or PNG track, which is accepted.
VIDEO_CODECS = {b"avc1", b"avc3", b"hvc1", b"hev1", b"av01", b"vp09", b"mp4v", b"s263", b"encv"}


@dataclass(frozen=True)
class Box:
    path: tuple[bytes, ...]
    payload_offset: int
    end_offset: int


def validate_mp4(content: IO[bytes]) -> None:
    file_box = Box(path=(), payload_offset=0, end_offset=content.seek(0, os.SEEK_END))
    codecs = set()
    for box_index, box in enumerate(_walk_boxes(content, file_box)):
        if box_index == MAX_BOX_COUNT:
            raise ApiError(ErrorCode.FILE_DAMAGED, f"The file has over {MAX_BOX_COUNT} MP4 boxes")
        if box.path == SAMPLE_DESCRIPTION_PATH:
            # The version, the entry count and the first entry's size precede its codec.
            content.seek(box.payload_offset + 12)
            codecs.add(content.read(4))
    if codecs & DRM_CODECS:
        raise ApiError(ErrorCode.DRM_PROTECTED, "The audio track is encrypted")
    if codecs & VIDEO_CODECS or not codecs & AUDIO_CODECS:
        raise ApiError(ErrorCode.UNSUPPORTED_FILE_TYPE, "Only EPUB, MP3, M4A")


def _walk_boxes(content: IO[bytes], parent: Box) -> Iterator[Box]:
    """Yield the children of `parent`, descending only along `SAMPLE_DESCRIPTION_PATH`."""
    offset = parent.payload_offset
    while offset + BOX_HEADER_BYTES <= parent.end_offset:
        content.seek(offset)
        size_bytes, box_type = int.from_bytes(content.read(4)), content.read(4)
        if not parent.path and size_bytes.to_bytes(4).startswith(b"TAG"):
            # Some taggers append an ID3v1 tag, which is not a box.
            return
        if size_bytes == 1:
            size_bytes = int.from_bytes(content.read(8))
        elif size_bytes == 0:
            size_bytes = parent.end_offset - offset
        box = Box((*parent.path, box_type), content.tell(), offset + size_bytes)
        if not box.payload_offset <= box.end_offset <= parent.end_offset:
            message = f"The MP4 box at offset {offset} has the invalid size {size_bytes}"
            raise ApiError(ErrorCode.FILE_DAMAGED, message)
        yield box
        if box.path == SAMPLE_DESCRIPTION_PATH[:-1][: len(box.path)]:
            yield from _walk_boxes(content, box)
        offset = box.end_offset
