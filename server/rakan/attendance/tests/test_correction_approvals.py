import pytest

from rakan.accounts.tests.factories import ManagerFactory
from rakan.attendance.tests.factories import AttendanceCorrectionFactory
from rakan.attendance.tests.support import (
    get_refusal,
    parse_instant,
)
from rakan.core.tests.concurrency import run_concurrently


@pytest.fixture
def correction_url(employee):
    correction = AttendanceCorrectionFactory(employee=employee, start_at=parse_instant("15 09:00"))
    return f"/attendance-corrections/{correction.id}"


def list_titles(employee):
    return list(employee.notifications.order_by("created_at").values_list("title", flat=True))


def test_approver_is_notified_once_of_a_correction(manager, apply_correction):
    apply_correction("15 09:00", "15 18:00")

    assert list_titles(manager) == ["Attendance correction to decide"]


def test_owner_is_notified_of_an_approval(employee, apply_correction):
    apply_correction("15 09:00", "15 18:00")

    assert employee.notifications.get().body == "Daniel Tan approved your correction for 15 Mar."


@pytest.mark.parametrize("note", ["", " \u3000"])
def test_rejection_needs_a_note(manager, create_client, correction_url, note):
    response = create_client(manager).post(f"{correction_url}/reject", {"note": note})

    assert (response.status_code, response.json()["fields"]) == (400, {"note": ["required"]})


def test_rejection_keeps_its_note(employee, manager, create_client, correction_url):
    create_client(manager).post(f"{correction_url}/reject", {"note": "You left at 15:00"})

    detail = create_client(employee).get(correction_url).json()

    assert (detail["status"], detail["decisionNote"]) == ("rejected", "You left at 15:00")


def test_owner_is_notified_of_a_rejection(employee, manager, create_client, correction_url):
    create_client(manager).post(f"{correction_url}/reject", {"note": "You left at 15:00"})

    assert list_titles(employee) == ["Correction rejected"]


def test_owner_cancels_a_pending_correction(employee, create_client, correction_url):
    assert create_client(employee).post(f"{correction_url}/cancel").json()["status"] == "cancelled"


def test_decided_correction_cannot_be_cancelled(employee, manager, create_client, correction_url):
    create_client(manager).post(f"{correction_url}/approve")

    response = create_client(employee).post(f"{correction_url}/cancel")

    assert get_refusal(response) == (409, "correction_not_pending")


@pytest.mark.parametrize(
    ("actor", "action", "expected"),
    [
        ("employee", "approve", 403),
        ("colleague", "approve", 404),
        ("colleague", "cancel", 404),
        ("manager", "cancel", 403),
        ("hr_admin", "approve", 200),
    ],
)
def test_actions_follow_the_routing(
    request, create_client, correction_url, actor, action, expected
):
    client = create_client(request.getfixturevalue(actor))

    assert client.post(f"{correction_url}/{action}").status_code == expected


def test_former_manager_loses_access(employee, manager, create_client, correction_url):
    employee.manager = ManagerFactory()
    employee.save()

    assert create_client(manager).get(correction_url).status_code == 404


@pytest.mark.parametrize(
    ("viewer", "query", "expected"),
    [
        ("manager", {}, ["pending"]),
        ("manager", {"state": "decided"}, ["approved"]),
        ("hr_admin", {}, []),
        ("hr_admin", {"scope": "all"}, ["pending"]),
        ("colleague", {"scope": "all"}, []),
    ],
)
def test_approvals_list_follows_the_routing(
    request, employee, create_client, viewer, query, expected
):
    for status in ("pending", "approved", "cancelled"):
        AttendanceCorrectionFactory(employee=employee, status=status)
    client = create_client(request.getfixturevalue(viewer))

    page = client.get("/approvals/attendance-corrections", query).json()

    assert [correction["status"] for correction in page["results"]] == expected


@pytest.mark.parametrize(
    ("viewer", "path"),
    [("employee", "/attendance-corrections"), ("manager", "/approvals/attendance-corrections")],
)
def test_list_takes_two_queries(
    request, employee, create_client, django_assert_num_queries, viewer, path
):
    for day in range(1, 6):
        AttendanceCorrectionFactory(employee=employee, start_at=parse_instant(f"{day} 09:00"))
    client = create_client(request.getfixturevalue(viewer))

    with django_assert_num_queries(2):
        assert len(client.get(path).json()["results"]) == 5


@pytest.mark.django_db(transaction=True)
def test_one_of_concurrent_decisions_succeeds(manager, create_client, correction_url):
    def create_request(action):
        client = create_client(manager)
        return lambda: client.post(f"{correction_url}/{action}", {"note": "Checked"}).status_code

    statuses = run_concurrently(*map(create_request, ["approve", "reject"] * 4))

    assert sorted(statuses) == [200] + [409] * 7
