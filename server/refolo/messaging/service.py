"""Opens threads, stores messages and moves read markers."""

from datetime import timedelta

from sqlalchemy import delete, exists, func, select, update

from refolo.accounts.models import User, UserStatus
from refolo.accounts.ownership import find_by_idempotency_key, lock_user
from refolo.clock import get_current_time
from refolo.errors import ConflictError, ForbiddenError, NotFoundError, RateLimitError
from refolo.extensions import db
from refolo.messaging.models import Message, SubjectType, Thread, ThreadMembership
from refolo.messaging.queries import get_visible_membership
from refolo.messaging.subjects import get_visible_subject, is_sold_ad
from refolo.moderation.models import Block
from refolo.moderation.visibility import build_block_filter

MAX_MESSAGES_PER_MINUTE = 60
EMPTY_THREAD_LIFETIME = timedelta(days=30)


def check_not_blocked(user: User, peer_id: str) -> None:
    if db.session.scalar(select(build_block_filter(user.id, peer_id))):
        raise ForbiddenError("blocked", "One of the two members has blocked the other.")


def open_thread(user: User, subject_type: SubjectType, subject_id: str) -> ThreadMembership:
    """Return the membership of `user` in their thread about a subject, creating it once."""
    subject = get_visible_subject(user, subject_type, subject_id)
    if subject.user_id == user.id:
        raise ConflictError("own_subject", f"The caller owns subjectId {subject_id!r}.")
    check_not_blocked(user, subject.user_id)

    lock_user(user)
    thread_key = {"subject_type": subject_type, "subject_id": subject_id, "initiator_id": user.id}
    thread = db.session.scalar(select(Thread).filter_by(**thread_key))
    if thread is None:
        if is_sold_ad(subject):
            raise ConflictError("subject_sold", f"The ad {subject_id!r} is sold.")
        thread = Thread(owner_id=subject.user_id, **thread_key)
        add_memberships(thread)
    return get_visible_membership(user, thread.id)


def add_memberships(thread: Thread) -> None:
    db.session.add_all(
        [
            ThreadMembership(thread=thread, user_id=thread.owner_id, peer_id=thread.initiator_id),
            ThreadMembership(
                thread=thread,
                user_id=thread.initiator_id,
                peer_id=thread.owner_id,
                last_activity_at=get_current_time(),
            ),
        ]
    )
    db.session.flush()


def check_message_rate(sender: User) -> None:
    """Count stored messages, so that the limit holds across processes without Redis."""
    recent_count = db.session.execute(
        select(func.count()).where(
            Message.user_id == sender.id,
            Message.created_at > get_current_time() - timedelta(minutes=1),
        )
    ).scalar_one()
    if recent_count >= MAX_MESSAGES_PER_MINUTE:
        message = f"A member may send {MAX_MESSAGES_PER_MINUTE} messages per minute."
        raise RateLimitError("rate_limited", message)


def send_message(
    sender: User, thread_id: str, text: str, idempotency_key: str | None
) -> tuple[Message, bool]:
    """Store a message. Returns it with False when `idempotency_key` had already stored it."""
    lock_user(sender)
    stored_message = find_by_idempotency_key(Message, sender, idempotency_key)
    if stored_message is not None:
        return stored_message, False

    membership = db.session.get(ThreadMembership, (thread_id, sender.id))
    if membership is None:
        raise NotFoundError("thread", thread_id)
    check_not_blocked(sender, membership.peer_id)
    if membership.peer.status != UserStatus.ACTIVE:
        raise ForbiddenError("recipient_unavailable", "The recipient's account is not active.")
    check_message_rate(sender)
    return append_message(membership, text, idempotency_key), True


def append_message(membership: ThreadMembership, text: str, idempotency_key: str | None) -> Message:
    # The row lock lasts until commit, so no reader sees sequence N + 1 before sequence N.
    sequence = db.session.execute(
        update(Thread)
        .where(Thread.id == membership.thread_id)
        .values(last_sequence=Thread.last_sequence + 1)
        .returning(Thread.last_sequence)
    ).scalar_one()
    message = Message(
        thread_id=membership.thread_id,
        user_id=membership.user_id,
        sequence=sequence,
        text=text,
        idempotency_key=idempotency_key,
        created_at=get_current_time(),
    )
    db.session.add(message)
    membership.last_activity_at = message.created_at
    db.session.execute(
        update(ThreadMembership)
        .filter_by(thread_id=membership.thread_id, user_id=membership.peer_id)
        .values(last_activity_at=message.created_at, last_received_sequence=sequence)
    )
    return message


def mark_thread_read(user: User, thread_id: str, sequence: int) -> None:
    """Move the read marker forward to `sequence`, and at most to the newest message."""
    membership = get_visible_membership(user, thread_id)
    membership.last_read_sequence = func.greatest(
        ThreadMembership.last_read_sequence, min(sequence, membership.thread.last_sequence)
    )


def delete_empty_threads() -> None:
    cutoff_time = get_current_time() - EMPTY_THREAD_LIFETIME
    db.session.execute(
        delete(Thread).where(Thread.last_sequence == 0, Thread.created_at < cutoff_time)
    )


def delete_user_threads(user: User) -> None:
    db.session.execute(
        delete(Thread).where((Thread.owner_id == user.id) | (Thread.initiator_id == user.id))
    )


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
