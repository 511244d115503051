import io

import pytest

from rakan.accounts.tests.factories import EmployeeFactory
from rakan.backoffice.imports.services import apply_import, read_import_file
from rakan.backoffice.pay_run.importer import PayslipImporter
from rakan.payslips.models import Payslip
from rakan.payslips.tests.factories import PayslipFactory

CLEAN_FILE = (
    "employee_number,period,gross,net,earning: Basic salary,deduction: EPF\n"
    "00123,2027-02,3000.00,2670.00,3000.00,330.00\n"
)
SAVED_BY_EXCEL_FILE = (
    "\ufeffPayroll;;\n\n"
    "Employee No;Period;Gross Pay;NET;Earning:Basic salary;Deduction : EPF\n"
    "123;Feb-27;RM 3,000.00;2,670.00;3000;(330.00)\n"
)


@pytest.fixture(autouse=True)
def employee(db):
    return EmployeeFactory(employee_number="00123")


def import_payslips(text):
    table = read_import_file(importer=PayslipImporter(), file=io.BytesIO(text.encode()))
    return apply_import(importer_class=PayslipImporter, table=table, file_name="a.csv", actor=None)


@pytest.mark.parametrize("text", [CLEAN_FILE, SAVED_BY_EXCEL_FILE])
def test_row_becomes_an_unpublished_payslip(text):
    import_payslips(text)

    assert Payslip.objects.values_list("status", "earnings", "deductions").get() == (
        "draft",
        [{"label": "Basic salary", "amount": 300000}],
        [{"label": "EPF", "amount": 33000}],
    )


def test_same_file_twice_changes_nothing():
    import_payslips(CLEAN_FILE)

    report = import_payslips(CLEAN_FILE)

    assert (report.changes, report.unchanged_count) == ([], 1)


def test_row_that_does_not_add_up_is_refused_with_the_difference():
    report = import_payslips(CLEAN_FILE.replace("2027-02,3000.00", "2027-02,3050.00"))

    assert report.errors == [
        (
            2,
            "gross",
            "Earnings come to 3,000.00 MYR but gross pay is 3,050.00 MYR: "
            "a difference of 50.00 MYR.",
        )
    ]
    assert not Payslip.objects.exists()


def test_row_for_a_published_month_becomes_a_draft_and_reveals_no_stored_amount(employee):
    PayslipFactory(employee=employee)

    report = import_payslips(CLEAN_FILE)

    assert "4,681.35" not in str(report)
    assert sorted(Payslip.objects.values_list("status", flat=True)) == ["draft", "published"]


def test_template_row_adds_up(backoffice_client):
    response = backoffice_client.get("/admin/imports/payslips/template.csv")

    assert import_payslips(response.getvalue().decode()).created_count == 1
