from uuid import UUID

from django.http import HttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.openapi import describe_responses
from core.validation import validate_input
from dictionary.epub_text import extract_texts
from dictionary.offline_file import encode_offline_file
from dictionary.selectors import get_entries_by_form, get_entries_for_texts
from dictionary.serializers import DictionaryLookupRequestSerializer, DictionaryLookupSerializer
from families.authorization import get_caller
from files.selectors import get_epub_file_for_member

BINARY_MEDIA_TYPE = "application/octet-stream"


class DictionaryLookupView(APIView):
    @extend_schema(
        operation_id="look_up_forms",
        request=DictionaryLookupRequestSerializer,
        responses=describe_responses(200, DictionaryLookupSerializer),
    )
    def post(self, request: Request) -> Response:
        body = validate_input(DictionaryLookupRequestSerializer, request.data)
        # The entries are already in their JSON form, so the serializer only documents them.
        return Response({"entries": get_entries_by_form(**body)})


class FileDictionaryView(APIView):
    @extend_schema(
        operation_id="get_file_dictionary",
        responses=describe_responses((200, BINARY_MEDIA_TYPE), OpenApiTypes.BINARY),
    )
    def get(self, request: Request, file_id: UUID) -> HttpResponse:
        """The entries for the words of one EPUB, in the format of `docs/dictionary.md`."""
        file = get_epub_file_for_member(member=get_caller(request), file_id=file_id)
        with file.open_content() as content:
            texts = extract_texts(content)
        body = encode_offline_file(get_entries_for_texts(texts=texts))
        return HttpResponse(body, content_type=BINARY_MEDIA_TYPE)
