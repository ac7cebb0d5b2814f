from typing import Any

from rest_framework import serializers

from accounts.models import MAX_DISPLAY_NAME_LENGTH
from accounts.serializers import DeviceRequestSerializer, DeviceSerializer
from core.fields import CodeField, TextField


class ChildCreateRequestSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(source="child_id")
    display_name = TextField(max_length=MAX_DISPLAY_NAME_LENGTH)


class PairingCodeSerializer(serializers.Serializer[Any]):
    code = serializers.CharField()
    expires_at = serializers.DateTimeField()


class PairRequestSerializer(DeviceRequestSerializer):
    code = CodeField()


class ChildDeviceListSerializer(serializers.Serializer[Any]):
    devices = DeviceSerializer(many=True)
