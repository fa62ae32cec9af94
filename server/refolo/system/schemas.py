from marshmallow import fields

from refolo.api.schemas import BaseSchema, UtcDateTime


class HealthSchema(BaseSchema):
    status = fields.String(required=True)


class BoundsSchema(BaseSchema):
    south = fields.Float(required=True)
    west = fields.Float(required=True)
    north = fields.Float(required=True)
    east = fields.Float(required=True)


class PublisherSchema(BaseSchema):
    name = fields.String(required=True)
    email = fields.String(required=True)
    address = fields.String(required=True)


class UtcOffsetSchema(BaseSchema):
    valid_from = UtcDateTime(required=True)
    minutes = fields.Integer(required=True)


class RegionSchema(BaseSchema):
    name = fields.String(required=True)
    time_zone = fields.String(required=True)
    utc_offsets = fields.List(fields.Nested(UtcOffsetSchema), required=True)
    bounds = fields.Nested(BoundsSchema, required=True)
    publisher = fields.Nested(PublisherSchema, required=True)
    public_url = fields.String(required=True)
    is_push_available = fields.Boolean(required=True)
