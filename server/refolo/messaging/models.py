from enum import StrEnum

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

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
    created_at: Mapped[CreationTime]


class Message(ModeratedModel):
    """`user_id` is the sender and `created_at` the sending time."""

    __tablename__ = "messages"
    __table_args__ = (UniqueConstraint("user_id", "idempotency_key"),)

    thread_id: Mapped[str] = mapped_column(ForeignKey("threads.id", ondelete="CASCADE"))
    text: Mapped[str]
