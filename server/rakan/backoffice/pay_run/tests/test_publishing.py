import pytest

from rakan.backoffice.pay_run.tests.support import (
    EXPORT,
    HEADER,
    KUMAR_ROW,
    confirm_columns,
    list_published,
    post_to_pay_run,
    review_export,
    upload_export,
)
from rakan.payslips.models import PayRun, Payslip

pytestmark = pytest.mark.usefixtures("create_staff")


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


def test_same_export_after_publication_changes_nothing_and_shows_no_amount(backoffice_client):
    review_export(backoffice_client)
    post_to_pay_run(backoffice_client, "publish/")

    response = review_export(backoffice_client)

    assert response.context["plan"].already_published_count == 2
    assert "4,628.00" not in response.text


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
