"""Rows that a member creates: their owner, idempotency key and write lock."""

from typing import TypeVar

from sqlalchemy import ForeignKey, select
from sqlalchemy.orm import Mapped, declared_attr, mapped_column, relationship

from refolo.accounts.models import User
from refolo.database import Base, CreationTime, PrimaryKey
from refolo.extensions import db


class OwnedModel(Base):
    """Each subclass declares UniqueConstraint("user_id", "idempotency_key")."""

    __abstract__ = True

    id: Mapped[PrimaryKey] = mapped_column(sort_order=-1)
    user_id: Mapped[str] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    idempotency_key: Mapped[str | None]
    created_at: Mapped[CreationTime]

    @declared_attr
    def user(cls) -> Mapped[User]:
        return relationship(User)


Owned = TypeVar("Owned", bound=OwnedModel)


def lock_user(user: User) -> None:
    """Serialise the writes of `user` until commit, so that count limits hold under concurrency."""
    db.session.execute(select(User.id).where(User.id == user.id).with_for_update(key_share=True))


def find_by_idempotency_key(model: type[Owned], user: User, key: str | None) -> Owned | None:
    """Return the row created by an earlier request with `key`. Call `lock_user` first."""
    if key is None:
        return None
    return db.session.scalar(
        select(model).where(model.user_id == user.id, model.idempotency_key == key)
    )
