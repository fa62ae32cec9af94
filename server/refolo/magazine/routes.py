from typing import Any

from refolo.accounts.authentication import get_current_user, require_user
from refolo.api.blueprint import ApiBlueprint
from refolo.api.pagination import Page, PageQuerySchema
from refolo.api.public_cache import cache_publicly
from refolo.extensions import db
from refolo.magazine import favourites, schemas, service
from refolo.magazine.models import Article, Edition, Favourite, FavouriteType, Video
from refolo.sharing import routes as sharing_routes

FAVOURITE_PATH = "/me/favourites/<any(article, video):item_type>/<item_id>"

blueprint = ApiBlueprint("magazine", __name__)
favourites_blueprint = ApiBlueprint("favourites", __name__)
BLUEPRINTS = [blueprint, favourites_blueprint, sharing_routes.blueprint]


@blueprint.get("/articles")
@cache_publicly
@blueprint.arguments(schemas.ArticleQuerySchema, location="query")
@blueprint.response(200, schemas.ArticlePageSchema)
def list_articles(query: dict[str, Any]) -> Page[Article]:
    """List published articles, newest first. Each carries its text, for offline reading."""
    return service.list_articles(**query)


@blueprint.get("/articles/<article_id>")
@cache_publicly
@blueprint.response(200, schemas.ArticleSchema)
def get_article(article_id: str) -> Article:
    """Return a published article."""
    return service.get_article(article_id)


@blueprint.get("/videos")
@cache_publicly
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, schemas.VideoPageSchema)
def list_videos(query: dict[str, Any]) -> Page[Video]:
    """List published videos, newest first."""
    return service.list_videos(**query)


@blueprint.get("/videos/<video_id>")
@cache_publicly
@blueprint.response(200, schemas.VideoSchema)
def get_video(video_id: str) -> Video:
    """Return a published video."""
    return service.get_video(video_id)


@blueprint.get("/editions")
@cache_publicly
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, schemas.EditionPageSchema)
def list_editions(query: dict[str, Any]) -> Page[Edition]:
    """List editions, latest issue date first."""
    return service.list_editions(**query)


@blueprint.get("/editions/<edition_id>")
@cache_publicly
@blueprint.response(200, schemas.EditionSchema)
def get_edition(edition_id: str) -> Edition:
    """Return an edition."""
    return service.get_edition(edition_id)


@favourites_blueprint.get("/me/favourites")
@require_user
@favourites_blueprint.arguments(schemas.FavouriteQuerySchema, location="query")
@favourites_blueprint.response(200, schemas.FavouritePageSchema)
def list_favourites(query: dict[str, Any]) -> Page[Favourite]:
    """List the caller's favourites with their items, most recently added first."""
    return favourites.list_favourites(get_current_user(), **query)


@favourites_blueprint.get("/me/favourite-keys")
@require_user
@favourites_blueprint.response(200, schemas.FavouriteKeyPageSchema)
def list_favourite_keys() -> Page[Favourite]:
    """List the type and id of all the caller's favourites, in one page."""
    return favourites.list_favourite_keys(get_current_user())


@favourites_blueprint.put(FAVOURITE_PATH)
@require_user
@favourites_blueprint.response(204)
def add_favourite(item_type: str, item_id: str) -> None:
    """Save a published article or video. Repeating the request changes nothing."""
    favourites.add_favourite(get_current_user(), FavouriteType(item_type), item_id)
    db.session.commit()


@favourites_blueprint.delete(FAVOURITE_PATH)
@require_user
@favourites_blueprint.response(204)
def remove_favourite(item_type: str, item_id: str) -> None:
    """Remove a favourite. Repeating the request changes nothing."""
    favourites.remove_favourite(get_current_user(), FavouriteType(item_type), item_id)
    db.session.commit()
