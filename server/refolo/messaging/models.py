from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from refolo.accounts.models import User
from refolo.database import Base, CreationTime, PrimaryKey
from refolo.moderation.models import ModeratedModel


class SubjectType(StrEnum):
    AD = "ad"
    CREW = "crew"


class Thread(Base):
    __tablename__ = "threads"
    __table_args__ = (UniqueConstraint("subject_type", "subject_id", "initiator_id"),)

    id: Mapped[PrimaryKey]
    subject_type: Mapped[SubjectType]
    # No foreign key: the thread outlives an erased ad or crew post.
    subject_id: Mapped[str]
    owner_id: Mapped[str] = mapped_column(ForeignKey("users.id"), index=True)
    initiator_id: Mapped[str] = mapped_column(ForeignKey("users.id"), index=True)
    # The `sequence` of the newest message.
    last_sequence: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[CreationTime]

    @property
    def member_ids(self) -> list[str]:
        return [self.owner_id, self.initiator_id]


class ThreadMembership(Base):
    """One member's view of a thread. The thread list and the unread total read its indexes."""

    __tablename__ = "thread_memberships"
    __table_args__ = (
        Index(None, "user_id", "last_activity_at", "thread_id"),
        Index(
            "ix_thread_memberships_unread",
            "user_id",
            postgresql_where="last_received_sequence > last_read_sequence",
        ),
    )

    thread_id: Mapped[str] = mapped_column(
        ForeignKey("threads.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"), primary_key=True)
    peer_id: Mapped[str] = mapped_column(ForeignKey("users.id"), index=True)
    last_received_sequence: Mapped[int] = mapped_column(default=0)
    last_read_sequence: Mapped[int] = mapped_column(default=0)
    # NULL keeps the thread out of the owner's list until the first message arrives.
    last_activity_at: Mapped[datetime | None]

    thread: Mapped[Thread] = relationship(lazy="joined", innerjoin=True)
    peer: Mapped[User] = relationship(foreign_keys=peer_id, lazy="joined", innerjoin=True)


class Message(ModeratedModel):
    """`user_id` is the sender and `created_at` the sending time."""

    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("user_id", "idempotency_key"),
        UniqueConstraint("thread_id", "sequence"),
        Index(None, "user_id", "created_at"),
    )
    outlives_author = True

    thread_id: Mapped[str] = mapped_column(ForeignKey("threads.id", ondelete="CASCADE"))
    # Counts from 1 within the thread, in commit order.
    sequence: Mapped[int]
    text: Mapped[str]
