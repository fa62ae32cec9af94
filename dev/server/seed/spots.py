"""The sites of the Strait of Messina."""

from slugify import slugify

from refolo.extensions import db
from refolo.wind.models import Spot, SpotKind

SICILY_AREA_CODES = ["IT018", "Sici-A", "Sici-I"]
CALABRIA_AREA_CODES = ["IT001", "Cala-4"]

STATIONS = [
    ("Ganzirri", 38.2576, 15.6152),
    ("Scaletta Zanclea", 38.0475, 15.4682),
    ("Punta Pezzo", 38.2312, 15.6355),
    ("Capo dell'Armi", 37.9534, 15.6796),
]
SPOTS = [
    ("Capo Peloro", 38.2656, 15.6518, ["kitesurf", "windsurf"]),
    ("Grotte", 38.2388, 15.5765, ["windsurf"]),
    ("Tremestieri", 38.1308, 15.5234, ["windsurf"]),
    ("Gallico", 38.1666, 15.6430, ["kitesurf", "wingfoil"]),
    ("Punta Pellaro", 38.0190, 15.6345, ["kitesurf", "wingfoil", "windsurf"]),
]
PORTS = [
    ("Messina", 38.1963, 15.5635, SICILY_AREA_CODES),
    ("Bagnara Calabra", 38.300, 15.815, CALABRIA_AREA_CODES),
    ("Scilla", 38.256, 15.717, CALABRIA_AREA_CODES),
    ("Villa San Giovanni", 38.2199, 15.6332, CALABRIA_AREA_CODES),
    ("Reggio Calabria", 38.1217, 15.6489, CALABRIA_AREA_CODES),
]
SOURCE_SPOT_ID_BY_SPOT_ID = {"grotte": "ganzirri", "villa-san-giovanni": "punta-pezzo"}


def add_spot(name: str, lat: float, lon: float, kind: SpotKind, **attributes: object) -> None:
    spot_id = slugify(name)
    source_spot_id = SOURCE_SPOT_ID_BY_SPOT_ID.get(spot_id)
    spot = Spot(id=spot_id, name=name, lat=lat, lon=lon, kind=kind, **attributes)
    spot.source_spot_id = source_spot_id
    db.session.add(spot)
    db.session.flush()


def seed_spots() -> None:
    for name, lat, lon in STATIONS:
        add_spot(name, lat, lon, SpotKind.STATION)
    for name, lat, lon, sports in SPOTS:
        add_spot(name, lat, lon, SpotKind.SPOT, sports=sports)
    for name, lat, lon, area_codes in PORTS:
        add_spot(
            name,
            lat,
            lon,
            SpotKind.PORT,
            sports=["sailing"],
            tide_datum="LAT",
            warning_area_codes=area_codes,
        )
