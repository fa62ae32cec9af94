"""What stations send: a JSON batch, or the parameters of a console's upload protocol."""

from collections.abc import Mapping
from datetime import UTC, datetime, timedelta
from typing import Any

from marshmallow import ValidationError, fields, post_load, pre_load, validate

from refolo.api.schemas import BaseSchema, Text, UtcDateTime
from refolo.clock import get_current_time
from refolo.wind.readings import MAX_CLOCK_SKEW, Sample
from refolo.wind.units import KNOTS_PER_MPH

MAX_SPEED_KN = 150
MAX_BATCH_SIZE = 1440
# A console that has lost its clock restarts from 1970 or 2000.
EARLIEST_TIME = datetime(2010, 1, 1, tzinfo=UTC)
MISSING_VALUE_MARKER = -9999
CONSOLE_TIME_FORMAT = "%Y-%m-%d %H:%M:%S"

validate_knots = validate.Range(0, MAX_SPEED_KN)
validate_mph = validate.Range(0, int(MAX_SPEED_KN / KNOTS_PER_MPH))
validate_direction = validate.Range(0, 360)


def validate_sample_time(time: datetime) -> None:
    if time < EARLIEST_TIME:
        raise ValidationError(f"Is before {EARLIEST_TIME.year}. Set the station's clock.")
    if time > get_current_time() + MAX_CLOCK_SKEW:
        minute_count = MAX_CLOCK_SKEW // timedelta(minutes=1)
        raise ValidationError(f"Is more than {minute_count} minutes in the future. Send UTC.")


def convert_mph_to_knots(speed_mph: float | None) -> float | None:
    return None if speed_mph is None else speed_mph * KNOTS_PER_MPH


class ReadingUploadSchema(BaseSchema):
    spot_id = Text(load_default=None, validate=validate.Length(max=100))
    time = UtcDateTime(required=True, validate=validate_sample_time)
    speed_kn = fields.Float(required=True, validate=validate_knots)
    gust_kn = fields.Float(load_default=None, validate=validate_knots)
    dir_deg = fields.Float(load_default=None, validate=validate_direction)


class ReadingBatchSchema(BaseSchema):
    readings = fields.List(
        fields.Nested(ReadingUploadSchema),
        required=True,
        validate=validate.Length(1, MAX_BATCH_SIZE),
    )


class BatchResultSchema(BaseSchema):
    minute_count = fields.Integer(required=True)


class ConsoleNumber(fields.Float):
    """A measurement, or None for MISSING_VALUE_MARKER."""

    def deserialize(self, value: Any, *args: Any, **kwargs: Any) -> Any:
        is_marker = isinstance(value, str) and value.partition(".")[0] == str(MISSING_VALUE_MARKER)
        return None if is_marker else super().deserialize(value, *args, **kwargs)


class ConsoleTime(fields.Field[datetime]):
    """`now`, or a UTC time in CONSOLE_TIME_FORMAT with optional zero padding."""

    def _deserialize(self, value: str, *args: Any, **kwargs: Any) -> datetime:
        if value.lower() == "now":
            return get_current_time()
        try:
            # Some firmware percent-encodes the plus sign that stands for the space.
            time_text = value.replace("+", " ")
            return datetime.strptime(time_text, CONSOLE_TIME_FORMAT).replace(tzinfo=UTC)
        except ValueError as error:
            raise ValidationError("Must be `now` or YYYY-MM-DD HH:MM:SS in UTC.") from error


class ConsoleUploadSchema(BaseSchema):
    """The wind parameters that the Weather Underground and Ecowitt protocols share."""

    dateutc = ConsoleTime(load_default=get_current_time, validate=validate_sample_time)
    windspeedmph = ConsoleNumber(load_default=None, validate=validate_mph)
    windgustmph = ConsoleNumber(load_default=None, validate=validate_mph)
    winddir = ConsoleNumber(load_default=None, validate=validate_direction)

    @pre_load
    def drop_empty_parameters(self, parameters: Mapping[str, str], **_: Any) -> dict[str, str]:
        return {name: value.strip() for name, value in parameters.items() if value.strip()}

    @post_load
    def create_samples(self, values: dict[str, Any], **_: Any) -> list[Sample]:
        """Return no sample without a speed: consoles keep uploading when the anemometer fails."""
        speed_kn = convert_mph_to_knots(values["windspeedmph"])
        if speed_kn is None:
            return []
        gust_kn = convert_mph_to_knots(values["windgustmph"])
        return [Sample(values["dateutc"], speed_kn, gust_kn, values["winddir"])]
