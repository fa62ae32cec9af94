from datetime import UTC, datetime

import pytest

from refolo.sea.models import WeatherWarning
from tests.admin.factories import WarningFactory, list_rows
from tests.admin.staff_client import get_text
from tests.support.factories import PortFactory

FIELDS = {
    "area": "North coast",
    "level": "red",
    "valid_from": "2090-07-01T08:00",
    "valid_to": "2090-07-01T18:00",
    "text_it": "Burrasca da sud.",
}


def test_warning_is_stored_in_utc_with_its_ports(staff_client):
    port = PortFactory()

    staff_client.post("/admin/warnings/new/", {**FIELDS, "port_ids": [port.id]})

    [warning] = list_rows(WeatherWarning)
    assert (warning.valid_to, warning.ports) == (datetime(2090, 7, 1, 16, tzinfo=UTC), [port])


def test_unticking_every_port_covers_the_whole_region(staff_client):
    warning = WarningFactory(ports=[PortFactory()])

    staff_client.edit(f"/admin/warnings/edit/?id={warning.id}", FIELDS)

    assert "Whole region" in staff_client.read_page("/admin/warnings/")


def test_edit_form_ticks_the_stored_ports(staff_client):
    warning = WarningFactory(ports=[PortFactory()])

    response = staff_client.get(f"/admin/warnings/edit/?id={warning.id}")

    assert '<input checked id="port_ids-0"' in response.text


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"valid_to": "2090-07-01T08:00"}, "must end after it starts"),
        ({"valid_from": "2090-03-26T02:30"}, "the clocks go forward"),
        ({"valid_to": ""}, "Choose a date and a time."),
        ({"text_it": ""}, "at least one language"),
    ],
)
def test_invalid_warning_is_explained(staff_client, fields, expected_message):
    response = staff_client.post("/admin/warnings/new/", {**FIELDS, **fields})

    assert expected_message in get_text(response)
    assert list_rows(WeatherWarning) == []


def test_official_warning_cannot_be_edited(staff_client):
    warning = WarningFactory(sender="office@example.org", ports=[PortFactory()])

    assert staff_client.post(f"/admin/warnings/edit/?id={warning.id}", FIELDS).status_code == 404


def test_list_leaves_out_official_warnings_for_other_regions(staff_client):
    WarningFactory(area="Our coast", sender="office@example.org", ports=[PortFactory()])
    WarningFactory(area="Distant coast", sender="office@example.org")

    page = staff_client.read_page("/admin/warnings/")

    assert "Our coast" in page
    assert "Distant coast" not in page


def test_warning_can_be_deleted(staff_client):
    warning = WarningFactory(ports=[PortFactory()])

    staff_client.post(f"/admin/warnings/delete/?id={warning.id}")

    assert list_rows(WeatherWarning) == []
