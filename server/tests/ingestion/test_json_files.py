import json

import pytest

from refolo.ingestion.errors import RefusedFileError
from refolo.ingestion.json_files import parse_json
from tests.ingestion.helpers import NOW, build_context, parse_utc

TIME = "2027-01-10T10:00:00Z"
TIDE = {"portId": "harbour", "time": TIME, "type": "high", "heightM": 0.21}
CURRENT = {"portId": "harbour", "time": TIME, "speedKn": 2.4, "dirDeg": 0}
READING = {"spotId": "harbour", "time": TIME, "speedKn": 18, "gustKn": None, "dirDeg": 359.6}
WARNING = {
    "id": "w1",
    "area": "Whole strait",
    "level": "orange",
    "text": "Gale.",
    "validFrom": TIME,
    "validTo": "2027-01-10T18:00:00Z",
}


def parse_document(document, **option_values):
    return parse_json(json.dumps(document).encode(), build_context(**option_values))


@pytest.mark.parametrize("document", [TIDE, [TIDE], {"items": [TIDE]}, {"tides": [TIDE]}])
def test_record_is_found_in_any_container(document):
    assert parse_document(document).tides == [("harbour", parse_utc(TIME), "high", 0.21)]


def test_mixed_list_is_split_by_kind():
    parsed_file = parse_document([TIDE, CURRENT, READING, WARNING])

    lists = [
        parsed_file.tides,
        parsed_file.currents,
        parsed_file.readings,
        parsed_file.warning_by_id,
    ]
    assert [len(records) for records in lists] == [1, 1, 1, 1]


def test_zero_direction_is_kept():
    assert parse_document([CURRENT]).currents[0].dir_deg == 0


def test_reading_keeps_missing_gust_and_wraps_direction():
    assert parse_document([READING]).readings[0][2:] == (18, None, 0)


def test_temperature_makes_record_a_forecast():
    assert parse_document([READING | {"airTempC": 0}]).forecasts[0].air_temp_c == 0


def test_reading_beside_forecast_stays_a_reading():
    forecast = READING | {"time": "2027-01-10T11:00:00Z", "airTempC": 15}

    parsed_file = parse_document([READING, forecast])

    assert (len(parsed_file.readings), len(parsed_file.forecasts)) == (1, 1)


def test_top_level_issue_time_applies_to_every_forecast():
    parsed_file = parse_document({"issuedAt": "2027-01-10T06:00:00Z", "forecasts": [READING]})

    assert parsed_file.forecasts[0].issued_at == parse_utc("2027-01-10 06:00")


@pytest.mark.parametrize(
    ("area", "expected_port_ids"),
    [("IT018", ["harbour"]), ("Old Harbour", ["harbour"]), ("Whole strait", [])],
)
def test_warning_area_selects_ports(area, expected_port_ids):
    warning = parse_document([WARNING | {"area": area}]).warning_by_id["w1"]

    assert warning.port_ids == expected_port_ids


def test_empty_warning_list_counts_as_current():
    assert parse_document({"warnings": []}).warnings_issued_at == NOW


def test_meteoalarm_feed_gives_cap_message():
    area = {"areaDesc": "Sicilia", "geocode": [{"valueName": "EMMA_ID", "value": "IT018"}]}
    info = {
        "language": "it-IT",
        "severity": "Severe",
        "event": "Vento",
        "onset": None,
        "area": [area],
    }
    alert = {"identifier": "a", "sender": "s", "sent": TIME, "status": "Actual", "msgType": "Alert"}

    (message,) = parse_document({"warnings": [{"alert": alert | {"info": [info]}}]}).cap_messages

    assert (message.warnings[0].level, message.warnings[0].port_ids) == ("orange", ["harbour"])


def test_venice_layout_converts_centimetre_strings():
    record = {"DATA_ESTREMALE": "2027-01-10 11:00:00", "TIPO_ESTREMALE": "min", "VALORE": "-15"}

    tides = parse_document([record], port_id="harbour", time_zone="UTC+1", unit="cm").tides

    assert tides == [("harbour", parse_utc(TIME), "low", -0.15)]


def test_shom_layout_skips_placeholders():
    entries = [["tide.high", "11:00", "5.30", "70"], ["tide.none", "--:--", "---", "---"]]

    parsed_file = parse_document(
        {"2027-01-10": entries}, port_id="harbour", time_zone="UTC+1", unit="m"
    )

    assert parsed_file.tides == [("harbour", parse_utc(TIME), "high", 5.3)]


@pytest.mark.parametrize(
    ("document", "expected_message"),
    [
        ([TIDE, TIDE | {"portId": "nowhere"}], "Record 2.*'nowhere'"),
        ([TIDE | {"heightM": True}], "Record 1.*not a number"),
        ([TIDE | {"time": "2027-01-10T10:00:00"}], "Record 1.*zone option"),
        ([READING | {"time": "2027-01-11T10:00:00Z"}], "Record 1.*in the future"),
        ([READING | {"dirDeg": 361}], "Record 1.*outside the range"),
        ([WARNING | {"level": "purple"}], "Record 1: level"),
        ([WARNING | {"validTo": TIME}], "Record 1: validTo is not after"),
        ({"tides": [3]}, "Record 1 of tides.*not an object"),
        ([{"name": "kite"}], "Record 1.*none of"),
        ([], "no records"),
    ],
)
def test_refusal_names_record_and_cause(document, expected_message):
    with pytest.raises(RefusedFileError, match=expected_message):
        parse_document(document)


@pytest.mark.parametrize("content", [b'[{"time": ', b"[" * 100_000], ids=["truncated", "nested"])
def test_invalid_json_is_refused(content):
    with pytest.raises(RefusedFileError, match="not valid JSON"):
        parse_json(content, build_context())
