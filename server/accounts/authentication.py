from drf_spectacular.contrib.rest_framework_simplejwt import SimpleJWTScheme
from rest_framework.request import Request
from rest_framework_simplejwt.authentication import JWTAuthentication
from rest_framework_simplejwt.tokens import Token

from accounts.models import Account, AuthSession
from accounts.tokens import SESSION_ID_CLAIM
from core.errors import ApiError, ErrorCode


class AccessTokenAuthentication(JWTAuthentication):
    """Accepts a JWT only while its `AuthSession` exists, so a sign-out takes effect at once."""

    def get_user(self, validated_token: Token) -> AuthSession:  # type: ignore[override]
        return get_session_by_id(session_id=validated_token[SESSION_ID_CLAIM])


class AccessTokenScheme(SimpleJWTScheme):  # type: ignore[no-untyped-call]
    target_class = "accounts.authentication.AccessTokenAuthentication"
    name = "accessToken"


def get_session(request: Request) -> AuthSession:
    session: object = request.user
    if not isinstance(session, AuthSession):
        raise ApiError(ErrorCode.NOT_AUTHENTICATED, "The request has no access token")
    return session


def get_account(request: Request) -> Account:
    """Refuse a child's device, which has no account."""
    session = get_session(request)
    if session.account is None:
        raise ApiError(ErrorCode.FORBIDDEN, f"AuthSession {session.id} is a child's device")
    return session.account


def get_session_by_id(*, session_id: str) -> AuthSession:
    try:
        return AuthSession.objects.select_related("account").get(id=session_id)
    except AuthSession.DoesNotExist:
        message = f"AuthSession {session_id} has been revoked"
        raise ApiError(ErrorCode.NOT_AUTHENTICATED, message) from None
