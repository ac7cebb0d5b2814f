"""Reads one table's changed rows in their JSON form, without models or serializer instances."""

from dataclasses import dataclass
from functools import cache
from typing import Any

from django.db.models import F, Func, TextField, Value
from django.db.models.expressions import Combinable
from django.db.models.functions import Cast
from django.db.models.lookups import GreaterThan
from rest_framework import serializers

from families.models import Member
from sync.tables import SyncTable

# The format of JavaScript's `toISOString`. Django sets each connection's time zone to UTC.
TIMESTAMP_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'


@dataclass(frozen=True)
class RowBatch:
    rows: list[dict[str, Any]]
    # The (revision, id) of the last row, or None without rows.
    last_key: tuple[int, str] | None
    has_more: bool


def read_changed_rows(
    *,
    table: SyncTable,
    caller: Member,
    since_revision: int,
    until_revision: int,
    after_key: tuple[int, str] | None,
    limit: int,
) -> RowBatch:
    queryset = table.list_visible_rows(caller=caller).filter(revision__lte=until_revision)
    if after_key is None:
        queryset = queryset.filter(revision__gt=since_revision)
    else:
        # A row comparison lets PostgreSQL start its index scan at `after_key`.
        queryset = queryset.filter(
            GreaterThan(_build_row(F("revision"), F("id")), _build_row(*map(Value, after_key)))
        )

    columns = _build_columns(table.serializer_class)
    records = list(
        queryset.order_by("revision", "id").values_list(
            *columns.values(), "revision", Cast("id", TextField())
        )[: limit + 1]
    )
    has_more = len(records) > limit
    del records[limit:]

    names = tuple(columns)
    return RowBatch(
        # `zip` drops the two trailing key columns.
        rows=[dict(zip(names, record, strict=False)) for record in records],
        last_key=records[-1][-2:] if records else None,
        has_more=has_more,
    )


def _build_row(*expressions: Combinable) -> Func:
    return Func(*expressions, function="ROW", output_field=TextField())


@cache
def _build_columns(serializer_class: type[serializers.Serializer[Any]]) -> dict[str, Combinable]:
    """Select UUIDs and timestamps as text, which is cheaper than building Python objects."""
    columns: dict[str, Combinable] = {}
    for name, field in serializer_class().fields.items():
        column = F(str(field.source))
        if isinstance(field, serializers.UUIDField):
            columns[name] = Cast(column, TextField())
        elif isinstance(field, serializers.DateTimeField):
            columns[name] = Func(
                column, Value(TIMESTAMP_FORMAT), function="to_char", output_field=TextField()
            )
        else:
            columns[name] = column
    return columns
