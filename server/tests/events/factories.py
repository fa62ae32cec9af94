from datetime import timedelta

from factory import LazyFunction, SelfAttribute, Sequence

from refolo.clock import get_region_date
from refolo.events.models import Event, EventSport, SeasonEntry
from tests.support.factories import BaseFactory, UserFactory


class EventFactory(BaseFactory):
    class Meta:
        model = Event

    title = Sequence(lambda index: f"Regatta {index}")
    sport = EventSport.SAILING
    start_date = LazyFunction(lambda: get_region_date() + timedelta(days=7))
    end_date = SelfAttribute("start_date")
    venue = "Harbourtown"
    organiser = "Harbourtown Yacht Club"
    description = "Two races a day."


class SeasonEntryFactory(BaseFactory):
    class Meta:
        model = SeasonEntry

    user_id = LazyFunction(lambda: UserFactory().id)
    event_id = LazyFunction(lambda: EventFactory().id)
