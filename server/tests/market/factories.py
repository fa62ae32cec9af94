from datetime import timedelta

from refolo.clock import get_current_time
from refolo.market.models import AdStatus
from refolo.media.service import get_media_url
from tests.media.factories import create_photo
from tests.support.factories import AdFactory


def create_ad_aged(day_count, **attributes):
    publication_time = get_current_time() - timedelta(days=day_count)
    expiry_time = publication_time + timedelta(days=60)
    return AdFactory(published_at=publication_time, expires_at=expiry_time, **attributes)


def create_draft(**attributes):
    return AdFactory(owner_status=AdStatus.DRAFT, published_at=None, expires_at=None, **attributes)


def create_photo_urls(user, photo_count):
    return [get_media_url(create_photo(user)) for _ in range(photo_count)]
