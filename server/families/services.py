from typing import TypedDict, Unpack
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from accounts.models import Account
from children.services import sign_out_child_devices
from core import rate_limits
from core.errors import ApiError, ErrorCode, FieldErrorCode, ValidationFailedError
from families.authorization import (
    authorize_guardian,
    authorize_member,
    authorize_owner,
    refuse_child_device,
)
from families.invites import save_new_invite_code
from families.models import Family, Member, MemberRole
from families.selectors import get_active_member, has_other_adults
from families.writes import (
    FamilyWrite,
    begin_family_write,
    increment_revision,
    replace_sync_epoch,
    save_row,
)
from files.services import delete_family_contents
from reviews.shares import revoke_member_shares


class MemberFields(TypedDict, total=False):
    display_name: str
    interests: list[str]
    weekly_goal_minutes: int | None


@transaction.atomic
def create_family(*, account: Account, name: str) -> None:
    _lock_account_without_family(account=account)
    family = Family(name=name)
    save_new_invite_code(family=family)
    Member.objects.create(
        family=family,
        revision=family.current_revision,
        account=account,
        display_name=account.display_name,
        role=MemberRole.OWNER,
        is_guardian=True,
    )


def join_family(*, account: Account, invite_code: str, client_ip: str) -> None:
    """A former member is reactivated, which makes their rows visible again."""
    subjects = {
        rate_limits.INVITE_FAILURES_PER_ACCOUNT: str(account.id),
        rate_limits.INVITE_FAILURES_PER_IP: client_ip,
    }
    with rate_limits.limit_failures(subjects), transaction.atomic():
        _lock_account_without_family(account=account)
        try:
            family = Family.objects.select_for_update().get(
                invite_code=invite_code, invite_expires_at__gt=timezone.now()
            )
        except Family.DoesNotExist:
            raise ValidationFailedError(
                {"invite_code": FieldErrorCode.INVITE_CODE_NOT_FOUND}
            ) from None
        increment_revision(family=family)
        Member.objects.update_or_create(
            family=family,
            account=account,
            defaults={
                "revision": family.current_revision,
                "display_name": account.display_name,
                "is_active": True,
            },
        )
        replace_sync_epoch(family=family)


def renew_invite_code(*, caller: Member) -> None:
    with begin_family_write(caller=caller) as write:
        authorize_owner(caller=write.caller)
        save_new_invite_code(family=write.family)


def transfer_ownership(*, caller: Member, member_id: UUID) -> None:
    """The new owner becomes a guardian, and the previous owner remains one."""
    with begin_family_write(caller=caller) as write:
        authorize_owner(caller=write.caller)
        new_owner = get_active_member(caller=write.caller, member_id=member_id)
        if new_owner.is_child:
            raise ValidationFailedError({"member_id": FieldErrorCode.INVALID})
        write.caller.role = MemberRole.MEMBER
        save_row(write=write, row=write.caller)
        new_owner.role = MemberRole.OWNER
        new_owner.is_guardian = True
        save_row(write=write, row=new_owner)
        replace_sync_epoch(family=write.family)


def set_guardian(*, caller: Member, member_id: UUID, is_guardian: bool) -> None:
    """The owner is always a guardian, and a child profile never."""
    with begin_family_write(caller=caller) as write:
        authorize_owner(caller=write.caller)
        member = get_active_member(caller=write.caller, member_id=member_id)
        if member.is_guardian == is_guardian:
            return
        if member.is_owner or member.is_child:
            raise ValidationFailedError({"is_guardian": FieldErrorCode.INVALID})
        member.is_guardian = is_guardian
        save_row(write=write, row=member)
        replace_sync_epoch(family=write.family)


def leave_family(*, caller: Member) -> None:
    refuse_child_device(caller=caller)
    with begin_family_write(caller=caller) as write:
        deactivate_member(write=write, member=write.caller)


def remove_member(*, caller: Member, member_id: UUID) -> None:
    """A guardian may remove a child profile, and only the owner an adult."""
    with begin_family_write(caller=caller) as write:
        authorize_guardian(caller=write.caller)
        member = get_active_member(caller=write.caller, member_id=member_id)
        if not member.is_child:
            authorize_owner(caller=write.caller)
        deactivate_member(write=write, member=member)


def delete_family(*, caller: Member) -> None:
    with begin_family_write(caller=caller) as write:
        authorize_owner(caller=write.caller)
        if has_other_adults(member=write.caller):
            message = f"Family {write.family.id} has other active adult members"
            raise ApiError(ErrorCode.FAMILY_HAS_MEMBERS, message)
        delete_family_contents(write=write)
        write.family.delete()


def update_member(*, caller: Member, member_id: UUID, **changes: Unpack[MemberFields]) -> None:
    with begin_family_write(caller=caller) as write:
        member = authorize_member(caller=write.caller, member_id=member_id)
        for name, value in changes.items():
            setattr(member, name, value)
        save_row(write=write, row=member)
        if "display_name" in changes:
            Account.objects.filter(members=member).update(display_name=member.display_name)


def deactivate_member(*, write: FamilyWrite, member: Member) -> None:
    """The member's rows are kept. The invite code, which an adult may know, is replaced."""
    if member.is_owner:
        message = f"Member {member.id} is the owner and must transfer ownership first"
        raise ApiError(ErrorCode.OWNERSHIP_NOT_TRANSFERRED, message)
    member.is_active = False
    member.is_guardian = False
    save_row(write=write, row=member)
    revoke_member_shares(write=write, member=member)
    if member.is_child:
        sign_out_child_devices(child=member)
    else:
        save_new_invite_code(family=write.family)
    replace_sync_epoch(family=write.family)


def _lock_account_without_family(*, account: Account) -> None:
    """Serialize the account's attempts to create or join a family, so that only one succeeds."""
    Account.objects.select_for_update(no_key=True).get(id=account.id)
    if account.members.filter(is_active=True).exists():
        message = f"Account {account.id} is an active member of a family"
        raise ApiError(ErrorCode.ALREADY_IN_FAMILY, message)
