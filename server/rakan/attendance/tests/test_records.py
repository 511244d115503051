import random
from datetime import time, timedelta

import pytest

from rakan.attendance.days import compute_day, compute_days
from rakan.attendance.models import Shift
from rakan.attendance.records import load_employee_records
from rakan.attendance.roster import find_shift_conflicts
from rakan.attendance.tests.factories import AttendanceCorrectionFactory, ClockEventFactory
from rakan.attendance.tests.support import parse_date, parse_instant
from rakan.company.tests.factories import SiteFactory

FIRST_DATE, LAST_DATE = parse_date(1), parse_date(14)
NOW = parse_instant("15 12:00")


def create_random_history(employee, generator):
    def choose_instant():
        return parse_instant("1 00:00") + timedelta(minutes=generator.randrange(14 * 24 * 60))

    site = SiteFactory()
    shifts = [
        Shift(
            employee=employee,
            site=site,
            date=parse_date(generator.randint(1, 14)),
            start=time(start_hour := generator.randrange(24)),
            end=time((start_hour + generator.randint(3, 12)) % 24),
        )
        for _ in range(25)
    ]
    conflicting_shifts = {conflict.shift for conflict in find_shift_conflicts(shifts)}
    Shift.objects.bulk_create(shift for shift in shifts if shift not in conflicting_shifts)
    for at in sorted(choose_instant() for _ in range(41)):
        ClockEventFactory(employee=employee, at=at)
    for _ in range(4):
        AttendanceCorrectionFactory(employee=employee, start_at=choose_instant(), status="approved")


def summarize_totals(day):
    return day.status, day.worked_minutes, day.late_minutes, day.left_early_minutes


@pytest.mark.parametrize("seed", range(10))
def test_day_is_the_same_whether_loaded_alone_or_with_its_month(employee, seed):
    create_random_history(employee, random.Random(seed))
    month_records = load_employee_records(
        employee, start=parse_date("2027-02-20"), end=parse_date(31)
    )

    for expected in compute_days(month_records, start=FIRST_DATE, end=LAST_DATE, now=NOW):
        day_records = load_employee_records(employee, start=expected.date, end=expected.date)
        actual = compute_day(day_records, day=expected.date, now=NOW)
        assert summarize_totals(actual) == summarize_totals(expected)
