"""A per-process cache of the responses that are identical for every caller.

The cache is WSGI middleware, so a hit skips routing, the ORM, serialisation and compression.
"""

import time
from collections.abc import Iterable
from dataclasses import dataclass
from functools import wraps
from http import HTTPStatus
from threading import Lock
from typing import Any, cast
from wsgiref.types import StartResponse, WSGIEnvironment

from cachetools import TTLCache
from flask import Flask, Response, make_response, request

from refolo.api.blueprint import View

MAX_CACHE_BYTES = 32 * 1024 * 1024
ENTRY_OVERHEAD_BYTES = 8 * 1024
PUBLIC_CACHE_CONTROL = "public, no-cache"

CacheKey = tuple[str, str, str]


@dataclass
class CacheEntry:
    body: bytes
    etag: str
    headers: list[tuple[str, str]]
    refresh_time: float

    @property
    def not_modified_headers(self) -> list[tuple[str, str]]:
        return [(name, value) for name, value in self.headers if not name.startswith("Content-")]


def cache_publicly(view: View) -> View:
    """Mark a GET view whose response depends on the path and the query string only."""

    @wraps(view)
    def wrapper(*args: Any, **kwargs: Any) -> Response:
        response = make_response(view(*args, **kwargs))
        response.headers["Cache-Control"] = PUBLIC_CACHE_CONTROL
        return response

    return cast(View, wrapper)


def get_cache_key(environ: WSGIEnvironment) -> CacheKey:
    return (
        environ["PATH_INFO"],
        environ.get("QUERY_STRING", ""),
        environ.get("HTTP_ACCEPT_ENCODING", ""),
    )


class PublicResponseCache:
    """Serves an entry for `refresh_seconds`, then lets one request recompute it.

    Concurrent requests keep receiving the entry during that recomputation. No entry is served
    once it is older than twice `refresh_seconds`.
    """

    def __init__(self, app: Flask, refresh_seconds: float) -> None:
        self.wrapped_app = app.wsgi_app
        self.refresh_seconds = refresh_seconds
        self.lock = Lock()
        self.entries: TTLCache[CacheKey, CacheEntry] = TTLCache(
            maxsize=MAX_CACHE_BYTES,
            ttl=2 * refresh_seconds,
            timer=time.time,
            getsizeof=lambda entry: len(entry.body) + ENTRY_OVERHEAD_BYTES,
        )
        if refresh_seconds > 0:
            app.after_request(self.store_response)

    def __call__(self, environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        entry = self.find_entry(environ) if environ["REQUEST_METHOD"] == "GET" else None
        if entry is None:
            return self.wrapped_app(environ, start_response)
        if entry.etag in environ.get("HTTP_IF_NONE_MATCH", ""):
            start_response("304 Not Modified", entry.not_modified_headers)
            return []
        start_response("200 OK", entry.headers)
        return [entry.body]

    def find_entry(self, environ: WSGIEnvironment) -> CacheEntry | None:
        now = time.time()
        with self.lock:
            entry = self.entries.get(get_cache_key(environ))
            if entry is not None and now >= entry.refresh_time:
                entry.refresh_time = now + self.refresh_seconds
                return None
            return entry

    def store_response(self, response: Response) -> Response:
        is_public = response.headers.get("Cache-Control") == PUBLIC_CACHE_CONTROL
        if is_public and request.method == "GET" and response.status_code == HTTPStatus.OK:
            entry = CacheEntry(
                body=response.get_data(),
                etag=response.headers["ETag"],
                headers=response.headers.to_wsgi_list(),
                refresh_time=time.time() + self.refresh_seconds,
            )
            with self.lock:
                self.entries[get_cache_key(request.environ)] = entry
        return response
