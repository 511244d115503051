import pytest

from rakan.claims.batches import cancel_batch, create_batch, pay_batch
from rakan.claims.models import Claim, ClaimStatusChange
from rakan.claims.tests.factories import ClaimFactory, MileageClaimFactory
from rakan.core.errors import ConflictError, ForbiddenError, InvalidFieldsError


@pytest.fixture
def claim(employee):
    return ClaimFactory(employee=employee, status="approved", amount_minor_units=4820)


@pytest.fixture
def batch(claim, hr_admin):
    return create_batch(actor=hr_admin, candidates=Claim.objects.all())


def test_batch_takes_only_approved_claims_outside_other_batches(batch, hr_admin):
    for status in ("draft", "submitted", "approved", "rejected", "reimbursed"):
        ClaimFactory(status=status, amount_minor_units=1050)

    new_batch = create_batch(actor=hr_admin, candidates=Claim.objects.all())

    assert (new_batch.claims.get().status, new_batch.total_minor_units) == ("approved", 1050)


def test_claim_in_an_open_batch_cannot_be_reimbursed_singly(create_client, batch, claim, hr_admin):
    response = create_client(hr_admin).post(f"/claims/{claim.id}/reimburse")

    assert (response.status_code, response.json()["code"]) == (409, "claim_in_batch")


def test_payment_puts_the_reference_on_each_claim(owner_client, batch, claim, hr_admin):
    pay_batch(actor=hr_admin, batch_id=batch.id, reference="MBB-0315")

    last_change = owner_client.get(f"/claims/{claim.id}").json()["history"][-1]
    assert (last_change["status"], last_change["note"]) == ("reimbursed", "MBB-0315")


def test_claim_approved_later_is_not_paid_by_the_batch(batch, hr_admin):
    later_claim = ClaimFactory(status="approved")

    pay_batch(actor=hr_admin, batch_id=batch.id, reference="MBB-0315")

    later_claim.refresh_from_db()
    assert later_claim.status == "approved"


def test_payment_needs_a_reference(batch, hr_admin):
    with pytest.raises(InvalidFieldsError, match="reference: required"):
        pay_batch(actor=hr_admin, batch_id=batch.id, reference=" ")


def test_batch_is_paid_once(batch, hr_admin):
    pay_batch(actor=hr_admin, batch_id=batch.id, reference="MBB-0315")

    with pytest.raises(ConflictError, match="already paid"):
        pay_batch(actor=hr_admin, batch_id=batch.id, reference="MBB-0316")


def test_cancellation_releases_the_claims(create_client, batch, claim, hr_admin):
    cancel_batch(actor=hr_admin, batch_id=batch.id)

    assert create_client(hr_admin).post(f"/claims/{claim.id}/reimburse").status_code == 200


def test_manager_cannot_create_a_batch(claim, manager):
    with pytest.raises(ForbiddenError):
        create_batch(actor=manager, candidates=Claim.objects.all())


def test_150_claims_are_paid_with_one_notification_for_each_owner(
    django_assert_max_num_queries, employee, colleague, hr_admin
):
    for owner in (employee, colleague):
        MileageClaimFactory.create_batch(75, employee=owner, status="approved")

    with django_assert_max_num_queries(25):
        batch = create_batch(actor=hr_admin, candidates=Claim.objects.all())
        pay_batch(actor=hr_admin, batch_id=batch.id, reference="MBB-0315")

    assert Claim.objects.filter(status="reimbursed").count() == 150
    assert ClaimStatusChange.objects.filter(status="reimbursed").count() == 150
    assert employee.notifications.get().body == "Aina Yusof marked 75 of your claims as paid."
