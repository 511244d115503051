from datetime import date

import pytest

from rakan.core.errors import ConflictError, DomainError, ForbiddenError, InvalidInputError
from rakan.core.tests.concurrency import run_concurrently
from rakan.media.models import MediaFile
from rakan.payslips.models import Payslip
from rakan.payslips.services import publish_payslips, save_drafts, withdraw_payslips
from rakan.payslips.tests.factories import DraftPayslipFactory, PayslipFactory, PayslipPdfFactory


@pytest.mark.parametrize(
    ("changes", "expected_detail"),
    [
        (
            {"gross_minor_units": 550_000},
            "Earnings come to 5,550.00 MYR but gross pay is 5,500.00 MYR: "
            "a difference of 50.00 MYR",
        ),
        (
            {"net_minor_units": 468_136},
            "Earnings less deductions come to 4,681.35 MYR but net pay is 4,681.36 MYR: "
            "a difference of 0.01 MYR",
        ),
        ({"gross_minor_units": 2**31}, "An amount is over 9,999,999.99 MYR"),
    ],
)
def test_wrong_figures_are_refused_with_their_cause(employee, changes, expected_detail):
    with pytest.raises(InvalidInputError) as error_info:
        save_drafts(drafts=[DraftPayslipFactory.build(employee=employee, **changes)])

    assert error_info.value.detail == expected_detail


def test_saved_draft_replaces_the_earlier_draft_and_keeps_its_pdf(employee):
    pdf = PayslipPdfFactory()
    DraftPayslipFactory(employee=employee, title="Bonus", pdf=pdf)

    save_drafts(drafts=[DraftPayslipFactory.build(employee=employee, title="BONUS")])

    assert list(Payslip.objects.values_list("title", "pdf")) == [("BONUS", pdf.id)]


def test_publication_notifies_the_owner_in_their_language_without_an_amount(employee, hr_admin):
    employee.locale = "zh"
    employee.save()
    draft = DraftPayslipFactory(employee=employee, title="Bonus {2026}")

    publish_payslips(actor=hr_admin, payslip_ids=[draft.id])

    assert list(employee.notifications.values_list("title", "body", "target_id")) == [
        ("您的薪水单已发布", "2027年2月 · Bonus {2026}", draft.id)
    ]


def test_publication_withdraws_only_the_payslip_with_the_same_month_and_title(employee, hr_admin):
    replaced = PayslipFactory(employee=employee)
    bonus = PayslipFactory(employee=employee, title="Bonus")
    january = PayslipFactory(employee=employee, period=date(2027, 1, 1))
    draft = DraftPayslipFactory(employee=employee)

    publish_payslips(actor=hr_admin, payslip_ids=[draft.id])

    assert dict(Payslip.objects.values_list("id", "status")) == {
        replaced.id: "withdrawn",
        bonus.id: "published",
        january.id: "published",
        draft.id: "published",
    }


def test_nothing_is_published_when_one_payslip_is_no_longer_a_draft(hr_admin):
    draft = DraftPayslipFactory()

    with pytest.raises(ConflictError):
        publish_payslips(actor=hr_admin, payslip_ids=[draft.id, PayslipFactory().id])

    assert Payslip.objects.get(id=draft.id).status == "draft"


def test_manager_cannot_publish(manager):
    with pytest.raises(ForbiddenError):
        publish_payslips(actor=manager, payslip_ids=[DraftPayslipFactory().id])


def test_withdrawal_erases_the_amounts_pdf_and_notification(
    employee, hr_admin, django_capture_on_commit_callbacks
):
    draft = DraftPayslipFactory(employee=employee, pdf=PayslipPdfFactory())
    content = draft.pdf.content
    publish_payslips(actor=hr_admin, payslip_ids=[draft.id])

    with django_capture_on_commit_callbacks(execute=True):
        withdraw_payslips(actor=hr_admin, payslip_ids=[draft.id])

    amounts = Payslip.objects.values_list(
        "gross_minor_units", "net_minor_units", "earnings", "deductions"
    )
    assert list(amounts) == [(0, 0, [], [])]
    assert not MediaFile.objects.exists()
    assert not content.storage.exists(content.name)
    assert not employee.notifications.exists()


def test_withdrawal_makes_only_the_owners_phone_reload(
    employee, hr_admin, create_client, emitted_events, django_capture_on_commit_callbacks
):
    payslip = PayslipFactory(employee=employee)
    create_client(employee)
    create_client(hr_admin)

    with django_capture_on_commit_callbacks(execute=True):
        withdraw_payslips(actor=hr_admin, payslip_ids=[payslip.id])

    assert emitted_events == [
        ("record:changed", {"targetType": "payslip", "targetId": None}, {employee.id})
    ]


@pytest.mark.django_db(transaction=True)
def test_concurrent_publications_notify_once(employee, hr_admin):
    draft = DraftPayslipFactory(employee=employee)

    def publish_draft():
        try:
            publish_payslips(actor=hr_admin, payslip_ids=[draft.id])
        except DomainError as error:
            return error.code
        return "published"

    results = run_concurrently(*[publish_draft] * 8)

    assert sorted(results) == ["payslip_changed"] * 7 + ["published"]
    assert employee.notifications.count() == 1
