"""Turns a Goodreads export, a StoryGraph export or a plain spreadsheet into `BookRow` values."""

import datetime

from django.utils import timezone

from books.models import MAX_AUTHOR_COUNT, MAX_TITLE_LENGTH
from core.fields import MAX_UTC_OFFSET
from imports import cells
from imports.dates import detect_date_order, parse_end_dates
from imports.records import (
    BookRow,
    DateOrder,
    FileFormat,
    ParsedFile,
    RowNotice,
    SkipReason,
    WarningReason,
)
from imports.table import Column, TableRow, build_keyword, read_table
from reading.rules import ReadingStatus
from reviews.models import MAX_REVIEW_LENGTH

MAX_FINISH_DATE_COUNT = 20

KEYWORDS_BY_STATUS = {
    ReadingStatus.WANT: ("toread", "wanttoread", "want", "unread", "想读", "未读"),
    ReadingStatus.READING: ("currentlyreading", "reading", "在读"),
    ReadingStatus.PAUSED: ("didnotfinish", "dnf", "abandoned", "paused", "onhold", "暂停"),
    ReadingStatus.FINISHED: ("read", "finished", "读过", "已读", "读完"),
}
STATUS_BY_KEYWORD = {
    keyword: status for status, keywords in KEYWORDS_BY_STATUS.items() for keyword in keywords
}
TOTAL_KEYWORDS = ("total", "totals", "grandtotal", "合计", "总计")
DIGITAL_BINDING_KEYWORDS = ("ebook", "epub", "kindle", "nook", "digital", "audi")
UNOWNED_KEYWORDS = ("", "0", "00", "no", "false")


def parse_file(content: bytes, *, date_order: DateOrder | None = None) -> ParsedFile:
    """Raise `FileRefusedError` if the file as a whole cannot be read."""
    table = read_table(content)
    date_order = date_order or detect_date_order(table.rows)
    # The latest date that is today in any time zone.
    today = (timezone.now() + MAX_UTC_OFFSET).date()

    parsed_file = ParsedFile(table.file_format, rows=[], skipped_rows=[])
    for row in table.rows:
        parser = RowParser(row, file_format=table.file_format, date_order=date_order, today=today)
        if reason := parser.find_skip_reason():
            parsed_file.skipped_rows.append(RowNotice(row.row_number, parser.title, reason))
        else:
            parsed_file.rows.append(parser.parse_row())
    return parsed_file


class RowParser:
    """Reads one row. A cell that cannot be used is left out, with a warning."""

    def __init__(
        self, row: TableRow, *, file_format: FileFormat, date_order: DateOrder, today: datetime.date
    ) -> None:
        self.row = row
        self.file_format = file_format
        self.date_order = date_order
        self.today = today
        self.title = cells.clean_line(row.get_cell(Column.TITLE))
        self.warnings: list[WarningReason] = []

    def find_skip_reason(self) -> SkipReason | None:
        if self.row.has_extra_cells:
            return SkipReason.TOO_MANY_CELLS
        if not self.title:
            return SkipReason.MISSING_TITLE
        if len(self.title) > MAX_TITLE_LENGTH:
            return SkipReason.TITLE_TOO_LONG
        if self._is_annotation():
            return SkipReason.NOT_A_BOOK
        return None

    def parse_row(self) -> BookRow:
        status, finish_dates = self._parse_reading()
        rating = self._parse_rating()
        return BookRow(
            row_number=self.row.row_number,
            title=self.title,
            authors=self._parse_authors(),
            isbn=self._parse_isbn(),
            page_count=cells.parse_page_count(self.row.get_cell(Column.PAGE_COUNT)),
            has_paper_copy=self._has_paper_copy(),
            status=status,
            finish_dates=finish_dates[-MAX_FINISH_DATE_COUNT:],
            rating=rating,
            review_text=self._parse_review_text(has_rating=rating is not None),
            warnings=self.warnings,
        )

    def _is_annotation(self) -> bool:
        """A totals row, or a note in an export, whose books all have an author or a status."""
        if self.row.get_cell(Column.AUTHORS) or self.row.get_cell(Column.STATUS):
            return False
        is_export = self.file_format != FileFormat.SPREADSHEET
        return is_export or build_keyword(self.title) in TOTAL_KEYWORDS

    def _parse_authors(self) -> list[str]:
        authors = cells.split_authors(
            self.row.get_cell(Column.AUTHORS),
            is_comma_separated=self.file_format == FileFormat.STORYGRAPH,
        )
        authors += cells.split_authors(
            self.row.get_cell(Column.ADDITIONAL_AUTHORS), is_comma_separated=True
        )
        return list(dict.fromkeys(authors))[:MAX_AUTHOR_COUNT]

    def _parse_isbn(self) -> str | None:
        identifiers = [
            cells.unwrap_identifier(self.row.get_cell(column))
            for column in (Column.ISBN13, Column.ISBN)
        ]
        for identifier in identifiers:
            if isbn := cells.parse_isbn(identifier):
                return isbn
        if any(map(cells.is_rounded_isbn, identifiers)):
            self.warnings.append(WarningReason.ROUNDED_ISBN)
        # StoryGraph's column also holds other identifiers, such as Amazon's.
        elif any(identifiers) and self.file_format != FileFormat.STORYGRAPH:
            self.warnings.append(WarningReason.INVALID_ISBN)
        return None

    def _has_paper_copy(self) -> bool:
        """A file without an ownership column is taken to list the books at home."""
        owned_text = self.row.cells.get(Column.OWNED)
        if owned_text is not None and build_keyword(owned_text) in UNOWNED_KEYWORDS:
            return False
        binding = build_keyword(self.row.get_cell(Column.BINDING))
        return not any(keyword in binding for keyword in DIGITAL_BINDING_KEYWORDS)

    def _parse_reading(self) -> tuple[ReadingStatus, list[datetime.date]]:
        """Return the status, and the dates of the finished readings."""
        keyword = build_keyword(self.row.get_cell(Column.STATUS))
        status = STATUS_BY_KEYWORD.get(keyword)
        if keyword and status is None:
            self.warnings.append(WarningReason.UNKNOWN_STATUS)
            return ReadingStatus.WANT, []
        if status == ReadingStatus.PAUSED:
            # Its date is the day on which the reader stopped.
            return status, []

        dates = self._parse_dates(Column.FINISH_DATE)
        range_ends = self._parse_dates(Column.DATE_RANGES)
        if dates:
            dates = [date for date in range_ends if date < dates[0]] + dates
        elif status == ReadingStatus.FINISHED:
            dates = range_ends
        if not dates and self.row.get_cell(Column.FINISH_DATE):
            self.warnings.append(WarningReason.INVALID_DATE)
        return status or (ReadingStatus.FINISHED if dates else ReadingStatus.WANT), dates

    def _parse_dates(self, column: Column) -> list[datetime.date]:
        return parse_end_dates(self.row.get_cell(column), order=self.date_order, today=self.today)

    def _parse_rating(self) -> int | None:
        try:
            return cells.parse_rating(self.row.get_cell(Column.RATING))
        except ValueError:
            self.warnings.append(WarningReason.INVALID_RATING)
            return None

    def _parse_review_text(self, *, has_rating: bool) -> str:
        text = cells.convert_html_to_text(self.row.get_cell(Column.REVIEW))
        if text and not has_rating:
            self.warnings.append(WarningReason.REVIEW_WITHOUT_RATING)
            return ""
        if len(text) > MAX_REVIEW_LENGTH:
            self.warnings.append(WarningReason.REVIEW_TRUNCATED)
        return text[:MAX_REVIEW_LENGTH].rstrip()
