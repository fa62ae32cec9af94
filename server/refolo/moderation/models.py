from enum import StrEnum

from sqlalchemy import CheckConstraint, ColumnElement, ForeignKey, UniqueConstraint, true
from sqlalchemy.orm import Mapped, mapped_column

from refolo.accounts.ownership import OwnedModel
from refolo.database import Base, CreationTime, PrimaryKey


class HiddenReason(StrEnum):
    EXPIRED = "expired"
    REPORTED = "reported"
    REMOVED = "removed"


class ReportTargetType(StrEnum):
    AD = "ad"
    CREW = "crew"
    REPORT = "report"
    MESSAGE = "message"
    USER = "user"


class ReportReason(StrEnum):
    SPAM = "spam"
    OFFENSIVE = "offensive"
    FRAUD = "fraud"
    OTHER = "other"


class ReportStatus(StrEnum):
    OPEN = "open"
    ACTIONED = "actioned"
    DISMISSED = "dismissed"


class ModeratedModel(OwnedModel):
    """Member content that moderation can hide.

    Moderation writes `moderation_reason` only, and the owner writes the lifecycle columns only,
    so no edit by the owner can restore hidden content.
    """

    __abstract__ = True

    moderation_reason: Mapped[HiddenReason | None]

    @classmethod
    def build_lifecycle_filter(cls) -> ColumnElement[bool]:
        """Match the rows that are published and not expired, closed or deleted at this time."""
        return true()


class Report(Base):
    __tablename__ = "reports"
    __table_args__ = (UniqueConstraint("target_type", "target_id", "reporter_id"),)

    id: Mapped[PrimaryKey]
    reporter_id: Mapped[str] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    target_type: Mapped[ReportTargetType]
    target_id: Mapped[str]
    reason: Mapped[ReportReason]
    note: Mapped[str | None]
    status: Mapped[ReportStatus] = mapped_column(default=ReportStatus.OPEN)
    created_at: Mapped[CreationTime]


class Block(Base):
    __tablename__ = "blocks"
    __table_args__ = (CheckConstraint("blocker_id <> blocked_id", name="distinct_users"),)

    blocker_id: Mapped[str] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    blocked_id: Mapped[str] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    created_at: Mapped[CreationTime]
