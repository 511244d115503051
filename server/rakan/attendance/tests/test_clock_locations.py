import pytest

from rakan.attendance.geofence import compute_distance_m
from rakan.attendance.tests.support import (
    DISTANT_POSITION,
    create_shift,
)
from rakan.company.tests.factories import SiteFactory

pytestmark = pytest.mark.usefixtures("day_shift")


METRES_PER_DEGREE = 111_194.9266


@pytest.mark.parametrize(("distance_m", "expected"), [(209.99, []), (210.01, ["outside_geofence"])])
def test_geofence_boundary_is_the_radius_plus_the_accuracy(send_event, distance_m, expected):
    response = send_event("in", "15 09:00", lat=3.1106 + distance_m / METRES_PER_DEGREE)

    assert response.json()["flags"] == expected
    assert response.json()["withinGeofence"] == (not expected)


@pytest.mark.parametrize(
    ("origin", "destination", "expected"),
    [((0, 179.5), (0, -179.5), 111_195), ((3.1106, 101.6654), (-3.1106, -78.3346), 20_015_087)],
)
def test_distance_is_correct_across_the_antimeridian_and_at_the_antipode(
    origin, destination, expected
):
    assert round(compute_distance_m(origin, destination)) == expected


@pytest.mark.parametrize(
    ("overrides", "expected"),
    [
        ({"accuracyM": 150}, []),
        ({"accuracyM": 3000, **DISTANT_POSITION}, ["low_accuracy"]),
        ({"isMocked": True}, ["mock_location"]),
    ],
)
def test_unreliable_location_is_stored_and_flagged(send_event, overrides, expected):
    response = send_event("in", "15 09:00", **overrides)

    assert (response.status_code, response.json()["flags"]) == (201, expected)


def test_unscheduled_event_has_no_site(send_event):
    event = send_event("in", "20 09:00").json()

    assert (event["siteId"], event["distanceM"], event["withinGeofence"]) == (None, None, False)


def test_clock_out_uses_the_site_of_its_clock_in(employee, send_event):
    create_shift(employee, 15, "19:00-22:00", site=SiteFactory(lat=2.7259))
    send_event("in", "15 09:00")

    event = send_event("out", "15 19:30").json()

    assert (event["siteName"], event["withinGeofence"]) == ("Bangsar South HQ", True)


def test_moving_a_site_does_not_change_history(employee, day_shift, send_event, create_client):
    send_event("in", "15 09:00")
    day_shift.site.lat = 5
    day_shift.site.save()

    [event] = create_client(employee).get("/clock-events", {"date": "2027-03-15"}).json()

    assert (event["distanceM"], event["withinGeofence"]) == (0, True)
