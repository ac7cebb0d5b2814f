from drf_spectacular.contrib.rest_framework_simplejwt import SimpleJWTScheme
from rest_framework.request import Request
from rest_framework_simplejwt.authentication import JWTAuthentication
from rest_framework_simplejwt.tokens import Token

from accounts.models import Account
from accounts.tokens import SESSION_ID_CLAIM
from core.errors import ApiError, ErrorCode


class AccessTokenAuthentication(JWTAuthentication):
    """Accepts a JWT only while its `AuthSession` exists, so a sign-out takes effect at once."""

    def get_user(self, validated_token: Token) -> Account:  # type: ignore[override]
        return get_session_account(session_id=validated_token[SESSION_ID_CLAIM])


class AccessTokenScheme(SimpleJWTScheme):  # type: ignore[no-untyped-call]
    target_class = "accounts.authentication.AccessTokenAuthentication"
    name = "accessToken"


def get_account(request: Request) -> Account:
    if not isinstance(request.user, Account):
        raise ApiError(ErrorCode.NOT_AUTHENTICATED, "The request has no access token")
    return request.user


def get_session_id(request: Request) -> str:
    if not isinstance(request.auth, Token):
        raise ApiError(ErrorCode.NOT_AUTHENTICATED, "The request has no access token")
    return str(request.auth[SESSION_ID_CLAIM])


def get_session_account(*, session_id: str) -> Account:
    try:
        return Account.objects.get(auth_sessions__id=session_id)
    except Account.DoesNotExist:
        message = f"AuthSession {session_id} has been revoked"
        raise ApiError(ErrorCode.NOT_AUTHENTICATED, message) from None
