from uuid import UUID

from django.db.models import QuerySet

from accounts.models import AuthSession
from core.errors import ApiError, ErrorCode
from families.authorization import authorize_guardian
from families.models import Member
from families.selectors import get_active_member


def get_child_for_guardian(*, caller: Member, member_id: UUID) -> Member:
    authorize_guardian(caller=caller)
    member = get_active_member(caller=caller, member_id=member_id)
    if not member.is_child:
        raise ApiError(ErrorCode.NOT_FOUND, f"Member {member_id} is not a child profile")
    return member


def list_child_devices(*, caller: Member, member_id: UUID) -> QuerySet[AuthSession]:
    child = get_child_for_guardian(caller=caller, member_id=member_id)
    return child.auth_sessions.order_by("-last_used_at")
