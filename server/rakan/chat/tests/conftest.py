import pytest

from rakan.chat.tests.factories import create_group


@pytest.fixture
def group(employee, colleague):
    return create_group(employee, colleague)


@pytest.fixture
def employee_client(create_client, employee):
    return create_client(employee)


@pytest.fixture
def colleague_client(create_client, colleague):
    return create_client(colleague)
