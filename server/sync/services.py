"""Deletion and idempotent creation of synced rows, for the services of the other apps."""

from typing import Any
from uuid import UUID

from django.db.models import QuerySet

from core.errors import FieldErrorCode, ValidationFailedError
from families.models import Member
from families.writes import FamilyWrite
from sync.models import TableName, Tombstone


def delete_rows(
    *, write: FamilyWrite, table: TableName, rows: QuerySet[Any], private_to: Member | None = None
) -> None:
    tombstones = [
        Tombstone(
            family=write.family,
            revision=write.revision,
            table=table,
            row_id=str(row_id),
            private_to=private_to,
        )
        for row_id in rows.values_list("id", flat=True)
    ]
    Tombstone.objects.bulk_create(tombstones, batch_size=1_000)
    rows.delete()


def has_tombstone(*, write: FamilyWrite, table: TableName, row_id: UUID | str) -> bool:
    return Tombstone.objects.filter(family=write.family, table=table, row_id=str(row_id)).exists()


def delete_tombstone(*, write: FamilyWrite, table: TableName, row_id: str) -> None:
    """Call this on creating a row with a natural key, which may have been deleted before."""
    Tombstone.objects.filter(family=write.family, table=table, row_id=row_id).delete()


def is_repeated_create(
    *, write: FamilyWrite, table: TableName, row_id: UUID, own_rows: QuerySet[Any]
) -> bool:
    """Return whether the client-generated `row_id` is in `own_rows` or has been deleted.

    Raise `ValidationFailedError` if it identifies a row of another member or family.
    """
    if not own_rows.model.objects.filter(id=row_id).exists():
        return has_tombstone(write=write, table=table, row_id=row_id)
    if not own_rows.filter(id=row_id).exists():
        raise ValidationFailedError({"id": FieldErrorCode.INVALID})
    return True
