from datetime import timedelta

from refolo.api.schemas import to_camel_case
from refolo.clock import get_current_time
from refolo.extensions import db
from refolo.magazine.models import Article, ArticleCategory, Edition, Video
from refolo.wind.models import ForecastPoint
from tests.alerts.factories import AlertNotificationFactory, WindAlertFactory
from tests.events.factories import EventFactory
from tests.media.factories import create_photo
from tests.messaging.factories import create_message, create_thread
from tests.support.factories import (
    AdFactory,
    ConditionReportFactory,
    CrewPostFactory,
    PortFactory,
    UserFactory,
    WindReadingFactory,
)


def create_magazine_rows():
    now = get_current_time()
    media = create_photo(None)
    rows = {
        "article_id": Article(
            title="Title", body_md="Text", category=ArticleCategory.CLUBS, published_at=now
        ),
        "video_id": Video(
            title="Title", file=media, thumbnail=media, duration_sec=9, published_at=now
        ),
        "edition_id": Edition(
            title="Title", pdf=media, cover=media, issue_date=now.date(), page_count=4
        ),
    }
    db.session.add_all(rows.values())
    return rows | {"item_id": rows["article_id"]}


def create_sample_rows(member):
    """Return one row for each id parameter of the API, under its snake_case and camelCase name."""
    port = PortFactory()
    peer_ad = AdFactory()
    thread = create_thread(member, peer_ad)
    create_message(thread, peer_ad.user)
    WindReadingFactory(spot_id=port.id, gust_kn=None, dir_deg=None)
    AlertNotificationFactory(user=member, spot=port)
    now = get_current_time()
    next_hour = now.replace(minute=0, second=0, microsecond=0) + timedelta(hours=1)
    db.session.add(
        ForecastPoint(spot_id=port.id, time=next_hour, issued_at=now, speed_kn=9, dir_deg=0)
    )
    rows = create_magazine_rows() | {
        "ad_id": AdFactory(user=member),
        "alert_id": WindAlertFactory(user=member, spot=port),
        "blocked_id": UserFactory(),
        "event_id": EventFactory(),
        "port_id": port,
        "post_id": CrewPostFactory(user=member),
        "report_id": ConditionReportFactory(user=member, spot_id=port.id),
        "spot_id": port,
        "subject_id": peer_ad,
        "target_id": peer_ad,
        "thread_id": thread,
    }
    return rows | {to_camel_case(name): row for name, row in rows.items()}
