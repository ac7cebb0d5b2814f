"""Serializer fields that several apps share."""

import math
import re
from datetime import date, datetime, timedelta
from typing import Any

from django.utils import timezone
from rest_framework import serializers

from core.errors import FieldErrorCode

MIN_DATE = date(1900, 1, 1)
MAX_UTC_OFFSET = timedelta(hours=14)


class TextField(serializers.CharField):
    """Trimmed text. Unlike `CharField`, it does not convert a number to a string."""

    def to_internal_value(self, data: Any) -> str:
        if not isinstance(data, str):
            self.fail("invalid")
        return super().to_internal_value(data)


class CodeField(TextField):
    """A one-time code, typed in either case and with any spaces or hyphens."""

    def to_internal_value(self, data: Any) -> str:
        return re.sub(r"[\s-]", "", super().to_internal_value(data)).upper()


class BoundedListField(serializers.ListField):
    """Reports an over-long list as `too_many`, since `too_long` describes one of its items."""

    def to_internal_value(self, data: Any) -> list[Any]:
        if isinstance(data, list) and self.max_length is not None and len(data) > self.max_length:
            raise serializers.ValidationError(code=FieldErrorCode.TOO_MANY)
        return super().to_internal_value(data)


class TextListField(BoundedListField):
    """A list of `TextField` values."""


class FiniteFloatField(serializers.FloatField):
    """Refuses "nan", which would pass `min_value` and `max_value`."""

    def to_internal_value(self, data: Any) -> float:
        number = super().to_internal_value(data)
        if not math.isfinite(number):
            self.fail("invalid")
        return number


class LocalDateField(serializers.DateField):
    """A device's local date, which may be today in any time zone."""

    def to_internal_value(self, value: Any) -> date:
        local_date = super().to_internal_value(value)
        if local_date < MIN_DATE:
            raise serializers.ValidationError(code=FieldErrorCode.OUT_OF_RANGE)
        if local_date > (timezone.now() + MAX_UTC_OFFSET).date():
            raise serializers.ValidationError(code=FieldErrorCode.FUTURE_DATE)
        return local_date


class ClientTimestampField(serializers.DateTimeField):
    """A device's timestamp, clamped to the server's clock.

    It is truncated to milliseconds, the app's precision, so that both sides order changes alike.
    """

    def to_internal_value(self, value: Any) -> datetime:
        timestamp = min(super().to_internal_value(value), timezone.now())
        return timestamp.replace(microsecond=timestamp.microsecond // 1000 * 1000)
