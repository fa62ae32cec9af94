from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import delete, event, select
from sqlalchemy.exc import OperationalError

from refolo.accounts.models import AuthSession, UserStatus
from refolo.accounts.service import suspend_user
from refolo.accounts.tokens import create_session_token
from refolo.clock import get_current_time
from refolo.extensions import db
from refolo.messaging.models import Message
from refolo.messaging.service import MAX_MESSAGES_PER_MINUTE
from refolo.messaging.sockets import disconnect_user_sockets
from refolo.services import PushPayload
from tests.messaging.factories import create_block, create_message, set_user_status
from tests.messaging.socket_client import SocketClient
from tests.support.client import run_concurrently
from tests.support.factories import UserFactory


@pytest.fixture
def connect_user(app):
    def connect(user):
        token = create_session_token(user)
        db.session.commit()
        return SocketClient(app, {"token": token})

    return connect


@pytest.fixture
def member_socket(connect_user, member):
    return connect_user(member)


@pytest.fixture
def peer_socket(connect_user, peer):
    return connect_user(peer)


def list_stored_texts():
    return db.session.scalars(select(Message.text).order_by(Message.sequence)).all()


def revoke_tokens(user):
    db.session.execute(delete(AuthSession).where(AuthSession.user_id == user.id))
    db.session.commit()


@pytest.mark.parametrize("auth", [None, {}, {"token": "invalid"}, {"token": 7}, ["token"]])
def test_connection_needs_valid_token(app, auth):
    assert not SocketClient(app, auth).is_connected()


def test_join_answers_newest_sequence(member_socket, peer, thread):
    create_message(thread, peer)

    assert member_socket.emit("thread:join", {"threadId": thread.id})["lastSequence"] == 1


def test_third_member_cannot_join_or_listen(connect_user, member_socket, thread):
    third_socket = connect_user(UserFactory())

    third_socket.emit("thread:join", {"threadId": thread.id})
    member_socket.send_message(thread)

    assert third_socket.get_error_codes() == ["not_found"]
    assert third_socket.get_payloads("message:new") == []


def test_third_member_cannot_send(connect_user, thread):
    assert connect_user(UserFactory()).send_message(thread)["error"]["code"] == "not_found"


def test_acknowledged_message_is_stored(member_socket, thread):
    acknowledgement = member_socket.send_message(thread, "  Hello  ")

    assert db.session.get(Message, acknowledgement["message"]["id"]).text == "Hello"


def test_both_members_receive_message(member_socket, peer_socket, thread):
    message = member_socket.send_message(thread)["message"]

    assert peer_socket.get_payloads("message:new") == [message]
    assert member_socket.get_payloads("message:new") == [message]


def test_retry_stores_and_delivers_once(member_socket, peer_socket, push_sender, thread):
    first, second = (member_socket.send_message(thread, idempotencyKey="key-1") for _ in range(2))

    assert first == second
    assert (len(peer_socket.get_payloads("message:new")), len(push_sender.sent)) == (1, 1)


def test_parallel_messages_get_consecutive_sequences(app, member_headers, peer_headers, thread):
    def send_message(index):
        headers = member_headers if index % 2 else peer_headers
        path = f"/threads/{thread.id}/messages"
        return app.test_client().post(path, json={"text": "Hello"}, headers=headers).json

    messages = run_concurrently(send_message, 12)

    assert sorted(message["sequence"] for message in messages) == list(range(1, 13))


def test_block_refuses_both_directions(
    member, member_socket, peer, peer_socket, push_sender, thread
):
    create_block(member, peer)

    member_socket.send_message(thread)
    peer_socket.send_message(thread)

    assert member_socket.get_error_codes() == peer_socket.get_error_codes() == ["blocked"]
    assert list_stored_texts() == push_sender.sent == []


@pytest.mark.parametrize("status", [UserStatus.SUSPENDED, UserStatus.DELETED])
def test_inactive_recipient_is_refused(member_socket, peer, thread, status):
    set_user_status(peer, status)

    member_socket.send_message(thread)

    assert member_socket.get_error_codes() == ["recipient_unavailable"]


def test_incomplete_profile_cannot_send(member, member_socket, thread):
    member.terms_accepted_at = None
    db.session.commit()

    member_socket.send_message(thread)

    assert member_socket.get_error_codes() == ["profile_incomplete"]


