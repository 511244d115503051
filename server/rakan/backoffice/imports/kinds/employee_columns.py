import re
from datetime import date

from django.utils import timezone

from rakan.accounts.models import Employee, Role
from rakan.accounts.phone_numbers import normalize_phone_number
from rakan.accounts.placements import BEGINNING
from rakan.backoffice.imports.cells import (
    create_cell_error,
    create_choice_parser,
    create_field_parser,
    parse_employee_number,
)
from rakan.backoffice.imports.dates import parse_date
from rakan.backoffice.imports.importer import Column
from rakan.backoffice.imports.lookups import EmployeeLookup, SiteLookup
from rakan.core.localization import Locale

EMPLOYEE_NUMBER_HEADINGS = (
    "employee no", "employee id", "employee code", "emp no", "emp id", "staff no", "staff id",
    "staff number", "no pekerja", "员工编号",
)  # fmt: skip

WEEKDAY_NAMES = [
    "monday isnin", "tuesday selasa", "wednesday rabu", "thursday khamis", "friday jumaat",
    "saturday sabtu", "sunday ahad",
]  # fmt: skip
WEEKDAYS_BY_PREFIX = {
    name[:length]: weekday
    for weekday, names in enumerate(WEEKDAY_NAMES)
    for name in names.split()
    for length in range(3, len(name) + 1)
}
NO_WEEKEND = "none"

ROLE_ALIASES = {"staff": Role.EMPLOYEE, "administrator": Role.ADMIN}
LOCALE_ALIASES = {
    "Malay": Locale.MS,
    "BM": Locale.MS,
    "Bahasa Malaysia": Locale.MS,
    "Chinese": Locale.ZH,
    "Mandarin": Locale.ZH,
}


def parse_weekend_days(text: str) -> list[int]:
    if text.casefold() == NO_WEEKEND:
        return []
    names = [name for name in re.findall(r"\w+", text.casefold()) if name not in {"and", "dan"}]
    if not names or not WEEKDAYS_BY_PREFIX.keys() >= set(names):
        raise create_cell_error(text, "is not a list of days. Write it as “Sat, Sun”")
    weekdays = [WEEKDAYS_BY_PREFIX[name] for name in names]
    # Fri-Sun could mean two days or three.
    if re.search(r"[-–]", text) and (weekdays[-1] - weekdays[0]) % 7 != len(weekdays) - 1:
        raise create_cell_error(text, "could be a range. List each day, as in “Fri, Sat, Sun”")
    return sorted(set(weekdays))


def parse_birthday(text: str) -> date:
    birthday = parse_date(text)
    if birthday > timezone.localdate():
        raise create_cell_error(text, "is in the future")
    return birthday


def parse_effective_date(text: str) -> date:
    return BEGINNING if text.casefold() == "beginning" else parse_date(text)


def create_owner_column() -> Column:
    """Return the employee_number column of a kind whose rows belong to a stored employee."""
    return Column(
        "employee_number",
        EmployeeLookup(Employee.objects.all()).get_employee,
        "00123",
        "An employee who is already in Rakan.",
        is_required=True,
        aliases=EMPLOYEE_NUMBER_HEADINGS,
    )


def create_employee_columns(sites: SiteLookup) -> list[Column]:
    return [
        Column(
            "employee_number",
            create_field_parser(Employee, "employee_number", parse_employee_number),
            "00123",
            "An employee with the same number is updated.",
            is_required=True,
            aliases=EMPLOYEE_NUMBER_HEADINGS,
        ),
        Column(
            "name",
            create_field_parser(Employee, "name"),
            "Nur Aisyah Rahman",
            "The full name.",
            is_required=True,
            aliases=("full name", "employee name", "staff name", "nama", "姓名"),
        ),
        Column(
            "email",
            create_field_parser(Employee, "email", str.lower),
            "aisyah@example.com",
            "The sign-in name. Changing it signs the employee out.",
            is_required=True,
            aliases=("email address", "work email", "emel"),
        ),
        Column(
            "dept",
            create_field_parser(Employee, "dept"),
            "Sales",
            "The department.",
            is_required=True,
            aliases=("department", "jabatan", "部门"),
        ),
        Column(
            "role",
            create_choice_parser(Role, ROLE_ALIASES),
            "employee",
            "employee, manager or admin. Anyone named as a manager becomes one.",
        ),
        Column(
            "manager_number",
            parse_employee_number,
            "",
            "The manager's employee number. The manager may be on any row.",
            aliases=(
                "manager",
                "manager no",
                "manager id",
                "reports to",
                "reporting to",
                "supervisor",
            ),
        ),
        Column(
            "birthday",
            parse_birthday,
            "03/04/1994",
            "Day first. Colleagues never see the year.",
            aliases=("date of birth", "dob", "birth date", "tarikh lahir"),
        ),
        Column(
            "join_date",
            parse_date,
            "01/02/2023",
            "Pro-rates leave in the first year.",
            aliases=("date joined", "joining date", "start date", "hire date"),
        ),
        Column(
            "phone",
            normalize_phone_number,
            "012-345 6789",
            "Malaysian, unless it starts with a country code.",
            aliases=(
                "phone number",
                "phone no",
                "mobile",
                "mobile no",
                "telefon",
                "hp",
                "hp no",
                "handphone",
                "contact no",
            ),
        ),
        Column(
            "site",
            sites.get_site,
            "",
            "The name of the home site.",
            aliases=("home site", "branch", "cawangan"),
        ),
        Column(
            "weekend_days",
            parse_weekend_days,
            "Sat, Sun",
            "Days that cost no leave, or “none”. A new employee gets Sat, Sun.",
            aliases=("weekend", "rest day", "rest days", "off days"),
        ),
        Column(
            "applies_from",
            parse_effective_date,
            "",
            "The first date of the row's site and weekend days, or “beginning” for all dates. "
            "Without it, a change applies from today.",
        ),
        Column(
            "locale",
            create_choice_parser(Locale, LOCALE_ALIASES),
            "en",
            "en, ms or zh: the language of the app and of e-mails.",
            aliases=("language",),
        ),
    ]
