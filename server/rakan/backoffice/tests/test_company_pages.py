import pytest

from rakan.accounts.tests.factories import EmployeeFactory
from rakan.company.models import Site
from rakan.company.selectors import get_company_settings
from rakan.company.tests.factories import PublicHolidayFactory, SiteFactory

SETTINGS_URL = "/admin/company/companysettings/1/change/"


def test_mileage_rate_is_shown_in_ringgit(backoffice_client):
    assert 'value="0.60"' in backoffice_client.get(SETTINGS_URL).text


def test_mileage_rate_is_stored_in_minor_units(backoffice_client):
    backoffice_client.post(SETTINGS_URL, {"name": "Seri Maju", "mileage_rate_minor_units": "0.57"})

    assert get_company_settings().mileage_rate_minor_units == 57


@pytest.mark.parametrize("rate", ["0", "0.555", "101", "NaN"])
def test_invalid_mileage_rate_is_refused(backoffice_client, rate):
    response = backoffice_client.post(SETTINGS_URL, {"mileage_rate_minor_units": rate})

    assert list(response.context["adminform"].form.errors) == ["mileage_rate_minor_units"]


def test_site_name_in_another_case_is_refused(backoffice_client):
    SiteFactory(name="HQ")
    data = {"name": "hq", "lat": 3, "lng": 101, "radius_m": 200}

    response = backoffice_client.post("/admin/company/site/add/", data)

    assert "A site with this name already exists." in response.text


def test_unused_site_can_be_deleted(backoffice_client):
    backoffice_client.post(f"/admin/company/site/{SiteFactory().id}/delete/", {"post": "yes"})

    assert not Site.objects.exists()


def test_site_that_a_holiday_names_cannot_be_deleted(backoffice_client):
    site = SiteFactory()
    PublicHolidayFactory(name_en="Thaipusam").sites.add(site)

    response = backoffice_client.post(
        f"/admin/company/site/{site.id}/delete/", {"post": "yes"}, follow=True
    )

    assert "Thaipusam on 31/08/2027 names this site." in response.text
    assert Site.objects.count() == 1


def test_deletion_page_of_a_site_in_use_offers_no_delete_button(backoffice_client):
    site = EmployeeFactory(site=SiteFactory()).site

    page = backoffice_client.get(f"/admin/company/site/{site.id}/delete/").text

    assert "cannot be deleted, because other records use it" in page
    assert ">Delete</button>" not in page
