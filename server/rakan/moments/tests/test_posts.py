from uuid import uuid4

import pytest

from rakan.media.models import FileKind, FilePurpose
from rakan.media.tests.factories import MediaFileFactory
from rakan.moments.services import create_post


def create_photo_urls(uploader, photo_count):
    return [file.url for file in MediaFileFactory.create_batch(photo_count, uploader=uploader)]


def test_a_post_keeps_nine_photos_in_order(author_client, reader_client, employee):
    photo_urls = create_photo_urls(employee, 9)[::-1]

    author_client.post("/posts", {"photoUrls": photo_urls})

    [post] = reader_client.get("/posts").json()["results"]
    assert post["photoUrls"] == [photo["url"] for photo in post["photos"]] == photo_urls


def test_refuses_a_tenth_photo(author_client, employee):
    response = author_client.post("/posts", {"photoUrls": create_photo_urls(employee, 10)})

    assert response.json()["fields"] == {"photoUrls": ["max_length"]}


def test_accepts_2000_code_points(author_client):
    assert author_client.post("/posts", {"text": "🎉" * 2000}).status_code == 201


def test_refuses_2001_code_points(author_client):
    response = author_client.post("/posts", {"text": "🎉" * 2001})

    assert response.json()["fields"] == {"text": ["max_length"]}


def test_refuses_a_post_without_text_or_photo(author_client):
    response = author_client.post("/posts", {"text": " \u3000", "photoUrls": []})

    assert response.json()["fields"] == {"text": ["required"]}


@pytest.mark.parametrize(
    ("attributes", "expected_code"),
    [
        ({"kind": FileKind.PDF}, "file_type_not_allowed"),
        ({"purpose": FilePurpose.RECEIPT}, "file_not_found"),
    ],
)
def test_refuses_a_document_or_a_private_file(author_client, employee, attributes, expected_code):
    file = MediaFileFactory(uploader=employee, **attributes)

    response = author_client.post("/posts", {"photoUrls": [file.url]})

    assert response.json()["fields"] == {"photoUrls": [expected_code]}


def test_a_repeated_id_creates_one_post(author_client):
    body = {"id": str(uuid4()), "text": "Hello"}

    statuses = [author_client.post("/posts", body).status_code for _ in range(2)]

    assert statuses == [201, 200]
    assert len(author_client.get("/posts").json()["results"]) == 1


def test_pages_the_feed_newest_first_with_three_queries(
    reader_client, employee, django_assert_num_queries
):
    for index in range(21):
        photo = MediaFileFactory(uploader=employee)
        create_post(author=employee, text=f"Post {index}", photo_ids=[photo.id])

    with django_assert_num_queries(3):
        cursor = reader_client.get("/posts").json()["nextCursor"]

    last_page = reader_client.get("/posts", {"cursor": cursor}).json()
    assert [post["text"] for post in last_page["results"]] == ["Post 0"]


@pytest.mark.parametrize(
    ("actor", "expected_statuses"),
    [("employee", (204, 404)), ("hr_admin", (204, 404)), ("manager", (403, 200))],
)
def test_only_the_author_or_an_admin_deletes_a_post(
    request, create_client, post, actor, expected_statuses
):
    client = create_client(request.getfixturevalue(actor))

    deletion = client.delete(f"/posts/{post.id}")

    assert (deletion.status_code, client.get(f"/posts/{post.id}").status_code) == expected_statuses


def test_colleagues_can_read_a_photo_until_its_post_is_deleted(
    author_client, reader_client, employee
):
    [photo_url] = create_photo_urls(employee, 1)
    post_id = author_client.post("/posts", {"photoUrls": [photo_url]}).json()["id"]
    assert reader_client.get(photo_url).status_code == 200

    author_client.delete(f"/posts/{post_id}")

    assert reader_client.get(photo_url).status_code == 404


@pytest.mark.parametrize(
    ("method", "suffix"), [("put", "/like"), ("post", "/comments"), ("delete", "")]
)
def test_a_change_is_published_to_every_employee(
    author_client,
    reader_client,
    post,
    employee,
    colleague,
    emitted_events,
    django_capture_on_commit_callbacks,
    method,
    suffix,
):
    with django_capture_on_commit_callbacks(execute=True):
        getattr(author_client, method)(f"/posts/{post.id}{suffix}", {"text": "Hello"})

    payload = {"targetType": "post", "targetId": str(post.id)}
    assert emitted_events == [("record:changed", payload, {employee.id, colleague.id})]
