from datetime import date
from enum import StrEnum

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from refolo.database import Base, CreationTime, PrimaryKey


class EventSport(StrEnum):
    SAILING = "sailing"
    KITESURF = "kitesurf"
    WINDSURF = "windsurf"
    WINGFOIL = "wingfoil"
    DIVING = "diving"
    CYCLING = "cycling"
    OTHER = "other"


class Event(Base):
    __tablename__ = "events"
    __table_args__ = (Index(None, "start_date", "id"),)

    id: Mapped[PrimaryKey]
    title: Mapped[str]
    sport: Mapped[EventSport]
    start_date: Mapped[date]
    end_date: Mapped[date]
    venue: Mapped[str]
    organiser: Mapped[str]
    description: Mapped[str]


class SeasonEntry(Base):
    __tablename__ = "season_entries"

    user_id: Mapped[str] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    event_id: Mapped[str] = mapped_column(
        ForeignKey("events.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    added_at: Mapped[CreationTime]
