from celery import shared_task
from django.utils import timezone

from rakan.approvals.reminders import WaitingRequest, remind_approvers
from rakan.attendance.messages import CORRECTION_WAITING_TITLE
from rakan.attendance.reminders import send_clock_reminders
from rakan.attendance.selectors import list_pending_corrections
from rakan.leave.selectors import list_employee_ids_on_leave
from rakan.realtime.targets import TargetType


@shared_task
def send_shift_reminders() -> None:
    send_clock_reminders()


@shared_task
def send_correction_approval_reminders() -> None:
    remind_approvers(
        requests=(
            WaitingRequest(id=item.id, owner=item.employee, submitted_at=item.created_at)
            for item in list_pending_corrections().select_related("employee__manager")
        ),
        target_type=TargetType.ATTENDANCE_CORRECTION,
        title=CORRECTION_WAITING_TITLE,
        on_leave_employee_ids=list_employee_ids_on_leave(timezone.localdate()),
    )
