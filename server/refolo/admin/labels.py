"""The words that editors see for enum values."""

from enum import StrEnum
from typing import Any

from refolo.crew.models import CrewPostType
from refolo.ingestion.models import ImportSource
from refolo.ingestion.options import DateOrder
from refolo.magazine.models import ArticleCategory
from refolo.market.models import AdCategory
from refolo.moderation.models import ActionType, ReportTargetType
from refolo.wind.models import SpotKind

# Keyed by class first, because members of different StrEnums with one value are equal.
LABELS_BY_ENUM_CLASS: dict[type[StrEnum], dict[Any, str]] = {
    ActionType: {
        ActionType.RESTORE: "Restored",
        ActionType.REMOVE: "Removed",
        ActionType.DISMISS: "Reports dismissed",
        ActionType.SUSPEND: "Suspended",
        ActionType.REINSTATE: "Reinstated",
    },
    AdCategory: {AdCategory.WING_FOIL: "Wing & foil"},
    ArticleCategory: {
        ArticleCategory.DIVING_FISHING: "Diving & fishing",
        ArticleCategory.CYCLING_OUTDOOR: "Cycling & outdoor",
        ArticleCategory.INTERVIEWS_REPORTS: "Interviews & reports",
    },
    CrewPostType: {CrewPostType.OFFER_A_BERTH: "Berth offered"},
    DateOrder: {
        DateOrder.DAY_FIRST: "Day first (31/01)",
        DateOrder.MONTH_FIRST: "Month first (01/31)",
    },
    ImportSource: {ImportSource.INBOX: "Automatic import", ImportSource.CLI: "Command line"},
    ReportTargetType: {
        ReportTargetType.AD: "Market ad",
        ReportTargetType.CREW: "Crew post",
        ReportTargetType.REPORT: "Condition report",
        ReportTargetType.USER: "Member",
    },
    SpotKind: {SpotKind.STATION: "Weather station"},
}


def get_label(member: StrEnum) -> str:
    """Return the label of `member`, which defaults to its name in sentence case."""
    default_label = member.name.replace("_", " ").capitalize()
    return LABELS_BY_ENUM_CLASS.get(type(member), {}).get(member, default_label)
