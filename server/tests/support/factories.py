"""One factory per model that several features use. Each call commits its row."""

from datetime import timedelta

from factory import LazyAttribute, LazyFunction, Sequence, SubFactory
from factory.alchemy import SQLAlchemyModelFactory

from refolo.accounts.models import User
from refolo.clock import get_current_time, get_region_date
from refolo.conditions.models import ConditionReport, SeaState
from refolo.crew.models import CrewPost, CrewPostType
from refolo.extensions import db
from refolo.market.models import Ad, AdCategory, AdCondition, AdStatus
from refolo.wind.compass import CompassPoint
from refolo.wind.models import Spot, SpotKind, WindReading


class BaseFactory(SQLAlchemyModelFactory):
    class Meta:
        abstract = True
        sqlalchemy_session = db.session
        sqlalchemy_session_persistence = "commit"


class UserFactory(BaseFactory):
    class Meta:
        model = User

    email = Sequence(lambda index: f"user{index}@example.org")
    display_name = Sequence(lambda index: f"User {index}")
    terms_accepted_at = LazyFunction(get_current_time)


class SpotFactory(BaseFactory):
    class Meta:
        model = Spot

    name = Sequence(lambda index: f"Spot {index}")
    lat = 38.2
    lon = 15.6
    kind = SpotKind.SPOT


class PortFactory(SpotFactory):
    name = Sequence(lambda index: f"Port {index}")
    kind = SpotKind.PORT


class WindReadingFactory(BaseFactory):
    class Meta:
        model = WindReading

    spot_id = LazyFunction(lambda: SpotFactory().id)
    time = LazyFunction(get_current_time)
    minute = LazyAttribute(lambda reading: reading.time.replace(second=0, microsecond=0))
    speed_kn = 18
    gust_kn = 24
    dir_deg = 270


class ConditionReportFactory(BaseFactory):
    class Meta:
        model = ConditionReport

    user = SubFactory(UserFactory)
    spot_id = LazyFunction(lambda: SpotFactory().id)
    speed_kn = 20
    dir = CompassPoint.NNE
    sea_state = SeaState.CHOPPY


class AdFactory(BaseFactory):
    class Meta:
        model = Ad

    user = SubFactory(UserFactory)
    title = Sequence(lambda index: f"Freeride kite {index}")
    description = "Complete with bar and bag."
    category = AdCategory.KITE
    condition = AdCondition.USED
    price_cents = 15_000
    town = "Harbourtown"
    owner_status = AdStatus.ACTIVE
    published_at = LazyFunction(get_current_time)
    expires_at = LazyFunction(lambda: get_current_time() + timedelta(days=60))


class CrewPostFactory(BaseFactory):
    class Meta:
        model = CrewPost

    user = SubFactory(UserFactory)
    type = CrewPostType.SEEKING_CREW
    title = Sequence(lambda index: f"Trimmer needed {index}")
    description = "Two days of racing."
    from_date = LazyFunction(lambda: get_region_date() + timedelta(days=7))
    to_date = LazyFunction(lambda: get_region_date() + timedelta(days=8))
    port = "Harbourtown"
    places = 2
