"""Every change to public holidays. Each one recounts the leave that it affects."""

from collections import Counter
from collections.abc import Collection, Iterable
from datetime import date

from django.db import transaction
from django.db.models import Q, QuerySet

from rakan.accounts.models import Employee
from rakan.accounts.selectors import list_site_employees
from rakan.attendance.models import Shift
from rakan.attendance.roster import list_unworked_shifts, remove_shifts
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


def list_holiday_shifts(holidays: Iterable[PublicHoliday]) -> QuerySet[Shift]:
    """Return the shifts on `holidays` of the employees whose home site observes them."""
    observed = Q(pk__in=[])
    for holiday in holidays:
        condition = Q(date=holiday.date)
        if site_ids := [site.id for site in holiday.sites.all()]:
            condition &= Q(
                employee__in=list_site_employees(site_ids=site_ids, dates=[holiday.date])
            )
        observed |= condition
    return Shift.objects.filter(observed)


def count_removable_shifts(holidays: Iterable[PublicHoliday]) -> Counter[date]:
    return Counter(shift.date for shift in list_unworked_shifts(list_holiday_shifts(holidays)))


def remove_holiday_shifts(*, holidays: Iterable[PublicHoliday], actor: Employee) -> int:
    return remove_shifts(
        shifts=list_holiday_shifts(holidays), actor=actor, change_reason="Public holiday"
    )
