"""Converts every failure, inside or outside a view, to the API's one error shape."""

from typing import Any

from django.core.exceptions import RequestDataTooBig
from django.http import HttpRequest, JsonResponse
from rest_framework import exceptions

from core.errors import HTTP_STATUS_BY_ERROR_CODE, ApiError, ErrorCode

ERROR_CODE_BY_EXCEPTION_CLASS: dict[type[Exception], ErrorCode] = {
    exceptions.ParseError: ErrorCode.MALFORMED_REQUEST,
    exceptions.UnsupportedMediaType: ErrorCode.MALFORMED_REQUEST,
    exceptions.NotAcceptable: ErrorCode.MALFORMED_REQUEST,
    exceptions.NotAuthenticated: ErrorCode.NOT_AUTHENTICATED,
    exceptions.AuthenticationFailed: ErrorCode.NOT_AUTHENTICATED,
    exceptions.MethodNotAllowed: ErrorCode.METHOD_NOT_ALLOWED,
    RequestDataTooBig: ErrorCode.REQUEST_TOO_LARGE,
}


def build_error_response(error: ApiError) -> JsonResponse:
    response = JsonResponse(
        {"code": error.code, "message": error.message, "fields": error.fields},
        status=HTTP_STATUS_BY_ERROR_CODE[error.code],
        headers=error.headers,
    )
    if response.status_code == 401:
        response["WWW-Authenticate"] = "Bearer"
    return response


def handle_api_exception(exception: Exception, context: dict[str, Any]) -> JsonResponse | None:
    """Return None for an unexpected exception, which Django logs and passes to `handler500`."""
    if isinstance(exception, ApiError):
        return build_error_response(exception)
    for exception_class, code in ERROR_CODE_BY_EXCEPTION_CLASS.items():
        if isinstance(exception, exception_class):
            return build_error_response(ApiError(code, str(exception)))
    return None


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    message = "The request is malformed, or its Host header is not in ALLOWED_HOSTS"
    return build_error_response(ApiError(ErrorCode.MALFORMED_REQUEST, message))


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return build_error_response(ApiError(ErrorCode.NOT_FOUND, "No route matches the path"))


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return build_error_response(ApiError(ErrorCode.SERVER_ERROR, "Unexpected server error"))
