from datetime import date, datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, Index, and_
from sqlalchemy.orm import Mapped, foreign, mapped_column, relationship

from refolo.database import Base, CreationTime, PrimaryKey
from refolo.media.models import MediaFile
from refolo.text_search import create_search_column

# Indexing link targets would make every illustrated article match "media" and "jpg".
BODY_WITHOUT_LINK_TARGETS = r"regexp_replace(body_md, '\]\([^)]*\)', ' ', 'g')"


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
    __table_args__ = (
        Index(None, "published_at", "id"),
        Index(None, "category", "published_at", "id"),
        Index(None, "search_vector", postgresql_using="gin"),
    )

    id: Mapped[PrimaryKey]
    title: Mapped[str]
    author_name: Mapped[str | None]
    body_md: Mapped[str]
    category: Mapped[ArticleCategory]
    cover_id: Mapped[str | None] = mapped_column(ForeignKey("media_files.id"))
    # NULL is a draft; a future time is a scheduled article.
    published_at: Mapped[datetime | None]
    search_vector: Mapped[str] = create_search_column(
        "title", "coalesce(author_name, '')", BODY_WITHOUT_LINK_TARGETS
    )

    cover: Mapped[MediaFile | None] = relationship()


class Video(Base):
    __tablename__ = "videos"
    __table_args__ = (Index(None, "published_at", "id"),)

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
    __table_args__ = (Index(None, "issue_date", "id"),)

    id: Mapped[PrimaryKey]
    title: Mapped[str]
    pdf_id: Mapped[str] = mapped_column(ForeignKey("media_files.id"))
    cover_id: Mapped[str] = mapped_column(ForeignKey("media_files.id"))
    issue_date: Mapped[date]
    page_count: Mapped[int]

    pdf: Mapped[MediaFile] = relationship(foreign_keys=[pdf_id])
    cover: Mapped[MediaFile] = relationship(foreign_keys=[cover_id])


class Favourite(Base):
    __tablename__ = "favourites"
    __table_args__ = (Index(None, "item_id"),)

    user_id: Mapped[str] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    item_type: Mapped[FavouriteType] = mapped_column(primary_key=True)
    item_id: Mapped[str] = mapped_column(primary_key=True)
    added_at: Mapped[CreationTime]

    # item_id refers to one of two tables, so it has no foreign key.
    article: Mapped[Article | None] = relationship(
        primaryjoin=lambda: and_(
            foreign(Favourite.item_id) == Article.id, Favourite.item_type == FavouriteType.ARTICLE
        ),
        viewonly=True,
    )
    video: Mapped[Video | None] = relationship(
        primaryjoin=lambda: and_(
            foreign(Favourite.item_id) == Video.id, Favourite.item_type == FavouriteType.VIDEO
        ),
        viewonly=True,
    )
