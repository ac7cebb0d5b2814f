import gzip
from collections.abc import Callable, Iterator
from pathlib import Path
from typing import Generic, TypeVar

GZIP_SIGNATURE = b"\x1f\x8b"
PROGRESS_LINE_INTERVAL = 50_000

Item = TypeVar("Item")


class LineReader(Generic[Item]):
    """Streams the parsed lines of a UTF-8 file, gzipped or not. Empty lines are not counted."""

    def __init__(
        self, path: Path, parse_line: Callable[[str], Item | None], report: Callable[[str], None]
    ) -> None:
        self.path = path
        self.parse_line = parse_line
        self.report = report
        self.line_count = 0
        self.skipped_count = 0

    def __iter__(self) -> Iterator[Item]:
        for line in filter(None, map(str.strip, self._read_lines())):
            self.line_count += 1
            item = self.parse_line(line)
            if item is None:
                self.skipped_count += 1
            else:
                yield item
            if self.line_count % PROGRESS_LINE_INTERVAL == 0:
                self._report_progress()
        self._report_progress()

    def _read_lines(self) -> Iterator[str]:
        with self.path.open("rb") as file:
            is_gzipped = file.read(len(GZIP_SIGNATURE)) == GZIP_SIGNATURE
        open_file = gzip.open if is_gzipped else open
        # An invalid byte becomes a surrogate, which the JSON parser refuses: one line is skipped.
        with open_file(self.path, "rt", encoding="utf-8-sig", errors="surrogateescape") as lines:
            yield from lines

    def _report_progress(self) -> None:
        self.report(
            f"{self.path.name}: {self.line_count:,} lines read, {self.skipped_count:,} skipped"
        )
