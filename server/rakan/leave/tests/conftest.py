import pytest

from rakan.leave.tests.factories import LeaveTypeFactory


@pytest.fixture
def leave_type(db):
    """14 days a year, with half days."""
    return LeaveTypeFactory()
