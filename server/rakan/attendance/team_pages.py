"""Reads a team in pages, so that no request computes more than MAX_SCAN_SIZE employees' days."""

from collections import Counter
from datetime import date
from typing import Generic, NamedTuple, TypeVar
from uuid import UUID

from django.db.models import Q, QuerySet

from rakan.accounts.models import Employee
from rakan.accounts.selectors import list_active_employees, search_colleagues
from rakan.attendance.records import EMPLOYEE_FIELDS
from rakan.attendance.team import TeamGroup, TeamMember, TeamState, list_team_members
from rakan.core.errors import InvalidFieldsError
from rakan.core.pagination import PAGE_SIZE

MAX_SMALL_TEAM_SIZE = 50
# A status is not stored, so counting or filtering by it computes the day of each employee scanned.
MAX_SCAN_SIZE = 500

Item = TypeVar("Item")


class Page(NamedTuple, Generic[Item]):
    results: list[Item]
    # The id of the last employee that the page accounts for.
    next_cursor: UUID | None


class TeamCount(NamedTuple):
    group: TeamGroup
    member_count: int


def list_team_employees(
    viewer: Employee, *, dept: str | None = None, search: str = ""
) -> QuerySet[Employee]:
    """Return a manager's direct reports, or everyone else for an admin."""
    employees = (
        search_colleagues(viewer=viewer, search=search)
        if search
        else list_active_employees().exclude(id=viewer.id)
    )
    if dept:
        employees = employees.filter(dept=dept)
    return employees if viewer.is_admin else employees.filter(manager=viewer)


def list_team_departments(viewer: Employee) -> list[str]:
    departments = list_team_employees(viewer).values_list("dept", flat=True)
    return sorted(departments.distinct(), key=str.casefold)


def build_cursor_filter(cursor: UUID) -> Q:
    name = Employee.objects.filter(id=cursor).values_list("name", flat=True).first()
    if name is None:
        raise InvalidFieldsError(cursor="invalid")
    return Q(name__gte=name) & (Q(name__gt=name) | Q(id__gt=cursor))


def fetch_employee_page(
    employees: QuerySet[Employee], *, cursor: UUID | None, size: int
) -> Page[Employee]:
    if cursor:
        employees = employees.filter(build_cursor_filter(cursor))
    employees = employees.only("name", "dept", "photo_id", *EMPLOYEE_FIELDS)
    rows = list(employees.order_by("name", "id")[: size + 1])
    return Page(rows[:size], rows[size - 1].id if len(rows) > size else None)


def load_member_page(
    employees: QuerySet[Employee], *, day: date, cursor: UUID | None
) -> Page[TeamMember]:
    """Return a small team whole, in the order of TeamState, and a larger one in pages by name."""
    size = PAGE_SIZE if cursor else MAX_SMALL_TEAM_SIZE
    rows, next_cursor = fetch_employee_page(employees, cursor=cursor, size=size)
    if next_cursor:
        return Page(list_team_members(rows[:PAGE_SIZE], day=day), rows[PAGE_SIZE - 1].id)
    members = list_team_members(rows, day=day)
    if cursor is None:
        state_order = list(TeamState)
        members.sort(key=lambda member: state_order.index(member.state))
    return Page(members, None)


def scan_members(
    employees: QuerySet[Employee], *, day: date, cursor: UUID | None
) -> Page[TeamMember]:
    rows, next_cursor = fetch_employee_page(employees, cursor=cursor, size=MAX_SCAN_SIZE)
    return Page(list_team_members(rows, day=day), next_cursor)


def load_group_page(
    employees: QuerySet[Employee], *, group: TeamGroup, day: date, cursor: UUID | None
) -> Page[TeamMember]:
    """Return the members of `group` by name. A page can be empty and still have a next cursor."""
    members, next_cursor = scan_members(employees, day=day, cursor=cursor)
    matches = [member for member in members if group in member.groups]
    if len(matches) > PAGE_SIZE:
        return Page(matches[:PAGE_SIZE], matches[PAGE_SIZE - 1].employee.id)
    return Page(matches, next_cursor)


def load_count_page(
    employees: QuerySet[Employee], *, day: date, cursor: UUID | None
) -> Page[TeamCount]:
    """Count one scan's members. The team's counts are the sums over every page."""
    members, next_cursor = scan_members(employees, day=day, cursor=cursor)
    counts = Counter(group for member in members for group in member.groups)
    return Page([TeamCount(group, counts[group]) for group in TeamGroup], next_cursor)
