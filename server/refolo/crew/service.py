from datetime import date, timedelta
from typing import Any

from sqlalchemy import ColumnElement, and_, func, or_, select, update
from sqlalchemy.orm import joinedload

from refolo.accounts.models import User
from refolo.accounts.ownership import find_by_idempotency_key, lock_user
from refolo.api.pagination import Page, paginate
from refolo.clock import get_region_date
from refolo.crew.models import CrewPost, CrewPostStatus, CrewPostType
from refolo.errors import ConflictError, InvalidInputError, NotFoundError
from refolo.extensions import db
from refolo.moderation.visibility import build_visibility_filter

MAX_DAYS_FROM_TODAY = 730
SORT_COLUMNS = (CrewPost.created_at, CrewPost.id)


def build_ownership_filter(user: User) -> ColumnElement[bool]:
    return and_(CrewPost.user_id == user.id, CrewPost.owner_status != CrewPostStatus.DELETED)


def list_posts(
    viewer: User | None, post_type: CrewPostType | None, cursor: str | None, limit: int
) -> Page[CrewPost]:
    statement = (
        select(CrewPost)
        .options(joinedload(CrewPost.user, innerjoin=True))
        .where(build_visibility_filter(CrewPost, viewer))
    )
    if post_type is not None:
        statement = statement.where(CrewPost.type == post_type)
    return paginate(statement, SORT_COLUMNS, cursor=cursor, limit=limit)


def list_own_posts(user: User, cursor: str | None, limit: int) -> Page[CrewPost]:
    statement = select(CrewPost).where(build_ownership_filter(user))
    return paginate(statement, SORT_COLUMNS, cursor=cursor, limit=limit)


def count_own_posts(user: User) -> int:
    statement = select(func.count(CrewPost.id)).where(build_ownership_filter(user))
    return db.session.execute(statement).scalar_one()


def get_post(viewer: User | None, post_id: str) -> CrewPost:
    """Return a visible post. Its owner also reads it while it is closed or hidden."""
    is_readable = build_visibility_filter(CrewPost, viewer)
    if viewer is not None:
        is_readable = or_(is_readable, build_ownership_filter(viewer))
    post = db.session.scalar(select(CrewPost).where(CrewPost.id == post_id, is_readable))
    if post is None:
        raise NotFoundError("crew post", post_id)
    return post


def lock_own_post(user: User, post_id: str) -> CrewPost:
    post = db.session.scalar(
        select(CrewPost)
        .where(CrewPost.id == post_id, build_ownership_filter(user))
        .with_for_update()
    )
    if post is None:
        raise NotFoundError("crew post", post_id)
    return post


def check_dates(from_date: date, to_date: date) -> None:
    today = get_region_date()
    if to_date < from_date:
        message = f"toDate {to_date} is before fromDate {from_date}."
        raise InvalidInputError("crew_dates_reversed", message)
    if to_date < today:
        message = f"toDate {to_date} is before the region's current date {today}."
        raise InvalidInputError("crew_dates_past", message)
    if max(to_date - today, today - from_date) > timedelta(days=MAX_DAYS_FROM_TODAY):
        message = f"fromDate and toDate must be within {MAX_DAYS_FROM_TODAY} days of {today}."
        raise InvalidInputError("crew_dates_out_of_range", message)


def check_not_ended(post: CrewPost) -> None:
    if post.has_ended:
        raise ConflictError("crew_post_ended", f"The post ended on toDate {post.to_date}.")


def create_post(user: User, values: dict[str, Any]) -> CrewPost:
    lock_user(user)
    existing_post = find_by_idempotency_key(CrewPost, user, values["idempotency_key"])
    if existing_post is not None:
        return existing_post

    check_dates(values["from_date"], values["to_date"])
    post = CrewPost(user=user, **values)
    db.session.add(post)
    return post


def update_post(user: User, post_id: str, values: dict[str, Any]) -> CrewPost:
    post = lock_own_post(user, post_id)
    check_not_ended(post)
    check_dates(values["from_date"], values["to_date"])
    for name, value in values.items():
        setattr(post, name, value)
    return post


def close_post(user: User, post_id: str) -> CrewPost:
    post = lock_own_post(user, post_id)
    post.owner_status = CrewPostStatus.CLOSED
    return post


def reopen_post(user: User, post_id: str) -> CrewPost:
    post = lock_own_post(user, post_id)
    check_not_ended(post)
    post.owner_status = CrewPostStatus.ACTIVE
    return post


def delete_post(user: User, post_id: str) -> None:
    post = lock_own_post(user, post_id)
    post.owner_status = CrewPostStatus.DELETED
    # A draft on the phone may still hold the key; sending it again must create a new post.
    post.idempotency_key = None


def close_ended_posts() -> None:
    """Move ended posts out of the board's index range. Reads exclude them already."""
    db.session.execute(
        update(CrewPost)
        .where(CrewPost.owner_status == CrewPostStatus.ACTIVE, CrewPost.to_date < get_region_date())
        .values(owner_status=CrewPostStatus.CLOSED)
    )
