from calendar import FRIDAY, SATURDAY
from datetime import date
from uuid import UUID, uuid4

import pytest

from rakan.accounts.tests.factories import EmployeeFactory
from rakan.company.tests.factories import PublicHolidayFactory, SiteFactory
from rakan.leave.models import LeaveRequest
from rakan.leave.tests.api import (
    fetch_usage,
    get_preview,
    get_refusal,
    post_action,
    post_application,
)
from rakan.leave.tests.factories import LeaveBalanceFactory, LeaveRequestFactory, LeaveTypeFactory
from rakan.media.tests.factories import MediaFileFactory


@pytest.fixture
def client(create_client, employee):
    return create_client(employee)


@pytest.mark.parametrize(
    ("start", "end", "half_day", "expected_days"),
    [
        ("2027-03-22", "2027-03-22", "none", 1),
        ("2027-03-19", "2027-03-22", "none", 2),
        ("2027-03-22", "2027-03-22", "am", 0.5),
        ("2027-03-22", "2027-03-24", "pm", 2.5),
        ("2027-03-21", "2027-03-23", "am", 1.5),
        ("2020-02-28", "2020-03-02", "none", 2),
    ],
)
def test_a_request_costs_its_working_days(client, leave_type, start, end, half_day, expected_days):
    response = post_application(client, leave_type, start, end, halfDay=half_day)

    assert (response.status_code, response.json()["days"]) == (201, expected_days)


def test_a_friday_saturday_weekend_charges_sunday(create_client, leave_type):
    client = create_client(EmployeeFactory(weekend_days=[FRIDAY, SATURDAY]))

    assert get_preview(client, leave_type, "2027-03-19", "2027-03-20").json()["days"] == 0
    assert get_preview(client, leave_type, "2027-03-21").json()["days"] == 1


def test_a_calendar_day_type_charges_weekends_and_holidays(client):
    PublicHolidayFactory(date=date(2027, 3, 23))
    paternity = LeaveTypeFactory(counts_calendar_days=True)

    preview = get_preview(client, paternity, "2027-03-22", "2027-03-28").json()

    assert (preview["days"], preview["skippedHolidays"]) == (7, [])


def test_a_holiday_of_another_site_is_charged(create_client, leave_type):
    PublicHolidayFactory(date=date(2027, 3, 22)).sites.add(SiteFactory())
    client = create_client(EmployeeFactory(site=SiteFactory()))

    assert get_preview(client, leave_type, "2027-03-22").json()["days"] == 1


def test_the_preview_names_the_holiday_the_balance_and_the_approver(client, leave_type):
    PublicHolidayFactory(date=date(2027, 3, 23), name_en="Sultan's Birthday")
    PublicHolidayFactory(date=date(2027, 3, 21), name_en="Holiday on a Sunday")

    preview = get_preview(client, leave_type, "2027-03-21", "2027-03-24").json()

    assert preview["days"] == 2
    assert [holiday["names"]["en"] for holiday in preview["skippedHolidays"]] == [
        "Sultan's Birthday"
    ]
    assert [charge["balance"]["remaining"] for charge in preview["charges"]] == [14]
    assert [approver["name"] for approver in preview["approvers"]] == ["Daniel Tan"]
    assert preview["refusal"] is None


@pytest.mark.parametrize(
    ("start", "end", "half_day", "expected_status", "expected_code"),
    [
        pytest.param("2027-03-21", None, "am", 400, "half_day_not_working_day", id="half Sunday"),
        pytest.param("2027-03-23", None, "pm", 400, "half_day_not_working_day", id="half holiday"),
        ("2027-03-21", "2027-03-22", "pm", 400, "half_day_not_working_day"),
        ("2027-03-22", "2027-03-23", "am", 400, "half_day_not_working_day"),
        ("2027-03-20", "2027-03-21", "none", 400, "no_working_days"),
        ("2027-03-01", "2027-03-19", "none", 409, "exceeds_balance"),
        ("2027-03-31", "2027-04-01", "none", 409, "overlaps_request"),
    ],
)
def test_the_preview_shows_the_refusal_that_a_submission_gets(
    client, employee, leave_type, start, end, half_day, expected_status, expected_code
):
    PublicHolidayFactory(date=date(2027, 3, 23))
    LeaveRequestFactory(employee=employee, start=date(2027, 4, 1))

    preview = get_preview(client, leave_type, start, end, halfDay=half_day)
    response = post_application(client, leave_type, start, end, halfDay=half_day)

    assert preview.json()["refusal"] == expected_code
    assert get_refusal(response) == (expected_status, expected_code)


def test_a_half_day_needs_a_type_that_allows_it(client):
    leave_type = LeaveTypeFactory(allow_half_day=False)

    response = post_application(client, leave_type, "2027-03-22", halfDay="am")

    assert get_refusal(response) == (400, "half_day_not_allowed")


def test_the_last_day_of_a_balance_can_be_spent(client):
    leave_type = LeaveTypeFactory(annual_days=2)

    post_application(client, leave_type, "2027-03-22", "2027-03-23")

    assert fetch_usage(client, leave_type) == (0, 2, 0)


