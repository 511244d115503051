"""Every change to public holidays. Each one recounts the leave that it affects."""

from collections.abc import Collection, Iterable
from datetime import date

from django.db import transaction

from rakan.calendar.services import publish_calendar_change
from rakan.company.models import PublicHoliday, Site
from rakan.leave.locks import acquire_exclusive_leave_lock
from rakan.leave.services import recount_leave


def list_stored_dates(holidays: Iterable[PublicHoliday]) -> list[date]:
    stored_holidays = PublicHoliday.objects.filter(id__in=[holiday.id for holiday in holidays])
    return list(stored_holidays.values_list("date", flat=True))


def apply_holiday_change(*, dates: Iterable[date]) -> int:
    """Return the number of leave requests whose days changed."""
    publish_calendar_change()
    return recount_leave(dates=dates)


@transaction.atomic
def save_holiday(*, holiday: PublicHoliday, sites: Collection[Site]) -> int:
    """Add, rename or move `holiday`; empty `sites` means all. Return the recounted request count."""
    acquire_exclusive_leave_lock()
    previous_dates = list_stored_dates([holiday])
    holiday.save()
    holiday.sites.set(sites)
    return apply_holiday_change(dates=[holiday.date, *previous_dates])


@transaction.atomic
def delete_holiday(*, holiday: PublicHoliday) -> int:
    """Return the recounted request count."""
    acquire_exclusive_leave_lock()
    previous_dates = list_stored_dates([holiday])
    holiday.delete()
    return apply_holiday_change(dates=previous_dates)
