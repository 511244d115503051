from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from rakan.accounts.authentication import get_employee
from rakan.calendar.selectors import load_calendar_month
from rakan.calendar.serializers import CalendarMonthSerializer, CalendarQuerySerializer
from rakan.core.serializers import parse_query


class CalendarView(APIView):
    @extend_schema(
        operation_id="get_calendar",
        parameters=[CalendarQuerySerializer],
        responses=CalendarMonthSerializer,
    )
    def get(self, request: Request) -> Response:
        """One month of events, the home site's holidays, team birthdays and the caller's leave."""
        first_date = parse_query(CalendarQuerySerializer, request)["month"]
        calendar_month = load_calendar_month(
            viewer=get_employee(request), year=first_date.year, month=first_date.month
        )
        return Response(CalendarMonthSerializer(calendar_month).data)
