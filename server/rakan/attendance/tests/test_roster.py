from calendar import FRIDAY, MONDAY
from datetime import time

import pytest
from django.db import IntegrityError

from rakan.accounts.tests.factories import EmployeeFactory
from rakan.attendance.models import Shift
from rakan.attendance.roster import (
    find_shift_conflicts,
    list_future_shifts,
    remove_shifts,
    save_shifts,
)
from rakan.attendance.roster_plans import plan_pattern, plan_week_copy
from rakan.attendance.tests.support import create_events, create_shift, parse_date
from rakan.company.tests.factories import PublicHolidayFactory, SiteFactory
from rakan.core.errors import ConflictError, InvalidInputError
from rakan.core.tests.concurrency import run_concurrently

WEEKDAY_PATTERN = {weekday: [(time(9), time(18))] for weekday in range(MONDAY, FRIDAY + 1)}


@pytest.fixture(autouse=True)
def site(employee, set_time):
    set_time("10 12:00")
    employee.site = SiteFactory()
    employee.save()
    return employee.site


def build_shift(employee, day, times="09:00-18:00"):
    start, end = map(time.fromisoformat, times.split("-"))
    return Shift(employee=employee, date=parse_date(day), start=start, end=end, site=employee.site)


def plan_week(employee, **options):
    return plan_pattern(
        employees=[employee],
        pattern=WEEKDAY_PATTERN,
        start=parse_date(15),
        end=parse_date(21),
        **options,
    )


def list_days_of_month(shifts):
    return [shift.date.day for shift in shifts]


@pytest.mark.parametrize(
    ("day", "times", "expected"),
    [
        (16, "06:00-14:00", []),
        (16, "05:59-14:00", ["shift_overlaps"]),
        (15, "14:00-22:01", ["shift_overlaps"]),
        (14, "23:00-22:30", ["shift_overlaps"]),
        (17, "09:00-09:00", ["shift_times_equal"]),
    ],
)
def test_conflicts_with_a_night_shift_are_found(employee, day, times, expected):
    create_shift(employee, 15, "22:00-06:00")

    conflicts = find_shift_conflicts([build_shift(employee, day, times)])

    assert [conflict.code for conflict in conflicts] == expected


def test_conflict_inside_a_batch_names_the_later_row(employee):
    shifts = [
        build_shift(employee, 15),
        build_shift(employee, 16),
        build_shift(employee, 15, "17:00-20:00"),
    ]

    [conflict] = find_shift_conflicts(shifts)

    assert (conflict.index, conflict.message) == (
        2,
        "Overlaps the shift of 15/03/2027, 09:00 to 18:00",
    )


def test_deactivated_employee_gets_no_future_shift(site):
    [conflict] = find_shift_conflicts(
        [build_shift(EmployeeFactory(site=site, is_active=False), 15)]
    )

    assert conflict.code == "employee_inactive"


def test_database_refuses_overlapping_shifts(employee):
    create_shift(employee, 15, "22:00-06:00")

    with pytest.raises(IntegrityError, match="shifts_do_not_overlap"):
        create_shift(employee, 16, "05:00-13:00")


def test_batch_with_a_conflict_saves_nothing(employee, hr_admin):
    shifts = [build_shift(employee, 15), build_shift(employee, 15)]

    with pytest.raises(ConflictError):
        save_shifts(shifts=shifts, actor=hr_admin, change_reason="Import")

    assert not Shift.objects.exists()


def test_saved_batch_is_audited(employee, hr_admin):
    edited_shift = create_shift(employee, 15)
    edited_shift.end = time(17)

    save_shifts(
        shifts=[edited_shift, build_shift(employee, 16)], actor=hr_admin, change_reason="Import"
    )

    history = Shift.history.filter(history_user=hr_admin, history_change_reason="Import")
    assert sorted(history.values_list("history_type", "end")) == [("+", time(18)), ("~", time(17))]


def test_roster_change_notifies_the_employee_once(employee, hr_admin):
    save_shifts(shifts=plan_week(employee).new_shifts, actor=hr_admin, change_reason="")

    assert employee.notifications.get().body == "Check your schedule from 15 Mar to 19 Mar."


