from collections.abc import Callable

from django.http import HttpRequest, HttpResponseBase

RequestHandler = Callable[[HttpRequest], HttpResponseBase]


def disable_caching(get_response: RequestHandler) -> RequestHandler:
    """Keep family data and tokens out of HTTP caches, unless a view sets its own policy."""

    def handle_request(request: HttpRequest) -> HttpResponseBase:
        response = get_response(request)
        response.setdefault("Cache-Control", "no-store")
        return response

    return handle_request
