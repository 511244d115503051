from datetime import timedelta

from django.contrib.postgres.constraints import ExclusionConstraint
from django.contrib.postgres.fields import ArrayField, DateTimeRangeField, RangeOperators
from django.db import models
from django.db.models import F, Func, Q
from django.db.models.functions import Cast
from django.db.models.lookups import Exact, LessThan
from simple_history.models import HistoricalRecords

from rakan.accounts.models import Employee
from rakan.company.models import Site
from rakan.core.models import Record

MAX_CORRECTION_DURATION = timedelta(hours=24)


def build_local_timestamp(*terms: str | models.Expression) -> Func:
    # Expressions compare by keyword order, and a migration lists keywords alphabetically.
    return Func(
        *terms, arg_joiner=" + ", template="(%(expressions)s)", output_field=models.DateTimeField()
    )


# A shift's local times as a range. An `end` before `start` adds one day.
SHIFT_PERIOD = Func(
    build_local_timestamp("date", "start"),
    build_local_timestamp(
        "date", Cast(LessThan(F("end"), F("start")), models.IntegerField()), "end"
    ),
    function="TSRANGE",
    output_field=DateTimeRangeField(),
)


class Shift(Record):
    employee = models.ForeignKey(Employee, models.PROTECT, related_name="shifts", db_index=False)
    date = models.DateField(db_index=True)
    start = models.TimeField()
    end = models.TimeField(help_text="An end before the start is on the next day.")
    site = models.ForeignKey(Site, models.PROTECT, related_name="shifts")
    # Blank unless HR excused the shift.
    excuse_reason = models.CharField("excused because", max_length=200, blank=True)
    history = HistoricalRecords()

    class Meta:
        indexes = (models.Index(fields=("employee", "date"), name="shift_employee_date"),)
        constraints = (
            models.CheckConstraint(
                condition=~Q(start=F("end")),
                name="shift_times_differ",
                violation_error_message="The start and end are the same time.",
            ),
            ExclusionConstraint(
                name="shifts_do_not_overlap",
                violation_error_message="This overlaps another shift of the employee.",
                expressions=[
                    (SHIFT_PERIOD, RangeOperators.OVERLAPS),
                    ("employee", RangeOperators.EQUAL),
                ],
            ),
        )

    def __str__(self) -> str:
        return f"{self.employee}: {self.date:%d/%m/%Y} {self.start:%H:%M} to {self.end:%H:%M}"


class ClockType(models.TextChoices):
    IN = "in", "Clock in"
    OUT = "out", "Clock out"


class ClockSource(models.TextChoices):
    ONLINE = "online"
    QUEUED = "queued", "Recorded offline"


class ClockFlag(models.TextChoices):
    OUTSIDE_GEOFENCE = "outside_geofence", "Outside work area"
    LOW_ACCURACY = "low_accuracy", "Imprecise location"
    MOCK_LOCATION = "mock_location", "Simulated location"
    CLOCK_SKEW = "clock_skew", "Phone time wrong"
    UNSCHEDULED = "unscheduled", "No shift"
    AUTO_CLOSED = "auto_closed", "Closed automatically"


