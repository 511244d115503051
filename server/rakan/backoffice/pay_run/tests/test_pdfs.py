import pytest
from django.core.files.uploadedfile import SimpleUploadedFile

from rakan.backoffice.pay_run import archive
from rakan.backoffice.pay_run.tests.support import (
    AISYAH_ROW,
    HEADER,
    list_published,
    post_to_pay_run,
    review_export,
    upload_archive,
)
from rakan.media.tests.samples import PDF_CONTENT
from rakan.payslips.models import PayRunPdf, Payslip

pytestmark = pytest.mark.usefixtures("create_staff")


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


def test_review_says_how_many_pdf_problems_are_not_shown(backoffice_client):
    review_export(backoffice_client)

    response = upload_archive(
        backoffice_client, {f"x{index}.pdf": PDF_CONTENT for index in range(21)}
    )

    assert "The first 20 of 21 problems are shown." in response.text
