import pytest

from refolo.extensions import db
from tests.support.client import create_auth_headers
from tests.support.factories import SpotFactory, UserFactory


@pytest.fixture
def new_user_headers():
    return create_auth_headers(UserFactory(display_name=None, terms_accepted_at=None))


@pytest.mark.parametrize(
    ("changes", "is_complete"),
    [
        ({"displayName": "Giulia"}, False),
        ({"acceptTerms": True}, False),
        ({"displayName": "Giulia", "acceptTerms": False}, False),
        ({"displayName": "Giulia", "acceptTerms": True}, True),
    ],
)
def test_profile_needs_name_and_terms(client, new_user_headers, changes, is_complete):
    response = client.patch("/me", json=changes, headers=new_user_headers)

    assert response.json["isProfileComplete"] is is_complete


def test_preferences_are_stored(client, member_headers):
    preferences = {
        "units": "kmh",
        "language": "it",
        "appearance": "dark",
        "homeSpotId": SpotFactory().id,
        "notificationsEnabled": False,
        "emailAlertsEnabled": True,
    }

    client.patch("/me", json=preferences, headers=member_headers)

    assert preferences.items() <= client.get("/me", headers=member_headers).json.items()


def test_home_spot_can_be_cleared(client):
    headers = create_auth_headers(UserFactory(home_spot_id=SpotFactory().id))

    response = client.patch("/me", json={"homeSpotId": None}, headers=headers)

    assert response.json["homeSpotId"] is None


def test_unknown_home_spot_is_refused(client, member_headers):
    response = client.patch("/me", json={"homeSpotId": "missing"}, headers=member_headers)

    assert response.json["code"] == "unknown_spot"


@pytest.mark.parametrize("display_name", [None, "", " G ", "x" * 41, "Two\nlines"])
def test_invalid_display_name_is_refused(client, member_headers, display_name):
    response = client.patch("/me", json={"displayName": display_name}, headers=member_headers)

    assert list(response.json["details"]) == ["displayName"]


def test_name_length_counts_code_points(client, member_headers):
    response = client.patch("/me", json={"displayName": "🌊" * 40}, headers=member_headers)

    assert response.status_code == 200


def test_protected_fields_are_ignored(client, member, member_headers):
    changes = {"email": "other@example.org", "isStaff": True, "is_staff": True}

    client.patch("/me", json=changes, headers=member_headers)

    db.session.refresh(member)
    assert not member.is_staff
    assert member.email != changes["email"]
