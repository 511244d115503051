from datetime import date

import pytest
from django.utils import timezone

from rakan.accounts.models import Employee
from rakan.accounts.tests.factories import EmployeeFactory
from rakan.core.compiled_queries import CompiledQuery, RowCount

pytestmark = pytest.mark.django_db


@CompiledQuery
def name_query(*, employee_ids):
    return Employee.objects.filter(id__in=employee_ids).order_by("name").values_list("name")


@CompiledQuery
def department_query(*, dept):
    return Employee.objects.filter(dept=dept, is_active=True)


def test_each_call_uses_its_own_arguments():
    aina, daniel = EmployeeFactory(name="Aina"), EmployeeFactory(name="Daniel")

    assert name_query.fetch_rows(employee_ids=[aina.id]) == [("Aina",)]
    assert name_query.fetch_rows(employee_ids={daniel.id, aina.id}) == [("Aina",), ("Daniel",)]


def test_an_empty_collection_matches_no_row():
    EmployeeFactory()

    assert name_query.fetch_rows(employee_ids=[]) == []


def test_an_argument_is_a_value_and_never_sql():
    employee = EmployeeFactory(dept="R&D's 100%s")
    EmployeeFactory(dept="Sales")

    assert department_query.fetch_models(dept="R&D's 100%s") == [employee]


def test_a_subquery_filters_another_queryset():
    EmployeeFactory(name="Daniel")
    names = name_query.build_subquery(employee_ids=[EmployeeFactory(name="Aina").id])

    assert list(Employee.objects.filter(name__in=names).values_list("name")) == [("Aina",)]


def test_row_count_is_zero_without_rows():
    assert list(Employee.objects.values_list(RowCount())) == [(0,)]


@pytest.mark.parametrize("constant", [{"created_at__lt": timezone.now()}, {"birthday": date.min}])
def test_a_query_that_would_freeze_the_clock_is_refused(constant):
    query = CompiledQuery(lambda: Employee.objects.filter(**constant))

    with pytest.raises(ValueError, match="must be arguments"):
        query.fetch_models()
