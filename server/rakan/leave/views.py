from typing import Any
from uuid import UUID

from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from rakan.accounts.authentication import get_employee
from rakan.approvals.serializers import ApprovalQuerySerializer, DecisionSerializer
from rakan.core.pagination import PageQuerySerializer, create_page_response, create_page_schema
from rakan.core.serializers import parse_body, parse_query
from rakan.leave.balances import load_balances
from rakan.leave.days import LeavePeriod
from rakan.leave.models import LeaveRequest, LeaveType
from rakan.leave.preview import preview_leave
from rakan.leave.selectors import get_active_leave_type, get_visible_request, list_approval_requests
from rakan.leave.serializers import (
    LeaveApplicationSerializer,
    LeaveApprovalSerializer,
    LeaveBalanceQuerySerializer,
    LeaveBalanceSerializer,
    LeavePreviewQuerySerializer,
    LeavePreviewSerializer,
    LeaveRequestDetailSerializer,
    LeaveTypeSerializer,
    OwnLeaveRequestSerializer,
)
from rakan.leave.services import apply_for_leave, cancel_pending_leave, decide_leave


def create_period(values: dict[str, Any]) -> LeavePeriod:
    return LeavePeriod(start=values["start"], end=values["end"], half_day=values["half_day"])


def create_detail_response(
    request: Request, leave_request: LeaveRequest, *, status_code: int = status.HTTP_200_OK
) -> Response:
    serializer = LeaveRequestDetailSerializer(leave_request, context={"request": request})
    return Response(serializer.data, status=status_code)


class LeaveTypeListView(APIView):
    @extend_schema(operation_id="list_leave_types", responses=LeaveTypeSerializer(many=True))
    def get(self, request: Request) -> Response:
        leave_types = LeaveType.objects.filter(is_active=True)
        return Response(LeaveTypeSerializer(leave_types, many=True).data)


class LeaveBalanceListView(APIView):
    @extend_schema(
        operation_id="list_leave_balances",
        parameters=[LeaveBalanceQuerySerializer],
        responses=LeaveBalanceSerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        """The caller's balance of each offered type, in HR's order. `year` defaults to this year."""
        query = parse_query(LeaveBalanceQuerySerializer, request)
        balances = load_balances(
            employees=[get_employee(request)], year=query.get("year", timezone.localdate().year)
        )
        return Response(LeaveBalanceSerializer(balances, many=True).data)


class LeavePreviewView(APIView):
    @extend_schema(
        operation_id="preview_leave_request",
        parameters=[LeavePreviewQuerySerializer],
        responses=LeavePreviewSerializer,
    )
    def get(self, request: Request) -> Response:
        """Answers 400 `end_before_start` or `range_too_long` for a range that cannot be counted."""
        query = parse_query(LeavePreviewQuerySerializer, request)
        preview = preview_leave(
            employee=get_employee(request),
            leave_type=get_active_leave_type(query["leave_type_id"]),
            period=create_period(query),
        )
        return Response(LeavePreviewSerializer(preview).data)


class LeaveRequestListView(APIView):
    @extend_schema(
        operation_id="list_leave_requests",
        parameters=[PageQuerySerializer],
        responses=create_page_schema(OwnLeaveRequestSerializer),
    )
    def get(self, request: Request) -> Response:
        leave_requests = get_employee(request).leave_requests.select_related("leave_type")
        return create_page_response(
            request, leave_requests, OwnLeaveRequestSerializer, ordering=("-end", "-created_at")
        )

    @extend_schema(
        operation_id="create_leave_request",
        request=LeaveApplicationSerializer,
        responses={200: LeaveRequestDetailSerializer, 201: LeaveRequestDetailSerializer},
    )
    def post(self, request: Request) -> Response:
        body = parse_body(LeaveApplicationSerializer, request)
        employee = get_employee(request)
        leave_request, is_created = apply_for_leave(
            actor=employee,
            employee_id=employee.id,
            leave_type_id=body["leave_type_id"],
            period=create_period(body),
            reason=body["reason"],
            attachment_id=body.get("attachment_url"),
            request_id=body.get("id"),
        )
        status_code = status.HTTP_201_CREATED if is_created else status.HTTP_200_OK
        return create_detail_response(request, leave_request, status_code=status_code)


class LeaveRequestView(APIView):
    @extend_schema(operation_id="get_leave_request", responses=LeaveRequestDetailSerializer)
    def get(self, request: Request, id: UUID) -> Response:
        leave_request = get_visible_request(viewer=get_employee(request), request_id=id)
        return create_detail_response(request, leave_request)


def submit_decision(request: Request, request_id: UUID, *, is_approved: bool) -> Response:
    leave_request = decide_leave(
        actor=get_employee(request),
        request_id=request_id,
        is_approved=is_approved,
        note=parse_body(DecisionSerializer, request)["note"],
    )
    return create_detail_response(request, leave_request)


class LeaveApprovalView(APIView):
    @extend_schema(
        operation_id="approve_leave_request",
        request=DecisionSerializer,
        responses=LeaveRequestDetailSerializer,
    )
    def post(self, request: Request, id: UUID) -> Response:
        return submit_decision(request, id, is_approved=True)


class LeaveRejectionView(APIView):
    @extend_schema(
        operation_id="reject_leave_request",
        request=DecisionSerializer,
        responses=LeaveRequestDetailSerializer,
    )
    def post(self, request: Request, id: UUID) -> Response:
        return submit_decision(request, id, is_approved=False)


class LeaveCancellationView(APIView):
    @extend_schema(
        operation_id="cancel_leave_request",
        request=DecisionSerializer,
        responses=LeaveRequestDetailSerializer,
    )
    def post(self, request: Request, id: UUID) -> Response:
        leave_request = cancel_pending_leave(
            actor=get_employee(request),
            request_id=id,
            note=parse_body(DecisionSerializer, request)["note"],
        )
        return create_detail_response(request, leave_request)


class LeaveApprovalListView(APIView):
    @extend_schema(
        operation_id="list_leave_approvals",
        parameters=[ApprovalQuerySerializer],
        responses=create_page_schema(LeaveApprovalSerializer),
    )
    def get(self, request: Request) -> Response:
        """Waiting requests come oldest first, decided ones latest first."""
        query = parse_query(ApprovalQuerySerializer, request)
        leave_requests = list_approval_requests(
            approver=get_employee(request), state=query["state"], scope=query["scope"]
        )
        return create_page_response(
            request,
            leave_requests.select_related("employee", "leave_type"),
            LeaveApprovalSerializer,
            ordering=("created_at",) if query["state"] == "waiting" else ("-decided_at",),
        )
