from http import HTTPStatus
from urllib.parse import quote

from flask import Blueprint, Response, render_template, request
from flask.typing import ResponseReturnValue

from refolo.context import get_config
from refolo.errors import NotFoundError
from refolo.media.service import get_media_url
from refolo.sharing import previews
from refolo.sharing.labels import LABELS_BY_LANGUAGE

APP_LINK_PREFIX = "refolo://"
CONTENT_SECURITY_POLICY = (
    "default-src 'self'; img-src *; script-src 'none'; style-src-attr 'unsafe-inline'; "
    "frame-ancestors 'none'"
)
# Each key is also the first segment of the app's link to that item.
BUILDER_BY_COLLECTION = {
    "articles": previews.build_article_preview,
    "spots": previews.build_spot_preview,
    "events": previews.build_event_preview,
    "ads": previews.build_ad_preview,
}

blueprint = Blueprint(
    "sharing",
    __name__,
    template_folder="templates",
    static_folder="static",
    static_url_path="/static/sharing",
)


def get_page_language() -> str:
    return request.accept_languages.best_match(LABELS_BY_LANGUAGE, default="en")


def render_preview(preview: previews.Preview, app_path: str = "") -> str:
    config = get_config()
    language = get_page_language()
    return render_template(
        "sharing/preview.html",
        preview=preview,
        language=language,
        share_labels=LABELS_BY_LANGUAGE[language],
        region_name=config.region.name,
        public_url=config.public_url,
        image_url=preview.image and get_media_url(preview.image),
        app_url=APP_LINK_PREFIX + app_path,
    )


@blueprint.get("/share/<any(articles, spots, events, ads):collection>/<item_id>")
def get_share_page(collection: str, item_id: str) -> str:
    preview = BUILDER_BY_COLLECTION[collection](item_id, get_page_language())
    return render_preview(preview, f"{collection}/{quote(item_id)}")


@blueprint.errorhandler(NotFoundError)
def render_not_found_page(_error: NotFoundError) -> ResponseReturnValue:
    preview = previews.build_not_found_preview(get_page_language())
    return render_preview(preview), HTTPStatus.NOT_FOUND


@blueprint.after_request
def add_content_security_policy(response: Response) -> Response:
    response.headers["Content-Security-Policy"] = CONTENT_SECURITY_POLICY
    return response
