"""Flask-Mail delivery with a socket timeout and certificate verification, which it lacks."""

import smtplib
import ssl

from flask import current_app
from flask_mail import Connection, Message

DEFAULT_TIMEOUT_SECONDS = 8


class VerifiedConnection(Connection):
    def __init__(self, timeout_seconds: float) -> None:
        super().__init__(current_app.extensions["mail"])
        self.timeout_seconds = timeout_seconds

    def configure_host(self) -> smtplib.SMTP:
        settings = self.mail
        host: smtplib.SMTP
        if settings.use_ssl:
            host = smtplib.SMTP_SSL(
                settings.server,
                settings.port,
                timeout=self.timeout_seconds,
                context=ssl.create_default_context(),
            )
        else:
            host = smtplib.SMTP(settings.server, settings.port, timeout=self.timeout_seconds)
        if settings.use_tls:
            host.starttls(context=ssl.create_default_context())
        if settings.username:
            host.login(settings.username, settings.password)
        return host


def send_smtp_mail(message: Message, timeout_seconds: float = DEFAULT_TIMEOUT_SECONDS) -> None:
    """Deliver `message`. Every delivery failure, a timeout included, is an OSError."""
    with VerifiedConnection(timeout_seconds) as connection:
        connection.send(message)
