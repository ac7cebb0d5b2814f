from tempfile import TemporaryFile
from typing import IO
from zipfile import ZIP_DEFLATED, ZipFile

import orjson

from accounts.models import Account
from exports.spreadsheets import encode_csv
from exports.tables import read_export_tables

JSON_OPTIONS = orjson.OPT_INDENT_2 | orjson.OPT_UTC_Z


def build_archive(*, account: Account) -> IO[bytes]:
    """Return a temporary ZIP file with each table as JSON and CSV. The caller closes it."""
    content = TemporaryFile()  # noqa: SIM115
    with ZipFile(content, "w", ZIP_DEFLATED) as archive:
        for table in read_export_tables(account=account):
            archive.writestr(f"{table.path}.json", orjson.dumps(table.rows, option=JSON_OPTIONS))
            archive.writestr(f"{table.path}.csv", encode_csv(table))
    content.seek(0)
    return content
