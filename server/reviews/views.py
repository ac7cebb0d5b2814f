from uuid import UUID

from django.http import HttpResponseBase
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.errors import ApiError, ErrorCode
from core.negotiation import IgnoreAcceptNegotiation
from core.openapi import describe_responses, error_serializer
from core.serializers import MemberQuerySerializer
from core.validation import validate_input
from core.views import PublicAPIView
from families.authorization import get_caller
from reviews import services, shares
from reviews.public_page import render_public_page
from reviews.selectors import find_public_share
from reviews.serializers import (
    ExcerptCreateRequestSerializer,
    ExcerptUpdateRequestSerializer,
    PublicShareSerializer,
    ReviewRequestSerializer,
    SharePathSerializer,
    ShareRequestSerializer,
)


class ReviewView(APIView):
    @extend_schema(
        operation_id="save_review",
        request=ReviewRequestSerializer,
        responses=describe_responses(204),
    )
    def put(self, request: Request, book_id: UUID) -> Response:
        caller = get_caller(request)
        body = validate_input(ReviewRequestSerializer, request.data)
        services.save_review(caller=caller, book_id=book_id, **body)
        return Response(status=204)

    @extend_schema(
        operation_id="delete_review",
        parameters=[MemberQuerySerializer],
        responses=describe_responses(204),
    )
    def delete(self, request: Request, book_id: UUID) -> Response:
        caller = get_caller(request)
        query = validate_input(MemberQuerySerializer, request.query_params)
        services.delete_review(caller=caller, book_id=book_id, **query)
        return Response(status=204)


class ExcerptListView(APIView):
    @extend_schema(
        operation_id="create_excerpt",
        request=ExcerptCreateRequestSerializer,
        responses=describe_responses(204),
    )
    def post(self, request: Request) -> Response:
        caller = get_caller(request)
        body = validate_input(ExcerptCreateRequestSerializer, request.data)
        services.create_excerpt(caller=caller, **body)
        return Response(status=204)


class ExcerptDetailView(APIView):
    @extend_schema(
        operation_id="update_excerpt",
        request=ExcerptUpdateRequestSerializer,
        responses=describe_responses(204),
    )
    def patch(self, request: Request, excerpt_id: UUID) -> Response:
        caller = get_caller(request)
        body = validate_input(ExcerptUpdateRequestSerializer, request.data)
        services.update_excerpt(caller=caller, excerpt_id=excerpt_id, **body)
        return Response(status=204)

    @extend_schema(
        operation_id="delete_excerpt",
        parameters=[MemberQuerySerializer],
        responses=describe_responses(204),
    )
    def delete(self, request: Request, excerpt_id: UUID) -> Response:
        caller = get_caller(request)
        query = validate_input(MemberQuerySerializer, request.query_params)
        services.delete_excerpt(caller=caller, excerpt_id=excerpt_id, **query)
        return Response(status=204)


class ShareDetailView(APIView):
    @extend_schema(
        operation_id="publish_share",
        request=ShareRequestSerializer,
        responses=describe_responses(204),
    )
    def put(self, request: Request, share_id: str) -> Response:
        caller = get_caller(request)
        path = validate_input(SharePathSerializer, {"share_id": share_id})
        body = validate_input(ShareRequestSerializer, request.data)
        shares.publish_share(caller=caller, **path, **body)
        return Response(status=204)

    @extend_schema(
        operation_id="revoke_share",
        parameters=[MemberQuerySerializer],
        responses=describe_responses(204),
    )
    def delete(self, request: Request, share_id: str) -> Response:
        caller = get_caller(request)
        path = validate_input(SharePathSerializer, {"share_id": share_id})
        query = validate_input(MemberQuerySerializer, request.query_params)
        shares.revoke_share(caller=caller, **path, **query)
        return Response(status=204)


class PublicShareView(PublicAPIView):
    content_negotiation_class = IgnoreAcceptNegotiation

    @property
    def default_response_headers(self) -> dict[str, str]:
        return {
            **super().default_response_headers,
            "Vary": "Accept, Accept-Language",
            "X-Robots-Tag": "noindex",
        }

    @extend_schema(
        operation_id="get_public_share",
        responses={
            **describe_responses(200, PublicShareSerializer),
            (200, "text/html"): OpenApiTypes.STR,
            404: error_serializer,
            (404, "text/html"): OpenApiTypes.STR,
        },
    )
    def get(self, request: Request, share_id: str) -> HttpResponseBase:
        """Replies with an HTML page unless `Accept` prefers `application/json`."""
        share = find_public_share(share_id=share_id)
        if request.get_preferred_type(["text/html", "application/json"]) != "application/json":
            accept_language = request.headers.get("Accept-Language", "")
            return render_public_page(share=share, accept_language=accept_language)
        if share is None:
            raise ApiError(ErrorCode.NO_LONGER_SHARED, "No longer shared")
        return Response(PublicShareSerializer(share).data)
