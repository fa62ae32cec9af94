"""A member's saved articles and videos."""

from sqlalchemy import Select, delete, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import joinedload

from refolo.accounts.models import User
from refolo.api.pagination import Page, paginate
from refolo.extensions import db
from refolo.magazine.models import Article, Favourite, FavouriteType, Video
from refolo.magazine.service import build_published_filter, get_article, get_video

GETTER_BY_ITEM_TYPE = {FavouriteType.ARTICLE: get_article, FavouriteType.VIDEO: get_video}


def select_favourites(user: User) -> Select[Favourite]:
    """A favourite is kept while its item is unpublished, and is listed again afterwards."""
    return select(Favourite).where(
        Favourite.user_id == user.id,
        or_(
            Favourite.article.has(build_published_filter(Article)),
            Favourite.video.has(build_published_filter(Video)),
        ),
    )


def list_favourites(
    user: User, limit: int, cursor: str | None = None, item_type: FavouriteType | None = None
) -> Page[Favourite]:
    statement = select_favourites(user).options(
        joinedload(Favourite.article).joinedload(Article.cover),
        joinedload(Favourite.video).options(joinedload(Video.file), joinedload(Video.thumbnail)),
    )
    if item_type:
        statement = statement.where(Favourite.item_type == item_type)
    return paginate(statement, [Favourite.added_at, Favourite.item_id], cursor=cursor, limit=limit)


def list_favourite_keys(user: User) -> Page[Favourite]:
    """Return every favourite of `user` in one page, without loading the items."""
    statement = select_favourites(user).order_by(Favourite.added_at.desc())
    return Page(db.session.scalars(statement).all())


def add_favourite(user: User, item_type: FavouriteType, item_id: str) -> None:
    """Idempotent. Raises NotFoundError unless the item is published."""
    GETTER_BY_ITEM_TYPE[item_type](item_id)
    db.session.execute(
        insert(Favourite)
        .values(user_id=user.id, item_type=item_type, item_id=item_id)
        .on_conflict_do_nothing()
    )


def remove_favourite(user: User, item_type: FavouriteType, item_id: str) -> None:
    db.session.execute(
        delete(Favourite).filter_by(user_id=user.id, item_type=item_type, item_id=item_id)
    )


def delete_item_favourites(item_type: FavouriteType, item_id: str) -> None:
    db.session.execute(delete(Favourite).filter_by(item_type=item_type, item_id=item_id))
