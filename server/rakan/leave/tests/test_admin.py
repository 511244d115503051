import io
from datetime import date

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from openpyxl import load_workbook

from rakan.leave.balances import get_balance
from rakan.leave.models import LeaveBalance, LeaveRequest, LeaveType
from rakan.leave.tests.factories import (
    ApprovedLeaveRequestFactory,
    LeaveRequestFactory,
    LeaveTypeFactory,
)
from rakan.media.tests.samples import PDF_CONTENT

REQUESTS_URL = "/admin/leave/leaverequest/"
BALANCES_URL = "/admin/leave/leavebalance/"


def post_confirmation(client, url, **fields):
    return client.post(url, {"_confirmed": "1", **fields})


def file_leave(client, employee, leave_type, **fields):
    values = {"start": "22/03/2027", "end": "23/03/2027", "half_day": "none", **fields}
    return post_confirmation(
        client, f"{REQUESTS_URL}file/", employee=employee.id, leave_type=leave_type.id, **values
    )


def get_remaining(employee, leave_type, year=2027):
    return get_balance(employee=employee, leave_type=leave_type, year=year).remaining


def test_filed_leave_names_the_filer_and_waits_for_the_manager(
    backoffice_client, hr_admin, employee, manager, leave_type
):
    file_leave(backoffice_client, employee, leave_type)

    request = LeaveRequest.objects.get()
    assert (request.status, request.days, request.filed_by) == ("pending", 2, hr_admin)
    assert manager.notifications.get().title == "Leave request"
    assert employee.notifications.get().title == "Leave filed for you"


def test_the_employee_can_read_a_certificate_that_hr_filed(
    backoffice_client, create_client, employee, leave_type
):
    certificate = SimpleUploadedFile("mc.pdf", PDF_CONTENT)

    file_leave(backoffice_client, employee, leave_type, attachment_url=certificate)

    attachment_url = LeaveRequest.objects.get().attachment.url
    assert create_client(employee).get(attachment_url).status_code == 200


@pytest.mark.parametrize(
    ("type_fields", "form_fields", "expected_message"),
    [
        ({"annual_days": 1}, {}, "Exceeds balance: 2 days requested in 2027, 1 day left."),
        ({"needs_attachment": True}, {}, "This leave type needs an attachment."),
        ({}, {"start": "31/12/9999", "end": "31/12/9999"}, "Check the year."),
    ],
)
def test_filing_shows_the_refusal(
    backoffice_client, employee, type_fields, form_fields, expected_message
):
    leave_type = LeaveTypeFactory(**type_fields)

    response = file_leave(backoffice_client, employee, leave_type, **form_fields)

    assert expected_message in response.text
    assert not LeaveRequest.objects.exists()


def test_cancelling_approved_leave_returns_the_days_of_both_years(
    backoffice_client, employee, leave_type
):
    request = ApprovedLeaveRequestFactory(
        employee=employee, leave_type=leave_type, start=date(2027, 12, 30), end=date(2028, 1, 4)
    )

    post_confirmation(
        backoffice_client, f"{REQUESTS_URL}{request.id}/cancel/", note="Trip called off"
    )

    assert [get_remaining(employee, leave_type, year) for year in (2027, 2028)] == [14, 14]
    assert employee.notifications.get().title == "Leave cancelled"


def test_cancelling_approved_leave_needs_a_reason(backoffice_client, employee):
    request = ApprovedLeaveRequestFactory(employee=employee)

    post_confirmation(backoffice_client, f"{REQUESTS_URL}{request.id}/cancel/", note="\u3000")

    assert LeaveRequest.objects.get().status == "approved"


@pytest.mark.parametrize(
    ("action", "expected_status"), [("approve", "approved"), ("reject", "rejected")]
)
def test_hr_can_decide_in_the_back_office(backoffice_client, employee, action, expected_status):
    request = LeaveRequestFactory(employee=employee)

    post_confirmation(
        backoffice_client, f"{REQUESTS_URL}{request.id}/{action}/", note="Daniel is away"
    )

    assert LeaveRequest.objects.get().status == expected_status


