from celery import shared_task
from django.utils import timezone

from rakan.approvals.reminders import WaitingRequest, remind_approvers
from rakan.core.localization import LocalizedText
from rakan.leave.models import LeaveRequest, LeaveStatus
from rakan.leave.selectors import list_employee_ids_on_leave
from rakan.realtime.targets import TargetType

REMINDER_TITLE = LocalizedText(
    en="A leave request is still waiting",
    ms="Permohonan cuti masih menunggu",
    zh="请假申请仍待批准",
)


@shared_task
def send_leave_approval_reminders() -> None:
    pending_requests = LeaveRequest.objects.filter(status=LeaveStatus.PENDING).select_related(
        "employee__manager"
    )
    remind_approvers(
        requests=(
            WaitingRequest(id=request.id, owner=request.employee, submitted_at=request.created_at)
            for request in pending_requests
        ),
        target_type=TargetType.LEAVE_REQUEST,
        title=REMINDER_TITLE,
        on_leave_employee_ids=list_employee_ids_on_leave(timezone.localdate()),
    )
