"""What a visitor and another member can reach of one member's data."""

import pytest
from sqlalchemy import select

from refolo.database import Base
from refolo.extensions import db
from refolo.market.models import AdStatus
from tests.alerts.factories import AlertNotificationFactory, WindAlertFactory
from tests.messaging.factories import create_message, create_thread
from tests.support.client import create_auth_headers
from tests.support.factories import AdFactory, ConditionReportFactory, CrewPostFactory, UserFactory

PRIVATE_TEXT = "Private text"
CREW_POST_BODY = {
    "type": "request",
    "title": "Changed title",
    "fromDate": "{date}",
    "toDate": "{date}",
    "port": "Harbourtown",
    "places": 1,
}

# Requests that succeed for the owner: (method, path, JSON body).
OWNER_REQUESTS = [
    ("GET", "/ads/{draft}", None),
    ("PATCH", "/ads/{draft}", {"status": "active"}),
    ("DELETE", "/ads/{draft}", None),
    ("PATCH", "/ads/{ad}", {"title": "Changed title"}),
    ("PATCH", "/ads/{ad}", {"status": "sold"}),
    ("POST", "/ads/{expired_ad}/renew", None),
    ("GET", "/ads/{expired_ad}", None),
    ("DELETE", "/ads/{ad}", None),
    ("PUT", "/crew-posts/{crew_post}", CREW_POST_BODY),
    ("POST", "/crew-posts/{crew_post}/close", None),
    ("POST", "/crew-posts/{crew_post}/reopen", None),
    ("DELETE", "/crew-posts/{crew_post}", None),
    ("DELETE", "/condition-reports/{condition_report}", None),
    ("PATCH", "/me/alerts/{alert}", {"enabled": False}),
    ("DELETE", "/me/alerts/{alert}", None),
    ("GET", "/threads/{thread}", None),
    ("GET", "/threads/{thread}/messages", None),
    ("POST", "/threads/{thread}/messages", {"text": "Hello"}),
    ("PUT", "/threads/{thread}/read", {"sequence": 1}),
    ("POST", "/reports", {"targetType": "message", "targetId": "{message}", "reason": "spam"}),
]
# Lists that hold the owner's rows when the owner requests them.
PRIVATE_LIST_PATHS = [
    "/me/ads",
    "/me/crew-posts",
    "/me/alerts",
    "/me/alert-notifications",
    "/threads",
]
# Pages that show the owner's published content to anyone.
PUBLIC_PATHS = [
    "/ads",
    "/ads/{ad}",
    "/crew-posts",
    "/crew-posts/{crew_post}",
    "/spots/{spot}/reports",
]


@pytest.fixture
def owner():
    return UserFactory()


@pytest.fixture
def placeholders(owner):
    """Create one of everything for `owner`, and return the values of the table's placeholders."""
    ad = AdFactory(user=owner)
    crew_post = CrewPostFactory(user=owner)
    condition_report = ConditionReportFactory(user=owner)
    peer = UserFactory()
    thread = create_thread(peer, ad)
    draft = AdFactory(
        user=owner,
        title=PRIVATE_TEXT,
        owner_status=AdStatus.DRAFT,
        published_at=None,
        expires_at=None,
    )
    AlertNotificationFactory(user=owner)
    return {
        "ad": ad.id,
        "draft": draft.id,
        "expired_ad": AdFactory(user=owner, title=PRIVATE_TEXT, expires_at=ad.published_at).id,
        "crew_post": crew_post.id,
        "date": crew_post.to_date.isoformat(),
        "condition_report": condition_report.id,
        "spot": condition_report.spot_id,
        "alert": WindAlertFactory(user=owner).id,
        "thread": thread.id,
        "message": create_message(thread, peer, PRIVATE_TEXT).id,
    }


@pytest.fixture(params=["visitor", "other member"])
def outsider_headers(request, member_headers):
    return {} if request.param == "visitor" else member_headers


@pytest.fixture
def send_request(client, placeholders):
    def fill_value(value):
        return value.format(**placeholders) if isinstance(value, str) else value

    def send_filled_request(method, path, body, headers):
        json_body = body and {name: fill_value(value) for name, value in body.items()}
        return client.open(fill_value(path), method=method, json=json_body, headers=headers)

    return send_filled_request


def dump_database():
    return {
        table.name: db.session.execute(select(table)).all() for table in Base.metadata.sorted_tables
    }


@pytest.mark.parametrize(("method", "path", "body"), OWNER_REQUESTS)
def test_owner_is_allowed(send_request, owner, method, path, body):
    assert send_request(method, path, body, create_auth_headers(owner)).status_code < 300


@pytest.mark.parametrize(("method", "path", "body"), OWNER_REQUESTS)
def test_outsider_is_refused_and_changes_nothing(
    send_request, outsider_headers, method, path, body
):
    rows_before = dump_database()

    response = send_request(method, path, body, outsider_headers)

    assert response.status_code in {401, 403, 404}
    assert dump_database() == rows_before


@pytest.mark.parametrize("path", PRIVATE_LIST_PATHS)
def test_private_list_holds_only_callers_rows(send_request, owner, member_headers, path):
    assert send_request("GET", path, None, create_auth_headers(owner)).json["items"] != []
    assert send_request("GET", path, None, member_headers).json["items"] == []
    assert send_request("GET", path, None, {}).status_code == 401


@pytest.mark.parametrize("path", PUBLIC_PATHS)
def test_public_response_has_no_address_or_private_text(
    send_request, owner, outsider_headers, path
):
    text = send_request("GET", path, None, outsider_headers).text

    assert owner.display_name in text
    assert owner.email not in text
    assert PRIVATE_TEXT not in text


def test_only_own_account_schema_has_member_address(client):
    schemas = client.get("/openapi.json").json["components"]["schemas"]

    names = {name for name, schema in schemas.items() if "email" in schema.get("properties", {})}

    assert names == {"User", "Publisher", "CodeRequestInput", "VerificationInput"}
