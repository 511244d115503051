from decimal import Decimal
from typing import Any

from django.contrib.postgres.constraints import ExclusionConstraint
from django.contrib.postgres.fields import DateRangeField, RangeBoundary, RangeOperators
from django.core.exceptions import ValidationError
from django.db import models
from django.db.models import F, Func, Q
from django.db.models.functions import Lower
from simple_history.models import HistoricalRecords

from rakan.accounts.models import Employee
from rakan.core.models import Record, TranslatedName
from rakan.media.models import MediaFile

HALF_DAY = Decimal("0.5")
# Also the longest request, so that a request is charged to at most two years.
MAX_DAY_COUNT = 366


def validate_day_count(value: Decimal) -> None:
    if not 0 <= value <= MAX_DAY_COUNT or value % HALF_DAY:
        raise ValidationError(
            f"Enter whole or half days from 0 to {MAX_DAY_COUNT}.", code="invalid_day_count"
        )


DAY_COUNT_OPTIONS: dict[str, Any] = {
    "max_digits": 4,
    "decimal_places": 1,
    "validators": [validate_day_count],
}


class LeaveType(Record, TranslatedName):
    annual_days = models.DecimalField(
        "days a year",
        help_text="Applies to employees who have no entitlement of their own. "
        "A change applies from this year on.",
        **DAY_COUNT_OPTIONS,
    )
    is_prorated = models.BooleanField("pro-rated for joiners", default=False)
    allow_half_day = models.BooleanField("half days allowed", default=False)
    needs_attachment = models.BooleanField("attachment required", default=False)
    counts_calendar_days = models.BooleanField(
        "counts calendar days",
        default=False,
        help_text="Weekends and public holidays inside a request are charged too.",
    )
    carry_forward_cap = models.DecimalField(
        "most days to carry forward", default=0, **DAY_COUNT_OPTIONS
    )
    position = models.PositiveSmallIntegerField(
        default=0, help_text="The app shows the first four types without a further tap."
    )
    is_active = models.BooleanField("offered to staff", default=True)
    history = HistoricalRecords()

    class Meta:
        ordering = ("position", "name_en")
        constraints = (
            models.UniqueConstraint(
                Lower("name_en"),
                name="unique_leave_type_name",
                violation_error_message="A leave type with this name already exists.",
            ),
        )


class PastEntitlement(models.Model):
    """What a type granted up to `last_year`, back to the previous row's. Written when HR edits it."""

    leave_type = models.ForeignKey(
        LeaveType, models.CASCADE, related_name="past_entitlements", db_index=False
    )
    last_year = models.PositiveSmallIntegerField()
    annual_days = models.DecimalField(**DAY_COUNT_OPTIONS)
    is_prorated = models.BooleanField()

    class Meta:
        constraints = (
            models.UniqueConstraint(
                fields=("leave_type", "last_year"), name="unique_past_entitlement"
            ),
        )

    def __str__(self) -> str:
        return f"{self.leave_type} until {self.last_year}"


class LeaveBalance(Record):
    """The figures that HR set for one employee, type and year. balances.py derives the rest."""

    employee = models.ForeignKey(
        Employee, models.PROTECT, related_name="leave_balances", db_index=False
    )
    leave_type = models.ForeignKey(LeaveType, models.PROTECT, related_name="balances")
    year = models.PositiveSmallIntegerField()
    # Null inherits the entitlement of an earlier year or of the type.
    entitled = models.DecimalField("entitlement", null=True, blank=True, **DAY_COUNT_OPTIONS)
    opening_taken = models.DecimalField("taken outside Rakan", default=0, **DAY_COUNT_OPTIONS)
    # The same figure is subtracted from the year before.
    carried_in = models.DecimalField("carried forward", default=0, **DAY_COUNT_OPTIONS)
    history = HistoricalRecords()

    class Meta:
        constraints = (
            models.UniqueConstraint(
                fields=("employee", "leave_type", "year"), name="unique_leave_balance"
            ),
            models.CheckConstraint(
                condition=Q(entitled__gte=0, opening_taken__gte=0, carried_in__gte=0),
                name="leave_balance_not_negative",
            ),
        )

    def __str__(self) -> str:
        return f"{self.employee}: {self.leave_type} {self.year}"


class HalfDay(models.TextChoices):
    NONE = "none", "No half day"
    AM = "am", "Morning of the last date"
    PM = "pm", "Afternoon of the first date"


class LeaveStatus(models.TextChoices):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"
    CANCELLED = "cancelled"


CHARGED_STATUSES = (LeaveStatus.PENDING, LeaveStatus.APPROVED)


class LeaveRequest(Record):
    employee = models.ForeignKey(
        Employee, models.PROTECT, related_name="leave_requests", db_index=False
    )
    leave_type = models.ForeignKey(LeaveType, models.PROTECT, related_name="requests")
    start = models.DateField()
    end = models.DateField()
    half_day = models.CharField(max_length=4, choices=HalfDay, default=HalfDay.NONE)
    days = models.DecimalField(**DAY_COUNT_OPTIONS)
    # The part of `days` that falls in the year after the year of `start`.
    next_year_days = models.DecimalField(default=0, **DAY_COUNT_OPTIONS)
    reason = models.CharField(max_length=500, blank=True)
    attachment = models.ForeignKey(
        MediaFile, models.PROTECT, null=True, blank=True, related_name="leave_requests"
    )
    status = models.CharField(max_length=9, choices=LeaveStatus, default=LeaveStatus.PENDING)
    # Null when the employee applied in person.
    filed_by = models.ForeignKey(Employee, models.PROTECT, null=True, blank=True, related_name="+")
    decided_by = models.ForeignKey(
        Employee, models.PROTECT, null=True, blank=True, related_name="+"
    )
    decided_at = models.DateTimeField(null=True, blank=True)
    decision_note = models.CharField(max_length=500, blank=True)
    cancelled_by = models.ForeignKey(
        Employee, models.PROTECT, null=True, blank=True, related_name="+"
    )
    cancelled_at = models.DateTimeField(null=True, blank=True)
    cancellation_note = models.CharField(max_length=500, blank=True)

    class Meta:
        indexes = (
            models.Index(fields=("employee", "end"), name="leave_request_employee_end"),
            models.Index(fields=("end",), name="leave_request_end"),
            models.Index(fields=("decided_at",), name="leave_request_decided_at"),
            models.Index(
                fields=("created_at",),
                condition=Q(status=LeaveStatus.PENDING),
                name="leave_request_pending",
            ),
            models.Index(
                fields=("employee",),
                condition=Q(status=LeaveStatus.PENDING),
                name="leave_request_owner_pending",
            ),
        )
        constraints = (
            models.CheckConstraint(condition=Q(end__gte=F("start")), name="leave_dates_in_order"),
            models.CheckConstraint(
                condition=Q(next_year_days__gte=0, days__gte=F("next_year_days")),
                name="leave_days_not_negative",
            ),
            models.CheckConstraint(
                condition=~Q(decided_by=F("employee")), name="leave_not_decided_by_owner"
            ),
            ExclusionConstraint(
                name="leave_requests_do_not_overlap",
                expressions=[
                    ("employee", RangeOperators.EQUAL),
                    (
                        Func(
                            "start",
                            "end",
                            RangeBoundary(inclusive_upper=True),
                            function="DATERANGE",
                            output_field=DateRangeField(),
                        ),
                        RangeOperators.OVERLAPS,
                    ),
                ],
                condition=Q(status__in=CHARGED_STATUSES),
            ),
        )

    def __str__(self) -> str:
        return f"{self.employee}: {self.leave_type} from {self.start:%d/%m/%Y}"