class ClockEvent(Record):
    """What the phone recorded. Only the review fields change; `created_at` is the arrival time."""

    employee = models.ForeignKey(
        Employee, models.PROTECT, related_name="clock_events", db_index=False
    )
    # The employee's events are numbered from 1 in order of acceptance.
    sequence = models.PositiveIntegerField()
    type = models.CharField(max_length=3, choices=ClockType)
    at = models.DateTimeField("time")
    # The `at` of the "in", on both events, so that a range query returns whole work sessions.
    work_session_start_at = models.DateTimeField()
    # The position is null on an `auto_closed` event.
    lat = models.FloatField("latitude", null=True)
    lng = models.FloatField("longitude", null=True)
    accuracy_m = models.FloatField("accuracy in metres", null=True)
    site = models.ForeignKey(Site, models.PROTECT, null=True, related_name="clock_events")
    distance_m = models.PositiveIntegerField("distance in metres", null=True)
    within_geofence = models.BooleanField("inside work area")
    source = models.CharField(max_length=6, choices=ClockSource)
    flags = ArrayField(models.CharField(max_length=16, choices=ClockFlag), default=list)
    needs_review = models.BooleanField(default=False)
    reviewed_by = models.ForeignKey(
        Employee, models.PROTECT, null=True, related_name="+", db_index=False
    )
    reviewed_at = models.DateTimeField(null=True)

    class Meta:
        indexes = (
            models.Index(
                fields=("employee", "work_session_start_at"), name="clock_event_work_session"
            ),
            models.Index(fields=("at",), name="clock_event_at"),
            models.Index(
                fields=("employee",), condition=Q(needs_review=True), name="clock_event_unreviewed"
            ),
        )
        constraints = (
            models.UniqueConstraint(fields=("employee", "sequence"), name="unique_clock_sequence"),
            models.CheckConstraint(
                condition=Q(Exact(F("sequence") % 2, 1), type=ClockType.IN)
                | Q(Exact(F("sequence") % 2, 0), type=ClockType.OUT),
                name="clock_events_alternate",
            ),
            models.CheckConstraint(
                condition=Q(at__gte=F("work_session_start_at")), name="clock_out_follows_clock_in"
            ),
        )

    def __str__(self) -> str:
        return f"{self.employee}: {self.get_type_display()}"


class CorrectionStatus(models.TextChoices):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"
    CANCELLED = "cancelled"


class AttendanceCorrection(Record):
    employee = models.ForeignKey(
        Employee, models.PROTECT, related_name="attendance_corrections", db_index=False
    )
    # The business date under the roster at filing, and again at approval.
    date = models.DateField()
    start_at = models.DateTimeField("start")
    end_at = models.DateTimeField("end")
    reason = models.CharField(max_length=500)
    status = models.CharField(
        max_length=9, choices=CorrectionStatus, default=CorrectionStatus.PENDING
    )
    # Null when the employee filed it in person.
    filed_by = models.ForeignKey(Employee, models.PROTECT, null=True, blank=True, related_name="+")
    decided_by = models.ForeignKey(
        Employee, models.PROTECT, null=True, blank=True, related_name="+"
    )
    # Also set by a cancellation.
    decided_at = models.DateTimeField(null=True, blank=True, db_index=True)
    decision_note = models.CharField(max_length=500, blank=True)

    class Meta:
        verbose_name = "correction"
        indexes = (
            models.Index(fields=("employee", "start_at"), name="correction_employee_start"),
            models.Index(
                fields=("created_at",),
                condition=Q(status=CorrectionStatus.PENDING),
                name="correction_pending",
            ),
            models.Index(
                fields=("employee",),
                condition=Q(status=CorrectionStatus.PENDING),
                name="correction_owner_pending",
            ),
        )
        constraints = (
            models.CheckConstraint(
                condition=Q(
                    end_at__gt=F("start_at"), end_at__lte=F("start_at") + MAX_CORRECTION_DURATION
                ),
                name="correction_duration_in_range",
            ),
            models.CheckConstraint(
                condition=~Q(decided_by=F("employee")), name="correction_not_decided_by_owner"
            ),
            ExclusionConstraint(
                name="pending_corrections_do_not_overlap",
                expressions=[
                    (
                        Func(
                            "start_at",
                            "end_at",
                            function="TSTZRANGE",
                            output_field=DateTimeRangeField(),
                        ),
                        RangeOperators.OVERLAPS,
                    ),
                    ("employee", RangeOperators.EQUAL),
                ],
                condition=Q(status=CorrectionStatus.PENDING),
            ),
        )

    def __str__(self) -> str:
        return f"{self.employee}: correction for {self.date:%d/%m/%Y}"
