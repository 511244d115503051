import io
import zipfile
from datetime import timedelta

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile

from rakan.accounts.tests.factories import EmployeeFactory
from rakan.backoffice.pay_run import archive
from rakan.media.tests.samples import PDF_CONTENT
from rakan.payslips.models import PayRun, PayRunPdf, Payslip
from rakan.payslips.tasks import delete_abandoned_pay_runs

HEADER = "Staff ID,Name,Basic,OT,Gross Pay,EPF,Total Deductions,Nett Pay,EPF\n"
AISYAH_ROW = '123,Aisyah,"3,000.00",200,"3,200.00",(352.00),(352.00),"2,848.00",416\n'
KUMAR_ROW = "00456,Kumar,2000,-,2000,220,220,1780,260\n"
TOTAL_ROW = ",Grand Total,5000,200,5200,572,572,4628,676\n"
EXPORT = f"Seri Maju payroll\n\n{HEADER}{AISYAH_ROW}{KUMAR_ROW}{TOTAL_ROW}Printed by Aina\n"


@pytest.fixture(autouse=True)
def create_staff(db, time_machine):
    time_machine.move_to("2027-02-25T04:00:00Z")
    EmployeeFactory(employee_number="00123", name="Nur Aisyah Rahman")
    EmployeeFactory(employee_number="00456", name="Kumar Raman")


def upload_export(client, text=EXPORT, **changes):
    file = SimpleUploadedFile("payroll.csv", text.encode())
    data = {"period": "2027-02-01", "file": file, **changes}
    return client.post("/admin/pay-run/", data, follow=True)


def confirm_columns(client, response, **changes):
    data = {
        field.html_name: field.value()
        for form in response.context["column_forms"]
        for field in form
    }
    return client.post(response.request["PATH_INFO"], data | changes, follow=True)


def review_export(client, text=EXPORT, **changes):
    response = upload_export(client, text, **changes)
    return confirm_columns(client, response) if "column_forms" in response.context else response


def post_to_pay_run(client, path="", data=None):
    return client.post(f"/admin/pay-run/{PayRun.objects.get().id}/{path}", data, follow=True)


def upload_archive(client, contents_by_name):
    output = io.BytesIO()
    with zipfile.ZipFile(output, "w", zipfile.ZIP_DEFLATED) as zip_file:
        for name, content in contents_by_name.items():
            zip_file.writestr(name, content)
    file = SimpleUploadedFile("payslips.zip", output.getvalue())
    return post_to_pay_run(client, data={"archive_file": file})


def list_published(*field_names):
    payslips = Payslip.objects.filter(status="published").order_by("employee__employee_number")
    return list(payslips.values_list(*field_names))


