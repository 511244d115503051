import pytest

from rakan.accounts.models import Employee
from rakan.accounts.tests.factories import EmployeeFactory
from rakan.backoffice.tests.import_helpers import import_content

pytestmark = pytest.mark.django_db


def import_departments(*names):
    rows = [f"{index},Ali,ali{index}@example.com,{name}" for index, name in enumerate(names, 901)]
    return import_content("employees", "\n".join(["employee_number,name,email,dept", *rows]))


def list_departments():
    return list(Employee.objects.filter(name="Ali").values_list("dept", flat=True))


def test_form_reuses_the_spelling_of_a_department(backoffice_client):
    EmployeeFactory(dept="Warehouse")
    values = {"employee_number": "901", "name": "Ali", "email": "ali@example.com"}

    backoffice_client.post(
        "/admin/accounts/employee/add/",
        {**values, "dept": "warehouse", "role": "employee", "locale": "en"},
    )

    assert list_departments() == ["Warehouse"]


def test_import_reuses_the_spelling_of_a_department():
    EmployeeFactory(dept="Warehouse")

    import_departments("WAREHOUSE")

    assert list_departments() == ["Warehouse"]


def test_two_spellings_in_one_file_make_one_department():
    import_departments("Retail", "retail")

    assert list_departments() == ["Retail", "Retail"]


def test_import_of_a_whole_department_changes_its_spelling():
    import_departments("It", "It")

    import_departments("IT", "IT")

    assert list_departments() == ["IT", "IT"]


def test_unchanged_department_keeps_its_spelling():
    import_departments("Warehouse")
    EmployeeFactory(dept="warehouse")

    assert import_departments("Warehouse").unchanged_count == 1
