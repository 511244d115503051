"""Today is Monday 22 March 2027. The employee is based in Selangor, with a Sat-Sun weekend."""

from calendar import FRIDAY, SATURDAY

import pytest

from rakan.accounts.tests.factories import EmployeeFactory
from rakan.attendance.tests.support import parse_instant
from rakan.company.tests.factories import SiteFactory


@pytest.fixture(autouse=True)
def set_current_time(time_machine):
    time_machine.move_to(parse_instant("22 12:00").timestamp(), tick=False)


@pytest.fixture
def selangor(db):
    return SiteFactory(name="Selangor")


@pytest.fixture
def kelantan(db):
    return SiteFactory(name="Kelantan")


@pytest.fixture
def employee(selangor):
    return EmployeeFactory(
        employee_number="00123",
        name="Ali",
        email="ali@example.com",
        site=selangor,
        created_at=parse_instant("2026-01-05 09:00"),
    )


@pytest.fixture
def submit_form(backoffice_client, employee):
    """Post the employee's form with its stored values and `changes`."""

    def post_form(**changes):
        employee.refresh_from_db()
        names = ("employee_number", "name", "email", "dept", "role", "locale", "weekend_days")
        data = {name: getattr(employee, name) for name in names} | {"site": employee.site_id}
        url = f"/admin/accounts/employee/{employee.id}/change/"
        response = backoffice_client.post(url, data | changes)
        employee.refresh_from_db()
        return response

    return post_form


@pytest.fixture
def transfer_employee(submit_form, kelantan):
    """Move the employee to Kelantan, with a Fri-Sat weekend."""

    def submit_transfer(**changes):
        return submit_form(site=kelantan.id, weekend_days=[FRIDAY, SATURDAY], **changes)

    return submit_transfer
