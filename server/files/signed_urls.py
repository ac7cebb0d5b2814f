"""Expiring URLs for one file, for a player that cannot refresh a bearer token."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any
from urllib.parse import urlencode
from uuid import UUID

from django.core import signing
from django.utils import timezone
from drf_spectacular.extensions import OpenApiAuthenticationExtension
from rest_framework.authentication import BaseAuthentication
from rest_framework.permissions import SAFE_METHODS
from rest_framework.request import Request

from accounts.authentication import get_session_by_id
from accounts.models import AuthSession
from core.errors import ApiError, ErrorCode

SIGNATURE_PARAMETER = "signature"
SIGNED_URL_LIFETIME = timedelta(hours=12)


@dataclass(frozen=True)
class SignedUrl:
    path: str
    expires_at: datetime


def create_signed_url(*, file_id: UUID, session_id: UUID) -> SignedUrl:
    query = urlencode({SIGNATURE_PARAMETER: _create_signer(file_id).sign(str(session_id))})
    return SignedUrl(f"/files/{file_id}?{query}", timezone.now() + SIGNED_URL_LIFETIME)


class SignedUrlAuthentication(BaseAuthentication):
    """Grants reading of the route's `file_id`, only while its `AuthSession` exists."""

    def authenticate(self, request: Request) -> tuple[AuthSession, None] | None:
        signature = request.query_params.get(SIGNATURE_PARAMETER)
        if signature is None or request.method not in SAFE_METHODS:
            return None
        signer = _create_signer(request.parser_context["kwargs"]["file_id"])
        try:
            session_id = signer.unsign(signature, max_age=SIGNED_URL_LIFETIME)
        except signing.BadSignature:
            message = "The URL's signature is invalid or has expired"
            raise ApiError(ErrorCode.NOT_AUTHENTICATED, message) from None
        return get_session_by_id(session_id=session_id), None


class SignedUrlScheme(OpenApiAuthenticationExtension):  # type: ignore[no-untyped-call]
    target_class = "files.signed_urls.SignedUrlAuthentication"
    name = "signedUrl"

    def get_security_definition(self, auto_schema: Any) -> dict[str, str]:
        return {"type": "apiKey", "in": "query", "name": SIGNATURE_PARAMETER}


def _create_signer(file_id: UUID) -> signing.TimestampSigner:
    return signing.TimestampSigner(salt=f"files.url.{file_id}")
