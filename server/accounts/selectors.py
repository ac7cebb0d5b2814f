from uuid import UUID

from accounts.models import Account


def find_active_member_id(*, account: Account) -> UUID | None:
    return account.members.filter(is_active=True).values_list("id", flat=True).first()
