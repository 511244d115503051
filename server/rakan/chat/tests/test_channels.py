from uuid import uuid4

import pytest

from rakan.accounts.tests.factories import EmployeeFactory
from rakan.chat import channel_services
from rakan.chat.tests.factories import create_direct_channel, create_group, send_text


def get_ids(*employees):
    return [str(employee.id) for employee in employees]


def list_titles(client, search=""):
    channels = client.get("/channels", {"search": search}).json()["results"]
    return [channel["name"] or channel["peer"]["name"] for channel in channels]


def test_a_pair_has_one_conversation_whoever_opens_it(
    employee_client, colleague_client, employee, colleague
):
    first = employee_client.post("/channels", {"memberIds": get_ids(colleague)})
    second = colleague_client.post("/channels", {"memberIds": get_ids(employee)})

    assert (first.status_code, second.status_code) == (201, 200)
    assert first.json()["id"] == second.json()["id"]
    assert second.json()["peer"]["name"] == "Nur Aisyah Rahman"


def test_a_direct_conversation_is_not_listed_before_its_first_message(
    colleague_client, employee, colleague
):
    create_direct_channel(employee, colleague)

    assert list_titles(colleague_client) == []


def test_several_colleagues_need_a_group_name(employee_client, colleague, manager):
    response = employee_client.post(
        "/channels", {"memberIds": get_ids(colleague, manager), "name": "\u3000"}
    )

    assert response.json()["fields"] == {"name": ["required"]}


def test_a_group_includes_its_creator(employee_client, colleague, manager):
    group = employee_client.post(
        "/channels", {"memberIds": get_ids(colleague, manager), "name": "Lunch"}
    ).json()

    members = employee_client.get(f"/channels/{group['id']}/members").json()["results"]
    assert [member["name"] for member in members] == [
        "Daniel Tan",
        "Lim Wei Jie",
        "Nur Aisyah Rahman",
    ]
    assert group["memberCount"] == 3


def test_a_repeated_group_id_creates_one_group(employee_client, colleague):
    body = {"id": str(uuid4()), "memberIds": get_ids(colleague), "name": "Lunch"}

    statuses = [employee_client.post("/channels", body).status_code for _ in range(2)]

    assert statuses == [201, 200]
    assert list_titles(employee_client) == ["Lunch"]


def test_refuses_a_conversation_with_oneself(employee_client, employee):
    response = employee_client.post("/channels", {"memberIds": get_ids(employee)})

    assert response.json()["fields"] == {"memberIds": ["empty"]}


def test_refuses_a_deactivated_member(employee_client):
    member_ids = get_ids(EmployeeFactory(is_active=False))

    response = employee_client.post("/channels", {"memberIds": member_ids})

    assert response.json()["fields"] == {"memberIds": ["colleague_not_found"]}


def test_lists_the_conversation_with_the_latest_message_first(
    employee_client, group, employee, manager
):
    send_text(manager, create_direct_channel(manager, employee))
    send_text(employee, group)

    assert list_titles(employee_client) == ["Sales team", "Daniel Tan"]


@pytest.mark.parametrize(
    ("search", "expected_titles"), [("SALES", ["Sales team"]), ("dan", ["Daniel Tan"]), ("%", [])]
)
def test_searches_group_names_and_peer_names(
    employee_client, group, employee, manager, search, expected_titles
):
    send_text(manager, create_direct_channel(manager, employee))

    assert list_titles(employee_client, search) == expected_titles


def test_pages_the_list_with_two_queries(
    employee_client, employee, colleague, django_assert_num_queries
):
    for index in range(21):
        create_group(employee, colleague, name=f"Group {index}")

    with django_assert_num_queries(2):
        cursor = employee_client.get("/channels").json()["nextCursor"]

    last_page = employee_client.get("/channels", {"cursor": cursor}).json()
    assert [channel["name"] for channel in last_page["results"]] == ["Group 0"]


def test_renaming_is_recorded_in_the_thread(colleague_client, group):
    channel = colleague_client.post(f"/channels/{group.id}/rename", {"name": "Sales 2027"}).json()

    assert channel["name"] == "Sales 2027"
    assert channel["lastMessage"]["kind"] == "group_renamed"


def test_an_added_member_reads_earlier_messages_without_an_unread_count(
    employee_client, create_client, group, employee, manager
):
    send_text(employee, group, "Earlier")

    employee_client.post(f"/channels/{group.id}/members", {"memberIds": get_ids(manager)})

    manager_client = create_client(manager)
    messages = manager_client.get(f"/channels/{group.id}/messages").json()["results"]
    assert [message["text"] for message in messages] == ["Sales team", "Earlier", "Daniel Tan"]
    assert manager_client.get(f"/channels/{group.id}").json()["unreadCount"] == 0


def test_offers_only_colleagues_outside_the_group(employee_client, group):
    page = employee_client.get(f"/channels/{group.id}/non-members").json()

    assert [colleague["name"] for colleague in page["results"]] == ["Daniel Tan"]


def test_adding_a_current_member_changes_nothing(employee_client, group, colleague):
    channel = employee_client.post(
        f"/channels/{group.id}/members", {"memberIds": get_ids(colleague)}
    ).json()

    assert (channel["memberCount"], channel["lastMessage"]["sequence"]) == (2, 1)


def test_refuses_a_member_beyond_the_group_limit(employee_client, group, manager, monkeypatch):
    monkeypatch.setattr(channel_services, "MAX_GROUP_MEMBER_COUNT", 2)

    response = employee_client.post(
        f"/channels/{group.id}/members", {"memberIds": get_ids(manager)}
    )

    assert (response.status_code, response.json()["code"]) == (409, "group_full")


def test_leaving_removes_the_group_and_tells_the_others(employee_client, colleague_client, group):
    colleague_client.post(f"/channels/{group.id}/leave")

    channel = employee_client.get(f"/channels/{group.id}").json()
    assert (channel["memberCount"], channel["lastMessage"]["kind"]) == (1, "member_left")
    assert list_titles(colleague_client) == []


@pytest.mark.parametrize("action", ["rename", "members", "leave"])
def test_a_direct_conversation_has_no_group_actions(
    employee_client, employee, colleague, manager, action
):
    channel = create_direct_channel(employee, colleague)

    response = employee_client.post(
        f"/channels/{channel.id}/{action}", {"name": "Ours", "memberIds": get_ids(manager)}
    )

    assert (response.status_code, response.json()["code"]) == (409, "not_a_group")
