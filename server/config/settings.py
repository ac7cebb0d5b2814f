"""Settings come from the environment, and every default is the production value."""

from datetime import timedelta
from pathlib import Path

import environ
from django.core.exceptions import ImproperlyConfigured

MIN_SECRET_KEY_LENGTH = 32

env = environ.Env()

DEBUG = env.bool("DEBUG", default=False)
SECRET_KEY = env.str("SECRET_KEY")
if len(SECRET_KEY) < MIN_SECRET_KEY_LENGTH:
    raise ImproperlyConfigured(f"SECRET_KEY has fewer than {MIN_SECRET_KEY_LENGTH} characters")

SIGNUP_ENABLED = env.bool("SIGNUP_ENABLED", default=True)
SIGNUP_LIMIT_PER_HOUR = env.int("SIGNUP_LIMIT_PER_HOUR", default=20)
TRUSTED_PROXY_COUNT = env.int("TRUSTED_PROXY_COUNT", default=0)

MEDIA_ROOT = env.str("MEDIA_ROOT", default=str(Path(__file__).parent.parent / "media"))
FAMILY_QUOTA_BYTES = int(env.float("FAMILY_QUOTA_GB", default=50) * 1024**3)

PUBLIC_URL = env.str("PUBLIC_URL")
public_url = env.url("PUBLIC_URL")
if public_url.scheme not in ("http", "https") or not public_url.hostname:
    raise ImproperlyConfigured(f"PUBLIC_URL {PUBLIC_URL!r} is not an absolute HTTP or HTTPS URL")

ALLOWED_HOSTS = [public_url.hostname, *env.list("EXTRA_ALLOWED_HOSTS", default=[])]
SECURE_SSL_REDIRECT = public_url.scheme == "https"
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60 if SECURE_SSL_REDIRECT else 0
SECURE_HSTS_INCLUDE_SUBDOMAINS = env.bool("HSTS_INCLUDE_SUBDOMAINS", default=True)
SECURE_HSTS_PRELOAD = SECURE_HSTS_INCLUDE_SUBDOMAINS
CSRF_COOKIE_SECURE = True
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https") if TRUSTED_PROXY_COUNT else None

EMAIL_URL = env.str("EMAIL_URL", default="")
if EMAIL_URL:
    vars().update(env.email_url("EMAIL_URL"))
EMAIL_TIMEOUT = 30
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL", default=f"hearthleaf@{public_url.hostname}")

DATABASES = {
    "default": {**env.db("DATABASE_URL"), "CONN_MAX_AGE": 600, "CONN_HEALTH_CHECKS": True},
}
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.postgres",
    "rest_framework",
    "drf_spectacular",
    "core",
    "accounts",
    "families",
    "children",
    "books",
    "reading",
    "files",
    "reviews",
    "words",
    "sync",
    "catalog",
    "dictionary",
    "imports",
    "exports",
]

MIDDLEWARE = [
    "core.middleware.log_requests",
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "core.middleware.disable_caching",
]

TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]

ROOT_URLCONF = "config.urls"
WSGI_APPLICATION = "config.wsgi.application"
APPEND_SLASH = False
DATA_UPLOAD_MAX_MEMORY_SIZE = 1024 * 1024

TIME_ZONE = "UTC"
USE_I18N = False

AUTH_USER_MODEL = "accounts.Account"
PASSWORD_HASHERS = ["django.contrib.auth.hashers.Argon2PasswordHasher"]
AUTH_PASSWORD_VALIDATORS = [
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
]

SIMPLE_JWT = {"ACCESS_TOKEN_LIFETIME": timedelta(minutes=15)}

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["accounts.authentication.AccessTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["core.parsers.JSONObjectParser"],
    "DEFAULT_RENDERER_CLASSES": ["core.renderers.ORJSONRenderer"],
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "EXCEPTION_HANDLER": "core.error_handlers.handle_api_exception",
    "NUM_PROXIES": TRUSTED_PROXY_COUNT,
    "URL_FORMAT_OVERRIDE": None,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Hearthleaf API",
    "VERSION": "1.0.0",
    # A PATCH serializer declares its own optional fields, so that `member_id` stays required.
    "COMPONENT_SPLIT_PATCH": False,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_NAME_OVERRIDES": {
        "AudioFormat": "files.models.AudioFormat",
        "ErrorCode": "core.errors.ErrorCode",
        "LogSource": "reading.models.LogSource",
        "MailLanguage": "accounts.recovery_mail.MailLanguage",
        "MemberRole": "families.models.MemberRole",
        "ReadingStatus": "reading.rules.ReadingStatus",
        "ShareKind": "reviews.models.ShareKind",
        "TableName": "sync.models.TableName",
        "TrackKind": "files.models.TrackKind",
        "WordLanguage": "words.models.WordLanguage",
        "WordReviewResult": "words.models.WordReviewResult",
    },
}

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"redacting": {"()": "core.log_format.RedactingFormatter"}},
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    "root": {"handlers": ["stderr"], "level": "WARNING"},
    "loggers": {
        "access": {"level": "INFO" if env.bool("ACCESS_LOG", default=True) else "WARNING"},
        "django": {"handlers": [], "level": "WARNING"},
        # Django logs each 4xx response as a warning, and those are routine for an API.
        "django.request": {"level": "ERROR"},
    },
}
