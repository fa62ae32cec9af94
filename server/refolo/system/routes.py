from typing import Any

from refolo.api.blueprint import ApiBlueprint
from refolo.api.public_cache import cache_publicly
from refolo.clock import get_region_date
from refolo.context import get_config, get_services
from refolo.system import service
from refolo.system.schemas import HealthSchema, RegionSchema
from refolo.system.utc_offsets import list_utc_offsets

blueprint = ApiBlueprint("system", __name__)
BLUEPRINTS = [blueprint]


@blueprint.get("/health")
@blueprint.response(200, HealthSchema)
def get_health() -> dict[str, str]:
    """Answer 200 when the database is reachable, and 503 when it is not."""
    service.check_database_connection()
    return {"status": "ok"}


@blueprint.get("/region")
@cache_publicly
@blueprint.response(200, RegionSchema)
def get_region() -> dict[str, Any]:
    """Describe the region that this server covers, and its publisher."""
    config = get_config()
    return {
        "name": config.region.name,
        "time_zone": config.region.time_zone.key,
        "utc_offsets": list_utc_offsets(config.region.time_zone, get_region_date().year),
        "bounds": config.region,
        "publisher": config.publisher,
        "public_url": config.public_url,
        "is_push_available": get_services().push_sender is not None,
    }
