"""The transaction in which every change to a family's data runs."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from uuid import uuid4

from django.db import transaction

from core.errors import ApiError, ErrorCode
from families.models import Family, Member, SyncedModel


@dataclass(frozen=True)
class FamilyWrite:
    """A locked family, and the caller as read under that lock."""

    family: Family
    caller: Member

    @property
    def revision(self) -> int:
        return self.family.current_revision


@contextmanager
def begin_family_write(*, caller: Member) -> Iterator[FamilyWrite]:
    """Open a transaction, lock the caller's family and increment its revision.

    The lock makes revisions commit in order, so a sync cursor never passes an uncommitted row.
    The caller is read again, because they may have been removed while waiting for the lock.
    """
    with transaction.atomic():
        try:
            family = Family.objects.select_for_update().get(id=caller.family_id)
            current_caller = Member.objects.get(id=caller.id, is_active=True)
        except (Family.DoesNotExist, Member.DoesNotExist):
            raise ApiError(ErrorCode.NO_FAMILY, f"Member {caller.id} is not active") from None
        increment_revision(family=family)
        yield FamilyWrite(family=family, caller=current_caller)


def increment_revision(*, family: Family) -> None:
    """`family` must be locked."""
    family.current_revision += 1
    family.save(update_fields=["current_revision"])


def replace_sync_epoch(*, family: Family) -> None:
    """Call this after any change to which rows or fields a member may see."""
    family.sync_epoch = uuid4()
    family.save(update_fields=["sync_epoch"])


def save_row(*, write: FamilyWrite, row: SyncedModel) -> None:
    """Insert or update `row` at the write's revision, so that the next sync delivers it."""
    row.family = write.family
    row.revision = write.revision
    # Without `force_insert`, a client-generated id could overwrite another family's row.
    row.save(force_insert=row._state.adding)
