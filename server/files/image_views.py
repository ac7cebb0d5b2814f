from contextlib import AbstractContextManager
from uuid import UUID

from django.core.files.storage import default_storage
from django.http import FileResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.errors import ErrorCode
from core.negotiation import IgnoreAcceptNegotiation
from core.openapi import BINARY_REQUEST, describe_responses
from core.validation import validate_input
from families.authorization import get_caller
from files import images
from files.models import MAX_IMAGE_BYTES, ImageSize
from files.request_bodies import BinaryBody, spool_body
from files.selectors import get_image_for_member
from files.serializers import (
    AvatarQuerySerializer,
    CoverDeleteQuerySerializer,
    CoverQuerySerializer,
    ImageQuerySerializer,
)

# A new image always has a new id.
IMAGE_CACHE_CONTROL = "private, max-age=31536000, immutable"


def spool_image(request: Request) -> AbstractContextManager[BinaryBody]:
    return spool_body(request, max_bytes=MAX_IMAGE_BYTES, oversize_code=ErrorCode.IMAGE_TOO_LARGE)


class CoverView(APIView):
    @extend_schema(
        operation_id="set_cover",
        parameters=[CoverQuerySerializer],
        request=BINARY_REQUEST,
        responses=describe_responses(204),
    )
    def put(self, request: Request, book_id: UUID) -> Response:
        caller = get_caller(request)
        query = validate_input(CoverQuerySerializer, request.query_params)
        query.setdefault("member_id", caller.id)
        with spool_image(request) as body:
            images.set_cover(caller=caller, book_id=book_id, content=body.content, **query)
        return Response(status=204)

    @extend_schema(
        operation_id="delete_cover",
        parameters=[CoverDeleteQuerySerializer],
        responses=describe_responses(204),
    )
    def delete(self, request: Request, book_id: UUID) -> Response:
        caller = get_caller(request)
        query = validate_input(CoverDeleteQuerySerializer, request.query_params)
        query.setdefault("member_id", caller.id)
        images.delete_cover(caller=caller, book_id=book_id, **query)
        return Response(status=204)


class AvatarView(APIView):
    @extend_schema(
        operation_id="set_avatar",
        parameters=[AvatarQuerySerializer],
        request=BINARY_REQUEST,
        responses=describe_responses(204),
    )
    def put(self, request: Request, member_id: UUID) -> Response:
        caller = get_caller(request)
        query = validate_input(AvatarQuerySerializer, request.query_params)
        with spool_image(request) as body:
            images.set_avatar(caller=caller, member_id=member_id, content=body.content, **query)
        return Response(status=204)

    @extend_schema(operation_id="delete_avatar", responses=describe_responses(204))
    def delete(self, request: Request, member_id: UUID) -> Response:
        images.delete_avatar(caller=get_caller(request), member_id=member_id)
        return Response(status=204)


class ImageDetailView(APIView):
    content_negotiation_class = IgnoreAcceptNegotiation

    @extend_schema(
        operation_id="download_image",
        parameters=[ImageQuerySerializer],
        responses=describe_responses((200, "image/jpeg"), OpenApiTypes.BINARY),
    )
    def get(self, request: Request, image_id: UUID) -> FileResponse:
        caller = get_caller(request)
        query = validate_input(ImageQuerySerializer, request.query_params)
        image = get_image_for_member(member=caller, image_id=image_id)
        is_thumbnail = query["size"] == ImageSize.THUMBNAIL
        return FileResponse(
            default_storage.open(
                image.thumbnail_storage_name if is_thumbnail else image.storage_name
            ),
            content_type="image/jpeg",
            filename=f"{image.id}.jpg",
            headers={"Cache-Control": IMAGE_CACHE_CONTROL},
        )
