"""Sample ads, with one in each status for member1."""

import tomllib
from datetime import timedelta
from pathlib import Path
from typing import Any

from refolo.accounts.models import User
from refolo.clock import get_current_time
from refolo.extensions import db
from refolo.market.models import AD_LIFETIME, Ad, AdCategory, AdCondition, AdPhoto, AdStatus
from refolo.media.models import MediaFile
from refolo.media.service import store_image
from refolo.moderation.models import HiddenReason

ASSET_DIRECTORY = Path(__file__).parent / "assets" / "market"


def store_sample_photo(photo_name: str, user: User) -> MediaFile:
    with (ASSET_DIRECTORY / f"{photo_name}.webp").open("rb") as stream:
        return store_image(stream, user)


def build_ad(ad_id: str, sample: dict[str, Any]) -> Ad:
    seller = db.session.get_one(User, sample["seller"])
    ad = Ad(
        id=ad_id,
        user=seller,
        title=sample["title"],
        description=sample["description"],
        category=AdCategory(sample["category"]),
        condition=AdCondition(sample.get("condition", "used")),
        price_cents=sample["price_cents"],
        town=sample["town"],
        owner_status=AdStatus(sample.get("status", "active")),
        created_at=get_current_time() - timedelta(hours=sample["age_hours"]),
        photos=[
            AdPhoto(position=index, media=store_sample_photo(photo_name, seller))
            for index, photo_name in enumerate(sample["photos"])
        ],
    )
    if ad.owner_status != AdStatus.DRAFT:
        ad.published_at = ad.created_at
        ad.expires_at = ad.created_at + AD_LIFETIME
    if "moderation_reason" in sample:
        ad.moderation_reason = HiddenReason(sample["moderation_reason"])
    return ad


def seed_market() -> None:
    samples = tomllib.loads((ASSET_DIRECTORY / "ads.toml").read_text(encoding="utf-8"))
    for ad_id, sample in samples.items():
        db.session.add(build_ad(ad_id, sample))
    db.session.flush()
