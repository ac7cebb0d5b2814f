import gzip
import hashlib
from collections.abc import Callable

from django.db import connection, transaction

from dictionary.data_files import ENTRY_PATHS
from dictionary.models import DictionaryEntry, DictionaryVersion

COPY_CHUNK_SIZE_BYTES = 256 * 1024


def calculate_data_sha256() -> str:
    return hashlib.sha256(b"".join(path.read_bytes() for path in ENTRY_PATHS)).hexdigest()


def load_dictionary(*, report_progress: Callable[[str], None]) -> None:
    """Replace all entries in one transaction, unless they were loaded from the same files."""
    sha256 = calculate_data_sha256()
    if DictionaryVersion.objects.filter(sha256=sha256).exists():
        report_progress("The dictionary is up to date")
        return

    table = DictionaryEntry._meta.db_table
    with transaction.atomic(), connection.cursor() as cursor:
        cursor.execute(f"TRUNCATE {table}")
        for file_number, path in enumerate(ENTRY_PATHS, start=1):
            report_progress(
                f"Loading the dictionary: {path.name} ({file_number}/{len(ENTRY_PATHS)})"
            )
            statement = f"COPY {table} (form, headword, lang, content) FROM STDIN (FREEZE)"
            with gzip.open(path) as file, cursor.copy(statement) as copy:
                while chunk := file.read(COPY_CHUNK_SIZE_BYTES):
                    copy.write(chunk)
        DictionaryVersion.objects.all().delete()
        DictionaryVersion.objects.create(sha256=sha256)
    report_progress(f"Loaded {DictionaryEntry.objects.count():,} dictionary entries")
