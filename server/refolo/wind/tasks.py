from datetime import timedelta

from refolo.jobs import schedule_job
from refolo.wind import forecasts


@schedule_job("wind.prune_forecasts", timedelta(hours=6))
def prune_forecasts() -> None:
    forecasts.delete_past_forecast_points()
