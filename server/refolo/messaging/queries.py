"""Reads threads, messages and unread counts through the visibility rule."""

from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import Select, and_, func, select, true
from sqlalchemy.orm import aliased

from refolo.accounts.models import User, UserStatus
from refolo.api.pagination import Page, paginate
from refolo.errors import NotFoundError
from refolo.extensions import db
from refolo.messaging.models import Message, Thread, ThreadMembership
from refolo.messaging.subjects import SubjectSummary, summarize_subjects
from refolo.moderation.visibility import (
    build_author_filter,
    build_block_filter,
    build_visibility_filter,
)


@dataclass(frozen=True)
class Peer:
    id: str
    # None once the member has deleted their account.
    display_name: str | None


@dataclass(frozen=True)
class ThreadSummary:
    thread: Thread
    peer: Peer
    subject: SubjectSummary | None
    last_message: Message | None
    last_read_sequence: int
    unread_count: int
    can_send: bool


@dataclass(frozen=True)
class MessagePage:
    items: Sequence[Message]
    next_cursor: str | None
    # The thread's newest sequence when the page was read. No item exceeds it.
    last_sequence: int


def select_visible_memberships(viewer: User) -> Select[ThreadMembership]:
    return select(ThreadMembership).where(
        ThreadMembership.user_id == viewer.id,
        build_author_filter(ThreadMembership.peer_id, viewer, include_deleted=True),
    )


def get_visible_membership(viewer: User, thread_id: str) -> ThreadMembership:
    membership = db.session.scalar(
        select_visible_memberships(viewer).where(ThreadMembership.thread_id == thread_id)
    )
    if membership is None:
        raise NotFoundError("thread", thread_id)
    return membership


def select_unread_counts(viewer: User) -> Select[str, int]:
    is_unread = and_(
        Message.thread_id == ThreadMembership.thread_id,
        Message.sequence > ThreadMembership.last_read_sequence,
        Message.user_id == ThreadMembership.peer_id,
    )
    unread_messages = (
        select(func.count().label("message_count"))
        .select_from(Message)
        .where(is_unread, build_visibility_filter(Message, viewer))
        .correlate(ThreadMembership)
        .lateral()
    )
    return (
        select(ThreadMembership.thread_id, unread_messages.c.message_count)
        .join(unread_messages, true())
        .where(
            ThreadMembership.user_id == viewer.id,
            ThreadMembership.last_received_sequence > ThreadMembership.last_read_sequence,
        )
    )


def count_unread_messages(viewer: User) -> int:
    return sum(count for _, count in db.session.execute(select_unread_counts(viewer)))


def find_last_messages(viewer: User, thread_ids: list[str]) -> dict[str, Message]:
    last_message = (
        select(Message)
        .where(Message.thread_id == Thread.id, build_visibility_filter(Message, viewer))
        .order_by(Message.sequence.desc())
        .limit(1)
        .correlate(Thread)
        .lateral()
    )
    messages = db.session.scalars(
        select(aliased(Message, last_message))
        .select_from(Thread)
        .join(last_message, true())
        .where(Thread.id.in_(thread_ids))
    )
    return {message.thread_id: message for message in messages}


def find_reachable_user_ids(viewer: User, user_ids: list[str]) -> set[str]:
    return set(
        db.session.scalars(
            select(User.id).where(
                User.id.in_(user_ids),
                User.status == UserStatus.ACTIVE,
                ~build_block_filter(viewer.id, User.id),
            )
        )
    )


def describe_peer(user: User) -> Peer:
    return Peer(user.id, None if user.status == UserStatus.DELETED else user.display_name)


def summarize_threads(viewer: User, memberships: Sequence[ThreadMembership]) -> list[ThreadSummary]:
    """Describe `memberships` with a number of queries that does not depend on their count."""
    thread_ids = [membership.thread_id for membership in memberships]
    subjects = summarize_subjects(viewer, [membership.thread for membership in memberships])
    last_messages = find_last_messages(viewer, thread_ids)
    reachable_ids = find_reachable_user_ids(viewer, [row.peer_id for row in memberships])
    unread_rows = db.session.execute(
        select_unread_counts(viewer).where(ThreadMembership.thread_id.in_(thread_ids))
    )
    unread_counts = dict(unread_rows.all())
    return [
        ThreadSummary(
            thread=membership.thread,
            peer=describe_peer(membership.peer),
            subject=subjects.get((membership.thread.subject_type, membership.thread.subject_id)),
            last_message=last_messages.get(membership.thread_id),
            last_read_sequence=membership.last_read_sequence,
            unread_count=unread_counts.get(membership.thread_id, 0),
            can_send=membership.peer_id in reachable_ids,
        )
        for membership in memberships
    ]


def summarize_thread(viewer: User, membership: ThreadMembership) -> ThreadSummary:
    return summarize_threads(viewer, [membership])[0]


def list_threads(viewer: User, cursor: str | None, limit: int) -> Page[ThreadSummary]:
    page = paginate(
        select_visible_memberships(viewer).where(ThreadMembership.last_activity_at.is_not(None)),
        [ThreadMembership.last_activity_at, ThreadMembership.thread_id],
        cursor=cursor,
        limit=limit,
    )
    return Page(summarize_threads(viewer, page.items), page.next_cursor)


def list_messages(
    viewer: User, thread_id: str, after: int | None, cursor: str | None, limit: int
) -> MessagePage:
    """Page newest first, or oldest first from the sequence that follows `after`."""
    last_sequence = get_visible_membership(viewer, thread_id).thread.last_sequence
    statement = select(Message).where(
        Message.thread_id == thread_id,
        Message.sequence > (after or 0),
        Message.sequence <= last_sequence,
        build_visibility_filter(Message, viewer),
    )
    page = paginate(
        statement, [Message.sequence], cursor=cursor, limit=limit, descending=after is None
    )
    return MessagePage(page.items, page.next_cursor, last_sequence)
