from datetime import date

import pytest

from rakan.accounts.models import AccountEmail, Employee
from rakan.accounts.sessions import create_device_session
from rakan.accounts.tests.factories import EmployeeFactory
from rakan.backoffice.tests.import_helpers import import_content, import_samples
from rakan.core.errors import InvalidInputError

pytestmark = pytest.mark.django_db

HEADER = "employee_number,name,email,dept"


def import_rows(*rows, extra_headings=""):
    return import_content("employees", "\n".join([HEADER + extra_headings, *rows]))


def test_sample_stores_every_column():
    import_samples("sites", "employees")

    assert Employee.objects.values_list(
        *("name", "email", "dept", "role", "manager__name", "birthday", "join_date", "phone"),
        *("site__name", "weekend_days", "locale"),
    ).get(employee_number="00126") == (
        *("José d'Cruz a/l Peter", "jose@example.com", "Retail", "employee", "Daniel Tan"),
        *(date(1966, 1, 31), date(2024, 8, 5), "+6097481234", "Kota Bharu branch", [4, 5], "ms"),
    )


def test_headings_match_in_any_case_spacing_and_order():
    import_content("employees", " E-Mail ;DEPARTMENT;Employee No.;Full Name\nA@x.my;Sales;7;Ali")

    assert Employee.objects.values_list("employee_number", "email").get() == ("7", "a@x.my")


def test_phone_number_without_its_leading_zero_is_malaysian():
    import_rows("1,Ali,ali@x.my,Sales,123456789", extra_headings=",phone")

    assert Employee.objects.get().phone == "+60123456789"


def test_new_employee_has_no_password():
    import_rows("1,Ali,ali@x.my,Sales")

    assert not Employee.objects.get().has_usable_password()


def test_import_sends_no_email():
    import_rows("1,Ali,ali@x.my,Sales")

    assert not AccountEmail.objects.exists()


def test_manager_on_a_later_row_gets_the_manager_role():
    import_rows("1,Ali,ali@x.my,Sales,2", "2,Siti,siti@x.my,Sales,", extra_headings=",manager")

    manager = Employee.objects.get(name="Ali").manager
    assert (manager.name, manager.role) == ("Siti", "manager")


def test_stored_manager_outside_the_file_gets_the_manager_role():
    EmployeeFactory(employee_number="2")

    import_rows("1,Ali,ali@x.my,Sales,2", extra_headings=",manager")

    assert Employee.objects.get(employee_number="2").role == "manager"


def test_file_that_calls_a_manager_an_employee_changes_nothing_the_second_time():
    rows = ["1,Ali,ali@x.my,Sales,2,employee", "2,Siti,siti@x.my,Sales,,employee"]
    import_rows(*rows, extra_headings=",manager,role")

    assert import_rows(*rows, extra_headings=",manager,role").changes == []


def test_missing_column_and_empty_cell_clear_nothing(manager):
    EmployeeFactory(employee_number="1", phone="+60123456789", manager=manager)

    import_rows("1,Ali,ali@x.my,Sales,", extra_headings=",phone")

    employee = Employee.objects.get(name="Ali")
    assert (employee.phone, employee.manager) == ("+60123456789", manager)


def test_missing_row_deactivates_nobody(employee):
    import_rows("1,Ali,ali@x.my,Sales")

    assert not Employee.objects.filter(is_active=False).exists()


def test_update_keeps_the_password_and_the_active_flag():
    password_hash = EmployeeFactory(employee_number="1", is_active=False).password

    import_rows("1,Ali,ali@x.my,Sales")

    assert Employee.objects.values_list("password", "is_active").get() == (password_hash, False)


def test_number_that_lost_its_leading_zeros_updates_the_same_employee():
    EmployeeFactory(employee_number="00123")

    import_rows("123,Ali,ali@x.my,Sales")

    assert Employee.objects.values_list("employee_number", "name").get() == ("00123", "Ali")


