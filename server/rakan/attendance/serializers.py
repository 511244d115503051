from datetime import timedelta
from typing import Any

from rest_framework import serializers

from rakan.accounts.serializers import ColleagueSerializer
from rakan.attendance.days import DayStatus
from rakan.attendance.models import ClockFlag, ClockSource, ClockType, CorrectionStatus
from rakan.attendance.team import TeamGroup, TeamState
from rakan.core.errors import InvalidFieldsError
from rakan.core.pagination import PageQuerySerializer
from rakan.core.serializers import (
    CalendarDateField,
    InstantField,
    LocalizedTextSerializer,
    Serializer,
)

MAX_DATE_RANGE = timedelta(days=366)
MAX_ACCURACY_M = 40_000_000


class DayQuerySerializer(Serializer):
    date = CalendarDateField(required=False, help_text="Today by default.")


class EmployeeDayQuerySerializer(DayQuerySerializer):
    employee_id = serializers.UUIDField(required=False)


class DateRangeQuerySerializer(Serializer):
    start = CalendarDateField()
    end = CalendarDateField()
    employee_id = serializers.UUIDField(required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["end"] < attrs["start"]:
            raise InvalidFieldsError(end="end_before_start")
        if attrs["end"] - attrs["start"] >= MAX_DATE_RANGE:
            raise InvalidFieldsError(end="range_too_long")
        return attrs


class FlaggedEventQuerySerializer(PageQuerySerializer):
    scope = serializers.ChoiceField(["routed", "all"], default="routed")


class ShiftSiteSerializer(Serializer):
    id = serializers.UUIDField()
    name = serializers.CharField()


class ShiftSerializer(Serializer):
    id = serializers.UUIDField()
    date = serializers.DateField()
    start = serializers.TimeField()
    end = serializers.TimeField()
    start_at = serializers.DateTimeField()
    end_at = serializers.DateTimeField()
    expected_start_at = serializers.DateTimeField(
        allow_null=True, help_text="Null when leave or HR excuses the whole shift."
    )
    match_from = serializers.DateTimeField()
    stale_at = serializers.DateTimeField()
    site = ShiftSiteSerializer()


class EmployeeShiftSerializer(ShiftSerializer):
    employee_id = serializers.UUIDField()
    site_id = serializers.UUIDField(source="site.id")
    excuse_reason = serializers.CharField(help_text="Empty unless HR excused the shift.")


class ClockSourceSerializer(Serializer):
    # As a class attribute, `source` would shadow `Field.source`.
    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        return {**super().get_fields(), "source": serializers.ChoiceField(ClockSource.choices)}


class ClockEventCreateSerializer(ClockSourceSerializer):
    id = serializers.UUIDField(required=False)
    type = serializers.ChoiceField(ClockType.choices)
    at = InstantField()
    lat = serializers.FloatField(min_value=-90, max_value=90)
    lng = serializers.FloatField(min_value=-180, max_value=180)
    accuracy_m = serializers.FloatField(min_value=0, max_value=MAX_ACCURACY_M)
    sent_at = InstantField(required=False)
    is_mocked = serializers.BooleanField(required=False)
    close_stale_work_session = serializers.BooleanField(required=False)


class StoredClockEventSerializer(ClockSourceSerializer):
    id = serializers.UUIDField()
    employee_id = serializers.UUIDField()
    type = serializers.ChoiceField(ClockType.choices)
    at = serializers.DateTimeField()
    received_at = serializers.DateTimeField(source="created_at")
    lat = serializers.FloatField(allow_null=True)
    lng = serializers.FloatField(allow_null=True)
    accuracy_m = serializers.FloatField(allow_null=True)
    site_id = serializers.UUIDField(allow_null=True)
    distance_m = serializers.IntegerField(allow_null=True)
    within_geofence = serializers.BooleanField()
    flags = serializers.ListField(child=serializers.ChoiceField(ClockFlag.choices))
    needs_review = serializers.BooleanField()
    reviewed_at = serializers.DateTimeField(allow_null=True)


class FlaggedClockEventSerializer(StoredClockEventSerializer):
    site_name = serializers.CharField(source="site.name", allow_null=True)
    employee = ColleagueSerializer()


class ClockEventSerializer(StoredClockEventSerializer):
    site_name = serializers.CharField(allow_null=True)
    date = serializers.DateField(help_text="The business date of the event's work session.")
    late_minutes = serializers.IntegerField()
    is_replaced = serializers.BooleanField(help_text="An approved correction counts instead.")


class ClockEventDetailSerializer(ClockEventSerializer):
    employee = ColleagueSerializer()
    reviewed_by = ColleagueSerializer(allow_null=True)
    can_review = serializers.BooleanField()


class DayLeaveSerializer(Serializer):
    type_names = LocalizedTextSerializer()
    portion = serializers.ChoiceField(["full", "am", "pm"])
    last_date = serializers.DateField()


class DayTotalsSerializer(Serializer):
    date = serializers.DateField()
    status = serializers.ChoiceField(DayStatus.choices)
    worked_minutes = serializers.IntegerField(help_text="Excludes an open work session.")
    late_minutes = serializers.IntegerField()
    first_in_at = serializers.DateTimeField(allow_null=True)
    last_out_at = serializers.DateTimeField(
        allow_null=True, help_text="Null while the last work session is open or stale."
    )


class AttendanceDaySerializer(DayTotalsSerializer):
    scheduled_minutes = serializers.IntegerField()
    expected_start_at = serializers.DateTimeField(allow_null=True)
    leave = DayLeaveSerializer(allow_null=True)
    holiday_names = LocalizedTextSerializer(allow_null=True)


class WorkSessionSerializer(Serializer):
    start_at = serializers.DateTimeField(source="period.start_at")
    end_at = serializers.DateTimeField(source="counted_end_at", allow_null=True)
    suggested_end_at = serializers.DateTimeField(allow_null=True)
    is_stale = serializers.BooleanField()
    is_correction = serializers.BooleanField(source="period.is_correction")


class CorrectionPeriodSerializer(Serializer):
    start_at = InstantField()
    end_at = InstantField()


class CorrectionCreateSerializer(CorrectionPeriodSerializer):
    id = serializers.UUIDField(required=False, source="correction_id")
    reason = serializers.CharField(max_length=500)


class CorrectionSerializer(Serializer):
    id = serializers.UUIDField()
    employee = ColleagueSerializer()
    date = serializers.DateField()
    start_at = serializers.DateTimeField()
    end_at = serializers.DateTimeField()
    reason = serializers.CharField()
    status = serializers.ChoiceField(CorrectionStatus.choices)
    created_at = serializers.DateTimeField()
    decided_at = serializers.DateTimeField(allow_null=True)
    decision_note = serializers.CharField()


class CorrectionPreviewSerializer(Serializer):
    before = DayTotalsSerializer()
    after = DayTotalsSerializer()
    recorded_work_sessions = WorkSessionSerializer(many=True)
    corrected_work_sessions = WorkSessionSerializer(many=True)
    approvers = ColleagueSerializer(many=True, help_text="Empty when no approver is set.")


class CorrectionDetailSerializer(CorrectionSerializer, CorrectionPreviewSerializer):
    shifts = ShiftSerializer(many=True)
    filed_by = ColleagueSerializer(allow_null=True)
    decided_by = ColleagueSerializer(allow_null=True)
    can_decide = serializers.BooleanField()
    can_cancel = serializers.BooleanField()


class DailyLogSerializer(Serializer):
    employee = ColleagueSerializer()
    day = AttendanceDaySerializer()
    shifts = EmployeeShiftSerializer(many=True)
    work_sessions = WorkSessionSerializer(many=True)
    clock_events = ClockEventSerializer(many=True)
    corrections = CorrectionSerializer(many=True)


class TeamQuerySerializer(DayQuerySerializer):
    dept = serializers.CharField(required=False, max_length=80)
    cursor = serializers.UUIDField(required=False)


class TeamMemberQuerySerializer(TeamQuerySerializer):
    search = serializers.CharField(default="", allow_blank=True, max_length=100)
    group = serializers.ChoiceField(TeamGroup.choices, required=False)


class TeamMemberSerializer(Serializer):
    id = serializers.UUIDField(source="employee.id")
    employee = ColleagueSerializer()
    state = serializers.ChoiceField(TeamState.choices)
    groups = serializers.ListField(child=serializers.ChoiceField(TeamGroup.choices))
    is_clocked_in = serializers.BooleanField()
    day = AttendanceDaySerializer()


class TeamCountSerializer(Serializer):
    group = serializers.ChoiceField(TeamGroup.choices)
    member_count = serializers.IntegerField()
