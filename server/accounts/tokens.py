import hashlib
import secrets

from rest_framework_simplejwt.tokens import AccessToken

from accounts.models import AuthSession

SESSION_ID_CLAIM = "sid"


def create_access_token(*, session: AuthSession) -> str:
    token = AccessToken()
    token[SESSION_ID_CLAIM] = str(session.id)
    return str(token)


def generate_refresh_token() -> str:
    return secrets.token_urlsafe(32)


def hash_refresh_token(refresh_token: str) -> str:
    """A fast, unsalted hash is sufficient, because the token has 256 random bits."""
    return hashlib.sha256(refresh_token.encode()).hexdigest()
