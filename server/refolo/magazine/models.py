from datetime import date, datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from refolo.database import Base, CreationTime, PrimaryKey
from refolo.media.models import MediaFile


class ArticleCategory(StrEnum):
    REGATTAS = "regattas"
    WIND_SPORTS = "wind_sports"
    DIVING_FISHING = "diving_fishing"
    CYCLING_OUTDOOR = "cycling_outdoor"
    CLUBS = "clubs"
    INTERVIEWS_REPORTS = "interviews_reports"


class FavouriteType(StrEnum):
    ARTICLE = "article"
    VIDEO = "video"


class Article(Base):
    __tablename__ = "articles"
    __table_args__ = (Index(None, "published_at", "id"),)

    id: Mapped[PrimaryKey]
    title: Mapped[str]
    author_name: Mapped[str | None]
    body_md: Mapped[str]
    category: Mapped[ArticleCategory]
    cover_id: Mapped[str | None] = mapped_column(ForeignKey("media_files.id"))
    # NULL is a draft; a future time is a scheduled article.
    published_at: Mapped[datetime | None]

    cover: Mapped[MediaFile | None] = relationship()


class Video(Base):
    __tablename__ = "videos"

    id: Mapped[PrimaryKey]
    title: Mapped[str]
    file_id: Mapped[str] = mapped_column(ForeignKey("media_files.id"))
    thumbnail_id: Mapped[str] = mapped_column(ForeignKey("media_files.id"))
    duration_sec: Mapped[int]
    published_at: Mapped[datetime | None]

    file: Mapped[MediaFile] = relationship(foreign_keys=[file_id])
    thumbnail: Mapped[MediaFile] = relationship(foreign_keys=[thumbnail_id])


class Edition(Base):
    __tablename__ = "editions"

    id: Mapped[PrimaryKey]
    title: Mapped[str]
    pdf_id: Mapped[str] = mapped_column(ForeignKey("media_files.id"))
    cover_id: Mapped[str] = mapped_column(ForeignKey("media_files.id"))
    issue_date: Mapped[date]

    pdf: Mapped[MediaFile] = relationship(foreign_keys=[pdf_id])
    cover: Mapped[MediaFile] = relationship(foreign_keys=[cover_id])


class Favourite(Base):
    __tablename__ = "favourites"

    user_id: Mapped[str] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    item_type: Mapped[FavouriteType] = mapped_column(primary_key=True)
    item_id: Mapped[str] = mapped_column(primary_key=True)
    added_at: Mapped[CreationTime]
