from typing import Any

from refolo.accounts.authentication import (
    get_current_user,
    get_current_user_id,
    get_optional_user,
    require_member,
    require_user,
)
from refolo.api.blueprint import ApiBlueprint
from refolo.api.pagination import Page, PageQuerySchema
from refolo.extensions import db, limiter
from refolo.market import queries, service
from refolo.market.models import Ad
from refolo.market.schemas import (
    AdCountSchema,
    AdInputSchema,
    AdPageSchema,
    AdQuerySchema,
    AdSchema,
    AdUpdateInputSchema,
)

blueprint = ApiBlueprint("market", __name__)
BLUEPRINTS = [blueprint]


@blueprint.get("/ads")
@blueprint.arguments(AdQuerySchema, location="query")
@blueprint.response(200, AdPageSchema)
def list_ads(query: dict[str, Any]) -> Page[Ad]:
    """List the active and sold ads that the caller may see, most recently published first."""
    return queries.list_ads(get_optional_user(), **query)


@blueprint.get("/ads/<ad_id>")
@blueprint.response(200, AdSchema)
def get_ad(ad_id: str) -> Ad:
    """Return a visible ad. Its owner also gets a draft, expired or hidden one."""
    return queries.get_ad(ad_id, get_optional_user())


@blueprint.post("/ads")
@require_member
@limiter.limit("60 per hour", key_func=get_current_user_id)
@blueprint.arguments(AdInputSchema)
@blueprint.response(201, AdSchema)
def create_ad(values: dict[str, Any]) -> Ad:
    """Publish an ad, or save it when status is "draft". The first photo is the cover."""
    ad = service.create_ad(get_current_user(), **values)
    db.session.commit()
    return ad


@blueprint.patch("/ads/<ad_id>")
@require_member
@limiter.limit("300 per hour", key_func=get_current_user_id)
@blueprint.arguments(AdUpdateInputSchema)
@blueprint.response(200, AdSchema)
def update_ad(values: dict[str, Any], ad_id: str) -> Ad:
    """Edit an own ad. status publishes a draft, marks the ad sold, or puts it back on sale."""
    ad = service.update_ad(get_current_user(), ad_id, **values)
    db.session.commit()
    return ad


@blueprint.post("/ads/<ad_id>/renew")
@require_member
@blueprint.response(200, AdSchema)
def renew_ad(ad_id: str) -> Ad:
    """List an own expired or expiring ad for another 60 days."""
    ad = service.renew_ad(get_current_user(), ad_id)
    db.session.commit()
    return ad


@blueprint.delete("/ads/<ad_id>")
@require_member
@blueprint.response(204)
def delete_ad(ad_id: str) -> None:
    """Remove an own ad from every list."""
    service.delete_ad(get_current_user(), ad_id)
    db.session.commit()


@blueprint.get("/me/ads")
@require_user
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, AdPageSchema)
def list_my_ads(query: dict[str, Any]) -> Page[Ad]:
    """List the caller's ads in every status but deleted, newest first."""
    return queries.list_own_ads(get_current_user(), **query)


@blueprint.get("/me/ads/count")
@require_user
@blueprint.response(200, AdCountSchema)
def count_my_ads() -> dict[str, int]:
    """Count the ads of GET /me/ads."""
    return {"count": queries.count_own_ads(get_current_user())}
