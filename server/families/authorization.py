"""Decides who the caller is and what they may do in their family."""

from uuid import UUID

from rest_framework.request import Request

from accounts.authentication import get_session
from core.errors import ApiError, ErrorCode
from families.models import Member
from families.selectors import get_member_for_session


def get_caller(request: Request) -> Member:
    """The caller is a child profile only on that child's own device."""
    return get_member_for_session(session=get_session(request))


def authorize_member(*, caller: Member, member_id: UUID) -> Member:
    """Return member `member_id` if it is `caller`, or a child profile and `caller` a guardian."""
    if member_id == caller.id:
        return caller
    member = Member.objects.filter(id=member_id, family_id=caller.family_id).first()
    if member is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"Member {member_id} does not exist")
    if not (caller.is_guardian and member.is_active and member.is_child):
        raise ApiError(ErrorCode.FORBIDDEN, f"Member {caller.id} may not act for {member_id}")
    return member


def authorize_owner(*, caller: Member) -> None:
    if not caller.is_owner:
        raise ApiError(ErrorCode.FORBIDDEN, f"Member {caller.id} is not the family's owner")


def authorize_guardian(*, caller: Member) -> None:
    if not caller.is_guardian:
        raise ApiError(ErrorCode.FORBIDDEN, f"Member {caller.id} is not a guardian")


def refuse_child_device(*, caller: Member) -> None:
    if caller.is_child:
        raise ApiError(ErrorCode.FORBIDDEN, f"Member {caller.id} is a child profile")
