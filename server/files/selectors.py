from uuid import UUID

from django.db.models import QuerySet, Sum

from books.selectors import get_editable_book
from core.errors import ApiError, ErrorCode
from families.models import Member
from files.models import AudioTrack, EpubFile, FileUpload, Image, TrackKind


def list_visible_epub_files(*, caller: Member) -> QuerySet[EpubFile]:
    return EpubFile.objects.filter(family_id=caller.family_id)


def list_visible_tracks(*, caller: Member) -> QuerySet[AudioTrack]:
    return AudioTrack.objects.filter(family_id=caller.family_id)


def get_epub_file_for_member(*, member: Member, file_id: UUID) -> EpubFile:
    try:
        return list_visible_epub_files(caller=member).get(id=file_id)
    except EpubFile.DoesNotExist:
        raise ApiError(ErrorCode.NOT_FOUND, f"File {file_id} does not exist") from None


def get_file_for_member(*, member: Member, file_id: UUID) -> EpubFile | AudioTrack:
    track = list_visible_tracks(caller=member).filter(id=file_id).first()
    return track or get_epub_file_for_member(member=member, file_id=file_id)


def get_editable_file(*, member: Member, file_id: UUID) -> EpubFile | AudioTrack:
    """A member may edit their own narration, and any file of a book that they may edit."""
    file = get_file_for_member(member=member, file_id=file_id)
    is_own_narration = (
        isinstance(file, AudioTrack)
        and file.kind == TrackKind.NARRATION
        and file.added_by_id == member.id
    )
    if not is_own_narration:
        get_editable_book(member=member, book_id=file.book_id)
    return file


def get_image_for_member(*, member: Member, image_id: UUID) -> Image:
    try:
        return Image.objects.get(id=image_id, family_id=member.family_id)
    except Image.DoesNotExist:
        raise ApiError(ErrorCode.NOT_FOUND, f"Image {image_id} does not exist") from None


def calculate_used_bytes(*, family_id: UUID) -> int:
    """An unfinished upload counts with its declared size."""
    tables = (EpubFile.objects, AudioTrack.objects, FileUpload.objects)
    return sum(
        rows.filter(family_id=family_id).aggregate(total=Sum("size_bytes", default=0))["total"]
        for rows in tables
    )


def list_referenced_storage_names(*, family_id: UUID | None = None) -> set[str]:
    """Return the storage names of one family's rows, or of all rows.

    Uploads are read first, so that one that completes meanwhile is found as a file.
    """
    filters = {} if family_id is None else {"family_id": family_id}
    columns = (
        (FileUpload.objects, "storage_name"),
        (EpubFile.objects, "storage_name"),
        (AudioTrack.objects, "storage_name"),
        (Image.objects, "storage_name"),
        (Image.objects, "thumbnail_storage_name"),
    )
    return {
        storage_name
        for rows, column in columns
        for storage_name in rows.filter(**filters).values_list(column, flat=True)
    }
