from datetime import UTC, date, datetime

import pytest
import time_machine

from rakan.accounts.tests.factories import EmployeeFactory, ManagerFactory
from rakan.core.errors import ForbiddenError
from rakan.leave.services import cancel_approved_leave
from rakan.leave.tasks import send_leave_approval_reminders
from rakan.leave.tests.api import fetch_usage, get_refusal, post_action
from rakan.leave.tests.factories import ApprovedLeaveRequestFactory, LeaveRequestFactory


@pytest.fixture
def pending_request(employee, leave_type):
    return LeaveRequestFactory(employee=employee, leave_type=leave_type)


def list_approval_names(client, **query):
    page = client.get("/approvals/leave-requests", query).json()
    return [result["employee"]["name"] for result in page["results"]]


def test_approval_moves_the_day_from_pending_to_taken(
    create_client, employee, manager, leave_type, pending_request
):
    post_action(create_client(manager), pending_request.id, "approve")

    assert fetch_usage(create_client(employee), leave_type) == (1, 0, 13)


def test_rejection_releases_the_day_and_keeps_the_note(
    create_client, employee, manager, leave_type, pending_request
):
    response = post_action(create_client(manager), pending_request.id, "reject", note="Stock count")

    assert response.json()["decisionNote"] == "Stock count"
    assert fetch_usage(create_client(employee), leave_type) == (0, 0, 14)


@pytest.mark.parametrize("note", ["", "  ", "\u3000"])
def test_rejection_needs_a_note(create_client, manager, pending_request, note):
    response = post_action(create_client(manager), pending_request.id, "reject", note=note)

    assert response.json()["fields"] == {"note": ["required"]}


def test_december_leave_approved_in_january_is_charged_to_december(
    create_client, employee, manager, leave_type
):
    request = LeaveRequestFactory(
        employee=employee, leave_type=leave_type, start=date(2027, 12, 29)
    )

    with time_machine.travel(datetime(2028, 1, 5, 2, tzinfo=UTC)):
        post_action(create_client(manager), request.id, "approve")

        assert fetch_usage(create_client(employee), leave_type, 2027) == (1, 0, 13)
        assert fetch_usage(create_client(employee), leave_type, 2028) == (0, 0, 14)


def test_the_owner_is_notified_in_their_language(create_client, manager):
    owner = EmployeeFactory(manager=manager, locale="ms")

    post_action(create_client(manager), LeaveRequestFactory(employee=owner).id, "approve")

    assert owner.notifications.get().body == "Daniel Tan meluluskan cuti anda: 22 Mac."


def test_a_decision_reaches_only_those_who_can_open_the_request(
    create_client,
    employee,
    manager,
    colleague,
    pending_request,
    emitted_events,
    django_capture_on_commit_callbacks,
):
    create_client(employee)
    create_client(colleague)

    with django_capture_on_commit_callbacks(execute=True):
        post_action(create_client(manager), pending_request.id, "approve")

    [event] = [event for event in emitted_events if event.name == "record:changed"]
    assert event.employee_ids == {employee.id, manager.id}


@pytest.mark.parametrize(
    ("actor", "action", "expected_status"),
    [
        ("employee", "approve", 403),
        ("colleague", "approve", 404),
        ("hr_admin", "approve", 200),
        ("employee", "cancel", 200),
        ("manager", "cancel", 403),
        ("colleague", "cancel", 404),
    ],
)
def test_only_an_approver_decides_and_only_the_owner_cancels(
    request, create_client, pending_request, actor, action, expected_status
):
    client = create_client(request.getfixturevalue(actor))

    assert post_action(client, pending_request.id, action).status_code == expected_status


def test_an_admin_cannot_decide_their_own_request(create_client, hr_admin):
    request = LeaveRequestFactory(employee=hr_admin)

    response = post_action(create_client(hr_admin), request.id, "approve")

    assert get_refusal(response) == (403, "own_request")


def test_a_former_manager_cannot_open_the_request(
    create_client, employee, manager, pending_request
):
    employee.manager = ManagerFactory()
    employee.save()

    assert create_client(manager).get(f"/leave-requests/{pending_request.id}").status_code == 404


