"""Settings for pytest, mypy and schema generation, which need no environment variables."""

import os

os.environ.setdefault("DATABASE_URL", "postgres://postgres@127.0.0.1:5432/hearthleaf")
os.environ["SECRET_KEY"] = "test-secret-key-that-is-longer-than-32-bytes"
os.environ["PUBLIC_URL"] = "http://testserver"
os.environ["SIGNUP_LIMIT_PER_HOUR"] = "20"

from config.settings import *  # noqa: F403
from config.settings import DATABASES

# The process id lets several test runs share one PostgreSQL server.
DATABASES["default"]["TEST"] = {"NAME": f"test_hearthleaf_{os.getpid()}"}

PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
