"""The ads and crew posts that threads are about."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from typing import cast

from sqlalchemy import select
from sqlalchemy.orm import selectinload

from refolo.accounts.models import User
from refolo.crew.models import CrewPost, CrewPostStatus
from refolo.errors import NotFoundError
from refolo.extensions import db
from refolo.market.models import Ad, AdPhoto, AdStatus
from refolo.media.service import get_thumbnail_url
from refolo.messaging.models import SubjectType, Thread
from refolo.moderation.visibility import build_moderation_filter, build_visibility_filter

SubjectKey = tuple[SubjectType, str]


@dataclass(frozen=True)
class SubjectSummary:
    title: str
    # False once the ad has expired or the crew post has closed.
    is_available: bool
    is_sold: bool = False
    thumbnail_url: str | None = None
    price_cents: int | None = None
    from_date: date | None = None
    to_date: date | None = None


def get_visible_subject(viewer: User, subject_type: SubjectType, subject_id: str) -> Ad | CrewPost:
    model: type[Ad | CrewPost] = Ad if subject_type == SubjectType.AD else CrewPost
    subject = db.session.scalar(
        select(model).where(model.id == subject_id, build_visibility_filter(model, viewer))
    )
    if subject is None:
        raise NotFoundError("subject", subject_id)
    return cast(Ad | CrewPost, subject)


def is_sold_ad(subject: Ad | CrewPost) -> bool:
    return subject.owner_status == AdStatus.SOLD


def summarize_ads(viewer: User, ad_ids: list[str]) -> dict[SubjectKey, SubjectSummary]:
    rows = db.session.execute(
        select(Ad, Ad.build_lifecycle_filter())
        .options(selectinload(Ad.photos).joinedload(AdPhoto.media))
        .where(
            Ad.id.in_(ad_ids),
            Ad.owner_status.in_([AdStatus.ACTIVE, AdStatus.SOLD]),
            build_moderation_filter(Ad, viewer),
        )
    )
    return {
        (SubjectType.AD, ad.id): SubjectSummary(
            title=ad.title,
            is_available=is_available,
            is_sold=is_sold_ad(ad),
            thumbnail_url=get_thumbnail_url(ad.photos[0].media) if ad.photos else None,
            price_cents=ad.price_cents,
        )
        for ad, is_available in rows
    }


def summarize_crew_posts(viewer: User, post_ids: list[str]) -> dict[SubjectKey, SubjectSummary]:
    rows = db.session.execute(
        select(CrewPost, CrewPost.build_lifecycle_filter()).where(
            CrewPost.id.in_(post_ids),
            CrewPost.owner_status != CrewPostStatus.DELETED,
            build_moderation_filter(CrewPost, viewer),
        )
    )
    return {
        (SubjectType.CREW, post.id): SubjectSummary(
            title=post.title,
            is_available=is_available,
            from_date=post.from_date,
            to_date=post.to_date,
        )
        for post, is_available in rows
    }


def summarize_subjects(viewer: User, threads: Sequence[Thread]) -> dict[SubjectKey, SubjectSummary]:
    """Describe the subjects of `threads`, except the deleted and the moderated ones.

    An expired or closed subject keeps its summary: a crew still talks after the post has closed.
    """
    subject_ids = [thread.subject_id for thread in threads]
    return summarize_ads(viewer, subject_ids) | summarize_crew_posts(viewer, subject_ids)
