"""The main demo logins' inboxes, written by the features' own messages and then backdated."""

from datetime import datetime, timedelta
from uuid import UUID

from django.utils import timezone

from dev.demo.people import DemoCompany
from rakan.accounts.models import Employee
from rakan.announcements.models import Announcement
from rakan.announcements.tasks import NOTIFICATION_TITLE as ANNOUNCEMENT_TITLE
from rakan.claims.messages import notify_approvers, notify_owner
from rakan.claims.models import Claim, ClaimStatus
from rakan.leave.models import LeaveRequest, LeaveStatus
from rakan.leave.notifications import APPROVED, notify_about_request
from rakan.notifications.models import Notification, NotificationKind, OutboxEntry
from rakan.payslips.models import Payslip, PayslipStatus
from rakan.payslips.services import notify_owners
from rakan.realtime.targets import TargetType

LOGINS = ("aisyah", "daniel", "aina", "kumar")
UNREAD_AGE = timedelta(days=3)


def backdate_notifications(target_id: UUID, created_at: datetime | None) -> None:
    Notification.objects.filter(target_id=target_id).update(created_at=created_at)


def seed_claim_notifications(employee: Employee) -> None:
    waiting_claims = Claim.objects.filter(employee__manager=employee, status=ClaimStatus.SUBMITTED)
    for claim in waiting_claims:
        notify_approvers(claim)
        backdate_notifications(claim.id, claim.submitted_at)
    for claim in employee.claims.filter(decided_at__isnull=False).order_by("-decided_at")[:3]:
        last_change = claim.history.latest("at")
        notify_owner(claim, actor=last_change.by)
        backdate_notifications(claim.id, last_change.at)


def seed_inbox(employee: Employee) -> None:
    seed_claim_notifications(employee)
    approved_requests = LeaveRequest.objects.filter(employee=employee, status=LeaveStatus.APPROVED)
    for request in approved_requests.order_by("-decided_at")[:1]:
        notify_about_request(request, APPROVED, recipients=[employee], actor=request.decided_by)
        backdate_notifications(request.id, request.decided_at)
    payslips = Payslip.objects.filter(employee=employee, status=PayslipStatus.PUBLISHED)
    for payslip in payslips.order_by("-published_at")[:1]:
        notify_owners([payslip])
        backdate_notifications(payslip.id, payslip.published_at)
    for announcement in Announcement.objects.exclude(author=employee).order_by("-published_at")[:2]:
        employee.notifications.create(
            kind=NotificationKind.ANNOUNCEMENT,
            title=ANNOUNCEMENT_TITLE.get_text(employee.locale),
            body=announcement.title,
            target_type=TargetType.ANNOUNCEMENT,
            target_id=announcement.id,
            created_at=announcement.published_at,
        )


def seed_notifications(company: DemoCompany) -> None:
    for login in LOGINS:
        seed_inbox(company.employees[login])
    Notification.objects.filter(created_at__lt=timezone.now() - UNREAD_AGE).update(read=True)
    # These are history, so nothing is left to deliver.
    OutboxEntry.objects.all().delete()
