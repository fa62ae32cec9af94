from typing import Any

from refolo.accounts.authentication import (
    get_current_user,
    get_current_user_id,
    require_member,
    require_user,
)
from refolo.api.blueprint import ApiBlueprint
from refolo.api.pagination import Page, PageQuerySchema
from refolo.extensions import db, limiter
from refolo.moderation import blocks, reports
from refolo.moderation.models import Block, Report
from refolo.moderation.schemas import (
    BlockInputSchema,
    BlockPageSchema,
    BlockSchema,
    ReportInputSchema,
    ReportSchema,
)

reports_blueprint = ApiBlueprint("reports", __name__)
blocks_blueprint = ApiBlueprint("blocks", __name__)
BLUEPRINTS = [reports_blueprint, blocks_blueprint]

MAX_REPORTS_PER_HOUR = 100


@reports_blueprint.post("/reports")
@require_member
@limiter.limit(f"{MAX_REPORTS_PER_HOUR}/hour", key_func=get_current_user_id)
@reports_blueprint.arguments(ReportInputSchema)
@reports_blueprint.response(201, ReportSchema)
def create_report(values: dict[str, Any]) -> Report:
    """Report content or a member. Repeating a report returns the first one."""
    report = reports.create_report(get_current_user(), **values)
    db.session.commit()
    return report


@blocks_blueprint.get("/me/blocks")
@require_user
@blocks_blueprint.arguments(PageQuerySchema, location="query")
@blocks_blueprint.response(200, BlockPageSchema)
def list_blocks(query: dict[str, Any]) -> Page[Block]:
    """List the users whom the caller has blocked, latest first."""
    return blocks.list_blocks(get_current_user(), **query)


@blocks_blueprint.post("/me/blocks")
@require_member
@blocks_blueprint.arguments(BlockInputSchema)
@blocks_blueprint.response(201, BlockSchema)
def block_user(values: dict[str, Any]) -> Block:
    """Hide a user's content from the caller, and stop messages in both directions."""
    block = blocks.block_user(get_current_user(), values["blocked_id"])
    db.session.commit()
    return block


@blocks_blueprint.delete("/me/blocks/<blocked_id>")
@require_user
@blocks_blueprint.response(204)
def unblock_user(blocked_id: str) -> None:
    """Remove a block, if it exists."""
    blocks.unblock_user(get_current_user(), blocked_id)
    db.session.commit()
