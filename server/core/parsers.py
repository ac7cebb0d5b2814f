from collections.abc import Mapping
from typing import IO, Any

from rest_framework.exceptions import ParseError
from rest_framework.parsers import JSONParser

MAX_NESTING_DEPTH = 16


class JSONObjectParser(JSONParser):
    """Accepts only a JSON object, shallow enough that no later code can overflow the stack."""

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> dict[str, Any]:
        try:
            body = super().parse(stream, media_type, parser_context)
        except RecursionError as error:
            raise ParseError(f"JSON nesting depth exceeds {MAX_NESTING_DEPTH}") from error
        if not isinstance(body, dict):
            raise ParseError("The request body is not a JSON object")
        _validate_depth(body, depth=1)
        return body


def _validate_depth(value: Any, *, depth: int) -> None:
    if not isinstance(value, dict | list):
        return
    if depth > MAX_NESTING_DEPTH:
        raise ParseError(f"JSON nesting depth exceeds {MAX_NESTING_DEPTH}")
    for child in value.values() if isinstance(value, dict) else value:
        _validate_depth(child, depth=depth + 1)
