"""The routes that weather stations upload to. docs/stations.md describes the protocols."""

import re
from collections.abc import Callable, Mapping
from functools import wraps
from typing import Any
from urllib.parse import parse_qsl

from flask import Blueprint, Response, g, request

from refolo.accounts.authentication import get_bearer_token
from refolo.api.blueprint import ApiBlueprint
from refolo.extensions import db
from refolo.wind import uploads
from refolo.wind.models import Station
from refolo.wind.stations import authenticate_station
from refolo.wind.upload_schemas import BatchResultSchema, ReadingBatchSchema

blueprint = ApiBlueprint("stations", __name__)
# The consoles' protocols are defined by their vendors, so they stay out of the OpenAPI document.
console_blueprint = Blueprint("station_consoles", __name__)

WUNDERGROUND_PATH = "/weatherstation/updateweatherstation.<any(php, asp):extension>"
KEY_SEPARATOR = re.compile("[/&?]")


def require_station(view: Callable[..., Any]) -> Callable[..., Any]:
    @wraps(view)
    def wrapper(*args: Any, **kwargs: Any) -> Any:
        g.station = authenticate_station(get_bearer_token())
        return view(*args, **kwargs)

    return ApiBlueprint.doc(security=[{"bearer": []}])(wrapper)


def read_parameters(path_suffix: str) -> dict[str, str]:
    """Merge the query and the form with `path_suffix`, where Ambient consoles append theirs."""
    return {**dict(parse_qsl(path_suffix.lstrip("/&?"))), **request.values.to_dict()}


def accept_console_upload(station: Station, parameters: Mapping[str, str]) -> Response:
    uploads.store_console_upload(station, parameters)
    db.session.commit()
    return Response("success\n", mimetype="text/plain")


@console_blueprint.get(WUNDERGROUND_PATH)
@console_blueprint.get(f"{WUNDERGROUND_PATH}<path:path_suffix>")
@console_blueprint.get(f"{WUNDERGROUND_PATH}/<path:path_suffix>")
def upload_wunderground(extension: str, path_suffix: str = "") -> Response:
    parameters = read_parameters(path_suffix)
    if not parameters.get("ID") or not parameters.get("PASSWORD"):
        raise uploads.MissingParameterError("The parameters ID and PASSWORD are required.")
    station = authenticate_station(parameters["PASSWORD"], parameters["ID"])
    return accept_console_upload(station, parameters)


@console_blueprint.route("/data/report/", methods=["GET", "POST"], strict_slashes=False)
@console_blueprint.route("/data/report/<path:key_and_suffix>", methods=["GET", "POST"])
def upload_ecowitt(key_and_suffix: str = "") -> Response:
    """The key travels in the path, since PASSKEY is a hash of the MAC address and no secret."""
    key = KEY_SEPARATOR.split(key_and_suffix)[0]
    station = authenticate_station(key)
    return accept_console_upload(station, read_parameters(key_and_suffix.removeprefix(key)))


@blueprint.post("/stations/readings")
@require_station
@blueprint.arguments(ReadingBatchSchema)
@blueprint.response(200, BatchResultSchema)
def upload_readings(batch: dict[str, Any]) -> dict[str, int]:
    """Store a station's readings. The bearer token is the station's key."""
    minute_count = uploads.store_batch(g.station, batch["readings"])
    db.session.commit()
    return {"minute_count": minute_count}
