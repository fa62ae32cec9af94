"""A real SMTP server on a loopback port."""

from contextlib import contextmanager
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

from tests.support.processes import find_free_port

STARTUP_TIMEOUT_SECONDS = 30


class Inbox:
    def __init__(self, port):
        self.url = f"smtp://127.0.0.1:{port}"
        self.messages = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@contextmanager
def run_smtp_server():
    """Yield an inbox with `url` and the received `messages`."""
    port = find_free_port()
    inbox = Inbox(port)
    controller = Controller(inbox, "127.0.0.1", port, ready_timeout=STARTUP_TIMEOUT_SECONDS)
    controller.start()
    try:
        yield inbox
    finally:
        controller.stop()
