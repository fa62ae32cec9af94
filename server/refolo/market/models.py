from datetime import datetime
from enum import StrEnum

from sqlalchemy import ColumnElement, ForeignKey, UniqueConstraint, and_
from sqlalchemy.orm import Mapped, mapped_column, relationship

from refolo.clock import get_current_time
from refolo.database import Base
from refolo.media.models import MediaFile
from refolo.moderation.models import ModeratedModel


class AdCategory(StrEnum):
    BOATS = "boats"
    KITE = "kite"
    WINDSURF = "windsurf"
    WING_FOIL = "wing_foil"
    DIVING = "diving"
    CLOTHING = "clothing"
    CYCLING = "cycling"
    OTHER = "other"


class AdCondition(StrEnum):
    NEW = "new"
    USED = "used"


class AdStatus(StrEnum):
    DRAFT = "draft"
    ACTIVE = "active"
    SOLD = "sold"
    HIDDEN = "hidden"
    DELETED = "deleted"


class AdPhoto(Base):
    __tablename__ = "ad_photos"

    ad_id: Mapped[str] = mapped_column(ForeignKey("ads.id", ondelete="CASCADE"), primary_key=True)
    # Position 0 is the cover.
    position: Mapped[int] = mapped_column(primary_key=True)
    media_id: Mapped[str] = mapped_column(ForeignKey("media_files.id"), index=True)

    media: Mapped[MediaFile] = relationship()


class Ad(ModeratedModel):
    __tablename__ = "ads"
    __table_args__ = (UniqueConstraint("user_id", "idempotency_key"),)

    title: Mapped[str]
    description: Mapped[str]
    category: Mapped[AdCategory]
    condition: Mapped[AdCondition]
    price_cents: Mapped[int]
    town: Mapped[str]
    # The status that the owner chose. Never HIDDEN, which is derived at read time.
    owner_status: Mapped[AdStatus]
    published_at: Mapped[datetime | None]
    expires_at: Mapped[datetime | None]

    photos: Mapped[list[AdPhoto]] = relationship(
        order_by=AdPhoto.position, cascade="all, delete-orphan"
    )

    @classmethod
    def build_lifecycle_filter(cls) -> ColumnElement[bool]:
        return and_(
            cls.owner_status.in_([AdStatus.ACTIVE, AdStatus.SOLD]),
            cls.expires_at > get_current_time(),
        )
