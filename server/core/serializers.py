from typing import Any

from rest_framework import serializers


class MemberQuerySerializer(serializers.Serializer[Any]):
    """The query of a queued `DELETE`."""

    member_id = serializers.UUIDField()
