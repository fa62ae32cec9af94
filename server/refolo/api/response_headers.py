"""Caching and security headers that apply to every response."""

from http import HTTPStatus

from flask import Response, request


def add_default_headers(response: Response) -> Response:
    """Keep responses out of caches unless their view opted in, and add an ETag to JSON reads."""
    response.headers.setdefault("Cache-Control", "private, no-store")
    response.headers.setdefault("X-Content-Type-Options", "nosniff")
    if request.method == "GET" and response.status_code == HTTPStatus.OK and response.is_json:
        response.add_etag(weak=True)
    return response


def evaluate_conditional_request(response: Response) -> Response:
    if response.is_json and "ETag" in response.headers:
        response.make_conditional(request)
    return response
