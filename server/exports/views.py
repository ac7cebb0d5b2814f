from django.http import FileResponse, HttpResponse
from django.utils import timezone
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.views import APIView

from accounts.authentication import get_account
from core.negotiation import IgnoreAcceptNegotiation
from core.openapi import describe_responses
from core.serializers import MemberQuerySerializer
from core.validation import validate_input
from exports.anki import build_anki_file
from exports.archive import build_archive
from families.authorization import authorize_member, get_caller


class ArchiveView(APIView):
    content_negotiation_class = IgnoreAcceptNegotiation

    @extend_schema(
        operation_id="export_archive",
        responses=describe_responses((200, "application/zip"), OpenApiTypes.BINARY),
    )
    def get(self, request: Request) -> FileResponse:
        return FileResponse(
            build_archive(account=get_account(request)),
            content_type="application/zip",
            as_attachment=True,
            filename=f"hearthleaf-{timezone.now().date()}.zip",
        )


class WordExportView(APIView):
    content_negotiation_class = IgnoreAcceptNegotiation

    @extend_schema(
        operation_id="export_words",
        parameters=[MemberQuerySerializer],
        responses=describe_responses((200, "text/plain"), OpenApiTypes.STR),
    )
    def get(self, request: Request) -> HttpResponse:
        caller = get_caller(request)
        query = validate_input(MemberQuerySerializer, request.query_params)
        return HttpResponse(
            build_anki_file(member=authorize_member(caller=caller, **query)),
            content_type="text/plain; charset=utf-8",
            headers={"Content-Disposition": 'attachment; filename="hearthleaf-words.txt"'},
        )
