import pytest

from refolo.alerts.models import WindAlert
from refolo.sea.models import WeatherWarning
from refolo.wind.models import Spot
from tests.admin.factories import WarningFactory, add_rows, add_station, list_rows
from tests.admin.staff_client import get_text
from tests.support.factories import (
    ConditionReportFactory,
    PortFactory,
    SpotFactory,
    UserFactory,
    WindReadingFactory,
)

FIELDS = {"name": "North Point", "kind": "spot", "lat": "38.2", "lon": "15.6", "source_spot_id": ""}


def create_spot(staff_client, **fields):
    return staff_client.post("/admin/spots/new/", {**FIELDS, **fields})


def edit_spot(staff_client, spot, **fields):
    return staff_client.edit(f"/admin/spots/edit/?id={spot.id}", {**FIELDS, **fields})


@pytest.mark.parametrize("latitude", ["38.2656", "38,2656", " 38,2656° "])
def test_coordinate_accepts_a_point_or_a_comma(staff_client, latitude):
    create_spot(staff_client, lat=latitude)

    assert list_rows(Spot)[0].lat == 38.2656


@pytest.mark.parametrize(
    ("latitude", "expected_message"),
    [
        ("nan", "Enter decimal degrees"),
        ("38.2, 15.6", "Enter decimal degrees"),
        ("15.6", "That’s outside the map."),
        ("", "Fill in this field."),
    ],
)
def test_unusable_coordinate_is_explained_and_kept(staff_client, latitude, expected_message):
    response = create_spot(staff_client, lat=latitude)

    assert expected_message in get_text(response)
    assert f'value="{latitude}"' in response.text


def test_port_stores_its_sports_datum_and_area_codes(staff_client):
    create_spot(
        staff_client,
        kind="port",
        sports=["sailing", "wingfoil"],
        tide_datum="LAT",
        warning_area_codes=" IT018,Sici-A; IT018, ",
    )

    [port] = list_rows(Spot)
    assert port.sports == ["sailing", "wingfoil"]
    assert (port.tide_datum, port.warning_area_codes) == ("LAT", ["IT018", "Sici-A"])


def test_list_names_the_source_of_a_spot(staff_client):
    create_spot(staff_client, source_spot_id=SpotFactory(name="Lighthouse").id)

    assert "Wind from Lighthouse" in staff_client.read_page("/admin/spots/")


def test_source_can_be_cleared(staff_client):
    edit_spot(staff_client, SpotFactory(source_spot_id=SpotFactory().id))

    assert {spot.source_spot_id for spot in list_rows(Spot)} == {None}


def test_spot_cannot_be_its_own_source(staff_client):
    spot = SpotFactory()

    assert edit_spot(staff_client, spot, source_spot_id=spot.id).status_code == 422


def test_spot_with_a_source_cannot_be_a_source(staff_client):
    dependent_spot = SpotFactory(source_spot_id=SpotFactory().id)

    assert create_spot(staff_client, source_spot_id=dependent_spot.id).status_code == 422


def test_source_of_other_spots_cannot_take_a_source(staff_client):
    spot = SpotFactory()
    SpotFactory(source_spot_id=spot.id)

    response = edit_spot(staff_client, spot, source_spot_id=SpotFactory().id)

    assert "Other places take their wind from this one" in get_text(response)


def test_spot_with_a_station_cannot_take_a_source(staff_client):
    station = add_station(SpotFactory())

    response = edit_spot(staff_client, station.spot, source_spot_id=SpotFactory().id)

    assert "This place has its own station." in get_text(response)


@pytest.fixture
def used_spot():
    spot = SpotFactory()
    user = UserFactory(home_spot_id=spot.id)
    add_rows(WindAlert(user=user, spot_id=spot.id, min_kn=15, directions=[], active_days=[0]))
    ConditionReportFactory.create_batch(2, spot_id=spot.id)
    WindReadingFactory(spot_id=spot.id)
    add_station(spot)
    return spot


def test_deletion_page_lists_what_goes_with_the_spot(staff_client, used_spot):
    page = staff_client.read_page(f"/admin/spots/delete/?id={used_spot.id}")

    assert "1 wind alert set by members will be deleted." in page
    assert "2 condition reports by members will be deleted." in page
    assert "1 member will lose their home spot." in page
    assert "1 station key will stop working." in page
    assert "tide time" not in page


def test_used_spot_can_be_deleted(staff_client, used_spot):
    staff_client.post(f"/admin/spots/delete/?id={used_spot.id}")

    assert (list_rows(Spot), list_rows(WindAlert)) == ([], [])


def test_deleting_a_port_deletes_only_the_warnings_exclusive_to_it(staff_client):
    port = PortFactory()
    WarningFactory(area="This port", ports=[port])
    WarningFactory(area="Two ports", ports=[port, PortFactory()])
    WarningFactory(area="Whole region")

    staff_client.post(f"/admin/spots/delete/?id={port.id}")

    assert {warning.area for warning in list_rows(WeatherWarning)} == {"Two ports", "Whole region"}