def test_columns_are_suggested_from_the_headings_and_their_order(backoffice_client):
    forms = upload_export(backoffice_client).context["column_forms"]

    assert [(form.initial["heading"], form.initial["role"]) for form in forms] == [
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


def test_review_shows_the_totals_without_the_reports_own_total_row(backoffice_client):
    context = review_export(backoffice_client).context

    assert (context["gross"], context["net"]) == ("5,200.00 MYR", "4,628.00 MYR")
    assert context["plan"].skipped_row_numbers == [6, 7]
    assert context["unpaid_names"] == ["Aina Yusof"]


def test_publishing_stores_each_row_under_the_mapped_labels(backoffice_client):
    response = upload_export(backoffice_client)
    confirm_columns(backoffice_client, response, **{"2-label": "Basic salary"})

    post_to_pay_run(backoffice_client, "publish/")

    assert list_published("earnings", "deductions") == [
        (
            [{"label": "Basic salary", "amount": 300000}, {"label": "OT", "amount": 20000}],
            [{"label": "EPF", "amount": 35200}],
        ),
        ([{"label": "Basic salary", "amount": 200000}], [{"label": "EPF", "amount": 22000}]),
    ]
    assert not PayRun.objects.exists()


def test_saved_mapping_skips_the_column_page_next_month(backoffice_client):
    review_export(backoffice_client)

    response = upload_export(backoffice_client, period="2027-03-01")

    assert "Publish 2 payslips" in response.text


def test_new_heading_returns_to_the_column_page(backoffice_client):
    review_export(backoffice_client)

    response = upload_export(backoffice_client, EXPORT.replace(",OT,", ",Commission,"))

    forms = response.context["column_forms"]
    assert [form.initial["heading"] for form in forms if form.initial["is_new"]] == ["Commission"]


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


def test_same_export_after_publication_changes_nothing_and_shows_no_amount(backoffice_client):
    review_export(backoffice_client)
    post_to_pay_run(backoffice_client, "publish/")

    response = review_export(backoffice_client)

    assert response.context["plan"].already_published_count == 2
    assert "4,628.00" not in response.text


def test_column_page_shows_no_sample_of_a_published_month(backoffice_client):
    review_export(backoffice_client)
    post_to_pay_run(backoffice_client, "publish/")
    review_export(backoffice_client)

    response = backoffice_client.get(f"/admin/pay-run/{PayRun.objects.get().id}/columns/")

    assert "2,848.00" not in response.text


def test_corrected_export_replaces_only_the_changed_payslip(backoffice_client):
    review_export(backoffice_client)
    post_to_pay_run(backoffice_client, "publish/")

    review_export(backoffice_client, EXPORT.replace("220,220,1780", "200,200,1800"))
    post_to_pay_run(backoffice_client, "publish/")

    assert list_published("net_minor_units") == [(284800,), (180000,)]
    assert Payslip.objects.get(status="withdrawn").employee.name == "Kumar Raman"


def test_titled_run_leaves_the_salary_published(backoffice_client):
    for title in ("", "Bonus"):
        review_export(backoffice_client, HEADER + KUMAR_ROW, title=title)
        post_to_pay_run(backoffice_client, "publish/")

    assert sorted(list_published("title")) == [("",), ("Bonus",)]


def test_second_click_on_publish_says_that_the_run_is_closed(backoffice_client):
    review_export(backoffice_client)
    url = f"/admin/pay-run/{PayRun.objects.get().id}/publish/"
    backoffice_client.post(url)

    response = backoffice_client.post(url, follow=True)

    assert "This pay run has been published or discarded" in response.text
    assert Payslip.objects.count() == 2


def test_pdf_goes_to_the_employee_whose_number_names_it(backoffice_client):
    review_export(backoffice_client)
    upload_archive(backoffice_client, {"Feb/456.PDF": PDF_CONTENT, "__MACOSX/Feb/._456.PDF": b"x"})

    post_to_pay_run(backoffice_client, "publish/")

    assert list_published("employee__name", "pdf__name") == [
        ("Nur Aisyah Rahman", None),
        ("Kumar Raman", "456.pdf"),
    ]


@pytest.mark.parametrize(
    ("names", "expected_error"),
    [
        (["123_456.pdf"], "123_456.pdf: No employee has the number “123_456”."),
        (["00123.pdf", "123.pdf"], "123.pdf: the ZIP holds another PDF for Nur Aisyah Rahman."),
        (["00456.pdf"], "00456.pdf: Kumar Raman has no row in the export."),
    ],
)
def test_unmatched_pdf_blocks_publication(backoffice_client, names, expected_error):
    review_export(backoffice_client, HEADER + AISYAH_ROW)
    response = upload_archive(backoffice_client, dict.fromkeys(names, PDF_CONTENT))

    post_to_pay_run(backoffice_client, "publish/")

    assert response.context["plan"].pdf_errors == [expected_error]
    assert not Payslip.objects.exists()


@pytest.mark.parametrize(
    ("limit_name", "limit", "expected_message"),
    [
        ("MAX_ARCHIVE_SIZE", 0, "The ZIP is more than 0 MB."),
        ("MAX_UNPACKED_SIZE", 3 * 2**20, "The ZIP unpacks to more than 3 MB."),
        ("MAX_PDF_SIZE", 2**20, "123.pdf is more than 1 MB."),
        ("MAX_PDF_COUNT", 1, "The ZIP holds more than 1 PDFs."),
    ],
)
def test_archive_past_a_limit_is_refused(
    backoffice_client, monkeypatch, limit_name, limit, expected_message
):
    monkeypatch.setattr(archive, limit_name, limit)
    review_export(backoffice_client)

    response = upload_archive(
        backoffice_client, dict.fromkeys(["123.pdf", "456.pdf"], bytes(2 * 2**20))
    )

    assert response.context["form"].errors == {"archive_file": [expected_message]}


def test_damaged_pdf_keeps_the_earlier_archive(backoffice_client):
    review_export(backoffice_client)
    upload_archive(backoffice_client, {"123.pdf": PDF_CONTENT})

    response = upload_archive(backoffice_client, {"456.pdf": PDF_CONTENT[:20]})

    assert "456.pdf is damaged or is not a PDF." in response.text
    assert PayRunPdf.objects.get().name == "123.pdf"


def test_file_that_is_not_a_zip_is_refused(backoffice_client):
    review_export(backoffice_client)
    file = SimpleUploadedFile("payslips.zip", PDF_CONTENT)

    response = post_to_pay_run(backoffice_client, data={"archive_file": file})

    assert "The file is damaged or is not a ZIP." in response.text


def test_discarded_run_leaves_nothing(backoffice_client):
    review_export(backoffice_client)
    upload_archive(backoffice_client, {"123.pdf": PDF_CONTENT})

    post_to_pay_run(backoffice_client, "discard/")

    assert (PayRun.objects.count(), PayRunPdf.objects.count()) == (0, 0)


@pytest.mark.parametrize(("hours", "expected_count"), [(23, 1), (25, 0)])
def test_abandoned_run_writes_no_file_and_expires_after_a_day(
    backoffice_client, settings, time_machine, hours, expected_count
):
    review_export(backoffice_client)
    upload_archive(backoffice_client, {"123.pdf": PDF_CONTENT})

    time_machine.shift(timedelta(hours=hours))
    delete_abandoned_pay_runs()

    assert not settings.MEDIA_ROOT.exists()
    assert (PayRun.objects.count(), PayRunPdf.objects.count()) == (expected_count, expected_count)
