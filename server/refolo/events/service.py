from collections.abc import Sequence

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from refolo.accounts.models import User
from refolo.api.pagination import Page, paginate
from refolo.clock import get_region_date
from refolo.errors import NotFoundError
from refolo.events.models import Event, EventSport, SeasonEntry
from refolo.extensions import db

DATE_ORDER = (Event.start_date, Event.id)


def list_upcoming_events(
    limit: int, cursor: str | None = None, sport: EventSport | None = None
) -> Page[Event]:
    """An event is upcoming through its `end_date`, in the region's time zone."""
    statement = select(Event).where(Event.end_date >= get_region_date())
    if sport is not None:
        statement = statement.where(Event.sport == sport)
    return paginate(statement, DATE_ORDER, cursor=cursor, limit=limit, descending=False)


def get_event(event_id: str) -> Event:
    event = db.session.get(Event, event_id)
    if event is None:
        raise NotFoundError("event", event_id)
    return event


def list_season_events(user: User) -> Sequence[Event]:
    return db.session.scalars(
        select(Event).join(SeasonEntry).where(SeasonEntry.user_id == user.id).order_by(*DATE_ORDER)
    ).all()


def add_season_event(user: User, event_id: str) -> None:
    event = get_event(event_id)
    db.session.execute(
        insert(SeasonEntry).values(user_id=user.id, event_id=event.id).on_conflict_do_nothing()
    )


def remove_season_event(user: User, event_id: str) -> None:
    db.session.execute(
        delete(SeasonEntry).where(SeasonEntry.user_id == user.id, SeasonEntry.event_id == event_id)
    )
