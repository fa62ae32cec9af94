from marshmallow import fields

from refolo.api.pagination import PageQuerySchema, create_page_schema
from refolo.api.schemas import BaseSchema
from refolo.events.models import EventSport


class EventQuerySchema(PageQuerySchema):
    sport = fields.Enum(EventSport, by_value=True)


class EventSchema(BaseSchema):
    id = fields.String(required=True)
    title = fields.String(required=True)
    sport = fields.Enum(EventSport, by_value=True, required=True)
    start_date = fields.Date(required=True)
    end_date = fields.Date(required=True)
    venue = fields.String(required=True)
    organiser = fields.String(required=True)
    description = fields.String(required=True)


EventPageSchema = create_page_schema(EventSchema)
