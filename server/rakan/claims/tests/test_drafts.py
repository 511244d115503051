from uuid import uuid4

import pytest

from rakan.claims.models import Claim
from rakan.claims.tests.factories import ClaimFactory, MileageClaimFactory
from rakan.company.models import CompanySettings
from rakan.media.tests.factories import MediaFileFactory


def test_draft_may_be_incomplete(owner_client):
    response = owner_client.post("/claims", {"kind": "expense"})

    assert response.status_code == 201
    assert response.json()["status"] == "draft"
    assert [change["status"] for change in response.json()["history"]] == ["draft"]


def test_replayed_id_returns_the_stored_draft(owner_client, expense_body):
    body = {**expense_body, "id": str(uuid4())}
    owner_client.post("/claims", body)

    response = owner_client.post("/claims", {**body, "description": "Changed"})

    assert (response.status_code, response.json()["description"]) == (200, "Client lunch")
    assert Claim.objects.count() == 1


def test_id_of_another_employees_claim_is_a_conflict(owner_client):
    response = owner_client.post("/claims", {"kind": "expense", "id": str(ClaimFactory().id)})

    assert (response.status_code, response.json()["code"]) == (409, "id_conflict")


def test_update_keeps_the_fields_that_it_does_not_name(owner_client, employee):
    draft = ClaimFactory(employee=employee, status="draft", amount_minor_units=4820)

    claim = owner_client.patch(f"/claims/{draft.id}", {"description": "Tolls"}).json()

    assert (claim["description"], claim["amount"]["minorUnits"]) == ("Tolls", 4820)
    assert len(claim["receipts"]) == 1


def test_receipts_keep_the_order_of_the_request(owner_client, employee):
    urls = [MediaFileFactory(uploader=employee).url for _ in range(3)]
    draft_id = owner_client.post("/claims", {"kind": "expense", "receiptUrls": urls}).json()["id"]

    response = owner_client.patch(f"/claims/{draft_id}", {"receiptUrls": [urls[2], urls[0]]})

    assert response.json()["receiptUrls"] == [urls[2], urls[0]]


def test_changing_to_an_expense_clears_the_trip_and_its_amount(owner_client, employee):
    draft = MileageClaimFactory(employee=employee, status="draft")

    claim = owner_client.patch(f"/claims/{draft.id}", {"kind": "expense"}).json()

    assert (claim["fromPlace"], claim["distanceKm"], claim["ratePerKm"]) == ("", None, None)
    assert claim["amount"]["minorUnits"] == 0


def test_server_ignores_the_amount_sent_with_a_mileage_claim(owner_client, mileage_body):
    body = {**mileage_body, "amount": {"minorUnits": 999999, "currency": "MYR"}}

    assert owner_client.post("/claims", body).json()["amount"]["minorUnits"] == 7500


def test_mileage_draft_follows_a_rate_change(owner_client, employee):
    draft = MileageClaimFactory(employee=employee, status="draft")
    CompanySettings.objects.update(mileage_rate_minor_units=80)

    assert owner_client.get(f"/claims/{draft.id}").json()["amount"]["minorUnits"] == 10000
    assert owner_client.get("/claims").json()["results"][0]["amount"]["minorUnits"] == 10000


def test_update_cannot_set_the_status(owner_client, employee):
    draft = ClaimFactory(employee=employee, status="draft")

    response = owner_client.patch(f"/claims/{draft.id}", {"status": "approved"})

    assert response.json()["status"] == "draft"


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"kind": "bonus"}, {"kind": ["invalid_choice"]}),
        ({"amount": {"minorUnits": -1, "currency": "MYR"}}, {"amount": ["not_positive"]}),
        ({"amount": {"minorUnits": 2**40, "currency": "MYR"}}, {"amount": ["max_value"]}),
        ({"amount": {"minorUnits": 19.9, "currency": "MYR"}}, {"amount": ["invalid"]}),
        ({"amount": {"minorUnits": 100, "currency": "USD"}}, {"amount": ["invalid_choice"]}),
        ({"distanceKm": 1.234}, {"distanceKm": ["max_decimal_places"]}),
        ({"distanceKm": -1}, {"distanceKm": ["min_value"]}),
        ({"distanceKm": "NaN"}, {"distanceKm": ["invalid"]}),
        ({"distanceKm": 1e30}, {"distanceKm": ["max_digits"]}),
        ({"date": "9999-12-31"}, {"date": ["out_of_range"]}),
        ({"description": "a\x00b"}, {"description": ["null_characters_not_allowed"]}),
        ({"description": "a" * 501}, {"description": ["max_length"]}),
        (
            {"category": "00000000-0000-0000-0000-000000000001"},
            {"category": ["category_unavailable"]},
        ),
        ({"receiptUrls": ["https://example.com/a.jpg"]}, {"receiptUrls": ["file_not_found"]}),
    ],
)
def test_malformed_field_is_refused(owner_client, fields, expected_errors):
    response = owner_client.post("/claims", {"kind": "expense", **fields})

    assert (response.status_code, response.json()["fields"]) == (400, expected_errors)
    assert not Claim.objects.exists()


def test_another_employees_file_cannot_be_attached(owner_client, colleague):
    body = {"kind": "expense", "receiptUrls": [MediaFileFactory(uploader=colleague).url]}

    assert owner_client.post("/claims", body).json()["fields"] == {
        "receiptUrls": ["file_not_found"]
    }


def test_refused_update_keeps_the_draft(owner_client, employee):
    draft = ClaimFactory(employee=employee, status="draft")
    spreadsheet = MediaFileFactory(uploader=employee, kind="other")

    response = owner_client.patch(
        f"/claims/{draft.id}", {"description": "Changed", "receiptUrls": [spreadsheet.url]}
    )

    assert response.json()["fields"] == {"receiptUrls": ["file_type_not_allowed"]}
    draft.refresh_from_db()
    assert (draft.description, draft.receipts.count()) == ("Client lunch", 1)


def test_copy_of_a_rejected_claim_is_a_draft_with_its_receipts(owner_client, employee):
    source = ClaimFactory(employee=employee, status="rejected", amount_minor_units=4820)

    copy = owner_client.post(f"/claims/{source.id}/copy").json()

    assert copy["id"] != str(source.id)
    assert (copy["status"], copy["amount"]["minorUnits"]) == ("draft", 4820)
    assert copy["receiptUrls"] == [source.receipts.get().file.url]
    assert copy["duplicateWarnings"] == []


def test_replayed_copy_creates_one_draft(owner_client, employee):
    source = ClaimFactory(employee=employee, status="rejected")
    body = {"id": str(uuid4())}

    responses = [owner_client.post(f"/claims/{source.id}/copy", body) for _ in range(2)]

    assert [response.status_code for response in responses] == [201, 200]
    assert Claim.objects.filter(status="draft").count() == 1
