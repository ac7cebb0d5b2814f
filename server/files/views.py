from uuid import UUID

from django.http import HttpResponseBase
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import AccessTokenAuthentication, get_session
from core.errors import ErrorCode
from core.negotiation import IgnoreAcceptNegotiation
from core.openapi import BINARY_REQUEST, describe_responses
from core.serializers import MemberQuerySerializer
from core.validation import validate_input
from families.authorization import get_caller
from files import services, uploads
from files.downloads import build_file_response
from files.models import MAX_CHUNK_BYTES
from files.request_bodies import spool_body
from files.selectors import get_file_for_member
from files.serializers import (
    SignedUrlSerializer,
    TrackOrderRequestSerializer,
    TrackUpdateRequestSerializer,
    UploadProgressSerializer,
    UploadQuerySerializer,
)
from files.signed_urls import SignedUrlAuthentication, create_signed_url
from files.upload_descriptions import UploadDescription


class BookFileListView(APIView):
    @extend_schema(
        operation_id="upload_file_chunk",
        parameters=[UploadQuerySerializer],
        request=BINARY_REQUEST,
        responses=describe_responses(200, UploadProgressSerializer),
    )
    def post(self, request: Request, book_id: UUID) -> Response:
        caller = get_caller(request)
        query = validate_input(UploadQuerySerializer, request.query_params)
        offset = query.pop("offset")
        description = UploadDescription(book_id=book_id, **query)
        with spool_body(
            request, max_bytes=MAX_CHUNK_BYTES, oversize_code=ErrorCode.REQUEST_TOO_LARGE
        ) as chunk:
            progress = uploads.receive_chunk(
                caller=caller, description=description, offset=offset, chunk=chunk
            )
        return Response(UploadProgressSerializer(progress).data)


class UploadDetailView(APIView):
    @extend_schema(operation_id="cancel_upload", responses=describe_responses(204))
    def delete(self, request: Request, upload_id: UUID) -> Response:
        uploads.cancel_upload(caller=get_caller(request), upload_id=upload_id)
        return Response(status=204)


class FileDetailView(APIView):
    content_negotiation_class = IgnoreAcceptNegotiation
    authentication_classes = (SignedUrlAuthentication, AccessTokenAuthentication)

    @extend_schema(
        operation_id="download_file",
        parameters=[
            OpenApiParameter("Range", str, OpenApiParameter.HEADER),
            OpenApiParameter("If-Range", str, OpenApiParameter.HEADER),
        ],
        responses={
            **describe_responses((200, "*/*"), OpenApiTypes.BINARY),
            (206, "*/*"): OpenApiTypes.BINARY,
        },
    )
    def get(self, request: Request, file_id: UUID) -> HttpResponseBase:
        file = get_file_for_member(member=get_caller(request), file_id=file_id)
        return build_file_response(request, file)

    @extend_schema(
        operation_id="delete_file",
        auth=[{"accessToken": []}],  # type: ignore[list-item]
        parameters=[MemberQuerySerializer],
        responses=describe_responses(204),
    )
    def delete(self, request: Request, file_id: UUID) -> Response:
        caller = get_caller(request)
        query = validate_input(MemberQuerySerializer, request.query_params)
        services.delete_file(caller=caller, file_id=file_id, **query)
        return Response(status=204)


class FileUrlView(APIView):
    @extend_schema(
        operation_id="create_file_url",
        request=None,
        responses=describe_responses(200, SignedUrlSerializer),
    )
    def post(self, request: Request, file_id: UUID) -> Response:
        file = get_file_for_member(member=get_caller(request), file_id=file_id)
        signed_url = create_signed_url(file_id=file.id, session_id=get_session(request).id)
        return Response(SignedUrlSerializer(signed_url).data)


class TrackDetailView(APIView):
    @extend_schema(
        operation_id="update_track",
        request=TrackUpdateRequestSerializer,
        responses=describe_responses(204),
    )
    def patch(self, request: Request, track_id: UUID) -> Response:
        caller = get_caller(request)
        body = validate_input(TrackUpdateRequestSerializer, request.data)
        services.update_track(caller=caller, track_id=track_id, **body)
        return Response(status=204)


class TrackOrderView(APIView):
    @extend_schema(
        operation_id="reorder_tracks",
        request=TrackOrderRequestSerializer,
        responses=describe_responses(204),
    )
    def put(self, request: Request, book_id: UUID) -> Response:
        caller = get_caller(request)
        body = validate_input(TrackOrderRequestSerializer, request.data)
        services.reorder_tracks(caller=caller, book_id=book_id, **body)
        return Response(status=204)
