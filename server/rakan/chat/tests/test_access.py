import pytest

from rakan.chat.message_services import send_message
from rakan.media.tests.factories import MediaFileFactory


@pytest.fixture
def get_group_statuses(group, employee, manager):
    """Return a function that reports the statuses of every read and write of the group."""
    file = MediaFileFactory(uploader=employee)
    send_message(sender=employee, channel_id=group.id, attachment_id=file.id)
    path = f"/channels/{group.id}"
    read_paths = [
        path,
        f"{path}/messages",
        f"{path}/members",
        f"{path}/non-members",
        file.url,
        file.thumbnail_url,
    ]
    write_paths = [
        "/messages",
        f"{path}/read",
        f"{path}/rename",
        f"{path}/members",
        f"{path}/leave",
    ]
    body = {"channelId": group.id, "text": "Hi", "name": "Name", "memberIds": [manager.id]}

    def get_statuses(client):
        responses = [client.get(path) for path in read_paths]
        responses += [client.post(path, body) for path in write_paths]
        return {response.status_code for response in responses}

    return get_statuses


def test_a_member_can_read_and_write(get_group_statuses, colleague_client):
    assert get_group_statuses(colleague_client) == {200, 201, 204}


def test_a_non_member_finds_nothing_even_as_an_admin(get_group_statuses, create_client, hr_admin):
    assert get_group_statuses(create_client(hr_admin)) == {404}


def test_a_member_who_left_finds_nothing(get_group_statuses, colleague_client, group):
    colleague_client.post(f"/channels/{group.id}/leave")

    assert get_group_statuses(colleague_client) == {404}


def test_a_deactivated_member_is_unauthorized(get_group_statuses, colleague_client, colleague):
    colleague.is_active = False
    colleague.save()

    assert get_group_statuses(colleague_client) == {401}
