"""Threads and messages with consistent memberships and sequences. Each call commits."""

from refolo.clock import get_current_time
from refolo.extensions import db
from refolo.market.models import Ad
from refolo.messaging.models import Message, SubjectType, Thread, ThreadMembership
from refolo.moderation.models import Block
from tests.support.factories import CrewPostFactory


def create_thread(initiator, subject):
    """Create the thread of `initiator` about `subject`, an ad or a crew post."""
    thread = Thread(
        subject_type=SubjectType.AD if isinstance(subject, Ad) else SubjectType.CREW,
        subject_id=subject.id,
        owner_id=subject.user_id,
        initiator_id=initiator.id,
    )
    db.session.add_all(
        ThreadMembership(
            thread=thread, user_id=user_id, peer_id=peer_id, last_activity_at=get_current_time()
        )
        for user_id, peer_id in [thread.member_ids, reversed(thread.member_ids)]
    )
    db.session.commit()
    return thread


def create_thread_between(initiator, owner):
    return create_thread(initiator, CrewPostFactory(user=owner))


def create_message(thread, sender, text="Is it still available?"):
    db.session.refresh(thread)
    thread.last_sequence += 1
    message = Message(thread_id=thread.id, user=sender, sequence=thread.last_sequence, text=text)
    db.session.add(message)
    for user_id in thread.member_ids:
        membership = db.session.get(ThreadMembership, (thread.id, user_id))
        membership.last_activity_at = get_current_time()
        if user_id != sender.id:
            membership.last_received_sequence = message.sequence
    db.session.commit()
    return message


def create_block(blocker, blocked):
    db.session.add(Block(blocker_id=blocker.id, blocked_id=blocked.id))
    db.session.commit()


def set_user_status(user, status):
    user.status = status
    db.session.commit()
