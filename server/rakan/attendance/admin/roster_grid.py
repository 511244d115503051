"""The rows and cells of the roster's week grid, ready for the template."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from django.urls import reverse

from rakan.accounts.models import Employee
from rakan.attendance.admin.formatting import format_duration
from rakan.attendance.admin.shifts import ROSTER_PARAMETER
from rakan.attendance.days import AttendanceDay, DayStatus
from rakan.attendance.records import iterate_employee_days
from rakan.attendance.schedule import ScheduledShift


@dataclass(frozen=True, kw_only=True)
class ShiftLink:
    shift: ScheduledShift
    url: str
    css_class: str
    notes: list[str]


@dataclass(frozen=True, kw_only=True)
class RosterCell:
    day: AttendanceDay
    shift_links: list[ShiftLink]
    add_url: str


@dataclass(frozen=True, kw_only=True)
class RosterRow:
    employee: Employee
    week_duration: str
    cells: list[RosterCell]


def get_shift_style(shift: ScheduledShift, day: AttendanceDay) -> tuple[str, list[str]]:
    """Return the CSS class and the status notes of `shift`."""
    if shift.expected_start_at is None:
        return "roster-not-due", ["Excused"] if shift.is_excused else []
    if day.status == DayStatus.ABSENT:
        return "rk-danger", ["Absent"]
    return "rk-accent" if shift.end > shift.start else "roster-night", []


def build_shift_link(
    shift: ScheduledShift, *, day: AttendanceDay, home_site_id: UUID | None, roster_query: str
) -> ShiftLink:
    css_class, status_notes = get_shift_style(shift, day)
    site_notes = [] if shift.site.id == home_site_id else [shift.site.name]
    url = reverse(
        "admin:attendance_shift_change", args=[shift.id], query={ROSTER_PARAMETER: roster_query}
    )
    return ShiftLink(shift=shift, url=url, css_class=css_class, notes=[*site_notes, *status_notes])


def build_cell(day: AttendanceDay, *, employee: Employee, roster_query: str) -> RosterCell:
    home_site_id = employee.get_placement(day.date).site_id
    add_query = {
        "employee": employee.id,
        "date": f"{day.date:%d/%m/%Y}",
        "site": home_site_id or "",
        ROSTER_PARAMETER: roster_query,
    }
    return RosterCell(
        day=day,
        shift_links=[
            build_shift_link(shift, day=day, home_site_id=home_site_id, roster_query=roster_query)
            for shift in day.shifts
        ],
        add_url=reverse("admin:attendance_shift_add", query=add_query),
    )


def load_roster_rows(
    employees: Sequence[Employee], *, start: date, end: date, roster_query: str
) -> list[RosterRow]:
    """`roster_query` is the query string to which the shift form returns after saving."""
    return [
        RosterRow(
            employee=employee,
            week_duration=format_duration(sum(day.scheduled_minutes for day in days)),
            cells=[build_cell(day, employee=employee, roster_query=roster_query) for day in days],
        )
        for employee, days in iterate_employee_days(employees, start=start, end=end)
    ]
