"""Words a changed field for the import preview and the audit trail."""

import calendar
from collections import defaultdict
from datetime import date, datetime, time
from decimal import Decimal
from typing import Any, NamedTuple
from uuid import UUID

from django.db import models
from django.utils import formats, timezone
from django.utils.text import capfirst

from rakan.accounts.placements import EarlierPlacement, parse_placement
from rakan.company.models import Site
from rakan.core.money import format_money


class FieldChange(NamedTuple):
    """A value is "" when it is blank."""

    label: str
    old_value: str
    new_value: str


def format_weekdays(weekdays: list[int]) -> str:
    return ", ".join(calendar.day_abbr[weekday] for weekday in weekdays)


def format_weekend(weekend_days: list[int]) -> str:
    return format_weekdays(weekend_days) or "No weekend"


def format_date(day: date) -> str:
    return f"{day.day} {day:%b %Y}"


def load_site_names() -> defaultdict[UUID | None, str]:
    """An earlier placement can refer to a site that was deleted since."""
    site_names: defaultdict[UUID | None, str] = defaultdict(lambda: "Deleted site")
    site_names[None] = "No home site"
    site_names.update(Site.objects.values_list("id", "name"))
    return site_names


def format_earlier_placements(earlier_placements: list[EarlierPlacement]) -> str:
    if not earlier_placements:
        return ""
    site_names = load_site_names()
    return "; ".join(
        f"{site_names[parse_placement(item).site_id]} ({format_weekend(item['weekend_days'])}) "
        f"until {format_date(date.fromisoformat(item['end']))}"
        for item in earlier_placements
    )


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
        case list() if field.name == "earlier_placements":
            return format_earlier_placements(value)
        case Decimal():
            return f"{value.normalize():f}"
        case datetime():
            return formats.date_format(timezone.localtime(value), "DATETIME_FORMAT")
        case date():
            return format_date(value)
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
