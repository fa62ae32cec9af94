import eccodes
import numpy as np
import pytest

from refolo.ingestion.errors import RefusedFileError
from refolo.ingestion.formats import parse_file
from refolo.wind.models import ForecastPoint
from tests.ingestion.grib_files import (
    MISSING_VALUE,
    RUN_TIME,
    encode_message,
    encode_projected_message,
    encode_wind,
    merge_fields,
)
from tests.ingestion.helpers import build_context, build_port, list_values

WEST_WIND = encode_wind(10, 0)
# 10 m/s at the port (38.25 N, 15.5 E), whose position no row or column order maps onto itself.
NORTH_FIRST_VALUES = [[12, 20], [4, 12]]


def build_grib1_keys(number, level_type=1, level=0):
    return {
        "centre": 7,
        "table2Version": 2,
        "indicatorOfParameter": number,
        "indicatorOfTypeOfLevel": level_type,
        "level": level,
    }


@pytest.fixture
def parse_content(tmp_path):
    def write_and_parse(content, port_position=None, **option_values):
        path = tmp_path / "forecast.grb"
        path.write_bytes(content)
        return parse_file(path, build_context([build_port(**port_position or {})], **option_values))

    return write_and_parse


@pytest.mark.parametrize("edition", [1, 2])
def test_fields_are_converted_to_stored_units(parse_content, edition):
    values = {"10u": 10, "10v": 0, "i10fg": 15, "2t": 288.15, "msl": 101_320, "swh": 1.25}
    content = b"".join(encode_message(*item, edition=edition) for item in values.items())

    (point,) = parse_content(content).forecasts

    assert point == ("harbour", RUN_TIME, RUN_TIME, 19.4, 29.2, 270, 15, 1013.2, 1.25)


def test_noaa_grib1_numbers_are_recognised(parse_content):
    fields = [((33, 105, 10), 0), ((34, 105, 10), -10), ((180,), 15), ((100,), 2)]
    content = b"".join(
        encode_message(build_grib1_keys(*keys), value, edition=1) for keys, value in fields
    )

    (point,) = parse_content(content).forecasts

    assert (point.dir_deg, point.gust_kn, point.wave_height_m) == (0, 29.2, 2)


def test_every_field_of_a_message_is_read(parse_content):
    content = merge_fields(encode_message("10u", 0), encode_message("10v", 10))

    (point,) = parse_content(content).forecasts

    assert (point.speed_kn, point.dir_deg) == (19.4, 180)


def test_unread_field_of_refused_file_does_not_reach_next_file(parse_content):
    fields = [encode_message(name, 10, lats=(38, 38)) for name in ("10u", "10v")]
    with pytest.raises(RefusedFileError):
        parse_content(merge_fields(*fields))

    assert parse_content(WEST_WIND).forecasts[0].dir_deg == 270


def test_absent_fields_are_missing(parse_content):
    (point,) = parse_content(WEST_WIND).forecasts

    assert (point.gust_kn, point.air_temp_c, point.pressure_hpa) == (None, None, None)


def test_wind_at_other_height_is_ignored(parse_content):
    content = encode_message("100u", 30) + encode_message("100v", 30) + WEST_WIND

    assert parse_content(content).forecasts[0].speed_kn == 19.4


def test_maximum_gust_at_step_zero_is_missing(parse_content):
    assert parse_content(WEST_WIND + encode_message("10fg", 0)).forecasts[0].gust_kn is None


@pytest.mark.parametrize(
    ("values", "keys"),
    [
        (NORTH_FIRST_VALUES, {}),
        (NORTH_FIRST_VALUES[::-1], {"lats": (38, 39)}),
        ([[20, 15], [12, 7]], {"lons": (16.5, 15.25), "iScansNegatively": 1}),
        ([[12, 4], [20, 12]], {"jPointsAreConsecutive": 1}),
        (NORTH_FIRST_VALUES, {"edition": 1, "jDirectionIncrementInDegrees": 33.268}),
        (NORTH_FIRST_VALUES, {"packingType": "grid_ccsds"}),
        (NORTH_FIRST_VALUES, {"packingType": "grid_complex"}),
    ],
)
def test_wind_is_bilinear_in_any_grid_layout(parse_content, values, keys):
    assert parse_content(encode_wind(values, 0, **keys)).forecasts[0].speed_kn == 19.4


