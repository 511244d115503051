from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from rakan.accounts.authentication import get_employee
from rakan.accounts.serializers import ColleagueSerializer
from rakan.approvals.routing import can_decide, list_approvers
from rakan.core.serializers import (
    SUPPORTED_YEARS,
    CalendarDateField,
    LocalizedTextSerializer,
    Serializer,
)
from rakan.leave.balances import load_charges
from rakan.leave.days import get_request_days
from rakan.leave.models import HalfDay, LeaveRequest, LeaveStatus
from rakan.leave.preview import REFUSAL_CODES
from rakan.leave.selectors import list_team_absences
from rakan.media.serializers import MediaFileSerializer, MediaUrlField


class LeaveTypeSerializer(Serializer):
    id = serializers.UUIDField()
    name = serializers.CharField(source="name_en")
    names = LocalizedTextSerializer()
    position = serializers.IntegerField()
    annual_days = serializers.FloatField()
    allow_half_day = serializers.BooleanField()
    needs_attachment = serializers.BooleanField()
    counts_calendar_days = serializers.BooleanField()


class LeaveBalanceQuerySerializer(Serializer):
    year = serializers.IntegerField(
        required=False, min_value=SUPPORTED_YEARS[0], max_value=SUPPORTED_YEARS[-1]
    )


class LeaveBalanceSerializer(Serializer):
    employee_id = serializers.UUIDField(source="employee.id")
    leave_type_id = serializers.UUIDField(source="leave_type.id")
    leave_type = LeaveTypeSerializer()
    year = serializers.IntegerField()
    entitled = serializers.FloatField(help_text="Includes `carriedIn` and excludes `carriedOut`.")
    carried_in = serializers.FloatField()
    carried_out = serializers.FloatField()
    taken = serializers.FloatField()
    pending = serializers.FloatField()
    remaining = serializers.FloatField()


class LeaveChargeSerializer(Serializer):
    days = serializers.FloatField()
    balance = LeaveBalanceSerializer()


class LeavePeriodSerializer(Serializer):
    start = serializers.DateField()
    end = serializers.DateField()
    half_day = serializers.ChoiceField(HalfDay.choices)
    status = serializers.ChoiceField(LeaveStatus.choices)


class LeaveRequestSerializer(LeavePeriodSerializer):
    id = serializers.UUIDField()
    employee_id = serializers.UUIDField()
    leave_type_id = serializers.UUIDField()
    leave_type = LeaveTypeSerializer()
    days = serializers.FloatField()
    reason = serializers.CharField()
    attachment_url = MediaUrlField(source="attachment_id", allow_null=True)
    approver_id = serializers.UUIDField(source="decided_by_id", allow_null=True)
    decision_note = serializers.CharField()
    created_at = serializers.DateTimeField()


class OwnLeaveRequestSerializer(LeaveRequestSerializer):
    manager_name = serializers.SerializerMethodField(
        help_text="The active manager with whom a pending request waits."
    )

    def get_manager_name(self, leave_request: LeaveRequest) -> str | None:
        if leave_request.status != LeaveStatus.PENDING:
            return None
        manager = leave_request.employee.manager
        return manager.name if manager is not None and manager.is_active else None


class LeaveApprovalSerializer(LeaveRequestSerializer):
    employee = ColleagueSerializer()


class TeamAbsenceSerializer(LeavePeriodSerializer):
    id = serializers.UUIDField()
    employee = ColleagueSerializer()


class LeaveRequestDetailSerializer(LeaveApprovalSerializer):
    attachment = MediaFileSerializer(allow_null=True)
    filed_by = ColleagueSerializer(allow_null=True)
    decided_by = ColleagueSerializer(allow_null=True)
    decided_at = serializers.DateTimeField(allow_null=True)
    cancelled_by = ColleagueSerializer(allow_null=True)
    cancelled_at = serializers.DateTimeField(allow_null=True)
    cancellation_note = serializers.CharField()
    charges = serializers.SerializerMethodField()
    approvers = serializers.SerializerMethodField(help_text="Empty unless the request is pending.")
    can_decide = serializers.SerializerMethodField()
    team_absences = serializers.SerializerMethodField(help_text="Empty unless `canDecide`.")

    @extend_schema_field(LeaveChargeSerializer(many=True))
    def get_charges(self, leave_request: LeaveRequest) -> Any:
        charges = load_charges(
            get_request_days(leave_request),
            employee=leave_request.employee,
            leave_type=leave_request.leave_type,
        )
        return LeaveChargeSerializer(charges, many=True).data

    @extend_schema_field(ColleagueSerializer(many=True))
    def get_approvers(self, leave_request: LeaveRequest) -> Any:
        if leave_request.status != LeaveStatus.PENDING:
            return []
        return ColleagueSerializer(list_approvers(owner=leave_request.employee), many=True).data

    def get_can_decide(self, leave_request: LeaveRequest) -> bool:
        return leave_request.status == LeaveStatus.PENDING and can_decide(
            actor=get_employee(self.context["request"]), owner=leave_request.employee
        )

    @extend_schema_field(TeamAbsenceSerializer(many=True))
    def get_team_absences(self, leave_request: LeaveRequest) -> Any:
        if not self.get_can_decide(leave_request):
            return []
        return TeamAbsenceSerializer(list_team_absences(leave_request), many=True).data


class LeavePreviewQuerySerializer(Serializer):
    leave_type_id = serializers.UUIDField()
    start = CalendarDateField()
    end = CalendarDateField()
    half_day = serializers.ChoiceField(HalfDay.choices, default=HalfDay.NONE.value)


class LeaveApplicationSerializer(LeavePreviewQuerySerializer):
    id = serializers.UUIDField(required=False)
    reason = serializers.CharField(default="", allow_blank=True, max_length=500)
    attachment_url = MediaUrlField(required=False, allow_null=True)


class HolidaySerializer(Serializer):
    id = serializers.UUIDField()
    date = serializers.DateField()
    names = LocalizedTextSerializer()


class LeavePreviewSerializer(Serializer):
    days = serializers.FloatField()
    charges = LeaveChargeSerializer(many=True)
    skipped_holidays = HolidaySerializer(many=True)
    overlapping_request = LeaveRequestSerializer(allow_null=True)
    approvers = ColleagueSerializer(many=True)
    refusal = serializers.ChoiceField(
        REFUSAL_CODES,
        source="refusal.code",
        allow_null=True,
        help_text="The error code with which a submission would be refused.",
    )
