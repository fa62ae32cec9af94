import io
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from refolo.ingestion.cap.xml_alerts import parse_cap
from refolo.ingestion.errors import RefusedFileError
from refolo.ingestion.limits import MAX_TEXT_BYTES
from refolo.sea.models import WeatherWarning
from tests.ingestion.cap_files import (
    build_alert,
    build_area,
    build_bulletin,
    build_info,
    build_revision,
)
from tests.ingestion.helpers import build_context, list_values, parse_utc


def parse_warnings(xml):
    messages = parse_cap(xml.encode(), build_context()).cap_messages
    return [warning for message in messages for warning in message.warnings]


def build_zip(name, content):
    stream = io.BytesIO()
    with ZipFile(stream, "w", ZIP_DEFLATED) as archive:
        archive.writestr(name, content)
    return stream.getvalue()


@pytest.mark.parametrize(
    ("severity", "awareness_level", "expected_levels"),
    [
        ("Minor", None, []),
        ("Moderate", None, ["yellow"]),
        ("Severe", None, ["orange"]),
        ("Extreme", None, ["red"]),
        ("Moderate", "3; orange; Severe", ["orange"]),
        ("Moderate", "1; green; Minor", []),
    ],
)
def test_awareness_level_outranks_severity(severity, awareness_level, expected_levels):
    xml = build_alert(build_info(severity=severity, awareness_level=awareness_level))

    assert [warning.level for warning in parse_warnings(xml)] == expected_levels


@pytest.mark.parametrize(
    "values", [{"status": "Test"}, {"status": "Exercise"}, {"scope": "Private"}, {"msgType": "Ack"}]
)
def test_message_that_is_no_public_alert_is_ignored(values):
    assert parse_warnings(build_alert(build_info(), **values)) == []


def test_translations_merge_into_one_warning():
    italian_info = build_info(language="it-IT", description="Burrasca.", instruction="In porto.")

    (warning,) = parse_warnings(build_alert(build_info(), italian_info))

    assert (warning.text_en, warning.text_it) == ("Gale force 8.", "Burrasca.\n\nIn porto.")


def test_hazards_with_same_period_stay_separate():
    infos = [build_info(event=event) for event in ("Wind", "Rain")]
    infos += [build_info(language="it", event=event) for event in ("Vento", "Pioggia")]

    warnings = parse_warnings(build_alert(*infos))

    headlines = [(warning.headline_en, warning.headline_it) for warning in warnings]
    assert headlines == [("Wind", "Vento"), ("Rain", "Pioggia")]


def test_bulletin_without_language_is_italian():
    (warning,) = parse_warnings(build_bulletin(15, build_info(language=None, event="Temporali:")))

    assert (warning.headline_en, warning.headline_it) == (None, "Temporali")


@pytest.mark.parametrize(
    ("effective", "expected_start"),
    [("2027-01-10T08:00:00+01:00", "2027-01-10 07:00"), (None, "2027-01-10 05:00")],
)
def test_start_without_onset_is_effective_or_sent(effective, expected_start):
    (warning,) = parse_warnings(build_alert(build_info(onset=None, effective=effective)))

    assert warning.valid_from == parse_utc(expected_start)


def test_warning_without_expiry_lasts_one_day():
    (warning,) = parse_warnings(build_alert(build_info(expires=None)))

    assert warning.valid_to == parse_utc("2027-01-11 11:00")


@pytest.mark.parametrize(
    ("area", "expected_port_ids"),
    [
        (build_area("it018"), ["harbour"]),
        (build_area("IT001"), []),
        (build_area(None, polygon="38,15 39,15 39,16 38,16 38,15"), ["harbour"]),
        (build_area(None, polygon="15,38 15,39 16,39 16,38 15,38"), []),
        (build_area(None, polygon="38,15.51 39,15.51 39,16 38,16 38,15.51"), ["harbour"]),
        (build_area(None, polygon="38,15.6 39,15.6 39,16 38,16 38,15.6"), []),
        (build_area(None, circle="38.3,15.5 6"), ["harbour"]),
        (build_area(None, circle="38.3,15.5 5"), []),
    ],
)
def test_area_selects_ports(area, expected_port_ids):
    assert parse_warnings(build_alert(build_info(area)))[0].port_ids == expected_port_ids


