"""The lifecycle of an ad."""

from collections.abc import Sequence
from datetime import timedelta
from typing import Any

from sqlalchemy import delete, select

from refolo.accounts.models import User
from refolo.accounts.ownership import find_by_idempotency_key, lock_user
from refolo.clock import get_current_time
from refolo.errors import ConflictError, NotFoundError
from refolo.extensions import db
from refolo.market.models import AD_LIFETIME, RENEWAL_WINDOW, Ad, AdPhoto, AdStatus
from refolo.market.queries import build_owner_filter
from refolo.media.service import resolve_own_photos

# Moderators can still review the photos of a deleted ad for this long.
DELETED_AD_PHOTO_LIFETIME = timedelta(days=30)
NEXT_STATUSES_BY_STATUS = {
    AdStatus.DRAFT: {AdStatus.ACTIVE},
    AdStatus.ACTIVE: {AdStatus.SOLD},
    AdStatus.SOLD: {AdStatus.ACTIVE},
}


def create_ad(owner: User, *, idempotency_key: str | None = None, **values: Any) -> Ad:
    """Create an ad. A repeated `idempotency_key` returns the first ad unchanged."""
    lock_user(owner)
    if existing_ad := find_by_idempotency_key(Ad, owner, idempotency_key):
        return existing_ad
    ad = Ad(user=owner, idempotency_key=idempotency_key, owner_status=AdStatus.DRAFT)
    apply_changes(ad, **values)
    db.session.add(ad)
    db.session.flush()
    return ad


def update_ad(owner: User, ad_id: str, **values: Any) -> Ad:
    ad = lock_own_ad(owner, ad_id)
    apply_changes(ad, **values)
    return ad


def renew_ad(owner: User, ad_id: str) -> Ad:
    ad = lock_own_ad(owner, ad_id)
    if not ad.is_renewable:
        message = (
            f"Only an ad that is expired or expires within {RENEWAL_WINDOW.days} days, and that "
            "is neither sold nor hidden by moderation, can be renewed."
        )
        raise ConflictError("ad_not_renewable", message)
    start_listing_period(ad)
    return ad


def delete_ad(owner: User, ad_id: str) -> None:
    ad = lock_own_ad(owner, ad_id)
    ad.owner_status = AdStatus.DELETED
    ad.deleted_at = get_current_time()
    # A draft on the phone may still hold the key; sending it again must create a new ad.
    ad.idempotency_key = None


def detach_photos_of_deleted_ads() -> None:
    deletion_cutoff = get_current_time() - DELETED_AD_PHOTO_LIFETIME
    deleted_ad_ids = select(Ad.id).where(Ad.deleted_at < deletion_cutoff)
    db.session.execute(delete(AdPhoto).where(AdPhoto.ad_id.in_(deleted_ad_ids)))


def lock_own_ad(owner: User, ad_id: str) -> Ad:
    ad = db.session.scalar(
        select(Ad).where(Ad.id == ad_id, build_owner_filter(owner)).with_for_update()
    )
    if ad is None:
        raise NotFoundError("ad", ad_id)
    return ad


def apply_changes(
    ad: Ad,
    *,
    photo_urls: Sequence[str] | None = None,
    status: str | None = None,
    **column_values: Any,
) -> None:
    if photo_urls is not None:
        photos = resolve_own_photos(ad.user, photo_urls)
        ad.photos = [AdPhoto(position=index, media=photo) for index, photo in enumerate(photos)]
    if status is not None and status != ad.owner_status:
        change_status(ad, AdStatus(status))
    for column_name, value in column_values.items():
        setattr(ad, column_name, value)


def change_status(ad: Ad, status: AdStatus) -> None:
    if status not in NEXT_STATUSES_BY_STATUS[ad.owner_status]:
        message = f"status cannot change from {ad.owner_status} to {status}."
        raise ConflictError("ad_status_conflict", message)
    if status == AdStatus.ACTIVE and (ad.published_at is None or ad.is_expired):
        start_listing_period(ad)
    ad.owner_status = status


def start_listing_period(ad: Ad) -> None:
    ad.published_at = get_current_time()
    ad.expires_at = ad.published_at + AD_LIFETIME
