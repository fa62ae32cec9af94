"""Recognises English and Italian column headers and JSON keys."""

import re
from enum import StrEnum
from functools import lru_cache
from typing import NamedTuple

from slugify import slugify

from refolo.ingestion.options import DataKind
from refolo.ingestion.tables.units import METRES_PER_UNIT, UNIT_BY_SPELLING


class Column(StrEnum):
    SPOT = "port or spot"
    DATE = "date"
    TIME = "time"
    ISSUED_AT = "issuedAt"
    EVENT = "type"
    HEIGHT = "height"
    SPEED = "speed"
    GUST = "gust"
    DIRECTION = "direction"
    TEMPERATURE = "temperature"
    PRESSURE = "pressure"
    WAVE_HEIGHT = "wave height"


class Header(NamedTuple):
    text: str
    column: Column
    unit: str | None
    # The kind of data that this header implies for a table of speeds.
    implied_kind: DataKind | None


CURRENTS, FORECASTS = DataKind.CURRENTS, DataKind.FORECASTS
# "velocit" is "Velocità" from a Windows-1252 file, whose accented letter does not decode.
HEADER_NAMES: list[tuple[Column, DataKind | None, str]] = [
    (Column.SPOT, None, "location localita station stazione"),
    (Column.SPOT, CURRENTS, "port portid porto"),
    (Column.SPOT, FORECASTS, "spot spotid"),
    (Column.DATE, None, "date data dataestremale"),
    (Column.TIME, None, "time ora orario datetime dateandtime dataora dataeora timestamp"),
    (Column.ISSUED_AT, FORECASTS, "issuedat issued emissione"),
    (Column.EVENT, CURRENTS, "type tipo tipoestremale event evento fase highlow hl"),
    (Column.HEIGHT, None, "height tideheight level waterlevel prediction pred"),
    (Column.HEIGHT, None, "altezza altezzamarea livello valore"),
    (Column.SPEED, None, "speed velocity velocita velocit intensita"),
    (Column.SPEED, CURRENTS, "current currentspeed rate corrente velocitacorrente"),
    (Column.SPEED, FORECASTS, "wind windspeed vento velocitavento"),
    (Column.GUST, FORECASTS, "gust gusts windgust raffica raffiche"),
    (Column.DIRECTION, None, "dir direction direzione"),
    (Column.DIRECTION, CURRENTS, "set currentdirection direzionecorrente"),
    (Column.DIRECTION, FORECASTS, "winddir winddirection direzionevento"),
    (Column.TEMPERATURE, FORECASTS, "airtemp temp temperature airtemperature temperatura"),
    (Column.PRESSURE, FORECASTS, "pressure pressione"),
    (Column.WAVE_HEIGHT, FORECASTS, "waveheight waves onda onde altezzaonda altezzaonde"),
]
MEANING_BY_NAME = {
    name: (column, kind) for column, kind, names in HEADER_NAMES for name in names.split()
}
BRACKETS_PATTERN = re.compile(r"[(\[]([^()\[\]]*)[)\]]")


def normalize_name(text: str) -> str:
    """Reduce `text` to lower-case ASCII letters and digits: "Velocità_KN" gives "velocitakn"."""
    return slugify(text.replace("°", ""), separator="")


def find_unit(text: str) -> str | None:
    """Return the unit that `text` is or starts with, as in "km/h" and "m above LAT"."""
    first_word = text.strip().partition(" ")[0]
    return UNIT_BY_SPELLING.get(normalize_name(first_word))


@lru_cache(maxsize=1024)
def parse_header(text: str) -> Header | None:
    """Read "Height (m)", "heightM" or "Metres". Return None for a column that is not imported."""
    name = normalize_name(BRACKETS_PATTERN.sub("", text))
    bracket_unit = next(filter(None, map(find_unit, BRACKETS_PATTERN.findall(text))), None)
    if UNIT_BY_SPELLING.get(name) in METRES_PER_UNIT:
        return Header(text, Column.HEIGHT, UNIT_BY_SPELLING[name], None)

    for suffix, unit in [("", bracket_unit), *UNIT_BY_SPELLING.items()]:
        if meaning := MEANING_BY_NAME.get(name.removesuffix(suffix)):
            column, implied_kind = meaning
            return Header(text, column, unit, implied_kind)
    return None
