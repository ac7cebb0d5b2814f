from dataclasses import dataclass, replace
from typing import Any
from uuid import UUID

from families.models import Family, Member
from sync.cursors import Cursor, decode_cursor, encode_cursor
from sync.rows import read_changed_rows
from sync.tables import ROW_TABLES, SHELF_TABLES, TOMBSTONE_TABLE

PAGE_ROW_COUNT = 5_000

RowsByTable = dict[str, list[dict[str, Any]]]


@dataclass(frozen=True)
class SyncPage:
    member_id: UUID
    cursor: str
    has_more: bool
    is_reset: bool
    rows: RowsByTable
    tombstones: list[dict[str, Any]]


def get_sync_page(*, caller: Member, encoded_cursor: str) -> SyncPage:
    """`caller.family` must have been read before this call: its revision is the upper bound.

    A row that changes during the sync moves above that bound, so the sync goes on with a new
    bound. After its last page the device therefore lacks no row.
    """
    family = caller.family
    cursor = decode_cursor(encoded_cursor)
    is_reset = False
    if cursor is None or not _is_cursor_current(cursor=cursor, family=family):
        cursor = Cursor(sync_epoch=family.sync_epoch.hex)
        is_reset = True

    until_revision = cursor.until_revision or family.current_revision
    rows, next_page_cursor = _read_page(caller=caller, cursor=cursor, until_revision=until_revision)
    final_cursor = Cursor(sync_epoch=cursor.sync_epoch, since_revision=until_revision)
    is_idle = cursor.since_revision == until_revision
    has_more = next_page_cursor is not None or (
        not is_idle
        and Family.objects.filter(id=family.id, current_revision__gt=until_revision).exists()
    )
    return SyncPage(
        member_id=caller.id,
        cursor=encode_cursor(next_page_cursor or final_cursor),
        has_more=has_more,
        is_reset=is_reset,
        rows={table.name: rows.get(table.name, []) for table in ROW_TABLES},
        tombstones=rows.get(TOMBSTONE_TABLE.name, []),
    )


def _is_cursor_current(*, cursor: Cursor, family: Family) -> bool:
    cursor_revision = cursor.until_revision or cursor.since_revision
    return cursor.sync_epoch == family.sync_epoch.hex and cursor_revision <= family.current_revision


def _read_page(
    *, caller: Member, cursor: Cursor, until_revision: int
) -> tuple[RowsByTable, Cursor | None]:
    """Return the page's rows, and the cursor of the next page if there is one."""
    rows: RowsByTable = {}
    if cursor.since_revision == until_revision:
        return rows, None

    is_full_sync = cursor.since_revision == 0
    tables = ROW_TABLES if is_full_sync else (*ROW_TABLES, TOMBSTONE_TABLE)
    remaining_row_count = PAGE_ROW_COUNT
    for table_index in range(cursor.table_index, len(tables)):
        table = tables[table_index]
        batch = read_changed_rows(
            table=table,
            caller=caller,
            since_revision=cursor.since_revision,
            until_revision=until_revision,
            after_key=cursor.last_key if table_index == cursor.table_index else None,
            limit=remaining_row_count,
        )
        rows[table.name] = batch.rows
        if batch.has_more:
            return rows, replace(
                cursor,
                until_revision=until_revision,
                table_index=table_index,
                last_key=batch.last_key,
            )
        remaining_row_count -= len(batch.rows)
        if is_full_sync and table is SHELF_TABLES[-1]:
            # The page is closed: the first history row, if there is one, starts the next.
            remaining_row_count = 0
    return rows, None
