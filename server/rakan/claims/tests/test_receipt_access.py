import pytest

from rakan.accounts.tests.factories import ManagerFactory
from rakan.claims.tests.factories import ClaimFactory


def get_receipt_url(claim):
    return claim.receipts.get().file.url


@pytest.mark.parametrize(
    ("status", "role", "expected_code"),
    [
        ("submitted", "employee", 200),
        ("submitted", "manager", 200),
        ("submitted", "hr_admin", 200),
        ("submitted", "colleague", 404),
        ("draft", "employee", 200),
        ("draft", "manager", 404),
        ("draft", "hr_admin", 404),
    ],
)
def test_receipt_access_follows_the_claim(
    request, create_client, employee, status, role, expected_code
):
    url = get_receipt_url(ClaimFactory(employee=employee, status=status))

    assert create_client(request.getfixturevalue(role)).get(url).status_code == expected_code


def test_receipt_needs_a_token(anonymous_client):
    assert anonymous_client.get(get_receipt_url(ClaimFactory())).status_code == 401


def test_former_manager_loses_the_receipt(create_client, employee, manager):
    url = get_receipt_url(ClaimFactory(employee=employee, status="approved"))
    employee.manager = ManagerFactory()
    employee.save()

    assert create_client(manager).get(url).status_code == 404