def test_area_name_lists_only_areas_with_a_port():
    areas = build_area("IT003", "Lombardia") + build_area("IT018", "Sicilia")

    assert parse_warnings(build_alert(build_info(areas)))[0].area == "Sicilia"


@pytest.mark.parametrize(
    ("xml", "expected_message"),
    [
        ('<!DOCTYPE alert [<!ENTITY a "b">]>' + build_alert(note="&a;"), "entity"),
        (build_alert(build_info())[:-5], "not well-formed.*line 1"),
        (build_alert(sent=None), "sent: Missing"),
        (build_alert(build_info(), build_info(onset="soon")), "info 2: onset"),
        (build_alert(build_info(build_area(polygon="38;15"))), "info 1.*latitude,longitude"),
        ('<feed xmlns="http://www.w3.org/2005/Atom"/>', "Atom index"),
        ("<html/>", "not a CAP 1.2 alert"),
    ],
)
def test_refusal_names_cause(xml, expected_message):
    with pytest.raises(RefusedFileError, match=expected_message):
        parse_warnings(xml)


FIRST = build_alert(build_info())
UPDATE = build_revision("Update", build_info(severity="Severe"))
CANCEL = build_revision("Cancel")
BULLETIN = build_bulletin(15, build_info())
CORRECTED_BULLETIN = build_bulletin(17, build_info(severity="Severe"), msgType="Error")
DELIVERY_CASES = {
    "repeat": ([FIRST, FIRST], ["yellow"]),
    "update": ([FIRST, UPDATE], ["orange"]),
    "update_before_original": ([UPDATE, FIRST], ["orange"]),
    "two_updates": (
        [FIRST, UPDATE, build_revision("Update", build_info(), identifier="third")],
        ["orange", "yellow"],
    ),
    "green_update": ([FIRST, build_revision("Update", build_info(severity="Minor"))], []),
    "self_reference": ([build_revision("Update", build_info(), identifier="first")], ["yellow"]),
    "cancel": ([FIRST, CANCEL], []),
    "original_after_cancel": ([FIRST, CANCEL, FIRST], []),
    "test_cancel": ([FIRST, CANCEL.replace("Actual", "Test")], ["yellow"]),
    "newer_bulletin": ([BULLETIN, CORRECTED_BULLETIN], ["orange"]),
    "older_bulletin": ([CORRECTED_BULLETIN, BULLETIN], ["orange"]),
    "bulletin_without_info": ([BULLETIN, build_bulletin(17)], []),
    "bulletin_of_other_sender": ([FIRST, build_bulletin(17, sender="other")], ["yellow"]),
    "zipped_bulletin": ([build_zip("Cap_20270110_1500.xml", BULLETIN)], ["yellow"]),
}


@pytest.mark.usefixtures("port")
@pytest.mark.parametrize("case", DELIVERY_CASES)
def test_deliveries_leave_expected_warnings(import_content, case):
    contents, expected_levels = DELIVERY_CASES[case]

    statuses = {import_content(content).status for content in contents}

    assert (statuses, sorted(list_values(WeatherWarning.level))) == ({"imported"}, expected_levels)


def test_zip_that_expands_beyond_limit_is_refused(import_content):
    log = import_content(build_zip("Cap_1.xml", b" " * (MAX_TEXT_BYTES + 1)))

    assert "exceeds 32 MiB" in log.message


def test_spreadsheet_workbook_is_refused_with_advice(import_content):
    assert "CSV UTF-8" in import_content(build_zip("xl/workbook.xml", "<workbook/>")).message
