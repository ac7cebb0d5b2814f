from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.openapi import describe_responses
from core.validation import validate_input
from families.authorization import get_caller
from words import services
from words.serializers import (
    WordKeySerializer,
    WordReviewRequestSerializer,
    WordSaveRequestSerializer,
    WordUpdateRequestSerializer,
)


class WordView(APIView):
    @extend_schema(
        operation_id="save_word",
        request=WordSaveRequestSerializer,
        responses=describe_responses(204),
    )
    def put(self, request: Request) -> Response:
        caller = get_caller(request)
        body = validate_input(WordSaveRequestSerializer, request.data)
        services.save_word(caller=caller, **body)
        return Response(status=204)

    @extend_schema(
        operation_id="update_word_definition",
        request=WordUpdateRequestSerializer,
        responses=describe_responses(204),
    )
    def patch(self, request: Request) -> Response:
        caller = get_caller(request)
        body = validate_input(WordUpdateRequestSerializer, request.data)
        services.update_word_definition(caller=caller, **body)
        return Response(status=204)

    @extend_schema(
        operation_id="delete_word",
        parameters=[WordKeySerializer],
        responses=describe_responses(204),
    )
    def delete(self, request: Request) -> Response:
        caller = get_caller(request)
        query = validate_input(WordKeySerializer, request.query_params)
        services.delete_word(caller=caller, **query)
        return Response(status=204)


class WordReviewListView(APIView):
    @extend_schema(
        operation_id="create_word_review",
        request=WordReviewRequestSerializer,
        responses=describe_responses(204),
    )
    def post(self, request: Request) -> Response:
        caller = get_caller(request)
        body = validate_input(WordReviewRequestSerializer, request.data)
        services.create_word_review(caller=caller, **body)
        return Response(status=204)
