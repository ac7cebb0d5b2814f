"""Logs as a member sees them: automatic ones merged per member, book, date and source."""

import datetime
from dataclasses import dataclass, field
from uuid import UUID

from django.db.models import QuerySet

from reading.models import LogSource, ReadingLog


@dataclass
class LogEntry:
    member_id: UUID
    book_id: UUID
    date: datetime.date
    source: str
    seconds: int = 0
    pages_to: int | None = None
    progress_pct: int | None = None
    group_ids: list[UUID] = field(default_factory=list)

    @property
    def minutes(self) -> int:
        """Half a minute rounds up, as in the app."""
        return (self.seconds + 30) // 60

    def add_log(self, log: ReadingLog) -> None:
        self.seconds += log.seconds
        if log.pages_to is not None:
            self.pages_to = log.pages_to
        if log.progress_pct is not None:
            self.progress_pct = log.progress_pct
        if log.group_id is not None:
            self.group_ids.append(log.group_id)


def merge_logs(logs: QuerySet[ReadingLog]) -> list[LogEntry]:
    """Return the entries by date. Each has the progress of its latest log that has any."""
    entries: dict[object, LogEntry] = {}
    for log in logs.order_by("date", "created_at", "id").iterator():
        columns = (log.member_id, log.book_id, log.date, log.source)
        key = log.id if log.source == LogSource.MANUAL else columns
        entries.setdefault(key, LogEntry(*columns)).add_log(log)
    return list(entries.values())
