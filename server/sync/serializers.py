from typing import Any

from drf_spectacular.utils import inline_serializer
from rest_framework import serializers

from sync.tables import ROW_TABLES, TombstoneSerializer


class SyncPageSerializer(serializers.Serializer[Any]):
    member_id = serializers.UUIDField()
    cursor = serializers.CharField()
    has_more = serializers.BooleanField()
    is_reset = serializers.BooleanField()
    rows = inline_serializer(
        "SyncRows", {table.name: table.serializer_class(many=True) for table in ROW_TABLES}
    )
    tombstones = TombstoneSerializer(many=True)
