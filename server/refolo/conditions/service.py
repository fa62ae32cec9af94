from datetime import timedelta
from math import ceil
from typing import Any

from sqlalchemy import func, select, update
from sqlalchemy.orm import selectinload

from refolo.accounts.models import User
from refolo.accounts.ownership import find_by_idempotency_key, lock_user
from refolo.api.pagination import DEFAULT_PAGE_SIZE, Page, paginate
from refolo.clock import get_current_time
from refolo.conditions.models import ConditionReport
from refolo.errors import NotFoundError, RateLimitError
from refolo.extensions import db
from refolo.media.service import resolve_own_photos
from refolo.moderation.visibility import build_visibility_filter
from refolo.wind.models import Spot

REPORT_COOLDOWN = timedelta(minutes=30)
# Moderators can still review the photo of a report for this long.
REPORT_PHOTO_LIFETIME = timedelta(days=30)


def list_reports(
    spot: Spot, viewer: User | None, *, cursor: str | None = None, limit: int = DEFAULT_PAGE_SIZE
) -> Page[ConditionReport]:
    statement = (
        select(ConditionReport)
        .where(ConditionReport.spot_id == spot.id, build_visibility_filter(ConditionReport, viewer))
        .options(selectinload(ConditionReport.user), selectinload(ConditionReport.photo))
    )
    sort_columns = (ConditionReport.created_at, ConditionReport.id)
    return paginate(statement, sort_columns, cursor=cursor, limit=limit)


def get_cooldown_seconds(spot: Spot, author: User) -> int:
    """Return the time until `author` may report on `spot` again; 0 means now."""
    cooldown_start = get_current_time() - REPORT_COOLDOWN
    last_report_time = db.session.scalar(
        select(func.max(ConditionReport.created_at)).where(
            ConditionReport.spot_id == spot.id,
            ConditionReport.user_id == author.id,
            ConditionReport.created_at > cooldown_start,
        )
    )
    if last_report_time is None:
        return 0
    return ceil((last_report_time - cooldown_start).total_seconds())


def create_report(
    spot: Spot,
    author: User,
    *,
    photo_url: str | None = None,
    idempotency_key: str | None = None,
    **column_values: Any,
) -> ConditionReport:
    """Create a report. A repeated `idempotency_key` returns the first report unchanged."""
    lock_user(author)
    if existing_report := find_by_idempotency_key(ConditionReport, author, idempotency_key):
        return existing_report

    if remaining_seconds := get_cooldown_seconds(spot, author):
        raise RateLimitError(
            "condition_report_too_soon",
            f"The member can report on this spot again in {remaining_seconds} seconds.",
            {
                "remainingSeconds": remaining_seconds,
                "remainingMinutes": ceil(remaining_seconds / 60),
            },
        )

    report = ConditionReport(
        spot_id=spot.id,
        user=author,
        photo=resolve_own_photos(author, [photo_url])[0] if photo_url else None,
        idempotency_key=idempotency_key,
        **column_values,
    )
    db.session.add(report)
    db.session.flush()
    return report


def delete_report(author: User, report_id: str) -> None:
    report = db.session.get(ConditionReport, report_id)
    if report is None or report.user_id != author.id or report.deleted_at is not None:
        raise NotFoundError("condition report", report_id)
    report.deleted_at = get_current_time()


def detach_photos_of_old_reports() -> None:
    db.session.execute(
        update(ConditionReport)
        .where(
            ConditionReport.photo_id.is_not(None),
            ConditionReport.created_at < get_current_time() - REPORT_PHOTO_LIFETIME,
        )
        .values(photo_id=None)
    )
