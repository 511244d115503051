import pytest

from rakan.attendance.tests.support import (
    DISTANT_POSITION,
    create_events,
    create_shift,
)
from rakan.company.tests.factories import SiteFactory


@pytest.fixture
def flagged_event_url(employee, send_event):
    create_shift(employee, 15)
    return f"/clock-events/{send_event('in', '15 09:00', **DISTANT_POSITION).json()['id']}"


@pytest.fixture
def flagged_events(employee, colleague):
    create_events(employee, "15 09:00", flags=["mock_location"], site=SiteFactory(name="HQ"))
    create_events(colleague, "15 09:05", flags=["unscheduled"])
    create_events(colleague, "15 18:00")


@pytest.mark.usefixtures("flagged_events")
def test_flagged_event_list_takes_two_queries(manager, create_client, django_assert_num_queries):
    client = create_client(manager)

    with django_assert_num_queries(2):
        assert len(client.get("/attendance/flagged-events").json()["results"]) == 2


@pytest.mark.usefixtures("flagged_events")
def test_flagged_events_are_listed_latest_first(manager, create_client):
    events = create_client(manager).get("/attendance/flagged-events").json()["results"]

    assert [(event["employee"]["name"], event["siteName"]) for event in events] == [
        ("Lim Wei Jie", None),
        ("Nur Aisyah Rahman", "HQ"),
    ]


def test_reviewed_event_keeps_its_flags(manager, create_client, flagged_event_url):
    event = create_client(manager).post(f"{flagged_event_url}/review").json()

    assert (event["flags"], event["reviewedBy"]["name"]) == (["outside_geofence"], "Daniel Tan")


def test_reviewed_event_is_removed_from_the_list(manager, create_client, flagged_event_url):
    client = create_client(manager)

    client.post(f"{flagged_event_url}/review")

    assert client.get("/attendance/flagged-events").json()["results"] == []


def test_second_review_keeps_the_first_reviewer(
    manager, hr_admin, create_client, flagged_event_url
):
    create_client(manager).post(f"{flagged_event_url}/review")

    event = create_client(hr_admin).post(f"{flagged_event_url}/review").json()

    assert event["reviewedBy"]["name"] == "Daniel Tan"


@pytest.mark.parametrize(("actor", "expected"), [("employee", 403), ("colleague", 404)])
def test_only_an_approver_reviews(request, create_client, flagged_event_url, actor, expected):
    client = create_client(request.getfixturevalue(actor))

    assert client.post(f"{flagged_event_url}/review").status_code == expected


@pytest.mark.parametrize(
    ("viewer", "expected"), [("employee", False), ("manager", True), ("colleague", None)]
)
def test_event_detail_reports_who_can_review(
    request, create_client, flagged_event_url, viewer, expected
):
    response = create_client(request.getfixturevalue(viewer)).get(flagged_event_url)

    assert response.json().get("canReview") is expected
