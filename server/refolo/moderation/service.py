"""Staff decisions. Each one closes the target's open reports and writes an audit record."""

from sqlalchemy import update

from refolo.accounts.models import User
from refolo.accounts.service import reinstate_user, suspend_user
from refolo.errors import InvalidInputError
from refolo.extensions import db
from refolo.moderation.models import (
    ActionType,
    HiddenReason,
    ModeratedModel,
    ModerationAction,
    Report,
    ReportStatus,
    ReportTargetType,
)
from refolo.moderation.reports import build_open_report_filter
from refolo.moderation.targets import find_target, lock_target

REPORT_STATUS_BY_ACTION = {
    ActionType.RESTORE: ReportStatus.DISMISSED,
    ActionType.REMOVE: ReportStatus.ACTIONED,
    ActionType.DISMISS: ReportStatus.DISMISSED,
    ActionType.SUSPEND: ReportStatus.ACTIONED,
    ActionType.REINSTATE: ReportStatus.DISMISSED,
}


def record_decision(
    action: ActionType, target_type: ReportTargetType, target_id: str, moderator: User
) -> None:
    db.session.execute(
        update(Report)
        .where(build_open_report_filter(target_type, target_id))
        .values(status=REPORT_STATUS_BY_ACTION[action], is_notification_pending=False)
    )
    db.session.add(
        ModerationAction(
            moderator_id=moderator.id, action=action, target_type=target_type, target_id=target_id
        )
    )


def lock_content(target_type: ReportTargetType, target_id: str) -> ModeratedModel:
    target = lock_target(target_type, target_id)
    if isinstance(target, User):
        message = "target_type 'user' cannot be hidden or restored. Suspend the member instead."
        raise InvalidInputError("bad_request", message)
    return target


def restore_item(target_type: ReportTargetType, target_id: str, moderator: User) -> None:
    """Show a hidden or removed item again."""
    lock_content(target_type, target_id).moderation_reason = None
    record_decision(ActionType.RESTORE, target_type, target_id, moderator)


def remove_item(target_type: ReportTargetType, target_id: str, moderator: User) -> None:
    lock_content(target_type, target_id).moderation_reason = HiddenReason.REMOVED
    record_decision(ActionType.REMOVE, target_type, target_id, moderator)


def dismiss_reports(target_type: ReportTargetType, target_id: str, moderator: User) -> None:
    """Close the reports as unfounded, and show the item again if only they were hiding it."""
    if find_target(target_type, target_id) is not None:
        target = lock_target(target_type, target_id)
        if isinstance(target, ModeratedModel) and target.moderation_reason == HiddenReason.REPORTED:
            target.moderation_reason = None
    record_decision(ActionType.DISMISS, target_type, target_id, moderator)


def suspend_member(user: User, moderator: User) -> None:
    if user.id == moderator.id:
        raise InvalidInputError("cannot_suspend_self", "user and moderator are the same account.")
    suspend_user(user)
    record_decision(ActionType.SUSPEND, ReportTargetType.USER, user.id, moderator)


def reinstate_member(user: User, moderator: User) -> None:
    reinstate_user(user)
    record_decision(ActionType.REINSTATE, ReportTargetType.USER, user.id, moderator)
