"""The package has no HTTP routes. Its blueprint registers the CLI command."""

from refolo.ingestion.commands import blueprint

BLUEPRINTS = [blueprint]
