from typing import IO

from django.core.files import File

from core.errors import ApiError, ErrorCode
from files.models import MEGABYTE

MAX_READ_BYTES = 8 * MEGABYTE


class BoundedFile(File):  # type: ignore[type-arg]
    """Refuses a large read, which a parser makes when it trusts a length field in the file."""

    file: IO[bytes]

    def __init__(self, content: IO[bytes], *, error_code: ErrorCode) -> None:
        super().__init__(content)
        self.error_code = error_code

    def read(self, size: int = -1, /) -> bytes:
        data = self.file.read(size if 0 <= size <= MAX_READ_BYTES else MAX_READ_BYTES + 1)
        if len(data) > MAX_READ_BYTES:
            raise ApiError(self.error_code, f"A record exceeds {MAX_READ_BYTES} bytes")
        return data
