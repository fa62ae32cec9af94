from datetime import datetime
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
    content_hash: Mapped[str | None] = mapped_column(index=True)
    # The time at which the file's warnings were current. NULL for other kinds of data.
    warnings_issued_at: Mapped[datetime | None] = mapped_column(index=True)
    created_at: Mapped[CreationTime] = mapped_column(index=True)


class CapMessageState(Base):
    """A CAP message that was imported or referenced. It makes the delivery order irrelevant."""

    __tablename__ = "cap_message_states"

    sender: Mapped[str] = mapped_column(primary_key=True)
    identifier: Mapped[str] = mapped_column(primary_key=True)
    sent_at: Mapped[datetime]
    is_withdrawn: Mapped[bool]
