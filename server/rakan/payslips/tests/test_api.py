from datetime import date

import pytest

from rakan.payslips.services import withdraw_payslips
from rakan.payslips.tests.factories import DraftPayslipFactory, PayslipFactory, PayslipPdfFactory


@pytest.fixture
def payslip(employee, hr_admin):
    return PayslipFactory(employee=employee, pdf=PayslipPdfFactory(uploader=hr_admin))


def get_status_codes(client, payslip):
    return [client.get(url).status_code for url in (f"/payslips/{payslip.id}", payslip.pdf.url)]


def test_owner_reads_the_payslip_and_its_pdf(create_client, employee, payslip):
    assert get_status_codes(create_client(employee), payslip) == [200, 200]


@pytest.mark.parametrize("viewer_fixture", ["colleague", "manager", "hr_admin"])
def test_payslip_and_pdf_are_not_found_for_anyone_else(
    request, create_client, payslip, viewer_fixture
):
    client = create_client(request.getfixturevalue(viewer_fixture))

    assert get_status_codes(client, payslip) == [404, 404]
    assert client.get("/payslips").json()["results"] == []
    assert client.get("/payslips/years").json() == []


def test_payslip_and_pdf_are_not_found_for_the_owner_before_publication(create_client, employee):
    draft = DraftPayslipFactory(employee=employee, pdf=PayslipPdfFactory())
    client = create_client(employee)

    assert get_status_codes(client, draft) == [404, 404]
    assert client.get("/payslips").json()["results"] == []


def test_payslip_and_pdf_are_not_found_after_withdrawal(create_client, employee, hr_admin, payslip):
    withdraw_payslips(actor=hr_admin, payslip_ids=[payslip.id])

    assert get_status_codes(create_client(employee), payslip) == [404, 404]


def test_detail_has_the_lines_and_totals(create_client, employee):
    payslip = PayslipFactory(employee=employee)

    body = create_client(employee).get(f"/payslips/{payslip.id}").json()

    assert body["period"] == "2027-02"
    assert body["earnings"][0] == {
        "label": "Basic salary",
        "amount": {"minorUnits": 520000, "currency": "MYR"},
    }
    assert body["totalDeductions"]["minorUnits"] == 86865
    assert body["net"]["minorUnits"] == 468135
    assert body["pdfUrl"] is None


def test_list_is_newest_first_with_the_salary_before_a_titled_payslip(create_client, employee):
    PayslipFactory(employee=employee, period=date(2026, 12, 1), title="Bonus")
    PayslipFactory(employee=employee, period=date(2026, 12, 1))
    PayslipFactory(employee=employee, period=date(2027, 1, 1))

    results = create_client(employee).get("/payslips").json()["results"]

    assert [(item["period"], item["title"]) for item in results] == [
        ("2027-01", ""),
        ("2026-12", ""),
        ("2026-12", "Bonus"),
    ]


def test_year_filters_the_list(create_client, employee):
    PayslipFactory(employee=employee, period=date(2026, 12, 1))
    PayslipFactory(employee=employee, period=date(2027, 1, 1))

    results = create_client(employee).get("/payslips", {"year": 2026}).json()["results"]

    assert [item["period"] for item in results] == ["2026-12"]


def test_pages_return_each_payslip_once(create_client, employee):
    for month in range(1, 9):
        for title in ("", "Bonus", "Commission"):
            PayslipFactory(employee=employee, period=date(2026, month, 1), title=title)
    client = create_client(employee)

    first_page = client.get("/payslips").json()
    second_page = client.get("/payslips", {"cursor": first_page["nextCursor"]}).json()

    payslip_ids = [item["id"] for item in first_page["results"] + second_page["results"]]
    assert len(payslip_ids) == len(set(payslip_ids)) == 24


def test_year_totals_count_only_published_payslips(create_client, employee):
    PayslipFactory(employee=employee, period=date(2026, 12, 1))
    PayslipFactory(employee=employee, period=date(2027, 1, 1))
    PayslipFactory(employee=employee, period=date(2027, 2, 1))
    DraftPayslipFactory(employee=employee, period=date(2027, 3, 1))

    years = create_client(employee).get("/payslips/years").json()

    assert [
        (year["year"], *(year[name]["minorUnits"] for name in ("gross", "totalDeductions", "net")))
        for year in years
    ] == [(2027, 1110000, 173730, 936270), (2026, 555000, 86865, 468135)]


def test_list_takes_one_query_after_authentication(
    create_client, employee, django_assert_num_queries
):
    for month in range(1, 13):
        PayslipFactory(employee=employee, period=date(2026, month, 1))
    client = create_client(employee)

    with django_assert_num_queries(2):
        client.get("/payslips")
