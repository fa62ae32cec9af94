import pytest

from refolo.clock import get_current_time
from tests.alerts.factories import AlertNotificationFactory, WindAlertFactory
from tests.support.client import run_concurrently
from tests.support.factories import SpotFactory


@pytest.fixture
def post_alert(app, member_headers):
    spot_id = SpotFactory(id="pellaro", name="Pellaro").id

    def send_request(**values):
        body = {"spotId": spot_id, "minKn": 15, **values}
        return app.test_client().post("/me/alerts", json=body, headers=member_headers)

    return send_request


@pytest.fixture
def list_alerts(client, member_headers):
    return lambda: client.get("/me/alerts", headers=member_headers).json["items"]


def test_new_alert_matches_any_direction_day_and_hour(post_alert, member):
    response = post_alert()

    assert response.status_code == 201
    assert response.json == {
        "id": response.json["id"],
        "userId": member.id,
        "spotId": "pellaro",
        "spotName": "Pellaro",
        "minKn": 15,
        "maxKn": None,
        "directions": [],
        "activeDays": [0, 1, 2, 3, 4, 5, 6],
        "fromHour": None,
        "toHour": None,
        "enabled": True,
        "lastFiredAt": None,
    }


def test_directions_and_days_are_sorted_without_duplicates(post_alert):
    alert = post_alert(directions=["W", "N", "W"], activeDays=[6, 0, 6]).json

    assert (alert["directions"], alert["activeDays"]) == (["N", "W"], [0, 6])


@pytest.mark.parametrize(
    "values",
    [{"minKn": 5}, {"minKn": 60}, {"maxKn": 16}, {"fromHour": 22, "toHour": 4}],
    ids=str,
)
def test_boundary_values_are_accepted(post_alert, values):
    assert post_alert(**values).json.items() >= values.items()


@pytest.mark.parametrize(
    ("values", "field_name"),
    [
        ({"minKn": 4}, "minKn"),
        ({"minKn": 61}, "minKn"),
        ({"minKn": 15.5}, "minKn"),
        ({"maxKn": 15}, "maxKn"),
        ({"maxKn": 10**12}, "maxKn"),
        ({"directions": ["UP"]}, "directions"),
        ({"activeDays": []}, "activeDays"),
        ({"activeDays": [7]}, "activeDays"),
        ({"fromHour": 7}, "toHour"),
        ({"fromHour": 7, "toHour": 7}, "toHour"),
        ({"fromHour": 7, "toHour": 24}, "toHour"),
    ],
    ids=str,
)
def test_invalid_value_is_refused_by_name(post_alert, values, field_name):
    response = post_alert(**values)

    assert response.status_code == 422
    assert list(response.json["details"]) == [field_name]


def test_alert_for_an_unknown_spot_is_refused(post_alert):
    assert post_alert(spotId="unknown").status_code == 404


def test_eleventh_alert_is_refused(post_alert, list_alerts, member):
    WindAlertFactory.create_batch(10, user=member, enabled=False)

    response = post_alert()

    assert response.status_code == 409
    assert (response.json["code"], response.json["details"]) == (
        "alert_limit_reached",
        {"limit": 10},
    )
    assert len(list_alerts()) == 10


def test_limit_holds_under_concurrency(post_alert, list_alerts):
    statuses = run_concurrently(lambda _index: post_alert().status_code, 20)

    assert sorted(statuses) == [201] * 10 + [409] * 10
    assert len(list_alerts()) == 10


def test_retry_of_the_tenth_alert_returns_the_same_alert(post_alert, member):
    WindAlertFactory.create_batch(9, user=member)
    first_response = post_alert(idempotencyKey="key")

    assert post_alert(idempotencyKey="key").json == first_response.json


def test_list_omits_the_alerts_of_other_members(list_alerts, member):
    own_alert = WindAlertFactory(user=member)
    WindAlertFactory()

    assert [alert["id"] for alert in list_alerts()] == [own_alert.id]


def test_update_changes_only_the_given_fields(client, member, member_headers, list_alerts):
    alert = WindAlertFactory(user=member, directions=["W"], last_fired_at=get_current_time())
    [original] = list_alerts()

    client.patch(f"/me/alerts/{alert.id}", json={"enabled": False}, headers=member_headers)

    assert list_alerts() == [{**original, "enabled": False}]


def test_update_can_change_the_spot(client, member, member_headers):
    alert = WindAlertFactory(user=member)
    body = {"spotId": SpotFactory(name="Scilla").id}

    response = client.patch(f"/me/alerts/{alert.id}", json=body, headers=member_headers)

    assert response.json["spotName"] == "Scilla"


def test_update_is_checked_against_the_stored_maximum(client, member, member_headers, list_alerts):
    alert = WindAlertFactory(user=member, min_kn=15, max_kn=20)

    response = client.patch(f"/me/alerts/{alert.id}", json={"minKn": 25}, headers=member_headers)

    assert response.status_code == 422
    assert list_alerts()[0]["minKn"] == 15


def test_delete_removes_the_alert(client, member, member_headers, list_alerts):
    alert = WindAlertFactory(user=member)

    client.delete(f"/me/alerts/{alert.id}", headers=member_headers)

    assert list_alerts() == []


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_alert_of_another_member_is_not_found(client, member_headers, method):
    path = f"/me/alerts/{WindAlertFactory().id}"

    assert client.open(path, method=method, json={}, headers=member_headers).status_code == 404


def test_history_pages_through_own_notifications_newest_first(client, member, member_headers):
    for speed_kn in [16, 17, 18]:
        AlertNotificationFactory(user=member, speed_kn=speed_kn)
    AlertNotificationFactory(speed_kn=40)
    path = "/me/alert-notifications?limit=2"

    first_page = client.get(path, headers=member_headers).json
    last_page = client.get(f"{path}&cursor={first_page['nextCursor']}", headers=member_headers).json

    assert [item["speedKn"] for item in first_page["items"] + last_page["items"]] == [18, 17, 16]


@pytest.mark.parametrize("path", ["/me/alerts", "/me/alert-notifications"])
def test_list_runs_one_query_after_authentication(
    client, member, member_headers, executed_statements, path
):
    WindAlertFactory.create_batch(3, user=member)
    AlertNotificationFactory.create_batch(3, user=member)
    executed_statements.clear()

    client.get(path, headers=member_headers)

    assert len(executed_statements) == 2


@pytest.mark.parametrize("path", ["/me/alerts", "/me/alert-notifications"])
def test_visitor_cannot_list(client, path):
    assert client.get(path).status_code == 401