@pytest.mark.parametrize(
    ("factory", "expected_actions"),
    [(LeaveRequestFactory, ["approve", "reject"]), (ApprovedLeaveRequestFactory, ["cancel"])],
)
def test_a_request_offers_the_actions_of_its_status(
    backoffice_client, employee, factory, expected_actions
):
    request = factory(employee=employee)

    page = backoffice_client.get(f"{REQUESTS_URL}{request.id}/change/").text

    actions = ["approve", "reject", "cancel"]
    assert [action for action in actions if f"{request.id}/{action}/" in page] == expected_actions


def test_an_admin_is_offered_no_decision_on_their_own_request(backoffice_client, hr_admin):
    request = LeaveRequestFactory(employee=hr_admin)

    page = backoffice_client.get(f"{REQUESTS_URL}{request.id}/change/").text

    assert f"{request.id}/approve/" not in page


def test_the_list_words_a_cancelled_status(backoffice_client, employee):
    LeaveRequestFactory(employee=employee, status="cancelled")

    assert ">Cancelled</span>" in backoffice_client.get(REQUESTS_URL).text


def test_an_unknown_request_is_not_found(backoffice_client):
    assert backoffice_client.get(f"{REQUESTS_URL}unknown/change/").status_code == 404


def test_the_balance_list_includes_employees_without_a_stored_row(backoffice_client, employee):
    page = backoffice_client.get(BALANCES_URL, {"search": "aisyah", "leave_type": ""})

    assert [balance.remaining for balance in page.context["balances"]][:3] == [8, 14, 3]


def test_the_export_holds_the_filtered_balances(backoffice_client, employee, leave_type):
    ApprovedLeaveRequestFactory(employee=employee, leave_type=leave_type, half_day="am")
    query = {"year": 2027, "leave_type": leave_type.id, "search": "Aisyah"}

    response = backoffice_client.get(f"{BALANCES_URL}export/", query)

    _, row = load_workbook(io.BytesIO(response.getvalue())).active.values
    assert (row[1], *row[4:]) == ("Nur Aisyah Rahman", 14, 0, 0, 0.5, 0, 13.5)


def test_changing_a_balance_is_audited(backoffice_client, hr_admin, employee, leave_type):
    url = f"{BALANCES_URL}{employee.id}/{leave_type.id}/2027/"

    post_confirmation(
        backoffice_client, url, entitled="18", opening_taken="1.5", change_reason="Promotion"
    )

    entry = LeaveBalance.history.get()
    assert get_remaining(employee, leave_type) == 16.5
    assert (entry.history_user, entry.history_change_reason) == (hr_admin, "Promotion")


@pytest.mark.parametrize("entitled", ["-1", "7.3", "400", "NaN"])
def test_an_invalid_entitlement_is_refused(backoffice_client, employee, leave_type, entitled):
    url = f"{BALANCES_URL}{employee.id}/{leave_type.id}/2027/"

    response = post_confirmation(backoffice_client, url, entitled=entitled, opening_taken="0")

    assert list(response.context["form"].errors) == ["entitled"]


def test_the_carry_forward_preview_changes_nothing(backoffice_client, employee):
    leave_type = LeaveTypeFactory(carry_forward_cap=5)

    page = backoffice_client.get(f"{BALANCES_URL}carry-forward/?year=2027")

    assert "Nur Aisyah Rahman" in page.text
    assert get_remaining(employee, leave_type, 2028) == 14


def test_confirming_the_preview_carries_the_days(backoffice_client, employee):
    leave_type = LeaveTypeFactory(carry_forward_cap=5)

    post_confirmation(backoffice_client, f"{BALANCES_URL}carry-forward/?year=2027")

    assert get_remaining(employee, leave_type, 2028) == 19


def test_hr_adds_a_type_in_three_languages(backoffice_client):
    fields = {"annual_days": "2", "carry_forward_cap": "0", "position": "9", "is_active": "on"}
    names = {"name_en": "Replacement", "name_ms": "Cuti gantian", "name_zh": "补假"}

    backoffice_client.post("/admin/leave/leavetype/add/", {**names, **fields})

    assert LeaveType.objects.last().names.zh == "补假"
