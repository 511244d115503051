from celery import shared_task
from django.utils import timezone

from rakan.approvals.reminders import WaitingRequest, remind_approvers
from rakan.claims.messages import REMINDER_TITLE
from rakan.claims.selectors import list_waiting_claims
from rakan.leave.selectors import list_employee_ids_on_leave
from rakan.realtime.targets import TargetType


@shared_task
def send_claim_approval_reminders() -> None:
    remind_approvers(
        requests=(
            WaitingRequest(id=claim.id, owner=claim.employee, submitted_at=claim.submitted_at)
            for claim in list_waiting_claims().select_related("employee__manager")
            if claim.submitted_at
        ),
        target_type=TargetType.CLAIM,
        title=REMINDER_TITLE,
        on_leave_employee_ids=list_employee_ids_on_leave(timezone.localdate()),
    )
