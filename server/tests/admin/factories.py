from datetime import timedelta
from io import BytesIO

from factory import LazyFunction, Sequence
from sqlalchemy import select

from refolo.clock import get_current_time
from refolo.extensions import db
from refolo.ingestion.models import ImportLog, ImportSource, ImportStatus
from refolo.moderation.models import ReportReason
from refolo.moderation.reports import create_report
from refolo.sea.models import WarningLevel, WeatherWarning
from refolo.wind.stations import create_station
from tests.magazine.factories import create_pdf_stream, create_video_stream
from tests.media.factories import create_image_bytes
from tests.support.factories import BaseFactory, UserFactory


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


def create_pdf_upload(page_count):
    return create_pdf_stream(["blue"] * page_count), "edition.pdf"


def create_video_upload(duration_sec=3):
    return create_video_stream(["blue"] * duration_sec), "video.mp4"
