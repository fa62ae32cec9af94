"""Reduces a dense current table, so that a week of every port fits the app's offline cache."""

from collections.abc import Sequence
from datetime import timedelta

from refolo.sea.models import CurrentInfo

MIN_INTERVAL = timedelta(hours=1)


def is_reversal(first: CurrentInfo, second: CurrentInfo) -> bool:
    if first.dir_deg is None or second.dir_deg is None:
        return False
    return 90 < (first.dir_deg - second.dir_deg) % 360 < 270


def is_turning_point(previous: CurrentInfo, point: CurrentInfo, following: CurrentInfo) -> bool:
    is_maximum = previous.speed_kn < point.speed_kn >= following.speed_kn
    is_minimum = previous.speed_kn > point.speed_kn <= following.speed_kn
    return is_maximum or is_minimum or is_reversal(previous, point) or is_reversal(point, following)


def thin_current_points(points: Sequence[CurrentInfo]) -> list[CurrentInfo]:
    """Keep one point an hour, each maximum and the points around each slack water."""
    kept_points = list(points[:1])
    for previous, point, following in zip(points, points[1:], points[2:], strict=False):
        is_due = following.time - kept_points[-1].time > MIN_INTERVAL
        if is_due or is_turning_point(previous, point, following):
            kept_points.append(point)
    return kept_points + list(points[1:][-1:])
