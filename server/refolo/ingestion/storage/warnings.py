"""Stores warnings, and applies the updates and cancellations of CAP messages."""

import hashlib
from collections import Counter
from collections.abc import Sequence
from dataclasses import asdict

from sqlalchemy import ColumnElement, delete, func, insert, select

from refolo.extensions import db
from refolo.ingestion.models import CapMessageState
from refolo.ingestion.records import CapMessage, MessageKey, WarningRecord
from refolo.sea.models import WeatherWarning, warning_ports


def insert_warning(warning_id: str, record: WarningRecord, key: MessageKey | None = None) -> None:
    values = asdict(record)
    port_ids = values.pop("port_ids")
    if key:
        values |= {"sender": key.sender, "message_identifier": key.identifier}
    db.session.execute(insert(WeatherWarning).values(id=warning_id, **values))
    if port_ids:
        links = [{"warning_id": warning_id, "port_id": port_id} for port_id in port_ids]
        db.session.execute(insert(warning_ports), links)


def delete_warnings(*conditions: ColumnElement[bool]) -> int:
    statement = delete(WeatherWarning).where(*conditions).returning(WeatherWarning.id)
    return len(db.session.scalars(statement).all())


def delete_message_warnings(key: MessageKey) -> int:
    return delete_warnings(
        WeatherWarning.sender == key.sender, WeatherWarning.message_identifier == key.identifier
    )


def store_warnings(warning_by_id: dict[str, WarningRecord]) -> int:
    for warning_id, record in warning_by_id.items():
        delete_warnings(WeatherWarning.id == warning_id)
        insert_warning(warning_id, record)
    return len(warning_by_id)


def store_cap_messages(messages: Sequence[CapMessage]) -> Counter[str]:
    counts: Counter[str] = Counter()
    for message in sorted(messages, key=lambda message: message.sent_at):
        counts["withdrawn_warnings"] += withdraw_referenced_messages(message)
        if is_superseded(message):
            counts["superseded_messages"] += 1
            continue

        delete_message_warnings(message.key)
        if message.is_bulletin:
            is_from_sender = WeatherWarning.sender == message.key.sender
            counts["withdrawn_warnings"] += delete_warnings(is_from_sender)
        save_state(message.key, message, is_withdrawn=False)
        for index, record in enumerate(message.warnings):
            warning_id = hashlib.sha256(repr((*message.key, index)).encode()).hexdigest()[:32]
            insert_warning(warning_id, record, message.key)
            counts["warnings"] += 1
            counts["warnings_without_port"] += not record.port_ids
    return counts


def withdraw_referenced_messages(message: CapMessage) -> int:
    """Return the number of warnings deleted. A referenced message may arrive later, or never."""
    for key in message.withdrawn_keys:
        save_state(key, message, is_withdrawn=True)
    return sum(delete_message_warnings(key) for key in message.withdrawn_keys)


def save_state(key: MessageKey, cause: CapMessage, is_withdrawn: bool) -> None:
    state = CapMessageState(**key._asdict(), sent_at=cause.sent_at, is_withdrawn=is_withdrawn)
    db.session.merge(state)


def is_superseded(message: CapMessage) -> bool:
    """Return whether `message` was withdrawn, or a later revision or bulletin was imported."""
    if message.is_bulletin:
        latest_sent_at = db.session.scalar(
            select(func.max(CapMessageState.sent_at)).filter_by(sender=message.key.sender)
        )
        return latest_sent_at is not None and latest_sent_at > message.sent_at
    state = db.session.get(CapMessageState, tuple(message.key))
    return state is not None and (state.is_withdrawn or state.sent_at > message.sent_at)
