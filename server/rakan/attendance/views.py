from typing import Any
from uuid import UUID

from django.shortcuts import get_object_or_404
from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from rakan.accounts.authentication import get_employee
from rakan.accounts.models import Employee
from rakan.approvals.routing import build_visible_filter, can_decide
from rakan.attendance import serializers
from rakan.attendance.clocking import ClockRequest, record_clock_event, review_clock_event
from rakan.attendance.days import AttendanceDay, compute_day, compute_days
from rakan.attendance.models import ClockEvent
from rakan.attendance.records import (
    load_corrections,
    load_employee_records,
    load_schedule,
)
from rakan.attendance.selectors import (
    get_visible_employee,
    list_clock_events_of_day,
    list_unreviewed_events,
    load_dated_clock_event,
)
from rakan.core.pagination import create_page_response, create_page_schema
from rakan.core.serializers import parse_body, parse_query


def get_queried_employee(request: Request, query: dict[str, Any]) -> Employee:
    return get_visible_employee(viewer=get_employee(request), employee_id=query.get("employee_id"))


def load_queried_day(request: Request) -> tuple[Employee, AttendanceDay]:
    query = parse_query(serializers.EmployeeDayQuerySerializer, request)
    employee = get_queried_employee(request, query)
    day = query.get("date") or timezone.localdate()
    records = load_employee_records(employee, start=day, end=day)
    return employee, compute_day(records, day=day, now=timezone.now())


def create_event_detail_response(event: ClockEvent, *, viewer: Employee) -> Response:
    detail = {
        **load_dated_clock_event(event),
        "employee": event.employee,
        "reviewed_by": event.reviewed_by,
        "can_review": event.needs_review and can_decide(actor=viewer, owner=event.employee),
    }
    return Response(serializers.ClockEventDetailSerializer(detail).data)


class ClockEventListView(APIView):
    @extend_schema(
        operation_id="list_clock_events",
        parameters=[serializers.EmployeeDayQuerySerializer],
        responses=serializers.ClockEventSerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        """The events of the work sessions that count on `date`, in order of acceptance."""
        _, day = load_queried_day(request)
        events = list_clock_events_of_day(day)
        return Response(serializers.ClockEventSerializer(events, many=True).data)

    @extend_schema(
        operation_id="create_clock_event",
        request=serializers.ClockEventCreateSerializer,
        responses={200: serializers.ClockEventSerializer, 201: serializers.ClockEventSerializer},
    )
    def post(self, request: Request) -> Response:
        clock_request = ClockRequest(**parse_body(serializers.ClockEventCreateSerializer, request))
        event, is_created = record_clock_event(
            employee=get_employee(request), request=clock_request
        )
        return Response(
            serializers.ClockEventSerializer(event).data,
            status=status.HTTP_201_CREATED if is_created else status.HTTP_200_OK,
        )


class ClockEventDetailView(APIView):
    @extend_schema(operation_id="get_clock_event", responses=serializers.ClockEventDetailSerializer)
    def get(self, request: Request, id: UUID) -> Response:
        viewer = get_employee(request)
        events = ClockEvent.objects.filter(build_visible_filter(viewer=viewer))
        event = get_object_or_404(events.select_related("employee", "site", "reviewed_by"), id=id)
        return create_event_detail_response(event, viewer=viewer)


class ClockEventReviewView(APIView):
    @extend_schema(
        operation_id="review_clock_event",
        request=None,
        responses=serializers.ClockEventDetailSerializer,
    )
    def post(self, request: Request, id: UUID) -> Response:
        actor = get_employee(request)
        event = review_clock_event(actor=actor, event_id=id)
        return create_event_detail_response(event, viewer=actor)


class FlaggedEventListView(APIView):
    @extend_schema(
        operation_id="list_flagged_clock_events",
        parameters=[serializers.FlaggedEventQuerySerializer],
        responses=create_page_schema(serializers.FlaggedClockEventSerializer),
    )
    def get(self, request: Request) -> Response:
        """The flagged events that nobody has reviewed, the latest to arrive first."""
        scope = parse_query(serializers.FlaggedEventQuerySerializer, request)["scope"]
        events = list_unreviewed_events(approver=get_employee(request), scope=scope)
        return create_page_response(
            request,
            events.select_related("employee", "site"),
            serializers.FlaggedClockEventSerializer,
        )


class ShiftListView(APIView):
    @extend_schema(
        operation_id="list_shifts",
        parameters=[serializers.DateRangeQuerySerializer],
        responses=serializers.EmployeeShiftSerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        query = parse_query(serializers.DateRangeQuerySerializer, request)
        start, end = query["start"], query["end"]
        schedule = load_schedule(get_queried_employee(request, query).id, start=start, end=end)
        shifts = schedule.list_shifts(start=start, end=end)
        return Response(serializers.EmployeeShiftSerializer(shifts, many=True).data)


class AttendanceDayListView(APIView):
    @extend_schema(
        operation_id="list_attendance_days",
        parameters=[serializers.DateRangeQuerySerializer],
        responses=serializers.AttendanceDaySerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        query = parse_query(serializers.DateRangeQuerySerializer, request)
        start, end = query["start"], query["end"]
        records = load_employee_records(get_queried_employee(request, query), start=start, end=end)
        days = compute_days(records, start=start, end=end, now=timezone.now())
        return Response(serializers.AttendanceDaySerializer(days, many=True).data)


class DailyLogView(APIView):
    @extend_schema(
        operation_id="get_daily_log",
        parameters=[serializers.EmployeeDayQuerySerializer],
        responses=serializers.DailyLogSerializer,
    )
    def get(self, request: Request) -> Response:
        employee, day = load_queried_day(request)
        corrections = load_corrections([employee.id], start=day.date, end=day.date)
        log = {
            "employee": employee,
            "day": day,
            "shifts": day.shifts,
            "work_sessions": day.work_sessions,
            "clock_events": list_clock_events_of_day(day),
            "corrections": [
                {**vars(correction), "employee": employee}
                for correction in corrections
                if correction.date == day.date
            ],
        }
        return Response(serializers.DailyLogSerializer(log).data)
