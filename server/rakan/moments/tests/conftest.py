import pytest

from rakan.moments.tests.factories import PostFactory


@pytest.fixture
def post(employee):
    return PostFactory(author=employee)


@pytest.fixture
def author_client(create_client, employee):
    return create_client(employee)


@pytest.fixture
def reader_client(create_client, colleague):
    return create_client(colleague)
