import pytest
from environs import EnvValidationError

from refolo.config import load_config
from tests.support.environment import build_environment


@pytest.fixture(autouse=True)
def valid_environment(monkeypatch, tmp_path):
    for name, value in build_environment("postgresql://localhost/unused", tmp_path).items():
        monkeypatch.setenv(name, value)


@pytest.mark.parametrize("name", ["SECRET_KEY", "DATABASE_URL", "SMTP_URL", "REGION_TIME_ZONE"])
def test_missing_setting_stops_startup(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(EnvValidationError, match=name):
        load_config()


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "short"),
        ("REGION_TIME_ZONE", "Italy"),
        ("REGION_BOUNDS", "37.9,15.4"),
        ("PUBLIC_CACHE_SECONDS", "60"),
    ],
)
def test_invalid_setting_stops_startup(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(EnvValidationError, match=name):
        load_config()


def test_plain_database_url_selects_psycopg():
    assert load_config().sqlalchemy_url == "postgresql+psycopg://localhost/unused"
