from functools import partial
from uuid import uuid4

import pytest

from rakan.accounts.tests.factories import EmployeeFactory
from rakan.core.tests.concurrency import run_concurrently
from rakan.moments.services import create_comment, like_post


def test_an_employee_likes_a_post_once(reader_client, post):
    reader_client.put(f"/posts/{post.id}/like")

    liked_post = reader_client.put(f"/posts/{post.id}/like").json()

    assert (liked_post["likeCount"], liked_post["isLiked"]) == (1, True)


def test_unliking_removes_only_the_callers_like(reader_client, post, employee, colleague):
    like_post(employee=employee, post_id=post.id)
    like_post(employee=colleague, post_id=post.id)

    unliked_post = reader_client.delete(f"/posts/{post.id}/like").json()

    assert (unliked_post["likeCount"], unliked_post["isLiked"]) == (1, False)


def test_lists_who_liked_latest_first(author_client, post, colleague, manager):
    like_post(employee=colleague, post_id=post.id)
    like_post(employee=manager, post_id=post.id)

    likers = author_client.get(f"/posts/{post.id}/likes").json()["results"]

    assert [liker["name"] for liker in likers] == ["Daniel Tan", "Lim Wei Jie"]


@pytest.mark.django_db(transaction=True)
def test_concurrent_likes_are_all_counted(post):
    likers = EmployeeFactory.create_batch(8)

    run_concurrently(*(partial(like_post, employee=liker, post_id=post.id) for liker in likers))

    post.refresh_from_db()
    assert post.like_count == 8


def test_a_repeated_comment_id_is_counted_once(reader_client, post):
    body = {"id": str(uuid4()), "text": "Nice"}

    responses = [reader_client.post(f"/posts/{post.id}/comments", body) for _ in range(2)]

    assert [response.status_code for response in responses] == [201, 200]
    assert reader_client.get(f"/posts/{post.id}").json()["commentCount"] == 1


@pytest.mark.parametrize(
    ("text", "expected_code"), [("\u3000", "blank"), ("🎉" * 1001, "max_length")], ids=["0", "1001"]
)
def test_a_comment_has_1_to_1000_code_points(reader_client, post, text, expected_code):
    response = reader_client.post(f"/posts/{post.id}/comments", {"text": text})

    assert response.json()["fields"] == {"text": [expected_code]}


def test_lists_comments_newest_first_with_three_queries(
    reader_client, post, employee, colleague, django_assert_num_queries
):
    create_comment(author=employee, post_id=post.id, text="First")
    create_comment(author=colleague, post_id=post.id, text="Second")

    with django_assert_num_queries(3):
        comments = reader_client.get(f"/posts/{post.id}/comments").json()["results"]

    assert [comment["text"] for comment in comments] == ["Second", "First"]


def test_a_comment_by_someone_else_notifies_the_posts_author(post, employee, colleague):
    create_comment(author=colleague, post_id=post.id, text="Nice")
    create_comment(author=employee, post_id=post.id, text="Thanks")

    assert employee.notifications.get().body == "Lim Wei Jie commented on your post."


@pytest.mark.parametrize(
    ("actor", "expected_status", "expected_count"),
    [("colleague", 204, 0), ("hr_admin", 204, 0), ("employee", 403, 1)],
)
def test_only_its_author_or_an_admin_deletes_a_comment(
    request, create_client, post, colleague, actor, expected_status, expected_count
):
    comment, _ = create_comment(author=colleague, post_id=post.id, text="Nice")

    response = create_client(request.getfixturevalue(actor)).delete(f"/comments/{comment.id}")

    post.refresh_from_db()
    assert (response.status_code, post.comment_count) == (expected_status, expected_count)


@pytest.mark.parametrize(
    ("method", "suffix"),
    [
        ("put", "like"),
        ("delete", "like"),
        ("get", "likes"),
        ("get", "comments"),
        ("post", "comments"),
    ],
)
def test_a_missing_post_is_not_found(reader_client, method, suffix):
    response = getattr(reader_client, method)(f"/posts/{uuid4()}/{suffix}", {"text": "Nice"})

    assert response.status_code == 404


def test_deleting_a_post_removes_its_comment_notification(author_client, post, employee, colleague):
    create_comment(author=colleague, post_id=post.id, text="Nice")

    author_client.delete(f"/posts/{post.id}")

    assert not employee.notifications.exists()
