"""Reads the `alert` objects of MeteoAlarm's JSON feed."""

from typing import Any

from refolo.ingestion.cap.schemas import ALERT_SCHEMA
from refolo.ingestion.validation import load_document


def parse_json_alert(alert: Any) -> Any:
    return load_document(ALERT_SCHEMA, remove_empty_values(alert))


def remove_empty_values(value: Any, depth: int = 8) -> Any:
    """Drop null and "" members, which stand for absent elements, down to `depth` levels."""
    if depth and isinstance(value, list):
        return [remove_empty_values(item, depth - 1) for item in value]
    if depth and isinstance(value, dict):
        return {
            key: remove_empty_values(item, depth - 1)
            for key, item in value.items()
            if item not in (None, "")
        }
    return value
