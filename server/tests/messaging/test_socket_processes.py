"""Real Socket.IO clients against gunicorn, and against Redis where processes must cooperate."""

from functools import partial

import pytest
import redis
import requests
import socketio

from refolo.accounts.tokens import create_session_token
from refolo.extensions import db
from refolo.messaging.client_manager import REDIS_CHANNEL
from tests.support.environment import build_environment
from tests.support.processes import run_api_server, run_redis_server, wait_until

ACKNOWLEDGEMENT_TIMEOUT_SECONDS = 30


class ChatClient:
    """Follows the client protocol of docs/messaging.md."""

    def __init__(self, user, thread):
        self.token = create_session_token(user)
        db.session.commit()
        self.thread_id = thread.id
        self.url = None
        self.messages = []
        self.socket = socketio.Client(reconnection=False)
        self.socket.on("message:new", self.messages.append)

    def connect(self, url):
        self.url = url
        auth = {"token": self.token}
        timeout = ACKNOWLEDGEMENT_TIMEOUT_SECONDS
        self.socket.connect(url, auth=auth, transports=["websocket"], wait_timeout=timeout)
        self.socket.call("thread:join", {"threadId": self.thread_id}, timeout=timeout)

    def build_payload(self, text):
        return {"threadId": self.thread_id, "text": text, "idempotencyKey": text}

    def send_message(self, text):
        payload = self.build_payload(text)
        return self.socket.call("message:send", payload, timeout=ACKNOWLEDGEMENT_TIMEOUT_SECONDS)

    def fetch_missed_messages(self):
        response = requests.get(
            f"{self.url}/threads/{self.thread_id}/messages",
            params={"after": max(message["sequence"] for message in self.messages)},
            headers={"Authorization": f"Bearer {self.token}"},
            timeout=ACKNOWLEDGEMENT_TIMEOUT_SECONDS,
        )
        self.messages.extend(response.json()["items"])

    def wait_for_texts(self, text_count):
        wait_until(lambda: len(self.messages) >= text_count)
        ordered_messages = sorted(self.messages, key=lambda message: message["sequence"])
        return [message["text"] for message in ordered_messages]

    def wait_for_disconnection(self):
        return wait_until(lambda: self.socket.eio.state == "disconnected")


@pytest.fixture
def environment(config, tmp_path):
    return build_environment(config.database_url, tmp_path)


@pytest.fixture
def clients(member, peer, thread):
    chat_clients = [ChatClient(member, thread), ChatClient(peer, thread)]
    yield chat_clients
    for chat_client in chat_clients:
        chat_client.socket.disconnect()


@pytest.fixture
def redis_server(environment, clients):
    """Connects each of the two `clients` to its own API process; both share this Redis."""
    with run_redis_server() as server:
        start_api = partial(run_api_server, environment | {"REDIS_URL": server.url})
        with start_api() as first_api, start_api() as second_api:
            clients[0].connect(first_api.url)
            clients[1].connect(second_api.url)
            connection = redis.Redis.from_url(server.url)
            wait_until(lambda: connection.pubsub_numsub(REDIS_CHANNEL)[0][1] == 2)
            yield server


def test_no_message_is_lost_across_restart(environment, clients):
    sender, recipient = clients
    with run_api_server(environment) as server:
        sender.connect(server.url)
        recipient.connect(server.url)
        sender.send_message("question")
        recipient.send_message("answer")
        recipient.wait_for_texts(2)
        sender.wait_for_texts(2)
        sender.socket.emit("message:send", sender.build_payload("unacknowledged"))
        server.kill()
        sender.wait_for_disconnection()
        recipient.wait_for_disconnection()

        server.start()
        sender.connect(server.url)
        sender.fetch_missed_messages()
        sender.send_message("unacknowledged")
        sender.send_message("missed")
        recipient.connect(server.url)
        recipient.fetch_missed_messages()
        recipient.send_message("live")

        expected_texts = ["question", "answer", "unacknowledged", "missed", "live"]
        assert sender.wait_for_texts(5) == recipient.wait_for_texts(5) == expected_texts


@pytest.mark.usefixtures("redis_server")
def test_message_reaches_other_process(clients):
    sender, recipient = clients

    sender.send_message("Hello")

    assert recipient.wait_for_texts(1) == ["Hello"]


@pytest.mark.usefixtures("redis_server")
def test_account_deletion_closes_socket_in_other_process(clients):
    remaining_client, deleted_client = clients

    requests.delete(
        f"{remaining_client.url}/me",
        headers={"Authorization": f"Bearer {deleted_client.token}"},
        timeout=ACKNOWLEDGEMENT_TIMEOUT_SECONDS,
    )

    assert deleted_client.wait_for_disconnection()
    assert remaining_client.socket.connected


def test_message_is_acknowledged_while_redis_is_down(clients, redis_server):
    redis_server.kill()

    assert clients[0].send_message("Hello")["message"]["text"] == "Hello"
