"""Loads one member's rows for one book, runs `rules` on them and saves the result."""

import datetime
from collections.abc import Mapping
from dataclasses import asdict, fields
from uuid import UUID

from books.models import Book
from families.writes import FamilyWrite, save_row
from reading import rules
from reading.models import BookCompletion, ReadingLog, ReadingState
from reading.positions import Position, PositionChange
from sync.models import TableName
from sync.services import delete_rows, delete_tombstone


def update_reading_state(
    *,
    write: FamilyWrite,
    member_id: UUID,
    book: Book,
    event: rules.StatusChange | rules.LogWrite | PositionChange | None = None,
) -> None:
    """Apply `event`, if there is one, and derive the progress again."""
    row = ReadingState.objects.filter(member_id=member_id, book=book).first()
    previous_state = _load_state(row=row)
    logs = _load_logs(member_id=member_id, book=book)

    match event:
        case rules.StatusChange():
            state = rules.apply_status_change(previous_state, event)
        case rules.LogWrite():
            state = rules.apply_log_write(previous_state, event, logs)
        case PositionChange():
            state = rules.apply_position_change(previous_state, event)
        case None:
            state = previous_state

    if row is None and state == rules.State():
        # Nothing has ever changed, which the absence of a row already expresses.
        return
    if row is None:
        row = ReadingState(id=f"{member_id}:{book.id}", member_id=member_id, book=book)
    _save_state(write=write, row=row, state=state, progress=rules.calculate_progress(state, logs))
    _save_completions(
        write=write,
        state_row=row,
        previous_dates=previous_state.completion_dates,
        dates=state.completion_dates,
    )


def _load_state(*, row: ReadingState | None) -> rules.State:
    if row is None:
        return rules.State()
    completions = BookCompletion.objects.filter(member_id=row.member_id, book_id=row.book_id)
    return rules.State(
        status=row.status,
        read_index=row.read_index,
        started_at=row.started_at,
        finished_at=row.finished_at,
        status_updated_at=row.status_updated_at,
        completion_dates=dict(completions.values_list("read_index", "date")),
        position=Position(**{field.name: getattr(row, field.name) for field in fields(Position)}),
    )


def _load_logs(*, member_id: UUID, book: Book) -> list[rules.Log]:
    return [
        rules.Log(
            id=log.id,
            read_index=log.read_index,
            date=log.date,
            created_at=log.created_at,
            percentage=rules.calculate_percentage(
                progress_pct=log.progress_pct, pages_to=log.pages_to, page_count=book.page_count
            ),
        )
        for log in ReadingLog.objects.filter(member_id=member_id, book=book)
    ]


def _save_state(
    *, write: FamilyWrite, row: ReadingState, state: rules.State, progress: rules.Progress
) -> None:
    """An unchanged row keeps its revision, so that devices do not download it again."""
    values = asdict(state) | asdict(state.position) | asdict(progress)
    del values["completion_dates"], values["position"]
    if all(getattr(row, name) == value for name, value in values.items()):
        return
    for name, value in values.items():
        setattr(row, name, value)
    save_row(write=write, row=row)


def _save_completions(
    *,
    write: FamilyWrite,
    state_row: ReadingState,
    previous_dates: Mapping[int, datetime.date | None],
    dates: Mapping[int, datetime.date | None],
) -> None:
    for read_index in previous_dates.keys() - dates.keys():
        rows = BookCompletion.objects.filter(id=f"{state_row.id}:{read_index}")
        delete_rows(write=write, table=TableName.BOOK_COMPLETIONS, rows=rows)
    for read_index in dates.keys() - previous_dates.keys():
        completion = BookCompletion(
            id=f"{state_row.id}:{read_index}",
            member_id=state_row.member_id,
            book_id=state_row.book_id,
            read_index=read_index,
            date=dates[read_index],
        )
        save_row(write=write, row=completion)
        delete_tombstone(write=write, table=TableName.BOOK_COMPLETIONS, row_id=completion.id)
