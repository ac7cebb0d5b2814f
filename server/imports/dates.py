"""Reads finish dates as the exports write them and as spreadsheets rewrite them."""

import datetime
import re
import unicodedata
from collections.abc import Sequence

from core.fields import MIN_DATE
from imports.records import DateOrder, FileRefusedError, RefusalCause
from imports.table import Column, TableRow

MONTH_NAMES = ("jan", "feb", "mar", "apr", "may", "jun", "jul", "aug", "sep", "oct", "nov", "dec")
MONTH_NAME = rf"(?:{'|'.join(MONTH_NAMES)})[a-z]{{0,6}}"
DATE_PATTERN = re.compile(
    rf"""
    (?<![\da-z])
    (?:
        # 2025/11/13, 2025-11, 2025年11月13日
        (?P<leading_year>\d{{4}}) [/.年-] (?P<month>\d\d?) (?: [/.月-] (?P<day>\d\d?) )?
      | (?:
            # 13/11/2025, 11/13/25
            (?P<first>\d\d?) [/.-] (?P<second>\d\d?) [/.-]
            # 13 Nov 2025, 13-Nov-25
          | (?P<day_before>\d\d?) [ .-]{{1,2}} (?P<name_after>{MONTH_NAME}) [ ,.-]{{1,3}}
            # November 13, 2025
          | (?P<name_before>{MONTH_NAME}) [ .-]{{1,2}} (?P<day_after>\d\d?) [ ,-]{{1,2}}
        )
        (?P<trailing_year>\d{{4}}|\d\d)
    )
    (?!\d)
    (?P<range_separator>\ ?[-\u2013])?
    """,
    re.VERBOSE | re.ASCII,
)
FINISH_COLUMNS = (Column.FINISH_DATE, Column.DATE_RANGES)


def detect_date_order(rows: Sequence[TableRow]) -> DateOrder:
    """Infer the order from the dates that allow only one, such as 13/11/2025.

    Raise `FileRefusedError` if they are absent or disagree, and a finish date depends on it.
    """
    orders: set[DateOrder] = set()
    ambiguous_dates: list[tuple[int, str]] = []
    for row in rows:
        for column in (*FINISH_COLUMNS, Column.DATE_ADDED):
            for match in _find_dates(row.get_cell(column)):
                if match["first"] is None:
                    continue
                first, second = int(match["first"]), int(match["second"])
                if order := _get_required_order(first, second):
                    orders.add(order)
                elif first != second and column in FINISH_COLUMNS:
                    ambiguous_dates.append((row.row_number, match[0].rstrip(" -\u2013")))
    if len(orders) == 1:
        return orders.pop()
    if ambiguous_dates:
        row_number, value = ambiguous_dates[0]
        raise FileRefusedError(RefusalCause.AMBIGUOUS_DATES, row_number=row_number, value=value)
    # No finish date depends on the order.
    return DateOrder.DAY_FIRST


def parse_end_dates(text: str, *, order: DateOrder, today: datetime.date) -> list[datetime.date]:
    """Return each valid single date and end of a range, in ascending order."""
    dates = set()
    for match in _find_dates(text):
        if match["range_separator"]:
            continue
        try:
            date = datetime.date(*_read_date_parts(match, order=order, today=today))
        except ValueError:
            continue
        if MIN_DATE < date <= today:
            dates.add(date)
    return sorted(dates)


def _find_dates(text: str) -> list[re.Match[str]]:
    return list(DATE_PATTERN.finditer(unicodedata.normalize("NFKC", text).lower()))


def _get_required_order(first: int, second: int) -> DateOrder | None:
    if first > len(MONTH_NAMES) >= second:
        return DateOrder.DAY_FIRST
    if second > len(MONTH_NAMES) >= first:
        return DateOrder.MONTH_FIRST
    return None


def _read_date_parts(
    match: re.Match[str], *, order: DateOrder, today: datetime.date
) -> tuple[int, int, int]:
    """Return the year, month and day. A date without a day is the first of its month."""
    if match["leading_year"]:
        return int(match["leading_year"]), int(match["month"]), int(match["day"] or 1)

    year = int(match["trailing_year"])
    if year < 100:
        year += 2000 if 2000 + year <= today.year else 1900
    if match["first"] is None:
        month_name = match["name_after"] or match["name_before"]
        day = int(match["day_before"] or match["day_after"])
        return year, MONTH_NAMES.index(month_name[:3]) + 1, day

    first, second = int(match["first"]), int(match["second"])
    if (_get_required_order(first, second) or order) == DateOrder.DAY_FIRST:
        return year, second, first
    return year, first, second
