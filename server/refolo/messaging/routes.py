from typing import Any

from refolo.accounts.authentication import (
    get_current_user,
    get_current_user_id,
    require_member,
    require_user,
)
from refolo.api.blueprint import ApiBlueprint
from refolo.api.pagination import Page, PageQuerySchema
from refolo.extensions import db, limiter
from refolo.messaging import queries, service
from refolo.messaging.delivery import start_delivery
from refolo.messaging.models import Message
from refolo.messaging.queries import MessagePage, ThreadSummary
from refolo.messaging.schemas import (
    MessageInputSchema,
    MessagePageSchema,
    MessageQuerySchema,
    MessageSchema,
    ReadMarkerInputSchema,
    ThreadInputSchema,
    ThreadPageSchema,
    ThreadSchema,
    UnreadCountSchema,
)

OPEN_THREAD_RATE_LIMIT = "60/hour"

# Two cache tags: a read marker refreshes the thread list without reloading the history.
threads_blueprint = ApiBlueprint("threads", __name__)
messages_blueprint = ApiBlueprint("messages", __name__)
BLUEPRINTS = [threads_blueprint, messages_blueprint]


@threads_blueprint.get("/threads")
@require_user
@threads_blueprint.arguments(PageQuerySchema, location="query")
@threads_blueprint.response(200, ThreadPageSchema)
def list_threads(query: dict[str, Any]) -> Page[ThreadSummary]:
    """List the caller's threads, most recently active first."""
    return queries.list_threads(get_current_user(), query.get("cursor"), query["limit"])


@threads_blueprint.post("/threads")
@require_member
@limiter.limit(OPEN_THREAD_RATE_LIMIT, key_func=get_current_user_id)
@threads_blueprint.arguments(ThreadInputSchema)
@threads_blueprint.response(201, ThreadSchema)
def open_thread(values: dict[str, Any]) -> ThreadSummary:
    """Create the caller's thread about an ad or a crew post, or return the existing one."""
    user = get_current_user()
    membership = service.open_thread(user, **values)
    db.session.commit()
    return queries.summarize_thread(user, membership)


@threads_blueprint.get("/threads/<thread_id>")
@require_user
@threads_blueprint.response(200, ThreadSchema)
def get_thread(thread_id: str) -> ThreadSummary:
    """Return one of the caller's threads."""
    user = get_current_user()
    return queries.summarize_thread(user, queries.get_visible_membership(user, thread_id))


@threads_blueprint.put("/threads/<thread_id>/read")
@require_user
@threads_blueprint.arguments(ReadMarkerInputSchema)
@threads_blueprint.response(204)
def mark_thread_read(values: dict[str, Any], thread_id: str) -> None:
    """Mark the messages up to `sequence` as read."""
    service.mark_thread_read(get_current_user(), thread_id, values["sequence"])
    db.session.commit()


@threads_blueprint.get("/me/unread-count")
@require_user
@threads_blueprint.response(200, UnreadCountSchema)
def count_unread_messages() -> dict[str, int]:
    """Count the caller's unread messages in all threads."""
    return {"count": queries.count_unread_messages(get_current_user())}


@messages_blueprint.get("/threads/<thread_id>/messages")
@require_user
@messages_blueprint.arguments(MessageQuerySchema, location="query")
@messages_blueprint.response(200, MessagePageSchema)
def list_messages(query: dict[str, Any], thread_id: str) -> MessagePage:
    """List messages newest first, or with `after`, those that follow it oldest first."""
    return queries.list_messages(
        get_current_user(), thread_id, query.get("after"), query.get("cursor"), query["limit"]
    )


@messages_blueprint.post("/threads/<thread_id>/messages")
@require_member
@messages_blueprint.arguments(MessageInputSchema)
@messages_blueprint.response(201, MessageSchema)
def send_message(values: dict[str, Any], thread_id: str) -> Message:
    """Send a message without a socket. The rules and the rate limit are those of `message:send`."""
    message, is_new = service.send_message(get_current_user(), thread_id, **values)
    db.session.commit()
    if is_new:
        start_delivery(message)
    return message
