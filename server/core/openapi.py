"""The error responses that every operation in `openapi.yaml` declares."""

from typing import Any

from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import OpenApiResponse, extend_schema_field, inline_serializer
from rest_framework import serializers

from core.errors import ErrorCode, FieldErrorCode

BINARY_REQUEST = {"application/octet-stream": OpenApiTypes.BINARY}


@extend_schema_field(
    {"type": "string", "enum": FieldErrorCode.values}, component_name="FieldErrorCode"
)
class FieldErrorCodeField(serializers.CharField):
    pass


error_serializer = inline_serializer(
    "Error",
    {
        "code": serializers.ChoiceField(ErrorCode.choices),
        "message": serializers.CharField(),
        "fields": serializers.DictField(child=FieldErrorCodeField()),
    },
)


def describe_responses(
    status: int | tuple[int, str], serializer_class: Any = None
) -> dict[Any, Any]:
    """Return the `responses` of `extend_schema`: one success response and the errors.

    For a body that is not JSON, `status` is a tuple of the status and the media type.
    """
    return {
        status: serializer_class,
        "4XX": OpenApiResponse(error_serializer, description="The request was refused"),
        "5XX": OpenApiResponse(error_serializer, description="An unexpected fault"),
    }