def test_number_that_fits_two_employees_is_refused():
    EmployeeFactory(employee_number="00123")
    EmployeeFactory(employee_number="0123")

    assert import_rows("123,Ali,ali@x.my,Sales").errors == [
        (2, "employee_number", "“123” could be employee 00123 or 0123.")
    ]


def test_preview_lists_old_and_new_values():
    EmployeeFactory(employee_number="1", name="Ali", email="ali@x.my", dept="Sales")

    [change] = import_rows("1,Ali,ali@x.my,Finance").changes

    assert change.fields == [("Department", "Sales", "Finance")]


def test_changed_email_revokes_device_sessions():
    employee = EmployeeFactory(employee_number="1")
    create_device_session(employee=employee)

    import_rows("1,Ali,new@x.my,Sales")

    assert not employee.device_sessions.exists()


def test_one_bad_row_saves_no_row():
    import_rows("1,Ali,ali@x.my,Sales", "2,Siti,not-an-address,Sales")

    assert not Employee.objects.exists()


@pytest.mark.parametrize(
    ("second_row", "expected_column", "expected_message"),
    [
        ("2,Siti,siti,Sales,", "email", "Enter a valid email address."),
        ("2,,siti@x.my,Sales,", "name", "This cell is empty, and the column is required."),
        ("01,Siti,siti@x.my,Sales,", "employee_number", "Row 2 has the same employee number."),
        ("2,Siti,ALI@x.my,Sales,", "email", "Row 2 has the same e-mail address."),
        ("2,Siti,siti@x.my,Sales,9", "manager_number", "No employee has the number “9”."),
        (
            "2,Siti,siti@x.my,#N/A,",
            "dept",
            "“#N/A” is a spreadsheet error. Correct the cell's formula.",
        ),
        (
            "2,Siti,siti@x.my,Sales,2",
            "manager_number",
            "The reporting line would go in a circle: Siti → Siti.",
        ),
    ],
)
def test_error_names_the_row_column_and_cause(second_row, expected_column, expected_message):
    report = import_rows("1,Ali,ali@x.my,Sales,", second_row, extra_headings=",manager_number")

    assert report.errors == [(3, expected_column, expected_message)]


def test_unquoted_comma_is_reported_instead_of_shifting_values():
    [error] = import_rows("1,Ali,ali@x.my,Sales, Marketing").errors

    assert error.message.startswith("“Marketing” is beyond the last heading.")


def test_manager_cycle_across_rows_is_refused():
    report = import_rows("1,Ali,a@x.my,Sales,2", "2,Siti,s@x.my,Sales,1", extra_headings=",manager")

    assert report.errors[0].message == "The reporting line would go in a circle: Ali → Siti → Ali."


def test_email_of_another_stored_employee_is_refused():
    EmployeeFactory(name="Siti", email="shared@x.my")

    assert import_rows("1,Ali,shared@x.my,Sales").errors == [
        (2, "email", "Siti already has this e-mail address.")
    ]


def test_last_admin_cannot_be_demoted(hr_admin):
    row = f"{hr_admin.employee_number},Aina,{hr_admin.email},HR,employee"

    assert [error.column for error in import_rows(row, extra_headings=",role").errors] == ["role"]


def test_unknown_heading_is_reported_as_ignored():
    report = import_rows("1,Ali,ali@x.my,Sales,42", extra_headings=",Shoe size")

    assert report.ignored_headings == ["Shoe size"]


def test_missing_required_column_is_named():
    with pytest.raises(InvalidInputError, match="no column for: email, dept"):
        import_content("employees", "employee_number,name\n1,Ali")


def test_two_columns_with_one_meaning_are_refused():
    with pytest.raises(InvalidInputError, match="“Mobile” and “Phone No” both mean phone"):
        import_rows("1,Ali,ali@x.my,Sales", extra_headings=",Mobile,Phone No")


def test_query_count_does_not_grow_with_the_row_count(django_assert_max_num_queries):
    rows = [f"{number},Name,e{number}@x.my,Sales,1" for number in range(2, 60)]

    with django_assert_max_num_queries(20):
        import_rows("1,Ali,ali@x.my,Sales,", *rows, extra_headings=",manager")
