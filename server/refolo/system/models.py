from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from refolo.database import Base


class JobRun(Base):
    """The latest successful run of a periodic job."""

    __tablename__ = "job_runs"

    name: Mapped[str] = mapped_column(primary_key=True)
    succeeded_at: Mapped[datetime]
