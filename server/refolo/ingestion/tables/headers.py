"""Recognises English and Italian column headers and JSON keys."""

import re
from enum import StrEnum
from functools import lru_cache
from typing import NamedTuple

from slugify import slugify

from refolo.ingestion.options import DataKind, parse_utc_offset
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
    # For a date or time column, a UTC offset such as "UTC+1".
    unit: str | None
    # The kind of data that this header implies for a table of speeds.
    implied_kind: DataKind | None


CURRENTS, FORECASTS = DataKind.CURRENTS, DataKind.FORECASTS
HEADER_NAMES: list[tuple[Column, DataKind | None, str]] = [
    (Column.SPOT, None, "location place localita luogo station stazione"),
    (Column.SPOT, CURRENTS, "port portid porto"),
    (Column.SPOT, FORECASTS, "spot spotid"),
    (Column.DATE, None, "date data dataestremale"),
    (Column.TIME, None, "time ora orario datetime dateandtime dataora dataeora timestamp"),
    (Column.ISSUED_AT, FORECASTS, "issuedat issued emissione"),
    (Column.EVENT, CURRENTS, "type tipo tipoestremale event evento fase highlow hl"),
    (Column.EVENT, None, "tide marea altabassa ambm"),
    (Column.HEIGHT, None, "height tideheight level waterlevel prediction pred"),
    (Column.HEIGHT, None, "altezza altezzamarea livello valore"),
    (Column.SPEED, None, "speed velocity velocita intensita"),
    (Column.SPEED, CURRENTS, "current currentspeed currentvelocity rate"),
    (Column.SPEED, CURRENTS, "corrente velocitacorrente intensitacorrente"),
    (Column.SPEED, FORECASTS, "wind windspeed vento velocitavento intensitavento"),
    (Column.GUST, FORECASTS, "gust gusts gustspeed windgust windgusts maxgust"),
    (Column.GUST, FORECASTS, "raffica raffiche rafficamax raffichemax raffichevento"),
    (Column.DIRECTION, None, "dir direction direzione"),
    (Column.DIRECTION, CURRENTS, "set currentdirection direzionecorrente"),
    (Column.DIRECTION, FORECASTS, "winddir winddirection direzionevento"),
    (Column.TEMPERATURE, FORECASTS, "airtemp temp temperature airtemperature"),
    (Column.TEMPERATURE, FORECASTS, "temperatura temperaturaaria temparia"),
    (Column.PRESSURE, FORECASTS, "pressure airpressure pressione pressioneatmosferica"),
    (Column.WAVE_HEIGHT, FORECASTS, "waveheight waves onda onde altezzaonda altezzaonde"),
]
MEANING_BY_NAME = {
    name: (column, kind) for column, kind, names in HEADER_NAMES for name in names.split()
}
# Words that leave a header's meaning unchanged: "Velocità media del vento", "wind_speed_10m".
FILLER_WORD_PATTERN = re.compile(
    r"\b(of|in|di|del|dell|della|delle|local|locale|mean|average|media|medio|predicted|prevista"
    r"|significant|significativa|10 ?m|2 ?m)\b"
)
BRACKETS_PATTERN = re.compile(r"[(\[]([^()\[\]]*)[)\]]")


def normalize_name(text: str) -> str:
    """Reduce `text` to lower-case ASCII letters and digits: "Velocità_KN" gives "velocitakn"."""
    return slugify(text.replace("°", ""), separator="")


def find_unit(text: str) -> str | None:
    """Return the UTC offset that `text` is, or the unit that it starts with: "m above LAT"."""
    offset_text = text.replace(" ", "")
    if parse_utc_offset(offset_text):
        return offset_text
    unit = UNIT_BY_SPELLING.get(normalize_name(text.strip().partition(" ")[0]))
    # The rest of "UTC +1 in winter" changes the offset.
    return None if unit == "UTC" else unit


def extract_column_name(text: str) -> str:
    """Return the normalised `text` without its brackets and filler words."""
    # The accented letter of "Velocità" or "Località" in a Windows-1252 file does not decode.
    name = BRACKETS_PATTERN.sub("", text).lower().replace("it\ufffd", "ita").replace("’", " ")
    words = slugify(name.replace("°", ""), separator=" ")
    return FILLER_WORD_PATTERN.sub("", words).replace(" ", "")


@lru_cache(maxsize=1024)
def parse_header(text: str) -> Header | None:
    """Read "Height (m)", "heightM" or "Metres". Return None for a column that is not imported."""
    name = extract_column_name(text)
    bracket_unit = next(filter(None, map(find_unit, BRACKETS_PATTERN.findall(text))), None)
    if UNIT_BY_SPELLING.get(name) in METRES_PER_UNIT:
        return Header(text, Column.HEIGHT, UNIT_BY_SPELLING[name], None)

    for suffix, unit in [("", bracket_unit), *UNIT_BY_SPELLING.items()]:
        if meaning := MEANING_BY_NAME.get(name.removesuffix(suffix)):
            column, implied_kind = meaning
            # "Tide" lists the types, and "Tide (m)" the heights.
            if column is Column.EVENT and unit in METRES_PER_UNIT:
                column = Column.HEIGHT
            return Header(text, column, unit, implied_kind)
    return None
