"""The templates, static files and template helpers that all back-office pages share."""

from http import HTTPStatus
from types import SimpleNamespace
from typing import NoReturn

from flask import Blueprint, abort
from flask.blueprints import BlueprintSetupState
from flask_wtf.csrf import generate_csrf

from refolo.admin import formatting
from refolo.admin.error_pages import register_error_pages
from refolo.admin.guards import add_security_headers
from refolo.admin.labels import get_label
from refolo.admin.moderation_items import count_queue_items
from refolo.admin.publication import get_publication
from refolo.clock import get_current_time
from refolo.context import get_config
from refolo.media.service import get_media_url, get_thumbnail_url

blueprint = Blueprint(
    "admin_layout",
    __name__,
    url_prefix="/admin",
    static_folder="static",
    template_folder="templates",
)
blueprint.after_request(add_security_headers)
register_error_pages(blueprint)


@blueprint.record_once
def register_template_helpers(state: BlueprintSetupState) -> None:
    """The Jinja environment is shared with other packages, so the helpers have two namespaces."""
    state.app.jinja_env.globals["formatting"] = formatting
    state.app.jinja_env.globals["back_office"] = SimpleNamespace(
        count_queue_items=count_queue_items,
        generate_csrf=generate_csrf,
        get_config=get_config,
        get_current_time=get_current_time,
        get_label=get_label,
        get_media_url=get_media_url,
        get_publication=get_publication,
        get_thumbnail_url=get_thumbnail_url,
    )


@blueprint.get("/<path:unknown_path>")
def show_missing_page(unknown_path: str) -> NoReturn:
    """Flask would pass a URL without a route to the application's JSON handler."""
    abort(HTTPStatus.NOT_FOUND)
