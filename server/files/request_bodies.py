"""Reads an `application/octet-stream` request body in constant memory."""

import shutil
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from tempfile import TemporaryFile
from typing import IO

from rest_framework.request import Request

from core.errors import ApiError, ErrorCode


@dataclass(frozen=True)
class BinaryBody:
    content: IO[bytes]
    size_bytes: int


@contextmanager
def spool_body(
    request: Request, *, max_bytes: int, oversize_code: ErrorCode
) -> Iterator[BinaryBody]:
    """Copy the body to a temporary file, so that no lock is held while a slow client sends it."""
    if "Transfer-Encoding" in request.headers:
        raise ApiError(ErrorCode.MALFORMED_REQUEST, "A binary body needs a Content-Length header")
    size_bytes = int(request.headers.get("Content-Length") or 0)
    if size_bytes > max_bytes:
        raise ApiError(oversize_code, f"Content-Length {size_bytes} exceeds {max_bytes}")
    with TemporaryFile() as content:
        if request.stream is not None:
            shutil.copyfileobj(request.stream, content)
        if content.tell() != size_bytes:
            message = f"The body has {content.tell()} bytes, but Content-Length is {size_bytes}"
            raise ApiError(ErrorCode.MALFORMED_REQUEST, message)
        content.seek(0)
        yield BinaryBody(content, size_bytes)
