from datetime import datetime

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from refolo.accounts.ownership import OwnedModel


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
    enabled: Mapped[bool] = mapped_column(default=True)
    last_fired_at: Mapped[datetime | None]
