from datetime import date

import pytest

from rakan.accounts.tests.factories import EmployeeFactory

pytestmark = pytest.mark.django_db


def list_names(response):
    return [colleague["name"] for colleague in response.json()["results"]]


def test_a_colleague_has_no_private_field(employee, create_client):
    EmployeeFactory(name="Priya Nair", phone="+60123456789", birthday=date(1990, 5, 1))

    [colleague] = create_client(employee).get("/employees?search=priya").json()["results"]

    assert set(colleague) == {"id", "name", "dept", "photoUrl"}


def test_the_list_omits_the_caller_and_deactivated_staff(employee, create_client):
    EmployeeFactory(is_active=False)

    assert list_names(create_client(employee).get("/employees")) == ["Daniel Tan"]


@pytest.mark.parametrize("search", ["mei LING", "美玲", "logist"])
def test_a_search_matches_part_of_the_name_preferred_name_or_department(
    employee, create_client, search
):
    EmployeeFactory(name="Chong Mei Ling", preferred_name="张美玲", dept="Logistics")

    response = create_client(employee).get("/employees", {"search": search})

    assert list_names(response) == ["Chong Mei Ling"]


def test_a_search_for_a_percent_sign_is_literal(employee, create_client):
    assert list_names(create_client(employee).get("/employees", {"search": "%"})) == []


def test_paging_returns_each_namesake_once(employee, create_client):
    namesakes = EmployeeFactory.create_batch(25, name="Siti Aminah")
    api_client = create_client(employee)

    first_page = api_client.get("/employees", {"search": "siti"}).json()
    last_page = api_client.get(
        "/employees", {"search": "siti", "cursor": first_page["nextCursor"]}
    ).json()

    listed_ids = [colleague["id"] for colleague in first_page["results"] + last_page["results"]]
    assert listed_ids == sorted(str(namesake.id) for namesake in namesakes)
    assert last_page["nextCursor"] is None


def test_a_malformed_cursor_names_the_field(employee, create_client):
    response = create_client(employee).get("/employees?cursor=a")

    assert (response.status_code, response.json()["fields"]) == (400, {"cursor": ["invalid"]})
