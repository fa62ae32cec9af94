"""Reported items with their reports, loaded in a fixed number of queries."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from typing import Any

from sqlalchemy import Select, func, literal, null, select, tuple_, union_all
from sqlalchemy.orm import joinedload, selectinload

from refolo.accounts.models import User
from refolo.admin.formatting import format_member_name
from refolo.conditions.models import ConditionReport
from refolo.crew.models import CrewPost
from refolo.extensions import db
from refolo.market.models import Ad, AdPhoto
from refolo.media.models import MediaFile
from refolo.messaging.models import Message
from refolo.moderation.models import HiddenReason, Report, ReportStatus, ReportTargetType
from refolo.moderation.targets import CONTENT_MODEL_BY_TARGET_TYPE, Target

TargetKey = tuple[ReportTargetType, str]

# A message has one possible reporter, so reports never hide it from everyone.
HIDEABLE_TARGET_TYPES = (ReportTargetType.AD, ReportTargetType.CREW, ReportTargetType.REPORT)


@dataclass(frozen=True)
class ModerationItem:
    target_type: ReportTargetType
    target_id: str
    # None once the content has been erased.
    target: Target | None
    reports: list[Report]

    @property
    def open_reports(self) -> list[Report]:
        return [report for report in self.reports if report.status == ReportStatus.OPEN]

    @property
    def author(self) -> User | None:
        if self.target is None or isinstance(self.target, User):
            return self.target
        return self.target.user

    @property
    def hidden_reason(self) -> HiddenReason | None:
        if self.target is None or isinstance(self.target, User):
            return None
        return self.target.moderation_reason

    @property
    def title(self) -> str:
        match self.target:
            case Ad() | CrewPost():
                return self.target.title
            case ConditionReport():
                return f"{self.target.speed_kn} kn from {self.target.dir}, {self.target.sea_state}"
            case Message():
                return f"Message from {format_member_name(self.target.user)}"
            case User():
                return format_member_name(self.target)
        return "Deleted content"

    @property
    def photos(self) -> list[MediaFile]:
        if isinstance(self.target, Ad):
            return [photo.media for photo in self.target.photos]
        if isinstance(self.target, ConditionReport) and self.target.photo:
            return [self.target.photo]
        return []


def build_queue_query() -> Select[Any]:
    """Select the key of each item that awaits a decision: most reports first, then oldest.

    Hidden content is included without reports too, since erasing an account erases its reports.
    """
    open_reports = select(Report.target_type, Report.target_id, Report.created_at).where(
        Report.status == ReportStatus.OPEN
    )
    hidden_content = [
        select(literal(target_type.value), model.id, null()).where(
            model.moderation_reason == HiddenReason.REPORTED
        )
        for target_type, model in CONTENT_MODEL_BY_TARGET_TYPE.items()
        if target_type in HIDEABLE_TARGET_TYPES
    ]
    entries = union_all(open_reports, *hidden_content).subquery().c
    return (
        select(entries.target_type, entries.target_id)
        .group_by(entries.target_type, entries.target_id)
        .order_by(
            func.count(entries.created_at).desc(), func.min(entries.created_at), entries.target_id
        )
    )


def count_queue_items() -> int:
    queue = build_queue_query().order_by(None).subquery()
    return db.session.execute(select(func.count()).select_from(queue)).scalar_one()


def list_queue_items(offset: int, limit: int) -> list[ModerationItem]:
    rows = db.session.execute(build_queue_query().offset(offset).limit(limit))
    return load_items([(row.target_type, row.target_id) for row in rows])


def load_targets(target_type: ReportTargetType, target_ids: list[str]) -> Iterable[Target]:
    if target_type == ReportTargetType.USER:
        return db.session.scalars(select(User).where(User.id.in_(target_ids)))
    model = CONTENT_MODEL_BY_TARGET_TYPE[target_type]
    # `lock_target` refreshes a row with these options, and PostgreSQL cannot lock an outer join.
    query = select(model).where(model.id.in_(target_ids)).options(selectinload(model.user))
    if model is Ad:
        query = query.options(selectinload(Ad.photos).joinedload(AdPhoto.media))
    if model is ConditionReport:
        query = query.options(selectinload(ConditionReport.photo))
    return db.session.scalars(query)


def load_items(keys: Sequence[TargetKey]) -> list[ModerationItem]:
    """Return one item for each of `keys`, in order."""
    target_ids_by_type = defaultdict(list)
    for target_type, target_id in keys:
        target_ids_by_type[target_type].append(target_id)
    target_by_key = {
        (target_type, target.id): target
        for target_type, target_ids in target_ids_by_type.items()
        for target in load_targets(target_type, target_ids)
    }

    reports_by_key = defaultdict(list)
    for report in db.session.scalars(
        select(Report)
        .where(tuple_(Report.target_type, Report.target_id).in_(keys))
        .options(joinedload(Report.reporter))
        .order_by(Report.created_at)
    ):
        reports_by_key[report.target_type, report.target_id].append(report)
    return [ModerationItem(*key, target_by_key.get(key), reports_by_key[key]) for key in keys]
