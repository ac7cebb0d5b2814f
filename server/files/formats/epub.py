"""Checks that a ZIP archive is an intact, unprotected EPUB whose expansion is bounded."""

import os
import zlib
from typing import IO
from xml.etree import ElementTree
from zipfile import ZIP_DEFLATED, ZIP_STORED, BadZipFile, ZipFile

from core.errors import ApiError, ErrorCode
from files.formats.bounded_file import BoundedFile
from files.models import MEGABYTE

CONTAINER_PATH = "META-INF/container.xml"
ENCRYPTION_PATH = "META-INF/encryption.xml"
EPUB_MEDIA_TYPE = b"application/epub+zip"
FONT_OBFUSCATION_ALGORITHMS = {
    "http://www.idpf.org/2008/embedding",
    "http://ns.adobe.com/pdf/enc#RC",
}
ZIP_ENCRYPTION_FLAG = 0x1

MAX_ENTRY_COUNT = 20_000
MAX_EXPANDED_BYTES = 500 * MEGABYTE
MAX_EXPANSION_RATIO = 100
MAX_XML_BYTES = 2 * MEGABYTE
# A smaller archive is harmless at any ratio.
MIN_BOMB_BYTES = 16 * MEGABYTE

# What `zipfile` and `ElementTree` raise for malformed input. `OSError` is a negative seek.
PARSE_ERRORS = (
    BadZipFile,
    ElementTree.ParseError,
    EOFError,
    LookupError,
    NotImplementedError,
    OSError,
    ValueError,
    zlib.error,
)


def validate_epub(content: IO[bytes]) -> None:
    size_bytes = content.seek(0, os.SEEK_END)
    try:
        with ZipFile(BoundedFile(content, error_code=ErrorCode.ARCHIVE_BOMB)) as archive:
            _validate_entries(archive, size_bytes=size_bytes)
            _validate_container(archive)
            _validate_no_drm(archive)
            if (damaged_name := archive.testzip()) is not None:
                raise BadZipFile(f"Entry {damaged_name!r} fails its checksum")
    except PARSE_ERRORS as error:
        raise ApiError(ErrorCode.FILE_DAMAGED, f"The EPUB is unreadable: {error}") from error


def _validate_entries(archive: ZipFile, *, size_bytes: int) -> None:
    """The declared sizes can be trusted, because `zipfile` never inflates beyond them."""
    entries = archive.infolist()
    expanded_bytes = sum(entry.file_size for entry in entries)
    limit_bytes = min(MAX_EXPANDED_BYTES, max(MIN_BOMB_BYTES, size_bytes * MAX_EXPANSION_RATIO))
    if len(entries) > MAX_ENTRY_COUNT or expanded_bytes > limit_bytes:
        message = f"The archive expands to {len(entries)} entries and {expanded_bytes} bytes"
        raise ApiError(ErrorCode.ARCHIVE_BOMB, message)
    if any(entry.flag_bits & ZIP_ENCRYPTION_FLAG for entry in entries):
        raise ApiError(ErrorCode.DRM_PROTECTED, "The archive is password-protected")
    if any(entry.compress_type not in (ZIP_STORED, ZIP_DEFLATED) for entry in entries):
        raise BadZipFile("An entry is neither stored nor deflated")


def _validate_container(archive: ZipFile) -> None:
    names = set(archive.namelist())
    has_epub_media_type = "mimetype" in names and EPUB_MEDIA_TYPE in _read(archive, "mimetype")
    if CONTAINER_PATH not in names and not has_epub_media_type:
        raise ApiError(ErrorCode.UNSUPPORTED_FILE_TYPE, "Only EPUB, MP3, M4A")
    container = ElementTree.fromstring(_read(archive, CONTAINER_PATH))
    package_paths = {element.get("full-path") for element in container.iterfind(".//{*}rootfile")}
    if names.isdisjoint(package_paths):
        raise BadZipFile(f"{CONTAINER_PATH} names no package file in the archive")


def _validate_no_drm(archive: ZipFile) -> None:
    if ENCRYPTION_PATH not in archive.namelist():
        return
    encryption = ElementTree.fromstring(_read(archive, ENCRYPTION_PATH))
    for method in encryption.iterfind(".//{*}EncryptionMethod"):
        if method.get("Algorithm") not in FONT_OBFUSCATION_ALGORITHMS:
            raise ApiError(ErrorCode.DRM_PROTECTED, f"{ENCRYPTION_PATH} declares encryption")


def _read(archive: ZipFile, name: str) -> bytes:
    if archive.getinfo(name).file_size > MAX_XML_BYTES:
        raise ApiError(ErrorCode.ARCHIVE_BOMB, f"{name} exceeds {MAX_XML_BYTES} bytes")
    with archive.open(name) as entry:
        return entry.read(MAX_XML_BYTES)
