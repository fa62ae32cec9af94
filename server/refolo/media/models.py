from enum import StrEnum

from sqlalchemy import BigInteger, ForeignKey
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
    # For an image, the sum of its renditions.
    byte_count: Mapped[int] = mapped_column(BigInteger)
    width: Mapped[int | None]
    height: Mapped[int | None]
    created_at: Mapped[CreationTime]
