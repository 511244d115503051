"""Who may do what. `{name}` is the id of that record of the `company` fixture.

Statuses are those of the owner, a colleague, the owner's manager, their former manager and an admin.
Anonymous and deactivated callers get 401 from every endpoint that is not public.
"""

from typing import NamedTuple

from rakan.accounts.tests.factories import PASSWORD

ROLES = ("owner", "colleague", "manager", "former_manager", "admin")


def allow_all(status=200):
    return (status,) * len(ROLES)


def allow_owner(status=200):
    return (status, 404, 404, 404, 404)


OWNER_AND_APPROVERS = (200, 404, 200, 404, 200)
APPROVERS = (403, 404, 200, 404, 200)


def allow_owner_action(status=200):
    return (status, 404, 403, 404, 403)


def allow_admin(status=200):
    return (403, 403, 403, 403, status)


class Case(NamedTuple):
    request: str
    statuses: tuple[int, ...]
    body: dict | None = None


PUBLIC_OPERATIONS = {"GET /health", "POST /auth/login", "POST /auth/refresh", "POST /auth/forgot"}

NOTE = {"note": "No"}
MARCH = "start=2027-03-01&end=2027-03-31"
CORRECTION = {"startAt": "2027-03-10T01:00:00Z", "endAt": "2027-03-10T09:00:00Z", "reason": "Lost"}
CLOCK_IN = {
    "type": "in",
    "at": "2027-03-16T02:00:00Z",
    "lat": 3.1,
    "lng": 101.6,
    "accuracyM": 9,
    "source": "online",
    "closeStaleWorkSession": True,
}
LEAVE = {
    "leaveTypeId": "{leave_type}",
    "start": "2027-04-05",
    "end": "2027-04-05",
    "reason": "Trip",
}

