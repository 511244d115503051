from datetime import date, timedelta

from django import forms
from django.db.models import Q, QuerySet
from django.utils import timezone

from rakan.accounts.models import Employee
from rakan.accounts.selectors import list_active_employees, list_site_employees
from rakan.attendance.admin.fields import ShiftTimesField, WeekField
from rakan.attendance.company_time import get_week_start
from rakan.attendance.roster_plans import RosterPlan, plan_pattern, plan_week_copy
from rakan.company.models import Site
from rakan.core.admin_forms import PageForm, SupportedDateField
from rakan.leave.days import iterate_dates

MONDAY_TO_SUNDAY = timedelta(days=6)
MAX_PERIOD = timedelta(days=366)
WEEKDAY_FIELD_NAMES = ("monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday")


def list_department_choices() -> list[tuple[str, str]]:
    names = list_active_employees().order_by("dept").values_list("dept", flat=True).distinct()
    return [("", "All departments"), *((name, name) for name in names)]


class RosterFilterForm(PageForm):
    """The people and the week that the grid shows and that its actions apply to."""

    search = forms.CharField(required=False, max_length=100, label="Name or number")
    dept = forms.ChoiceField(required=False, label="Department", choices=list_department_choices)
    site = forms.ModelChoiceField(
        Site.objects.all(), required=False, label="Home site", empty_label="All sites"
    )
    week = WeekField(required=False, widget=forms.HiddenInput)
    employee = forms.ModelMultipleChoiceField(
        Employee.objects.all(), required=False, widget=forms.MultipleHiddenInput
    )

    def get_week_start(self) -> date:
        week_start: date | None = self.cleaned_data["week"]
        return week_start or get_week_start(timezone.localdate())

    def list_week_dates(self) -> list[date]:
        week_start = self.get_week_start()
        return list(iterate_dates(week_start, week_start + MONDAY_TO_SUNDAY))

    def get_default_start(self) -> date:
        """Return the first date that a bulk action proposes: today, in the current week.

        Adding a past shift records an absence, and removing one erases an absence.
        """
        today = timezone.localdate()
        return today if today in self.list_week_dates() else self.get_week_start()

    def list_employees(self) -> QuerySet[Employee]:
        """Return the ticked employees, or without any, everyone whom the filters match."""
        data = self.cleaned_data
        employees = list_active_employees().order_by("name", "id")
        if data["employee"]:
            return employees.filter(id__in=data["employee"])
        if data["dept"]:
            employees = employees.filter(dept=data["dept"])
        if site := data["site"]:
            employees &= list_site_employees(site_ids=[site.id], dates=self.list_week_dates())
        return employees.filter(
            Q(name__icontains=data["search"]) | Q(employee_number=data["search"])
        )


class PeriodForm(PageForm):
    start = SupportedDateField(label="From")
    end = SupportedDateField(label="To")

    def clean_end(self) -> date:
        end: date = self.cleaned_data["end"]
        start = self.cleaned_data.get("start", end)
        if end < start:
            raise forms.ValidationError("The last date is before the first.")
        if end - start >= MAX_PERIOD:
            raise forms.ValidationError("Choose a period of at most one year.")
        return end


def create_holiday_field() -> forms.BooleanField:
    return forms.BooleanField(required=False, initial=True, label="Skip public holidays")


class PatternForm(PeriodForm):
    monday = ShiftTimesField(initial="09:00-18:00")
    tuesday = ShiftTimesField(initial="09:00-18:00")
    wednesday = ShiftTimesField(initial="09:00-18:00")
    thursday = ShiftTimesField(initial="09:00-18:00")
    friday = ShiftTimesField(initial="09:00-18:00")
    saturday = ShiftTimesField()
    sunday = ShiftTimesField()
    site = forms.ModelChoiceField(
        Site.objects.all(), required=False, empty_label="Each person's home site"
    )
    skips_holidays = create_holiday_field()

    def list_weekday_fields(self) -> list[forms.BoundField]:
        return [self[name] for name in WEEKDAY_FIELD_NAMES]

    def clean(self) -> None:
        if not self.errors and not any(self.cleaned_data[name] for name in WEEKDAY_FIELD_NAMES):
            raise forms.ValidationError("Enter the times of at least one day.")

    def create_plan(self, employees: list[Employee]) -> RosterPlan:
        data = self.cleaned_data
        return plan_pattern(
            employees=employees,
            pattern={weekday: data[name] for weekday, name in enumerate(WEEKDAY_FIELD_NAMES)},
            start=data["start"],
            end=data["end"],
            site_id=data["site"].id if data["site"] else None,
            skips_holidays=data["skips_holidays"],
        )


class WeekCopyForm(PageForm):
    source_start = WeekField(label="Copy the week of")
    start = WeekField(label="To the week of", help_text="Any date stands for its Monday to Sunday.")
    week_count = forms.IntegerField(
        label="Number of weeks to fill", min_value=1, max_value=52, initial=1
    )
    skips_holidays = create_holiday_field()

    def create_plan(self, employees: list[Employee]) -> RosterPlan:
        data = self.cleaned_data
        return plan_week_copy(
            employees=employees,
            source_start=data["source_start"],
            target_start=data["start"],
            week_count=data["week_count"],
            skips_holidays=data["skips_holidays"],
        )
