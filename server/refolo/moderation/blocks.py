"""A member's block list. `visibility` applies it."""

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import contains_eager

from refolo.accounts.models import User, UserStatus
from refolo.api.pagination import DEFAULT_PAGE_SIZE, Page, paginate
from refolo.errors import InvalidInputError, NotFoundError
from refolo.extensions import db
from refolo.moderation.models import Block


def list_blocks(
    blocker: User, cursor: str | None = None, limit: int = DEFAULT_PAGE_SIZE
) -> Page[Block]:
    statement = (
        select(Block)
        .join(Block.blocked_user)
        .options(contains_eager(Block.blocked_user))
        .where(Block.blocker_id == blocker.id, User.status != UserStatus.DELETED)
    )
    return paginate(statement, [Block.created_at, Block.blocked_id], cursor=cursor, limit=limit)


def block_user(blocker: User, blocked_id: str) -> Block:
    """Idempotent: blocking the same user again returns the existing block."""
    if blocked_id == blocker.id:
        raise InvalidInputError("cannot_block_self", "blockedId is the caller's own id.")
    blocked_user = db.session.get(User, blocked_id)
    if blocked_user is None or blocked_user.status == UserStatus.DELETED:
        raise NotFoundError("user", blocked_id)
    db.session.execute(
        insert(Block).values(blocker_id=blocker.id, blocked_id=blocked_id).on_conflict_do_nothing()
    )
    return db.session.get_one(Block, (blocker.id, blocked_id))


def unblock_user(blocker: User, blocked_id: str) -> None:
    db.session.execute(
        delete(Block).where(Block.blocker_id == blocker.id, Block.blocked_id == blocked_id)
    )
