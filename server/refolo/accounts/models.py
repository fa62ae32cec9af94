from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from refolo.database import Base, CreationTime, PrimaryKey


class SpeedUnit(StrEnum):
    KNOTS = "kn"
    KILOMETRES_PER_HOUR = "kmh"
    METRES_PER_SECOND = "ms"


class Language(StrEnum):
    ENGLISH = "en"
    ITALIAN = "it"


class Appearance(StrEnum):
    SYSTEM = "system"
    LIGHT = "light"
    DARK = "dark"


class UserStatus(StrEnum):
    ACTIVE = "active"
    SUSPENDED = "suspended"
    DELETED = "deleted"


class User(Base):
    __tablename__ = "users"

    id: Mapped[PrimaryKey]
    email: Mapped[str | None] = mapped_column(unique=True)
    display_name: Mapped[str | None]
    terms_accepted_at: Mapped[datetime | None]
    units: Mapped[SpeedUnit] = mapped_column(default=SpeedUnit.KNOTS)
    language: Mapped[Language] = mapped_column(default=Language.ENGLISH)
    appearance: Mapped[Appearance] = mapped_column(default=Appearance.SYSTEM)
    home_spot_id: Mapped[str | None] = mapped_column(ForeignKey("spots.id", ondelete="SET NULL"))
    notifications_enabled: Mapped[bool] = mapped_column(default=True)
    email_alerts_enabled: Mapped[bool] = mapped_column(default=False)
    push_token: Mapped[str | None] = mapped_column(unique=True)
    status: Mapped[UserStatus] = mapped_column(default=UserStatus.ACTIVE)
    is_staff: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]
    # When the erasure job removed the data of a deleted user.
    erased_at: Mapped[datetime | None]

    @property
    def is_profile_complete(self) -> bool:
        return self.display_name is not None and self.terms_accepted_at is not None


class AuthSession(Base):
    """One issued token. Deleting the row revokes the token."""

    __tablename__ = "auth_sessions"

    id: Mapped[PrimaryKey]
    user_id: Mapped[str] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    created_at: Mapped[CreationTime]


class SignInCode(Base):
    """The latest unused code of one address. A successful sign-in deletes the row."""

    __tablename__ = "sign_in_codes"

    email_hash: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]
    attempt_count: Mapped[int]
    # The codes requested for this address in the rate-limit window that ends at `window_ends_at`.
    request_count: Mapped[int]
    window_ends_at: Mapped[datetime]
