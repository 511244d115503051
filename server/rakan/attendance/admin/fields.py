"""Form fields of the attendance pages."""

import re
from datetime import date, time
from typing import Any

from django import forms

from rakan.attendance.company_time import get_week_start
from rakan.core.admin_forms import SupportedDateField

RANGE_SEPARATOR = re.compile(r"\s*(?:-|\N{EN DASH}|\bto\b)\s*")
MAX_SHIFTS_PER_DAY = 4


class WeekField(SupportedDateField):
    """Any date, cleaned to the Monday of its week."""

    def clean(self, value: Any) -> date | None:
        day = super().clean(value)
        return get_week_start(day) if day else None


def parse_shift_times(text: str) -> tuple[time, time]:
    parts = RANGE_SEPARATOR.split(text.strip())
    error = forms.ValidationError("Write a start and an end, such as 09:00-18:00.", code="invalid")
    if len(parts) != 2:
        raise error
    time_field = forms.TimeField()
    try:
        start, end = (time_field.clean(part) for part in parts)
    except forms.ValidationError:
        raise error from None
    if start == end:
        raise forms.ValidationError("The start and end are the same time.", code="invalid")
    return start, end


class ShiftTimesField(forms.CharField):
    """Cleans `08:00-12:00, 17:00-21:00` to a list of (start, end)."""

    def __init__(self, **kwargs: Any) -> None:
        widget = forms.TextInput({"placeholder": "No shift"})
        super().__init__(required=False, max_length=100, widget=widget, **kwargs)

    def clean(self, value: Any) -> list[tuple[time, time]]:
        ranges = [text for text in super().clean(value).split(",") if text.strip()]
        if len(ranges) > MAX_SHIFTS_PER_DAY:
            raise forms.ValidationError(f"Enter at most {MAX_SHIFTS_PER_DAY} shifts for one day.")
        return [parse_shift_times(text) for text in ranges]
