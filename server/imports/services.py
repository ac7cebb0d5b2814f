from dataclasses import dataclass, replace
from uuid import UUID

from families.authorization import authorize_member, refuse_child_device
from families.models import Member
from families.writes import begin_family_write
from imports.planning import ImportPlan, plan_import
from imports.records import FileFormat, ParsedFile, RowNotice
from imports.saving import save_plan
from reading.rules import ReadingStatus

MAX_NOTICE_COUNT = 1_000
MAX_NOTICE_TITLE_LENGTH = 100


@dataclass(frozen=True)
class ImportSummary:
    """`row_count` is the sum of `added_book_count`, `matched_book_count` and `skipped_count`."""

    file_format: FileFormat
    row_count: int
    added_book_count: int
    matched_book_count: int
    skipped_count: int
    status_count: int
    undated_count: int
    review_count: int
    warning_count: int
    skipped_rows: list[RowNotice]
    warnings: list[RowNotice]


def authorize_import(*, caller: Member, member_id: UUID) -> Member:
    refuse_child_device(caller=caller)
    return authorize_member(caller=caller, member_id=member_id)


def import_books(
    *, caller: Member, member_id: UUID, parsed_file: ParsedFile, is_dry_run: bool
) -> ImportSummary:
    if is_dry_run:
        member = authorize_import(caller=caller, member_id=member_id)
        return _summarize_plan(parsed_file, plan_import(member=member, parsed_file=parsed_file))
    with begin_family_write(caller=caller) as write:
        member = authorize_import(caller=write.caller, member_id=member_id)
        plan = plan_import(member=member, parsed_file=parsed_file)
        save_plan(write=write, member=member, plan=plan)
    return _summarize_plan(parsed_file, plan)


def _summarize_plan(parsed_file: ParsedFile, plan: ImportPlan) -> ImportSummary:
    return ImportSummary(
        file_format=parsed_file.file_format,
        row_count=len(parsed_file.rows) + len(parsed_file.skipped_rows),
        added_book_count=len(plan.new_books),
        matched_book_count=len(plan.existing_books),
        skipped_count=len(plan.skipped_rows),
        status_count=len(plan.new_states),
        undated_count=sum(
            match.row.status == ReadingStatus.FINISHED and not match.row.finish_dates
            for match in plan.new_states
        ),
        review_count=len(plan.new_reviews),
        warning_count=len(plan.warnings),
        skipped_rows=_truncate_notices(plan.skipped_rows),
        warnings=_truncate_notices(plan.warnings),
    )


def _truncate_notices(notices: list[RowNotice]) -> list[RowNotice]:
    return [
        replace(notice, title=notice.title[:MAX_NOTICE_TITLE_LENGTH])
        for notice in notices[:MAX_NOTICE_COUNT]
    ]
