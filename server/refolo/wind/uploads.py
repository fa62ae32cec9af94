"""Validates an authenticated station's upload and stores its readings."""

from collections.abc import Mapping
from http import HTTPStatus
from typing import Any

from marshmallow import ValidationError

from refolo.errors import ForbiddenError, InvalidInputError, ServiceError
from refolo.wind.models import Station
from refolo.wind.readings import Sample, store_readings
from refolo.wind.upload_schemas import ConsoleUploadSchema

console_upload_schema = ConsoleUploadSchema()


class MissingParameterError(ServiceError):
    status = HTTPStatus.BAD_REQUEST

    def __init__(self, message: str) -> None:
        super().__init__("bad_request", message)


def store_console_upload(station: Station, parameters: Mapping[str, str]) -> None:
    if "windspeed" in parameters and "windspeedmph" not in parameters:
        raise MissingParameterError(
            "windspeedmph is missing, and windspeed declares no unit. Update the firmware."
        )
    try:
        samples = console_upload_schema.load(parameters)
    except ValidationError as error:
        field_errors = error.messages_dict
        causes = [f"{name}: {' '.join(messages)}" for name, messages in field_errors.items()]
        raise InvalidInputError("validation_failed", " ".join(causes), field_errors) from error
    store_readings(station.spot_id, samples)


def store_batch(station: Station, readings: list[dict[str, Any]]) -> int:
    """Store all of `readings` or none. Return the number of minutes written."""
    if any(reading["spot_id"] not in (None, station.spot_id) for reading in readings):
        raise ForbiddenError("forbidden", f"spotId must be {station.spot_id!r} for this key.")
    samples = [
        Sample(reading["time"], reading["speed_kn"], reading["gust_kn"], reading["dir_deg"])
        for reading in readings
    ]
    return store_readings(station.spot_id, samples)
