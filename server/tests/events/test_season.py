from datetime import date

import pytest
from icalendar import Calendar

from tests.events.factories import EventFactory, SeasonEntryFactory
from tests.support.client import create_auth_headers, run_concurrently
from tests.support.factories import UserFactory


def list_season_ids(client, headers):
    return [event["id"] for event in client.get("/me/season", headers=headers).json["items"]]


def save_event(user, **event_values):
    event = EventFactory(**event_values)
    SeasonEntryFactory(user_id=user.id, event_id=event.id)
    return event


def export_events(client, headers):
    return Calendar.from_ical(client.get("/me/season.ics", headers=headers).data).events


def test_added_event_appears_in_the_season(client, member_headers):
    event = EventFactory()

    client.put(f"/me/season/{event.id}", headers=member_headers)

    assert list_season_ids(client, member_headers) == [event.id]


def test_concurrent_additions_make_one_entry(app, client, member_headers):
    path = f"/me/season/{EventFactory().id}"

    responses = run_concurrently(lambda _: app.test_client().put(path, headers=member_headers), 5)

    assert {response.status_code for response in responses} == {204}
    assert len(list_season_ids(client, member_headers)) == 1


def test_unknown_event_cannot_be_added(client, member_headers):
    assert client.put("/me/season/unknown", headers=member_headers).status_code == 404


def test_season_is_in_date_order(client, member, member_headers):
    future_event = save_event(member, start_date=date(2099, 1, 1))
    past_event = save_event(member, start_date=date(2020, 1, 1))

    assert list_season_ids(client, member_headers) == [past_event.id, future_event.id]


def test_removed_event_leaves_the_season(client, member, member_headers):
    event = save_event(member)

    client.delete(f"/me/season/{event.id}", headers=member_headers)

    assert list_season_ids(client, member_headers) == []


def test_removal_does_not_affect_another_member(client, member_headers):
    other_member = UserFactory()
    event = save_event(other_member)

    client.delete(f"/me/season/{event.id}", headers=member_headers)

    assert list_season_ids(client, create_auth_headers(other_member)) == [event.id]


@pytest.mark.parametrize("path", ["/me/season", "/me/season.ics"])
def test_visitor_has_no_season(client, path):
    assert client.get(path).status_code == 401


def test_export_is_served_as_icalendar(client, member_headers):
    response = client.get("/me/season.ics", headers=member_headers)

    assert response.content_type == "text/calendar; charset=utf-8"


def test_export_has_all_day_events_with_an_exclusive_end(client, member, member_headers):
    save_event(member, start_date=date(2027, 1, 30), end_date=date(2027, 1, 31))

    [event] = export_events(client, member_headers)

    assert (event.start, event.end) == (date(2027, 1, 30), date(2027, 2, 1))


def test_export_preserves_punctuation_accents_and_line_breaks(client, member, member_headers):
    title = "Città; races 1, 2\nEND:VEVENT " + "è" * 80
    save_event(member, title=title)

    [event] = export_events(client, member_headers)

    assert event["summary"] == title


def test_export_derives_the_uid_from_the_event_id(client, member, member_headers):
    save_event(member, id="cup")

    [event] = export_events(client, member_headers)

    assert event["uid"] == "cup@localhost"


def test_export_omits_the_events_of_other_members(client, member_headers):
    SeasonEntryFactory()

    assert export_events(client, member_headers) == []
