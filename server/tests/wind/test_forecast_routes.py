from datetime import timedelta
from random import Random

from sqlalchemy import select

from refolo.extensions import db
from refolo.wind.forecasts import FORECAST_HOUR_COUNT, HOUR
from refolo.wind.models import ForecastPoint
from refolo.wind.tasks import prune_forecasts
from tests.support.factories import SpotFactory, WindReadingFactory
from tests.wind.factories import CURRENT_HOUR, ForecastPointFactory

MAX_WIND_TAB_BYTES = 20_000


def test_spot_forecast_spans_the_current_hour_and_three_days(client, spot):
    for hour_count in (-1, 0, 72, 73):
        ForecastPointFactory(spot_id=spot.id, time=CURRENT_HOUR + hour_count * HOUR)

    items = client.get(f"/spots/{spot.id}/forecast").json["items"]

    assert [item["time"] for item in items] == ["2026-06-01T10:00:00Z", "2026-06-04T10:00:00Z"]


def test_spot_forecast_names_its_newest_run(client, spot):
    ForecastPointFactory(spot_id=spot.id, issued_at=CURRENT_HOUR - 4 * HOUR)
    ForecastPointFactory(
        spot_id=spot.id, time=CURRENT_HOUR + 60 * HOUR, issued_at=CURRENT_HOUR - 10 * HOUR
    )

    assert client.get(f"/spots/{spot.id}/forecast").json["issuedAt"] == "2026-06-01T06:00:00Z"


def test_spot_without_forecast_has_no_issue_time(client, spot):
    assert client.get(f"/spots/{spot.id}/forecast").json == {"issuedAt": None, "items": []}


def test_region_forecast_is_indexed_by_hour_with_null_gaps(client, spot):
    ForecastPointFactory(spot_id=spot.id, speed_kn=0)
    ForecastPointFactory(spot_id=spot.id, time=CURRENT_HOUR + 2 * HOUR, speed_kn=17.26)

    forecast = client.get("/forecast").json

    assert forecast["startTime"] == "2026-06-01T10:00:00Z"
    assert forecast["items"][0]["speedKn"][:4] == [0, None, 17.3, None]


def test_region_forecast_runs_one_query(client, executed_statements):
    ForecastPointFactory.create_batch(5)
    executed_statements.clear()

    items = client.get("/forecast").json["items"]

    assert (len(items), len(executed_statements)) == (5, 1)


def test_wind_tab_downloads_under_20_kb_at_40_spots(client):
    # Random values compress worse than any real forecast.
    random = Random(1)
    for spot in SpotFactory.create_batch(40, sports=["kitesurf", "windsurf"]):
        WindReadingFactory(spot_id=spot.id, speed_kn=round(random.uniform(0, 40), 1))
        db.session.add_all(
            ForecastPointFactory.build(
                spot_id=spot.id,
                time=CURRENT_HOUR + index * HOUR,
                speed_kn=random.uniform(0, 40),
                gust_kn=random.uniform(0, 55),
                dir_deg=random.randrange(360),
            )
            for index in range(FORECAST_HOUR_COUNT)
        )
    db.session.commit()

    paths = ["/region", "/spots", "/forecast"]
    responses = [client.get(path, headers={"Accept-Encoding": "gzip"}) for path in paths]

    assert [response.status_code for response in responses] == [200, 200, 200]
    assert sum(len(response.data) for response in responses) < MAX_WIND_TAB_BYTES


def test_pruning_deletes_only_long_past_points(spot):
    ForecastPointFactory(spot_id=spot.id, time=CURRENT_HOUR - timedelta(days=3))
    ForecastPointFactory(spot_id=spot.id, time=CURRENT_HOUR)

    prune_forecasts()

    assert db.session.scalars(select(ForecastPoint.time)).all() == [CURRENT_HOUR]
