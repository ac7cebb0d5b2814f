from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts import passwords, services
from accounts.serializers import (
    AuthResultSerializer,
    RecoveryConfirmRequestSerializer,
    RecoveryRequestSerializer,
    RefreshResultSerializer,
    RefreshTokenRequestSerializer,
    SignInRequestSerializer,
    SignUpRequestSerializer,
)
from core.openapi import describe_responses
from core.rate_limits import get_client_ip
from core.validation import validate_input
from core.views import PublicAPIView


class SignUpView(PublicAPIView):
    @extend_schema(
        operation_id="sign_up",
        request=SignUpRequestSerializer,
        responses=describe_responses(201, AuthResultSerializer),
    )
    def post(self, request: Request) -> Response:
        body = validate_input(SignUpRequestSerializer, request.data)
        result = services.sign_up(client_ip=get_client_ip(request), **body)
        return Response(AuthResultSerializer(result).data, status=201)


class SignInView(PublicAPIView):
    @extend_schema(
        operation_id="sign_in",
        request=SignInRequestSerializer,
        responses=describe_responses(200, AuthResultSerializer),
    )
    def post(self, request: Request) -> Response:
        body = validate_input(SignInRequestSerializer, request.data)
        result = services.sign_in(client_ip=get_client_ip(request), **body)
        return Response(AuthResultSerializer(result).data)


class RefreshView(PublicAPIView):
    @extend_schema(
        operation_id="refresh_access_token",
        request=RefreshTokenRequestSerializer,
        responses=describe_responses(200, RefreshResultSerializer),
    )
    def post(self, request: Request) -> Response:
        body = validate_input(RefreshTokenRequestSerializer, request.data)
        return Response({"access_token": services.refresh_access_token(**body)})


class SignOutView(PublicAPIView):
    @extend_schema(
        operation_id="sign_out",
        request=RefreshTokenRequestSerializer,
        responses=describe_responses(204),
    )
    def post(self, request: Request) -> Response:
        body = validate_input(RefreshTokenRequestSerializer, request.data)
        services.sign_out(**body)
        return Response(status=204)


class RecoveryView(PublicAPIView):
    @extend_schema(
        operation_id="request_recovery",
        request=RecoveryRequestSerializer,
        responses=describe_responses(204),
    )
    def post(self, request: Request) -> Response:
        body = validate_input(RecoveryRequestSerializer, request.data)
        passwords.request_recovery(client_ip=get_client_ip(request), **body)
        return Response(status=204)


class RecoveryConfirmView(PublicAPIView):
    @extend_schema(
        operation_id="confirm_recovery",
        request=RecoveryConfirmRequestSerializer,
        responses=describe_responses(200, AuthResultSerializer),
    )
    def post(self, request: Request) -> Response:
        body = validate_input(RecoveryConfirmRequestSerializer, request.data)
        result = passwords.confirm_recovery(client_ip=get_client_ip(request), **body)
        return Response(AuthResultSerializer(result).data)
