"""The one calculation behind both the form's preview and the submission."""

from dataclasses import dataclass
from decimal import Decimal

from rakan.accounts.models import Employee
from rakan.accounts.working_days import find_observed_holiday, is_weekend_day, is_working_day
from rakan.approvals.routing import list_approvers
from rakan.company.models import PublicHoliday
from rakan.company.selectors import HolidayCalendar, load_holiday_calendar
from rakan.core.errors import ConflictError, DomainError, InvalidInputError
from rakan.leave.balances import Charge, load_charges
from rakan.leave.days import LeavePeriod, count_days_by_year, format_days, iterate_dates
from rakan.leave.models import MAX_DAY_COUNT, LeaveRequest, LeaveType
from rakan.leave.selectors import list_charged_requests

REFUSAL_CODES = (
    "half_day_not_allowed",
    "half_day_not_working_day",
    "no_working_days",
    "overlaps_request",
    "exceeds_balance",
)


@dataclass(frozen=True, kw_only=True)
class LeavePreview:
    charges: list[Charge]
    skipped_holidays: list[PublicHoliday]
    overlapping_request: LeaveRequest | None
    approvers: list[Employee]
    refusal: DomainError | None

    @property
    def days(self) -> Decimal:
        return sum((charge.days for charge in self.charges), Decimal(0))


def validate_period(period: LeavePeriod) -> None:
    if period.end < period.start:
        raise InvalidInputError("end_before_start", "The end date is before the start date")
    if (period.end - period.start).days >= MAX_DAY_COUNT:
        raise InvalidInputError("range_too_long", f"A request covers at most {MAX_DAY_COUNT} days")


def list_skipped_holidays(
    period: LeavePeriod, *, employee: Employee, leave_type: LeaveType, holidays: HolidayCalendar
) -> list[PublicHoliday]:
    """Return the holidays that lower the cost: one a date, and none on a weekend."""
    if leave_type.counts_calendar_days:
        return []
    return [
        holiday
        for day in iterate_dates(period.start, period.end)
        if not is_weekend_day(day, employee=employee)
        and (holiday := find_observed_holiday(day, employee=employee, holidays=holidays))
    ]


def find_half_day_refusal(
    period: LeavePeriod, *, employee: Employee, leave_type: LeaveType, holidays: HolidayCalendar
) -> DomainError | None:
    if period.halved_date is None:
        return None
    if not leave_type.allow_half_day:
        return InvalidInputError("half_day_not_allowed", f"{leave_type} allows no half days")
    if not is_working_day(period.halved_date, employee=employee, holidays=holidays):
        return InvalidInputError(
            "half_day_not_working_day",
            f"The half day, {period.halved_date:%d/%m/%Y}, is not a working day",
        )
    return None


def find_charge_refusal(
    charges: list[Charge], *, overlapping_request: LeaveRequest | None
) -> DomainError | None:
    if not any(charge.days for charge in charges):
        return InvalidInputError("no_working_days", "The dates include no working day")
    if overlapping_request is not None:
        return ConflictError(
            "overlaps_request",
            f"The dates overlap the request that starts on {overlapping_request.start:%d/%m/%Y}",
        )
    for charge in charges:
        if charge.days and charge.days > charge.balance.remaining:
            return ConflictError(
                "exceeds_balance",
                f"Exceeds balance: {format_days(charge.days)} requested in {charge.balance.year}, "
                f"{format_days(charge.balance.remaining)} left",
            )
    return None


def preview_leave(
    *, employee: Employee, leave_type: LeaveType, period: LeavePeriod
) -> LeavePreview:
    """Raise for a `period` that cannot be counted; return any other refusal in the preview."""
    validate_period(period)
    holidays = load_holiday_calendar(start=period.start, end=period.end)
    days_by_year = count_days_by_year(
        period, employee=employee, leave_type=leave_type, holidays=holidays
    )
    charges = load_charges(days_by_year, employee=employee, leave_type=leave_type)
    overlapping_request = (
        list_charged_requests(start=period.start, end=period.end)
        .filter(employee=employee)
        .select_related("leave_type")
        .order_by("start")
        .first()
    )
    return LeavePreview(
        charges=charges,
        skipped_holidays=list_skipped_holidays(
            period, employee=employee, leave_type=leave_type, holidays=holidays
        ),
        overlapping_request=overlapping_request,
        approvers=list_approvers(owner=employee),
        refusal=find_half_day_refusal(
            period, employee=employee, leave_type=leave_type, holidays=holidays
        )
        or find_charge_refusal(charges, overlapping_request=overlapping_request),
    )
