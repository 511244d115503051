"""The checklist of a new installation, and the gaps that open afterwards."""

from typing import NamedTuple

from django.template.defaultfilters import pluralize
from django.urls import reverse
from django.utils import timezone

from rakan.accounts.models import Employee
from rakan.attendance.models import Shift
from rakan.backoffice.employees.selectors import (
    AccountState,
    filter_by_account_state,
    filter_without_home_site,
    filter_without_manager,
    filter_without_shifts_next_week,
)
from rakan.company.models import PublicHoliday, Site
from rakan.company.selectors import get_company_settings

DECEMBER = 12


class SetupStep(NamedTuple):
    title: str
    description: str
    url: str
    is_done: bool


class SetupGap(NamedTuple):
    title: str
    description: str
    url: str


def list_setup_steps() -> list[SetupStep]:
    employees = Employee.objects.all()
    employee_count = employees.count()
    uninvited_count = filter_by_account_state(employees, AccountState.NOT_INVITED).count()
    return [
        SetupStep(
            "Name the company",
            "Check the mileage rate too.",
            reverse("admin:company_companysettings_changelist"),
            bool(get_company_settings().name),
        ),
        SetupStep(
            "Add your sites",
            "The places where staff clock in.",
            reverse("admin:company_site_changelist"),
            Site.objects.exists(),
        ),
        SetupStep(
            "Import employees",
            "From your own spreadsheet, with managers and home sites.",
            reverse("import", args=["employees"]),
            employee_count > 1,
        ),
        SetupStep(
            "Load public holidays",
            "Leave and the roster skip them.",
            reverse("admin:company_publicholiday_load"),
            PublicHoliday.objects.exists(),
        ),
        SetupStep(
            "Fill the roster",
            "Give many people a weekly pattern at once.",
            reverse("roster"),
            Shift.objects.exists(),
        ),
        SetupStep(
            "Invite staff",
            "They choose a password and sign in to the app.",
            reverse("admin:accounts_employee_changelist"),
            employee_count - uninvited_count > 1,
        ),
    ]


def list_employee_gaps() -> list[SetupGap]:
    employees = Employee.objects.all()
    has_site_holidays = PublicHoliday.objects.filter(sites__isnull=False).exists()
    checks = [
        (
            filter_without_manager(employees),
            "without a manager",
            "Their requests come to the HR admins.",
            {"missing": "manager"},
        ),
        (
            filter_without_home_site(employees) if has_site_holidays else employees.none(),
            "without a home site",
            "They are charged leave on state holidays.",
            {"missing": "site"},
        ),
        (
            filter_without_shifts_next_week(employees),
            "without shifts next week",
            "Their clocking is flagged as unscheduled.",
            {"missing": "shifts"},
        ),
        *(
            (filter_by_account_state(employees, state), text, hint, {"account": state.value})
            for state, text, hint in (
                (AccountState.NOT_INVITED, "not invited", "They cannot sign in yet."),
                (AccountState.FAILED, "whose invitation failed", "Check the address and resend."),
                (AccountState.EXPIRED, "whose invitation expired", "Send it again."),
            )
        ),
    ]
    return [
        SetupGap(
            f"{count:,} {pluralize(count, 'person,people')} {text}",
            hint,
            reverse("admin:accounts_employee_changelist", query=query),
        )
        for matches, text, hint, query in checks
        if (count := matches.count())
    ]


def list_holiday_gaps() -> list[SetupGap]:
    today = timezone.localdate()
    years = [today.year, today.year + 1] if today.month == DECEMBER else [today.year]
    return [
        SetupGap(
            f"No public holidays loaded for {year}",
            "Leave is charged for them until they are.",
            reverse("admin:company_publicholiday_load", query={"year": year}),
        )
        for year in years
        if not PublicHoliday.objects.filter(date__year=year).exists()
    ]
