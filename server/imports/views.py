from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.errors import ApiError, ErrorCode
from core.openapi import BINARY_REQUEST, describe_responses
from core.validation import validate_input
from families.authorization import get_caller
from files.request_bodies import spool_body
from imports import services
from imports.parsing import parse_file
from imports.records import MAX_FILE_BYTES, FileRefusedError, RefusalCause
from imports.serializers import ImportQuerySerializer, ImportReplySerializer


def read_file(request: Request) -> bytes:
    oversize_code = ErrorCode.FILE_TOO_LARGE
    try:
        with spool_body(request, max_bytes=MAX_FILE_BYTES, oversize_code=oversize_code) as body:
            return body.content.read()
    except ApiError as error:
        if error.code == oversize_code:
            raise FileRefusedError(RefusalCause.TOO_LARGE) from error
        raise


class ImportView(APIView):
    @extend_schema(
        operation_id="import_books",
        parameters=[ImportQuerySerializer],
        request=BINARY_REQUEST,
        responses=describe_responses(200, ImportReplySerializer),
    )
    def post(self, request: Request) -> Response:
        caller = get_caller(request)
        query = validate_input(ImportQuerySerializer, request.query_params)
        member = services.authorize_import(caller=caller, member_id=query["member_id"])
        try:
            parsed_file = parse_file(read_file(request), date_order=query.get("date_order"))
        except FileRefusedError as refusal:
            return Response(ImportReplySerializer({"refusal": refusal, "summary": None}).data)
        summary = services.import_books(
            caller=caller, member_id=member.id, parsed_file=parsed_file, is_dry_run=query["dry_run"]
        )
        return Response(ImportReplySerializer({"refusal": None, "summary": summary}).data)