def test_the_owner_cannot_cancel_approved_leave(create_client, employee):
    request = ApprovedLeaveRequestFactory(employee=employee)

    response = post_action(create_client(employee), request.id, "cancel")

    assert get_refusal(response) == (409, "invalid_status")


def test_an_admin_cannot_cancel_their_own_approved_leave(hr_admin):
    request = ApprovedLeaveRequestFactory(employee=hr_admin)

    with pytest.raises(ForbiddenError):
        cancel_approved_leave(actor=hr_admin, request_id=request.id, note="Worked after all")


def test_the_approver_sees_who_else_in_the_team_is_away(
    create_client, manager, colleague, pending_request
):
    ApprovedLeaveRequestFactory(employee=colleague, start=date(2027, 3, 19), end=date(2027, 3, 22))
    LeaveRequestFactory(employee=EmployeeFactory(manager=manager), status="rejected")
    ApprovedLeaveRequestFactory(employee=EmployeeFactory(manager=ManagerFactory()))

    detail = create_client(manager).get(f"/leave-requests/{pending_request.id}").json()

    assert [absence["employee"]["name"] for absence in detail["teamAbsences"]] == ["Lim Wei Jie"]


def test_the_owner_does_not_see_the_leave_of_colleagues(
    create_client, employee, colleague, pending_request
):
    ApprovedLeaveRequestFactory(employee=colleague)

    detail = create_client(employee).get(f"/leave-requests/{pending_request.id}").json()

    assert (detail["canDecide"], detail["teamAbsences"]) == (False, [])


def test_the_approval_list_separates_waiting_from_decided(
    create_client, manager, colleague, pending_request
):
    ApprovedLeaveRequestFactory(employee=colleague)
    LeaveRequestFactory()
    client = create_client(manager)

    assert list_approval_names(client) == ["Nur Aisyah Rahman"]
    assert list_approval_names(client, state="decided") == ["Lim Wei Jie"]


def test_an_admins_list_opens_on_the_requests_routed_to_them(
    create_client, hr_admin, manager, pending_request
):
    LeaveRequestFactory(employee=manager)
    client = create_client(hr_admin)

    assert list_approval_names(client) == ["Daniel Tan"]
    assert list_approval_names(client, scope="all") == ["Nur Aisyah Rahman", "Daniel Tan"]


def test_a_colleague_has_no_approvals_in_any_scope(create_client, colleague, pending_request):
    assert list_approval_names(create_client(colleague), scope="all") == []


def test_home_counts_the_requests_that_wait_for_the_caller(create_client, manager, pending_request):
    LeaveRequestFactory()

    assert create_client(manager).get("/home").json()["leave"]["pendingApprovalCount"] == 1


@pytest.mark.parametrize(
    ("viewer", "path", "expected_query_count"),
    [
        ("employee", "/leave-requests", 3),
        ("employee", "/leave-balances", 2),
        ("manager", "/approvals/leave-requests", 2),
    ],
)
def test_a_list_has_a_fixed_query_count(
    request, create_client, employee, django_assert_num_queries, viewer, path, expected_query_count
):
    for day in range(1, 6):
        LeaveRequestFactory(employee=employee, start=date(2027, 3, day))
    client = create_client(request.getfixturevalue(viewer))

    with django_assert_num_queries(expected_query_count):
        client.get(path)


@pytest.mark.parametrize(("day_of_march", "expected_count"), [(3, 0), (4, 1)])
def test_the_approver_is_reminded_once_after_three_working_days(
    employee, manager, day_of_march, expected_count
):
    LeaveRequestFactory(employee=employee, created_at=datetime(2027, 3, 1, 2, tzinfo=UTC))

    with time_machine.travel(datetime(2027, 3, day_of_march, 2, tzinfo=UTC)):
        send_leave_approval_reminders()
        send_leave_approval_reminders()

    assert manager.notifications.filter(kind="reminder").count() == expected_count


def test_an_approver_on_leave_is_not_reminded(employee, manager):
    LeaveRequestFactory(employee=employee, created_at=datetime(2027, 3, 1, 2, tzinfo=UTC))
    ApprovedLeaveRequestFactory(employee=manager, start=date(2027, 3, 4))

    with time_machine.travel(datetime(2027, 3, 4, 2, tzinfo=UTC)):
        send_leave_approval_reminders()

    assert manager.notifications.count() == 0
