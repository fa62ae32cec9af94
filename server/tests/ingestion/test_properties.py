"""Property tests. The `seeded` profile in conftest.py makes them repeatable."""

import csv
import io
import json
import math
from contextlib import suppress
from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

import pytest
from hypothesis import given
from hypothesis import strategies as st

from refolo.ingestion.cap.xml_alerts import parse_cap
from refolo.ingestion.csv_files import parse_csv
from refolo.ingestion.errors import RefusedFileError
from refolo.ingestion.grib.files import parse_grib
from refolo.ingestion.json_files import parse_json
from refolo.ingestion.tables.numbers import parse_direction, parse_number
from refolo.ingestion.tables.units import WIND_SPEED
from refolo.wind.compass import CompassPoint, get_compass_point
from tests.ingestion.cap_files import build_alert, build_area, build_info
from tests.ingestion.grib_files import encode_wind
from tests.ingestion.helpers import build_context, build_port

CONTEXT = build_context(port_id="harbour", time_zone="Europe/Rome", unit="m")
DATE_FORMATS = ["%Y-%m-%d", "%d/%m/%Y", "%d.%m.%y", "%m/%d/%Y", "%d %b %Y"]
VALID_RECORDS = [
    {"portId": "harbour", "time": "2027-01-10T10:00Z", "type": "high", "heightM": 1},
    {"portId": "harbour", "time": "2027-01-10T10:00Z", "speedKn": 1, "dirDeg": 30},
    {"spotId": "harbour", "time": "2027-01-10T10:00Z", "speedKn": 1, "dirDeg": 3, "issuedAt": None},
    {
        "id": "w1",
        "area": "Strait",
        "level": "red",
        "text": "Gale.",
        "validFrom": "2027-01-10T10:00:00Z",
        "validTo": "2027-01-10T12:00:00Z",
    },
    {"alert": None},
]

cell_texts = st.text(max_size=20) | st.text("0123456789-+:./, TZe", max_size=24)
json_values = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | cell_texts,
    lambda values: st.lists(values, max_size=3) | st.dictionaries(cell_texts, values, max_size=3),
    max_leaves=5,
)


def write_csv(rows, delimiter=","):
    stream = io.StringIO()
    csv.writer(stream, delimiter=delimiter).writerows(rows)
    return stream.getvalue()


@given(
    start_time=st.datetimes(datetime(2027, 4, 1), datetime(2027, 10, 1), timezones=st.just(UTC)),  # noqa: DTZ001
    heights_cm=st.lists(st.integers(-200, 900), min_size=9, max_size=30),
    delimiter=st.sampled_from(",;\t"),
    decimal_separator=st.sampled_from(".,"),
    date_format=st.sampled_from(DATE_FORMATS),
    prefix=st.sampled_from(["", "\ufeff", "Tide table\r\n\r\n"]),
)
def test_saved_tide_table_round_trips(
    start_time, heights_cm, delimiter, decimal_separator, date_format, prefix
):
    start_time = start_time.replace(second=0, microsecond=0)
    times = [start_time + index * timedelta(minutes=372) for index in range(len(heights_cm))]
    rows = [["DATE", "time", "Type", "Height (m)"]]
    for time, height_cm in zip(times, heights_cm, strict=True):
        local_time = time.astimezone(ZoneInfo("Europe/Rome"))
        height_text = str(height_cm / 100).replace(".", decimal_separator)
        rows.append([local_time.strftime(date_format), f"{local_time:%H:%M}", "H", height_text])

    tides = parse_csv((prefix + write_csv(rows, delimiter)).encode(), CONTEXT).tides

    assert [tide.time for tide in tides] == times
    assert [round(tide.height_m * 100) for tide in tides] == heights_cm


@given(st.integers(0, 3), cell_texts)
def test_any_cell_gives_plausible_tide_or_refusal(column_index, text):
    cells = ["2027-01-11", "04:42", "H", "0.21"]
    cells[column_index] = text
    content = write_csv([["Date", "Time", "Type", "Height"], cells]).encode()

    with suppress(RefusedFileError):
        assert all(-10 <= tide.height_m <= 20 for tide in parse_csv(content, CONTEXT).tides)


@pytest.mark.parametrize("record", VALID_RECORDS)
@given(data=st.data())
def test_any_json_value_gives_one_record_or_refusal(record, data):
    changed_record = record | {data.draw(st.sampled_from(list(record))): data.draw(json_values)}

    with suppress(RefusedFileError):
        parsed_file = parse_json(json.dumps([changed_record]).encode(), CONTEXT)
        series = [*parsed_file.tides, *parsed_file.currents, *parsed_file.forecasts]
        assert len(series) + len(parsed_file.warning_by_id) == 1


@given(st.sampled_from(["onset", "expires", "severity", "language", "awareness_level"]), cell_texts)
def test_any_cap_value_gives_valid_period_or_refusal(name, text):
    with suppress(RefusedFileError):
        (message,) = parse_cap(
            build_alert(build_info(**{name: text})).encode(), CONTEXT
        ).cap_messages
        assert all(warning.valid_from < warning.valid_to for warning in message.warnings)


@given(st.integers(3, 12), st.floats(0, math.tau), st.booleans())
def test_polygon_covers_only_port_that_it_surrounds(vertex_count, rotation, is_centred):
    angles = [rotation + math.tau * index / vertex_count for index in range(vertex_count)]
    centre_lon = 15.5 if is_centred else 16.6
    polygon = " ".join(f"{38.25 + math.sin(a)},{centre_lon + math.cos(a)}" for a in angles)

    xml = build_alert(build_info(build_area(None, polygon=polygon)))
    (message,) = parse_cap(xml.encode(), CONTEXT).cap_messages

    assert bool(message.warnings[0].port_ids) == is_centred


@given(st.floats(1, 40), st.integers(0, 359), st.floats(38, 39), st.floats(15, 16))
def test_uniform_grib_wind_is_recovered_anywhere_in_grid(
    tmp_path_factory, speed, dir_deg, lat, lon
):
    path = tmp_path_factory.getbasetemp() / "uniform.grb"
    angle = math.radians(dir_deg)
    path.write_bytes(encode_wind(-speed * math.sin(angle), -speed * math.cos(angle)))

    (point,) = parse_grib(path, build_context([build_port(lat=lat, lon=lon)])).forecasts

    assert (point.speed_kn, point.dir_deg) == (
        pytest.approx(speed * 3600 / 1852, abs=0.06),
        dir_deg,
    )


@given(st.integers(8500, 11000), st.sampled_from([",.", ".,", " ,", "'."]))
def test_grouped_number_round_trips(tenths, separators):
    text = f"{tenths / 10:,.1f}".translate(str.maketrans(",.", separators))

    assert parse_number(text, is_large=True) == (tenths / 10, None)


@given(st.integers(0, 150), st.sampled_from([("km/h", 1.852), ("m/s", 0.5144), ("mph", 1.15078)]))
def test_speed_conversion_recovers_knots(speed_kn, unit_and_factor):
    unit, factor = unit_and_factor

    assert WIND_SPEED.convert_value(speed_kn * factor, unit) == speed_kn


@given(st.floats(0, 360))
def test_direction_is_whole_degree_below_360(degrees):
    assert parse_direction(f"{degrees:.3f}") in range(360)


@given(st.sampled_from(CompassPoint))
def test_compass_point_round_trips_in_english_and_italian(point):
    texts = [point.value, point.value.lower().replace("w", "o")]

    assert {get_compass_point(parse_direction(text)) for text in texts} == {point}
