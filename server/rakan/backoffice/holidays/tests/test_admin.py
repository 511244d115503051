from datetime import date

from rakan.accounts.tests.factories import EmployeeFactory
from rakan.attendance.models import Shift
from rakan.attendance.tests.factories import ShiftFactory
from rakan.company.models import PublicHoliday, State
from rakan.company.tests.factories import PublicHolidayFactory, SiteFactory
from rakan.leave.models import LeaveRequest
from rakan.leave.tests.factories import ApprovedLeaveRequestFactory

HOLIDAYS_URL = "/admin/company/publicholiday/"
LOAD_URL = f"{HOLIDAYS_URL}load/?year=2027&state=14"


def add_holiday(client, **fields):
    values = {"date": "22/03/2027", "name_en": "Polling day", **fields}
    return client.post(f"{HOLIDAYS_URL}add/", values)


def test_adding_a_holiday_recounts_leave(backoffice_client, employee):
    ApprovedLeaveRequestFactory(employee=employee)

    add_holiday(backoffice_client)

    assert LeaveRequest.objects.get().days == 0


def test_deleting_a_holiday_recounts_leave(backoffice_client, employee):
    holiday = PublicHolidayFactory(date=date(2027, 3, 22))
    ApprovedLeaveRequestFactory(employee=employee)

    backoffice_client.post(f"{HOLIDAYS_URL}{holiday.id}/delete/", {"post": "yes"})

    assert LeaveRequest.objects.get().days == 1


def test_adding_a_holiday_keeps_its_shifts_and_offers_their_removal(backoffice_client):
    ShiftFactory(date=date(2027, 3, 22))

    offer = backoffice_client.get(add_holiday(backoffice_client).url)

    assert offer.context["facts"] == [("Mon 22 Mar 2027", "1 shift")]
    assert Shift.objects.count() == 1


def test_the_offer_removes_only_the_shifts_of_the_holidays_sites(backoffice_client):
    site = SiteFactory()
    ShiftFactory(date=date(2027, 3, 22), employee=EmployeeFactory(site=site))
    other_shift = ShiftFactory(date=date(2027, 3, 22), employee=EmployeeFactory(site=SiteFactory()))
    offer_url = add_holiday(backoffice_client, sites=[site.id]).url

    backoffice_client.post(offer_url, {"_confirmed": "1"})

    assert list(Shift.objects.all()) == [other_shift]


def test_loading_stores_the_ticked_holidays(backoffice_client):
    keys = ["2027-05-01 Labour Day", "2027-10-28 Deepavali"]

    backoffice_client.post(LOAD_URL, {"_confirmed": "1", "keys": keys})

    assert [holiday.name_en for holiday in PublicHoliday.objects.all()] == [
        "Labour Day",
        "Deepavali",
    ]


def test_a_company_in_several_states_loads_for_the_sites_of_the_chosen_one(backoffice_client):
    site = SiteFactory(state=State.KUALA_LUMPUR)
    SiteFactory(state=State.JOHOR)

    assert backoffice_client.get(LOAD_URL).context["form"].initial == {"sites": [site]}


def test_the_sidebar_opens_the_current_year(backoffice_client, time_machine):
    time_machine.move_to(date(2027, 1, 10))

    assert "/publicholiday/?date__year=2027" in backoffice_client.get("/admin/").text


def test_the_load_button_names_the_year_and_state_that_are_listed(backoffice_client):
    page = backoffice_client.get("/admin/company/publicholiday/load/?year=2027&state=03")

    assert "Load 2027 for Kelantan" in page.text
