"""Builds current points from rows."""

from collections.abc import Sequence
from typing import NamedTuple

from refolo.ingestion.errors import RefusedFileError, locate_refusal
from refolo.ingestion.records import CurrentRecord
from refolo.ingestion.tables.headers import Column, normalize_name
from refolo.ingestion.tables.rows import Row
from refolo.ingestion.tables.series import group_into_series
from refolo.ingestion.tables.units import CURRENT_SPEED
from refolo.wind.compass import normalize_direction

FLOOD, SLACK, EBB = 1, 0, -1
SIGN_BY_EVENT_NAME = {
    **dict.fromkeys(["flood", "maxflood", "montante", "maxmontante"], FLOOD),
    **dict.fromkeys(["slack", "slackwater", "stanca"], SLACK),
    **dict.fromkeys(["ebb", "maxebb", "scendente", "maxscendente"], EBB),
}


class Flow(NamedTuple):
    is_flood: bool
    direction: int


def build_currents(rows: Sequence[Row]) -> list[CurrentRecord]:
    records = []
    for series in group_into_series(rows, Row.get_port):
        previous_flow = None
        for time, row in series.row_by_time.items():
            with locate_refusal(row.location):
                speed_kn = get_signed_speed(row)
                direction = get_flow_direction(row, speed_kn) if speed_kn else None
                if direction is not None:
                    flow = Flow(speed_kn > 0, direction)
                    check_reversal(previous_flow, flow)
                    previous_flow = flow
            records.append(CurrentRecord(series.spot_id, time, abs(speed_kn), direction))
    return records


def check_reversal(previous_flow: Flow | None, flow: Flow) -> None:
    """Refuse a table whose direction column gives the flood's axis for the ebb too."""
    if previous_flow == Flow(not flow.is_flood, flow.direction):
        raise RefusedFileError(
            f"the flood and the ebb both flow to {flow.direction}°. Give each row the direction "
            "that it flows to, or remove the column and set the flood-direction option."
        )


def get_signed_speed(row: Row) -> float:
    """Return knots, negative on the ebb. An event column gives the sign of an unsigned speed."""
    event_text = row.find_text(Column.EVENT)
    if event_text is None:
        return row.get_value(Column.SPEED, CURRENT_SPEED)

    sign = SIGN_BY_EVENT_NAME.get(normalize_name(event_text))
    if sign is None:
        raise RefusedFileError(f"the event {event_text!r} is not flood, ebb or slack.")
    if sign == SLACK:
        return 0.0
    speed_kn = row.get_value(Column.SPEED, CURRENT_SPEED)
    if sign == FLOOD and speed_kn < 0:
        raise RefusedFileError(f"the event {event_text!r} contradicts the negative speed.")
    return sign * abs(speed_kn)


def get_flow_direction(row: Row, signed_speed_kn: float) -> int:
    direction = row.find_direction()
    if direction is not None:
        return direction

    flood_direction = row.context.flood_direction
    if flood_direction is None:
        raise RefusedFileError(
            "the direction is missing. Set the flood-direction option to the degrees that a "
            "positive or flood current flows to."
        )
    return normalize_direction(flood_direction + (0 if signed_speed_kn > 0 else 180))
