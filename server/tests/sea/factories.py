from datetime import timedelta

from factory import LazyFunction

from refolo.clock import get_current_time
from refolo.sea.models import CurrentInfo, TideEvent, TideType, WarningLevel, WeatherWarning
from tests.support.factories import BaseFactory


class TideEventFactory(BaseFactory):
    class Meta:
        model = TideEvent

    time = LazyFunction(get_current_time)
    type = TideType.HIGH
    height_m = 0.21


class CurrentInfoFactory(BaseFactory):
    class Meta:
        model = CurrentInfo

    time = LazyFunction(get_current_time)
    speed_kn = 2.4
    dir_deg = 210


class WarningFactory(BaseFactory):
    class Meta:
        model = WeatherWarning

    area = "Strait"
    level = WarningLevel.YELLOW
    text_en = "Gale force 8."
    valid_from = LazyFunction(get_current_time)
    valid_to = LazyFunction(lambda: get_current_time() + timedelta(hours=6))
