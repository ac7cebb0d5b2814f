"""Formats a table as CSV that a spreadsheet opens with its text intact."""

import csv
import io
import unicodedata
from datetime import datetime

import orjson

from exports.tables import ExportTable

FORMULA_PREFIXES = ("=", "+", "-", "@")


def encode_csv(table: ExportTable) -> bytes:
    output = io.StringIO()
    writer = csv.writer(output, quoting=csv.QUOTE_ALL)
    writer.writerow(table.columns)
    writer.writerows([format_cell(row[column]) for column in table.columns] for row in table.rows)
    # Without a byte order mark, Excel does not read the file as UTF-8.
    return output.getvalue().encode("utf-8-sig")


def format_cell(value: object) -> str:
    text = _format_value(value)
    return f"'{text}" if starts_like_formula(text) else text


def starts_like_formula(text: str) -> bool:
    """A spreadsheet may skip leading whitespace, and accept the full-width signs."""
    return unicodedata.normalize("NFKC", text.lstrip()[:1]).startswith(FORMULA_PREFIXES)


def _format_value(value: object) -> str:
    match value:
        case None:
            return ""
        case bool() | dict():
            return orjson.dumps(value).decode()
        case datetime():
            return f"{value:%Y-%m-%dT%H:%M:%SZ}"
        case list():
            return "; ".join(_format_value(item) for item in value)
        case _:
            return str(value)
