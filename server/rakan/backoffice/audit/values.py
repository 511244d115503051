"""Words a changed field for the import preview and the audit trail."""

import calendar
from datetime import date, datetime, time
from decimal import Decimal
from typing import Any, NamedTuple

from django.db import models
from django.utils import formats, timezone
from django.utils.text import capfirst

from rakan.core.money import format_money


class FieldChange(NamedTuple):
    """A value is "" when it is blank."""

    label: str
    old_value: str
    new_value: str


def format_weekdays(weekdays: list[int]) -> str:
    return ", ".join(calendar.day_abbr[weekday] for weekday in weekdays)


def format_value(field: "models.Field[Any, Any]", value: Any) -> str:
    match value:
        case None | "":
            return ""
        case _ if field.choices:
            return str(dict(field.flatchoices).get(value, value))
        case bool():
            return "Yes" if value else "No"
        case int() if field.name.endswith("_minor_units"):
            return format_money(value)
        case list() if field.name == "weekend_days":
            return format_weekdays(value)
        case Decimal():
            return f"{value.normalize():f}"
        case datetime():
            return formats.date_format(timezone.localtime(value), "DATETIME_FORMAT")
        case date():
            return f"{value.day} {value:%b %Y}"
        case time():
            return f"{value:%H:%M}"
        case _:
            return str(value)


def describe_change(
    model: type[models.Model], field_name: str, old_value: Any, new_value: Any
) -> FieldChange:
    field = model._meta.get_field(field_name)
    assert isinstance(field, models.Field)
    label = capfirst(str(field.verbose_name))
    return FieldChange(label, format_value(field, old_value), format_value(field, new_value))
