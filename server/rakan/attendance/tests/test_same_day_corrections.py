"""Corrections that are filed while their shift is still in progress."""

import pytest

from rakan.attendance.tests.support import create_events, summarize_day

pytestmark = pytest.mark.usefixtures("day_shift")


def test_clock_in_after_a_corrected_morning_is_not_late(apply_correction, send_event):
    apply_correction("15 09:00", "15 12:00", now="15 12:30")

    assert send_event("in", "15 13:00").json()["lateMinutes"] == 0


def test_pending_correction_does_not_excuse_lateness(send_correction, send_event):
    send_correction("15 09:00", "15 12:00", now="15 12:30")

    assert send_event("in", "15 13:00").json()["lateMinutes"] == 240


def test_correction_that_would_replace_a_running_work_session_is_refused(employee, send_correction):
    create_events(employee, "15 10:00")

    response = send_correction("15 09:00", "15 11:00", now="15 11:00")

    assert (response.status_code, response.json().get("code")) == (409, "work_session_running")


def test_correction_that_ends_at_a_running_work_session_adds_to_it(
    employee, apply_correction, send_event, get_day
):
    create_events(employee, "15 10:00")
    apply_correction("15 09:00", "15 10:00", now="15 11:00")

    send_event("out", "15 18:00")

    assert summarize_day(get_day(15)) == ("present", 540, 0)


def test_open_work_session_can_be_corrected_once_it_is_stale(employee, send_correction):
    create_events(employee, "15 09:00")

    assert send_correction("15 09:00", "15 18:00", now="16 00:01").status_code == 201
