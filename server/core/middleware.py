import logging
import time
from collections.abc import Callable

from django.http import HttpRequest, HttpResponseBase
from rest_framework.request import Request

from core.rate_limits import get_client_ip

RequestHandler = Callable[[HttpRequest], HttpResponseBase]


access_logger = logging.getLogger("access")


def log_requests(get_response: RequestHandler) -> RequestHandler:
    """Log the route's pattern, since a path or query can hold a share id or a signature."""

    def handle_request(request: HttpRequest) -> HttpResponseBase:
        start_time = time.monotonic()
        response = get_response(request)
        access_logger.info(
            "%s %s %s %d %dms",
            get_client_ip(Request(request)),
            request.method,
            f"/{request.resolver_match.route}" if request.resolver_match else "-",
            response.status_code,
            (time.monotonic() - start_time) * 1000,
        )
        return response

    return handle_request


def disable_caching(get_response: RequestHandler) -> RequestHandler:
    """Keep family data and tokens out of HTTP caches, unless a view sets its own policy."""

    def handle_request(request: HttpRequest) -> HttpResponseBase:
        response = get_response(request)
        response.setdefault("Cache-Control", "no-store")
        return response

    return handle_request
