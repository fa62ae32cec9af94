from typing import Any

from flask import Response

from refolo.accounts.authentication import get_current_user, require_member, require_user
from refolo.api.blueprint import ApiBlueprint
from refolo.api.pagination import Page
from refolo.api.public_cache import cache_publicly
from refolo.events import service
from refolo.events.calendar_export import export_calendar
from refolo.events.models import Event
from refolo.events.schemas import EventPageSchema, EventQuerySchema, EventSchema
from refolo.extensions import db

CALENDAR_MIME_TYPE = "text/calendar"

events_blueprint = ApiBlueprint("events", __name__)
season_blueprint = ApiBlueprint("season", __name__)
BLUEPRINTS = [events_blueprint, season_blueprint]


@events_blueprint.get("/events")
@cache_publicly
@events_blueprint.arguments(EventQuerySchema, location="query")
@events_blueprint.response(200, EventPageSchema)
def list_events(query: dict[str, Any]) -> Page[Event]:
    """List the events that have not ended, by start date."""
    return service.list_upcoming_events(**query)


@events_blueprint.get("/events/<event_id>")
@cache_publicly
@events_blueprint.response(200, EventSchema)
def get_event(event_id: str) -> Event:
    """Return an event, past or upcoming."""
    return service.get_event(event_id)


@season_blueprint.get("/me/season")
@require_user
@season_blueprint.response(200, EventPageSchema)
def list_season_events() -> Page[Event]:
    """List all the events that the caller saved, by start date."""
    return Page(service.list_season_events(get_current_user()))


@season_blueprint.put("/me/season/<event_id>")
@require_member
@season_blueprint.response(204)
def add_season_event(event_id: str) -> None:
    """Save an event. Saving it again changes nothing."""
    service.add_season_event(get_current_user(), event_id)
    db.session.commit()


@season_blueprint.delete("/me/season/<event_id>")
@require_member
@season_blueprint.response(204)
def remove_season_event(event_id: str) -> None:
    """Remove a saved event. Removing it again changes nothing."""
    service.remove_season_event(get_current_user(), event_id)
    db.session.commit()


@season_blueprint.get("/me/season.ics")
@require_user
@season_blueprint.response(200, {"type": "string"}, content_type=CALENDAR_MIME_TYPE)
def export_season() -> Response:
    """Export the caller's saved events as an iCalendar file."""
    events = service.list_season_events(get_current_user())
    return Response(export_calendar(events), mimetype=CALENDAR_MIME_TYPE)
