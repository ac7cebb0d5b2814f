from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from books import services
from books.serializers import BookCreateRequestSerializer, BookUpdateRequestSerializer
from core.openapi import describe_responses
from core.validation import validate_input
from families.authorization import get_caller


class BookListView(APIView):
    @extend_schema(
        operation_id="create_book",
        request=BookCreateRequestSerializer,
        responses=describe_responses(204),
    )
    def post(self, request: Request) -> Response:
        caller = get_caller(request)
        body = validate_input(BookCreateRequestSerializer, request.data)
        services.create_book(caller=caller, **body)
        return Response(status=204)


class BookDetailView(APIView):
    @extend_schema(
        operation_id="update_book",
        request=BookUpdateRequestSerializer,
        responses=describe_responses(204),
    )
    def patch(self, request: Request, book_id: UUID) -> Response:
        caller = get_caller(request)
        body = validate_input(BookUpdateRequestSerializer, request.data)
        services.update_book(caller=caller, book_id=book_id, **body)
        return Response(status=204)

    @extend_schema(operation_id="delete_book", responses=describe_responses(204))
    def delete(self, request: Request, book_id: UUID) -> Response:
        services.delete_book(caller=get_caller(request), book_id=book_id)
        return Response(status=204)
