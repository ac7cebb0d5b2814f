"""The values that pass between the stages of an import."""

import datetime
from dataclasses import dataclass

from django.db.models import TextChoices

from reading.rules import ReadingStatus

MAX_FILE_BYTES = 20 * 1024 * 1024
MAX_ROW_COUNT = 20_000


class FileFormat(TextChoices):
    GOODREADS = "goodreads"
    STORYGRAPH = "storygraph"
    SPREADSHEET = "spreadsheet"


class DateOrder(TextChoices):
    DAY_FIRST = "day_first"
    MONTH_FIRST = "month_first"


class RefusalCause(TextChoices):
    """Each label is the command-line message."""

    TOO_LARGE = "too_large", f"The file exceeds {MAX_FILE_BYTES:,} bytes; split it"
    TOO_MANY_ROWS = "too_many_rows", f"The file exceeds {MAX_ROW_COUNT:,} rows; split it"
    NOT_CSV = "not_csv", "The file is a workbook, archive or PDF; save it as CSV UTF-8"
    NOT_UTF8 = "not_utf8", "The file is not UTF-8 text; save it as CSV UTF-8"
    NO_ROWS = "no_rows", "The file has no data rows"
    NO_TITLE_COLUMN = "no_title_column", "No header row has a Title column; add one"
    MALFORMED_CSV = "malformed_csv", "A quoted cell is malformed; close its quotation marks"
    AMBIGUOUS_DATES = (
        "ambiguous_dates",
        "A date may be day-first or month-first; pass --date-order",
    )


class SkipReason(TextChoices):
    MISSING_TITLE = "missing_title"
    TITLE_TOO_LONG = "title_too_long"
    TOO_MANY_CELLS = "too_many_cells"
    NOT_A_BOOK = "not_a_book"
    DUPLICATE_ROW = "duplicate_row"


class WarningReason(TextChoices):
    INVALID_ISBN = "invalid_isbn"
    ROUNDED_ISBN = "rounded_isbn"
    INVALID_DATE = "invalid_date"
    UNKNOWN_STATUS = "unknown_status"
    INVALID_RATING = "invalid_rating"
    REVIEW_WITHOUT_RATING = "review_without_rating"
    REVIEW_TRUNCATED = "review_truncated"
    STATUS_KEPT = "status_kept"
    REVIEW_KEPT = "review_kept"


class FileRefusedError(Exception):
    """No row of the file can be imported until `cause` is resolved."""

    def __init__(
        self, cause: RefusalCause, *, row_number: int | None = None, value: str | None = None
    ) -> None:
        location = f" (row {row_number})" if row_number else ""
        example = f": {value!r}" if value else ""
        super().__init__(f"{cause.label}{location}{example}")
        self.cause = cause
        self.row_number = row_number
        self.value = value


@dataclass(frozen=True)
class RowNotice:
    """`row_number` is the one that a spreadsheet shows: it counts the header and empty rows."""

    row_number: int
    title: str
    reason: SkipReason | WarningReason


@dataclass(frozen=True)
class BookRow:
    row_number: int
    title: str
    authors: list[str]
    isbn: str | None
    page_count: int | None
    has_paper_copy: bool
    status: ReadingStatus
    # In ascending order. It may be empty for a finished book.
    finish_dates: list[datetime.date]
    rating: int | None
    review_text: str
    warnings: list[WarningReason]


@dataclass(frozen=True)
class ParsedFile:
    file_format: FileFormat
    rows: list[BookRow]
    skipped_rows: list[RowNotice]
