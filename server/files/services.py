"""Changes to a book's verified files. `uploads` creates them."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet

from books.models import Book
from books.selectors import get_editable_book
from core.errors import ApiError, ErrorCode
from families.authorization import authorize_member, refuse_child_device
from families.models import Member
from families.writes import FamilyWrite, begin_family_write, save_row
from files.images import delete_image
from files.models import AudioTrack, EpubFile, FileUpload, TrackKind
from files.selectors import get_editable_file, list_referenced_storage_names
from files.storage import delete_after_commit
from sync.models import TableName
from sync.services import delete_rows, has_tombstone

TABLE_BY_FILE_MODEL = {EpubFile: TableName.EPUB_FILES, AudioTrack: TableName.AUDIO_TRACKS}


def update_track(
    *,
    caller: Member,
    member_id: UUID,
    track_id: UUID,
    title: str | None = None,
    kind: str | None = None,
) -> None:
    with begin_family_write(caller=caller) as write:
        member = authorize_member(caller=write.caller, member_id=member_id)
        track = get_editable_file(member=member, file_id=track_id)
        if not isinstance(track, AudioTrack):
            raise ApiError(ErrorCode.NOT_FOUND, f"AudioTrack {track_id} does not exist")
        if kind == TrackKind.AUDIO:
            get_editable_book(member=member, book_id=track.book_id)
        track.title = title or track.title
        track.kind = kind or track.kind
        save_row(write=write, row=track)


def reorder_tracks(
    *, caller: Member, member_id: UUID, book_id: UUID, track_ids: Sequence[UUID]
) -> None:
    """A track's `order` becomes its index in `track_ids`, or null if it is not listed."""
    order_by_track_id = {track_id: index for index, track_id in enumerate(track_ids)}
    with begin_family_write(caller=caller) as write:
        member = authorize_member(caller=write.caller, member_id=member_id)
        book = get_editable_book(member=member, book_id=book_id)
        for track in AudioTrack.objects.filter(book=book):
            order = order_by_track_id.get(track.id)
            if track.order != order:
                track.order = order
                save_row(write=write, row=track)


def delete_file(*, caller: Member, member_id: UUID, file_id: UUID) -> None:
    refuse_child_device(caller=caller)
    with begin_family_write(caller=caller) as write:
        member = authorize_member(caller=write.caller, member_id=member_id)
        tables = TABLE_BY_FILE_MODEL.values()
        if any(has_tombstone(write=write, table=table, row_id=file_id) for table in tables):
            return
        file = get_editable_file(member=member, file_id=file_id)
        delete_file_rows(write=write, files=type(file).objects.filter(id=file.id))


def delete_book_files(*, write: FamilyWrite, book: Book) -> None:
    delete_file_rows(write=write, files=EpubFile.objects.filter(book=book))
    delete_file_rows(write=write, files=AudioTrack.objects.filter(book=book))
    delete_uploads(uploads=FileUpload.objects.filter(book=book))
    delete_image(image_id=book.cover_id)


def delete_family_contents(*, write: FamilyWrite) -> None:
    """The rows themselves are deleted with the family."""
    delete_after_commit(list_referenced_storage_names(family_id=write.family.id))


def delete_file_rows(*, write: FamilyWrite, files: QuerySet[Any]) -> None:
    delete_after_commit(files.values_list("storage_name", flat=True))
    delete_rows(write=write, table=TABLE_BY_FILE_MODEL[files.model], rows=files)


@transaction.atomic
def delete_uploads(*, uploads: QuerySet[FileUpload]) -> int:
    """Return the number deleted. The row locks keep the content of an upload that completes."""
    storage_names = list(uploads.select_for_update().values_list("storage_name", flat=True))
    FileUpload.objects.filter(storage_name__in=storage_names).delete()
    delete_after_commit(storage_names)
    return len(storage_names)
