"""Serializers only parse input and shape output. Business rules belong in services."""

from datetime import date, datetime
from functools import cache
from typing import Any

from django.utils import timezone
from django.utils.functional import cached_property
from djangorestframework_camel_case.util import underscoreize
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.utils.serializer_helpers import BindingDict

from rakan.core.money import CURRENCY

# Date arithmetic overflows near years 1 and 9999, so input stays far from both.
SUPPORTED_YEARS = range(1900, 2200)


# DRF deep-copies every field for each serializer instance, which costs more than serializing a
# page. A field depends on its instance only through `context` and `partial`, so instances without
# them share one set of fields. This is not a docstring because every schema would inherit it.
class Serializer(serializers.Serializer[Any]):
    @cached_property
    def fields(self) -> BindingDict:
        if self.context or self.root.partial:
            return super().fields
        return build_shared_fields(type(self))


@cache
def build_shared_fields(serializer_class: type[Serializer]) -> BindingDict:
    fields = super(Serializer, serializer_class()).fields
    for field in fields.values():
        if isinstance(field, serializers.DateTimeField):
            # Otherwise DRF looks up the active time zone for each value. Rakan activates none.
            field.timezone = timezone.get_default_timezone()
    return fields


def parse_data(serializer_class: type[Serializer], data: object) -> dict[str, Any]:
    serializer = serializer_class(data=data)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)


def parse_body(serializer_class: type[Serializer], request: Request) -> dict[str, Any]:
    return parse_data(serializer_class, request.data)


def parse_query(serializer_class: type[Serializer], request: Request) -> dict[str, Any]:
    return parse_data(serializer_class, underscoreize(request.query_params.dict()))


class CalendarDateField(serializers.DateField):
    """A `YYYY-MM-DD` input within SUPPORTED_YEARS."""

    def to_internal_value(self, value: date | str) -> date:
        parsed_date = super().to_internal_value(value)
        if parsed_date.year not in SUPPORTED_YEARS:
            raise serializers.ValidationError(
                f"Unsupported year {parsed_date.year}", "out_of_range"
            )
        return parsed_date


class InstantField(serializers.DateTimeField):
    """An ISO 8601 input that must carry its UTC offset."""

    def enforce_timezone(self, value: datetime) -> datetime:
        if timezone.is_naive(value):
            raise serializers.ValidationError("The time has no UTC offset", "offset_required")
        if value.year not in SUPPORTED_YEARS:
            raise serializers.ValidationError(f"Unsupported year {value.year}", "out_of_range")
        return super().enforce_timezone(value)


class MoneySerializer(Serializer):
    minor_units = serializers.IntegerField(min_value=-(2**31), max_value=2**31 - 1)
    currency = serializers.ChoiceField([CURRENCY])


@extend_schema_field(MoneySerializer)
class MoneyField(serializers.Field[int, Any, dict[str, Any], Any]):
    """Integer minor units in Python, `{minorUnits, currency}` in JSON."""

    def to_representation(self, value: int) -> dict[str, Any]:
        return {"minor_units": value, "currency": CURRENCY}

    def to_internal_value(self, data: object) -> int:
        return int(parse_data(MoneySerializer, data)["minor_units"])


class LocalizedTextSerializer(Serializer):
    en = serializers.CharField()
    ms = serializers.CharField()
    zh = serializers.CharField()