@pytest.mark.parametrize(
    ("lons", "row", "edition"),
    [
        ((-30, 12), [0, 14], 1),
        ((330, 12), [0, 14], 2),
        ((0, 270), [10, 0, 0, 10], 2),
        ((180, 90), [0, 10, 10, 0], 2),
    ],
)
def test_longitudes_are_compared_modulo_360(parse_content, lons, row, edition):
    content = encode_wind([row, row], np.zeros((2, len(row))), lons=lons, edition=edition)

    assert parse_content(content, {"lon": -0.01}).forecasts[0].speed_kn == 19.4


@pytest.mark.parametrize(
    "position", [{"lat": 39.01}, {"lat": 37.99}, {"lon": 14.99}, {"lon": 16.01}]
)
def test_spot_outside_grid_gets_nothing(parse_content, position):
    parsed_file = parse_content(WEST_WIND, position)

    assert (parsed_file.forecasts, parsed_file.uncovered_spot_count) == ([], 1)


@pytest.mark.parametrize("position", [{"lat": 39, "lon": 15}, {"lat": 38, "lon": 16}])
def test_spot_on_grid_corner_is_inside(parse_content, position):
    assert len(parse_content(WEST_WIND, position).forecasts) == 1


def test_hours_between_steps_interpolate_components(parse_content):
    content = encode_wind(3, -10, step=0) + encode_wind(-3, -10, step=6)

    forecasts = parse_content(content).forecasts

    assert [point.dir_deg for point in forecasts] == [343, 349, 354, 0, 6, 11, 17]


def test_field_is_not_extrapolated_beyond_its_steps(parse_content):
    content = WEST_WIND + encode_wind(10, 0, step=2) + encode_message("2t", 283.15, step=1)

    assert [point.air_temp_c for point in parse_content(content).forecasts] == [None, 10, None]


@pytest.mark.parametrize(("sea_value", "expected_height"), [(2, 2), (MISSING_VALUE, None)])
def test_waves_on_own_grid_leave_out_land(parse_content, sea_value, expected_height):
    values = [[MISSING_VALUE, sea_value, 5], [MISSING_VALUE, MISSING_VALUE, 5]]
    waves = encode_message("swh", values, lats=(40, 37), lons=(14, 18))

    assert parse_content(WEST_WIND + waves).forecasts[0].wave_height_m == expected_height


def test_rotated_grid_wind_is_turned_to_true_north(parse_content):
    keys = {
        "gridType": "rotated_ll",
        "lats": (-1, 1),
        "lons": (10, 30),
        "latitudeOfSouthernPoleInDegrees": -40.0,
        "longitudeOfSouthernPoleInDegrees": 10.0,
        "uvRelativeToGrid": 1,
    }
    values = np.ones((201, 3))
    # ecCodes' own coordinates of the middle node and of the node grid-north of it.
    message = eccodes.codes_new_from_message(encode_message("10u", values, **keys))
    lats, lons = (
        eccodes.codes_get_array(message, key)[[301, 304]] for key in ("latitudes", "longitudes")
    )
    east, north = np.diff(lons)[0] * np.cos(np.radians(lats[0])), np.diff(lats)[0]
    content = encode_wind(0 * values, -10 * values, **keys)

    (point,) = parse_content(content, {"lat": lats[0], "lon": lons[0]}).forecasts

    assert point.dir_deg == pytest.approx(np.degrees(np.arctan2(east, north)), abs=1)


def test_current_is_imported_on_request_as_direction_of_flow(parse_content):
    content = encode_message(build_grib1_keys(49), 1, edition=1)
    content += encode_message(build_grib1_keys(50), 0, edition=1)

    assert parse_content(content, kind="currents").currents == [("harbour", RUN_TIME, 1.94, 90)]


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (WEST_WIND[:-20], "Message 2.*truncated"),
        (encode_message("10u", 10), "no 10 m wind"),
        (encode_wind(500, 0), "outside the range"),
        (encode_projected_message(), "Message 1.*polar_stereographic"),
    ],
    ids=["truncated", "one_component", "implausible", "projected_grid"],
)
def test_refusal_names_cause(parse_content, content, expected_message):
    with pytest.raises(RefusedFileError, match=expected_message):
        parse_content(content)


@pytest.mark.usefixtures("port")
def test_import_stores_every_hour(import_content):
    import_content(WEST_WIND + encode_wind(13, 0, step=3))

    assert list_values(ForecastPoint.speed_kn) == [19.4, 21.4, 23.3, 25.3]
