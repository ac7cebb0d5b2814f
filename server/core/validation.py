"""Runs a request serializer and reduces its errors to one `FieldErrorCode` per field."""

from typing import Any

from rest_framework.serializers import Serializer

from core.errors import FieldErrorCode, ValidationFailedError

FIELD_ERROR_CODE_BY_VALIDATOR_CODE = {
    **{code.value: code for code in FieldErrorCode},
    "blank": FieldErrorCode.REQUIRED,
    "null": FieldErrorCode.REQUIRED,
    "min_length": FieldErrorCode.TOO_SHORT,
    "max_length": FieldErrorCode.TOO_LONG,
    "min_value": FieldErrorCode.OUT_OF_RANGE,
    "max_value": FieldErrorCode.OUT_OF_RANGE,
}


def validate_input(serializer_class: type[Serializer[Any]], data: Any) -> dict[str, Any]:
    serializer = serializer_class(data=data)
    if not serializer.is_valid():
        raise ValidationFailedError(
            {name: _get_first_error_code(errors) for name, errors in serializer.errors.items()}
        )
    return dict(serializer.validated_data)


def _get_first_error_code(errors: Any) -> FieldErrorCode:
    """`errors` is a list of error details or, for a list field, a dict of them by item index."""
    if isinstance(errors, dict):
        return _get_first_error_code(next(iter(errors.values())))
    return FIELD_ERROR_CODE_BY_VALIDATOR_CODE.get(errors[0].code, FieldErrorCode.INVALID)