HTTP_CASES = [
    Case("POST /auth/logout", allow_all(204)),
    Case(
        "POST /auth/change-password",
        allow_all(204),
        {"currentPassword": PASSWORD, "newPassword": "durian-season-7"},
    ),
    Case("GET /me", allow_all()),
    Case("PATCH /me", allow_all(), {"theme": "dark"}),
    Case("PATCH /me", (200, 400, 400, 400, 400), {"photoUrl": "/media/{unattached_file}"}),
    Case("GET /employees", allow_all()),
    Case("GET /company", allow_all()),
    Case("GET /home", allow_all()),
    Case("GET /calendar?month=2027-03", allow_all()),
    # Attendance
    Case("POST /clock-events", allow_all(201), CLOCK_IN),
    Case("POST /clock-events", (200, 409, 409, 409, 409), {**CLOCK_IN, "id": "{clock_event}"}),
    Case("GET /clock-events?date=2027-03-15", allow_all()),
    Case("GET /clock-events?date=2027-03-15&employeeId={owner}", OWNER_AND_APPROVERS),
    Case("GET /clock-events/{clock_event}", OWNER_AND_APPROVERS),
    Case("POST /clock-events/{clock_event}/review", APPROVERS),
    Case(f"GET /shifts?{MARCH}&employeeId={{owner}}", OWNER_AND_APPROVERS),
    Case(f"GET /attendance/days?{MARCH}&employeeId={{owner}}", OWNER_AND_APPROVERS),
    Case("GET /attendance/daily-log?date=2027-03-15&employeeId={owner}", OWNER_AND_APPROVERS),
    Case("GET /attendance/team", (403, 403, 200, 200, 200)),
    Case("GET /attendance/team/counts", (403, 403, 200, 200, 200)),
    Case("GET /attendance/team/departments", (403, 403, 200, 200, 200)),
    Case("GET /attendance/flagged-events?scope=all", allow_all()),
    Case("GET /attendance-corrections", allow_all()),
    Case(
        "GET /attendance-corrections/preview?startAt=2027-03-10T01:00Z&endAt=2027-03-10T09:00Z",
        allow_all(),
    ),
    Case("POST /attendance-corrections", allow_all(201), CORRECTION),
    Case(
        "POST /attendance-corrections",
        (200, 409, 409, 409, 409),
        {**CORRECTION, "id": "{correction}"},
    ),
    Case("GET /attendance-corrections/{correction}", OWNER_AND_APPROVERS),
    Case("POST /attendance-corrections/{correction}/approve", APPROVERS),
    Case("POST /attendance-corrections/{correction}/reject", APPROVERS, NOTE),
    Case("POST /attendance-corrections/{correction}/cancel", allow_owner_action()),
    Case("GET /approvals/attendance-corrections?scope=all", allow_all()),
    # Claims
    Case("GET /claims", allow_all()),
    Case("GET /claims/totals", allow_all()),
    Case("GET /claims/recent-trips", allow_all()),
    Case("POST /claims", allow_all(201), {"kind": "expense"}),
    Case("POST /claims", (200, 409, 409, 409, 409), {"kind": "expense", "id": "{claim}"}),
    Case(
        "POST /claims",
        (201, 400, 400, 400, 400),
        {"kind": "expense", "receiptUrls": ["/media/{unattached_file}"]},
    ),
    Case("GET /claims/{claim}", OWNER_AND_APPROVERS),
    Case("GET /claims/{draft_claim}", allow_owner()),
    Case("PATCH /claims/{draft_claim}", allow_owner(), {"description": "Dinner"}),
    Case("DELETE /claims/{draft_claim}", allow_owner(204)),
    Case("POST /claims/{draft_claim}/submit", allow_owner()),
    Case("POST /claims/{claim}/approve", APPROVERS),
    Case("POST /claims/{claim}/reject", APPROVERS, NOTE),
    Case("POST /claims/{approved_claim}/reimburse", (403, 404, 403, 404, 200)),
    Case("POST /claims/{rejected_claim}/copy", allow_owner_action(201)),
    Case("GET /approvals/claims?scope=all", allow_all()),
    Case("GET /approvals/claims?scope=all&state=decided", allow_all()),
    Case("GET /approvals/reimbursements", allow_admin()),
    Case("GET /approvals/reimbursements/totals", allow_admin()),
    # Leave
    Case("GET /leave-types", allow_all()),
    Case("GET /leave-balances", allow_all()),
    Case("GET /leave-requests", allow_all()),
    Case(
        "GET /leave-requests/preview?leaveTypeId={leave_type}&start=2027-03-22&end=2027-03-22",
        allow_all(),
    ),
    Case("POST /leave-requests", allow_all(201), LEAVE),
    Case("POST /leave-requests", (200, 409, 409, 409, 409), {**LEAVE, "id": "{leave}"}),
    Case("GET /leave-requests/{leave}", OWNER_AND_APPROVERS),
    Case("POST /leave-requests/{leave}/approve", APPROVERS),
    Case("POST /leave-requests/{leave}/reject", APPROVERS, NOTE),
    Case("POST /leave-requests/{leave}/cancel", allow_owner_action()),
    Case("GET /approvals/leave-requests?scope=all", allow_all()),
    # Payslips, announcements and the handbook
    Case("GET /payslips", allow_all()),
    Case("GET /payslips/years", allow_all()),
    Case("GET /payslips/{payslip}", allow_owner()),
    Case("GET /payslips/{draft_payslip}", allow_all(404)),
    Case("GET /announcements", allow_all()),
    Case("POST /announcements", allow_admin(201), {"title": "News", "bodyMd": "Text"}),
    Case("GET /announcements/{announcement}", allow_all()),
    Case("DELETE /announcements/{announcement}", allow_admin(204)),
    Case("POST /announcements/{announcement}/read", allow_all(204)),
    Case("GET /documents", allow_all()),
    Case("GET /documents/{document}", allow_all()),
    # Chat
    Case("GET /channels", allow_all()),
    Case("POST /channels", (400, 201, 201, 201, 201), {"memberIds": ["{owner}"]}),
    Case("GET /channels/{channel}", allow_owner()),
    Case("GET /channels/{channel}/messages", allow_owner()),
    Case("GET /channels/{channel}/members", allow_owner()),
    Case("GET /channels/{channel}/non-members", allow_owner()),
    Case("POST /channels/{channel}/members", allow_owner(), {"memberIds": ["{colleague}"]}),
    Case("POST /channels/{channel}/rename", allow_owner(), {"name": "Ours"}),
    Case("POST /channels/{channel}/read", allow_owner()),
    Case("POST /channels/{channel}/leave", allow_owner(204)),
    Case("POST /messages", allow_owner(201), {"channelId": "{channel}", "text": "Hi"}),
    # Moments
    Case("GET /posts", allow_all()),
    Case("POST /posts", allow_all(201), {"text": "Hi"}),
    Case("GET /posts/{post}", allow_all()),
    Case("DELETE /posts/{post}", (204, 403, 403, 403, 204)),
    Case("PUT /posts/{post}/like", allow_all()),
    Case("DELETE /posts/{post}/like", allow_all()),
    Case("GET /posts/{post}/likes", allow_all()),
    Case("GET /posts/{post}/comments", allow_all()),
    Case("POST /posts/{post}/comments", allow_all(201), {"text": "Hi"}),
    Case("DELETE /comments/{comment}", (204, 403, 403, 403, 204)),
    # Notifications and media
    Case("GET /notifications", allow_all()),
    Case("POST /notifications/{notification}/read", allow_owner(204)),
    Case("POST /notifications/read-all", allow_all(204)),
    Case("POST /device-tokens", allow_all(204), {"platform": "android", "token": "abc123"}),
    # 415: the caller is admitted, and the JSON body is not a multipart upload.
    Case("POST /media", allow_all(415)),
    Case("GET /media/{unattached_file}", allow_owner()),
    Case("GET /media/{unattached_file}/thumbnail", allow_owner()),
]

# The owner uploaded every file.
FILE_STATUSES = {
    "unattached": allow_owner(),
    "profile_photo": allow_all(),
    "receipt": OWNER_AND_APPROVERS,
    "leave_attachment": OWNER_AND_APPROVERS,
    "payslip": allow_owner(),
    "announcement": allow_all(),
    "handbook": allow_all(),
    "chat": allow_owner(),
    "moment": allow_all(),
}

# For each event, its payload and each role's error code.
SOCKET_CASES = {
    "message:send": ({"channelId": "{channel}", "text": "Hi"}, (None, *["not_found"] * 4)),
    "channel:create": ({"memberIds": ["{owner}"]}, ("invalid", None, None, None, None)),
}

# The records whose id must appear in no response to a role.
OWNER_ONLY_RECORDS = ("draft_claim", "payslip", "draft_payslip", "notification", "channel")
REQUEST_RECORDS = (
    "shift",
    "clock_event",
    "correction",
    "claim",
    "approved_claim",
    "rejected_claim",
    "leave",
)
HIDDEN_RECORDS = {
    "owner": ("draft_payslip",),
    "colleague": OWNER_ONLY_RECORDS + REQUEST_RECORDS,
    "manager": OWNER_ONLY_RECORDS,
    "former_manager": OWNER_ONLY_RECORDS + REQUEST_RECORDS,
    "admin": OWNER_ONLY_RECORDS,
}
