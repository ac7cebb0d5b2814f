import zlib
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from catalog.importing import import_editions
from catalog.line_reader import LineReader
from catalog.parsers import parse_author_line, parse_edition_line


class Command(BaseCommand):
    help = "Import an Open Library editions dump or a JSON Lines file, gzipped or not."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("path", type=Path, help="the editions dump or the JSON Lines file")
        parser.add_argument(
            "--authors", type=Path, dest="authors_path", help="the Open Library authors dump"
        )

    def handle(self, *args: Any, **options: Any) -> None:
        path: Path = options["path"]
        authors_path: Path | None = options["authors_path"]
        for input_path in filter(None, (path, authors_path)):
            if not input_path.is_file():
                raise CommandError(f"{input_path} is not a file")

        report = self.stdout.write
        editions = LineReader(path, parse_edition_line, report)
        authors = LineReader(authors_path, parse_author_line, report) if authors_path else ()
        try:
            written_count = import_editions(editions=editions, authors=authors)
        except (OSError, EOFError, zlib.error) as error:
            raise CommandError(f"An input file is unreadable or truncated: {error}") from error
        if editions.skipped_count == editions.line_count:
            raise CommandError(f"{path} has no Open Library edition or JSON object with a title")
        report(f"Entries added or changed: {written_count:,}")
