from datetime import datetime

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from refolo.accounts.models import User
from refolo.accounts.ownership import OwnedModel
from refolo.database import Base
from refolo.wind.models import Spot


class WindAlert(OwnedModel):
    __tablename__ = "wind_alerts"
    __table_args__ = (UniqueConstraint("user_id", "idempotency_key"),)

    spot_id: Mapped[str] = mapped_column(ForeignKey("spots.id", ondelete="CASCADE"), index=True)
    min_kn: Mapped[int]
    max_kn: Mapped[int | None]
    # CompassPoint values. Empty matches any direction.
    directions: Mapped[list[str]]
    # 0 is Sunday.
    active_days: Mapped[list[int]]
    # Active from `from_hour` until `to_hour`, exclusive, possibly over midnight. NULL is all day.
    from_hour: Mapped[int | None]
    to_hour: Mapped[int | None]
    enabled: Mapped[bool] = mapped_column(default=True)
    last_fired_at: Mapped[datetime | None]

    spot: Mapped[Spot] = relationship()


class AlertNotification(Base):
    """The reading that fired a member's alert: an entry of their history, and the outbox."""

    __tablename__ = "alert_notifications"
    __table_args__ = (
        Index(None, "user_id", "id"),
        Index(None, "id", postgresql_where=text("is_push_pending OR is_email_pending")),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    user_id: Mapped[str] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    spot_id: Mapped[str] = mapped_column(ForeignKey("spots.id", ondelete="CASCADE"))
    fired_at: Mapped[datetime]
    reading_time: Mapped[datetime]
    speed_kn: Mapped[float]
    gust_kn: Mapped[float | None]
    dir_deg: Mapped[int | None]
    is_push_pending: Mapped[bool] = mapped_column(default=False)
    is_email_pending: Mapped[bool] = mapped_column(default=False)

    user: Mapped[User] = relationship()
    spot: Mapped[Spot] = relationship()
