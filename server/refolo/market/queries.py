"""Reads ads."""

from sqlalchemy import ColumnElement, Select, and_, func, or_, select
from sqlalchemy.orm import selectinload

from refolo.accounts.models import User
from refolo.api.pagination import DEFAULT_PAGE_SIZE, Page, paginate
from refolo.errors import NotFoundError
from refolo.extensions import db
from refolo.market.models import Ad, AdCategory, AdPhoto, AdStatus
from refolo.moderation.visibility import build_visibility_filter
from refolo.text_search import build_search_filter


def select_ads() -> Select[Ad]:
    return select(Ad).options(
        selectinload(Ad.user), selectinload(Ad.photos).joinedload(AdPhoto.media)
    )


def build_owner_filter(owner: User) -> ColumnElement[bool]:
    return and_(Ad.user_id == owner.id, Ad.owner_status != AdStatus.DELETED)


def list_ads(
    viewer: User | None,
    *,
    search_text: str = "",
    category: AdCategory | None = None,
    cursor: str | None = None,
    limit: int = DEFAULT_PAGE_SIZE,
) -> Page[Ad]:
    statement = select_ads().where(build_visibility_filter(Ad, viewer))
    if category is not None:
        statement = statement.where(Ad.category == category)
    if search_text:
        statement = statement.where(build_search_filter(Ad.search_vector, search_text))
    return paginate(statement, [Ad.published_at, Ad.id], cursor=cursor, limit=limit)


def list_own_ads(
    owner: User, *, cursor: str | None = None, limit: int = DEFAULT_PAGE_SIZE
) -> Page[Ad]:
    statement = select_ads().where(build_owner_filter(owner))
    return paginate(statement, [Ad.created_at, Ad.id], cursor=cursor, limit=limit)


def count_own_ads(owner: User) -> int:
    return db.session.scalars(select(func.count(Ad.id)).where(build_owner_filter(owner))).one()


def get_ad(ad_id: str, viewer: User | None) -> Ad:
    """Return a visible ad, or the viewer's own ad in any status but deleted."""
    access_filter = build_visibility_filter(Ad, viewer)
    if viewer is not None:
        access_filter = or_(access_filter, build_owner_filter(viewer))
    ad = db.session.scalar(select_ads().where(Ad.id == ad_id, access_filter))
    if ad is None:
        raise NotFoundError("ad", ad_id)
    return ad
