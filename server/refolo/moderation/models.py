from enum import StrEnum
from typing import ClassVar

from sqlalchemy import CheckConstraint, ColumnElement, ForeignKey, Index, UniqueConstraint, true
from sqlalchemy.orm import Mapped, mapped_column, relationship

from refolo.accounts.models import User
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


class ActionType(StrEnum):
    RESTORE = "restore"
    REMOVE = "remove"
    DISMISS = "dismiss"
    SUSPEND = "suspend"
    REINSTATE = "reinstate"


class ModeratedModel(OwnedModel):
    """Member content that moderation can hide.

    Moderation writes `moderation_reason` only, and the owner writes the lifecycle columns only,
    so no edit by the owner can restore hidden content.
    """

    __abstract__ = True
    # True for content that stays visible, anonymised, after its author deletes their account.
    outlives_author: ClassVar[bool] = False

    moderation_reason: Mapped[HiddenReason | None]

    @classmethod
    def build_lifecycle_filter(cls) -> ColumnElement[bool]:
        """Match the rows that are published and not expired, closed or deleted at this time."""
        return true()


class Report(Base):
    __tablename__ = "reports"
    __table_args__ = (
        UniqueConstraint("target_type", "target_id", "reporter_id"),
        Index(None, "status", "created_at"),
    )

    id: Mapped[PrimaryKey]
    reporter_id: Mapped[str] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    target_type: Mapped[ReportTargetType]
    target_id: Mapped[str]
    reason: Mapped[ReportReason]
    note: Mapped[str | None]
    status: Mapped[ReportStatus] = mapped_column(default=ReportStatus.OPEN)
    # True from an item's first open report until staff have been e-mailed about it.
    is_notification_pending: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]

    reporter: Mapped[User] = relationship()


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

    blocked_user: Mapped[User] = relationship(foreign_keys=[blocked_id])


class ModerationAction(Base):
    """The audit record of one staff decision."""

    __tablename__ = "moderation_actions"
    __table_args__ = (Index(None, "target_type", "target_id"),)

    id: Mapped[PrimaryKey]
    moderator_id: Mapped[str] = mapped_column(ForeignKey("users.id"), index=True)
    action: Mapped[ActionType]
    target_type: Mapped[ReportTargetType]
    target_id: Mapped[str]
    created_at: Mapped[CreationTime]

    moderator: Mapped[User] = relationship()
