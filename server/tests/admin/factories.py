from datetime import timedelta
from io import BytesIO

import av
from factory import LazyFunction, Sequence
from PIL import Image
from sqlalchemy import select

from refolo.clock import get_current_time
from refolo.extensions import db
from refolo.ingestion.models import ImportLog, ImportSource, ImportStatus
from refolo.magazine.models import Article, ArticleCategory
from refolo.moderation.models import ReportReason
from refolo.moderation.reports import create_report
from refolo.sea.models import WarningLevel, WeatherWarning
from refolo.wind.stations import create_station
from tests.media.factories import create_image_bytes
from tests.support.factories import BaseFactory, UserFactory


class ArticleFactory(BaseFactory):
    class Meta:
        model = Article

    title = Sequence(lambda index: f"Article {index}")
    body_md = "Forty boats started."
    category = ArticleCategory.REGATTAS
    published_at = LazyFunction(get_current_time)


class WarningFactory(BaseFactory):
    class Meta:
        model = WeatherWarning

    area = Sequence(lambda index: f"Area {index}")
    level = WarningLevel.ORANGE
    text_en = "Gale from the south."
    valid_from = LazyFunction(get_current_time)
    valid_to = LazyFunction(lambda: get_current_time() + timedelta(hours=6))


class RefusedImportFactory(BaseFactory):
    class Meta:
        model = ImportLog

    file_name = "tides.csv"
    source = ImportSource.INBOX
    status = ImportStatus.REFUSED


def add_rows(*rows):
    db.session.add_all(rows)
    db.session.commit()


def list_rows(model):
    """Return the rows as the last request left them."""
    db.session.expire_all()
    return db.session.scalars(select(model)).all()


def add_station(spot):
    station, _key = create_station(spot)
    db.session.commit()
    return station


def add_reports(target_type, target, count=1, note=None):
    for _index in range(count):
        create_report(UserFactory(), target_type, target.id, ReportReason.SPAM, note)
    db.session.commit()


def create_image_upload():
    return BytesIO(create_image_bytes()), "photo.jpg"


def create_text_upload(text="Not media.", file_name="notes.txt"):
    return BytesIO(text.encode()), file_name


def create_pdf_upload(page_count=2):
    stream = BytesIO()
    first_page, *other_pages = [Image.new("RGB", (210, 297), "teal")] * page_count
    first_page.save(stream, "PDF", save_all=True, append_images=other_pages)
    stream.seek(0)
    return stream, "edition.pdf"


def create_video_upload(duration_sec=3):
    stream = BytesIO()
    with av.open(stream, "w", format="mp4") as container:
        video = container.add_stream("h264", rate=1, width=64, height=64, pix_fmt="yuv420p")
        for _index in range(duration_sec):
            container.mux(video.encode(av.VideoFrame.from_image(Image.new("RGB", (64, 64)))))
        container.mux(video.encode())
    stream.seek(0)
    return stream, "video.mp4"
