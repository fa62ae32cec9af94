"""Opens threads, stores messages and moves read markers."""

from sqlalchemy import delete, exists, select, update

from refolo.accounts.models import User
from refolo.extensions import db
from refolo.messaging.models import Message, Thread, ThreadMembership
from refolo.moderation.models import Block


def anonymize_messages(user: User) -> None:
    """Detach the messages of the deleted `user` from that account. Peers keep their text.

    Call it before erasing the blocks on `user`: a blocker's threads must not reappear.
    """
    blocker_ids = select(Block.blocker_id).where(Block.blocked_id == user.id)
    db.session.execute(
        delete(ThreadMembership).where(
            (ThreadMembership.user_id == user.id)
            | ((ThreadMembership.peer_id == user.id) & ThreadMembership.user_id.in_(blocker_ids))
        )
    )
    db.session.execute(
        delete(Thread).where(
            (Thread.owner_id == user.id) | (Thread.initiator_id == user.id),
            ~exists().where(ThreadMembership.thread_id == Thread.id),
        )
    )
    db.session.execute(
        update(Message).where(Message.user_id == user.id).values(idempotency_key=None)
    )
