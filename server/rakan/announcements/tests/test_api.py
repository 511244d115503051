from datetime import timedelta
from uuid import uuid4

import pytest
from django.utils import timezone

from rakan.announcements.models import Announcement
from rakan.announcements.summary import get_announcement_summary
from rakan.announcements.tests.factories import AnnouncementFactory
from rakan.media.tests.factories import MediaFileFactory


def post_announcement(client, **changes):
    body = {"title": "Raya open house", "bodyMd": "Join us on **Friday**.", **changes}
    return client.post("/announcements", body)


def test_post_reaches_signed_in_phones(
    create_client, hr_admin, employee, emitted_events, django_capture_on_commit_callbacks
):
    create_client(employee)

    with django_capture_on_commit_callbacks(execute=True):
        post_announcement(create_client(hr_admin))

    [event] = [event for event in emitted_events if event.name == "record:changed"]
    assert event.employee_ids == {employee.id, hr_admin.id}


def test_replayed_post_is_stored_once(create_client, hr_admin):
    client, announcement_id = create_client(hr_admin), str(uuid4())

    responses = [post_announcement(client, id=announcement_id) for _ in range(2)]

    assert [response.status_code for response in responses] == [201, 200]
    assert Announcement.objects.count() == 1


@pytest.mark.parametrize(
    ("changes", "expected_fields"),
    [
        ({"title": "\u3000"}, {"title": ["blank"]}),
        ({"bodyMd": "x" * 10_001}, {"bodyMd": ["max_length"]}),
        ({"bodyMd": "a\0"}, {"bodyMd": ["null_characters_not_allowed"]}),
    ],
)
def test_invalid_post_names_the_field(create_client, hr_admin, changes, expected_fields):
    assert post_announcement(create_client(hr_admin), **changes).json()["fields"] == expected_fields


@pytest.mark.parametrize("viewer_fixture", ["employee", "manager"])
@pytest.mark.parametrize("method", ["post", "put", "patch", "delete"])
def test_every_write_by_a_non_admin_is_forbidden(request, create_client, viewer_fixture, method):
    send = getattr(create_client(request.getfixturevalue(viewer_fixture)), method)
    urls = ["/announcements", f"/announcements/{AnnouncementFactory().id}"]

    assert [send(url, {}).status_code for url in urls] == [403, 403]


def test_list_has_a_plain_text_excerpt(create_client, hr_admin, employee):
    post_announcement(create_client(hr_admin), bodyMd="# Menu\n\n- [Satay](https://a.example)")

    [item] = create_client(employee).get("/announcements").json()["results"]

    assert (item["excerpt"], item["isRead"]) == ("Menu Satay", False)


def test_reading_marks_it_read_for_that_employee_only(create_client, employee, colleague):
    url = f"/announcements/{AnnouncementFactory().id}"

    status_codes = [create_client(employee).post(f"{url}/read").status_code for _ in range(2)]

    assert status_codes == [204, 204]
    assert create_client(employee).get(url).json()["isRead"] is True
    assert create_client(colleague).get(url).json()["isRead"] is False


def test_deleted_announcement_is_not_found(create_client, hr_admin, employee):
    url = f"/announcements/{AnnouncementFactory().id}"

    create_client(hr_admin).delete(url)

    assert create_client(employee).get(url).status_code == 404


def test_image_is_readable_by_staff_while_the_announcement_exists(
    create_client, hr_admin, employee
):
    image = MediaFileFactory(uploader=hr_admin)
    client = create_client(employee)
    assert client.get(image.url).status_code == 404

    post_announcement(create_client(hr_admin), bodyMd=f"![Poster]({image.url})")
    assert client.get(image.url).status_code == 200

    Announcement.objects.all().delete()
    assert client.get(image.url).status_code == 404


def test_another_employees_upload_cannot_be_shown(create_client, hr_admin, employee):
    image = MediaFileFactory(uploader=employee)

    response = post_announcement(create_client(hr_admin), bodyMd=f"![]({image.url})")

    assert response.json()["fields"] == {"bodyMd": ["file_not_found"]}
    assert not Announcement.objects.exists()


def test_summary_has_the_latest_three_and_the_recent_unread_count(
    create_client, employee, django_assert_num_queries
):
    announcements = [
        AnnouncementFactory(title=f"{age} days", published_at=timezone.now() - timedelta(days=age))
        for age in (1, 2, 3, 4, 5, 91)
    ]
    create_client(employee).post(f"/announcements/{announcements[1].id}/read")

    with django_assert_num_queries(1):
        summary = get_announcement_summary(employee=employee)

    assert [(item["title"], item["is_read"]) for item in summary["latest"]] == [
        ("1 days", False),
        ("2 days", True),
        ("3 days", False),
    ]
    assert summary["unread_count"] == 4


def test_list_takes_one_query_after_authentication(
    create_client, employee, django_assert_num_queries
):
    AnnouncementFactory.create_batch(5)
    client = create_client(employee)

    with django_assert_num_queries(2):
        client.get("/announcements")
