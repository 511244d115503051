from datetime import date

import pytest

from rakan.accounts.tests.factories import EmployeeFactory
from rakan.claims.batches import create_batch
from rakan.claims.models import Claim
from rakan.claims.summary import get_claim_summary
from rakan.claims.tests.factories import ClaimFactory, MileageClaimFactory


def list_titles(client, path):
    return [claim["title"] for claim in client.get(path).json()["results"]]


def test_own_list_is_latest_date_first(owner_client, employee, colleague):
    ClaimFactory(employee=employee, date=date(2025, 3, 1), description="Tolls")
    MileageClaimFactory(employee=employee, date=date(2025, 3, 9))
    ClaimFactory(employee=colleague)

    assert list_titles(owner_client, "/claims") == ["HQ → Seremban", "Tolls"]


def test_own_list_filters_by_status(owner_client, employee):
    ClaimFactory(employee=employee, status="draft", description="Toner")
    ClaimFactory(employee=employee, status="approved")

    assert list_titles(owner_client, "/claims?status=draft") == ["Toner"]


def test_pages_of_one_date_hold_each_claim_once(owner_client, employee):
    MileageClaimFactory.create_batch(25, employee=employee)

    first_page = owner_client.get("/claims").json()
    second_page = owner_client.get("/claims", {"cursor": first_page["nextCursor"]}).json()

    assert len({claim["id"] for claim in first_page["results"] + second_page["results"]}) == 25
    assert second_page["nextCursor"] is None


def test_totals_count_submitted_and_approved_claims(owner_client, employee):
    for status in ("draft", "submitted", "submitted", "approved", "rejected", "reimbursed"):
        ClaimFactory(employee=employee, status=status, amount_minor_units=1050)

    assert owner_client.get("/claims/totals").json() == {
        "submitted": {"claimCount": 2, "amount": {"minorUnits": 2100, "currency": "MYR"}},
        "approved": {"claimCount": 1, "amount": {"minorUnits": 1050, "currency": "MYR"}},
    }


def test_recent_trips_list_each_own_route_once(owner_client, employee, colleague):
    MileageClaimFactory(employee=employee, date=date(2025, 3, 1))
    MileageClaimFactory(employee=employee, date=date(2025, 3, 2), to_place="Klang")
    MileageClaimFactory(employee=employee, date=date(2025, 3, 3))
    MileageClaimFactory(employee=employee, status="draft", to_place="Ipoh")
    MileageClaimFactory(employee=employee, status="rejected", to_place="Melaka")
    MileageClaimFactory(employee=colleague, to_place="Kuantan")

    trips = owner_client.get("/claims/recent-trips").json()

    assert [trip["toPlace"] for trip in trips] == ["Seremban", "Klang"]


def test_manager_sees_their_reports_waiting_claims_oldest_first(create_client, employee, manager):
    ClaimFactory(employee=employee, description="First")
    ClaimFactory(employee=employee, description="Second")
    ClaimFactory(employee=employee, status="draft")
    ClaimFactory(employee=employee, status="approved")
    ClaimFactory(employee=manager)
    ClaimFactory()

    assert list_titles(create_client(manager), "/approvals/claims?scope=all") == ["First", "Second"]


def test_decided_list_is_latest_decision_first(create_client, employee, manager):
    for status in ("draft", "submitted", "reimbursed", "rejected", "approved"):
        ClaimFactory(employee=employee, status=status, description=status)

    titles = list_titles(create_client(manager), "/approvals/claims?state=decided")

    assert titles == ["approved", "rejected", "reimbursed"]


@pytest.mark.parametrize(
    ("scope", "expected_titles"),
    [("routed", ["No manager"]), ("all", ["No manager", "Has a manager"])],
)
def test_admin_list_opens_on_routed_claims(
    create_client, employee, hr_admin, scope, expected_titles
):
    ClaimFactory(employee=EmployeeFactory(), description="No manager")
    ClaimFactory(employee=employee, description="Has a manager")
    ClaimFactory(employee=hr_admin, description="Own")

    titles = list_titles(create_client(hr_admin), f"/approvals/claims?scope={scope}")

    assert titles == expected_titles


def test_claims_in_an_open_batch_leave_the_reimbursement_list(create_client, hr_admin):
    ClaimFactory(status="approved", amount_minor_units=64000)
    create_batch(actor=hr_admin, candidates=Claim.objects.all())
    ClaimFactory(status="approved", amount_minor_units=4820, description="Tolls")
    client = create_client(hr_admin)

    totals = client.get("/approvals/reimbursements/totals").json()

    assert list_titles(client, "/approvals/reimbursements") == ["Tolls"]
    assert totals["toReimburse"]["amount"]["minorUnits"] == 4820
    assert totals["inOpenBatches"]["amount"]["minorUnits"] == 64000


@pytest.mark.parametrize("path", ["/approvals/reimbursements", "/approvals/reimbursements/totals"])
def test_reimbursement_lists_are_for_admins(create_client, manager, path):
    assert create_client(manager).get(path).status_code == 403


@pytest.mark.parametrize(
    ("role", "path"),
    [
        ("employee", "/claims"),
        ("manager", "/approvals/claims"),
        ("manager", "/approvals/claims?state=decided"),
        ("hr_admin", "/approvals/reimbursements"),
    ],
)
def test_list_takes_one_query_after_authentication(
    request, create_client, django_assert_num_queries, employee, role, path
):
    for status in ("submitted", "approved"):
        ClaimFactory.create_batch(2, employee=employee, status=status)
        MileageClaimFactory(employee=employee, status=status)
    client = create_client(request.getfixturevalue(role))

    with django_assert_num_queries(2):
        assert client.get(path).status_code == 200


@pytest.mark.parametrize(
    ("role", "expected_counts", "query_count"),
    [("employee", (0, 0), 0), ("manager", (2, 0), 1), ("hr_admin", (1, 3), 1)],
)
def test_home_counts_waiting_and_payable_claims_for_each_role(
    request, django_assert_num_queries, employee, role, expected_counts, query_count
):
    MileageClaimFactory.create_batch(2, employee=employee)
    MileageClaimFactory.create_batch(3, employee=employee, status="approved")
    MileageClaimFactory(employee=EmployeeFactory())
    viewer = request.getfixturevalue(role)

    with django_assert_num_queries(query_count):
        summary = get_claim_summary(employee=viewer)

    assert (summary["waiting_count"], summary["to_reimburse_count"]) == expected_counts
