from django.db import connection
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.openapi import describe_responses


# The base of every view that needs no access token.
class PublicAPIView(APIView):
    authentication_classes = ()
    permission_classes = ()


class HealthView(PublicAPIView):
    @extend_schema(operation_id="get_health", responses=describe_responses(204))
    def get(self, request: Request) -> Response:
        """Succeeds if the server can query its database."""
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        return Response(status=204)
