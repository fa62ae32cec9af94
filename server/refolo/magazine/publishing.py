"""Creates and deletes the magazine's content, together with its files and favourites."""

from datetime import date, datetime
from io import BytesIO
from typing import IO

from PIL.Image import Image

from refolo.extensions import db
from refolo.magazine.favourites import delete_item_favourites
from refolo.magazine.inspection import inspect_pdf, inspect_video
from refolo.magazine.models import Article, Edition, FavouriteType, Video
from refolo.media.models import MediaFile, MediaKind
from refolo.media.service import delete_media, store_file, store_image


def store_rendered_image(image: Image) -> MediaFile:
    stream = BytesIO()
    image.save(stream, "JPEG", quality=95)
    stream.seek(0)
    return store_image(stream)


def create_video(
    title: str, stream: IO[bytes], published_at: datetime | None, thumbnail: IO[bytes] | None = None
) -> Video:
    """Store the MP4 in `stream`. Without the image stream `thumbnail`, a frame is used."""
    details = inspect_video(stream)
    video = Video(
        title=title,
        thumbnail=store_image(thumbnail) if thumbnail else store_rendered_image(details.frame),
        file=store_file(stream, MediaKind.VIDEO),
        duration_sec=details.duration_sec,
        published_at=published_at,
    )
    db.session.add(video)
    db.session.flush()
    return video


def create_edition(title: str, issue_date: date, stream: IO[bytes]) -> Edition:
    """Store the PDF in `stream`, with its first page as the cover."""
    details = inspect_pdf(stream)
    edition = Edition(
        title=title,
        issue_date=issue_date,
        page_count=details.page_count,
        cover=store_rendered_image(details.first_page),
        pdf=store_file(stream, MediaKind.PDF),
    )
    db.session.add(edition)
    db.session.flush()
    return edition


def delete_with_media(item: Article | Video | Edition, *media_files: MediaFile | None) -> None:
    db.session.delete(item)
    db.session.flush()
    for media in filter(None, media_files):
        delete_media(media)


def delete_article(article: Article) -> None:
    """Images in the body are kept, because other articles may embed them."""
    delete_item_favourites(FavouriteType.ARTICLE, article.id)
    delete_with_media(article, article.cover)


def delete_video(video: Video) -> None:
    delete_item_favourites(FavouriteType.VIDEO, video.id)
    delete_with_media(video, video.file, video.thumbnail)


def delete_edition(edition: Edition) -> None:
    delete_with_media(edition, edition.pdf, edition.cover)
