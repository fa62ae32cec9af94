from datetime import date

import pytest

from refolo.events.models import Event, SeasonEntry
from tests.admin.factories import add_rows, list_rows
from tests.admin.staff_client import get_text
from tests.events.factories import EventFactory

FIELDS = {
    "title": "Strait Cup",
    "sport": "sailing",
    "start_date": "2090-05-01",
    "end_date": "2090-05-03",
    "venue": "Harbourtown",
    "organiser": "Harbour Club",
}


def test_new_event_reaches_the_api(staff_client, client):
    staff_client.post("/admin/events/new/", FIELDS)

    assert [event["title"] for event in client.get("/events").json["items"]] == ["Strait Cup"]


def test_list_confirms_and_shows_an_edit(staff_client):
    event = EventFactory()

    response = staff_client.edit(
        f"/admin/events/edit/?id={event.id}", FIELDS, follow_redirects=True
    )

    assert "“Strait Cup” was saved." in get_text(response)
    assert "3 May 2090" in get_text(response)


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"end_date": "2090-04-30"}, "can’t be before the first day"),
        ({"start_date": "0027-05-01"}, "Enter a year between"),
        ({"start_date": "2090-02-30"}, "Choose a date."),
        ({"title": "  "}, "Fill in this field."),
        ({"title": "x" * 161}, "Use at most 160 characters."),
    ],
)
def test_invalid_event_is_explained_and_keeps_the_input(staff_client, fields, expected_message):
    response = staff_client.post("/admin/events/new/", {**FIELDS, **fields})

    assert expected_message in get_text(response)
    assert 'value="Harbour Club"' in response.text
    assert list_rows(Event) == []


def test_ended_event_is_listed_only_under_past(staff_client):
    EventFactory(title="Old regatta", start_date=date(2020, 1, 1), end_date=date(2020, 1, 1))

    assert "Old regatta" not in staff_client.read_page("/admin/events/")
    assert "Old regatta" in staff_client.read_page("/admin/events/?show=past")


def test_deletion_page_counts_season_entries(staff_client, member):
    event = EventFactory()
    add_rows(SeasonEntry(user_id=member.id, event_id=event.id))

    page = staff_client.read_page(f"/admin/events/delete/?id={event.id}")

    assert "My Season for 1 member." in page


def test_deletion_removes_season_entries(staff_client, member):
    event = EventFactory()
    add_rows(SeasonEntry(user_id=member.id, event_id=event.id))

    staff_client.post(f"/admin/events/delete/?id={event.id}")

    assert (list_rows(Event), list_rows(SeasonEntry)) == ([], [])
