from typing import TypeVar
from uuid import UUID

from django.db.models import QuerySet

from core.errors import ApiError, ErrorCode
from families.models import Member
from families.selectors import list_former_members
from reading.models import BookCompletion, MemberBookModel, ReadingLog, ReadingState

RowT = TypeVar("RowT", bound=MemberBookModel)


def list_visible_states(*, caller: Member) -> QuerySet[ReadingState]:
    return filter_visible_rows(ReadingState.objects.all(), caller=caller)


def list_visible_completions(*, caller: Member) -> QuerySet[BookCompletion]:
    return filter_visible_rows(BookCompletion.objects.all(), caller=caller)


def list_visible_logs(*, caller: Member) -> QuerySet[ReadingLog]:
    return filter_visible_rows(ReadingLog.objects.all(), caller=caller)


def get_editable_log(*, member: Member, log_id: UUID) -> ReadingLog:
    try:
        log = list_visible_logs(caller=member).select_related("book").get(id=log_id)
    except ReadingLog.DoesNotExist:
        raise ApiError(ErrorCode.NOT_FOUND, f"ReadingLog {log_id} does not exist") from None
    if log.member_id != member.id:
        message = f"ReadingLog {log_id} does not belong to member {member.id}"
        raise ApiError(ErrorCode.FORBIDDEN, message)
    return log


def filter_visible_rows(rows: QuerySet[RowT], *, caller: Member) -> QuerySet[RowT]:
    # A subquery, unlike a join, leaves PostgreSQL scanning the sync index in page order.
    return rows.filter(family_id=caller.family_id).exclude(
        member__in=list_former_members(caller=caller)
    )
