import pytest

from refolo.ingestion.csv_files import parse_csv
from refolo.ingestion.errors import RefusedFileError
from refolo.ingestion.records import TideRecord
from tests.ingestion.helpers import build_context, build_port, parse_utc

HEADER = "Date,Time,Type,Height (m)\n"
EXPECTED_TIDES = [
    TideRecord("harbour", parse_utc("2027-01-11 03:42"), "high", 0.21),
    TideRecord("harbour", parse_utc("2027-01-12 21:55"), "low", -0.03),
]
EQUIVALENT_TABLES = {
    "plain": HEADER + "2027-01-11,04:42,High,0.21\n2027-01-12,22:55,Low,-0.03",
    "italian": (
        "\ufeffDATA;ORA;TIPO;ALTEZZA (m)\r\n"
        "11/01/2027;04.42;Alta;0,21\r\n"
        "12/01/2027;22.55;Bassa;-0,03\r\n"
    ),
    "american": HEADER + "1/11/27,4:42 AM,H,.21\n1/12/27,10:55 PM,L,-.03",
    "month_names": HEADER + "Mon 11-Jan-27,04:42,H,0.21\n12 gennaio 2027,22:55,L,−0.03",
    "quoted_decimal_commas": HEADER + '2027-01-11,04:42,H,"0,21"\n2027-01-12,22:55,L,"-0,03"',
    "title_and_notes": "Tides, 2027\n,,,\n"
    + HEADER
    + "\n2027-01-11,04:42,H,0.21\n2027-01-12,22:55,L,-0.03\nSource: port office,,,",
    "unit_row": (
        "Date\tTime\tType\tHeight\n\t\t\tcm\n2027-01-11\t04:42\tH\t21\n2027-01-12\t22:55\tL\t-3"
    ),
    "data_model": (
        "portId,time,type,heightM\n"
        "harbour,2027-01-11T03:42:00Z,high,0.21\n"
        "harbour,2027-01-12T22:55+01:00,low,-0.03"
    ),
    "utc_header": "Time (UTC),Type,Height (m)\n2027-01-11 03:42,H,0.21\n2027-01-12 21:55,L,-0.03",
    "newest_first_with_repeat": HEADER
    + "2027-01-12,22:55,L,-0.03\n2027-01-11,04:42,H,0.21\n2027-01-11,04:42,H,0.21",
    "offset_header": (
        "Time (UTC +2),Type,Height (m)\n2027-01-11 05:42,H,0.21\n2027-01-12 23:55,L,-0.03"
    ),
    "day_as_date": (
        "Giorno;Ora locale;Marea;Altezza in metri\n"
        "11/01/2027;04:42;Alta;0,21\n"
        "12/01/2027;22:55;Bassa;-0,03"
    ),
    "day_as_weekday": (
        "Day,Date,Time,Tide (m)\nMon,2027-01-11,04:42,0.21\nTue,2027-01-12,22:55,-0.03"
    ),
    "no_type": "Date and time (PDT),Metres\n2027-01-11T04:42:00,0.21\n2027-01-12T22:55:00,-0.03",
}


def parse_table(text, **option_values):
    options = {"port_id": "harbour", "time_zone": "Europe/Rome"} | option_values
    return parse_csv(text.encode(), build_context(**options))


def list_tide_times(text, **option_values):
    return [f"{tide.time:%m-%d %H:%M}" for tide in parse_table(text, **option_values).tides]


@pytest.mark.parametrize("layout", EQUIVALENT_TABLES)
def test_layout_gives_same_tides(layout):
    assert parse_table(EQUIVALENT_TABLES[layout]).tides == EXPECTED_TIDES


def test_windows_1252_header_is_recognised():
    content = "Porto;Data e ora;Velocità (nodi);Direzione\nOld Harbour;13/01/2027 10:00;2,4;SSO"

    (point,) = parse_csv(content.encode("cp1252"), build_context(time_zone="UTC")).currents

    assert (point.speed_kn, point.dir_deg) == (2.4, 202)


def test_empty_date_cell_continues_previous_day():
    text = HEADER + "2027-01-11,04:42,H,0.2\n,10:55,L,0"

    assert list_tide_times(text) == ["01-11 03:42", "01-11 09:55"]


