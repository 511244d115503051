import json
from uuid import uuid4

import pytest
from django.db import connection

from rakan.chat.selectors import fetch_message_page
from rakan.chat.tests.factories import create_direct_channel, fill_channel, send_text
from rakan.media.models import FileKind
from rakan.media.tests.factories import MediaFileFactory


def post_message(client, channel, **content):
    return client.post("/messages", {"channelId": str(channel.id), **content})


def get_page_bounds(client, channel, **query):
    page = client.get(f"/channels/{channel.id}/messages", query).json()
    sequences = [message["sequence"] for message in page["results"]]
    return sequences[:1] + sequences[-1:], page["nextCursor"]


def test_numbers_messages_consecutively(employee_client, colleague_client, group):
    first = post_message(employee_client, group, text="One").json()
    second = post_message(colleague_client, group, text="Two").json()

    assert (first["sequence"], second["sequence"]) == (2, 3)


def test_a_repeated_id_returns_the_stored_message(employee_client, group):
    message_id = str(uuid4())
    first = post_message(employee_client, group, id=message_id, text="One")

    second = post_message(employee_client, group, id=message_id, text="Changed")

    assert (first.status_code, second.status_code) == (201, 200)
    assert second.json() == first.json()


def test_refuses_the_id_of_another_employees_message(colleague_client, group, employee):
    message = send_text(employee, group)

    response = post_message(colleague_client, group, id=str(message.id), text="Mine")

    assert (response.status_code, response.json()["code"]) == (409, "id_conflict")


def test_accepts_4000_code_points(employee_client, group):
    assert post_message(employee_client, group, text="🎉" * 4000).status_code == 201


@pytest.mark.parametrize(
    ("content", "expected_fields"),
    [
        ({}, {"text": ["required"]}),
        ({"text": " \u3000\n"}, {"text": ["blank"]}),
        ({"text": "🎉" * 4001}, {"text": ["max_length"]}),
        ({"text": "a\x00"}, {"text": ["null_characters_not_allowed"]}),
        ({"text": "a", "gifUrl": f"/media/{uuid4()}"}, {"text": ["one_content_only"]}),
        ({"attachmentUrl": "https://example.com/a.jpg"}, {"attachmentUrl": ["file_not_found"]}),
    ],
    ids=["no content", "blank", "too long", "NUL", "two contents", "foreign URL"],
)
def test_refuses_invalid_content(employee_client, group, content, expected_fields):
    assert post_message(employee_client, group, **content).json()["fields"] == expected_fields


@pytest.mark.parametrize(
    ("file_kind", "expected_kind"),
    [("photo", "photo"), ("gif", "gif"), ("pdf", "file"), ("other", "file")],
)
def test_takes_the_message_kind_from_the_file(
    employee_client, group, employee, file_kind, expected_kind
):
    file = MediaFileFactory(uploader=employee, kind=file_kind)

    message = post_message(employee_client, group, attachmentUrl=file.url).json()

    assert (message["kind"], message["attachment"]["url"]) == (expected_kind, file.url)


def test_refuses_a_gif_url_that_is_not_a_gif(employee_client, group, employee):
    file = MediaFileFactory(uploader=employee, kind=FileKind.PHOTO)

    response = post_message(employee_client, group, gifUrl=file.url)

    assert response.json()["fields"] == {"gifUrl": ["file_type_not_allowed"]}


def test_refuses_a_file_that_someone_else_uploaded(employee_client, group):
    response = post_message(employee_client, group, attachmentUrl=MediaFileFactory().url)

    assert response.json()["fields"] == {"attachmentUrl": ["file_not_found"]}


def test_refuses_a_direct_message_to_a_deactivated_employee(employee_client, employee, colleague):
    channel = create_direct_channel(employee, colleague)
    colleague.is_active = False
    colleague.save()

    response = post_message(employee_client, channel, text="Hi")

    assert (response.status_code, response.json()["code"]) == (409, "recipient_deactivated")


@pytest.mark.parametrize(
    ("query", "expected_bounds", "expected_cursor"),
    [
        ({}, [71, 120], "71"),
        ({"before": 71}, [21, 70], "21"),
        ({"before": 21}, [1, 20], None),
        ({"before": 1}, [], None),
        ({"before": 999}, [71, 120], "71"),
        ({"after": 0}, [1, 50], "50"),
        ({"after": 70}, [71, 120], None),
        ({"after": 120}, [], None),
        ({"after": 2147483647}, [], None),
        ({"after": 10, "before": 14}, [11, 13], None),
    ],
)
def test_pages_by_sequence(employee_client, group, query, expected_bounds, expected_cursor):
    fill_channel(group, last_sequence=120)

    assert get_page_bounds(employee_client, group, **query) == (expected_bounds, expected_cursor)


def count_scanned_messages(plan):
    count = sum(count_scanned_messages(child) for child in plan.get("Plans", []))
    if plan.get("Relation Name") == "chat_message":
        count += (plan["Actual Rows"] + plan.get("Rows Removed by Filter", 0)) * plan[
            "Actual Loops"
        ]
    return count


@pytest.mark.parametrize("message_count", [50, 50_000])
def test_opening_a_thread_runs_three_queries_and_scans_50_messages(
    employee_client, group, message_count, django_assert_num_queries
):
    fill_channel(group, last_sequence=message_count)
    with connection.cursor() as cursor:
        cursor.execute("ANALYZE chat_message")

    with django_assert_num_queries(3):
        employee_client.get(f"/channels/{group.id}/messages")

    messages, _ = fetch_message_page(channel=group)
    [explanation] = json.loads(messages.explain(format="json", analyze=True))
    assert count_scanned_messages(explanation["Plan"]) == 50
