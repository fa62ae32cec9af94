from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from refolo.database import Base, CreationTime, PrimaryKey


class SpotKind(StrEnum):
    SPOT = "spot"
    STATION = "station"
    PORT = "port"


class WindSport(StrEnum):
    SAILING = "sailing"
    KITESURF = "kitesurf"
    WINDSURF = "windsurf"
    WINGFOIL = "wingfoil"


class Spot(Base):
    __tablename__ = "spots"

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    lat: Mapped[float]
    lon: Mapped[float]
    kind: Mapped[SpotKind]
    # WindSport values.
    sports: Mapped[list[str]] = mapped_column(default=list)
    # The nearby spot whose readings this one shows. NULL means its own readings.
    source_spot_id: Mapped[str | None] = mapped_column(ForeignKey("spots.id", ondelete="SET NULL"))
    # Ports only: the reference level of tide heights, and the CAP geocodes that cover the port.
    tide_datum: Mapped[str | None]
    warning_area_codes: Mapped[list[str]] = mapped_column(default=list)

    source_spot: Mapped["Spot | None"] = relationship(remote_side="Spot.id")


class Station(Base):
    """Credentials with which one weather station uploads readings for a spot."""

    __tablename__ = "stations"

    id: Mapped[PrimaryKey]
    spot_id: Mapped[str] = mapped_column(ForeignKey("spots.id", ondelete="CASCADE"), index=True)
    key_hash: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[CreationTime]
    revoked_at: Mapped[datetime | None]

    spot: Mapped[Spot] = relationship()


class WindReading(Base):
    __tablename__ = "wind_readings"

    spot_id: Mapped[str] = mapped_column(
        ForeignKey("spots.id", ondelete="CASCADE"), primary_key=True
    )
    # `time` truncated to the minute: a spot has one reading a minute.
    minute: Mapped[datetime] = mapped_column(primary_key=True)
    time: Mapped[datetime]
    speed_kn: Mapped[float]
    gust_kn: Mapped[float | None]
    dir_deg: Mapped[int | None]


class ForecastPoint(Base):
    __tablename__ = "forecast_points"

    spot_id: Mapped[str] = mapped_column(
        ForeignKey("spots.id", ondelete="CASCADE"), primary_key=True
    )
    time: Mapped[datetime] = mapped_column(primary_key=True)
    issued_at: Mapped[datetime]
    speed_kn: Mapped[float]
    gust_kn: Mapped[float | None]
    dir_deg: Mapped[int]
    air_temp_c: Mapped[float | None]
    pressure_hpa: Mapped[float | None]
    wave_height_m: Mapped[float | None]
