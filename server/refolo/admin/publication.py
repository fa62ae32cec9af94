"""Drafts and scheduling, shared by articles and videos. Both store only `published_at`."""

from datetime import datetime
from enum import StrEnum
from typing import Any

from sqlalchemy import ColumnElement
from wtforms import Form, RadioField, ValidationError

from refolo.admin.fields import RegionTimeField, build_choices
from refolo.admin.formatting import format_count
from refolo.admin.queries import count_rows
from refolo.clock import get_current_time
from refolo.magazine.models import Article, Favourite, FavouriteType, Video


class Publication(StrEnum):
    DRAFT = "draft"
    PUBLISHED = "published"
    SCHEDULED = "scheduled"


PUBLICATION_CHIP_LABELS = {
    "all": "All",
    Publication.DRAFT: "Drafts",
    Publication.SCHEDULED: "Scheduled",
    Publication.PUBLISHED: "Published",
}


def get_publication(published_at: datetime | None) -> Publication:
    if published_at is None:
        return Publication.DRAFT
    return Publication.SCHEDULED if published_at > get_current_time() else Publication.PUBLISHED


def build_publication_filters(model: type[Article | Video]) -> dict[str, ColumnElement[bool]]:
    now = get_current_time()
    return {
        Publication.DRAFT: model.published_at.is_(None),
        Publication.SCHEDULED: model.published_at > now,
        Publication.PUBLISHED: model.published_at <= now,
    }


def describe_lost_favourites(item_type: FavouriteType, item_id: str) -> list[str]:
    count = count_rows(Favourite, Favourite.item_type == item_type, Favourite.item_id == item_id)
    if count == 0:
        return []
    return [f"It is taken out of the favourites of {format_count(count, 'member')}."]


class PublicationForm(Form):
    publication = RadioField("Status", choices=build_choices(Publication), coerce=Publication)
    scheduled_at = RegionTimeField("Publish on")

    def __init__(self, formdata: Any, obj: Article | Video | None) -> None:
        self.stored_time = obj.published_at if obj else None
        self.stored_publication = get_publication(self.stored_time)
        is_scheduled = self.stored_publication == Publication.SCHEDULED
        super().__init__(
            formdata,
            obj,
            publication=self.stored_publication,
            scheduled_at=self.stored_time if is_scheduled else None,
        )

    def validate_scheduled_at(self, field: RegionTimeField) -> None:
        if self.publication.data != Publication.SCHEDULED:
            # The field is hidden, so an editor could not correct it.
            field.errors = []
        elif field.data is None or field.data <= get_current_time():
            raise ValidationError("Choose a date and a time in the future.")

    def get_published_at(self) -> datetime | None:
        """Return the value to store. An item that stays published keeps its date."""
        if self.publication.data == Publication.DRAFT:
            return None
        if self.publication.data == Publication.SCHEDULED:
            return self.scheduled_at.data
        is_already_published = self.stored_publication == Publication.PUBLISHED
        return self.stored_time if is_already_published else get_current_time()
