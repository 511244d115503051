import pytest

from rakan.calendar.models import CompanyEvent


def add_event(client, **times):
    fields = {"title": "Town hall", "date": "19/03/2027", **times}
    return client.post("/admin/calendar/companyevent/add/", fields)


@pytest.mark.parametrize(
    ("times", "is_all_day"), [({}, True), ({"start_time": "15:00", "end_time": "16:30"}, False)]
)
def test_an_event_without_a_start_time_lasts_all_day(backoffice_client, times, is_all_day):
    add_event(backoffice_client, **times)

    assert CompanyEvent.objects.get().all_day is is_all_day


@pytest.mark.parametrize("start_time", ["", "17:00"])
def test_an_end_time_needs_an_earlier_start_time(backoffice_client, start_time):
    response = add_event(backoffice_client, start_time=start_time, end_time="16:30")

    assert "An end time needs an earlier start time." in response.text
