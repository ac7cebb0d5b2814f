"""Reads a CSV file into rows of named cells, whatever its delimiter and header position."""

import csv
import io
import unicodedata
from collections.abc import Iterator
from dataclasses import dataclass
from enum import Enum
from itertools import islice

from imports.records import (
    MAX_FILE_BYTES,
    MAX_ROW_COUNT,
    FileFormat,
    FileRefusedError,
    RefusalCause,
)

# The tab is first, so that a file with one column keeps the commas in its titles.
DELIMITERS = ("\t", ",", ";")
HEADER_SEARCH_LENGTH = 16_384
HEADER_SEARCH_ROW_COUNT = 30
# ZIP (.xlsx, .ods, .numbers), OLE (.xls) and PDF.
DOCUMENT_SIGNATURES = (b"PK\x03\x04", b"\xd0\xcf\x11\xe0", b"%PDF-")


class Column(Enum):
    """Each value lists the column's header names as keywords, in order of preference."""

    TITLE = ("title", "booktitle", "titles", "bookname", "book", "书名", "書名", "标题")
    AUTHORS = ("author", "authors", "authorname", "authorlf", "作者")
    ADDITIONAL_AUTHORS = ("additionalauthors",)
    ISBN13 = ("isbn13",)
    ISBN = ("isbn", "isbn10", "isbnuid", "书号")
    PAGE_COUNT = ("numberofpages", "pages", "pagecount", "页数")
    BINDING = ("binding", "format")
    OWNED = ("ownedcopies", "owned")
    STATUS = ("exclusiveshelf", "readstatus", "status", "状态")
    FINISH_DATE = ("dateread", "lastdateread", "datefinished", "finishdate", "读完日期")
    DATE_RANGES = ("datesread",)
    DATE_ADDED = ("dateadded",)
    RATING = ("myrating", "starrating", "rating", "评分")
    REVIEW = ("myreview", "review", "书评")


@dataclass(frozen=True)
class Header:
    row_number: int
    delimiter: str
    keywords: list[str]
    indexes: dict[Column, int]


@dataclass(frozen=True)
class TableRow:
    row_number: int
    cells: dict[Column, str]
    # A value lies beyond the header's last column, so the cells may be misaligned.
    has_extra_cells: bool

    def get_cell(self, column: Column) -> str:
        return self.cells.get(column, "")


@dataclass(frozen=True)
class Table:
    file_format: FileFormat
    rows: list[TableRow]


def build_keyword(text: str) -> str:
    """Drop case, spaces and punctuation: "Did-Not-Finish" becomes "didnotfinish"."""
    return "".join(filter(str.isalnum, unicodedata.normalize("NFKC", text).casefold()))


def read_table(content: bytes) -> Table:
    text = _decode_text(content)
    header = _find_header(text)
    rows = list(islice(_read_rows(text, header), MAX_ROW_COUNT + 1))
    if len(rows) > MAX_ROW_COUNT:
        raise FileRefusedError(RefusalCause.TOO_MANY_ROWS)
    if not rows:
        raise FileRefusedError(RefusalCause.NO_ROWS)
    return Table(_get_file_format(header), rows)


def _decode_text(content: bytes) -> str:
    if len(content) > MAX_FILE_BYTES:
        raise FileRefusedError(RefusalCause.TOO_LARGE)
    if content.startswith(DOCUMENT_SIGNATURES):
        raise FileRefusedError(RefusalCause.NOT_CSV)
    try:
        text = content.decode("utf-8-sig")
    except UnicodeDecodeError:
        raise FileRefusedError(RefusalCause.NOT_UTF8) from None
    if not text.strip():
        raise FileRefusedError(RefusalCause.NO_ROWS)
    return text


def _read_records(text: str, delimiter: str, *, is_strict: bool) -> Iterator[list[str]]:
    lines = io.StringIO(text, newline=None)
    return csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=is_strict)


def _find_header(text: str) -> Header:
    """Return the early row, under any delimiter, that has a title and the most known columns."""
    candidates = []
    for delimiter in DELIMITERS:
        records = _read_records(text[:HEADER_SEARCH_LENGTH], delimiter, is_strict=False)
        for row_number, cells in enumerate(islice(records, HEADER_SEARCH_ROW_COUNT), start=1):
            keywords = [build_keyword(cell) for cell in cells]
            indexes = _find_column_indexes(keywords)
            if Column.TITLE in indexes:
                candidates.append(Header(row_number, delimiter, keywords, indexes))
    if not candidates:
        raise FileRefusedError(RefusalCause.NO_TITLE_COLUMN)
    return max(
        candidates,
        key=lambda header: (len(header.indexes), -header.row_number, len(header.keywords)),
    )


def _find_column_indexes(keywords: list[str]) -> dict[Column, int]:
    indexes: dict[Column, int] = {}
    for column in Column:
        for name in column.value:
            if name in keywords:
                indexes.setdefault(column, keywords.index(name))
    return indexes


def _read_rows(text: str, header: Header) -> Iterator[TableRow]:
    # Without strict parsing, one unclosed quotation mark would absorb every later row.
    records = _read_records(text, header.delimiter, is_strict=True)
    row_number = 0
    try:
        for row_number, cells in enumerate(records, start=1):
            if row_number > header.row_number and "".join(cells).strip():
                yield _build_row(row_number, cells, header)
    except csv.Error:
        raise FileRefusedError(RefusalCause.MALFORMED_CSV, row_number=row_number + 1) from None


def _build_row(row_number: int, cells: list[str], header: Header) -> TableRow:
    return TableRow(
        row_number=row_number,
        cells={
            column: cells[index].strip()
            for column, index in header.indexes.items()
            if index < len(cells)
        },
        has_extra_cells=bool("".join(cells[len(header.keywords) :]).strip()),
    )


def _get_file_format(header: Header) -> FileFormat:
    if "exclusiveshelf" in header.keywords:
        return FileFormat.GOODREADS
    if "readstatus" in header.keywords and "isbnuid" in header.keywords:
        return FileFormat.STORYGRAPH
    return FileFormat.SPREADSHEET