@pytest.mark.parametrize("status", ["rejected", "cancelled"])
def test_the_dates_of_a_closed_request_are_free(client, employee, leave_type, status):
    LeaveRequestFactory(employee=employee, status=status)

    assert post_application(client, leave_type, "2027-03-22").status_code == 201


def test_an_end_before_the_start_is_refused(client, leave_type):
    response = post_application(client, leave_type, "2027-03-23", "2027-03-22")

    assert get_refusal(response) == (400, "end_before_start")


@pytest.mark.parametrize("send", [get_preview, post_application])
def test_a_100_year_range_is_refused_before_any_date_is_counted(
    client, leave_type, monkeypatch, send
):
    monkeypatch.delattr("rakan.leave.preview.count_days_by_year")

    response = send(client, leave_type, "2027-01-01", "2126-12-31")

    assert get_refusal(response) == (400, "range_too_long")


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"start": "9999-12-31"}, {"start": ["out_of_range"]}),
        ({"end": "2027-02-30"}, {"end": ["invalid"]}),
        ({"halfDay": "evening"}, {"halfDay": ["invalid_choice"]}),
        ({"reason": "a\0"}, {"reason": ["null_characters_not_allowed"]}),
        ({"reason": "a" * 501}, {"reason": ["max_length"]}),
        ({"leaveTypeId": str(UUID(int=1))}, {"leaveTypeId": ["does_not_exist"]}),
    ],
)
def test_invalid_input_names_its_field(client, leave_type, fields, expected_errors):
    response = post_application(client, leave_type, **{"start": "2027-03-22", **fields})

    assert response.status_code == 400
    assert response.json()["fields"].items() >= expected_errors.items()


def test_a_type_that_is_no_longer_offered_is_refused(client):
    response = post_application(client, LeaveTypeFactory(is_active=False), "2027-03-22")

    assert response.json()["fields"] == {"leaveTypeId": ["does_not_exist"]}


def test_a_request_across_new_year_takes_two_days_from_each_year(client, leave_type):
    post_application(client, leave_type, "2027-12-30", "2028-01-04")

    assert fetch_usage(client, leave_type, 2027) == (0, 2, 12)
    assert fetch_usage(client, leave_type, 2028) == (0, 2, 12)


def test_cancelling_a_request_across_new_year_returns_both_parts(client, leave_type):
    request_id = post_application(client, leave_type, "2027-12-30", "2028-01-04").json()["id"]

    post_action(client, request_id, "cancel")

    assert fetch_usage(client, leave_type, 2027) == (0, 0, 14)
    assert fetch_usage(client, leave_type, 2028) == (0, 0, 14)


def test_each_year_of_a_request_must_fit_its_own_balance(client, employee, leave_type):
    LeaveBalanceFactory(employee=employee, leave_type=leave_type, year=2028, entitled=1)

    response = post_application(client, leave_type, "2027-12-30", "2028-01-04")

    assert get_refusal(response) == (409, "exceeds_balance")


def test_a_type_can_require_an_attachment(client):
    response = post_application(client, LeaveTypeFactory(needs_attachment=True), "2027-03-22")

    assert response.json()["fields"] == {"attachmentUrl": ["required"]}


def test_another_employees_file_cannot_be_attached(client, leave_type):
    file = MediaFileFactory()

    response = post_application(client, leave_type, "2027-03-22", attachmentUrl=file.url)

    assert response.json()["fields"] == {"attachmentUrl": ["file_not_found"]}


@pytest.mark.parametrize(
    ("reader", "expected_status"),
    [("employee", 200), ("manager", 200), ("hr_admin", 200), ("colleague", 404)],
)
def test_an_attachment_is_served_to_those_who_can_open_the_request(
    request, client, create_client, employee, leave_type, reader, expected_status
):
    file = MediaFileFactory(uploader=employee)
    post_application(client, leave_type, "2027-03-22", attachmentUrl=file.url)

    response = create_client(request.getfixturevalue(reader)).get(file.url)

    assert response.status_code == expected_status


def test_a_replay_returns_the_stored_request(client, manager, leave_type):
    request_id = str(uuid4())
    post_application(client, leave_type, "2027-03-22", id=request_id)

    response = post_application(client, leave_type, "2027-03-22", id=request_id)

    assert (response.status_code, response.json()["id"]) == (200, request_id)
    assert (LeaveRequest.objects.count(), manager.notifications.count()) == (1, 1)


def test_another_employees_id_is_a_conflict(client, leave_type):
    response = post_application(client, leave_type, "2027-03-22", id=LeaveRequestFactory().id)

    assert get_refusal(response) == (409, "id_conflict")


def test_the_approver_is_notified_without_the_type_or_reason(client, manager, leave_type):
    post_application(client, leave_type, "2027-03-22", "2027-03-24", reason="Surgery")

    assert list(manager.notifications.values_list("title", "body")) == [
        ("Leave request", "Nur Aisyah Rahman asked for leave: 22 Mar – 24 Mar.")
    ]
