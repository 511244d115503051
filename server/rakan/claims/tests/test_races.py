"""Each race is repeated, so that a missing lock does not pass by luck."""

from functools import partial
from uuid import uuid4

import pytest

from rakan.claims import batches, drafts, services
from rakan.claims.models import Claim, ReimbursementBatch
from rakan.claims.tests.factories import ClaimFactory
from rakan.core.errors import DomainError
from rakan.core.tests.concurrency import run_concurrently

pytestmark = pytest.mark.django_db(transaction=True)

ROUND_COUNT = 10


def run_race(*functions):
    """Return "success" or the error's HTTP status for each of `functions`."""

    def get_outcome(function):
        try:
            function()
        except DomainError as error:
            return error.status
        return "success"

    return run_concurrently(*(partial(get_outcome, function) for function in functions))


def test_approval_against_rejection_has_one_winner(employee, manager, hr_admin):
    for claim in ClaimFactory.create_batch(ROUND_COUNT, employee=employee):
        outcomes = run_race(
            partial(services.approve_claim, actor=manager, claim_id=claim.id),
            partial(services.reject_claim, actor=hr_admin, claim_id=claim.id, note="No"),
        )

        claim.refresh_from_db()
        assert (outcomes, claim.status) in [
            (["success", 409], "approved"),
            ([409, "success"], "rejected"),
        ]


def test_invalidating_edit_against_submission_has_one_winner(employee):
    for claim in ClaimFactory.create_batch(ROUND_COUNT, employee=employee, status="draft"):
        outcomes = run_race(
            partial(drafts.update_draft, actor=employee, claim_id=claim.id, receipt_ids=[]),
            partial(services.submit_claim, actor=employee, claim_id=claim.id),
        )

        claim.refresh_from_db()
        assert (outcomes, claim.status, claim.receipts.count()) in [
            (["success", 400], "draft", 0),
            ([409, "success"], "submitted", 1),
        ]


def test_batch_against_single_reimbursement_has_one_winner(employee, hr_admin):
    for claim in ClaimFactory.create_batch(ROUND_COUNT, employee=employee, status="approved"):
        outcomes = run_race(
            partial(
                batches.create_batch, actor=hr_admin, candidates=Claim.objects.filter(id=claim.id)
            ),
            partial(services.reimburse_claim, actor=hr_admin, claim_id=claim.id),
        )

        claim.refresh_from_db()
        assert (outcomes, claim.status, claim.batch is not None) in [
            (["success", 409], "approved", True),
            ([409, "success"], "reimbursed", False),
        ]


def test_two_batches_never_share_a_claim(employee, hr_admin):
    create_batch = partial(batches.create_batch, actor=hr_admin, candidates=Claim.objects.all())
    for _ in range(ROUND_COUNT):
        ClaimFactory(employee=employee, status="approved")

        assert set(run_race(create_batch, create_batch)) == {"success", 409}

    assert ReimbursementBatch.objects.count() == ROUND_COUNT


def test_batch_payment_against_cancellation_has_one_winner(employee, hr_admin):
    for claim in ClaimFactory.create_batch(ROUND_COUNT, employee=employee, status="approved"):
        batch = batches.create_batch(actor=hr_admin, candidates=Claim.objects.filter(id=claim.id))

        outcomes = run_race(
            partial(batches.pay_batch, actor=hr_admin, batch_id=batch.id, reference="MBB-1"),
            partial(batches.cancel_batch, actor=hr_admin, batch_id=batch.id),
        )

        claim.refresh_from_db()
        assert (outcomes, claim.status) in [
            (["success", 409], "reimbursed"),
            ([409, "success"], "approved"),
        ]


def test_concurrent_replays_create_one_draft(employee):
    for _ in range(ROUND_COUNT):
        create_draft = partial(
            drafts.create_draft, employee=employee, claim_id=uuid4(), kind="expense"
        )

        results = run_concurrently(create_draft, create_draft)

        assert sorted(is_new for _, is_new in results) == [False, True]
