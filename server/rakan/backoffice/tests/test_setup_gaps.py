from datetime import date

from rakan.accounts.tests.factories import EmployeeFactory
from rakan.backoffice.dashboard.setup import list_employee_gaps, list_holiday_gaps
from rakan.company.tests.factories import PublicHolidayFactory, SiteFactory


def test_holiday_gap_in_december_opens_the_next_year(db, time_machine):
    time_machine.move_to(date(2027, 12, 10))

    assert list_holiday_gaps()[-1].url == "/admin/company/publicholiday/load/?year=2028"


def test_missing_home_site_is_a_gap_once_a_holiday_applies_to_some_sites(
    backoffice_client, hr_admin
):
    site = SiteFactory()
    EmployeeFactory(site=site, manager=hr_admin)
    PublicHolidayFactory().sites.add(site)

    gap = list_employee_gaps()[0]

    assert gap.title == "1 person without a home site"
    assert list(backoffice_client.get(gap.url).context["cl"].result_list) == [hr_admin]
