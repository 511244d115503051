import pytest

from rakan.accounts.tests.factories import EmployeeFactory


@pytest.fixture
def create_staff(db, time_machine):
    time_machine.move_to("2027-02-25T04:00:00Z")
    EmployeeFactory(employee_number="00123", name="Nur Aisyah Rahman")
    EmployeeFactory(employee_number="00456", name="Kumar Raman")
