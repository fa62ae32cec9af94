"""Responses of the public wind routes."""

from typing import Any

from marshmallow import fields, validate

from refolo.api.pagination import create_page_schema
from refolo.api.schemas import BaseSchema, UtcDateTime
from refolo.wind.models import SpotKind, WindSport


class Knots(fields.Float):
    """A speed, serialised to 0.1 kn."""

    def _serialize(self, value: float | None, *args: Any, **kwargs: Any) -> float | None:
        return None if value is None else round(value, 1)


class NumberArray(fields.List[Any]):
    """An array that the query has already rounded. Serialising each element would be slow."""

    def _serialize(self, value: list[Any] | None, *args: Any, **kwargs: Any) -> list[Any] | None:
        return value


class WindSampleSchema(BaseSchema):
    time = UtcDateTime(required=True)
    speed_kn = Knots(required=True)
    gust_kn = Knots(required=True, allow_none=True)
    dir_deg = fields.Integer(required=True, allow_none=True)


class WindReadingSchema(WindSampleSchema):
    spot_id = fields.String(required=True)


class SourceSpotSchema(BaseSchema):
    id = fields.String(required=True)
    name = fields.String(required=True)


class SpotSchema(BaseSchema):
    id = fields.String(required=True)
    name = fields.String(required=True)
    lat = fields.Float(required=True)
    lon = fields.Float(required=True)
    kind = fields.Enum(SpotKind, by_value=True, required=True)
    sports = fields.List(
        fields.String(validate=validate.OneOf([sport.value for sport in WindSport])), required=True
    )
    source_spot = fields.Nested(SourceSpotSchema, required=True, allow_none=True)
    latest_reading = fields.Nested(WindReadingSchema, required=True, allow_none=True)


SpotPageSchema = create_page_schema(SpotSchema)


class SpotWindSchema(BaseSchema):
    latest = fields.Nested(WindReadingSchema, required=True, allow_none=True)
    history = fields.List(fields.Nested(WindSampleSchema), required=True)


class ForecastPointSchema(BaseSchema):
    spot_id = fields.String(required=True)
    time = UtcDateTime(required=True)
    speed_kn = Knots(required=True)
    gust_kn = Knots(required=True, allow_none=True)
    dir_deg = fields.Integer(required=True)
    air_temp_c = fields.Float(required=True, allow_none=True)
    wave_height_m = fields.Float(required=True, allow_none=True)


class SpotForecastSchema(BaseSchema):
    issued_at = UtcDateTime(required=True, allow_none=True)
    items = fields.List(fields.Nested(ForecastPointSchema), required=True)


class ForecastSeriesSchema(BaseSchema):
    spot_id = fields.String(required=True)
    issued_at = UtcDateTime(required=True)
    speed_kn = NumberArray(Knots(allow_none=True), required=True)
    gust_kn = NumberArray(Knots(allow_none=True), required=True)
    dir_deg = NumberArray(fields.Integer(allow_none=True), required=True)


class RegionForecastSchema(BaseSchema):
    start_time = UtcDateTime(required=True)
    items = fields.List(fields.Nested(ForecastSeriesSchema), required=True)
