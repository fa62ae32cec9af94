"""Walks the URL map, so that a new write route cannot be left open."""

import re

from tests.support.client import create_auth_headers
from tests.support.factories import UserFactory

WRITE_METHODS = {"POST", "PUT", "PATCH", "DELETE"}
# These authenticate with an e-mail code or a station key, and have their own tests.
EXEMPT_BLUEPRINTS = {"account_deletion", "stations", "station_consoles"}
EXEMPT_PATHS = {"/auth/code", "/auth/verify"}
# The back office uses a staff cookie, and has its own walk.
BACK_OFFICE_PREFIX = "/admin"
# The writes that publish nothing, and so need neither a name nor accepted terms.
PROFILE_EXEMPT_ROUTES = {
    "PATCH /me",
    "DELETE /me",
    "DELETE /auth/session",
    "PUT /me/push-token",
    "DELETE /me/blocks/x",
    "PUT /me/favourites/article/x",
    "DELETE /me/favourites/article/x",
    "POST /crew-posts/x/close",
    "DELETE /crew-posts/x",
    "PUT /threads/x/read",
}


def build_example_path(rule):
    """Fill each variable with "x", or with the first value of an `any(...)` converter."""
    return re.sub(r"<(?:any\(\W*(\w+))?[^>]*>", lambda match: match[1] or "x", rule.rule)


def list_write_routes(app):
    return [
        f"{method} {build_example_path(rule)}"
        for rule in app.url_map.iter_rules()
        if rule.endpoint.partition(".")[0] not in EXEMPT_BLUEPRINTS
        and rule.rule not in EXEMPT_PATHS
        and not rule.rule.startswith(BACK_OFFICE_PREFIX)
        for method in rule.methods & WRITE_METHODS
    ]


def get_error_code(client, route, headers=None):
    method, path = route.split()
    response = client.open(path, method=method, json={}, headers=headers)
    return (response.get_json(silent=True) or {}).get("code")


def test_walk_finds_write_routes(app):
    assert {"POST /ads", "DELETE /me", "PATCH /me/alerts/x"} <= set(list_write_routes(app))


def test_every_write_route_requires_authentication(app, client):
    open_routes = [
        route for route in list_write_routes(app) if get_error_code(client, route) != "unauthorized"
    ]

    assert open_routes == []


def test_every_posting_route_requires_name_and_terms(app, client):
    headers = create_auth_headers(UserFactory(terms_accepted_at=None))

    open_routes = [
        route
        for route in list_write_routes(app)
        if route not in PROFILE_EXEMPT_ROUTES
        and get_error_code(client, route, headers) != "profile_incomplete"
    ]

    assert open_routes == []
