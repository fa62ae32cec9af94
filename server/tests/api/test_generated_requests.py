"""Requests generated from openapi.json: none gets a 5xx, and each response matches its schema."""

from pathlib import Path

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import content_type_conformance, response_schema_conformance

from refolo.extensions import db, limiter
from refolo.wind.stations import create_station
from tests.api.sample_rows import create_sample_rows

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"
CHECKS = [not_a_server_error, response_schema_conformance, content_type_conformance]

schema = schemathesis.openapi.from_path(OPENAPI_PATH)


@pytest.fixture
def rows(member):
    return create_sample_rows(member)


@pytest.fixture
def call_api(app, rows, member_headers):
    """Send a case as the owner of `rows`, or as their station on a station route."""
    station_headers = {"Authorization": f"Bearer {create_station(rows['spot_id'])[1]}"}
    db.session.commit()

    def run_in_own_context(environ, start_response):
        with app.app_context():
            return app(environ, start_response)

    def call_and_validate(case):
        limiter.reset()
        headers = station_headers if case.path.startswith("/stations") else member_headers
        # The WSGI test transport does not decompress responses.
        case.headers.update(headers | {"Accept-Encoding": "identity"})
        case.validate_response(case.call(app=run_in_own_context), checks=CHECKS)

    return call_and_validate


@schema.parametrize()
@settings(max_examples=25, suppress_health_check=list(HealthCheck))
def test_generated_request_gets_documented_response(case, rows, call_api):
    call_api(case)

    # Generated ids match no row, so the same request is repeated for rows that exist.
    for values in (case.path_parameters, case.body):
        for name in rows.keys() & values.keys() if isinstance(values, dict) else ():
            values[name] = rows[name].id
    call_api(case)
