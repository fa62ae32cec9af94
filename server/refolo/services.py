"""External effects that an entry point passes to `create_app`."""

import secrets
from collections.abc import Callable
from dataclasses import dataclass
from typing import Protocol

from flask_mail import Message

from refolo.accounts.smtp import send_smtp_mail


@dataclass(frozen=True)
class PushPayload:
    title: str
    body: str
    # The refolo:// link that the app opens when the notification is tapped.
    url: str


class PushSender(Protocol):
    def send(self, token: str, payload: PushPayload) -> None:
        """Deliver `payload` to the device identified by `token`, or raise."""


def generate_random_code() -> str:
    return f"{secrets.randbelow(1_000_000):06d}"


@dataclass(frozen=True)
class Services:
    """The defaults are the production implementations."""

    generate_sign_in_code: Callable[[], str] = generate_random_code
    send_mail: Callable[[Message], None] = send_smtp_mail
    # None means that no push transport is configured.
    push_sender: PushSender | None = None
