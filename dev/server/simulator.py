"""Keeps the development data current."""

import time
from collections.abc import Callable
from itertools import cycle

import click
import requests
from flask.cli import with_appcontext
from sqlalchemy.exc import OperationalError

from dev.server.environment import API_PORT
from dev.server.seed.sea import seed_sea
from dev.server.seed.wind import SIMULATED_SPOT_IDS, get_station_id, get_station_key
from dev.server.weather_model import simulate_wind
from refolo.clock import get_current_time
from refolo.extensions import db
from refolo.wind.forecasts import get_current_hour
from refolo.wind.units import KNOTS_PER_MPH

API_URL = f"http://127.0.0.1:{API_PORT}"
UPLOAD_INTERVAL_SECONDS = 20
REQUEST_TIMEOUT_SECONDS = 10

Uploader = Callable[[str], requests.Response]


def build_console_parameters(spot_id: str) -> dict[str, str]:
    now = get_current_time()
    speed_kn, gust_kn, dir_deg = simulate_wind(spot_id, now)
    return {
        "dateutc": f"{now:%Y-%m-%d %H:%M:%S}",
        "windspeedmph": f"{speed_kn / KNOTS_PER_MPH:.2f}",
        "windgustmph": f"{gust_kn / KNOTS_PER_MPH:.2f}",
        "winddir": str(dir_deg),
    }


def upload_wunderground(spot_id: str) -> requests.Response:
    credentials = {"ID": get_station_id(spot_id), "PASSWORD": get_station_key(spot_id)}
    return requests.get(
        f"{API_URL}/weatherstation/updateweatherstation.php",
        params={"action": "updateraw", **credentials, **build_console_parameters(spot_id)},
        timeout=REQUEST_TIMEOUT_SECONDS,
    )


def upload_ecowitt(spot_id: str) -> requests.Response:
    return requests.post(
        f"{API_URL}/data/report/{get_station_key(spot_id)}/",
        data=build_console_parameters(spot_id),
        timeout=REQUEST_TIMEOUT_SECONDS,
    )


def upload_json(spot_id: str) -> requests.Response:
    now = get_current_time()
    speed_kn, gust_kn, dir_deg = simulate_wind(spot_id, now)
    reading = {"time": now.isoformat(), "speedKn": speed_kn, "gustKn": gust_kn, "dirDeg": dir_deg}
    return requests.post(
        f"{API_URL}/stations/readings",
        json={"readings": [reading]},
        headers={"Authorization": f"Bearer {get_station_key(spot_id)}"},
        timeout=REQUEST_TIMEOUT_SECONDS,
    )


UPLOADER_BY_SPOT_ID: dict[str, Uploader] = dict(
    zip(SIMULATED_SPOT_IDS, cycle([upload_wunderground, upload_ecowitt, upload_json]))
)


def upload_all_stations() -> None:
    for spot_id, upload_reading in UPLOADER_BY_SPOT_ID.items():
        try:
            response = upload_reading(spot_id)
        except requests.RequestException:
            click.echo(f"{API_URL} is unreachable. Retrying in {UPLOAD_INTERVAL_SECONDS} s.")
            return
        if not response.ok:
            click.echo(f"The upload for {spot_id} answered {response.status_code}.")


def refresh_sea_data() -> None:
    try:
        seed_sea()
        db.session.commit()
    except OperationalError:
        db.session.rollback()
        click.echo("The database is unreachable. Forecasts and tides were not refreshed.")


@click.command("simulate")
@with_appcontext
def run_simulator() -> None:
    """Upload simulated readings, and refresh forecasts and tides hourly, until interrupted."""
    refreshed_hour = get_current_hour()
    while True:
        time.sleep(UPLOAD_INTERVAL_SECONDS)
        upload_all_stations()
        # The clock decides, since the rounds stop while the computer is suspended.
        if get_current_hour() != refreshed_hour:
            refreshed_hour = get_current_hour()
            refresh_sea_data()
