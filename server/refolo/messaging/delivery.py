"""Announces a stored message to open sockets and to the recipient's phone."""

import logging

from flask import current_app
from flask.ctx import AppContext
from sqlalchemy import select

from refolo.accounts.models import AuthSession, User
from refolo.accounts.push import send_push
from refolo.extensions import db, socketio
from refolo.messaging.models import Message, ThreadMembership
from refolo.messaging.schemas import MessageSchema
from refolo.services import PushPayload

logger = logging.getLogger(__name__)

MAX_PUSH_BODY_LENGTH = 140
MESSAGE_SCHEMA = MessageSchema()


def get_session_room(auth_session_id: str) -> str:
    return f"session:{auth_session_id}"


def start_delivery(message: Message) -> None:
    """Deliver the committed `message` in the background.

    Neither Redis nor the push transport can delay or fail the acknowledgement. A recipient whom
    the delivery misses fetches the message by its sequence.
    """
    membership = db.session.get_one(ThreadMembership, (message.thread_id, message.user_id))
    # A socket listens in the room of its session, so a revoked token receives nothing.
    auth_session_ids = db.session.scalars(
        select(AuthSession.id).where(AuthSession.user_id.in_(membership.thread.member_ids))
    )
    rooms = [get_session_room(auth_session_id) for auth_session_id in auth_session_ids]
    payload = build_push_payload(message)

    socketio.start_background_task(emit_message, MESSAGE_SCHEMA.dump(message), rooms)
    socketio.start_background_task(
        push_message, current_app.app_context(), membership.peer, payload
    )


def build_push_payload(message: Message) -> PushPayload:
    is_long = len(message.text) > MAX_PUSH_BODY_LENGTH
    return PushPayload(
        title=message.user.display_name or "",
        body=message.text[: MAX_PUSH_BODY_LENGTH - 1] + "…" if is_long else message.text,
        url=f"refolo://threads/{message.thread_id}",
    )


def emit_message(serialized_message: object, rooms: list[str]) -> None:
    # Socket.IO treats an empty recipient list as a broadcast.
    if rooms:
        socketio.emit("message:new", serialized_message, to=rooms)


def push_message(app_context: AppContext, recipient: User, payload: PushPayload) -> None:
    with app_context:
        try:
            send_push(recipient, payload)
        except Exception as error:
            # The text of a transport error may contain the push token.
            logger.error("Push to user %s failed with %s", recipient.id, type(error).__name__)
