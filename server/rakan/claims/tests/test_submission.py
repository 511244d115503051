import json
from pathlib import Path

import pytest
import time_machine

from rakan.claims.tests.factories import ClaimFactory
from rakan.company.models import ClaimCategory, CompanySettings
from rakan.media.tests.factories import MediaFileFactory

# The app's tests read the same file.
MILEAGE_CASES = json.loads((Path(__file__).parent / "mileage_cases.json").read_text())


def file_claim(client, body):
    """Create a draft and submit it. Return the first refusal, otherwise the submission."""
    response = client.post("/claims", body)
    if response.status_code != 201:
        return response.json()
    return client.post(f"/claims/{response.json()['id']}/submit").json()


@pytest.mark.parametrize("case", MILEAGE_CASES, ids=lambda case: case["distanceKm"])
def test_mileage_amount_rounds_half_up(owner_client, mileage_body, case):
    CompanySettings.objects.update(mileage_rate_minor_units=case["rateMinorUnits"])

    claim = file_claim(owner_client, {**mileage_body, "distanceKm": float(case["distanceKm"])})

    assert claim["amount"] == {"minorUnits": case["amountMinorUnits"], "currency": "MYR"}


@pytest.mark.parametrize(
    ("minor_units", "expected_errors"),
    [
        (0, {"amount": ["not_positive"]}),
        (1, None),
        (1_000_000, None),
        (1_000_001, {"amount": ["max_value"]}),
    ],
)
def test_expense_amount_limits(owner_client, expense_body, minor_units, expected_errors):
    body = {**expense_body, "amount": {"minorUnits": minor_units, "currency": "MYR"}}

    assert file_claim(owner_client, body).get("fields") == expected_errors


@pytest.mark.parametrize(
    ("distance_km", "expected_errors"),
    [(0, {"distanceKm": ["not_positive"]}), (2000, None), (2000.01, {"distanceKm": ["max_value"]})],
)
def test_distance_limits(owner_client, mileage_body, distance_km, expected_errors):
    body = {**mileage_body, "distanceKm": distance_km}

    assert file_claim(owner_client, body).get("fields") == expected_errors


@pytest.mark.parametrize(
    ("body_fixture", "receipt_count", "expected_errors"),
    [
        ("expense_body", 0, {"receiptUrls": ["required"]}),
        ("expense_body", 5, None),
        ("expense_body", 6, {"receiptUrls": ["too_many_receipts"]}),
        ("mileage_body", 0, None),
        ("mileage_body", 5, None),
        ("mileage_body", 6, {"receiptUrls": ["too_many_receipts"]}),
    ],
)
def test_receipt_count_limits(
    request, owner_client, employee, body_fixture, receipt_count, expected_errors
):
    urls = [MediaFileFactory(uploader=employee).url for _ in range(receipt_count)]
    body = {**request.getfixturevalue(body_fixture), "receiptUrls": urls}

    assert file_claim(owner_client, body).get("fields") == expected_errors


@pytest.mark.parametrize(
    ("kind", "expected_fields"),
    [
        ("expense", {"description", "category", "amount", "receiptUrls"}),
        ("mileage", {"description", "fromPlace", "toPlace", "distanceKm"}),
    ],
)
def test_submission_reports_every_missing_field(owner_client, kind, expected_fields):
    assert file_claim(owner_client, {"kind": kind})["fields"].keys() == expected_fields


@pytest.mark.parametrize(
    ("claim_date", "expected_errors"),
    [("2027-03-01", None), ("2027-03-02", {"date": ["future_date"]})],
)
def test_future_date_is_judged_in_the_company_time_zone(
    create_client, employee, mileage_body, claim_date, expected_errors
):
    with time_machine.travel("2027-02-28T23:30:00Z"):
        result = file_claim(create_client(employee), {**mileage_body, "date": claim_date})

    assert result.get("fields") == expected_errors


def test_withdrawn_category_cannot_be_submitted(owner_client, expense_body):
    ClaimCategory.objects.update(is_active=False)

    assert file_claim(owner_client, expense_body)["fields"] == {
        "category": ["category_unavailable"]
    }


def test_rate_is_taken_at_submission(owner_client, mileage_body):
    draft_id = owner_client.post("/claims", mileage_body).json()["id"]
    CompanySettings.objects.update(mileage_rate_minor_units=80)

    claim = owner_client.post(f"/claims/{draft_id}/submit").json()

    assert (claim["ratePerKm"]["minorUnits"], claim["amount"]["minorUnits"]) == (80, 10000)


def test_submitted_claim_keeps_its_rate(owner_client, mileage_body):
    claim_id = file_claim(owner_client, mileage_body)["id"]
    CompanySettings.objects.update(mileage_rate_minor_units=80)

    assert owner_client.get(f"/claims/{claim_id}").json()["amount"]["minorUnits"] == 7500


def test_submitted_claim_names_its_approver(owner_client, expense_body):
    claim = file_claim(owner_client, expense_body)

    assert [approver["name"] for approver in claim["approvers"]] == ["Daniel Tan"]


def test_claim_waits_when_nobody_can_approve_it(create_client, hr_admin):
    draft = ClaimFactory(employee=hr_admin, status="draft")

    claim = create_client(hr_admin).post(f"/claims/{draft.id}/submit").json()

    assert (claim["status"], claim["approvers"]) == ("submitted", [])
