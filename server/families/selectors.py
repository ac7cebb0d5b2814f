from typing import Any
from uuid import UUID

from django.db.models import Case, F, Q, QuerySet, Subquery, Value, When

from accounts.models import AuthSession
from core.errors import ApiError, ErrorCode
from families.models import Family, Member, MemberRole


def get_member_for_session(*, session: AuthSession) -> Member:
    """Return the session's active member, with its family read in the same snapshot."""
    condition = Q(account=session.account_id) if session.account_id else Q(id=session.child_id)
    try:
        return Member.objects.select_related("family").get(condition, is_active=True)
    except Member.DoesNotExist:
        message = f"AuthSession {session.id} has no active member of a family"
        raise ApiError(ErrorCode.NO_FAMILY, message) from None


def get_active_member(*, caller: Member, member_id: UUID) -> Member:
    try:
        return Member.objects.get(id=member_id, family_id=caller.family_id, is_active=True)
    except Member.DoesNotExist:
        raise ApiError(ErrorCode.NOT_FOUND, f"Member {member_id} does not exist") from None


def list_visible_families(*, caller: Member) -> QuerySet[Any]:
    """Return the caller's family, with the invite fields null unless the caller owns it."""
    owner = Member.objects.filter(family_id=caller.family_id, role=MemberRole.OWNER)
    is_caller_owner = Q(owner_id=caller.id)
    return (
        Family.objects.filter(id=caller.family_id)
        .annotate(owner_id=Subquery(owner.values("id")))
        .annotate(
            visible_invite_code=Case(When(is_caller_owner, then=F("invite_code"))),
            visible_invite_expires_at=Case(When(is_caller_owner, then=F("invite_expires_at"))),
        )
    )


def list_visible_members(*, caller: Member) -> QuerySet[Any]:
    """Return all members. A former member's interests are hidden until they rejoin."""
    no_interests = Value([], output_field=Member._meta.get_field("interests"))
    return Member.objects.filter(family_id=caller.family_id).annotate(
        visible_interests=Case(When(is_active=True, then=F("interests")), default=no_interests)
    )


def has_other_adults(*, member: Member) -> bool:
    adults = Member.objects.filter(family_id=member.family_id, is_active=True, is_child=False)
    return adults.exclude(id=member.id).exists()


def list_former_members(*, caller: Member) -> QuerySet[Member]:
    return Member.objects.filter(family_id=caller.family_id, is_active=False)


def list_represented_members(*, caller: Member) -> QuerySet[Member]:
    """Return the caller and, for a guardian, the child profiles: those whose words they see."""
    condition = Q(id=caller.id)
    if caller.is_guardian:
        condition |= Q(is_child=True, is_active=True)
    return Member.objects.filter(condition, family_id=caller.family_id)
