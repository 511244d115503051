from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from rakan.accounts.authentication import get_employee
from rakan.accounts.serializers import SessionEmployeeSerializer
from rakan.announcements.summary import AnnouncementSummarySerializer, get_announcement_summary
from rakan.attendance.summary import AttendanceSummarySerializer, get_attendance_summary
from rakan.chat.summary import ChatSummarySerializer, get_chat_summary
from rakan.claims.summary import ClaimSummarySerializer, get_claim_summary
from rakan.core.serializers import Serializer
from rakan.leave.summary import LeaveSummarySerializer, get_leave_summary
from rakan.notifications.summary import NotificationSummarySerializer, get_notification_summary


class HomeSerializer(Serializer):
    employee = SessionEmployeeSerializer()
    attendance = AttendanceSummarySerializer()
    leave = LeaveSummarySerializer()
    claims = ClaimSummarySerializer()
    announcements = AnnouncementSummarySerializer()
    chat = ChatSummarySerializer()
    notifications = NotificationSummarySerializer()


class HomeView(APIView):
    @extend_schema(operation_id="get_home", responses=HomeSerializer)
    def get(self, request: Request) -> Response:
        """Everything that Home and the tab badges show."""
        employee = get_employee(request)
        home = {
            "employee": employee,
            "attendance": get_attendance_summary(employee=employee),
            "leave": get_leave_summary(employee=employee),
            "claims": get_claim_summary(employee=employee),
            "announcements": get_announcement_summary(employee=employee),
            "chat": get_chat_summary(employee=employee),
            "notifications": get_notification_summary(employee=employee),
        }
        return Response(HomeSerializer(home).data)
