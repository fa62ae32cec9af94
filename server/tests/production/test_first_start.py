"""The production entry point on an empty database, with two API processes, Redis and SMTP."""

import re
from types import SimpleNamespace

import pytest
import redis
import requests
import socketio

from refolo.messaging.client_manager import REDIS_CHANNEL
from tests.production.write_load import NEW_AD
from tests.support.databases import create_temporary_database
from tests.support.environment import build_environment
from tests.support.processes import run_api_server, run_flask_command, run_redis_server, wait_until
from tests.support.smtp import run_smtp_server

TIMEOUT_SECONDS = 30
DEVELOPMENT_CODE = "123456"


@pytest.fixture(scope="module")
def deployment(tmp_path_factory):
    with (
        create_temporary_database() as database_url,
        run_redis_server() as redis_server,
        run_smtp_server() as inbox,
    ):
        environment = build_environment(database_url, tmp_path_factory.mktemp("production")) | {
            "REDIS_URL": redis_server.url,
            "SMTP_URL": inbox.url,
            "TRUSTED_PROXY_COUNT": "1",
        }
        run_flask_command(environment, "db", "upgrade").check_returncode()
        with run_api_server(environment) as first_api, run_api_server(environment) as second_api:
            yield SimpleNamespace(
                urls=[first_api.url, second_api.url],
                inbox=inbox,
                redis=redis.Redis.from_url(redis_server.url),
            )


def post_json(url, body, **headers):
    return requests.post(url, json=body, headers=headers, timeout=TIMEOUT_SECONDS)


def register_member(deployment, email):
    """Request the code from one process, verify it on the other, and return the token."""
    first_url, second_url = deployment.urls
    post_json(f"{first_url}/auth/code", {"email": email})
    mail_text = deployment.inbox.messages[-1].get_body("plain").get_content()
    code = re.search(r"\b\d{6}\b", mail_text)[0]
    token = post_json(f"{second_url}/auth/verify", {"email": email, "code": code}).json()["token"]
    requests.patch(
        f"{first_url}/me",
        json={"displayName": "New Member", "acceptTerms": True},
        headers={"Authorization": f"Bearer {token}"},
        timeout=TIMEOUT_SECONDS,
    )
    return token


def test_development_code_is_refused(deployment):
    url = deployment.urls[0]
    post_json(f"{url}/auth/code", {"email": "member1@refolo.test"})

    response = post_json(
        f"{url}/auth/verify", {"email": "member1@refolo.test", "code": DEVELOPMENT_CODE}
    )

    assert response.json()["code"] == "invalid_code"


def test_database_has_no_sample_data(deployment):
    response = requests.get(f"{deployment.urls[0]}/spots", timeout=TIMEOUT_SECONDS)

    assert response.json()["items"] == []


def test_rate_limit_counts_the_address_that_the_proxy_appended(deployment):
    forwarded_for = {"X-Forwarded-For": "198.51.100.1, 203.0.113.7"}

    post_json(f"{deployment.urls[0]}/auth/code", {"email": "a@example.org"}, **forwarded_for)

    assert deployment.redis.keys("*203.0.113.7*")


def test_message_passes_between_processes(deployment):
    first_url, second_url = deployment.urls
    seller_token = register_member(deployment, "seller@example.org")
    buyer = {"Authorization": f"Bearer {register_member(deployment, 'buyer@example.org')}"}
    ad = post_json(f"{first_url}/ads", NEW_AD, Authorization=f"Bearer {seller_token}").json()
    subject = {"subjectType": "ad", "subjectId": ad["id"]}
    thread = post_json(f"{second_url}/threads", subject, **buyer).json()

    with socketio.SimpleClient(reconnection=False) as seller_socket:
        seller_socket.connect(first_url, auth={"token": seller_token}, transports=["websocket"])
        wait_until(lambda: deployment.redis.pubsub_numsub(REDIS_CHANNEL)[0][1])
        post_json(f"{second_url}/threads/{thread['id']}/messages", {"text": "Hello"}, **buyer)
        event_name, message = seller_socket.receive(timeout=TIMEOUT_SECONDS)

    assert (event_name, message["text"]) == ("message:new", "Hello")
