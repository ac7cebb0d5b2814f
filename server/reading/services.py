import datetime
from typing import TypedDict, Unpack
from uuid import UUID

from books.models import Book
from books.selectors import get_book_for_member
from core.errors import FieldErrorCode, ValidationFailedError
from families.authorization import authorize_member
from families.models import Member
from families.writes import FamilyWrite, begin_family_write, save_row
from reading.models import (
    MAX_MANUAL_LOG_SECONDS,
    MIN_MANUAL_LOG_SECONDS,
    BookCompletion,
    LogSource,
    ReadingLog,
    ReadingState,
)
from reading.positions import PositionChange
from reading.rules import LogWrite, StatusChange
from reading.selectors import get_editable_log
from reading.state_updates import update_reading_state
from sync.models import TableName
from sync.services import delete_rows, has_tombstone, is_repeated_create


class LogFields(TypedDict, total=False):
    date: datetime.date
    seconds: int
    pages_to: int | None
    progress_pct: int | None


def change_reading_status(
    *,
    caller: Member,
    member_id: UUID,
    book_id: UUID,
    status: str,
    read_index: int,
    date: datetime.date,
    changed_at: datetime.datetime,
) -> None:
    with begin_family_write(caller=caller) as write:
        member = authorize_member(caller=write.caller, member_id=member_id)
        book = get_book_for_member(member=member, book_id=book_id)
        change = StatusChange(status, read_index, date, changed_at)
        update_reading_state(write=write, member_id=member.id, book=book, event=change)


def change_position(
    *, caller: Member, member_id: UUID, book_id: UUID, change: PositionChange
) -> None:
    with begin_family_write(caller=caller) as write:
        member = authorize_member(caller=write.caller, member_id=member_id)
        book = get_book_for_member(member=member, book_id=book_id)
        update_reading_state(write=write, member_id=member.id, book=book, event=change)


def create_reading_log(
    *,
    caller: Member,
    member_id: UUID,
    log_id: UUID,
    book_id: UUID,
    source: str,
    read_index: int,
    changed_at: datetime.datetime,
    group_id: UUID | None = None,
    **fields: Unpack[LogFields],
) -> None:
    with begin_family_write(caller=caller) as write:
        member = authorize_member(caller=write.caller, member_id=member_id)
        own_logs = ReadingLog.objects.filter(member=member)
        if is_repeated_create(
            write=write, table=TableName.READING_LOGS, row_id=log_id, own_rows=own_logs
        ):
            return
        book = get_book_for_member(member=member, book_id=book_id)
        _validate_log_fields(fields=fields, source=source, book=book)
        log = ReadingLog(
            id=log_id,
            member=member,
            book=book,
            source=source,
            read_index=read_index,
            group_id=group_id,
            created_at=changed_at,
            **fields,
        )
        save_row(write=write, row=log)
        log_write = LogWrite("create", log.id, changed_at)
        update_reading_state(write=write, member_id=member.id, book=book, event=log_write)


def update_reading_log(
    *,
    caller: Member,
    member_id: UUID,
    log_id: UUID,
    changed_at: datetime.datetime,
    **changes: Unpack[LogFields],
) -> None:
    with begin_family_write(caller=caller) as write:
        member = authorize_member(caller=write.caller, member_id=member_id)
        log = get_editable_log(member=member, log_id=log_id)
        _validate_log_fields(fields=changes, source=log.source, book=log.book)
        for name, value in changes.items():
            setattr(log, name, value)
        save_row(write=write, row=log)
        is_progress_edit = "pages_to" in changes or "progress_pct" in changes
        log_write = LogWrite("edit_progress", log.id, changed_at) if is_progress_edit else None
        update_reading_state(write=write, member_id=member.id, book=log.book, event=log_write)


def delete_reading_log(*, caller: Member, member_id: UUID, log_id: UUID) -> None:
    with begin_family_write(caller=caller) as write:
        member = authorize_member(caller=write.caller, member_id=member_id)
        if has_tombstone(write=write, table=TableName.READING_LOGS, row_id=log_id):
            return
        log = get_editable_log(member=member, log_id=log_id)
        rows = ReadingLog.objects.filter(id=log.id)
        delete_rows(write=write, table=TableName.READING_LOGS, rows=rows)
        update_reading_state(write=write, member_id=member.id, book=log.book)


def recalculate_book_progress(*, write: FamilyWrite, book: Book) -> None:
    """Former members are included, so that their progress is correct if they rejoin."""
    for member_id in ReadingState.objects.filter(book=book).values_list("member_id", flat=True):
        update_reading_state(write=write, member_id=member_id, book=book)


def delete_reading_history(*, write: FamilyWrite, book: Book) -> None:
    for table, rows in (
        (TableName.READING_STATES, ReadingState.objects.filter(book=book)),
        (TableName.BOOK_COMPLETIONS, BookCompletion.objects.filter(book=book)),
        (TableName.READING_LOGS, ReadingLog.objects.filter(book=book)),
    ):
        delete_rows(write=write, table=table, rows=rows)


def _validate_log_fields(*, fields: LogFields, source: str, book: Book) -> None:
    """Check the limits that depend on stored rows, for the fields in the request only."""
    errors: dict[str, FieldErrorCode] = {}
    seconds = fields.get("seconds")
    if seconds is not None and source == LogSource.MANUAL:
        if not MIN_MANUAL_LOG_SECONDS <= seconds <= MAX_MANUAL_LOG_SECONDS:
            errors["seconds"] = FieldErrorCode.OUT_OF_RANGE
        elif seconds % 60 != 0:
            errors["seconds"] = FieldErrorCode.INVALID
    pages_to = fields.get("pages_to")
    if pages_to is not None and book.page_count is not None and pages_to > book.page_count:
        errors["pages_to"] = FieldErrorCode.OUT_OF_RANGE
    if errors:
        raise ValidationFailedError(errors)
