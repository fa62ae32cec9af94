from marshmallow import fields

from refolo.api.schemas import BaseSchema, UtcDateTime
from refolo.sea.models import TideType, WarningLevel


class SinglePageSchema(BaseSchema):
    next_cursor = fields.String(required=True, allow_none=True, dump_default=None)


class PortTableSchema(SinglePageSchema):
    port_id = fields.String(required=True)
    updated_at = UtcDateTime(required=True, allow_none=True)


class TideEventSchema(BaseSchema):
    time = UtcDateTime(required=True)
    type = fields.Enum(TideType, by_value=True, required=True)
    height_m = fields.Float(required=True)


class TideTableSchema(PortTableSchema):
    datum = fields.String(required=True, allow_none=True)
    items = fields.List(fields.Nested(TideEventSchema), required=True)


class CurrentInfoSchema(BaseSchema):
    time = UtcDateTime(required=True)
    speed_kn = fields.Float(required=True)
    dir_deg = fields.Integer(
        required=True,
        allow_none=True,
        metadata={"description": "The direction that the water flows to. Null at slack water."},
    )


class CurrentTableSchema(PortTableSchema):
    items = fields.List(fields.Nested(CurrentInfoSchema), required=True)


class WeatherPointSchema(BaseSchema):
    time = UtcDateTime(required=True)
    speed_kn = fields.Float(required=True)
    gust_kn = fields.Float(required=True, allow_none=True)
    dir_deg = fields.Integer(required=True)
    air_temp_c = fields.Float(required=True, allow_none=True)
    pressure_hpa = fields.Float(required=True, allow_none=True)
    wave_height_m = fields.Float(required=True, allow_none=True)


class PortWeatherSchema(SinglePageSchema):
    issued_at = UtcDateTime(required=True, allow_none=True)
    items = fields.List(fields.Nested(WeatherPointSchema), required=True)


class WarningSchema(BaseSchema):
    """`headline` and `text` are in English, or in Italian if the warning has no English."""

    id = fields.String(required=True)
    area = fields.String(required=True)
    level = fields.Enum(WarningLevel, by_value=True, required=True)
    headline = fields.String(required=True, allow_none=True, attribute="default_headline")
    headline_it = fields.String(required=True, allow_none=True)
    text = fields.String(required=True, attribute="default_text")
    text_it = fields.String(required=True, allow_none=True)
    valid_from = UtcDateTime(required=True)
    valid_to = UtcDateTime(required=True)
    port_ids = fields.List(
        fields.String(), required=True, metadata={"description": "Empty for the whole region."}
    )


class WarningListSchema(SinglePageSchema):
    updated_at = UtcDateTime(
        required=True,
        allow_none=True,
        metadata={"description": "When the list was last current. Null if none was ever received."},
    )
    items = fields.List(fields.Nested(WarningSchema), required=True)
