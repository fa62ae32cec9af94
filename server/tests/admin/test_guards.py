from io import BytesIO

import pytest
from flask import url_for

from refolo.accounts.models import AuthSession
from refolo.admin.sessions import SESSION_ID_KEY
from refolo.admin.uploads import MAX_IMAGE_BYTES
from refolo.events.models import Event
from refolo.flask_settings import MAX_REQUEST_BYTES
from tests.admin.factories import add_rows, list_rows
from tests.admin.staff_client import get_text
from tests.events.factories import EventFactory
from tests.support.client import create_auth_headers

PUBLIC_BLUEPRINTS = ("admin_layout.", "admin_sign_in.")
SAMPLE_PATH_VALUES = {
    "target_type": "ad",
    "target_id": "1",
    "decision": "remove",
    "export_type": "csv",
}
LIST_PATHS = [
    f"/admin/{slug}/"
    for slug in (
        *("articles", "videos", "editions", "events", "spots", "stations"),
        *("warnings", "imports", "moderation", "history", "members"),
    )
]


def list_paths(app, method, excluded_blueprints=PUBLIC_BLUEPRINTS):
    with app.test_request_context():
        return [
            url_for(rule.endpoint, **{name: SAMPLE_PATH_VALUES[name] for name in rule.arguments})
            for rule in app.url_map.iter_rules()
            if rule.rule.startswith("/admin")
            and method in rule.methods
            and not rule.endpoint.startswith(excluded_blueprints)
        ]


@pytest.fixture(params=["visitor", "member"])
def unauthorized_client(request, visitor_client, member):
    """The member has a valid session in the cookie, and lacks only the role."""
    if request.param == "member":
        auth_session = AuthSession(user_id=member.id)
        add_rows(auth_session)
        with visitor_client.http.session_transaction() as session:
            session[SESSION_ID_KEY] = auth_session.id
    return visitor_client


def test_every_page_redirects_to_sign_in_without_the_role(app, unauthorized_client):
    responses = [unauthorized_client.get(path) for path in list_paths(app, "GET")]

    assert {response.location.partition("?")[0] for response in responses} == {"/admin/sign-in/"}


def test_every_write_is_refused_without_the_role(app, unauthorized_client):
    responses = [unauthorized_client.post(path) for path in list_paths(app, "POST")]

    assert {response.status_code for response in responses} == {401}


def test_bearer_token_of_staff_opens_no_page(client, editor):
    response = client.get("/admin/", headers=create_auth_headers(editor))

    assert response.location.startswith("/admin/sign-in/")


def test_every_write_needs_the_csrf_token(app, staff_client):
    responses = [staff_client.http.post(path) for path in list_paths(app, "POST", ())]

    assert {response.status_code for response in responses} == {400}
    assert all("The page has expired" in response.text for response in responses)


def test_csrf_token_of_another_browser_is_refused(staff_client, visitor_client):
    response = staff_client.post(
        "/admin/sign-out/", {"csrf_token": visitor_client.get_csrf_token()}
    )

    assert response.status_code == 400


@pytest.mark.parametrize("path", ["/admin/sign-in/", "/admin/", "/admin/unknown"])
def test_page_allows_no_inline_or_foreign_code(staff_client, path):
    policy = staff_client.get(path).headers["Content-Security-Policy"]

    assert policy.startswith("default-src 'self';")
    assert "unsafe" not in policy
    assert "frame-ancestors 'none'" in policy


def test_page_is_never_cached(staff_client):
    assert "no-store" in staff_client.get("/admin/members/").headers["Cache-Control"]


@pytest.mark.parametrize("path", ["/admin/unknown", "/admin/events/edit/?id=unknown"])
def test_missing_page_is_html(staff_client, path):
    response = staff_client.get(path)

    assert (response.status_code, response.mimetype) == (404, "text/html")


def test_unexpected_error_is_html_without_its_cause(app, staff_client, monkeypatch):
    def raise_error():
        raise RuntimeError("internal cause")

    monkeypatch.setitem(app.view_functions, "admin.index_view", raise_error)

    response = staff_client.get("/admin/")

    assert response.status_code == 500
    assert "Something went wrong" in get_text(response)
    assert "internal cause" not in response.text


@pytest.mark.parametrize("query", ["search=%00", "endpoint=x", "_scheme=x"])
def test_unusable_query_is_a_bad_request(staff_client, query):
    assert staff_client.get(f"/admin/members/?{query}").status_code == 400


def test_no_route_fails_on_a_request_without_input(app, staff_client):
    write_paths = set(list_paths(app, "POST")) - {"/admin/sign-out/"}

    responses = [
        *(staff_client.get(path) for path in list_paths(app, "GET")),
        *(staff_client.post(path) for path in write_paths),
    ]

    assert [response.request.path for response in responses if response.status_code >= 500] == []


@pytest.mark.parametrize("path", LIST_PATHS)
@pytest.mark.parametrize("query", ["", f"?page={10**30}&show=x", "?page=-1&sort=0&search=%25"])
def test_list_accepts_any_query(staff_client, path, query):
    assert staff_client.get(path + query).status_code == 200


@pytest.mark.parametrize("path", LIST_PATHS[:8])
def test_create_form_opens(staff_client, path):
    assert staff_client.get(f"{path}new/").status_code == 200


def test_bulk_action_of_flask_admin_deletes_nothing(staff_client):
    event = EventFactory()

    staff_client.post("/admin/events/action/", {"action": "delete", "rowid": event.id})

    assert list_rows(Event) == [event]


def test_view_without_uploads_keeps_the_default_size_limit(staff_client):
    upload = (BytesIO(bytes(MAX_REQUEST_BYTES)), "large.bin")

    response = staff_client.post("/admin/events/new/", {"file": upload})

    assert response.status_code == 413


def test_oversized_upload_is_told_the_limit(staff_client):
    upload = (BytesIO(bytes(MAX_IMAGE_BYTES + MAX_REQUEST_BYTES)), "large.jpg")

    response = staff_client.post("/admin/articles/images/", {"image": upload})

    assert response.status_code == 413
    assert "up to 26 MB" in get_text(response)


def test_upload_of_a_visitor_is_not_read(client):
    body = BytesIO(bytes(2 * MAX_REQUEST_BYTES))

    response = client.post(
        "/admin/videos/new/", input_stream=body, content_type="multipart/form-data; boundary=x"
    )

    assert (response.status_code, body.tell()) == (401, 0)
