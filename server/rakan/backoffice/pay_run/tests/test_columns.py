import pytest

from rakan.backoffice.pay_run.tests.support import (
    EXPORT,
    confirm_columns,
    post_to_pay_run,
    review_export,
    upload_export,
)
from rakan.payslips.models import PayRun

pytestmark = pytest.mark.usefixtures("create_staff")


def test_columns_are_suggested_from_the_headings_and_their_order(backoffice_client):
    forms = upload_export(backoffice_client).context["column_forms"]

    assert [(form.heading, form.initial["role"]) for form in forms] == [
        ("Staff ID", "employee_number"),
        ("Name", "ignored"),
        ("Basic", "earning"),
        ("OT", "earning"),
        ("Gross Pay", "gross"),
        ("EPF", "deduction"),
        ("Total Deductions", "ignored"),
        ("Nett Pay", "net"),
        ("EPF (2)", "ignored"),
    ]


def test_saved_mapping_skips_the_column_page_next_month(backoffice_client):
    review_export(backoffice_client)

    response = upload_export(backoffice_client, period="2027-03-01")

    assert "Publish 2 payslips" in response.text


def test_new_heading_returns_to_the_column_page(backoffice_client):
    review_export(backoffice_client)

    response = upload_export(backoffice_client, EXPORT.replace(",OT,", ",Commission,"))

    forms = response.context["column_forms"]
    assert [form.heading for form in forms if form.is_new] == ["Commission"]


@pytest.mark.parametrize(
    ("changes", "expected_message"),
    [
        ({"7-role": "ignored"}, "Choose the column for “Net pay”."),
        ({"6-role": "net"}, "The columns “Total Deductions” and “Nett Pay” mean the same thing."),
        ({"2-label": " "}, "Name this line."),
    ],
)
def test_unusable_mapping_is_refused(backoffice_client, changes, expected_message):
    response = confirm_columns(backoffice_client, upload_export(backoffice_client), **changes)

    assert expected_message in response.text


def test_column_page_shows_no_sample_of_a_published_month(backoffice_client):
    review_export(backoffice_client)
    post_to_pay_run(backoffice_client, "publish/")
    review_export(backoffice_client)

    response = backoffice_client.get(f"/admin/pay-run/{PayRun.objects.get().id}/columns/")

    assert "2,848.00" not in response.text
