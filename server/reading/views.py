from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.openapi import describe_responses
from core.validation import validate_input
from families.authorization import get_caller
from reading import services
from reading.serializers import (
    LogCreateRequestSerializer,
    LogDeleteQuerySerializer,
    LogUpdateRequestSerializer,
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
        parameters=[LogDeleteQuerySerializer],
        responses=describe_responses(204),
    )
    def delete(self, request: Request, log_id: UUID) -> Response:
        caller = get_caller(request)
        query = validate_input(LogDeleteQuerySerializer, request.query_params)
        services.delete_reading_log(caller=caller, log_id=log_id, **query)
        return Response(status=204)
