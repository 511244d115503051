from datetime import date

import pytest

from rakan.claims.tests.factories import ClaimFactory

SAME_FILE = {"receipt_count__sha256": "a" * 64}


def list_warnings(client, claim):
    warnings = client.get(f"/claims/{claim.id}").json()["duplicateWarnings"]
    return [
        (warning["reason"], warning["claim"] and warning["claim"]["title"]) for warning in warnings
    ]


@pytest.mark.parametrize("status", ["submitted", "approved", "reimbursed"])
def test_same_receipt_warns_owner_and_approver(create_client, employee, manager, status):
    ClaimFactory(employee=employee, status=status, description="Lunch, Bangsar", **SAME_FILE)
    claim = ClaimFactory(employee=employee, **SAME_FILE)

    assert list_warnings(create_client(employee), claim) == [("same_receipt", "Lunch, Bangsar")]
    assert list_warnings(create_client(manager), claim) == [("same_receipt", "Lunch, Bangsar")]


@pytest.mark.parametrize("status", ["draft", "rejected"])
def test_draft_or_rejected_claim_is_not_a_duplicate(owner_client, employee, status):
    ClaimFactory(employee=employee, status=status, amount_minor_units=500, **SAME_FILE)
    claim = ClaimFactory(employee=employee, amount_minor_units=500, **SAME_FILE)

    assert list_warnings(owner_client, claim) == []


def test_same_owner_date_and_amount_warns(owner_client, employee, colleague):
    ClaimFactory(employee=employee, amount_minor_units=500, description="Match")
    ClaimFactory(employee=employee, amount_minor_units=500, date=date(2025, 1, 1))
    ClaimFactory(employee=colleague, amount_minor_units=500)
    draft = ClaimFactory(employee=employee, amount_minor_units=500, status="draft")

    assert list_warnings(owner_client, draft) == [("same_date_and_amount", "Match")]


def test_warning_does_not_reveal_a_colleagues_claim(owner_client, employee, colleague):
    ClaimFactory.create_batch(2, employee=colleague, **SAME_FILE)
    claim = ClaimFactory(employee=employee, **SAME_FILE)

    assert list_warnings(owner_client, claim) == [("same_receipt", None)]


def test_warning_does_not_block_submission(owner_client, employee):
    ClaimFactory(employee=employee, **SAME_FILE)
    draft = ClaimFactory(employee=employee, status="draft", **SAME_FILE)

    assert owner_client.post(f"/claims/{draft.id}/submit").json()["status"] == "submitted"


def test_approval_list_flags_possible_duplicates(create_client, employee, manager):
    ClaimFactory(status="reimbursed", **SAME_FILE)
    ClaimFactory(employee=employee, status="approved", amount_minor_units=500)
    ClaimFactory(status="rejected", receipt_count__sha256="b" * 64)
    ClaimFactory(employee=employee, description="Same receipt", **SAME_FILE)
    ClaimFactory(employee=employee, description="Same amount", amount_minor_units=500)
    ClaimFactory(employee=employee, description="Unique", receipt_count__sha256="b" * 64)

    claims = create_client(manager).get("/approvals/claims").json()["results"]

    assert {claim["title"]: claim["isPossibleDuplicate"] for claim in claims} == {
        "Same receipt": True,
        "Same amount": True,
        "Unique": False,
    }
