"""Interprets CAP alerts: which ones count, what they withdraw and which warnings they carry."""

from collections import Counter, defaultdict
from collections.abc import Hashable, Sequence
from datetime import datetime, timedelta
from typing import Any

from refolo.ingestion.cap.areas import find_covered_ports
from refolo.ingestion.context import ImportContext
from refolo.ingestion.errors import RefusedFileError, locate_refusal
from refolo.ingestion.limits import MAX_IDENTIFIER_LENGTH
from refolo.ingestion.records import CapMessage, MessageKey, WarningRecord
from refolo.sea.models import WarningLevel

# Protezione Civile bulletins never have `references`, and are in Italian without saying so.
BULLETIN_IDENTIFIER_PREFIX = "DPC_BULLETIN"
DEFAULT_DURATION = timedelta(hours=24)
LEVEL_BY_AWARENESS_NUMBER = {
    "1": None,
    "2": WarningLevel.YELLOW,
    "3": WarningLevel.ORANGE,
    "4": WarningLevel.RED,
}
LEVEL_BY_SEVERITY = {
    "moderate": WarningLevel.YELLOW,
    "severe": WarningLevel.ORANGE,
    "extreme": WarningLevel.RED,
}

# Values loaded by the schemas in schemas.py.
Alert = dict[str, Any]
Info = dict[str, Any]


def build_messages(alerts: Sequence[Alert], context: ImportContext) -> list[CapMessage]:
    return [build_message(alert, context) for alert in alerts if is_relevant(alert)]


def is_bulletin(alert: Alert) -> bool:
    return bool(alert["identifier"].startswith(BULLETIN_IDENTIFIER_PREFIX))


def is_relevant(alert: Alert) -> bool:
    """An Error is a corrected bulletin. From other senders, it only rejects a message."""
    has_effect = alert["msg_type"] in ("Alert", "Update", "Cancel") or is_bulletin(alert)
    return alert["status"] == "Actual" and alert["scope"] == "Public" and has_effect


def build_message(alert: Alert, context: ImportContext) -> CapMessage:
    key = MessageKey(alert["sender"], alert["identifier"])
    is_cancellation = alert["msg_type"] == "Cancel"
    is_revision = is_cancellation or alert["msg_type"] == "Update"
    referenced_keys = parse_references(alert["references"]) if is_revision else []
    return CapMessage(
        key=key,
        sent_at=alert["sent"],
        withdrawn_keys=[other_key for other_key in referenced_keys if other_key != key],
        is_bulletin=is_bulletin(alert),
        warnings=[] if is_cancellation else build_warnings(alert, context),
    )


def parse_references(text: str) -> list[MessageKey]:
    keys = []
    for reference in text.split():
        fields = reference.split(",")
        if len(fields) != 3 or max(map(len, fields)) > MAX_IDENTIFIER_LENGTH:
            raise RefusedFileError(f"references: {reference!r} is not 'sender,identifier,sent'.")
        keys.append(MessageKey(fields[0], fields[1]))
    return keys


def find_parameter_number(info: Info, name: str) -> str | None:
    """Return the leading number of a MeteoAlarm parameter such as "2; yellow; Moderate"."""
    values = [item["value"] for item in info["parameter"] if item["value_name"].lower() == name]
    return str(values[0].partition(";")[0].strip()) if values else None


def find_level(info: Info) -> WarningLevel | None:
    """Return None for a green level, which is no warning."""
    awareness_number = find_parameter_number(info, "awareness_level")
    if awareness_number in LEVEL_BY_AWARENESS_NUMBER:
        return LEVEL_BY_AWARENESS_NUMBER[awareness_number]
    return LEVEL_BY_SEVERITY.get(info["severity"].lower())


def get_period(alert: Alert, info: Info) -> tuple[datetime, datetime]:
    valid_from = info["onset"] or info["effective"] or alert["sent"]
    return valid_from, info["expires"] or valid_from + DEFAULT_DURATION


def get_language(alert: Alert, info: Info) -> str:
    default_language = "it" if is_bulletin(alert) else "en"
    return str((info["language"] or default_language).lower())


def group_translations(alert: Alert) -> list[dict[str, Info]]:
    """Return one `{language: info}` for each hazard and period of `alert`."""
    groups: dict[Hashable, dict[str, Info]] = defaultdict(dict)
    occurrence_counts: Counter[Hashable] = Counter()
    for info in alert["info"]:
        shapes = frozenset(
            shape
            for area in info["area"]
            for shape in [*area["polygon"], *area["circle"], *(c["value"] for c in area["geocode"])]
        )
        hazard = find_parameter_number(info, "awareness_type")
        subject = (hazard, find_level(info), get_period(alert, info), shapes)
        language = get_language(alert, info)
        # Blocks with the same subject and language are separate hazards, paired in order.
        groups[subject, occurrence_counts[subject, language]][language] = info
        occurrence_counts[subject, language] += 1
    return list(groups.values())


def find_translation(info_by_language: dict[str, Info], language_code: str) -> Info | None:
    matches = (info for tag, info in info_by_language.items() if tag[:2] == language_code)
    return next(matches, None)


def get_headline(info: Info | None) -> str | None:
    return ((info["headline"] or info["event"]).rstrip(": ") or None) if info else None


def get_text(info: Info | None) -> str | None:
    if info is None:
        return None
    return "\n\n".join(filter(None, [info["description"], info["instruction"]])) or None


def build_warnings(alert: Alert, context: ImportContext) -> list[WarningRecord]:
    warnings = []
    for info_by_language in group_translations(alert):
        italian_info = find_translation(info_by_language, "it")
        english_info = find_translation(info_by_language, "en")
        # A message in neither language is shown as it is, in place of the English text.
        info = italian_info or english_info or next(iter(info_by_language.values()))
        if italian_info is None:
            english_info = info

        level = find_level(info)
        valid_from, valid_to = get_period(alert, info)
        if level is None or valid_to <= valid_from:
            continue
        with locate_refusal(f"info {alert['info'].index(info) + 1}"):
            area_name, port_ids = match_areas(info, context)
        warning = WarningRecord(
            area=area_name,
            level=level,
            headline_en=get_headline(english_info),
            headline_it=get_headline(italian_info),
            text_en=get_text(english_info),
            text_it=get_text(italian_info),
            valid_from=valid_from,
            valid_to=valid_to,
            port_ids=port_ids,
        )
        warnings.append(warning)
    return warnings


def match_areas(info: Info, context: ImportContext) -> tuple[str, list[str]]:
    """Return the names of the areas that cover a port (all names if none does) and the port ids."""
    area_names = []
    port_ids: set[str] = set()
    for area in info["area"]:
        if ports := find_covered_ports(area, context.ports):
            area_names.append(area["area_desc"])
            port_ids.update(port.id for port in ports)
    area_names = area_names or [area["area_desc"] for area in info["area"]]
    return "; ".join(dict.fromkeys(filter(None, area_names))), sorted(port_ids)
