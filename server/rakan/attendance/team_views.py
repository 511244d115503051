from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from rakan.accounts.authentication import get_employee
from rakan.accounts.models import Employee, Role
from rakan.attendance import serializers
from rakan.attendance.team_pages import (
    list_team_departments,
    list_team_employees,
    load_count_page,
    load_group_page,
    load_member_page,
)
from rakan.core.errors import ForbiddenError
from rakan.core.pagination import create_page_schema
from rakan.core.serializers import parse_query


def get_team_viewer(request: Request) -> Employee:
    viewer = get_employee(request)
    if viewer.role == Role.EMPLOYEE:
        raise ForbiddenError("forbidden", "Team attendance requires the manager or admin role")
    return viewer


class TeamMemberListView(APIView):
    @extend_schema(
        operation_id="list_team_members",
        parameters=[serializers.TeamMemberQuerySerializer],
        responses=create_page_schema(serializers.TeamMemberSerializer),
    )
    def get(self, request: Request) -> Response:
        """Up to 50 people come in one page, ordered by state; more come in pages, by name.

        With `group` the order is by name, and a page can be empty and still have a `nextCursor`.
        """
        viewer = get_team_viewer(request)
        query = parse_query(serializers.TeamMemberQuerySerializer, request)
        employees = list_team_employees(viewer, dept=query.get("dept"), search=query["search"])
        day, cursor = query.get("date") or timezone.localdate(), query.get("cursor")
        members, next_cursor = (
            load_group_page(employees, group=query["group"], day=day, cursor=cursor)
            if "group" in query
            else load_member_page(employees, day=day, cursor=cursor)
        )
        results = serializers.TeamMemberSerializer(members, many=True).data
        return Response({"results": results, "next_cursor": next_cursor})


class TeamCountsView(APIView):
    @extend_schema(
        operation_id="list_team_counts",
        parameters=[serializers.TeamQuerySerializer],
        responses=create_page_schema(serializers.TeamCountSerializer),
    )
    def get(self, request: Request) -> Response:
        """A page counts up to 500 people. The team's counts are the sums over every page."""
        viewer = get_team_viewer(request)
        query = parse_query(serializers.TeamQuerySerializer, request)
        counts, next_cursor = load_count_page(
            list_team_employees(viewer, dept=query.get("dept")),
            day=query.get("date") or timezone.localdate(),
            cursor=query.get("cursor"),
        )
        results = serializers.TeamCountSerializer(counts, many=True).data
        return Response({"results": results, "next_cursor": next_cursor})


class TeamDepartmentListView(APIView):
    @extend_schema(
        operation_id="list_team_departments",
        responses={200: {"type": "array", "items": {"type": "string"}}},
    )
    def get(self, request: Request) -> Response:
        return Response(list_team_departments(get_team_viewer(request)))
