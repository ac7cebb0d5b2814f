from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_account, get_session
from accounts.deletion import delete_account
from accounts.deletion_summary import summarize_deletion
from accounts.passwords import change_password
from accounts.selectors import get_identity, list_account_sessions
from accounts.serializers import (
    AccountDeletionRequestSerializer,
    AccountSerializer,
    AuthSessionListSerializer,
    DeletionSummarySerializer,
    PasswordChangeRequestSerializer,
)
from accounts.services import revoke_session
from core.openapi import describe_responses
from core.validation import validate_input


class AccountView(APIView):
    @extend_schema(operation_id="get_account", responses=describe_responses(200, AccountSerializer))
    def get(self, request: Request) -> Response:
        return Response(AccountSerializer(get_identity(session=get_session(request))).data)


class SessionListView(APIView):
    @extend_schema(
        operation_id="list_sessions", responses=describe_responses(200, AuthSessionListSerializer)
    )
    def get(self, request: Request) -> Response:
        sessions = list_account_sessions(account=get_account(request))
        context = {"current_session": get_session(request)}
        return Response(AuthSessionListSerializer({"sessions": sessions}, context=context).data)


class SessionDetailView(APIView):
    @extend_schema(operation_id="revoke_session", responses=describe_responses(204))
    def delete(self, request: Request, session_id: UUID) -> Response:
        revoke_session(account=get_account(request), session_id=session_id)
        return Response(status=204)


class PasswordView(APIView):
    @extend_schema(
        operation_id="change_password",
        request=PasswordChangeRequestSerializer,
        responses=describe_responses(204),
    )
    def put(self, request: Request) -> Response:
        account = get_account(request)
        body = validate_input(PasswordChangeRequestSerializer, request.data)
        change_password(account=account, current_session_id=get_session(request).id, **body)
        return Response(status=204)


class DeletionSummaryView(APIView):
    @extend_schema(
        operation_id="get_deletion_summary",
        responses=describe_responses(200, DeletionSummarySerializer),
    )
    def get(self, request: Request) -> Response:
        summary = summarize_deletion(account=get_account(request))
        return Response(DeletionSummarySerializer(summary).data)


class DeletionView(APIView):
    @extend_schema(
        operation_id="delete_account",
        request=AccountDeletionRequestSerializer,
        responses=describe_responses(204),
    )
    def post(self, request: Request) -> Response:
        account = get_account(request)
        body = validate_input(AccountDeletionRequestSerializer, request.data)
        delete_account(account=account, **body)
        return Response(status=204)
