"""Seeds the holiday table from the `holidays` package. What HR has changed stays as it is."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import date

from django.db import transaction
from holidays import country_holidays

from rakan.backoffice.holidays.names import translate_holiday_name
from rakan.backoffice.holidays.services import apply_holiday_change
from rakan.calendar.models import COUNTRY_CODE, LoadedHoliday
from rakan.company.models import PublicHoliday, Site, State
from rakan.core.localization import LocalizedText
from rakan.leave.locks import acquire_exclusive_leave_lock


@dataclass(frozen=True, kw_only=True)
class HolidaySuggestion:
    date: date
    names: LocalizedText
    is_estimated: bool
    is_loaded: bool

    @property
    def key(self) -> str:
        return f"{self.date} {self.names.en}"


def list_holiday_suggestions(*, year: int, state: str) -> list[HolidaySuggestion]:
    package_holidays = country_holidays(COUNTRY_CODE, subdiv=state, years=year, language="en_US")
    loaded_entries = set(
        LoadedHoliday.objects.filter(state=state, package_date__year=year).values_list(
            "package_date", "package_name"
        )
    )
    return [
        HolidaySuggestion(
            date=day,
            names=(names := translate_holiday_name(package_name)),
            is_estimated="estimated" in package_name,
            is_loaded=(day, names.en) in loaded_entries,
        )
        for day in sorted(package_holidays)
        for package_name in package_holidays.get_list(day)
    ]


def list_nationwide_keys(year: int) -> set[str]:
    """Return the keys of the suggestions that every state has."""
    keys_by_state = [
        {suggestion.key for suggestion in list_holiday_suggestions(year=year, state=state)}
        for state in State.values
    ]
    return set.intersection(*keys_by_state)


def extend_holiday_sites(holiday: PublicHoliday, sites: Collection[Site]) -> None:
    """Make `holiday` apply to `sites` as well. No sites means all, on both sides."""
    if not sites:
        holiday.sites.clear()
    elif holiday.sites.exists():
        holiday.sites.add(*sites)


def store_suggestion(
    suggestion: HolidaySuggestion, *, sites: Collection[Site]
) -> PublicHoliday | None:
    """Return the holiday that stands for `suggestion`, or None if HR has removed it."""
    other_state_entry = LoadedHoliday.objects.filter(
        package_date=suggestion.date, package_name=suggestion.names.en
    ).first()
    if other_state_entry is not None:
        if other_state_entry.holiday is not None:
            extend_holiday_sites(other_state_entry.holiday, sites)
        return other_state_entry.holiday

    holiday, is_created = PublicHoliday.objects.get_or_create(
        date=suggestion.date,
        name_en=suggestion.names.en,
        defaults={"name_ms": suggestion.names.ms, "name_zh": suggestion.names.zh},
    )
    if is_created:
        holiday.sites.set(sites)
    else:
        extend_holiday_sites(holiday, sites)
    return holiday


@transaction.atomic
def load_holidays(
    *, year: int, state: str, sites: Collection[Site], keys: Collection[str] | None = None
) -> list[PublicHoliday]:
    """Load the suggestions named by `keys` (by default all) that were not loaded before.

    `sites` limits only state holidays. A nationwide one also covers later sites and employees
    without a home site.
    """
    nationwide_keys = list_nationwide_keys(year) if sites else set()
    acquire_exclusive_leave_lock()
    loaded_holidays = []
    for suggestion in list_holiday_suggestions(year=year, state=state):
        if suggestion.is_loaded or (keys is not None and suggestion.key not in keys):
            continue
        holiday = store_suggestion(
            suggestion, sites=[] if suggestion.key in nationwide_keys else sites
        )
        LoadedHoliday.objects.create(
            state=state,
            package_date=suggestion.date,
            package_name=suggestion.names.en,
            holiday=holiday,
        )
        if holiday is not None:
            loaded_holidays.append(holiday)
    apply_holiday_change(dates=[holiday.date for holiday in loaded_holidays])
    return loaded_holidays
