import logging
import re

LOG_FORMAT = "%(asctime)s [%(levelname)s] %(name)s %(message)s"
SECRET_PATTERN = re.compile(
    r"""
    (?<=signature=)\S+            # the signature of a file URL
    | (?<=/public/)[0-9a-f]+      # a share link, even a truncated one
    | [0-9a-f]{64}                # a share id, or the hash of a token or code
    | eyJ[\w-]+\.[\w-]+\.[\w-]+   # an access token
    """,
    re.VERBOSE,
)


class RedactingFormatter(logging.Formatter):
    """Removes secrets from the URLs and values that error messages and tracebacks quote."""

    def __init__(self) -> None:
        super().__init__(LOG_FORMAT)

    def format(self, record: logging.LogRecord) -> str:
        return SECRET_PATTERN.sub("[redacted]", super().format(record))
