"""The events of the Schedule tab."""

from collections.abc import Sequence
from typing import Any, ClassVar

from sqlalchemy import ColumnElement
from wtforms import Form, ValidationError

from refolo.admin.fields import CalendarDateField, EnumField, MultilineField, TextField
from refolo.admin.formatting import format_count
from refolo.admin.queries import count_rows
from refolo.admin.views.base import EditorView
from refolo.clock import get_region_date
from refolo.events.models import Event, EventSport, SeasonEntry


class EventForm(Form):
    title = TextField("Title", 160)
    sport = EnumField("Sport", EventSport)
    start_date = CalendarDateField("First day")
    end_date = CalendarDateField("Last day", description="For a one-day event, the same day.")
    venue = TextField("Venue", 160)
    organiser = TextField("Organiser", 160)
    description = MultilineField("Description", 5000, is_required=False, empty_value="")

    def validate_end_date(self, field: CalendarDateField) -> None:
        if field.data and self.start_date.data and field.data < self.start_date.data:
            raise ValidationError("The last day can’t be before the first day.")


class EventView(EditorView[Event]):
    model_class = Event
    form = EventForm
    item_name = "event"
    column_searchable_list = ("title", "venue", "organiser")
    chip_labels: ClassVar = {"upcoming": "Upcoming", "past": "Past"}

    def build_chip_filters(self) -> dict[str, ColumnElement[bool]]:
        today = get_region_date()
        return {"upcoming": Event.end_date >= today, "past": Event.end_date < today}

    def build_ordering(self) -> Sequence[Any]:
        is_past = self.get_selected_chip() == "past"
        return [Event.start_date.desc() if is_past else Event.start_date, Event.id]

    def describe_deletion(self, item: Event) -> list[str]:
        sentences = ["The event disappears from the Schedule."]
        if member_count := count_rows(SeasonEntry, SeasonEntry.event_id == item.id):
            sentences.append(
                f"It is taken out of My Season for {format_count(member_count, 'member')}."
            )
        return sentences
