from datetime import datetime, timedelta
from enum import StrEnum

from sqlalchemy import ColumnElement, ForeignKey, Index, UniqueConstraint, and_
from sqlalchemy.orm import Mapped, mapped_column, relationship

from refolo.clock import get_current_time
from refolo.database import Base
from refolo.media.models import MediaFile
from refolo.moderation.models import HiddenReason, ModeratedModel
from refolo.text_search import create_search_column

AD_LIFETIME = timedelta(days=60)
RENEWAL_WINDOW = timedelta(days=7)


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
    __table_args__ = (
        UniqueConstraint("user_id", "idempotency_key"),
        Index(None, "published_at", "id"),
        Index(None, "category", "published_at", "id"),
        Index(None, "user_id", "created_at", "id"),
        # Without a pending list, a search never scans entries that are not merged yet.
        Index(None, "search_vector", postgresql_using="gin", postgresql_with={"fastupdate": "off"}),
    )

    title: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    category: Mapped[AdCategory]
    condition: Mapped[AdCondition]
    price_cents: Mapped[int]
    town: Mapped[str]
    # The status that the owner chose. Never HIDDEN, which is derived at read time.
    owner_status: Mapped[AdStatus]
    published_at: Mapped[datetime | None]
    expires_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]
    search_vector: Mapped[str] = create_search_column("title", "description", "town")

    photos: Mapped[list[AdPhoto]] = relationship(
        order_by=AdPhoto.position, cascade="all, delete-orphan"
    )

    @property
    def media_files(self) -> list[MediaFile]:
        return [photo.media for photo in self.photos]

    @property
    def is_expired(self) -> bool:
        return self.expires_at is not None and self.expires_at <= get_current_time()

    @property
    def hidden_reason(self) -> HiddenReason | None:
        if self.moderation_reason is None and self.owner_status == AdStatus.ACTIVE:
            return HiddenReason.EXPIRED if self.is_expired else None
        return self.moderation_reason

    @property
    def status(self) -> AdStatus:
        if self.hidden_reason is None or self.owner_status == AdStatus.DELETED:
            return self.owner_status
        return AdStatus.HIDDEN

    @property
    def is_renewable(self) -> bool:
        """Renewal moves an ad to the top of the list, so it opens only shortly before expiry."""
        return (
            self.owner_status == AdStatus.ACTIVE
            and self.moderation_reason is None
            and self.expires_at is not None
            and self.expires_at <= get_current_time() + RENEWAL_WINDOW
        )

    @classmethod
    def build_lifecycle_filter(cls) -> ColumnElement[bool]:
        return and_(
            cls.owner_status.in_([AdStatus.ACTIVE, AdStatus.SOLD]),
            cls.expires_at > get_current_time(),
        )
