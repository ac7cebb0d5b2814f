"""Resumable uploads. The offset is in PostgreSQL, so any worker can take the next chunk."""

from dataclasses import dataclass
from uuid import UUID

from django.conf import settings
from django.db import transaction
from django.utils import timezone

from core.errors import ApiError, ErrorCode, FieldErrorCode, ValidationFailedError
from families.authorization import authorize_member
from families.models import Member
from families.writes import begin_family_write
from files.formats.signatures import HEADER_BYTES, detect_format
from files.models import MAX_AUDIO_BYTES, MAX_EPUB_BYTES, EpubFile, FileKind, FileUpload
from files.request_bodies import BinaryBody
from files.selectors import calculate_used_bytes
from files.services import delete_uploads
from files.storage import save_content, write_chunk
from files.upload_completion import complete_upload
from files.upload_descriptions import UploadDescription, authorize_upload, is_upload_complete


@dataclass(frozen=True)
class UploadProgress:
    received_bytes: int
    is_complete: bool


def receive_chunk(
    *, caller: Member, description: UploadDescription, offset: int, chunk: BinaryBody
) -> UploadProgress:
    """Store `chunk` if `offset` is the received byte count, and complete a fully received file."""
    authorize_upload(caller=caller, description=description)
    _validate_size(description=description, end_offset=offset + chunk.size_bytes)

    upload = _find_upload(description=description)
    if upload is None and not is_upload_complete(caller=caller, description=description):
        if offset != 0 or chunk.size_bytes == 0:
            _validate_quota(family_id=caller.family_id, description=description)
            return UploadProgress(received_bytes=0, is_complete=False)
        _validate_first_chunk(description=description, chunk=chunk)
        _create_upload(caller=caller, description=description)

    upload = _append_chunk(upload_id=description.upload_id, offset=offset, chunk=chunk)
    if upload is not None:
        if upload.received_bytes < upload.size_bytes:
            return UploadProgress(upload.received_bytes, is_complete=False)
        complete_upload(caller=caller, description=description, upload=upload)
    # Not complete only if another request cancelled the upload meanwhile.
    is_complete = is_upload_complete(caller=caller, description=description)
    return UploadProgress(description.size_bytes if is_complete else 0, is_complete)


def cancel_upload(*, caller: Member, upload_id: UUID) -> None:
    """An unknown or completed upload has nothing to cancel."""
    uploads = FileUpload.objects.filter(id=upload_id, family_id=caller.family_id)
    upload = uploads.first()
    if upload is not None:
        authorize_member(caller=caller, member_id=upload.member_id)
        delete_uploads(uploads=uploads)


def _find_upload(*, description: UploadDescription) -> FileUpload | None:
    upload = FileUpload.objects.filter(id=description.upload_id).first()
    if upload is not None and not description.matches_upload(upload):
        raise ValidationFailedError({"upload_id": FieldErrorCode.INVALID})
    return upload


def _validate_size(*, description: UploadDescription, end_offset: int) -> None:
    max_bytes = MAX_EPUB_BYTES if description.kind == FileKind.EPUB else MAX_AUDIO_BYTES
    if description.size_bytes > max_bytes:
        message = f"size_bytes {description.size_bytes} exceeds {max_bytes}"
        raise ApiError(ErrorCode.FILE_TOO_LARGE, message)
    if description.size_bytes == 0:
        raise ApiError(ErrorCode.FILE_DAMAGED, "size_bytes is 0")
    if end_offset > description.size_bytes:
        raise ValidationFailedError({"offset": FieldErrorCode.OUT_OF_RANGE})


def _validate_first_chunk(*, description: UploadDescription, chunk: BinaryBody) -> None:
    if chunk.size_bytes >= HEADER_BYTES:
        detect_format(header=chunk.content.read(HEADER_BYTES), kind=description.kind)
        chunk.content.seek(0)


def _validate_quota(*, family_id: UUID, description: UploadDescription) -> None:
    required_bytes = calculate_used_bytes(family_id=family_id) + description.size_bytes
    if description.kind == FileKind.EPUB:
        replaced_files = EpubFile.objects.filter(book_id=description.book_id)
        required_bytes -= sum(replaced_files.values_list("size_bytes", flat=True))
    if required_bytes > settings.FAMILY_QUOTA_BYTES:
        message = f"{required_bytes} bytes exceed the quota of {settings.FAMILY_QUOTA_BYTES}"
        raise ApiError(ErrorCode.QUOTA_EXCEEDED, message)


def _create_upload(*, caller: Member, description: UploadDescription) -> None:
    """The family lock keeps parallel uploads within the quota."""
    with begin_family_write(caller=caller) as write:
        authorize_upload(caller=write.caller, description=description)
        if _find_upload(description=description) is not None:
            return
        if is_upload_complete(caller=caller, description=description):
            return
        _validate_quota(family_id=write.family.id, description=description)
        FileUpload.objects.create(
            id=description.upload_id,
            family=write.family,
            member_id=description.member_id,
            book_id=description.book_id,
            kind=description.kind,
            storage_name=save_content(b""),
            size_bytes=description.size_bytes,
            sha256=description.sha256,
        )


@transaction.atomic
def _append_chunk(*, upload_id: UUID, offset: int, chunk: BinaryBody) -> FileUpload | None:
    """`received_bytes` commits after the content is durable, so a killed worker loses nothing."""
    upload = FileUpload.objects.select_for_update().filter(id=upload_id).first()
    if upload is not None and offset == upload.received_bytes and chunk.size_bytes > 0:
        write_chunk(storage_name=upload.storage_name, offset=offset, chunk=chunk.content)
        upload.received_bytes += chunk.size_bytes
        upload.updated_at = timezone.now()
        upload.save(update_fields=["received_bytes", "updated_at"])
    return upload
