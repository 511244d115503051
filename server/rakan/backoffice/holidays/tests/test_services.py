from datetime import date

import pytest

from rakan.backoffice.holidays.loading import list_holiday_suggestions, load_holidays
from rakan.backoffice.holidays.services import delete_holiday, save_holiday
from rakan.company.models import PublicHoliday, State
from rakan.company.tests.factories import PublicHolidayFactory, SiteFactory
from rakan.leave.balances import get_balance
from rakan.leave.tests.factories import ApprovedLeaveRequestFactory, LeaveTypeFactory

pytestmark = pytest.mark.django_db


def add_holiday(day, sites=()):
    save_holiday(holiday=PublicHolidayFactory.build(date=day), sites=sites)


def get_remaining(leave_request):
    return get_balance(
        employee=leave_request.employee, leave_type=leave_request.leave_type, year=2027
    ).remaining


def load_kuala_lumpur(**options):
    return load_holidays(year=2027, state=State.KUALA_LUMPUR, **{"sites": [], **options})


def test_a_holiday_added_inside_approved_leave_returns_a_day(employee):
    leave_request = ApprovedLeaveRequestFactory(employee=employee, end=date(2027, 3, 24))

    add_holiday(date(2027, 3, 23))

    assert get_remaining(leave_request) == 12
    assert employee.notifications.get().title == "Leave recounted"


def test_a_holiday_on_a_half_day_gives_0_days_and_keeps_the_status(employee):
    leave_request = ApprovedLeaveRequestFactory(employee=employee, half_day="am")

    add_holiday(date(2027, 3, 22))

    leave_request.refresh_from_db()
    assert (leave_request.days, leave_request.status) == (0, "approved")


def test_a_holiday_of_another_site_changes_and_notifies_nothing(employee):
    leave_request = ApprovedLeaveRequestFactory(employee=employee)

    add_holiday(date(2027, 3, 22), sites=[SiteFactory()])

    assert (get_remaining(leave_request), employee.notifications.count()) == (13, 0)


def test_moving_a_holiday_recounts_both_dates(employee, colleague):
    holiday = PublicHolidayFactory(date=date(2027, 3, 22))
    old_date_request = ApprovedLeaveRequestFactory(employee=employee)
    new_date_request = ApprovedLeaveRequestFactory(employee=colleague, start=date(2027, 3, 23))

    holiday.date = date(2027, 3, 23)
    save_holiday(holiday=holiday, sites=[])

    assert (get_remaining(old_date_request), get_remaining(new_date_request)) == (13, 14)


def test_removing_a_holiday_can_make_a_balance_negative(employee):
    holiday = PublicHolidayFactory(date=date(2027, 3, 23))
    leave_request = ApprovedLeaveRequestFactory(
        employee=employee, leave_type=LeaveTypeFactory(annual_days=1), end=date(2027, 3, 23)
    )

    delete_holiday(holiday=holiday)

    assert get_remaining(leave_request) == -1


@pytest.mark.parametrize(
    ("day", "expected_names"),
    [
        (date(2027, 3, 10), ("Hari Raya Aidilfitri", "Hari Raya Aidilfitri", "开斋节")),
        (date(2027, 10, 28), ("Deepavali", "Hari Deepavali", "屠妖节")),
        (
            date(2027, 2, 8),
            (
                "In lieu of Chinese New Year (day 2)",
                "Cuti gantian Tahun Baharu Cina (hari kedua)",
                "农历新年第二天补假",
            ),
        ),
    ],
)
def test_holidays_are_loaded_under_their_local_names(day, expected_names):
    load_kuala_lumpur()

    names = PublicHoliday.objects.values_list("name_en", "name_ms", "name_zh").get(date=day)
    assert names == expected_names


def test_every_state_has_chinese_names_for_its_holidays():
    untranslated_names = {
        suggestion.names.en
        for state in State.values
        for suggestion in list_holiday_suggestions(year=2028, state=state)
        if suggestion.names.zh.isascii()
    }

    assert untranslated_names == set()


def test_loading_again_keeps_renamed_moved_and_removed_holidays():
    load_kuala_lumpur()
    PublicHoliday.objects.filter(name_en="National Day").update(name_en="Merdeka")
    PublicHoliday.objects.filter(name_en="Deepavali").update(date=date(2027, 10, 29))
    PublicHoliday.objects.filter(name_en="Thaipusam").delete()
    edited_holidays = list(PublicHoliday.objects.values_list("date", "name_en"))

    load_kuala_lumpur()

    assert list(PublicHoliday.objects.values_list("date", "name_en")) == edited_holidays


def test_a_nationwide_holiday_is_not_limited_to_the_chosen_sites():
    load_kuala_lumpur(sites=[SiteFactory()])

    assert not PublicHoliday.objects.get(name_en="National Day").sites.exists()


def test_a_second_state_shares_common_holidays_and_adds_its_own():
    load_kuala_lumpur(sites=[SiteFactory(name="HQ")])

    load_holidays(year=2027, state=State.SELANGOR, sites=[SiteFactory(name="Warehouse")])

    def list_site_names(name):
        return [site.name for site in PublicHoliday.objects.get(name_en=name).sites.all()]

    assert list_site_names("Thaipusam") == ["HQ", "Warehouse"]
    assert list_site_names("Federal Territory Day") == ["HQ"]
    assert list_site_names("Sultan of Selangor's Birthday") == ["Warehouse"]


def test_only_the_chosen_holidays_are_loaded():
    load_kuala_lumpur(keys=["2027-08-31 National Day"])

    assert PublicHoliday.objects.get().name_en == "National Day"


def test_loading_recounts_leave(employee):
    leave_request = ApprovedLeaveRequestFactory(employee=employee, start=date(2027, 8, 31))

    load_kuala_lumpur()

    assert get_remaining(leave_request) == 14
