from flask import Blueprint, Response

from refolo.pages import deletion
from refolo.pages.rendering import get_page_language, render_page

blueprint = Blueprint(
    "pages",
    __name__,
    template_folder="templates",
    static_folder="static",
    static_url_path="/static/pages",
)
BLUEPRINTS = [blueprint, deletion.blueprint]


@blueprint.get("/terms")
def show_terms() -> Response:
    return render_page(f"{get_page_language()}/terms")


@blueprint.get("/privacy")
def show_privacy() -> Response:
    return render_page(f"{get_page_language()}/privacy")


@blueprint.get("/contact")
def show_contact() -> Response:
    return render_page("contact")
