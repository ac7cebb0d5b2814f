"""Checks that a file holds MPEG Layer III frames."""

import os
from typing import IO

from core.errors import ApiError, ErrorCode

FRAME_SEARCH_BYTES = 256 * 1024
ID3_HEADER_BYTES = 10
MAX_ID3_TAG_COUNT = 8

MPEG_1 = 0b11
LAYER_III = 0b01
SAMPLE_RATES_BY_VERSION = {
    MPEG_1: (44_100, 48_000, 32_000),
    0b10: (22_050, 24_000, 16_000),
    0b00: (11_025, 12_000, 8_000),
}
MPEG_1_KILOBIT_RATES = (32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320)
MPEG_2_KILOBIT_RATES = (8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160)


def validate_mp3(content: IO[bytes]) -> None:
    """Require three consecutive frames after the tags, since other data can resemble one."""
    _skip_id3_tags(content)
    data = content.read(FRAME_SEARCH_BYTES)
    if not any(_starts_frame_run(data, index) for index, byte in enumerate(data) if byte == 0xFF):
        raise ApiError(ErrorCode.FILE_DAMAGED, "The file has no consecutive MP3 frames")


def calculate_frame_length(header: bytes) -> int | None:
    """Return None unless `header` starts with a Layer III frame header."""
    if len(header) < 4 or header[0] != 0xFF or header[1] >> 5 != 0b111:
        return None
    version, layer = header[1] >> 3 & 0b11, header[1] >> 1 & 0b11
    bit_rate_index, sample_rate_index = header[2] >> 4, header[2] >> 2 & 0b11
    if layer != LAYER_III or version not in SAMPLE_RATES_BY_VERSION:
        return None
    if bit_rate_index in (0, 15) or sample_rate_index == 3:
        return None
    sample_count = 1152 if version == MPEG_1 else 576
    kilobit_rates = MPEG_1_KILOBIT_RATES if version == MPEG_1 else MPEG_2_KILOBIT_RATES
    bytes_per_second = kilobit_rates[bit_rate_index - 1] * 1000 // 8
    sample_rate = SAMPLE_RATES_BY_VERSION[version][sample_rate_index]
    padding_bytes = header[2] >> 1 & 1
    return sample_count * bytes_per_second // sample_rate + padding_bytes


def _starts_frame_run(data: bytes, offset: int) -> bool:
    for _ in range(3):
        frame_length = calculate_frame_length(data[offset : offset + 4])
        if frame_length is None:
            return False
        offset += frame_length
    return True


def _skip_id3_tags(content: IO[bytes]) -> None:
    content.seek(0)
    for _ in range(MAX_ID3_TAG_COUNT):
        header = content.read(ID3_HEADER_BYTES)
        if not header.startswith(b"ID3"):
            content.seek(-len(header), os.SEEK_CUR)
            return
        # The size is four digits in base 128.
        tag_bytes = 0
        for digit in header[6:]:
            tag_bytes = tag_bytes << 7 | digit
        content.seek(tag_bytes, os.SEEK_CUR)
