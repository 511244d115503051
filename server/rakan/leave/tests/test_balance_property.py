"""Random operations against a model that shares no code with the services."""

from dataclasses import dataclass
from datetime import date, timedelta
from uuid import UUID

from django.db import transaction
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from rakan.backoffice.holidays.services import delete_holiday, save_holiday
from rakan.company.tests.factories import PublicHolidayFactory
from rakan.core.errors import DomainError
from rakan.leave.balances import get_balance
from rakan.leave.days import LeavePeriod
from rakan.leave.services import (
    apply_for_leave,
    cancel_approved_leave,
    cancel_pending_leave,
    decide_leave,
)
from rakan.leave.tests.factories import LeaveTypeFactory

YEARS = (2027, 2028)
ENTITLED_DAYS = 6

dates = st.dates(date(2027, 12, 20), date(2028, 1, 10))
indexes = st.integers(0, 20)
applications = st.tuples(
    st.just("apply_for_leave"), dates, st.integers(1, 7), st.sampled_from(["none", "am", "pm"])
)
operations = st.lists(
    st.one_of(
        applications,
        st.tuples(
            st.sampled_from(["approve_request", "reject_request", "cancel_request"]), indexes
        ),
        st.tuples(st.just("add_holiday"), dates),
        st.tuples(st.just("move_holiday"), indexes, dates),
        st.tuples(st.just("remove_holiday"), indexes),
    ),
    min_size=15,
    max_size=25,
)


@dataclass
class ExpectedRequest:
    weights: dict[date, float]
    status: str = "pending"
    id: UUID | None = None


class Scenario:
    def __init__(self, employee, admin, leave_type):
        self.employee, self.admin, self.leave_type = employee, admin, leave_type
        self.requests = []
        self.holidays = []

    def is_working_day(self, day):
        return day.isoweekday() <= 5 and all(holiday.date != day for holiday in self.holidays)

    def count_days(self, requests, year, *statuses):
        return sum(
            weight
            for request in requests
            if request.status in statuses
            for day, weight in request.weights.items()
            if day.year == year and self.is_working_day(day)
        )

    def is_acceptable(self, request):
        costs = {year: self.count_days([request], year, "pending") for year in YEARS}
        open_requests = [item for item in self.requests if item.status in ("pending", "approved")]
        return (
            any(costs.values())
            and all(
                weight == 1 or self.is_working_day(day) for day, weight in request.weights.items()
            )
            and all(item.weights.keys().isdisjoint(request.weights) for item in open_requests)
            and all(
                cost + self.count_days(self.requests, year, "pending", "approved") <= ENTITLED_DAYS
                for year, cost in costs.items()
                if cost
            )
        )

    def apply_for_leave(self, start, date_count, half_day):
        days = [start + timedelta(offset) for offset in range(date_count)]
        halved_day = {"none": None, "pm": days[0], "am": days[-1]}[half_day]
        request = ExpectedRequest({day: 0.5 if day == halved_day else 1 for day in days})
        try:
            stored_request, _ = apply_for_leave(
                actor=self.employee,
                employee_id=self.employee.id,
                leave_type_id=self.leave_type.id,
                period=LeavePeriod(start=start, end=days[-1], half_day=half_day),
            )
        except DomainError:
            assert not self.is_acceptable(request)
        else:
            assert self.is_acceptable(request)
            request.id = stored_request.id
            self.requests.append(request)

    def find_request(self, index, *statuses):
        candidates = [request for request in self.requests if request.status in statuses]
        return candidates[index % len(candidates)] if candidates else None

    def approve_request(self, index):
        if request := self.find_request(index, "pending"):
            decide_leave(actor=self.admin, request_id=request.id, is_approved=True)
            request.status = "approved"

    def reject_request(self, index):
        if request := self.find_request(index, "pending"):
            decide_leave(actor=self.admin, request_id=request.id, is_approved=False, note="No")
            request.status = "rejected"

    def cancel_request(self, index):
        if request := self.find_request(index, "pending", "approved"):
            if request.status == "pending":
                cancel_pending_leave(actor=self.employee, request_id=request.id)
            else:
                cancel_approved_leave(actor=self.admin, request_id=request.id, note="Worked")
            request.status = "cancelled"

    def add_holiday(self, day):
        self.holidays.append(PublicHolidayFactory.build(date=day))
        save_holiday(holiday=self.holidays[-1], sites=[])

    def move_holiday(self, index, day):
        if self.holidays:
            holiday = self.holidays[index % len(self.holidays)]
            holiday.date = day
            save_holiday(holiday=holiday, sites=[])

    def remove_holiday(self, index):
        if self.holidays:
            delete_holiday(holiday=self.holidays.pop(index % len(self.holidays)))

    def assert_balances_match(self):
        for year in YEARS:
            balance = get_balance(employee=self.employee, leave_type=self.leave_type, year=year)
            taken = self.count_days(self.requests, year, "approved")
            pending = self.count_days(self.requests, year, "pending")
            assert (balance.taken, balance.pending, balance.remaining) == (
                taken,
                pending,
                ENTITLED_DAYS - taken - pending,
            )


# The fixtures are only read, and each example rolls its own writes back.
@settings(max_examples=20, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(first_applications=st.lists(applications, min_size=3, max_size=3), steps=operations)
def test_every_balance_equals_an_independent_count(employee, hr_admin, first_applications, steps):
    with transaction.atomic():
        scenario = Scenario(employee, hr_admin, LeaveTypeFactory(annual_days=ENTITLED_DAYS))
        for name, *arguments in first_applications + steps:
            getattr(scenario, name)(*arguments)
            scenario.assert_balances_match()
        transaction.set_rollback(True)
