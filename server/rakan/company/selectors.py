from dataclasses import dataclass
from datetime import date, timedelta
from typing import Any
from uuid import UUID

from django.contrib.postgres.aggregates import ArrayAgg
from django.db.models import Q, QuerySet
from django.utils import timezone

from rakan.company.models import CompanySettings, PublicHoliday
from rakan.core.compiled_queries import CompiledQuery


def get_company_settings() -> CompanySettings:
    return CompanySettings.objects.get()


def lock_company() -> None:
    """Serialize imports and changes to roles and reporting lines until the transaction ends."""
    CompanySettings.objects.select_for_update().get()


def get_utc_offset_minutes() -> int:
    return (timezone.localtime().utcoffset() or timedelta()) // timedelta(minutes=1)


@dataclass(frozen=True)
class HolidayCalendar:
    """Holidays of a date range, with the ids of the sites each is limited to (empty for all)."""

    holidays_by_date: dict[date, list[tuple[PublicHoliday, list[UUID]]]]

    def find_holiday(self, day: date, *, site_id: UUID | None) -> PublicHoliday | None:
        for holiday, site_ids in self.holidays_by_date.get(day, []):
            if not site_ids or site_id in site_ids:
                return holiday
        return None


@CompiledQuery
def holiday_query(*, start: date, end: date) -> QuerySet[Any]:
    holidays: QuerySet[Any] = PublicHoliday.objects.filter(date__range=(start, end)).annotate(
        site_ids=ArrayAgg("sites__id", filter=Q(sites__isnull=False), default=[])
    )
    return holidays


def load_holiday_calendar(*, start: date, end: date) -> HolidayCalendar:
    """Load the holidays from `start` to `end` inclusive, for all sites, in one query."""
    calendar = HolidayCalendar({})
    for holiday in holiday_query.fetch_models(start=start, end=end):
        calendar.holidays_by_date.setdefault(holiday.date, []).append((holiday, holiday.site_ids))
    return calendar