def test_empty_port_cell_continues_previous_port():
    text = "Port,Time,Type,Height (m)\nharbour,2027-01-11 04:42,H,0.2\n,2027-01-11 10:55,L,0"

    assert [tide.port_id for tide in parse_table(text, port_id=None).tides] == ["harbour"] * 2


def test_zone_of_issue_time_does_not_apply_to_time_column():
    text = "Issued (UTC),Time,Wind (kn),Dir\n2027-01-10 06:00,2027-01-11 10:00,12,90"

    assert parse_table(text).forecasts[0].time == parse_utc("2027-01-11 09:00")


def test_fixed_offset_ignores_summer_time():
    assert list_tide_times(HEADER + "2027-07-01,12:00,H,1", time_zone="UTC+1") == ["07-01 11:00"]


def test_date_order_option_resolves_ambiguous_date():
    text = HEADER + "01/02/2027,12:00,H,1"

    assert list_tide_times(text, date_order="day-first") == ["02-01 11:00"]


def test_ambiguous_date_under_italian_header_is_day_first():
    assert list_tide_times("Data;Ora;Tipo;Altezza (m)\n01/02/2027;12:00;Alta;1") == ["02-01 11:00"]


def test_repeated_hour_is_resolved_by_row_order():
    rows = [f"2025-10-26 {time},12,90" for time in ("01:00", "02:00", "02:00", "03:00")]

    forecasts = parse_table("\n".join(["Time,Wind (kn),Dir", *rows])).forecasts

    assert [point.time.hour for point in forecasts] == [23, 0, 1, 2]


def test_equal_heights_keep_types_alternating():
    rows = [f"2027-01-11 {hour}:00,{height}" for hour, height in [(1, 1), (7, 3), (13, 3), (19, 4)]]

    tides = parse_table("\n".join(["Time,Metres", *rows])).tides

    assert [tide.type for tide in tides] == ["low", "high", "low", "high"]


def test_unit_option_converts_feet():
    text = "Date Time, Prediction, Type\n2027-01-11 01:05,5,H"

    assert parse_table(text, unit="ft").tides[0].height_m == 1.524


@pytest.mark.parametrize(
    "text",
    [
        (
            "Date_Time (LST/LDT), Event, Speed (knots)\n"
            "2027-01-11 01:00, flood, 2.5\n"
            "2027-01-11 04:00, slack, -\n"
            "2027-01-11 07:00, ebb, -3.1"
        ),
        "Data;Ora;Corrente (nodi)\n13/01/2027;01:00;+2,5\n;04:00;0\n;07:00;-3,1",
        (
            "Data;Ora;Fase;Note;Velocità (kn)\n"
            "13/01/2027;01:00;montante;;2,5\n"
            ";04:00;stanca;;\n"
            ";07:00;scendente;;3,1"
        ),
    ],
)
def test_signed_current_follows_flood_direction(text):
    currents = parse_table(text, flood_direction=30).currents

    assert [point[2:] for point in currents] == [(2.5, 30), (0, None), (3.1, 210)]


def test_forecast_values_are_converted_to_stored_units():
    text = (
        "Time;Wind (m/s);Gust (km/h);Dir;Temp (°F);Pressure;Waves (ft)\n"
        "2027-01-11 10:00;10;37,04;360;59;1.015;2"
    )

    assert parse_table(text).forecasts[0][3:] == (19.4, 20, 0, 15, 1015, 0.61)


@pytest.mark.parametrize("encoding", ["utf-8", "cp1252"])
@pytest.mark.parametrize(
    "header",
    [
        (
            "Località;Data;Ora;Velocità media del vento (nodi);Raffica max (nodi);"
            "Direzione del vento;Temperatura dell'aria (°C);Altezza delle onde (m)"
        ),
        (
            "Location;Date;Local time;Wind speed in knots;Wind gusts (kts);"
            "Wind direction (°);Air temperature (°C);Significant wave height (m)"
        ),
        (
            "spot;date;time;wind_speed_10m (kn);wind_gusts_10m (kn);"
            "wind_direction_10m (°);temperature_2m (°C);wave_height (m)"
        ),
    ],
)
def test_descriptive_forecast_headers_are_recognised(header, encoding):
    content = f"{header}\nOld Harbour;13/01/2027;12:00;18;24;270;14,5;0,6".encode(encoding)

    (point,) = parse_csv(content, build_context(time_zone="UTC")).forecasts

    assert point[3:] == (18, 24, 270, 14.5, None, 0.6)


