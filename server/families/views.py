from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_account, get_session
from accounts.selectors import get_identity
from accounts.serializers import AccountSerializer
from core.openapi import describe_responses
from core.rate_limits import get_client_ip
from core.validation import validate_input
from families import services
from families.authorization import get_caller
from families.serializers import (
    FamilyCreateRequestSerializer,
    FamilyJoinRequestSerializer,
    GuardianChangeRequestSerializer,
    MemberUpdateRequestSerializer,
    OwnerChangeRequestSerializer,
)


class FamilyView(APIView):
    @extend_schema(
        operation_id="create_family",
        request=FamilyCreateRequestSerializer,
        responses=describe_responses(201, AccountSerializer),
    )
    def post(self, request: Request) -> Response:
        account = get_account(request)
        body = validate_input(FamilyCreateRequestSerializer, request.data)
        services.create_family(account=account, **body)
        identity = get_identity(session=get_session(request))
        return Response(AccountSerializer(identity).data, status=201)

    @extend_schema(operation_id="delete_family", responses=describe_responses(204))
    def delete(self, request: Request) -> Response:
        services.delete_family(caller=get_caller(request))
        return Response(status=204)


class FamilyJoinView(APIView):
    @extend_schema(
        operation_id="join_family",
        request=FamilyJoinRequestSerializer,
        responses=describe_responses(200, AccountSerializer),
    )
    def post(self, request: Request) -> Response:
        account = get_account(request)
        body = validate_input(FamilyJoinRequestSerializer, request.data)
        services.join_family(account=account, client_ip=get_client_ip(request), **body)
        identity = get_identity(session=get_session(request))
        return Response(AccountSerializer(identity).data)


class FamilyInviteCodeView(APIView):
    @extend_schema(
        operation_id="renew_invite_code", request=None, responses=describe_responses(204)
    )
    def post(self, request: Request) -> Response:
        services.renew_invite_code(caller=get_caller(request))
        return Response(status=204)


class FamilyOwnerView(APIView):
    @extend_schema(
        operation_id="transfer_ownership",
        request=OwnerChangeRequestSerializer,
        responses=describe_responses(204),
    )
    def put(self, request: Request) -> Response:
        caller = get_caller(request)
        body = validate_input(OwnerChangeRequestSerializer, request.data)
        services.transfer_ownership(caller=caller, **body)
        return Response(status=204)


class FamilyLeaveView(APIView):
    @extend_schema(operation_id="leave_family", request=None, responses=describe_responses(204))
    def post(self, request: Request) -> Response:
        services.leave_family(caller=get_caller(request))
        return Response(status=204)


class MemberDetailView(APIView):
    @extend_schema(
        operation_id="update_member",
        request=MemberUpdateRequestSerializer,
        responses=describe_responses(204),
    )
    def patch(self, request: Request, member_id: UUID) -> Response:
        caller = get_caller(request)
        body = validate_input(MemberUpdateRequestSerializer, request.data)
        services.update_member(caller=caller, member_id=member_id, **body)
        return Response(status=204)

    @extend_schema(operation_id="remove_member", responses=describe_responses(204))
    def delete(self, request: Request, member_id: UUID) -> Response:
        services.remove_member(caller=get_caller(request), member_id=member_id)
        return Response(status=204)


class MemberGuardianView(APIView):
    @extend_schema(
        operation_id="set_guardian",
        request=GuardianChangeRequestSerializer,
        responses=describe_responses(204),
    )
    def put(self, request: Request, member_id: UUID) -> Response:
        caller = get_caller(request)
        body = validate_input(GuardianChangeRequestSerializer, request.data)
        services.set_guardian(caller=caller, member_id=member_id, **body)
        return Response(status=204)
