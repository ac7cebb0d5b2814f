from uuid import UUID, uuid4

from django.db import transaction
from django.utils import timezone

from accounts.models import Account
from core import rate_limits
from core.errors import ApiError, ErrorCode, FieldErrorCode, ValidationFailedError
from families.authorization import authorize_member, authorize_owner
from families.invites import save_new_invite_code
from families.models import Family, Member, MemberRole
from families.selectors import get_active_member
from families.writes import FamilyWrite, begin_family_write, increment_revision, save_row
from files.services import delete_family_contents
from reviews.shares import revoke_member_shares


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
        _replace_sync_epoch(family=family)


def renew_invite_code(*, caller: Member) -> None:
    with begin_family_write(caller=caller) as write:
        authorize_owner(caller=write.caller)
        save_new_invite_code(family=write.family)


def transfer_ownership(*, caller: Member, member_id: UUID) -> None:
    """The new owner becomes a guardian, and the previous owner remains one."""
    with begin_family_write(caller=caller) as write:
        authorize_owner(caller=write.caller)
        new_owner = get_active_member(caller=write.caller, member_id=member_id)
        if new_owner.account_id is None:
            raise ValidationFailedError({"member_id": FieldErrorCode.INVALID})
        write.caller.role = MemberRole.MEMBER
        save_row(write=write, row=write.caller)
        new_owner.role = MemberRole.OWNER
        new_owner.is_guardian = True
        save_row(write=write, row=new_owner)
        _replace_sync_epoch(family=write.family)


def leave_family(*, caller: Member) -> None:
    with begin_family_write(caller=caller) as write:
        _deactivate_member(write=write, member=write.caller)


def remove_member(*, caller: Member, member_id: UUID) -> None:
    with begin_family_write(caller=caller) as write:
        authorize_owner(caller=write.caller)
        member = get_active_member(caller=write.caller, member_id=member_id)
        _deactivate_member(write=write, member=member)


def delete_family(*, caller: Member) -> None:
    with begin_family_write(caller=caller) as write:
        authorize_owner(caller=write.caller)
        member_count = Member.objects.filter(family=write.family, is_active=True).count()
        if member_count > 1:
            message = f"Family {write.family.id} has {member_count} active members"
            raise ApiError(ErrorCode.FAMILY_HAS_MEMBERS, message)
        delete_family_contents(write=write)
        write.family.delete()


def update_member(
    *,
    caller: Member,
    member_id: UUID,
    display_name: str | None = None,
    interests: list[str] | None = None,
) -> None:
    with begin_family_write(caller=caller) as write:
        member = authorize_member(caller=write.caller, member_id=member_id)
        if display_name is not None:
            member.display_name = display_name
            Account.objects.filter(members=member).update(display_name=display_name)
        if interests is not None:
            member.interests = interests
        save_row(write=write, row=member)


def _lock_account_without_family(*, account: Account) -> None:
    """Serialize the account's attempts to create or join a family, so that only one succeeds."""
    Account.objects.select_for_update(no_key=True).get(id=account.id)
    if account.members.filter(is_active=True).exists():
        message = f"Account {account.id} is an active member of a family"
        raise ApiError(ErrorCode.ALREADY_IN_FAMILY, message)


def _deactivate_member(*, write: FamilyWrite, member: Member) -> None:
    """The member's rows are kept, and the invite code that they may know is replaced."""
    if member.is_owner:
        message = f"Member {member.id} is the owner and must transfer ownership first"
        raise ApiError(ErrorCode.OWNERSHIP_NOT_TRANSFERRED, message)
    member.is_active = False
    member.is_guardian = False
    save_row(write=write, row=member)
    revoke_member_shares(write=write, member=member)
    save_new_invite_code(family=write.family)
    _replace_sync_epoch(family=write.family)


def _replace_sync_epoch(*, family: Family) -> None:
    """Call this after any change to which rows or fields a member may see."""
    family.sync_epoch = uuid4()
    family.save(update_fields=["sync_epoch"])
