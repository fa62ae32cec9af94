from datetime import datetime
from enum import StrEnum

from sqlalchemy import Column, ForeignKey, Table
from sqlalchemy.orm import Mapped, mapped_column, relationship

from refolo.database import Base, CreationTime, PrimaryKey
from refolo.wind.models import Spot


class TideType(StrEnum):
    HIGH = "high"
    LOW = "low"


class WarningLevel(StrEnum):
    YELLOW = "yellow"
    ORANGE = "orange"
    RED = "red"


class PortSeriesModel(Base):
    """A time series per port."""

    __abstract__ = True

    port_id: Mapped[str] = mapped_column(
        ForeignKey("spots.id", ondelete="CASCADE"), primary_key=True, sort_order=-2
    )
    time: Mapped[datetime] = mapped_column(primary_key=True, sort_order=-1)
    imported_at: Mapped[CreationTime]


class TideEvent(PortSeriesModel):
    __tablename__ = "tide_events"

    type: Mapped[TideType]
    height_m: Mapped[float]


class CurrentInfo(PortSeriesModel):
    __tablename__ = "current_points"

    speed_kn: Mapped[float]
    # The direction that the water flows to. NULL at slack water.
    dir_deg: Mapped[int | None]


warning_ports = Table(
    "warning_ports",
    Base.metadata,
    Column("warning_id", ForeignKey("warnings.id", ondelete="CASCADE"), primary_key=True),
    Column("port_id", ForeignKey("spots.id", ondelete="CASCADE"), primary_key=True),
)


class WeatherWarning(Base):
    __tablename__ = "warnings"

    id: Mapped[PrimaryKey]
    area: Mapped[str]
    level: Mapped[WarningLevel]
    headline_en: Mapped[str | None]
    headline_it: Mapped[str | None]
    text_en: Mapped[str | None]
    text_it: Mapped[str | None]
    valid_from: Mapped[datetime]
    valid_to: Mapped[datetime] = mapped_column(index=True)
    # The CAP message. NULL for a warning from staff or from a JSON record.
    sender: Mapped[str | None]
    message_identifier: Mapped[str | None]
    created_at: Mapped[CreationTime]

    # Without ports, a CAP warning is for another region and any other is for the whole region.
    ports: Mapped[list[Spot]] = relationship(secondary=warning_ports)

    @property
    def port_ids(self) -> list[str]:
        return sorted(port.id for port in self.ports)

    @property
    def default_headline(self) -> str | None:
        return self.headline_en or self.headline_it

    @property
    def default_text(self) -> str:
        return self.text_en or self.text_it or ""
