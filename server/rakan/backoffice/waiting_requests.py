from typing import NamedTuple

from django.db.models import Q

from rakan.attendance.selectors import list_pending_corrections
from rakan.claims.selectors import list_waiting_claims
from rakan.leave.models import LeaveRequest, LeaveStatus


class WaitingCounts(NamedTuple):
    leave_requests: int
    claims: int
    corrections: int


def count_waiting_requests(condition: Q) -> WaitingCounts:
    """Count the undecided requests that match `condition`, whose paths start at `employee`."""
    return WaitingCounts(
        leave_requests=LeaveRequest.objects.filter(condition, status=LeaveStatus.PENDING).count(),
        claims=list_waiting_claims().filter(condition).count(),
        corrections=list_pending_corrections().filter(condition).count(),
    )
