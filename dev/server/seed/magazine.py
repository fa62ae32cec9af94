"""Sample articles, videos, editions and favourites, from the files in assets/magazine."""

import re
import tomllib
from datetime import date, datetime, timedelta
from pathlib import Path
from typing import Any

from refolo.clock import get_current_time, get_region_date
from refolo.extensions import db
from refolo.magazine.models import Article, ArticleCategory, Favourite, FavouriteType
from refolo.magazine.publishing import create_edition, create_video
from refolo.media.models import MediaFile
from refolo.media.service import get_media_url, store_image

ASSET_DIRECTORY = Path(__file__).parent / "assets" / "magazine"
IMAGE_REFERENCE_PATTERN = re.compile(r"image:([a-z-]+)")
MEMBER1_FAVOURITES = [
    (FavouriteType.ARTICLE, "last-lookout"),
    (FavouriteType.ARTICLE, "start-in-current"),
    (FavouriteType.ARTICLE, "why-pellaro-blows"),
    (FavouriteType.VIDEO, "under-scilla"),
]


def load_entries(file_name: str, key: str) -> list[dict[str, Any]]:
    return tomllib.loads((ASSET_DIRECTORY / file_name).read_text(encoding="utf-8"))[key]


def get_publication_time(entry: dict[str, Any]) -> datetime | None:
    if "age_hours" not in entry:
        return None
    return get_current_time() - timedelta(hours=entry["age_hours"])


def get_issue_date(age_months: int) -> date:
    today = get_region_date()
    year, month_index = divmod(today.year * 12 + today.month - 1 - age_months, 12)
    return date(year, month_index + 1, 1)


def store_sample_image(image_name: str) -> MediaFile:
    with (ASSET_DIRECTORY / "images" / f"{image_name}.jpg").open("rb") as stream:
        return store_image(stream)


def seed_articles() -> None:
    db.session.add_all(
        [
            Article(
                id=entry["id"],
                title=entry["title"],
                author_name=entry["author"],
                category=ArticleCategory(entry["category"]),
                cover=store_sample_image(entry["image"]),
                body_md=IMAGE_REFERENCE_PATTERN.sub(
                    lambda match: get_media_url(store_sample_image(match[1])), entry["body"]
                ),
                published_at=get_publication_time(entry),
            )
            for entry in load_entries("articles.toml", "articles")
        ]
    )


def seed_videos() -> None:
    for entry in load_entries("catalog.toml", "videos"):
        with (ASSET_DIRECTORY / "videos" / f"{entry['id']}.mp4").open("rb") as stream:
            video = create_video(entry["title"], stream, get_publication_time(entry))
        video.id = entry["id"]


def seed_editions() -> None:
    for entry in load_entries("catalog.toml", "editions"):
        with (ASSET_DIRECTORY / "editions" / f"{entry['id']}.pdf").open("rb") as stream:
            edition = create_edition(entry["title"], get_issue_date(entry["age_months"]), stream)
        edition.id = entry["id"]


def seed_magazine() -> None:
    seed_articles()
    seed_videos()
    seed_editions()
    db.session.add_all(
        Favourite(user_id="member1", item_type=item_type, item_id=item_id)
        for item_type, item_id in MEMBER1_FAVOURITES
    )
    db.session.flush()
