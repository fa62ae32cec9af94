import pytest

from tests.support.databases import create_temporary_database
from tests.support.environment import build_environment
from tests.support.processes import run_flask_command


@pytest.fixture(scope="module")
def migrated_environment(tmp_path_factory):
    with create_temporary_database() as database_url:
        environment = build_environment(database_url, tmp_path_factory.mktemp("migrations"))
        run_flask_command(environment, "db", "upgrade").check_returncode()
        yield environment


def test_migrations_match_models(migrated_environment):
    result = run_flask_command(migrated_environment, "db", "check")

    assert result.returncode == 0, result.stderr


def test_migrations_upgrade_again_after_downgrade(migrated_environment):
    run_flask_command(migrated_environment, "db", "downgrade", "base").check_returncode()

    result = run_flask_command(migrated_environment, "db", "upgrade")

    assert result.returncode == 0, result.stderr
