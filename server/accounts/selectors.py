from dataclasses import dataclass
from uuid import UUID

from django.db.models import QuerySet

from accounts.models import Account, AuthSession
from families.models import Member


@dataclass(frozen=True)
class Identity:
    """Who a device is signed in as: an account or a child profile."""

    id: UUID
    email: str
    display_name: str
    member_id: UUID | None
    is_child_device: bool


def get_identity(*, session: AuthSession) -> Identity:
    if session.account is None:
        child = Member.objects.get(auth_sessions=session)
        return Identity(child.id, "", child.display_name, child.id, is_child_device=True)
    account = session.account
    member = find_active_member(account=account)
    member_id = None if member is None else member.id
    return Identity(
        account.id, account.email, account.display_name, member_id, is_child_device=False
    )


def find_active_member(*, account: Account) -> Member | None:
    return account.members.filter(is_active=True).first()


def list_account_sessions(*, account: Account) -> QuerySet[AuthSession]:
    return account.auth_sessions.order_by("-last_used_at")
