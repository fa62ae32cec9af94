from refolo.api.blueprint import ApiBlueprint
from refolo.api.public_cache import cache_publicly
from refolo.sea import service
from refolo.sea.schemas import (
    CurrentTableSchema,
    PortWeatherSchema,
    TideTableSchema,
    WarningListSchema,
)
from refolo.wind.forecasts import SpotForecast

blueprint = ApiBlueprint("sea", __name__)
BLUEPRINTS = [blueprint]


@blueprint.get("/ports/<port_id>/tides")
@cache_publicly
@blueprint.response(200, TideTableSchema)
def get_port_tides(port_id: str) -> service.PortTable:
    """List the high and low waters of today and the next 7 days, with 13 hours on either side."""
    return service.get_tide_table(service.get_port(port_id))


@blueprint.get("/ports/<port_id>/current")
@cache_publicly
@blueprint.response(200, CurrentTableSchema)
def get_port_current(port_id: str) -> service.PortTable:
    """List the predicted current of today and the next 7 days, with 13 hours on either side."""
    return service.get_current_table(service.get_port(port_id))


@blueprint.get("/ports/<port_id>/weather")
@cache_publicly
@blueprint.response(200, PortWeatherSchema)
def get_port_weather(port_id: str) -> SpotForecast:
    """List the forecast weather and waves of the current hour and the next 24."""
    return service.get_port_weather(service.get_port(port_id))


@blueprint.get("/warnings")
@cache_publicly
@blueprint.response(200, WarningListSchema)
def list_warnings() -> service.WarningList:
    """List the warnings for the region that have not expired, upcoming ones included."""
    return service.list_warnings()
