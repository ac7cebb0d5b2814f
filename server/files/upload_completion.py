"""Verifies a fully received upload and attaches it to its book."""

import hashlib
from pathlib import PurePosixPath

from django.core.files.storage import default_storage

from core.errors import ApiError, ErrorCode
from families.models import Member
from families.writes import begin_family_write, save_row
from files.formats.audio import AudioMetadata, inspect_audio
from files.formats.epub import validate_epub
from files.formats.signatures import HEADER_BYTES, detect_format
from files.models import AudioTrack, EpubFile, FileKind, FileUpload
from files.services import delete_file_rows, delete_uploads
from files.upload_descriptions import UploadDescription, authorize_upload


def complete_upload(*, caller: Member, description: UploadDescription, upload: FileUpload) -> None:
    """The content is verified before the family is locked. Refused content is deleted."""
    uploads = FileUpload.objects.filter(storage_name=upload.storage_name)
    try:
        audio = _verify_content(upload=upload)
    except (ApiError, FileNotFoundError):
        # With no row left, another request has cancelled or refused the upload.
        if delete_uploads(uploads=uploads) > 0:
            raise
        return

    with begin_family_write(caller=caller) as write:
        authorize_upload(caller=write.caller, description=description)
        deleted_count, _ = uploads.delete()
        if deleted_count == 0:
            # Another request has completed or cancelled the upload.
            return
        if audio is None:
            delete_file_rows(write=write, files=EpubFile.objects.filter(book_id=upload.book_id))
        file = _build_file(upload=upload, description=description, audio=audio)
        save_row(write=write, row=file)


def _verify_content(*, upload: FileUpload) -> AudioMetadata | None:
    """Return None for an EPUB."""
    with default_storage.open(upload.storage_name) as content:
        sha256 = hashlib.file_digest(content, "sha256").hexdigest()
        if sha256 != upload.sha256:
            message = f"The content's SHA-256 {sha256} does not match sha256 {upload.sha256}"
            raise ApiError(ErrorCode.CHECKSUM_MISMATCH, message)
        content.seek(0)
        file_format = detect_format(header=content.read(HEADER_BYTES), kind=upload.kind)
        if file_format == FileKind.EPUB:
            validate_epub(content)
            return None
        return inspect_audio(content, audio_format=file_format)


def _build_file(
    *, upload: FileUpload, description: UploadDescription, audio: AudioMetadata | None
) -> EpubFile | AudioTrack:
    fields = {
        "id": upload.id,
        "book_id": upload.book_id,
        "storage_name": upload.storage_name,
        "size_bytes": upload.size_bytes,
        "sha256": upload.sha256,
    }
    if audio is None:
        return EpubFile(**fields)
    file_stem = PurePosixPath(description.file_name).stem.strip()
    return AudioTrack(
        title=description.title or audio.title or file_stem or description.file_name,
        file_name=description.file_name,
        kind=upload.kind,
        format=audio.format,
        duration_seconds=audio.duration_seconds,
        added_by_id=upload.member_id,
        **fields,
    )
