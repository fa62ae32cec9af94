from datetime import datetime, timedelta
from enum import StrEnum

from sqlalchemy import ColumnElement, ForeignKey, Index, UniqueConstraint, and_
from sqlalchemy.orm import Mapped, mapped_column, relationship

from refolo.clock import get_current_time
from refolo.media.models import MediaFile
from refolo.moderation.models import ModeratedModel
from refolo.wind.compass import CompassPoint

REPORT_LIFETIME = timedelta(hours=24)


class SeaState(StrEnum):
    FLAT = "flat"
    CHOPPY = "choppy"
    WAVES = "waves"


class ConditionReportStatus(StrEnum):
    VISIBLE = "visible"
    HIDDEN = "hidden"


class ConditionReport(ModeratedModel):
    __tablename__ = "condition_reports"
    __table_args__ = (
        UniqueConstraint("user_id", "idempotency_key"),
        Index(None, "spot_id", "created_at", "id"),
    )

    spot_id: Mapped[str] = mapped_column(ForeignKey("spots.id", ondelete="CASCADE"))
    speed_kn: Mapped[int]
    dir: Mapped[CompassPoint]
    sea_state: Mapped[SeaState]
    comment: Mapped[str] = mapped_column(default="")
    photo_id: Mapped[str | None] = mapped_column(ForeignKey("media_files.id"), index=True)
    # A deleted report keeps its row, which still counts towards the limit per spot.
    deleted_at: Mapped[datetime | None]

    photo: Mapped[MediaFile | None] = relationship()

    @property
    def status(self) -> ConditionReportStatus:
        if self.moderation_reason is None:
            return ConditionReportStatus.VISIBLE
        return ConditionReportStatus.HIDDEN

    @classmethod
    def build_lifecycle_filter(cls) -> ColumnElement[bool]:
        return and_(cls.deleted_at.is_(None), cls.created_at > get_current_time() - REPORT_LIFETIME)
