"""Builds the response to a file request, with its preconditions and byte range."""

from typing import IO

from django.http import FileResponse, HttpRequest, HttpResponse, HttpResponseBase
from django.utils.cache import get_conditional_response

from core.errors import ApiError, ErrorCode
from files.models import AudioTrack, EpubFile
from files.ranges import ByteRange, UnsatisfiableRangeError, parse_range_header

STREAM_BLOCK_BYTES = 256 * 1024


class FileSlice:
    """A range of a file. gunicorn passes `fileno` and `Content-Length` to `sendfile`."""

    def __init__(self, content: IO[bytes], byte_range: ByteRange) -> None:
        content.seek(byte_range.first_offset)
        self.content = content
        self.remaining_bytes = byte_range.size_bytes

    def read(self, size_bytes: int) -> bytes:
        data = self.content.read(min(size_bytes, self.remaining_bytes))
        self.remaining_bytes -= len(data)
        return data

    def fileno(self) -> int:
        return self.content.fileno()

    def close(self) -> None:
        self.content.close()


def build_file_response(request: HttpRequest, file: EpubFile | AudioTrack) -> HttpResponseBase:
    etag = f'"{file.sha256}"'
    precondition_response = get_conditional_response(request, etag=etag)
    if precondition_response is not None:
        precondition_response["ETag"] = etag
        return precondition_response

    requested_range = _select_range(request, etag=etag, size_bytes=file.size_bytes)
    byte_range = requested_range or ByteRange(0, file.size_bytes - 1)
    response: HttpResponseBase
    if request.method == "HEAD":
        response = HttpResponse(content_type=file.media_type)
    else:
        body = FileSlice(file.open_content(), byte_range)
        response = FileResponse(body, content_type=file.media_type)
        response.block_size = STREAM_BLOCK_BYTES
    response["Accept-Ranges"] = "bytes"
    response["Content-Length"] = byte_range.size_bytes
    response["ETag"] = etag
    if requested_range is not None:
        response.status_code = 206
        response["Content-Range"] = (
            f"bytes {byte_range.first_offset}-{byte_range.last_offset}/{file.size_bytes}"
        )
    return response


def _select_range(request: HttpRequest, *, etag: str, size_bytes: int) -> ByteRange | None:
    """No `Last-Modified` is sent, so an `If-Range` date never matches."""
    if request.method != "GET" or request.headers.get("If-Range", etag) != etag:
        return None
    try:
        return parse_range_header(request.headers.get("Range", ""), size_bytes=size_bytes)
    except UnsatisfiableRangeError as cause:
        error = ApiError(ErrorCode.RANGE_NOT_SATISFIABLE, str(cause))
        error.headers = {"Content-Range": f"bytes */{size_bytes}"}
        raise error from cause
