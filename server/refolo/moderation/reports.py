"""Members' reports, and the automatic hiding that they trigger."""

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, exists, func, or_, select

from refolo.accounts.models import User, UserStatus
from refolo.errors import InvalidInputError, NotFoundError
from refolo.extensions import db
from refolo.messaging.models import Message, Thread
from refolo.moderation.models import (
    HiddenReason,
    ModeratedModel,
    Report,
    ReportReason,
    ReportStatus,
    ReportTargetType,
)
from refolo.moderation.targets import Target, get_author_id, lock_target
from refolo.moderation.visibility import build_author_filter

HIDING_REPORT_COUNT = 3


def build_open_report_filter(
    target_type: ReportTargetType, target_id: SQLColumnExpression[str] | str
) -> ColumnElement[bool]:
    return and_(
        Report.target_type == target_type,
        Report.target_id == target_id,
        Report.status == ReportStatus.OPEN,
    )


def count_open_reports(target_type: ReportTargetType, target_id: str) -> int:
    """Count one report per reporter, leaving out suspended and deleted reporters."""
    return db.session.execute(
        select(func.count(Report.id)).where(
            build_open_report_filter(target_type, target_id),
            build_author_filter(Report.reporter_id, None),
        )
    ).scalar_one()


def is_reportable(target: Target, reporter: User) -> bool:
    """Published content stays reportable after a block or hiding. Private content never is."""
    if isinstance(target, User):
        return target.status != UserStatus.DELETED
    if isinstance(target, Message):
        is_accessible = exists().where(
            Thread.id == target.thread_id,
            or_(Thread.owner_id == reporter.id, Thread.initiator_id == reporter.id),
        )
    else:
        model = type(target)
        is_accessible = exists().where(model.id == target.id, model.build_lifecycle_filter())
    return bool(db.session.scalar(select(is_accessible)))


def create_report(
    reporter: User,
    target_type: ReportTargetType,
    target_id: str,
    reason: ReportReason,
    note: str | None = None,
) -> Report:
    """Record a report. Repeating it returns the first one, which makes retries safe.

    A closed report on content is never reopened, so the same members cannot hide a restored item
    again. A closed report on a member is reopened, because it hides nothing.
    """
    target = lock_target(target_type, target_id)
    if not is_reportable(target, reporter):
        raise NotFoundError(target_type, target_id)
    if get_author_id(target) == reporter.id:
        raise InvalidInputError("cannot_report_self", "targetId belongs to the reporter.")

    report_key = {"target_type": target_type, "target_id": target_id, "reporter_id": reporter.id}
    previous_report = db.session.scalar(select(Report).filter_by(**report_key))
    if previous_report is not None:
        if previous_report.status == ReportStatus.OPEN or isinstance(target, ModeratedModel):
            return previous_report
        db.session.delete(previous_report)

    report_count = count_open_reports(target_type, target_id) + 1
    report = Report(
        **report_key, reason=reason, note=note or None, is_notification_pending=report_count == 1
    )
    db.session.add(report)
    if isinstance(target, ModeratedModel) and report_count >= HIDING_REPORT_COUNT:
        target.moderation_reason = target.moderation_reason or HiddenReason.REPORTED
    db.session.flush()
    return report
