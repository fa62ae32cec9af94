"""Sign-in through the production mail sender and SMTP servers on the loopback interface."""

import re
import socket
from functools import partial
from urllib.parse import urlsplit

import pytest

from refolo.accounts.sign_in import MAX_REQUESTS_PER_ADDRESS
from refolo.accounts.smtp import send_smtp_mail
from refolo.context import SERVICES_KEY
from refolo.services import Services
from tests.accounts.helpers import EMAIL, post_code, post_code_request
from tests.support.smtp import run_smtp_server


@pytest.fixture
def use_smtp_port(app, monkeypatch):
    app.extensions[SERVICES_KEY] = Services()
    return partial(monkeypatch.setattr, app.extensions["mail"], "port")


@pytest.fixture
def inbox(use_smtp_port):
    with run_smtp_server() as server:
        use_smtp_port(urlsplit(server.url).port)
        yield server.messages


@pytest.fixture
def bound_socket(use_smtp_port):
    """Refuses connections until `listen` is called; then accepts them and never answers."""
    with socket.socket() as server_socket:
        server_socket.bind(("127.0.0.1", 0))
        use_smtp_port(server_socket.getsockname()[1])
        yield server_socket


def get_body(message, subtype):
    return message.get_body([subtype]).get_content()


@pytest.mark.parametrize("subtype", ["plain", "html"])
def test_delivered_code_signs_in(client, inbox, subtype):
    post_code_request(client)

    code = re.search(r"(?<![#\w])\d{6}\b", get_body(inbox[0], subtype))[0]

    assert post_code(client, code).status_code == 200


def test_mail_goes_from_configured_sender_to_address(client, inbox):
    post_code_request(client)

    assert (inbox[0]["From"], inbox[0]["To"]) == ("Refolo <noreply@example.org>", EMAIL)


@pytest.mark.parametrize(
    ("language", "expected_subject", "expected_text"),
    [("en", "is your Refolo code", "10 minutes"), ("it", "è il tuo codice Refolo", "10 minuti")],
)
def test_mail_uses_requested_language(client, inbox, language, expected_subject, expected_text):
    post_code_request(client, language=language)

    assert inbox[0]["Subject"].endswith(expected_subject)
    assert expected_text in get_body(inbox[0], "plain")


def test_code_is_not_sent_when_required_tls_is_missing(app, client, inbox, monkeypatch):
    monkeypatch.setattr(app.extensions["mail"], "use_tls", True)

    assert post_code_request(client).status_code == 503
    assert inbox == []


def test_stopped_server_answers_503(client, bound_socket):
    response = post_code_request(client)

    assert (response.status_code, response.json["code"]) == (503, "mail_unavailable")


def test_unresponsive_server_times_out_with_503(app, client, bound_socket):
    app.extensions[SERVICES_KEY] = Services(send_mail=partial(send_smtp_mail, timeout_seconds=0.2))
    bound_socket.listen()

    response = post_code_request(client)

    assert (response.status_code, response.json["code"]) == (503, "mail_unavailable")


def test_failed_deliveries_do_not_count_against_address_limit(client, bound_socket):
    responses = [post_code_request(client) for _ in range(MAX_REQUESTS_PER_ADDRESS + 1)]

    assert responses[-1].status_code == 503
