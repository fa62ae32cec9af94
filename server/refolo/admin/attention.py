"""The checks behind the dashboard. Each one lists the problems that it finds."""

from collections import defaultdict
from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import exists, func, select
from sqlalchemy.orm import aliased

from refolo.admin.formatting import format_age, format_count, format_date
from refolo.admin.moderation_items import count_queue_items
from refolo.clock import get_current_time
from refolo.context import get_config
from refolo.extensions import db
from refolo.ingestion.models import ImportLog, ImportStatus
from refolo.jobs import INTERVAL_BY_JOB_NAME
from refolo.sea.models import CurrentInfo, PortSeriesModel, TideEvent
from refolo.system.models import JobRun
from refolo.wind.models import ForecastPoint, Spot, SpotKind, Station
from refolo.wind.readings import MAX_READING_AGE, build_latest_readings_query

# The age at which the app labels a forecast as outdated.
MAX_FORECAST_AGE = timedelta(hours=6)
MIN_TABLE_COVERAGE = timedelta(days=14)
REFUSED_IMPORT_WINDOW = timedelta(days=7)
# A job has stopped once it has missed two runs by this margin.
JOB_DELAY_MARGIN = timedelta(minutes=5)


@dataclass(frozen=True)
class Check:
    icon: str
    problem_title: str
    success_title: str
    list_problems: Callable[[], list[str]]
    advice: str = ""
    link_label: str | None = None
    link_endpoint: str | None = None


def get_reading_time_by_spot_id() -> dict[str, datetime]:
    return {row.spot_id: row.time for row in db.session.execute(build_latest_readings_query())}


def is_station_silent(reading_time: datetime | None) -> bool:
    return reading_time is None or get_current_time() - reading_time > MAX_READING_AGE


def list_queue_problems() -> list[str]:
    item_count = count_queue_items()
    return [f"{format_count(item_count, 'item')} waiting for a decision"] if item_count else []


def list_silent_stations() -> list[str]:
    has_station = exists().where(Station.spot_id == Spot.id, Station.revoked_at.is_(None))
    time_by_spot_id = get_reading_time_by_spot_id()
    problems = []
    for spot in db.session.scalars(select(Spot).where(has_station).order_by(Spot.name)):
        time = time_by_spot_id.get(spot.id)
        if is_station_silent(time):
            state = f"last reading {format_age(time)}" if time else "no reading yet"
            problems.append(f"{spot.name}: {state}")
    return problems


def list_forecast_problems() -> list[str]:
    issued_at = db.session.scalar(select(func.max(ForecastPoint.issued_at)))
    if issued_at is None:
        return ["No forecast has been imported"]
    if get_current_time() - issued_at > MAX_FORECAST_AGE:
        return [f"The newest forecast was issued {format_age(issued_at)}"]
    return []


def list_port_end_times(model: type[PortSeriesModel]) -> list[tuple[str, datetime | None]]:
    end_time = select(func.max(model.time)).where(model.port_id == Spot.id).scalar_subquery()
    query = select(Spot.name, end_time).where(Spot.kind == SpotKind.PORT).order_by(Spot.name)
    return [(port_name, time) for port_name, time in db.session.execute(query)]


def list_ending_tables() -> list[str]:
    """Every port needs a tide table. A current table is optional until one is imported."""
    now = get_current_time()
    port_names_by_problem = defaultdict(list)
    for model, table_name in ((TideEvent, "Tides"), (CurrentInfo, "Currents")):
        for port_name, end_time in list_port_end_times(model):
            if end_time is None and model is TideEvent:
                port_names_by_problem["No tide table"].append(port_name)
            elif end_time is not None and end_time < now + MIN_TABLE_COVERAGE:
                verb = "ended" if end_time < now else "end"
                end_date = end_time.astimezone(get_config().region.time_zone).date()
                problem = f"{table_name} {verb} on {format_date(end_date)}"
                port_names_by_problem[problem].append(port_name)
    return [f"{problem}: {', '.join(names)}" for problem, names in port_names_by_problem.items()]


def list_refused_imports() -> list[str]:
    """List recent refusals, except those of a file that has been tried again since."""
    later_log = aliased(ImportLog)
    logs = db.session.scalars(
        select(ImportLog)
        .where(
            ImportLog.status == ImportStatus.REFUSED,
            ImportLog.created_at > get_current_time() - REFUSED_IMPORT_WINDOW,
            ~exists().where(
                later_log.file_name == ImportLog.file_name,
                later_log.created_at > ImportLog.created_at,
            ),
        )
        .order_by(ImportLog.created_at.desc())
    )
    return [f"{log.file_name}, {format_age(log.created_at)}" for log in logs]


def list_stopped_jobs() -> list[str]:
    now = get_current_time()
    time_by_name = {run.name: run.succeeded_at for run in db.session.scalars(select(JobRun))}
    if not time_by_name:
        return ["No background job has ever run, so wind alerts aren’t being sent"]
    # A job that never ran is measured from the oldest recorded run, which spares a new server.
    oldest_run_time = min(time_by_name.values())
    problems = []
    for name, interval in sorted(INTERVAL_BY_JOB_NAME.items(), key=lambda entry: entry[1]):
        run_time = time_by_name.get(name)
        if now - (run_time or oldest_run_time) > 2 * interval + JOB_DELAY_MARGIN:
            label = name.partition(".")[2].replace("_", " ").capitalize()
            state = f"last ran {format_age(run_time)}" if run_time else "has never run"
            problems.append(f"{label}: {state}")
    return problems


CHECKS = [
    Check(
        "moderation",
        "Members have reported content",
        "No open reports",
        list_queue_problems,
        link_label="Review",
        link_endpoint="admin_moderation.index_view",
    ),
    Check(
        "stations",
        "Silent stations",
        "No silent stations",
        list_silent_stations,
        "Ask the owner to check the station’s power and internet connection.",
        "See stations",
        "admin_stations.index_view",
    ),
    Check(
        "forecast",
        "The forecast is old",
        "The forecast is recent",
        list_forecast_problems,
        "The app marks a forecast as outdated after 6 hours.",
        "Upload a forecast",
        "admin_imports.create_view",
    ),
    Check(
        "tides",
        "Tide and current tables are running out",
        "Tide tables cover the next two weeks",
        list_ending_tables,
        link_label="Upload a table",
        link_endpoint="admin_imports.create_view",
    ),
    Check(
        "imports",
        "Refused data files",
        "No data files refused this week",
        list_refused_imports,
        link_label="See why",
        link_endpoint="admin_imports.index_view",
    ),
    Check(
        "clock",
        "Background jobs have stopped",
        "Background jobs are running",
        list_stopped_jobs,
        "Tell the person who runs the server.",
    ),
]
