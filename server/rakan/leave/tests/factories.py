from datetime import date
from decimal import Decimal

import factory
from django.utils import timezone

from rakan.accounts.tests.factories import EmployeeFactory
from rakan.company.selectors import load_holiday_calendar
from rakan.leave.days import LeavePeriod, count_days_by_year, set_request_days
from rakan.leave.models import LeaveBalance, LeaveRequest, LeaveStatus, LeaveType


class LeaveTypeFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = LeaveType

    name_en = factory.Sequence(lambda index: f"Leave type {index}")
    annual_days = Decimal(14)
    allow_half_day = True
    position = 100


class LeaveBalanceFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = LeaveBalance

    employee = factory.SubFactory(EmployeeFactory)
    leave_type = factory.SubFactory(LeaveTypeFactory)
    year = 2027
    entitled = Decimal(14)


class LeaveRequestFactory(factory.django.DjangoModelFactory):
    """A pending request. Its days are counted from its dates, without any validation."""

    class Meta:
        model = LeaveRequest

    employee = factory.SubFactory(EmployeeFactory)
    leave_type = factory.SubFactory(LeaveTypeFactory)
    start = date(2027, 3, 22)
    end = factory.SelfAttribute("start")

    @classmethod
    def _create(cls, model_class, **attributes):
        leave_request = model_class(**attributes)
        days_by_year = count_days_by_year(
            LeavePeriod.from_request(leave_request),
            employee=leave_request.employee,
            leave_type=leave_request.leave_type,
            holidays=load_holiday_calendar(start=leave_request.start, end=leave_request.end),
        )
        set_request_days(leave_request, days_by_year)
        leave_request.save()
        return leave_request


class ApprovedLeaveRequestFactory(LeaveRequestFactory):
    status = LeaveStatus.APPROVED
    decided_by = factory.SelfAttribute("employee.manager")
    decided_at = factory.LazyFunction(timezone.now)
