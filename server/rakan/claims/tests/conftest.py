import pytest

from rakan.company.tests.factories import ClaimCategoryFactory
from rakan.media.tests.factories import MediaFileFactory


@pytest.fixture
def owner_client(create_client, employee):
    return create_client(employee)


@pytest.fixture
def expense_body(employee):
    return {
        "kind": "expense",
        "category": str(ClaimCategoryFactory().id),
        "date": "2025-03-12",
        "amount": {"minorUnits": 18640, "currency": "MYR"},
        "description": "Client lunch",
        "receiptUrls": [MediaFileFactory(uploader=employee).url],
    }


@pytest.fixture
def mileage_body():
    return {
        "kind": "mileage",
        "date": "2025-03-15",
        "fromPlace": "HQ",
        "toPlace": "Seremban",
        "distanceKm": 125,
        "description": "Stock count",
    }