def test_unchanged_shift_notifies_nobody(employee, hr_admin):
    save_shifts(shifts=[create_shift(employee, 15)], actor=hr_admin, change_reason="")

    assert not employee.notifications.exists()


def test_past_shift_notifies_nobody(employee, hr_admin):
    save_shifts(shifts=[build_shift(employee, 9)], actor=hr_admin, change_reason="")

    assert not employee.notifications.exists()


def test_removal_keeps_a_worked_shift(employee, hr_admin):
    for day in (9, 10, 11):
        create_shift(employee, day)
    create_events(employee, "10 09:00")

    removed_count = remove_shifts(
        shifts=Shift.objects.all(), actor=hr_admin, change_reason="Holiday"
    )

    assert (removed_count, list_days_of_month(Shift.objects.all())) == (2, [10])


def test_removal_is_audited(employee, hr_admin):
    create_shift(employee, 15)

    remove_shifts(shifts=Shift.objects.all(), actor=hr_admin, change_reason="Holiday")

    record = Shift.history.get(history_type="-")
    assert (record.history_user, record.history_change_reason) == (hr_admin, "Holiday")


def test_removal_notifies_the_employee(employee, hr_admin):
    create_shift(employee, 15)

    remove_shifts(shifts=Shift.objects.all(), actor=hr_admin, change_reason="Holiday")

    assert employee.notifications.get().body == "Check your schedule for 15 Mar."


def test_future_shifts_start_after_now(employee):
    create_shift(employee, 10, "09:00-13:00")
    evening_shift = create_shift(employee, 10, "17:00-21:00")

    assert list(list_future_shifts(employee)) == [evening_shift]


@pytest.mark.parametrize(
    ("skips_holidays", "expected"), [(True, [15, 16, 18, 19]), (False, [15, 16, 17, 18, 19])]
)
def test_pattern_can_skip_holidays(employee, skips_holidays, expected):
    PublicHolidayFactory(date=parse_date(17))

    assert (
        list_days_of_month(plan_week(employee, skips_holidays=skips_holidays).new_shifts)
        == expected
    )


def test_pattern_starts_on_the_join_date(employee):
    employee.join_date = parse_date(18)

    assert list_days_of_month(plan_week(employee).new_shifts) == [18, 19]


def test_pattern_separates_conflicts_from_shifts_already_rostered(employee, site):
    create_shift(employee, 15, site=site)
    create_shift(employee, 16, "14:00-22:00")

    plan = plan_week(employee)

    assert list_days_of_month(plan.new_shifts) == [17, 18, 19]
    assert (plan.existing_count, list_days_of_month(item.shift for item in plan.conflicts)) == (
        1,
        [16],
    )


def test_pattern_counts_shifts_added_to_an_already_rostered_date(employee):
    create_shift(employee, 15, "22:00-06:00")

    assert plan_week(employee).extra_shift_count == 1


def test_pattern_names_employees_without_a_site(colleague):
    plan = plan_week(colleague)

    assert (plan.new_shifts, plan.employees_without_site) == ([], [colleague])


def test_oversized_pattern_is_refused(employee):
    with pytest.raises(InvalidInputError, match="the limit is 50,000"):
        plan_pattern(
            employees=[employee] * 10_001,
            pattern=WEEKDAY_PATTERN,
            start=parse_date(15),
            end=parse_date(21),
        )


def test_week_is_copied_without_its_excuses(employee):
    create_shift(employee, 9, "22:00-06:00", excuse_reason="Flood")
    create_shift(employee, 15)

    plan = plan_week_copy(
        employees=[employee], source_start=parse_date(8), target_start=parse_date(22), week_count=2
    )

    assert [(shift.date.day, shift.start, shift.excuse_reason) for shift in plan.new_shifts] == [
        (23, time(22), ""),
        (30, time(22), ""),
    ]


@pytest.mark.django_db(transaction=True)
def test_one_of_concurrent_overlapping_shifts_is_saved(employee):
    def try_save_shift():
        try:
            save_shifts(shifts=[build_shift(employee, 15)], actor=None, change_reason="")
        except ConflictError:
            return False
        return True

    assert sum(run_concurrently(*[try_save_shift] * 8)) == 1
