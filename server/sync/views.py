from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.openapi import describe_responses
from families.authorization import get_caller
from sync.selectors import get_sync_page
from sync.serializers import SyncPageSerializer


class SyncView(APIView):
    @extend_schema(
        operation_id="get_sync_page",
        parameters=[OpenApiParameter("cursor", str)],
        responses=describe_responses(200, SyncPageSerializer),
    )
    def get(self, request: Request) -> Response:
        page = get_sync_page(
            caller=get_caller(request), encoded_cursor=request.query_params.get("cursor", "")
        )
        # The rows are already in their JSON form, so the serializer only documents them.
        return Response(page)
