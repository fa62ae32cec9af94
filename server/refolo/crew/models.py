from datetime import date
from enum import StrEnum

from sqlalchemy import ColumnElement, UniqueConstraint, and_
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
    __table_args__ = (UniqueConstraint("user_id", "idempotency_key"),)

    type: Mapped[CrewPostType]
    title: Mapped[str]
    description: Mapped[str]
    from_date: Mapped[date]
    to_date: Mapped[date]
    port: Mapped[str]
    places: Mapped[int]
    # The status that the owner chose. Never HIDDEN, which is derived at read time.
    owner_status: Mapped[CrewPostStatus] = mapped_column(default=CrewPostStatus.ACTIVE)

    @classmethod
    def build_lifecycle_filter(cls) -> ColumnElement[bool]:
        return and_(cls.owner_status == CrewPostStatus.ACTIVE, cls.to_date >= get_region_date())
