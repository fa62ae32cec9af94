"""Keeps the moderation queue consistent after deleted users have been erased."""

from sqlalchemy import delete, exists, update

from refolo.accounts.models import User
from refolo.extensions import db
from refolo.moderation.models import HiddenReason, Report, ReportTargetType
from refolo.moderation.reports import build_open_report_filter
from refolo.moderation.targets import CONTENT_MODEL_BY_TARGET_TYPE


def delete_orphaned_reports() -> None:
    """Delete the reports whose target has been erased. `target_id` has no foreign key."""
    target_filter_by_type = {
        target_type: exists().where(model.id == Report.target_id)
        for target_type, model in CONTENT_MODEL_BY_TARGET_TYPE.items()
    }
    target_filter_by_type[ReportTargetType.USER] = exists().where(
        User.id == Report.target_id, User.erased_at.is_(None)
    )
    for target_type, has_target in target_filter_by_type.items():
        db.session.execute(delete(Report).where(Report.target_type == target_type, ~has_target))


def restore_unreported_items() -> None:
    """Show the items whose reporters have all been erased: no queue entry would lead to them."""
    for target_type, model in CONTENT_MODEL_BY_TARGET_TYPE.items():
        has_open_report = exists().where(build_open_report_filter(target_type, model.id))
        db.session.execute(
            update(model)
            .where(model.moderation_reason == HiddenReason.REPORTED, ~has_open_report)
            .values(moderation_reason=None)
        )
