"""The inputs of a parser other than the file."""

from collections.abc import Sequence
from datetime import datetime

from slugify import slugify

from refolo.ingestion.errors import RefusedFileError
from refolo.ingestion.options import (
    DataKind,
    DateOrder,
    ImportOptions,
    Unit,
    parse_choice,
    parse_time_zone,
)
from refolo.wind.models import Spot, SpotKind


class ImportContext:
    """Validated options, the region's spots and the time of the import."""

    def __init__(self, options: ImportOptions, spots: Sequence[Spot], now: datetime) -> None:
        self.now = now
        self.spots = spots
        self.ports = [spot for spot in spots if spot.kind is SpotKind.PORT]
        self.spot_by_id = {spot.id: spot for spot in spots}
        # A port wins over a spot or station of the same name.
        self.spot_by_slug = {slugify(spot.name): spot for spot in [*spots, *self.ports]}

        self.default_spot = self.get_spot(options.port_id) if options.port_id else None
        self.time_zone = parse_time_zone(options.time_zone)
        self.unit = parse_choice(Unit, "unit", options.unit)
        self.kind = parse_choice(DataKind, "kind", options.kind)
        self.date_order = parse_choice(DateOrder, "date-order", options.date_order)
        self.flood_direction = options.flood_direction
        if self.flood_direction is not None and not 0 <= self.flood_direction <= 360:
            message = f"The flood-direction option {self.flood_direction} is not from 0 to 360."
            raise RefusedFileError(message)

    def find_spot(self, id_or_name: str) -> Spot | None:
        return self.spot_by_id.get(id_or_name) or self.spot_by_slug.get(slugify(id_or_name))

    def get_spot(self, id_or_name: str) -> Spot:
        spot = self.find_spot(id_or_name)
        if spot is None:
            raise RefusedFileError(f"No port or spot has the id or name {id_or_name!r}.")
        return spot
