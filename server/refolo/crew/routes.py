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
from refolo.crew import service
from refolo.crew.models import CrewPost
from refolo.crew.schemas import (
    CrewPostCountSchema,
    CrewPostInputSchema,
    CrewPostPageSchema,
    CrewPostQuerySchema,
    CrewPostSchema,
    NewCrewPostInputSchema,
)
from refolo.extensions import db, limiter

CREATE_RATE_LIMIT = "30/hour"
UPDATE_RATE_LIMIT = "120/hour"

blueprint = ApiBlueprint("crew", __name__)
BLUEPRINTS = [blueprint]


@blueprint.get("/crew-posts")
@blueprint.arguments(CrewPostQuerySchema, location="query")
@blueprint.response(200, CrewPostPageSchema)
def list_crew_posts(query: dict[str, Any]) -> Page[CrewPost]:
    """List the open posts, newest first."""
    return service.list_posts(
        get_optional_user(), query.get("type"), query.get("cursor"), query["limit"]
    )


@blueprint.post("/crew-posts")
@require_member
@limiter.limit(CREATE_RATE_LIMIT, key_func=get_current_user_id)
@blueprint.arguments(NewCrewPostInputSchema)
@blueprint.response(201, CrewPostSchema)
def create_crew_post(values: dict[str, Any]) -> CrewPost:
    """Publish a post."""
    post = service.create_post(get_current_user(), values)
    db.session.commit()
    return post


@blueprint.get("/crew-posts/<post_id>")
@blueprint.response(200, CrewPostSchema)
def get_crew_post(post_id: str) -> CrewPost:
    """Return an open post, or one of the caller's closed or hidden posts."""
    return service.get_post(get_optional_user(), post_id)


@blueprint.put("/crew-posts/<post_id>")
@require_member
@limiter.limit(UPDATE_RATE_LIMIT, key_func=get_current_user_id)
@blueprint.arguments(CrewPostInputSchema)
@blueprint.response(200, CrewPostSchema)
def update_crew_post(values: dict[str, Any], post_id: str) -> CrewPost:
    """Replace the fields of a post that has not ended. Its status does not change."""
    post = service.update_post(get_current_user(), post_id, values)
    db.session.commit()
    return post


@blueprint.post("/crew-posts/<post_id>/close")
@require_user
@blueprint.response(200, CrewPostSchema)
def close_crew_post(post_id: str) -> CrewPost:
    """Take a post off the board."""
    post = service.close_post(get_current_user(), post_id)
    db.session.commit()
    return post


@blueprint.post("/crew-posts/<post_id>/reopen")
@require_member
@limiter.limit(UPDATE_RATE_LIMIT, key_func=get_current_user_id)
@blueprint.response(200, CrewPostSchema)
def reopen_crew_post(post_id: str) -> CrewPost:
    """Put a closed post that has not ended back on the board."""
    post = service.reopen_post(get_current_user(), post_id)
    db.session.commit()
    return post


@blueprint.delete("/crew-posts/<post_id>")
@require_user
@blueprint.response(204)
def delete_crew_post(post_id: str) -> None:
    """Delete a post."""
    service.delete_post(get_current_user(), post_id)
    db.session.commit()


@blueprint.get("/me/crew-posts")
@require_user
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, CrewPostPageSchema)
def list_my_crew_posts(query: dict[str, Any]) -> Page[CrewPost]:
    """List the caller's active, closed and hidden posts, newest first."""
    return service.list_own_posts(get_current_user(), query.get("cursor"), query["limit"])


@blueprint.get("/me/crew-posts/count")
@require_user
@blueprint.response(200, CrewPostCountSchema)
def count_my_crew_posts() -> dict[str, int]:
    """Count the posts that `GET /me/crew-posts` lists."""
    return {"count": service.count_own_posts(get_current_user())}