def test_length_limit_counts_code_points(member_socket, thread):
    member_socket.send_message(thread, "🌊" * 1000)

    assert list_stored_texts() == ["🌊" * 1000]


@pytest.mark.parametrize("text", ["a" * 1001, "", "   ", "a\x00b", None, 7, ["Hello"]])
def test_invalid_text_is_refused(member_socket, thread, text):
    member_socket.send_message(thread, text)

    assert (member_socket.get_error_codes(), list_stored_texts()) == (["validation_failed"], [])


@pytest.mark.parametrize("event_name", ["thread:join", "message:send"])
@pytest.mark.parametrize("arguments", [(), ("text",), ([],), ({},), ({"threadId": {}},), (1, 2)])
def test_malformed_payload_is_refused(member_socket, event_name, arguments):
    member_socket.emit(event_name, *arguments)

    assert member_socket.get_error_codes() == ["validation_failed"]


def test_error_identifies_refused_message(member_socket, thread):
    member_socket.send_message(thread, "", idempotencyKey="key-1")

    [error] = member_socket.get_payloads("message:error")
    assert (error["threadId"], error["idempotencyKey"]) == (thread.id, "key-1")


def test_rate_limit_lasts_one_minute(member, member_socket, thread):
    with time_machine.travel(get_current_time(), tick=False) as clock:
        for _ in range(MAX_MESSAGES_PER_MINUTE):
            create_message(thread, member)
        assert member_socket.send_message(thread)["error"]["code"] == "rate_limited"

        clock.shift(timedelta(minutes=1))

        assert "message" in member_socket.send_message(thread)


def test_revoked_token_cannot_send_and_is_disconnected(member, member_socket, thread):
    revoke_tokens(member)

    member_socket.send_message(thread)

    assert member_socket.get_error_codes() == ["unauthorized"]
    assert (list_stored_texts(), member_socket.is_connected()) == ([], False)


def test_revoked_token_receives_nothing(member_socket, peer, peer_socket, thread):
    revoke_tokens(peer)

    member_socket.send_message(thread)

    assert peer_socket.get_payloads("message:new") == []


def test_disconnection_closes_all_sockets_of_one_user(connect_user, member, peer_socket):
    sockets = [connect_user(member), connect_user(member), peer_socket]

    disconnect_user_sockets(member.id)

    assert [socket.is_connected() for socket in sockets] == [False, False, True]


def test_suspension_closes_socket(member, member_socket):
    suspend_user(member)
    db.session.commit()

    assert not member_socket.is_connected()


def test_database_outage_is_reported_and_keeps_socket_open(member_socket, thread):
    def fail_statement(*_arguments):
        raise OperationalError("SELECT", None, ConnectionError())

    event.listen(db.engine, "before_cursor_execute", fail_statement)

    member_socket.send_message(thread)

    event.remove(db.engine, "before_cursor_execute", fail_statement)
    assert member_socket.get_error_codes() == ["service_unavailable"]
    assert member_socket.is_connected()


def test_idle_socket_holds_no_database_connection(member_socket, thread):
    member_socket.emit("thread:join", {"threadId": thread.id})
    member_socket.send_message(thread)

    assert db.engine.pool.checkedout() == 0


def test_recipient_gets_push(member, member_socket, push_sender, thread):
    member_socket.send_message(thread, "Hello")

    payload = PushPayload(member.display_name, "Hello", f"refolo://threads/{thread.id}")
    assert push_sender.sent == [("peer-push-token", payload)]


def test_push_shortens_long_text(member_socket, push_sender, thread):
    member_socket.send_message(thread, "a" * 1000)

    assert push_sender.sent[0][1].body == "a" * 139 + "…"


def test_push_respects_preference(member_socket, peer, push_sender, thread):
    peer.notifications_enabled = False
    db.session.commit()

    member_socket.send_message(thread)

    assert push_sender.sent == []


def test_failing_push_sender_loses_no_message(member_socket, peer_socket, push_sender, thread):
    push_sender.error = ConnectionError()

    acknowledgement = member_socket.send_message(thread)

    assert peer_socket.get_payloads("message:new") == [acknowledgement["message"]]
    assert list_stored_texts() == ["Hello"]
