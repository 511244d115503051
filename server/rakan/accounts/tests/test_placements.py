from calendar import FRIDAY, SATURDAY, SUNDAY
from datetime import date
from uuid import uuid4

import pytest
from django.core.management import call_command
from django.db import connection

from rakan.accounts.models import Employee
from rakan.accounts.placements import BEGINNING, Placement, PlacementHistory
from rakan.accounts.tests.factories import EmployeeFactory
from rakan.company.tests.factories import SiteFactory

SELANGOR = Placement(uuid4(), [SATURDAY, SUNDAY])
KELANTAN = Placement(uuid4(), [FRIDAY, SATURDAY])
TRANSFER_DATE = date(2027, 3, 15)
TRANSFER = PlacementHistory({BEGINNING: SELANGOR, TRANSFER_DATE: KELANTAN})


@pytest.mark.parametrize(
    ("day", "expected"), [(date(2027, 3, 14), SELANGOR), (TRANSFER_DATE, KELANTAN)]
)
def test_employee_has_the_placement_in_force_on_each_date(day, expected):
    employee = Employee()

    employee.set_placement_history(TRANSFER)

    assert employee.get_placement(day) == expected


def test_earlier_effective_date_moves_a_change():
    history = TRANSFER.apply_values(KELANTAN._asdict(), effective_date=date(2027, 3, 1))

    assert history.placements_by_start == {BEGINNING: SELANGOR, date(2027, 3, 1): KELANTAN}


def test_restoring_the_earlier_values_removes_a_change():
    history = TRANSFER.apply_values(SELANGOR._asdict(), effective_date=TRANSFER_DATE)

    assert history.placements_by_start == {BEGINNING: SELANGOR}


def test_correcting_weekend_days_keeps_the_history_of_sites():
    history = TRANSFER.apply_values({"weekend_days": [SUNDAY]}, effective_date=BEGINNING)

    assert history.placements_by_start == {
        BEGINNING: Placement(SELANGOR.site_id, [SUNDAY]),
        TRANSFER_DATE: Placement(KELANTAN.site_id, [SUNDAY]),
    }


def test_migration_applies_the_stored_values_to_every_date(db):
    site = SiteFactory()
    employee = EmployeeFactory(site=site, weekend_days=[FRIDAY, SATURDAY])
    # PostgreSQL does not alter a table that has deferred constraint checks.
    connection.check_constraints()
    call_command("migrate", "accounts", "0003", verbosity=0)

    call_command("migrate", verbosity=0)

    employee.refresh_from_db()
    assert employee.get_placement_history().placements_by_start == {
        BEGINNING: Placement(site.id, [FRIDAY, SATURDAY])
    }
    assert employee.history.get().earlier_placements == []
