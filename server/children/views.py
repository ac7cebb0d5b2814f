from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.serializers import AuthResultSerializer
from children import services
from children.selectors import list_child_devices
from children.serializers import (
    ChildCreateRequestSerializer,
    ChildDeviceListSerializer,
    PairingCodeSerializer,
    PairRequestSerializer,
)
from core.openapi import describe_responses
from core.rate_limits import get_client_ip
from core.validation import validate_input
from core.views import PublicAPIView
from families.authorization import get_caller


class ChildListView(APIView):
    @extend_schema(
        operation_id="create_child",
        request=ChildCreateRequestSerializer,
        responses=describe_responses(204),
    )
    def post(self, request: Request) -> Response:
        caller = get_caller(request)
        body = validate_input(ChildCreateRequestSerializer, request.data)
        services.create_child(caller=caller, **body)
        return Response(status=204)


class PairingCodeView(APIView):
    @extend_schema(
        operation_id="create_pairing_code",
        request=None,
        responses=describe_responses(200, PairingCodeSerializer),
    )
    def post(self, request: Request, member_id: UUID) -> Response:
        pairing_code = services.create_pairing_code(caller=get_caller(request), member_id=member_id)
        return Response(PairingCodeSerializer(pairing_code).data)


class PairView(PublicAPIView):
    @extend_schema(
        operation_id="pair_device",
        request=PairRequestSerializer,
        responses=describe_responses(200, AuthResultSerializer),
    )
    def post(self, request: Request) -> Response:
        body = validate_input(PairRequestSerializer, request.data)
        result = services.pair_device(client_ip=get_client_ip(request), **body)
        return Response(AuthResultSerializer(result).data)


class DeviceListView(APIView):
    @extend_schema(
        operation_id="list_child_devices",
        responses=describe_responses(200, ChildDeviceListSerializer),
    )
    def get(self, request: Request, member_id: UUID) -> Response:
        devices = list_child_devices(caller=get_caller(request), member_id=member_id)
        return Response(ChildDeviceListSerializer({"devices": devices}).data)


class DeviceDetailView(APIView):
    @extend_schema(operation_id="revoke_child_device", responses=describe_responses(204))
    def delete(self, request: Request, member_id: UUID, session_id: UUID) -> Response:
        caller = get_caller(request)
        services.revoke_child_device(caller=caller, member_id=member_id, session_id=session_id)
        return Response(status=204)
