from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from rakan.accounts.models import Employee
from rakan.accounts.working_days import is_working_day
from rakan.approvals.routing import list_approvers
from rakan.company.selectors import HolidayCalendar, load_holiday_calendar
from rakan.core.localization import LocalizedText
from rakan.notifications.models import NotificationKind
from rakan.notifications.services import notify_employees
from rakan.realtime.targets import TargetType

REMINDER_WORKING_DAY_COUNT = 3

REMINDER_BODY = LocalizedText(
    en="{name} has been waiting for your decision for 3 working days.",
    ms="{name} telah menunggu keputusan anda selama 3 hari bekerja.",
    zh="{name} 的申请已等待您审批 3 个工作日。",
)


@dataclass(frozen=True, kw_only=True)
class WaitingRequest:
    id: UUID
    owner: Employee
    submitted_at: datetime


def is_reminder_due(
    request: WaitingRequest, *, approver: Employee, holidays: HolidayCalendar
) -> bool:
    today = timezone.localdate()
    elapsed_day_count = (today - timezone.localdate(request.submitted_at)).days
    working_day_count = sum(
        is_working_day(today - timedelta(days=offset), employee=approver, holidays=holidays)
        for offset in range(elapsed_day_count)
    )
    return working_day_count >= REMINDER_WORKING_DAY_COUNT and is_working_day(
        today, employee=approver, holidays=holidays
    )


@transaction.atomic
def remind_approvers(
    *,
    requests: Iterable[WaitingRequest],
    target_type: TargetType,
    title: LocalizedText,
    on_leave_employee_ids: set[UUID],
) -> None:
    """Remind each approver once of each request that has waited 3 of their working days."""
    waiting_requests = list(requests)
    if not waiting_requests:
        return
    earliest_date = timezone.localdate(min(request.submitted_at for request in waiting_requests))
    holidays = load_holiday_calendar(start=earliest_date, end=timezone.localdate())
    for request in waiting_requests:
        notify_employees(
            recipients=[
                approver
                for approver in list_approvers(owner=request.owner)
                if approver.id not in on_leave_employee_ids
                and is_reminder_due(request, approver=approver, holidays=holidays)
            ],
            kind=NotificationKind.REMINDER,
            title=title,
            body=REMINDER_BODY.format(name=request.owner.name),
            target_type=target_type,
            target_id=request.id,
            unique_key=f"approval_reminder:{request.id}",
        )
