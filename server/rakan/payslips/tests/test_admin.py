import pytest
from django.contrib.admin.models import LogEntry
from django.core.files.uploadedfile import SimpleUploadedFile

from rakan.media.models import MediaFile
from rakan.media.tests.samples import PDF_CONTENT, create_photo_content
from rakan.payslips.models import Payslip
from rakan.payslips.tests.factories import DraftPayslipFactory, PayslipFactory, PayslipPdfFactory

LIST_URL = "/admin/payslips/payslip/"
AMOUNT_TEXTS = ["4,681.35", "4681.35", "468135", "5,550.00", "5550.00", "5,200.00", "5200.00"]


@pytest.fixture(autouse=True)
def travel_to_pay_day(time_machine):
    time_machine.move_to("2027-02-25T04:00:00Z")


def build_entry(employee, **changes):
    return {
        "employee": employee.id,
        "period": "2027-02-01",
        "gross_minor_units": "3000.00",
        "net_minor_units": "2670.00",
        "earnings-TOTAL_FORMS": 1,
        "earnings-INITIAL_FORMS": 1,
        "earnings-0-label": "Basic salary",
        "earnings-0-amount": "3000",
        "deductions-TOTAL_FORMS": 2,
        "deductions-INITIAL_FORMS": 2,
        "deductions-0-label": "EPF",
        "deductions-0-amount": "330",
        "deductions-1-label": "PCB",
        **changes,
    }


def run_action(client, action, payslip):
    data = {"action": action, "_selected_action": payslip.id, "_confirmed": "1"}
    return client.post(LIST_URL, data, follow=True)


def read_back_office_text(client, payslip):
    urls = [
        "/admin/",
        LIST_URL,
        *(f"{LIST_URL}{payslip.id}/{page}/" for page in ("change", "edit", "history", "delete")),
    ]
    responses = [client.get(url, follow=True) for url in urls]
    responses += [
        client.post(LIST_URL, {"action": action, "_selected_action": payslip.id}, follow=True)
        for action in ("publish_selected", "withdraw_selected", "delete_selected_drafts")
    ]
    log_text = str(list(LogEntry.objects.values()))
    return log_text + "".join(response.content.decode() for response in responses)


def test_entered_payslip_is_a_draft_without_its_empty_lines(backoffice_client, employee):
    backoffice_client.post(f"{LIST_URL}add/", build_entry(employee))

    assert list(Payslip.objects.values_list("status", "net_minor_units", "deductions")) == [
        ("draft", 267000, [{"label": "EPF", "amount": 33000}])
    ]


def test_entry_that_does_not_add_up_names_the_difference(backoffice_client, employee):
    response = backoffice_client.post(
        f"{LIST_URL}add/", build_entry(employee, net_minor_units="2700")
    )

    assert "a difference of 30.00 MYR" in response.text
    assert not Payslip.objects.exists()


def test_entry_does_not_overwrite_another_draft(backoffice_client, employee):
    DraftPayslipFactory(employee=employee)

    response = backoffice_client.post(f"{LIST_URL}add/", build_entry(employee))

    assert "already has an unpublished payslip" in response.text
    assert Payslip.objects.get().net_minor_units == 468135


def test_entry_refuses_a_photo_as_the_pdf(backoffice_client, employee):
    photo = SimpleUploadedFile("slip.jpg", create_photo_content())

    response = backoffice_client.post(f"{LIST_URL}add/", build_entry(employee, pdf=photo))

    assert "Choose a PDF file." in response.text


def test_edit_replaces_the_figures_and_the_pdf(backoffice_client, employee):
    draft = DraftPayslipFactory(employee=employee, pdf=PayslipPdfFactory())
    pdf = SimpleUploadedFile("corrected.pdf", PDF_CONTENT)

    backoffice_client.post(f"{LIST_URL}{draft.id}/edit/", build_entry(employee, pdf=pdf))

    assert Payslip.objects.values_list("id", "net_minor_units").get() == (draft.id, 267000)
    assert MediaFile.objects.get().name == "corrected.pdf"


def test_draft_preview_shows_the_amounts_and_pdf(backoffice_client):
    draft = DraftPayslipFactory(pdf=PayslipPdfFactory())

    assert "4,681.35 MYR" in backoffice_client.get(f"{LIST_URL}{draft.id}/change/").text
    assert backoffice_client.get(f"{LIST_URL}{draft.id}/pdf/").status_code == 200


@pytest.mark.parametrize(
    ("actions", "expected_status"),
    [(["publish_selected"], "published"), (["publish_selected", "withdraw_selected"], "withdrawn")],
)
def test_no_page_or_history_shows_an_amount_after_publication(
    backoffice_client, actions, expected_status
):
    payslip = DraftPayslipFactory()
    for action in actions:
        run_action(backoffice_client, action, payslip)

    text = read_back_office_text(backoffice_client, payslip)

    assert Payslip.objects.get().status == expected_status
    assert [amount for amount in AMOUNT_TEXTS if amount in text] == []


def test_published_pdf_is_not_found_in_the_back_office(backoffice_client, hr_admin):
    payslip = PayslipFactory(pdf=PayslipPdfFactory(uploader=hr_admin))

    assert backoffice_client.get(f"{LIST_URL}{payslip.id}/pdf/").status_code == 404
    assert backoffice_client.get(payslip.pdf.backoffice_url).status_code == 404


@pytest.mark.parametrize("lookup", ["net_minor_units__gt", "earnings__0__amount__gt"])
def test_list_cannot_be_filtered_by_an_amount(backoffice_client, lookup):
    assert backoffice_client.get(LIST_URL, {lookup: 400000}).status_code == 400


def test_delete_action_leaves_a_published_payslip(backoffice_client):
    run_action(backoffice_client, "delete_selected_drafts", PayslipFactory())

    assert Payslip.objects.get().status == "published"


def test_delete_action_removes_a_draft_and_its_pdf(backoffice_client):
    draft = DraftPayslipFactory(pdf=PayslipPdfFactory())

    run_action(backoffice_client, "delete_selected_drafts", draft)

    assert (Payslip.objects.count(), MediaFile.objects.count()) == (0, 0)
