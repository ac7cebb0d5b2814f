from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from accounts.services import AuthResult, create_auth_session
from children.models import PairingCode
from children.selectors import get_child_for_guardian, list_child_devices
from core import rate_limits
from core.codes import generate_one_time_code, hash_one_time_code
from core.errors import ApiError, ErrorCode, FieldErrorCode, ValidationFailedError
from families.authorization import authorize_guardian
from families.models import Member
from families.writes import begin_family_write, save_row
from sync.models import TableName
from sync.services import is_repeated_create

PAIRING_CODE_LIFETIME = timedelta(minutes=10)


@dataclass(frozen=True)
class IssuedPairingCode:
    code: str
    expires_at: datetime


def create_child(*, caller: Member, child_id: UUID, display_name: str) -> None:
    with begin_family_write(caller=caller) as write:
        authorize_guardian(caller=write.caller)
        children = Member.objects.filter(family=write.family, is_child=True)
        if is_repeated_create(
            write=write, table=TableName.MEMBERS, row_id=child_id, own_rows=children
        ):
            return
        save_row(write=write, row=Member(id=child_id, display_name=display_name, is_child=True))


def create_pairing_code(*, caller: Member, member_id: UUID) -> IssuedPairingCode:
    """The new code replaces the child's previous one."""
    code = generate_one_time_code()
    expires_at = timezone.now() + PAIRING_CODE_LIFETIME
    with begin_family_write(caller=caller) as write:
        PairingCode.objects.update_or_create(
            child=get_child_for_guardian(caller=write.caller, member_id=member_id),
            defaults={
                "created_by": write.caller,
                "code_hash": hash_one_time_code(code),
                "expires_at": expires_at,
            },
        )
    return IssuedPairingCode(code, expires_at)


def pair_device(*, code: str, device_name: str, client_ip: str) -> AuthResult:
    subjects = {rate_limits.PAIRING_FAILURES_PER_IP: client_ip}
    with rate_limits.limit_failures(subjects), transaction.atomic():
        try:
            pairing_code = PairingCode.objects.select_for_update(of=["self"]).get(
                code_hash=hash_one_time_code(code),
                expires_at__gt=timezone.now(),
                created_by__is_guardian=True,
            )
        except PairingCode.DoesNotExist:
            raise ValidationFailedError({"code": FieldErrorCode.CODE_NOT_FOUND}) from None
        child = pairing_code.child
        pairing_code.delete()
        return create_auth_session(child=child, device_name=device_name)


def revoke_child_device(*, caller: Member, member_id: UUID, session_id: UUID) -> None:
    devices = list_child_devices(caller=caller, member_id=member_id)
    deleted_count, _ = devices.filter(id=session_id).delete()
    if deleted_count == 0:
        raise ApiError(ErrorCode.NOT_FOUND, f"AuthSession {session_id} does not exist")


def sign_out_child_devices(*, child: Member) -> None:
    # Deleting the code waits for a pairing in progress, whose session is then deleted too.
    PairingCode.objects.filter(child=child).delete()
    child.auth_sessions.all().delete()


def delete_expired_pairing_codes() -> int:
    """Return the number of codes deleted."""
    deleted_count, _ = PairingCode.objects.filter(expires_at__lte=timezone.now()).delete()
    return deleted_count
