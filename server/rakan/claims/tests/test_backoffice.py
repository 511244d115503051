import io

import openpyxl
import pytest
from django.urls import reverse
from pytest_django.asserts import assertContains, assertNotContains

from rakan.claims.batches import create_batch
from rakan.claims.models import Claim, ReimbursementBatch
from rakan.claims.tests.factories import ClaimFactory, MileageClaimFactory
from rakan.company.models import ClaimCategory

CLAIM_LIST_URL = "/admin/claims/claim/"
CONFIRMED = {"_confirmed": "1"}


def get_claim_url(claim):
    return reverse("admin:claims_claim_change", args=[claim.id])


@pytest.fixture
def batch(employee, hr_admin):
    employee.employee_number = "00109"
    employee.save()
    ClaimFactory(employee=employee, status="approved", amount_minor_units=4820, description="=1+1")
    MileageClaimFactory(employee=employee, status="approved")
    return create_batch(actor=hr_admin, candidates=Claim.objects.all())


def test_drafts_are_not_listed_or_shown(backoffice_client):
    draft = ClaimFactory(status="draft", description="Private draft")

    assertNotContains(backoffice_client.get(CLAIM_LIST_URL), "Private draft")
    assert backoffice_client.get(get_claim_url(draft)).status_code == 404


def test_list_filters_claims_to_reimburse(backoffice_client, batch):
    claim = ClaimFactory(status="approved")
    ClaimFactory(status="submitted")

    response = backoffice_client.get(CLAIM_LIST_URL, {"stage": "to_reimburse"})

    assert list(response.context["cl"].result_list) == [claim]


def test_list_filters_by_batch(backoffice_client, batch):
    ClaimFactory(status="approved")

    assert (
        backoffice_client.get(CLAIM_LIST_URL, {"batch": batch.id}).context["cl"].result_count == 2
    )


def test_claim_page_shows_receipts_and_escapes_text(backoffice_client):
    claim = ClaimFactory(description="<b>Lunch</b>")

    response = backoffice_client.get(get_claim_url(claim))

    assertContains(response, claim.receipts.get().file.backoffice_thumbnail_url)
    assertContains(response, "&lt;b&gt;Lunch&lt;/b&gt;")


def test_posting_to_the_claim_page_changes_nothing(backoffice_client):
    claim = ClaimFactory(amount_minor_units=4820)

    backoffice_client.post(get_claim_url(claim), {"status": "reimbursed", "amount_minor_units": 1})

    claim.refresh_from_db()
    assert (claim.status, claim.amount_minor_units) == ("submitted", 4820)


@pytest.mark.parametrize("model_name", ["claim", "reimbursementbatch"])
def test_there_is_no_add_or_delete_form(backoffice_client, batch, model_name):
    record_id = batch.claims.first().id if model_name == "claim" else batch.id
    list_url = f"/admin/claims/{model_name}/"

    assert backoffice_client.post(f"{list_url}add/").status_code == 403
    assert (
        backoffice_client.post(f"{list_url}{record_id}/delete/", {"post": "1"}).status_code == 403
    )


@pytest.mark.parametrize(
    ("status", "action", "note", "expected_status"),
    [
        ("submitted", "approve", "", "approved"),
        ("submitted", "reject", "No receipt", "rejected"),
        ("submitted", "reject", " ", "submitted"),
        ("submitted", "reimburse", "", "submitted"),
        ("approved", "reimburse", "", "reimbursed"),
        ("rejected", "approve", "", "rejected"),
    ],
)
def test_actions_follow_the_state_machine(backoffice_client, status, action, note, expected_status):
    claim = ClaimFactory(status=status)

    backoffice_client.post(reverse(f"claim-{action}", args=[claim.id]), {**CONFIRMED, "note": note})

    claim.refresh_from_db()
    assert claim.status == expected_status


def test_admin_cannot_approve_their_own_claim(backoffice_client, hr_admin):
    claim = ClaimFactory(employee=hr_admin)

    response = backoffice_client.post(reverse("claim-approve", args=[claim.id]), CONFIRMED)

    assertContains(response, "Nobody can decide their own request.")


def test_opening_the_new_batch_page_creates_nothing(backoffice_client):
    ClaimFactory(status="approved", amount_minor_units=123450)

    assertContains(backoffice_client.get(reverse("batch-create")), "1,234.50 MYR")
    assert not ReimbursementBatch.objects.exists()


def test_new_batch_without_claims_explains_why(backoffice_client):
    response = backoffice_client.get(reverse("batch-create"), follow=True)

    assertContains(response, "There are no approved claims to put in a batch.")


def test_selected_claims_become_a_batch(backoffice_client):
    selected_claim, _ = ClaimFactory.create_batch(2, status="approved")
    selection = {"action": "create_batch", "_selected_action": [selected_claim.id]}

    backoffice_client.post(CLAIM_LIST_URL, {**selection, **CONFIRMED})

    assert list(ReimbursementBatch.objects.get().claims.all()) == [selected_claim]


def test_batch_is_marked_paid(backoffice_client, batch):
    body = {**CONFIRMED, "reference": "MBB-0315"}

    response = backoffice_client.post(reverse("batch-pay", args=[batch.id]), body, follow=True)

    assertContains(response, "MBB-0315")
    assert set(Claim.objects.values_list("status", flat=True)) == {"reimbursed"}


def test_batch_is_cancelled(backoffice_client, batch):
    backoffice_client.post(reverse("batch-cancel", args=[batch.id]), CONFIRMED)

    assertContains(backoffice_client.get("/admin/claims/reimbursementbatch/"), "Cancelled")
    assert not batch.claims.exists()


def test_csv_export_totals_each_employee(backoffice_client, batch):
    response = backoffice_client.get(reverse("batch-export", args=[batch.id]), {"format": "csv"})

    assert response.getvalue().decode("utf-8-sig").splitlines() == [
        "Employee number,Name,Department,Claims,Total (MYR)",
        "00109,Nur Aisyah Rahman,Sales,2,123.20",
    ]


def test_xlsx_export_keeps_text_as_text_and_amounts_as_numbers(backoffice_client, batch):
    response = backoffice_client.get(
        reverse("batch-export", args=[batch.id]), {"content": "claims"}
    )

    row = openpyxl.load_workbook(io.BytesIO(response.getvalue())).active[2]
    assert [(row[index].value, row[index].data_type) for index in (0, 5, 9)] == [
        ("00109", "s"),
        ("=1+1", "s"),
        (48.2, "n"),
    ]


def test_export_needs_an_admin(client, batch):
    response = client.get(reverse("batch-export", args=[batch.id]))

    assert response.url.startswith("/admin/login/")


def test_new_category_is_offered_in_three_languages(backoffice_client, owner_client):
    ClaimCategory.objects.all().delete()
    names = {"name_en": "Petrol", "name_ms": "Minyak", "name_zh": "汽油费"}

    backoffice_client.post(
        "/admin/company/claimcategory/add/",
        {**names, "icon": "travel", "position": 1, "is_active": "on"},
    )

    [category] = owner_client.get("/company").json()["claimCategories"]
    assert category["names"] == {"en": "Petrol", "ms": "Minyak", "zh": "汽油费"}


def test_category_in_use_cannot_be_deleted(backoffice_client):
    category = ClaimFactory(status="draft").category

    response = backoffice_client.get(f"/admin/company/claimcategory/{category.id}/delete/")

    assert response.status_code == 403
