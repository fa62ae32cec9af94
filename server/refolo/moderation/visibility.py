"""The one rule that decides which member content a viewer sees."""

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, exists, or_
from sqlalchemy.orm import aliased

from refolo.accounts.models import User, UserStatus
from refolo.messaging.models import Message
from refolo.moderation.models import Block, ModeratedModel, Report, ReportTargetType

UserId = SQLColumnExpression[str] | str


def build_author_filter(
    author_id: UserId, viewer: User | None, *, include_deleted: bool = False
) -> ColumnElement[bool]:
    """Match authors who are neither suspended nor blocked by `viewer`, nor by default deleted."""
    author = aliased(User)
    statuses = [UserStatus.ACTIVE, UserStatus.DELETED] if include_deleted else [UserStatus.ACTIVE]
    has_visible_status = exists().where(author.id == author_id, author.status.in_(statuses))
    if viewer is None:
        return has_visible_status
    is_blocked = exists().where(Block.blocker_id == viewer.id, Block.blocked_id == author_id)
    return and_(has_visible_status, ~is_blocked)


def build_visibility_filter(
    model: type[ModeratedModel], viewer: User | None
) -> ColumnElement[bool]:
    """Match the rows of `model` that `viewer` may see. None is a visitor."""
    return and_(model.build_lifecycle_filter(), build_moderation_filter(model, viewer))


def build_moderation_filter(
    model: type[ModeratedModel], viewer: User | None
) -> ColumnElement[bool]:
    """Match the rows that no moderation, block or account status hides from `viewer`."""
    conditions = [
        model.moderation_reason.is_(None),
        build_author_filter(model.user_id, viewer, include_deleted=model.outlives_author),
    ]
    if model is Message and viewer is not None:
        conditions.append(~build_reported_message_filter(viewer))
    return and_(*conditions)


def build_reported_message_filter(viewer: User) -> ColumnElement[bool]:
    """Match the messages that `viewer` has reported, whatever staff decided about them."""
    return exists().where(
        Report.target_type == ReportTargetType.MESSAGE,
        Report.target_id == Message.id,
        Report.reporter_id == viewer.id,
    )


def build_block_filter(first_user_id: UserId, second_user_id: UserId) -> ColumnElement[bool]:
    """Match when either user has blocked the other."""
    return exists().where(
        or_(
            and_(Block.blocker_id == first_user_id, Block.blocked_id == second_user_id),
            and_(Block.blocker_id == second_user_id, Block.blocked_id == first_user_id),
        )
    )
