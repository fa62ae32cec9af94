from datetime import date, datetime

import pytest

from refolo.events.models import EventSport
from tests.events.factories import EventFactory


def test_schedule_pages_by_start_date(client):
    for day in [20, 5, 12]:
        EventFactory(start_date=date(2099, 1, day))

    first_page = client.get("/events?limit=2").json
    last_page = client.get(f"/events?limit=2&cursor={first_page['nextCursor']}").json

    start_dates = [event["startDate"] for event in first_page["items"] + last_page["items"]]
    assert start_dates == ["2099-01-05", "2099-01-12", "2099-01-20"]


def test_schedule_filters_by_sport(client):
    EventFactory(sport=EventSport.SAILING)
    diving_event = EventFactory(sport=EventSport.DIVING)

    events = client.get("/events?sport=diving").json["items"]

    assert [event["id"] for event in events] == [diving_event.id]


def test_unknown_sport_is_refused(client):
    assert client.get("/events?sport=chess").status_code == 422


@pytest.mark.parametrize(
    ("time", "expected_count"), [("2025-06-01T21:59Z", 1), ("2025-06-01T22:00Z", 0)]
)
def test_event_is_listed_through_its_last_region_day(client, time_machine, time, expected_count):
    EventFactory(start_date=date(2025, 5, 30), end_date=date(2025, 6, 1))
    time_machine.move_to(datetime.fromisoformat(time), tick=False)

    assert len(client.get("/events").json["items"]) == expected_count


def test_past_event_can_still_be_opened(client):
    EventFactory(id="cup", title="Cup", start_date=date(2020, 1, 16), end_date=date(2020, 1, 17))

    assert client.get("/events/cup").json == {
        "id": "cup",
        "title": "Cup",
        "sport": "sailing",
        "startDate": "2020-01-16",
        "endDate": "2020-01-17",
        "venue": "Harbourtown",
        "organiser": "Harbourtown Yacht Club",
        "description": "Two races a day.",
    }


def test_unknown_event_is_not_found(client):
    assert client.get("/events/unknown").status_code == 404
