import pytest
from sqlalchemy import delete, select

from refolo.accounts.models import UserStatus
from refolo.extensions import db
from refolo.messaging.models import Message
from refolo.messaging.service import anonymize_messages
from refolo.moderation.models import Block, HiddenReason
from tests.messaging.factories import create_block, create_message, set_user_status

EMPTY_INBOX = {"thread_count": 0, "unread_count": 0, "history_status": 404}


@pytest.fixture
def message(thread, peer):
    return create_message(thread, peer, "Come aboard")


@pytest.fixture
def get_as_member(client, member_headers):
    return lambda path: client.get(path, headers=member_headers)


def describe_inbox(get_as_member, thread_id):
    return {
        "thread_count": len(get_as_member("/threads").json["items"]),
        "unread_count": get_as_member("/me/unread-count").json["count"],
        "history_status": get_as_member(f"/threads/{thread_id}/messages").status_code,
    }


def assert_message_hidden(get_as_member, thread_id):
    [summary] = get_as_member("/threads").json["items"]
    assert (summary["lastMessage"], summary["unreadCount"]) == (None, 0)
    assert get_as_member(f"/threads/{thread_id}/messages").json["items"] == []


def test_block_hides_thread_from_blocker(get_as_member, member, peer, message):
    create_block(member, peer)

    assert describe_inbox(get_as_member, message.thread_id) == EMPTY_INBOX


def test_blocked_member_reads_but_cannot_send(get_as_member, member, peer, message):
    create_block(peer, member)

    assert get_as_member(f"/threads/{message.thread_id}").json["canSend"] is False


def test_suspension_hides_thread(get_as_member, peer, message):
    set_user_status(peer, UserStatus.SUSPENDED)

    assert describe_inbox(get_as_member, message.thread_id) == EMPTY_INBOX


def test_removed_message_is_hidden(get_as_member, message):
    message.moderation_reason = HiddenReason.REMOVED
    db.session.commit()

    assert_message_hidden(get_as_member, message.thread_id)


def test_reported_message_is_hidden_for_reporter(client, member_headers, get_as_member, message):
    report = {"targetType": "message", "targetId": message.id, "reason": "spam"}

    client.post("/reports", json=report, headers=member_headers)

    assert_message_hidden(get_as_member, message.thread_id)


def test_deleted_member_is_anonymous_at_once(get_as_member, peer, message):
    set_user_status(peer, UserStatus.DELETED)

    summary = get_as_member(f"/threads/{message.thread_id}").json

    assert (summary["peer"]["displayName"], summary["subject"]) == (None, None)


def test_peer_keeps_anonymized_messages(get_as_member, peer, message):
    set_user_status(peer, UserStatus.DELETED)

    anonymize_messages(peer)
    db.session.commit()

    [summary] = get_as_member("/threads").json["items"]
    assert (summary["lastMessage"]["text"], summary["canSend"]) == ("Come aboard", False)


def test_erasing_blocked_member_does_not_restore_thread(get_as_member, member, peer, message):
    create_block(member, peer)
    set_user_status(peer, UserStatus.DELETED)

    anonymize_messages(peer)
    db.session.execute(delete(Block))
    db.session.commit()

    assert describe_inbox(get_as_member, message.thread_id) == EMPTY_INBOX


@pytest.mark.usefixtures("message")
def test_messages_are_erased_with_their_last_reader(member, peer):
    anonymize_messages(member)
    anonymize_messages(peer)

    assert db.session.scalars(select(Message)).all() == []
