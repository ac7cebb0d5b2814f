"""The API's error codes, and the exceptions that services and selectors raise."""

from django.db import models


class ErrorCode(models.TextChoices):
    MALFORMED_REQUEST = "malformed_request"
    NOT_AUTHENTICATED = "not_authenticated"
    INVALID_CREDENTIALS = "invalid_credentials"
    INVALID_REFRESH_TOKEN = "invalid_refresh_token"
    NO_FAMILY = "no_family"
    FORBIDDEN = "forbidden"
    SIGN_UP_CLOSED = "sign_up_closed"
    NOT_FOUND = "not_found"
    NO_LONGER_SHARED = "no_longer_shared"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    ALREADY_IN_FAMILY = "already_in_family"
    OWNERSHIP_NOT_TRANSFERRED = "ownership_not_transferred"
    FAMILY_HAS_MEMBERS = "family_has_members"
    EMAIL_NOT_CONFIGURED = "email_not_configured"
    REQUEST_TOO_LARGE = "request_too_large"
    FILE_TOO_LARGE = "file_too_large"
    IMAGE_TOO_LARGE = "image_too_large"
    QUOTA_EXCEEDED = "quota_exceeded"
    UNSUPPORTED_FILE_TYPE = "unsupported_file_type"
    RANGE_NOT_SATISFIABLE = "range_not_satisfiable"
    VALIDATION_FAILED = "validation_failed"
    FILE_DAMAGED = "file_damaged"
    DRM_PROTECTED = "drm_protected"
    ARCHIVE_BOMB = "archive_bomb"
    CHECKSUM_MISMATCH = "checksum_mismatch"
    THROTTLED = "throttled"
    SERVER_ERROR = "server_error"


class FieldErrorCode(models.TextChoices):
    REQUIRED = "required"
    INVALID = "invalid"
    TOO_SHORT = "too_short"
    TOO_LONG = "too_long"
    TOO_MANY = "too_many"
    OUT_OF_RANGE = "out_of_range"
    EMAIL_TAKEN = "email_taken"
    PASSWORD_TOO_COMMON = "password_too_common"
    INVITE_CODE_NOT_FOUND = "invite_code_not_found"
    CODE_NOT_FOUND = "code_not_found"
    WRONG_PASSWORD = "wrong_password"
    FUTURE_DATE = "future_date"


HTTP_STATUS_BY_ERROR_CODE = {
    ErrorCode.MALFORMED_REQUEST: 400,
    ErrorCode.NOT_AUTHENTICATED: 401,
    ErrorCode.INVALID_CREDENTIALS: 401,
    ErrorCode.INVALID_REFRESH_TOKEN: 401,
    ErrorCode.NO_FAMILY: 403,
    ErrorCode.FORBIDDEN: 403,
    ErrorCode.SIGN_UP_CLOSED: 403,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.NO_LONGER_SHARED: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.ALREADY_IN_FAMILY: 409,
    ErrorCode.OWNERSHIP_NOT_TRANSFERRED: 409,
    ErrorCode.FAMILY_HAS_MEMBERS: 409,
    ErrorCode.EMAIL_NOT_CONFIGURED: 409,
    ErrorCode.REQUEST_TOO_LARGE: 413,
    ErrorCode.FILE_TOO_LARGE: 413,
    ErrorCode.IMAGE_TOO_LARGE: 413,
    ErrorCode.QUOTA_EXCEEDED: 413,
    ErrorCode.UNSUPPORTED_FILE_TYPE: 415,
    ErrorCode.RANGE_NOT_SATISFIABLE: 416,
    ErrorCode.VALIDATION_FAILED: 422,
    ErrorCode.FILE_DAMAGED: 422,
    ErrorCode.DRM_PROTECTED: 422,
    ErrorCode.ARCHIVE_BOMB: 422,
    ErrorCode.CHECKSUM_MISMATCH: 422,
    ErrorCode.THROTTLED: 429,
    ErrorCode.SERVER_ERROR: 500,
}


class ApiError(Exception):
    """A refused request. Clients act on `code`; `message` is for developers."""

    def __init__(self, code: ErrorCode, message: str) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.fields: dict[str, FieldErrorCode] = {}
        self.headers: dict[str, str] = {}


class ValidationFailedError(ApiError):
    def __init__(self, fields: dict[str, FieldErrorCode]) -> None:
        summary = ", ".join(f"{name}: {code}" for name, code in fields.items())
        super().__init__(ErrorCode.VALIDATION_FAILED, f"Validation failed ({summary})")
        self.fields = fields


class ThrottledError(ApiError):
    def __init__(self, retry_after_seconds: int) -> None:
        message = f"Rate limit exceeded; retry after {retry_after_seconds} seconds"
        super().__init__(ErrorCode.THROTTLED, message)
        self.headers = {"Retry-After": str(retry_after_seconds)}
