from enum import StrEnum

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from refolo.database import Base, CreationTime, PrimaryKey


class MediaKind(StrEnum):
    IMAGE = "image"
    VIDEO = "video"
    PDF = "pdf"


class MediaFile(Base):
    __tablename__ = "media_files"

    id: Mapped[PrimaryKey]
    kind: Mapped[MediaKind]
    # The uploading member. NULL for the magazine's own files.
    user_id: Mapped[str | None] = mapped_column(ForeignKey("users.id"), index=True)
    byte_count: Mapped[int]
    width: Mapped[int | None]
    height: Mapped[int | None]
    created_at: Mapped[CreationTime]
