"""HR's changes to a leave type."""

from django.db import transaction
from django.utils import timezone

from rakan.leave.locks import acquire_exclusive_leave_lock
from rakan.leave.models import LeaveType
from rakan.leave.notifications import publish_balance_change
from rakan.leave.services import recount_upcoming_leave


def preserve_past_entitlement(stored_type: LeaveType) -> None:
    """Fix the figures of the years that have ended. A type that is new this year has none."""
    last_year = timezone.localdate().year - 1
    if timezone.localdate(stored_type.created_at).year <= last_year:
        stored_type.past_entitlements.get_or_create(
            last_year=last_year,
            defaults={
                "annual_days": stored_type.annual_days,
                "is_prorated": stored_type.is_prorated,
            },
        )


@transaction.atomic
def save_leave_type(*, leave_type: LeaveType) -> None:
    """Create or update `leave_type`. Past years and leave that has ended keep their days."""
    acquire_exclusive_leave_lock()
    if stored_type := LeaveType.objects.filter(id=leave_type.id).first():
        preserve_past_entitlement(stored_type)
    leave_type.save()
    recount_upcoming_leave(leave_requests=leave_type.requests.all())
    publish_balance_change(employee_ids=None)
