"""Encodes small GRIB messages with ecCodes."""

from datetime import UTC, datetime

import eccodes
import numpy as np

RUN_TIME = datetime(2025, 6, 1, tzinfo=UTC)
MISSING_VALUE = 9999
INDICATOR_SECTION_BYTES = 16
PRODUCT_SECTION_NUMBER = 4


def encode_message(
    parameter,
    values,
    *,
    step=0,
    run_time=RUN_TIME,
    edition=2,
    lats=(39, 38),
    lons=(15, 16),
    **other_keys,
):
    """`parameter` is a shortName or a dict of keys. `values` is a constant or a list of rows.

    `lats` and `lons` are the coordinates of the first and the last grid point.
    """
    grid_values = np.full((2, 2), values) if np.isscalar(values) else np.array(values)
    row_count, column_count = grid_values.shape
    grid_type = other_keys.pop("gridType", "regular_ll")
    keys = {
        "dataDate": int(f"{run_time:%Y%m%d}"),
        "dataTime": int(f"{run_time:%H%M}"),
        **({"shortName": parameter} if isinstance(parameter, str) else parameter),
        "endStep": step,
        "Ni": column_count,
        "Nj": row_count,
        "jScansPositively": int(lats[1] > lats[0]),
        "latitudeOfFirstGridPointInDegrees": float(lats[0]),
        "latitudeOfLastGridPointInDegrees": float(lats[1]),
        "longitudeOfFirstGridPointInDegrees": float(lons[0]),
        "longitudeOfLastGridPointInDegrees": float(lons[1]),
        "jDirectionIncrementInDegrees": min(abs(lats[1] - lats[0]) / (row_count - 1), 60),
        "iDirectionIncrementInDegrees": min((lons[1] - lons[0]) % 360 / (column_count - 1), 60),
        "bitmapPresent": int((grid_values == MISSING_VALUE).any()),
        "bitsPerValue": 16,
    }
    packing_type = other_keys.pop("packingType", None)

    message = eccodes.codes_grib_new_from_samples(f"{grid_type}_sfc_grib{edition}")
    try:
        for name, value in (keys | other_keys).items():
            eccodes.codes_set(message, name, value)
        eccodes.codes_set_values(message, grid_values.astype(float).ravel())
        if packing_type:
            eccodes.codes_set(message, "packingType", packing_type)
        return eccodes.codes_get_message(message)
    finally:
        eccodes.codes_release(message)


def encode_wind(u_values, v_values, **options):
    return encode_message("10u", u_values, **options) + encode_message("10v", v_values, **options)


def encode_projected_message():
    message = eccodes.codes_grib_new_from_samples("polar_stereographic_sfc_grib2")
    try:
        eccodes.codes_set(message, "shortName", "10u")
        return eccodes.codes_get_message(message)
    finally:
        eccodes.codes_release(message)


def merge_fields(first_message, second_message):
    """Return one GRIB2 message with the fields of both, which must share their grid."""
    field_offset = INDICATOR_SECTION_BYTES
    while second_message[field_offset + 4] < PRODUCT_SECTION_NUMBER:
        field_offset += int.from_bytes(second_message[field_offset : field_offset + 4])
    body = first_message[INDICATOR_SECTION_BYTES:].removesuffix(b"7777")
    body += second_message[field_offset:]
    return first_message[:8] + (INDICATOR_SECTION_BYTES + len(body)).to_bytes(8) + body