def test_hour_without_minutes_is_a_whole_hour():
    (point,) = parse_table("Data;Ora;Vento (kn);Dir\n13/01/2027;9;12;N").forecasts

    assert point.time == parse_utc("2027-01-13 08:00")


def test_three_hourly_forecast_is_interpolated_to_whole_hours():
    text = "Time,Wind (kn),Gust (kn),Dir\n2027-01-11 10:00,12,18,350\n2027-01-11 13:00,12,24,20"

    values = [(point.time.hour, *point[3:6]) for point in parse_table(text).forecasts]

    assert values == [(9, 12, 18, 350), (10, 11.6, 20, 0), (11, 11.6, 22, 10), (12, 12, 24, 20)]


def test_long_gap_in_forecast_is_not_interpolated():
    text = "Time,Wind (kn),Dir\n2027-01-11 10:00,12,0\n2027-01-11 17:00,12,0"

    assert len(parse_table(text).forecasts) == 2


@pytest.mark.parametrize(
    ("text", "option_values", "expected_message"),
    [
        (HEADER + "2027-01-11,04:42,H,1", {"port_id": None}, "Row 2.*port option"),
        (HEADER + "2027-01-11,04:42,H,1", {"time_zone": None}, "Row 2.*zone option"),
        (HEADER + "2027-01-11,04:42,H,1", {"time_zone": "PDT"}, "'PDT' is neither"),
        (HEADER + "2027-01-11,04:42,H,1", {"port_id": "nowhere"}, "'nowhere'"),
        (HEADER + "2027-01-11,04:42,H,1", {"unit": "ft"}, "file says m, the unit option ft"),
        ("Time,Type,Height\n2027-01-11 04:42,H,1", {}, "Row 2.*unit option"),
        (HEADER + "01/02/2027,04:42,H,1", {}, "Row 2.*date-order option"),
        (HEADER + "\n2027-02-30,04:42,H,1", {}, "Row 3.*not a valid date"),
        (HEADER + "2027-03-28,02:30,H,1", {}, "Row 2.*does not exist"),
        (HEADER + "2027-10-31,02:30,H,1", {}, "Row 2.*occurs twice"),
        (HEADER + "2027-01-11,04:42,H,0,21", {}, "Row 2.*decimal comma"),
        (HEADER + "2027-01-11,04:42,H,inf", {}, "Row 2.*not a number"),
        (HEADER + "2027-01-11,04:42,H,157", {}, "Row 2.*outside the range"),
        (HEADER + "2027-01-11,04:42,H", {}, "Row 2.*height is missing"),
        (HEADER + "2027-01-11,04:42,X,1", {}, "Row 2.*neither high nor low"),
        (HEADER + "2027-01-11,04:42,H,1\n2027-01-11,04:42,H,2", {}, "Row 3.*row 2"),
        ("Time;Livello (m)\n2027-01-11 04:00;1\n2027-01-11 04:10;2", {}, "water levels"),
        (
            "Time,Metres\n2027-01-11 1:00,1\n2027-01-11 7:00,2\n2027-01-11 13:00,3",
            {},
            "Row 4.*alternating",
        ),
        ("Time,Current (kn)\n2027-01-11 04:00,-2", {}, "Row 2.*flood-direction option"),
        (
            "Time,Current (kn),Dir\n2027-01-11 04:00,2,30\n2027-01-11 10:00,-2,30",
            {},
            "Row 3.*both flow to 30°",
        ),
        ("Time,Speed (kn),Dir\n2027-01-11 04:00,2,30", {}, "Row 2.*kind option"),
        ("Time,Height (m),Level (cm)\n2027-01-11 04:00,1,100", {}, "Row 1.*both name the height"),
        (HEADER, {}, "no rows"),
        ("name,price\nkite,3", {}, "No header row"),
    ],
)
def test_refusal_names_row_and_cause(text, option_values, expected_message):
    with pytest.raises(RefusedFileError, match=expected_message):
        parse_table(text, **option_values)


def test_port_option_that_contradicts_row_is_refused():
    context = build_context([build_port(), build_port(id="bay", name="Bay")], port_id="bay")

    with pytest.raises(RefusedFileError, match="the file says 'harbour'"):
        parse_csv(EQUIVALENT_TABLES["data_model"].encode(), context)
