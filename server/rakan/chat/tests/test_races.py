from functools import partial
from uuid import uuid4

import pytest

from rakan.accounts.tests.factories import EmployeeFactory
from rakan.chat.message_services import send_message
from rakan.chat.tests.factories import create_direct_channel, create_group, send_text
from rakan.core.tests.concurrency import run_concurrently

pytestmark = pytest.mark.django_db(transaction=True)


def test_concurrent_senders_get_consecutive_sequence_numbers():
    senders = EmployeeFactory.create_batch(6)
    group = create_group(*senders)

    messages = run_concurrently(*(partial(send_text, sender, group) for sender in senders))

    assert sorted(message.sequence for message in messages) == [2, 3, 4, 5, 6, 7]


def test_concurrent_retries_store_one_message(group, employee):
    send = partial(send_message, sender=employee, channel_id=group.id, message_id=uuid4(), text="A")

    results = run_concurrently(send, send, send, send)

    assert sorted(is_created for _, is_created in results) == [False, False, False, True]


def test_a_pair_opening_a_conversation_concurrently_gets_one(employee, colleague):
    channels = run_concurrently(
        *[partial(create_direct_channel, employee, colleague)] * 3,
        *[partial(create_direct_channel, colleague, employee)] * 3,
    )

    assert len(set(channels)) == 1
    assert channels[0].memberships.count() == 2
