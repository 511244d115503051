from datetime import date

import pytest

from rakan.company.defaults import create_default_records
from rakan.company.models import ClaimCategory
from rakan.company.selectors import load_holiday_calendar
from rakan.company.tests.factories import PublicHolidayFactory, SiteFactory

pytestmark = pytest.mark.django_db

HOLIDAY_DATE = date(2027, 8, 31)


def find_holiday(site):
    calendar = load_holiday_calendar(start=HOLIDAY_DATE, end=HOLIDAY_DATE)
    return calendar.find_holiday(HOLIDAY_DATE, site_id=site.id)


def test_company_has_the_default_mileage_rate(create_client, employee):
    company = create_client(employee).get("/company").json()

    assert company["mileageRate"] == {"minorUnits": 60, "currency": "MYR"}


def test_company_has_the_offset_of_its_time_zone(create_client, employee):
    assert create_client(employee).get("/company").json()["utcOffsetMinutes"] == 480


def test_company_lists_only_offered_claim_categories(create_client, employee):
    ClaimCategory.objects.exclude(name_en="Meals").update(is_active=False)

    categories = create_client(employee).get("/company").json()["claimCategories"]

    assert [category["names"]["ms"] for category in categories] == ["Makan"]


def test_company_needs_a_signed_in_employee(anonymous_client):
    assert anonymous_client.get("/company").status_code == 401


def test_later_migration_does_not_restore_deleted_defaults():
    ClaimCategory.objects.all().delete()

    create_default_records()

    assert not ClaimCategory.objects.exists()


def test_holiday_without_sites_applies_to_every_site():
    holiday = PublicHolidayFactory(date=HOLIDAY_DATE)

    assert find_holiday(SiteFactory()) == holiday


def test_holiday_with_sites_applies_only_to_them():
    holiday, site = PublicHolidayFactory(date=HOLIDAY_DATE), SiteFactory()
    holiday.sites.add(site)

    assert (find_holiday(site), find_holiday(SiteFactory())) == (holiday, None)
