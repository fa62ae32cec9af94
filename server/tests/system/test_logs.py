import json
import logging

import pytest

from refolo.logs import RedactingFormatter


def format_message(message):
    record = logging.makeLogRecord({"msg": message})
    return json.loads(RedactingFormatter("%(message)s").format(record))["message"]


@pytest.mark.parametrize(
    ("message", "expected"),
    [
        ("Refused:\nanna.b+x@example.org", "Refused:\n[redacted]"),
        ("Exception on /data/report/k3y_-A [POST]", "Exception on /data/report/[redacted] [POST]"),
        (
            "GET /a.php?ID=s1&PASSWORD=k3y&winddir=0",
            "GET /a.php?ID=s1&PASSWORD=[redacted]&winddir=0",
        ),
        ("Invalid request from ip=203.0.113.9", "Invalid request from ip=[redacted]"),
    ],
)
def test_formatter_redacts_sensitive_text(message, expected):
    assert format_message(message) == expected


def test_request_log_names_route_instead_of_url(client, caplog):
    with caplog.at_level(logging.INFO, "refolo.requests"):
        client.get("/region?PASSWORD=secret")

    assert caplog.records[-1].route == "/region"
