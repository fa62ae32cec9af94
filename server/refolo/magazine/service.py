"""Reads published content. Drafts and scheduled items are filtered here, at read time."""

from typing import TypeVar

from sqlalchemy import ColumnElement, Select, select
from sqlalchemy.orm import joinedload

from refolo.api.pagination import Page, paginate
from refolo.clock import get_current_time
from refolo.errors import NotFoundError
from refolo.extensions import db
from refolo.magazine.models import Article, ArticleCategory, Edition, Video
from refolo.text_search import build_search_filter

Item = TypeVar("Item", Article, Video, Edition)


def build_published_filter(model: type[Article] | type[Video]) -> ColumnElement[bool]:
    return model.published_at <= get_current_time()


def select_articles() -> Select[Article]:
    return select(Article).where(build_published_filter(Article)).options(joinedload(Article.cover))


def select_videos() -> Select[Video]:
    return (
        select(Video)
        .where(build_published_filter(Video))
        .options(joinedload(Video.file), joinedload(Video.thumbnail))
    )


def select_editions() -> Select[Edition]:
    return select(Edition).options(joinedload(Edition.pdf), joinedload(Edition.cover))


def get_item(statement: Select[Item], model: type[Item], item_id: str) -> Item:
    item = db.session.scalar(statement.where(model.id == item_id))
    if item is None:
        raise NotFoundError(model.__name__.lower(), item_id)
    return item


def get_article(article_id: str) -> Article:
    return get_item(select_articles(), Article, article_id)


def get_video(video_id: str) -> Video:
    return get_item(select_videos(), Video, video_id)


def get_edition(edition_id: str) -> Edition:
    return get_item(select_editions(), Edition, edition_id)


def list_articles(
    limit: int,
    cursor: str | None = None,
    category: ArticleCategory | None = None,
    search_query: str = "",
) -> Page[Article]:
    statement = select_articles()
    if category:
        statement = statement.where(Article.category == category)
    if search_query:
        statement = statement.where(build_search_filter(Article.search_vector, search_query))
    return paginate(statement, [Article.published_at, Article.id], cursor=cursor, limit=limit)


def list_videos(limit: int, cursor: str | None = None) -> Page[Video]:
    return paginate(select_videos(), [Video.published_at, Video.id], cursor=cursor, limit=limit)


def list_editions(limit: int, cursor: str | None = None) -> Page[Edition]:
    return paginate(select_editions(), [Edition.issue_date, Edition.id], cursor=cursor, limit=limit)
