"""The reading state rules of `docs/api.md` as pure functions. The app implements them too."""

import datetime
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from typing import Literal
from uuid import UUID

from django.db.models import TextChoices

COMPLETE_PCT = 100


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
    status_updated_at: datetime.datetime | None = None
    # The date of each `BookCompletion`, by its `read_index`.
    completion_dates: Mapping[int, datetime.date] = field(default_factory=dict)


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
    if change.read_index > state.read_index:
        completion_dates.setdefault(state.read_index, change.date)
        started_at = finished_at = None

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
    )


def apply_log_write(state: State, log_write: LogWrite, logs: Sequence[Log]) -> State:
    """`logs` are the member's logs of the book, including the written one."""
    log = next(log for log in logs if log.id == log_write.log_id)
    if log.read_index != state.read_index or state.status == ReadingStatus.FINISHED:
        return state

    is_latest = log == _find_latest_log(_filter_current_logs(state, logs))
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
    last_read_on = max((log.date for log in current_logs), default=None)
    if state.status == ReadingStatus.FINISHED:
        return Progress(COMPLETE_PCT, last_read_on)
    latest_log = _find_latest_log(
        [log for log in current_logs if (log.percentage or 0) < COMPLETE_PCT]
    )
    percentage = latest_log.percentage if latest_log else None
    return Progress(percentage or 0, last_read_on)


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
    return state.status_updated_at is not None and change.changed_at < state.status_updated_at


def _filter_current_logs(state: State, logs: Sequence[Log]) -> list[Log]:
    return [log for log in logs if log.read_index == state.read_index]


def _find_latest_log(logs: Sequence[Log]) -> Log | None:
    return max(
        (log for log in logs if log.percentage is not None),
        key=lambda log: (log.date, log.created_at, log.id),
        default=None,
    )
