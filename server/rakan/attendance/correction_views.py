from typing import Any
from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from rakan.accounts.authentication import get_employee
from rakan.accounts.models import Employee
from rakan.approvals.routing import build_scope_filter, can_decide, list_approvers
from rakan.approvals.serializers import ApprovalQuerySerializer, DecisionSerializer
from rakan.attendance.corrections import (
    CorrectionEffect,
    cancel_correction,
    compute_correction_effect,
    decide_correction,
    file_correction,
    list_visible_corrections,
    validate_correction_period,
)
from rakan.attendance.models import AttendanceCorrection, CorrectionStatus
from rakan.attendance.serializers import (
    CorrectionCreateSerializer,
    CorrectionDetailSerializer,
    CorrectionPeriodSerializer,
    CorrectionPreviewSerializer,
    CorrectionSerializer,
)
from rakan.core.pagination import PageQuerySerializer, create_page_response, create_page_schema
from rakan.core.serializers import parse_body, parse_query


def describe_effect(effect: CorrectionEffect, *, owner: Employee) -> dict[str, Any]:
    return {
        "before": effect.before,
        "after": effect.after,
        "recorded_work_sessions": effect.before.work_sessions,
        "corrected_work_sessions": effect.after.work_sessions,
        "approvers": list_approvers(owner=owner),
    }


def serialize_detail(correction: AttendanceCorrection, *, viewer: Employee) -> dict[str, Any]:
    owner = correction.employee
    is_pending = correction.status == CorrectionStatus.PENDING
    effect = compute_correction_effect(
        employee=owner,
        start_at=correction.start_at,
        end_at=correction.end_at,
        correction_id=correction.id,
    )
    detail = {
        **vars(correction),
        **describe_effect(effect, owner=owner),
        "employee": owner,
        "shifts": effect.before.shifts,
        "filed_by": correction.filed_by,
        "decided_by": correction.decided_by,
        "can_decide": is_pending and can_decide(actor=viewer, owner=owner),
        "can_cancel": is_pending and viewer == owner,
    }
    return CorrectionDetailSerializer(detail).data


def create_decision_response(request: Request, id: UUID, *, is_approved: bool) -> Response:
    actor = get_employee(request)
    note = parse_body(DecisionSerializer, request)["note"]
    correction = decide_correction(
        actor=actor, correction_id=id, is_approved=is_approved, note=note
    )
    return Response(serialize_detail(correction, viewer=actor))


class CorrectionListView(APIView):
    @extend_schema(
        operation_id="list_corrections",
        parameters=[PageQuerySerializer],
        responses=create_page_schema(CorrectionSerializer),
    )
    def get(self, request: Request) -> Response:
        corrections = get_employee(request).attendance_corrections.all()
        return create_page_response(request, corrections, CorrectionSerializer)

    @extend_schema(
        operation_id="create_correction",
        request=CorrectionCreateSerializer,
        responses={200: CorrectionDetailSerializer, 201: CorrectionDetailSerializer},
    )
    def post(self, request: Request) -> Response:
        employee = get_employee(request)
        correction, is_created = file_correction(
            employee=employee, **parse_body(CorrectionCreateSerializer, request)
        )
        return Response(
            serialize_detail(correction, viewer=employee),
            status=status.HTTP_201_CREATED if is_created else status.HTTP_200_OK,
        )


class CorrectionPreviewView(APIView):
    @extend_schema(
        operation_id="preview_correction",
        parameters=[CorrectionPeriodSerializer],
        responses=CorrectionPreviewSerializer,
    )
    def get(self, request: Request) -> Response:
        """The day before and after the correction. Refuses what filing it would refuse."""
        employee = get_employee(request)
        period = parse_query(CorrectionPeriodSerializer, request)
        validate_correction_period(employee=employee, **period)
        effect = compute_correction_effect(employee=employee, **period)
        return Response(CorrectionPreviewSerializer(describe_effect(effect, owner=employee)).data)


class CorrectionDetailView(APIView):
    @extend_schema(operation_id="get_correction", responses=CorrectionDetailSerializer)
    def get(self, request: Request, id: UUID) -> Response:
        viewer = get_employee(request)
        corrections = list_visible_corrections(viewer).select_related(
            "employee__manager", "filed_by", "decided_by"
        )
        return Response(serialize_detail(get_object_or_404(corrections, id=id), viewer=viewer))


class CorrectionApproveView(APIView):
    @extend_schema(
        operation_id="approve_correction",
        request=DecisionSerializer,
        responses=CorrectionDetailSerializer,
    )
    def post(self, request: Request, id: UUID) -> Response:
        return create_decision_response(request, id, is_approved=True)


class CorrectionRejectView(APIView):
    @extend_schema(
        operation_id="reject_correction",
        request=DecisionSerializer,
        responses=CorrectionDetailSerializer,
    )
    def post(self, request: Request, id: UUID) -> Response:
        return create_decision_response(request, id, is_approved=False)


class CorrectionCancelView(APIView):
    @extend_schema(
        operation_id="cancel_correction", request=None, responses=CorrectionDetailSerializer
    )
    def post(self, request: Request, id: UUID) -> Response:
        actor = get_employee(request)
        correction = cancel_correction(actor=actor, correction_id=id)
        return Response(serialize_detail(correction, viewer=actor))


class CorrectionApprovalListView(APIView):
    @extend_schema(
        operation_id="list_correction_approvals",
        parameters=[ApprovalQuerySerializer],
        responses=create_page_schema(CorrectionSerializer),
    )
    def get(self, request: Request) -> Response:
        """Waiting corrections, oldest first, or decided ones, latest first."""
        query = parse_query(ApprovalQuerySerializer, request)
        corrections = AttendanceCorrection.objects.filter(
            build_scope_filter(approver=get_employee(request), scope=query["scope"])
        ).select_related("employee")
        if query["state"] == "waiting":
            statuses, ordering = [CorrectionStatus.PENDING], "created_at"
        else:
            statuses = [CorrectionStatus.APPROVED, CorrectionStatus.REJECTED]
            ordering = "-decided_at"
        return create_page_response(
            request,
            corrections.filter(status__in=statuses),
            CorrectionSerializer,
            ordering=(ordering,),
        )
