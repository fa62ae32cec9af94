import json

import pytest

from refolo.ingestion.models import ImportSource
from refolo.ingestion.options import ImportOptions
from refolo.ingestion.service import import_file
from tests.support.factories import PortFactory


@pytest.fixture
def port():
    return PortFactory(
        id="harbour", name="Old Harbour", lat=38.25, lon=15.5, warning_area_codes=["IT018"]
    )


@pytest.fixture
def import_content(tmp_path):
    """Imports bytes, text or a JSON document, and returns the log entry."""

    def write_and_import(content, **option_values):
        if not isinstance(content, str | bytes):
            content = json.dumps(content)
        path = tmp_path / "delivery"
        path.write_bytes(content.encode() if isinstance(content, str) else content)
        return import_file(path, path.name, ImportSource.CLI, ImportOptions(**option_values))

    return write_and_import
