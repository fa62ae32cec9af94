from datetime import timedelta
from enum import StrEnum

from sqlalchemy import ColumnElement, ForeignKey, Index, UniqueConstraint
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

    photo: Mapped[MediaFile | None] = relationship()

    @classmethod
    def build_lifecycle_filter(cls) -> ColumnElement[bool]:
        return cls.created_at > get_current_time() - REPORT_LIFETIME
