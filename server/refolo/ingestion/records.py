"""What the parsers produce. Times are aware, speeds in knots and heights in metres."""

from dataclasses import dataclass, field
from datetime import datetime
from typing import NamedTuple

from refolo.sea.models import TideType, WarningLevel


class TideRecord(NamedTuple):
    port_id: str
    time: datetime
    type: TideType
    height_m: float


class CurrentRecord(NamedTuple):
    port_id: str
    time: datetime
    speed_kn: float
    dir_deg: int | None


class ReadingRecord(NamedTuple):
    spot_id: str
    time: datetime
    speed_kn: float
    gust_kn: float | None
    dir_deg: int | None


class ForecastRecord(NamedTuple):
    spot_id: str
    time: datetime
    # None when the file does not state it.
    issued_at: datetime | None
    speed_kn: float
    gust_kn: float | None
    dir_deg: int
    air_temp_c: float | None
    pressure_hpa: float | None
    wave_height_m: float | None


@dataclass(frozen=True)
class WarningRecord:
    area: str
    level: WarningLevel
    headline_en: str | None
    headline_it: str | None
    text_en: str | None
    text_it: str | None
    valid_from: datetime
    valid_to: datetime
    port_ids: list[str]


class MessageKey(NamedTuple):
    sender: str
    identifier: str


@dataclass(frozen=True)
class CapMessage:
    key: MessageKey
    sent_at: datetime
    withdrawn_keys: list[MessageKey]
    # A bulletin replaces every earlier message of its sender.
    is_bulletin: bool
    warnings: list[WarningRecord]


@dataclass
class ParsedFile:
    tides: list[TideRecord] = field(default_factory=list)
    currents: list[CurrentRecord] = field(default_factory=list)
    readings: list[ReadingRecord] = field(default_factory=list)
    forecasts: list[ForecastRecord] = field(default_factory=list)
    warning_by_id: dict[str, WarningRecord] = field(default_factory=dict)
    cap_messages: list[CapMessage] = field(default_factory=list)
    # The spots that a GRIB file has no values for.
    uncovered_spot_count: int = 0
    # The columns of a CSV table whose header is not recognised.
    ignored_column_count: int = 0
    # The time at which the warnings were current, even if there are none.
    warnings_issued_at: datetime | None = None
