"""Writes events as an iCalendar (RFC 5545) file."""

from collections.abc import Iterable
from datetime import timedelta
from urllib.parse import urlsplit

import icalendar

from refolo.clock import get_current_time
from refolo.context import get_config
from refolo.events.models import Event


def build_calendar_event(event: Event) -> icalendar.Event:
    public_url = get_config().public_url
    calendar_event = icalendar.Event()
    # A stable UID lets a second import update the event instead of duplicating it.
    calendar_event.add("uid", f"{event.id}@{urlsplit(public_url).hostname}")
    calendar_event.add("dtstamp", get_current_time())
    calendar_event.add("dtstart", event.start_date)
    # DTEND is exclusive.
    calendar_event.add("dtend", event.end_date + timedelta(days=1))
    calendar_event.add("summary", event.title)
    calendar_event.add("location", event.venue)
    calendar_event.add("description", f"{event.description}\n\n{event.organiser}")
    calendar_event.add("url", f"{public_url}/share/events/{event.id}")
    return calendar_event


def export_calendar(events: Iterable[Event]) -> bytes:
    calendar = icalendar.Calendar()
    calendar.add("prodid", "-//Refolo//My Season//EN")
    calendar.add("version", "2.0")
    for event in events:
        calendar.add_component(build_calendar_event(event))
    return bytes(calendar.to_ical())
