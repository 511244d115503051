import pytest

from rakan.backoffice.pay_run.tests.support import (
    AISYAH_ROW,
    HEADER,
    KUMAR_ROW,
    post_to_pay_run,
    review_export,
)
from rakan.payslips.models import Payslip

pytestmark = pytest.mark.usefixtures("create_staff")


def test_review_shows_the_totals_without_the_reports_own_total_row(backoffice_client):
    context = review_export(backoffice_client).context

    assert (context["gross"], context["net"]) == ("5,200.00 MYR", "4,628.00 MYR")
    assert context["plan"].skipped_row_numbers == [6, 7]
    assert context["unpaid_names"] == ["Aina Yusof"]


@pytest.mark.parametrize(
    ("row", "expected_error"),
    [
        (
            KUMAR_ROW.replace("1780", "1870"),
            (
                3,
                "Nett Pay",
                "Earnings less deductions come to 1,780.00 MYR but net pay is 1,870.00 MYR: "
                "a difference of 90.00 MYR.",
            ),
        ),
        (
            KUMAR_ROW.replace("00456,Kumar", "999,Kumar Raman"),
            (3, "Staff ID", "No employee has the number “999”."),
        ),
        (
            KUMAR_ROW.replace("00456", ""),
            (3, "Staff ID", "This cell is empty, and the column is required."),
        ),
        (AISYAH_ROW, (3, "Staff ID", "Row 2 has the same employee, month and title.")),
    ],
)
def test_one_wrong_row_is_named_and_blocks_the_whole_run(backoffice_client, row, expected_error):
    response = review_export(backoffice_client, HEADER + AISYAH_ROW + row)

    post_to_pay_run(backoffice_client, "publish/")

    assert response.context["plan"].errors == [expected_error]
    assert not Payslip.objects.exists()


def test_export_of_another_month_is_refused(backoffice_client):
    response = review_export(backoffice_client, f"Month,{HEADER}Jan 2027,{KUMAR_ROW}")

    assert "The row is for January 2027, not February 2027." in response.text
