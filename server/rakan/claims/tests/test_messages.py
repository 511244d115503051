from datetime import UTC, datetime

import pytest
import time_machine

from rakan.claims import services
from rakan.claims.drafts import update_draft
from rakan.claims.tasks import send_claim_approval_reminders
from rakan.claims.tests.factories import ClaimFactory
from rakan.leave.tests.factories import ApprovedLeaveRequestFactory

THURSDAY = datetime(2027, 3, 4, 2, tzinfo=UTC)
MONDAY = datetime(2027, 3, 8, 2, tzinfo=UTC)
TUESDAY = datetime(2027, 3, 9, 2, tzinfo=UTC)


def list_notifications(employee):
    return list(employee.notifications.values_list("title", "body"))


def test_submission_notifies_the_manager_only(employee, manager, hr_admin):
    draft = ClaimFactory(employee=employee, status="draft")

    services.submit_claim(actor=employee, claim_id=draft.id)

    assert list_notifications(manager) == [
        ("Claim to review", "Nur Aisyah Rahman submitted a claim dated 12 Mar.")
    ]
    assert list_notifications(hr_admin) == []


def test_decision_notifies_the_owner_in_their_language(employee, manager):
    employee.locale = "ms"
    employee.save()

    services.approve_claim(actor=manager, claim_id=ClaimFactory(employee=employee).id)

    assert list_notifications(employee) == [
        ("Tuntutan diluluskan", "Daniel Tan meluluskan tuntutan anda yang bertarikh 12 Mac.")
    ]


def test_rejection_note_stays_off_the_lock_screen(employee, manager):
    claim = ClaimFactory(employee=employee)

    services.reject_claim(actor=manager, claim_id=claim.id, note="RM 186 is over budget")

    assert list_notifications(employee) == [
        ("Claim rejected", "Daniel Tan rejected your claim dated 12 Mar. Open it to see why.")
    ]


def test_reimbursement_notification_falls_back_to_email(employee, hr_admin):
    claim = ClaimFactory(employee=employee, status="approved")

    services.reimburse_claim(actor=hr_admin, claim_id=claim.id)

    notification = employee.notifications.get()
    assert (notification.target_id, notification.has_email_fallback) == (claim.id, True)


def test_deciding_marks_the_approvers_notification_read(employee, manager):
    draft = ClaimFactory(employee=employee, status="draft")
    services.submit_claim(actor=employee, claim_id=draft.id)

    services.approve_claim(actor=manager, claim_id=draft.id)

    assert manager.notifications.get().read


@pytest.mark.parametrize(
    ("write", "expected_roles"),
    [(update_draft, ["employee"]), (services.submit_claim, ["employee", "manager", "hr_admin"])],
)
def test_change_is_published_to_those_who_can_see_the_claim(
    request,
    create_client,
    django_capture_on_commit_callbacks,
    emitted_events,
    write,
    expected_roles,
):
    roles = ("employee", "colleague", "manager", "hr_admin")
    people = {role: request.getfixturevalue(role) for role in roles}
    for person in people.values():
        create_client(person)
    draft = ClaimFactory(employee=people["employee"], status="draft")

    with django_capture_on_commit_callbacks(execute=True):
        write(actor=draft.employee, claim_id=draft.id)

    [event] = [event for event in emitted_events if event.name == "record:changed"]
    assert event.employee_ids == {people[role].id for role in expected_roles}


@pytest.mark.parametrize(("now", "expected_count"), [(MONDAY, 0), (TUESDAY, 1)])
def test_approver_is_reminded_once_after_3_working_days(employee, manager, now, expected_count):
    ClaimFactory(employee=employee, submitted_at=THURSDAY)
    ClaimFactory(employee=employee, submitted_at=THURSDAY, status="approved")

    with time_machine.travel(now):
        send_claim_approval_reminders()
        send_claim_approval_reminders()

    assert manager.notifications.filter(kind="reminder").count() == expected_count


def test_approver_on_leave_is_not_reminded(employee, manager):
    ClaimFactory(employee=employee, submitted_at=THURSDAY)
    ApprovedLeaveRequestFactory(employee=manager, start=TUESDAY.date(), end=TUESDAY.date())

    with time_machine.travel(TUESDAY):
        send_claim_approval_reminders()

    assert list_notifications(manager) == []
