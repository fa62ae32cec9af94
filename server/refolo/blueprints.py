"""The routes of every feature package."""

from flask import Flask

from refolo.accounts import routes as accounts_routes
from refolo.alerts import routes as alerts_routes
from refolo.api.blueprint import Api, ApiBlueprint
from refolo.conditions import routes as conditions_routes
from refolo.crew import routes as crew_routes
from refolo.events import routes as events_routes
from refolo.ingestion import routes as ingestion_routes
from refolo.magazine import routes as magazine_routes
from refolo.market import routes as market_routes
from refolo.media import routes as media_routes
from refolo.messaging import routes as messaging_routes
from refolo.moderation import routes as moderation_routes
from refolo.pages import routes as pages_routes
from refolo.sea import routes as sea_routes
from refolo.system import routes as system_routes
from refolo.wind import routes as wind_routes

BLUEPRINTS = [
    *accounts_routes.BLUEPRINTS,
    *alerts_routes.BLUEPRINTS,
    *conditions_routes.BLUEPRINTS,
    *crew_routes.BLUEPRINTS,
    *events_routes.BLUEPRINTS,
    *ingestion_routes.BLUEPRINTS,
    *magazine_routes.BLUEPRINTS,
    *market_routes.BLUEPRINTS,
    *media_routes.BLUEPRINTS,
    *messaging_routes.BLUEPRINTS,
    *moderation_routes.BLUEPRINTS,
    *pages_routes.BLUEPRINTS,
    *sea_routes.BLUEPRINTS,
    *system_routes.BLUEPRINTS,
    *wind_routes.BLUEPRINTS,
]


def register_blueprints(app: Flask, api: Api) -> None:
    """Register every blueprint. Only an `ApiBlueprint` appears in the OpenAPI document."""
    for blueprint in BLUEPRINTS:
        if isinstance(blueprint, ApiBlueprint):
            api.register_blueprint(blueprint)
        else:
            app.register_blueprint(blueprint)
