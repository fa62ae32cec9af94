"""What a visitor may see of a shared article, spot, event or ad."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal

from babel.dates import format_date, format_interval
from babel.numbers import format_currency, format_decimal
from markupsafe import Markup

from refolo.clock import get_current_time
from refolo.context import get_config
from refolo.events.service import get_event
from refolo.magazine.markdown import extract_outline, render_markdown
from refolo.magazine.service import get_article
from refolo.market.models import AdStatus
from refolo.market.queries import get_ad
from refolo.media.models import MediaFile
from refolo.sharing.labels import LABELS_BY_LANGUAGE
from refolo.wind.models import Spot
from refolo.wind.readings import MAX_READING_AGE
from refolo.wind.service import find_latest_reading, get_spot

LOCALE_BY_LANGUAGE = {"en": "en_GB", "it": "it_IT"}


@dataclass(frozen=True)
class Preview:
    title: str
    # Plain text for the preview tags. Chat apps cache it, so it holds no live value.
    description: str
    overline: str = ""
    details: Sequence[str | None] = ()
    # Markup is embedded as it is; a plain string is escaped and keeps its line breaks.
    body: Markup | str = ""
    image: MediaFile | None = None
    is_indexable: bool = True


def build_article_preview(article_id: str, language: str) -> Preview:
    labels = LABELS_BY_LANGUAGE[language]
    article = get_article(article_id)
    outline = extract_outline(article.body_md)
    assert article.published_at is not None
    publication_time = article.published_at.astimezone(get_config().region.time_zone)
    return Preview(
        title=article.title,
        description=outline.summary,
        overline=labels[article.category],
        details=[
            article.author_name,
            format_date(publication_time, "long", LOCALE_BY_LANGUAGE[language]),
            labels["reading_time"].format(minutes=outline.reading_minutes),
        ],
        body=render_markdown(article.body_md),
        image=article.cover,
    )


def format_live_reading(spot: Spot, language: str) -> str | None:
    """Return None when the latest reading is missing or outdated."""
    reading = find_latest_reading(spot)
    if reading is None or get_current_time() - reading.time > MAX_READING_AGE:
        return None
    return LABELS_BY_LANGUAGE[language]["reading"].format(
        speed=format_decimal(reading.speed_kn, locale=LOCALE_BY_LANGUAGE[language]),
        time=reading.time.astimezone(get_config().region.time_zone).strftime("%H:%M"),
    )


def build_spot_preview(spot_id: str, language: str) -> Preview:
    labels = LABELS_BY_LANGUAGE[language]
    spot = get_spot(spot_id)
    description = labels["spot_description"].format(name=spot.name)
    return Preview(
        title=spot.name,
        description=description,
        overline=labels["spot_overline"],
        details=[format_live_reading(spot, language)],
        body=description,
    )


def build_event_preview(event_id: str, language: str) -> Preview:
    event = get_event(event_id)
    dates = format_interval(
        event.start_date, event.end_date, "yMMMd", locale=LOCALE_BY_LANGUAGE[language]
    )
    return Preview(
        title=event.title,
        description=f"{dates} · {event.venue}",
        overline=LABELS_BY_LANGUAGE[language]["event_overline"],
        details=[dates, event.venue, event.organiser],
        body=event.description,
    )


def format_price(price_cents: int, language: str) -> str:
    if price_cents == 0:
        return LABELS_BY_LANGUAGE[language]["free"]
    return format_currency(Decimal(price_cents) / 100, "EUR", locale=LOCALE_BY_LANGUAGE[language])


def build_ad_preview(ad_id: str, language: str) -> Preview:
    """The seller is not named, and search engines are asked not to index the page."""
    labels = LABELS_BY_LANGUAGE[language]
    ad = get_ad(ad_id, viewer=None)
    is_sold = ad.status == AdStatus.SOLD
    price = labels["sold"] if is_sold else format_price(ad.price_cents, language)
    details = [price, labels[ad.condition], ad.town]
    return Preview(
        title=ad.title,
        description=" · ".join(details),
        overline=labels["ad_overline"],
        details=details,
        body=ad.description,
        image=next(iter(ad.media_files), None),
        is_indexable=False,
    )


def build_not_found_preview(language: str) -> Preview:
    labels = LABELS_BY_LANGUAGE[language]
    description = labels["not_found_description"]
    return Preview(labels["not_found_title"], description, body=description, is_indexable=False)
