"""The reading state rules of `docs/api.md` as pure functions. The app implements them too."""

import datetime
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field, replace
from typing import Literal
from uuid import UUID

from django.db.models import TextChoices

from reading.positions import Position, PositionChange, merge_position

COMPLETE_PCT = 100
UNIX_EPOCH = datetime.datetime(1970, 1, 1, tzinfo=datetime.UTC)


class ReadingStatus(TextChoices):
    WANT = "want"
    READING = "reading"
    PAUSED = "paused"
    FINISHED = "finished"


@dataclass(frozen=True)
class State:
    """One member's status for one book. The defaults describe a member with no row."""

    status: str = ReadingStatus.WANT
    read_index: int = 0
    started_at: datetime.datetime | None = None
    finished_at: datetime.datetime | None = None
    status_updated_at: datetime.datetime = UNIX_EPOCH
    # The date of each `BookCompletion`, by its `read_index`.
    completion_dates: Mapping[int, datetime.date | None] = field(default_factory=dict)
    position: Position = field(default_factory=Position)


@dataclass(frozen=True)
class StatusChange:
    status: str
    read_index: int
    date: datetime.date
    changed_at: datetime.datetime


@dataclass(frozen=True)
class Log:
    id: UUID
    read_index: int
    date: datetime.date
    created_at: datetime.datetime
    percentage: int | None


@dataclass(frozen=True)
class LogWrite:
    """A new log, or an edit of a log's `pages_to` or `progress_pct`."""

    kind: Literal["create", "edit_progress"]
    log_id: UUID
    changed_at: datetime.datetime


@dataclass(frozen=True)
class Progress:
    progress_pct: int
    last_read_on: datetime.date | None


def apply_status_change(state: State, change: StatusChange) -> State:
    if _is_stale_change(state, change):
        return state

    started_at, finished_at = state.started_at, state.finished_at
    completion_dates = dict(state.completion_dates)
    position = state.position
    if change.read_index > state.read_index:
        completion_dates.setdefault(state.read_index, change.date)
        started_at = finished_at = None
        position = Position()

    started_at = None if change.status == ReadingStatus.WANT else started_at or change.changed_at
    if change.status == ReadingStatus.FINISHED:
        finished_at = finished_at or change.changed_at
        completion_dates.setdefault(change.read_index, change.date)
    else:
        finished_at = None
        completion_dates.pop(change.read_index, None)

    return State(
        status=change.status,
        read_index=change.read_index,
        started_at=started_at,
        finished_at=finished_at,
        status_updated_at=change.changed_at,
        completion_dates=completion_dates,
        position=position,
    )


def apply_position_change(state: State, change: PositionChange) -> State:
    if change.read_index != state.read_index:
        return state
    return replace(state, position=merge_position(state.position, change))


def apply_log_write(state: State, log_write: LogWrite, logs: Sequence[Log]) -> State:
    """`logs` are the member's logs of the book, including the written one."""
    log = next(log for log in logs if log.id == log_write.log_id)
    if log.read_index != state.read_index or state.status == ReadingStatus.FINISHED:
        return state

    is_latest_log = log == _find_latest_log(_filter_current_logs(state, logs))
    is_latest = is_latest_log and not _is_position_later(state.position, log)
    if is_latest and log.percentage is not None and log.percentage >= COMPLETE_PCT:
        status = ReadingStatus.FINISHED
    elif log_write.kind == "create" and state.status != ReadingStatus.READING:
        status = ReadingStatus.READING
    else:
        return state
    change = StatusChange(status, state.read_index, log.date, log_write.changed_at)
    return apply_status_change(state, change)


def calculate_progress(state: State, logs: Sequence[Log]) -> Progress:
    current_logs = _filter_current_logs(state, logs)
    dates = [*(log.date for log in current_logs), state.position.position_date]
    last_read_on = max((date for date in dates if date is not None), default=None)
    if state.status == ReadingStatus.FINISHED:
        return Progress(COMPLETE_PCT, last_read_on)
    latest_log = _find_latest_log(
        [log for log in current_logs if (log.percentage or 0) < COMPLETE_PCT]
    )
    if latest_log is None or _is_position_later(state.position, latest_log):
        return Progress(state.position.position_pct or 0, last_read_on)
    return Progress(latest_log.percentage or 0, last_read_on)


def calculate_percentage(
    *, progress_pct: int | None, pages_to: int | None, page_count: int | None
) -> int | None:
    if progress_pct is not None:
        return progress_pct
    if pages_to is None or page_count is None:
        return None
    return pages_to * COMPLETE_PCT // page_count


def _is_stale_change(state: State, change: StatusChange) -> bool:
    if change.read_index != state.read_index:
        return change.read_index < state.read_index
    return change.changed_at < state.status_updated_at


def _is_position_later(position: Position, log: Log) -> bool:
    """The position wins a tie."""
    if position.position_date is None or position.position_updated_at is None:
        return False
    return (position.position_date, position.position_updated_at) >= (log.date, log.created_at)


def _filter_current_logs(state: State, logs: Sequence[Log]) -> list[Log]:
    return [log for log in logs if log.read_index == state.read_index]


def _find_latest_log(logs: Sequence[Log]) -> Log | None:
    return max(
        (log for log in logs if log.percentage is not None),
        key=lambda log: (log.date, log.created_at, log.id),
        default=None,
    )
