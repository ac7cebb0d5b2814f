"""The position rules of `docs/api.md` as pure functions. The app implements them too."""

import datetime
from dataclasses import dataclass, replace
from uuid import UUID

# Only a status change or a log finishes a book.
MAX_POSITION_PCT = 99


@dataclass(frozen=True)
class Position:
    """The position columns of a `ReadingState`."""

    epub_cfi: str | None = None
    epub_file_id: UUID | None = None
    epub_pct: float | None = None
    epub_position_updated_at: datetime.datetime | None = None
    audio_track_id: UUID | None = None
    audio_position_seconds: float | None = None
    audio_position_updated_at: datetime.datetime | None = None
    position_pct: int | None = None
    position_date: datetime.date | None = None
    position_updated_at: datetime.datetime | None = None


@dataclass(frozen=True)
class EpubPosition:
    file_id: UUID
    cfi: str
    pct: float


@dataclass(frozen=True)
class AudioPosition:
    track_id: UUID
    seconds: float


@dataclass(frozen=True)
class PositionChange:
    read_index: int
    date: datetime.date
    changed_at: datetime.datetime
    # None if the change must not affect progress.
    progress_pct: int | None
    epub: EpubPosition | None = None
    audio: AudioPosition | None = None


def merge_position(position: Position, change: PositionChange) -> Position:
    """Replace each of the three groups of fields unless its own timestamp is later."""
    if change.epub is not None and _is_current(change, position.epub_position_updated_at):
        position = replace(
            position,
            epub_cfi=change.epub.cfi,
            epub_file_id=change.epub.file_id,
            epub_pct=change.epub.pct,
            epub_position_updated_at=change.changed_at,
        )
    if change.audio is not None and _is_current(change, position.audio_position_updated_at):
        position = replace(
            position,
            audio_track_id=change.audio.track_id,
            audio_position_seconds=change.audio.seconds,
            audio_position_updated_at=change.changed_at,
        )
    if change.progress_pct is not None and _is_current(change, position.position_updated_at):
        position = replace(
            position,
            position_pct=min(change.progress_pct, MAX_POSITION_PCT),
            position_date=change.date,
            position_updated_at=change.changed_at,
        )
    return position


def _is_current(change: PositionChange, updated_at: datetime.datetime | None) -> bool:
    return updated_at is None or change.changed_at >= updated_at
