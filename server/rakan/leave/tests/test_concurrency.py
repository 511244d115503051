from contextlib import suppress
from datetime import date
from threading import Barrier, BrokenBarrierError

import pytest

from rakan.backoffice.holidays import services as holiday_services
from rakan.company.tests.factories import PublicHolidayFactory
from rakan.core.tests.concurrency import run_concurrently
from rakan.leave import services
from rakan.leave.models import LeaveRequest
from rakan.leave.tests.api import post_action, post_application
from rakan.leave.tests.factories import LeaveRequestFactory, LeaveTypeFactory

pytestmark = pytest.mark.django_db(transaction=True)


def synchronize_after(monkeypatch, *targets):
    """Hold each transaction after a (module, function name) until the other has also read.

    A lock keeps the second transaction from arriving, and the barrier then times out.
    """
    barrier = Barrier(2, timeout=0.3)

    def wrap_function(function):
        def call_and_wait(*args, **kwargs):
            result = function(*args, **kwargs)
            with suppress(BrokenBarrierError):
                barrier.wait()
            return result

        return call_and_wait

    for module, name in targets:
        monkeypatch.setattr(module, name, wrap_function(getattr(module, name)))


def test_two_concurrent_2_day_requests_against_3_days_leave_exactly_one(
    create_client, employee, monkeypatch
):
    leave_type = LeaveTypeFactory(annual_days=3)
    first_client, second_client = create_client(employee), create_client(employee)
    synchronize_after(monkeypatch, (services, "preview_leave"))

    responses = run_concurrently(
        lambda: post_application(first_client, leave_type, "2027-03-22", "2027-03-23"),
        lambda: post_application(second_client, leave_type, "2027-03-24", "2027-03-25"),
    )

    assert sorted(response.status_code for response in responses) == [201, 409]
    assert LeaveRequest.objects.count() == 1


def test_one_of_two_concurrent_decisions_wins(
    create_client, employee, manager, hr_admin, monkeypatch
):
    request = LeaveRequestFactory(employee=employee)
    manager_client, admin_client = create_client(manager), create_client(hr_admin)
    synchronize_after(monkeypatch, (services, "require_decision_permission"))

    responses = run_concurrently(
        lambda: post_action(manager_client, request.id, "approve"),
        lambda: post_action(admin_client, request.id, "reject", note="Peak week"),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert employee.notifications.count() == 1


def test_a_holiday_added_during_an_application_is_not_charged(
    create_client, employee, leave_type, monkeypatch
):
    client = create_client(employee)
    holiday = PublicHolidayFactory.build(date=date(2027, 3, 23))
    synchronize_after(monkeypatch, (services, "preview_leave"), (holiday_services, "recount_leave"))

    run_concurrently(
        lambda: post_application(client, leave_type, "2027-03-22", "2027-03-23"),
        lambda: holiday_services.save_holiday(holiday=holiday, sites=[]),
    )

    assert LeaveRequest.objects.get().days == 1
