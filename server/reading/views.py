from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.openapi import describe_responses
from core.serializers import MemberQuerySerializer
from core.validation import validate_input
from families.authorization import get_caller
from reading import services
from reading.positions import PositionChange
from reading.serializers import (
    LogCreateRequestSerializer,
    LogUpdateRequestSerializer,
    PositionRequestSerializer,
    StatusChangeRequestSerializer,
)


class ReadingStateView(APIView):
    @extend_schema(
        operation_id="change_reading_status",
        request=StatusChangeRequestSerializer,
        responses=describe_responses(204),
    )
    def put(self, request: Request, book_id: UUID) -> Response:
        caller = get_caller(request)
        body = validate_input(StatusChangeRequestSerializer, request.data)
        services.change_reading_status(caller=caller, book_id=book_id, **body)
        return Response(status=204)


class PositionView(APIView):
    @extend_schema(
        operation_id="change_position",
        request=PositionRequestSerializer,
        responses=describe_responses(204),
    )
    def put(self, request: Request, book_id: UUID) -> Response:
        caller = get_caller(request)
        body = validate_input(PositionRequestSerializer, request.data)
        member_id = body.pop("member_id")
        services.change_position(
            caller=caller, member_id=member_id, book_id=book_id, change=PositionChange(**body)
        )
        return Response(status=204)


class LogListView(APIView):
    @extend_schema(
        operation_id="create_reading_log",
        request=LogCreateRequestSerializer,
        responses=describe_responses(204),
    )
    def post(self, request: Request) -> Response:
        caller = get_caller(request)
        body = validate_input(LogCreateRequestSerializer, request.data)
        services.create_reading_log(caller=caller, **body)
        return Response(status=204)


class LogDetailView(APIView):
    @extend_schema(
        operation_id="update_reading_log",
        request=LogUpdateRequestSerializer,
        responses=describe_responses(204),
    )
    def patch(self, request: Request, log_id: UUID) -> Response:
        caller = get_caller(request)
        body = validate_input(LogUpdateRequestSerializer, request.data)
        services.update_reading_log(caller=caller, log_id=log_id, **body)
        return Response(status=204)

    @extend_schema(
        operation_id="delete_reading_log",
        parameters=[MemberQuerySerializer],
        responses=describe_responses(204),
    )
    def delete(self, request: Request, log_id: UUID) -> Response:
        caller = get_caller(request)
        query = validate_input(MemberQuerySerializer, request.query_params)
        services.delete_reading_log(caller=caller, log_id=log_id, **query)
        return Response(status=204)
