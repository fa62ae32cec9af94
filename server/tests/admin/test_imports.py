from datetime import UTC, datetime

import pytest

from refolo.sea.models import TideEvent
from tests.admin.factories import create_text_upload, list_rows
from tests.admin.staff_client import get_text
from tests.support.factories import PortFactory

TIDE_TABLE = "Date,Time,Type,Height\n2027-07-01,06:10,H,21\n2027-07-01,12:20,L,4\n"


@pytest.fixture
def fields():
    return {
        "data_file": create_text_upload(TIDE_TABLE, "tides.csv"),
        "port_id": PortFactory().id,
        "time_zone": "Europe/Rome",
        "unit": "cm",
    }


def test_upload_applies_the_port_zone_and_unit(staff_client, fields):
    staff_client.post("/admin/imports/new/", fields)

    tide = min(list_rows(TideEvent), key=lambda event: event.time)
    expected_time = datetime(2027, 7, 1, 4, 10, tzinfo=UTC)
    assert (tide.port_id, tide.time, tide.height_m) == (fields["port_id"], expected_time, 0.21)


def test_upload_reports_what_it_imported(staff_client, fields):
    response = staff_client.post("/admin/imports/new/", fields, follow_redirects=True)

    assert "tides.csv was imported: 2 tide times." in get_text(response)


def test_refusal_gives_the_cause_and_keeps_the_options(staff_client, fields):
    response = staff_client.post("/admin/imports/new/", {**fields, "unit": ""})

    assert response.status_code == 422
    assert "Set the unit option" in get_text(response)
    assert 'value="Europe/Rome"' in response.text


def test_log_lists_a_refusal_with_its_cause(staff_client, fields):
    staff_client.post("/admin/imports/new/", {**fields, "unit": ""})

    assert "Set the unit option" in staff_client.read_page("/admin/imports/?show=refused")


def test_upload_needs_a_file(staff_client):
    assert "Choose a file." in get_text(staff_client.post("/admin/imports/new/"))
