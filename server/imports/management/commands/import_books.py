import json
from dataclasses import asdict
from pathlib import Path
from typing import Any
from uuid import UUID

from django.core.management.base import BaseCommand, CommandError, CommandParser

from core.errors import ApiError
from families.models import Member
from imports.parsing import parse_file
from imports.records import MAX_FILE_BYTES, DateOrder, FileRefusedError, ParsedFile, RowNotice
from imports.services import ImportSummary, import_books


class Command(BaseCommand):
    help = "Import a Goodreads export, a StoryGraph export or a CSV file with a Title column."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("path", type=Path, help="the CSV file")
        parser.add_argument("--email", help="the importing account; optional for a dry run")
        parser.add_argument(
            "--member-id", type=UUID, help="a child profile for which the account imports"
        )
        parser.add_argument(
            "--date-order", choices=DateOrder.values, help="how to read a date such as 03/04/2025"
        )
        parser.add_argument(
            "--dry-run", action="store_true", help="print the parsed rows as JSON and save nothing"
        )

    def handle(self, *args: Any, **options: Any) -> None:
        email: str | None = options["email"]
        is_dry_run: bool = options["dry_run"]
        if email is None and not is_dry_run:
            raise CommandError("--email is required without --dry-run")

        parsed_file = _parse_path(options["path"], date_order=options["date_order"])
        if is_dry_run:
            self._print_rows(parsed_file)
        if email is None:
            self._print_notices("Skipped", parsed_file.skipped_rows)
            return

        caller = _get_member(email)
        try:
            summary = import_books(
                caller=caller,
                member_id=options["member_id"] or caller.id,
                parsed_file=parsed_file,
                is_dry_run=is_dry_run,
            )
        except ApiError as error:
            raise CommandError(error.message) from error
        self._print_summary(summary, is_dry_run=is_dry_run)

    def _print_rows(self, parsed_file: ParsedFile) -> None:
        for row in parsed_file.rows:
            values = asdict(row)
            # Without it, two saved forms of one file print the same lines.
            del values["row_number"]
            self.stdout.write(json.dumps(values, ensure_ascii=False, default=str))

    def _print_notices(self, label: str, notices: list[RowNotice]) -> None:
        for notice in notices:
            self.stdout.write(
                f"{label}: row {notice.row_number}, {notice.title!r}: {notice.reason}"
            )

    def _print_summary(self, summary: ImportSummary, *, is_dry_run: bool) -> None:
        self._print_notices("Skipped", summary.skipped_rows)
        self._print_notices("Warning", summary.warnings)
        self.stdout.write(
            f"{'Dry run' if is_dry_run else 'Imported'}: {summary.added_book_count} added,"
            f" {summary.matched_book_count} matched, {summary.skipped_count} skipped,"
            f" {summary.status_count} statuses, {summary.review_count} reviews"
        )


def _parse_path(path: Path, *, date_order: DateOrder | None) -> ParsedFile:
    try:
        with path.open("rb") as file:
            return parse_file(file.read(MAX_FILE_BYTES + 1), date_order=date_order)
    except (OSError, FileRefusedError) as error:
        raise CommandError(str(error)) from error


def _get_member(email: str) -> Member:
    try:
        return Member.objects.get(account__email__iexact=email.strip(), is_active=True)
    except Member.DoesNotExist:
        raise CommandError(f"No active member has email {email!r}") from None
