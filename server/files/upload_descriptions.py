"""What a client declares with every chunk, and the checks that need only that."""

from dataclasses import dataclass
from uuid import UUID

from books.selectors import get_book_for_member, get_editable_book
from core.errors import FieldErrorCode, ValidationFailedError
from families.authorization import authorize_member, refuse_child_device
from families.models import Member
from files.models import AudioTrack, EpubFile, FileKind, FileUpload
from sync.models import TableName, Tombstone


@dataclass(frozen=True)
class UploadDescription:
    upload_id: UUID
    member_id: UUID
    book_id: UUID
    kind: str
    size_bytes: int
    sha256: str
    file_name: str
    title: str = ""

    def matches_upload(self, upload: FileUpload) -> bool:
        return (
            upload.member_id == self.member_id
            and upload.book_id == self.book_id
            and upload.kind == self.kind
            and upload.size_bytes == self.size_bytes
            and upload.sha256 == self.sha256
        )


def authorize_upload(*, caller: Member, description: UploadDescription) -> None:
    member = authorize_member(caller=caller, member_id=description.member_id)
    if description.kind == FileKind.NARRATION:
        get_book_for_member(member=member, book_id=description.book_id)
    else:
        get_editable_book(member=member, book_id=description.book_id)
    if description.kind == FileKind.EPUB:
        epub_files = EpubFile.objects.filter(book_id=description.book_id)
        if epub_files.exclude(id=description.upload_id).exists():
            # The upload would delete the book's current EPUB.
            refuse_child_device(caller=caller)


def is_upload_complete(*, caller: Member, description: UploadDescription) -> bool:
    """Return whether the upload has become a file, which may since have been deleted.

    Raise `ValidationFailedError` if `upload_id` identifies a different file.
    """
    file_id = description.upload_id
    file = (
        AudioTrack.objects.filter(id=file_id).first() or EpubFile.objects.filter(id=file_id).first()
    )
    if file is None:
        return Tombstone.objects.filter(
            family_id=caller.family_id,
            table__in=[TableName.EPUB_FILES, TableName.AUDIO_TRACKS],
            row_id=str(file_id),
        ).exists()
    if file.book_id != description.book_id or file.sha256 != description.sha256:
        raise ValidationFailedError({"upload_id": FieldErrorCode.INVALID})
    return True
