"""Resolves the `(target_type, target_id)` pair of a report to a row."""

from refolo.accounts.models import User
from refolo.conditions.models import ConditionReport
from refolo.crew.models import CrewPost
from refolo.errors import NotFoundError
from refolo.extensions import db
from refolo.market.models import Ad
from refolo.messaging.models import Message
from refolo.moderation.models import ModeratedModel, ReportTargetType

Target = ModeratedModel | User

CONTENT_MODEL_BY_TARGET_TYPE: dict[ReportTargetType, type[ModeratedModel]] = {
    ReportTargetType.AD: Ad,
    ReportTargetType.CREW: CrewPost,
    ReportTargetType.REPORT: ConditionReport,
    ReportTargetType.MESSAGE: Message,
}


def find_target(target_type: ReportTargetType, target_id: str) -> Target | None:
    """Return the row whatever its visibility, or None if it does not exist."""
    if target_type == ReportTargetType.USER:
        return db.session.get(User, target_id)
    return db.session.get(CONTENT_MODEL_BY_TARGET_TYPE[target_type], target_id)


def lock_target(target_type: ReportTargetType, target_id: str) -> Target:
    """Return the row, and serialise reports and decisions about it until commit."""
    target = find_target(target_type, target_id)
    if target is None:
        raise NotFoundError(target_type, target_id)
    db.session.refresh(target, with_for_update={"key_share": True})
    return target


def get_author_id(target: Target) -> str:
    return target.id if isinstance(target, User) else target.user_id
