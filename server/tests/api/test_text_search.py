import pytest
from sqlalchemy import select

from refolo.extensions import db
from refolo.market.models import Ad
from refolo.text_search import build_search_filter
from tests.support.factories import AdFactory


@pytest.mark.parametrize(
    ("title", "query"),
    [("Muta <taglia M>", "taglia"), ("Muta 4/3", "3"), ("Kite&bar; completo", "bar")],
)
def test_search_finds_word_next_to_punctuation(title, query):
    ad = AdFactory(title=title, description="")

    found_ad = db.session.scalar(select(Ad).where(build_search_filter(Ad.search_vector, query)))

    assert found_ad == ad
