"""Erases the rows and files of deleted users.

The `users` row remains, without personal data, as the anonymous sender of their messages.
"""

from typing import Any

from sqlalchemy import Column, delete, select

from refolo.accounts.models import User, UserStatus
from refolo.clock import get_current_time
from refolo.database import Base
from refolo.extensions import db
from refolo.media.models import MediaFile
from refolo.media.service import delete_media
from refolo.messaging.service import anonymize_messages
from refolo.moderation.cleanup import delete_orphaned_reports, restore_unreported_items
from refolo.moderation.targets import CONTENT_MODEL_BY_TARGET_TYPE

BATCH_SIZE = 100


def find_owner_columns() -> list[Column[Any]]:
    """Return the columns that mark a row as a user's own: ON DELETE CASCADE keys to `users`."""
    retained_tables = [
        model.__table__ for model in CONTENT_MODEL_BY_TARGET_TYPE.values() if model.outlives_author
    ]
    return [
        foreign_key.parent
        for table in reversed(Base.metadata.sorted_tables)
        if table not in retained_tables
        for foreign_key in table.foreign_keys
        if foreign_key.column.table is User.__table__ and foreign_key.ondelete == "CASCADE"
    ]


def erase_user(user: User) -> None:
    # First, because it reads the blocks that the next step deletes.
    anonymize_messages(user)
    for column in find_owner_columns():
        db.session.execute(delete(column.table).where(column == user.id))
    for upload in db.session.scalars(select(MediaFile).where(MediaFile.user_id == user.id)).all():
        delete_media(upload)
    # A request that overlapped the deletion may have written these two again.
    user.display_name = None
    user.push_token = None
    user.home_spot_id = None
    user.terms_accepted_at = None
    user.erased_at = get_current_time()


def erase_deleted_users() -> None:
    users = db.session.scalars(
        select(User)
        .where(User.status == UserStatus.DELETED, User.erased_at.is_(None))
        .limit(BATCH_SIZE)
        .with_for_update(key_share=True, skip_locked=True)
    ).all()
    for user in users:
        erase_user(user)
    if users:
        delete_orphaned_reports()
        restore_unreported_items()
