from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from catalog.search import search_entries
from catalog.selectors import get_entry_by_isbn
from catalog.serializers import (
    CatalogEntrySerializer,
    CatalogSearchRequestSerializer,
    CatalogSearchResultSerializer,
    ISBNLookupRequestSerializer,
)
from core.openapi import describe_responses
from core.validation import validate_input
from families.authorization import get_caller


class CatalogSearchView(APIView):
    @extend_schema(
        operation_id="search_catalog",
        parameters=[CatalogSearchRequestSerializer],
        responses=describe_responses(200, CatalogSearchResultSerializer),
    )
    def get(self, request: Request) -> Response:
        get_caller(request)
        parameters = validate_input(CatalogSearchRequestSerializer, request.query_params)
        entries = search_entries(**parameters)
        return Response(CatalogSearchResultSerializer({"entries": entries}).data)


class CatalogISBNView(APIView):
    @extend_schema(
        operation_id="get_catalog_entry_by_isbn",
        responses=describe_responses(200, CatalogEntrySerializer),
    )
    def get(self, request: Request, isbn: str) -> Response:
        get_caller(request)
        parameters = validate_input(ISBNLookupRequestSerializer, {"isbn": isbn})
        return Response(CatalogEntrySerializer(get_entry_by_isbn(**parameters)).data)
