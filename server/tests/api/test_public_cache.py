import gzip
import json
from dataclasses import replace
from itertools import count

import pytest
from flask import Flask

from refolo.api.public_cache import cache_publicly
from refolo.app import configure_request_pipeline


@pytest.fixture
def client(config, time_machine):
    """A client of an application whose two routes return how often they were computed."""
    time_machine.move_to(0, tick=False)
    app = Flask(__name__)
    configure_request_pipeline(app, replace(config, public_cache_seconds=2))
    call_counter = count(1)

    def count_calls():
        return {"callCount": next(call_counter), "padding": " " * 1000}

    app.add_url_rule("/public", "public", cache_publicly(count_calls))
    app.add_url_rule("/private", "private", count_calls)
    return app.test_client()


def test_public_response_is_computed_once(client):
    client.get("/public")

    assert client.get("/public").json["callCount"] == 1


def test_private_response_is_never_cached(client):
    client.get("/private")

    assert client.get("/private").json["callCount"] == 2


def test_query_strings_are_cached_separately(client):
    client.get("/public?category=clubs")

    assert client.get("/public?category=regattas").json["callCount"] == 2


def test_response_is_recomputed_after_refresh_interval(client, time_machine):
    client.get("/public")

    time_machine.shift(2)

    assert client.get("/public").json["callCount"] == 2


def test_cached_response_answers_not_modified(client):
    etag = client.get("/public").headers["ETag"]

    assert client.get("/public", headers={"If-None-Match": etag}).status_code == 304


def test_cached_response_is_compressed_for_gzip_client(client):
    client.get("/public", headers={"Accept-Encoding": "gzip"})

    response = client.get("/public", headers={"Accept-Encoding": "gzip"})

    assert json.loads(gzip.decompress(response.data))["callCount"] == 1


def test_compressed_response_is_not_served_to_plain_client(client):
    client.get("/public", headers={"Accept-Encoding": "gzip"})

    assert "Content-Encoding" not in client.get("/public").headers
