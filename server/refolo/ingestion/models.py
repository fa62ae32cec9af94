from enum import StrEnum

from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from refolo.database import Base, CreationTime, PrimaryKey


class ImportStatus(StrEnum):
    IMPORTED = "imported"
    REFUSED = "refused"


class ImportSource(StrEnum):
    INBOX = "inbox"
    CLI = "cli"
    BACK_OFFICE = "back_office"


class ImportLog(Base):
    __tablename__ = "import_logs"

    id: Mapped[PrimaryKey]
    file_name: Mapped[str]
    source: Mapped[ImportSource]
    status: Mapped[ImportStatus]
    # Rows written, by kind of data.
    counts: Mapped[dict[str, int]] = mapped_column(JSONB, default=dict)
    # The cause of a refusal.
    message: Mapped[str | None]
    created_at: Mapped[CreationTime] = mapped_column(index=True)
