from datetime import date
from enum import StrEnum

from sqlalchemy import ColumnElement, Index, UniqueConstraint, and_
from sqlalchemy.orm import Mapped, mapped_column

from refolo.clock import get_region_date
from refolo.moderation.models import ModeratedModel


class CrewPostType(StrEnum):
    OFFER_A_BERTH = "offer-a-berth"
    SEEKING_CREW = "seeking-crew"
    REQUEST = "request"


class CrewPostStatus(StrEnum):
    ACTIVE = "active"
    CLOSED = "closed"
    HIDDEN = "hidden"
    DELETED = "deleted"


class CrewPost(ModeratedModel):
    __tablename__ = "crew_posts"
    __table_args__ = (
        UniqueConstraint("user_id", "idempotency_key"),
        Index(None, "owner_status", "created_at", "id"),
        Index(None, "owner_status", "type", "created_at", "id"),
        Index(None, "user_id", "created_at", "id"),
    )

    type: Mapped[CrewPostType]
    title: Mapped[str]
    description: Mapped[str]
    from_date: Mapped[date]
    to_date: Mapped[date]
    port: Mapped[str]
    places: Mapped[int]
    # The status that the owner chose. Never HIDDEN, which is derived at read time.
    owner_status: Mapped[CrewPostStatus] = mapped_column(default=CrewPostStatus.ACTIVE)

    @property
    def has_ended(self) -> bool:
        return self.to_date < get_region_date()

    @property
    def status(self) -> CrewPostStatus:
        if self.owner_status == CrewPostStatus.DELETED:
            return CrewPostStatus.DELETED
        if self.moderation_reason is not None:
            return CrewPostStatus.HIDDEN
        return CrewPostStatus.CLOSED if self.has_ended else self.owner_status

    @classmethod
    def build_lifecycle_filter(cls) -> ColumnElement[bool]:
        return and_(cls.owner_status == CrewPostStatus.ACTIVE, cls.to_date >= get_region_date())
