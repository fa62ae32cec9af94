"""Continuous writes against a running API, with a record of which ones it acknowledged."""

import threading
from contextlib import suppress
from itertools import cycle

import requests
from sqlalchemy import select

from refolo.extensions import db
from refolo.market.models import Ad
from refolo.messaging.models import Message
from tests.messaging.factories import create_thread_between
from tests.support.client import create_auth_headers
from tests.support.factories import UserFactory
from tests.support.processes import wait_until

MEMBER_COUNT = 20
WRITER_COUNT = 4
WRITE_INTERVAL_SECONDS = 0.02
TIMEOUT_SECONDS = 30
NEW_AD = {
    "title": "Freeride kite",
    "category": "kite",
    "condition": "used",
    "priceCents": 15_000,
    "town": "Harbourtown",
}


class WriteLoad:
    """A context manager that posts ads and messages from several threads."""

    def __init__(self, api_url):
        self.writes = []
        for user in UserFactory.create_batch(MEMBER_COUNT):
            headers = create_auth_headers(user)
            thread = create_thread_between(user, UserFactory())
            self.writes.append((f"{api_url}/ads", NEW_AD, headers))
            self.writes.append((f"{api_url}/threads/{thread.id}/messages", {"text": "Hi"}, headers))
        self.acknowledged_ids = []
        self.statuses = set()
        self.stop_event = threading.Event()
        self.writers = [threading.Thread(target=self.run_writer) for _ in range(WRITER_COUNT)]

    def __enter__(self):
        for writer in self.writers:
            writer.start()
        return self

    def __exit__(self, *_exception):
        self.stop_event.set()
        for writer in self.writers:
            writer.join()

    def run_writer(self):
        for url, body, headers in cycle(self.writes):
            if self.stop_event.wait(WRITE_INTERVAL_SECONDS):
                return
            with suppress(requests.RequestException):
                response = requests.post(url, json=body, headers=headers, timeout=TIMEOUT_SECONDS)
                self.statuses.add(response.status_code)
                if response.ok:
                    self.acknowledged_ids.append(response.json()["id"])

    def wait_for_more_writes(self, write_count=20):
        expected_count = len(self.acknowledged_ids) + write_count
        wait_until(lambda: len(self.acknowledged_ids) >= expected_count)

    def find_lost_ids(self):
        acknowledged_ids = set(self.acknowledged_ids)
        stored_ids = db.session.scalars(select(Ad.id).union(select(Message.id)))
        return acknowledged_ids.difference(stored_ids)
