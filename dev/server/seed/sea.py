"""Simulated forecasts, tides, currents and a warning, delivered through the import service."""

import json
import math
from collections.abc import Iterator
from datetime import datetime, timedelta
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Any

from sqlalchemy import select

from dev.server.sea_model import MODEL_BY_PORT_ID, simulate_current, simulate_tides
from dev.server.weather_model import simulate_wind
from refolo.context import get_config
from refolo.extensions import db
from refolo.ingestion.models import ImportSource, ImportStatus
from refolo.ingestion.service import import_file
from refolo.wind.forecasts import get_current_hour
from refolo.wind.models import Spot, SpotKind

FORECAST_DURATION = timedelta(days=4)
TABLE_DURATION = timedelta(days=22)
WARNING_PORT_IDS = {"messina", "villa-san-giovanni", "reggio-calabria"}

Record = dict[str, Any]


def seed_sea() -> None:
    """Import data around the current time. A repeated call replaces the earlier data."""
    hour = get_current_hour()
    start = hour - timedelta(days=2)
    spot_ids = db.session.scalars(select(Spot.id)).all()
    # Staff may have deleted a seeded port, or changed its kind.
    stored_port_ids = db.session.scalars(select(Spot.id).filter_by(kind=SpotKind.PORT))
    port_ids = sorted(MODEL_BY_PORT_ID.keys() & set(stored_port_ids))

    forecasts = [
        build_forecast_point(spot_id, time)
        for spot_id in spot_ids
        for time in generate_hours(hour - timedelta(days=1), hour + FORECAST_DURATION)
    ]
    import_document("forecast.json", {"issuedAt": hour, "forecasts": forecasts})
    import_document("tides.json", {"tides": build_tides(port_ids, start, hour + TABLE_DURATION)})
    currents = build_currents(port_ids, start, hour + TABLE_DURATION)
    import_document("currents.json", {"currents": currents})
    import_document("warnings.json", {"warnings": [build_warning(port_ids, hour)]})


def import_document(file_name: str, document: Record) -> None:
    with TemporaryDirectory() as directory:
        path = Path(directory) / file_name
        path.write_text(json.dumps(document, default=datetime.isoformat))
        log = import_file(path, file_name, ImportSource.CLI)
    if log.status is ImportStatus.REFUSED:
        raise RuntimeError(f"The simulated file {file_name} was refused: {log.message}")


def generate_hours(start: datetime, end: datetime) -> Iterator[datetime]:
    for hour_count in range((end - start) // timedelta(hours=1) + 1):
        yield start + timedelta(hours=hour_count)


def build_forecast_point(spot_id: str, time: datetime) -> Record:
    speed_kn, gust_kn, dir_deg = simulate_wind(spot_id, time)
    local_time = time.astimezone(get_config().region.time_zone)
    seasonal_temp_c = 20 - 7 * math.cos(math.tau * (local_time.timetuple().tm_yday - 30) / 365)
    return {
        "spotId": spot_id,
        "time": time,
        "speedKn": speed_kn,
        "gustKn": gust_kn,
        "dirDeg": dir_deg,
        "airTempC": seasonal_temp_c + 2.5 * math.cos(math.tau * (local_time.hour - 14) / 24),
        "pressureHpa": 1015 + 6 * math.sin(time.timestamp() / timedelta(days=1).total_seconds()),
        "waveHeightM": 0.1 + 0.0025 * speed_kn**2,
    }


def build_tides(port_ids: list[str], start: datetime, end: datetime) -> list[Record]:
    return [
        {"portId": port_id, "time": time, "type": "high" if is_high else "low", "heightM": height_m}
        for port_id in port_ids
        for time, is_high, height_m in simulate_tides(port_id, start, end)
    ]


def build_currents(port_ids: list[str], start: datetime, end: datetime) -> list[Record]:
    records = []
    for port_id in port_ids:
        for time in generate_hours(start, end):
            speed_kn, dir_deg = simulate_current(port_id, time)
            records.append(
                {"portId": port_id, "time": time, "speedKn": speed_kn, "dirDeg": dir_deg}
            )
    return records


def build_warning(port_ids: list[str], hour: datetime) -> Record:
    return {
        "id": "simulated-strong-wind",
        "area": "Stretto di Messina",
        "portIds": sorted(WARNING_PORT_IDS.intersection(port_ids)),
        "level": "yellow",
        "headline": "Strong wind",
        "headlineIt": "Vento forte",
        "text": (
            "Gusts of 30 to 35 knots are expected in the narrows, with short, steep seas where "
            "the wind meets the current.\n\nSmall craft should stay close to shelter."
        ),
        "textIt": (
            "Previste raffiche da 30 a 35 nodi nella parte più stretta, con onde corte e ripide "
            "dove il vento incontra la corrente.\n\nLe piccole imbarcazioni restino vicine a un "
            "ridosso."
        ),
        "validFrom": hour - timedelta(hours=3),
        "validTo": hour + timedelta(hours=16),
    }
