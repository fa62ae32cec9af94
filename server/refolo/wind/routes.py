from typing import Any

from refolo.api.blueprint import ApiBlueprint
from refolo.api.pagination import Page
from refolo.api.public_cache import cache_publicly
from refolo.wind import forecasts, history, service, station_routes
from refolo.wind.schemas import (
    RegionForecastSchema,
    SpotForecastSchema,
    SpotPageSchema,
    SpotWindSchema,
)

blueprint = ApiBlueprint("wind", __name__)
BLUEPRINTS = [blueprint, station_routes.blueprint, station_routes.console_blueprint]


@blueprint.get("/spots")
@cache_publicly
@blueprint.response(200, SpotPageSchema)
def list_spots() -> Page[dict[str, Any]]:
    """List every spot by name with its latest reading, in one page."""
    return Page(service.list_spots_with_readings())


@blueprint.get("/spots/<spot_id>/wind")
@cache_publicly
@blueprint.response(200, SpotWindSchema)
def get_spot_wind(spot_id: str) -> dict[str, Any]:
    """Return the latest reading, and the last 6 hours in 10-minute steps."""
    spot = service.get_spot(spot_id)
    return {"latest": service.find_latest_reading(spot), "history": history.list_history(spot)}


@blueprint.get("/spots/<spot_id>/forecast")
@cache_publicly
@blueprint.response(200, SpotForecastSchema)
def get_spot_forecast(spot_id: str) -> forecasts.SpotForecast:
    """Return the hourly forecast from the current hour through the next 72."""
    return forecasts.get_spot_forecast(service.get_spot(spot_id))


@blueprint.get("/forecast")
@cache_publicly
@blueprint.response(200, RegionForecastSchema)
def get_region_forecast() -> forecasts.RegionForecast:
    """Return every spot's forecast. Index N of each array is N hours after `startTime`."""
    return forecasts.get_region_forecast()
