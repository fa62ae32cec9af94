"""Socket.IO event handlers. docs/messaging.md describes the protocol.

Each event has its own application context, so an idle socket holds no database connection.
"""

import logging
from collections.abc import Callable
from functools import wraps
from typing import Any

from flask import session
from flask_socketio import ConnectionRefusedError, SocketIO, disconnect, emit, join_room
from marshmallow import Schema, ValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from refolo.accounts.authentication import check_profile_complete
from refolo.accounts.models import User
from refolo.accounts.tokens import authenticate_token, decode_session_id
from refolo.errors import InvalidInputError, ServiceError, UnauthorizedError, UnavailableError
from refolo.extensions import db, socketio
from refolo.messaging import queries, service
from refolo.messaging.delivery import MESSAGE_SCHEMA, get_session_room, start_delivery
from refolo.messaging.schemas import (
    MessageSendInputSchema,
    SocketAuthInputSchema,
    ThreadJoinInputSchema,
)

logger = logging.getLogger(__name__)

Acknowledgement = dict[str, Any]
MemberHandler = Callable[[User, dict[str, Any]], Acknowledgement]

HANDLED_ERRORS = (ServiceError, ValidationError, OperationalError, PoolTimeoutError)
ECHOED_FIELDS = ("threadId", "idempotencyKey")
AUTH_SCHEMA = SocketAuthInputSchema()


def get_user_room(user_id: str) -> str:
    return f"user:{user_id}"


def to_service_error(error: Exception) -> ServiceError:
    if isinstance(error, ServiceError):
        return error
    if isinstance(error, ValidationError):
        message = f"Invalid fields: {', '.join(error.messages_dict)}."
        return InvalidInputError("validation_failed", message, error.messages_dict)
    logger.error("Database unavailable", exc_info=error)
    return UnavailableError("service_unavailable", "The database is unavailable. Retry the event.")


def handle_connect(auth: Any = None) -> None:
    try:
        if AUTH_SCHEMA.validate(auth):
            raise UnauthorizedError("unauthorized", "The auth payload has no token.")
        token = AUTH_SCHEMA.load(auth)["token"]
        user = authenticate_token(token)
    except HANDLED_ERRORS as error:
        refusal = to_service_error(error)
        raise ConnectionRefusedError(refusal.message, refusal.to_dict()) from error

    session["token"] = token
    join_room(get_user_room(user.id))
    join_room(get_session_room(decode_session_id(token)))


def refuse_event(error: ServiceError, payload: object) -> Acknowledgement:
    """Emit `message:error`, with the fields of `payload` that identify what was refused."""
    fields = payload if isinstance(payload, dict) else {}
    identifiers = {name: fields[name] for name in ECHOED_FIELDS if name in fields}
    error_body = error.to_dict() | identifiers
    emit("message:error", error_body, ignore_queue=True)
    if isinstance(error, UnauthorizedError):
        disconnect()
    return {"error": error_body}


def handle_as_member(schema: Schema) -> Callable[[MemberHandler], Callable[..., Acknowledgement]]:
    """Verify the socket's token again and load the payload with `schema` before each event."""

    def decorate_handler(handler: MemberHandler) -> Callable[..., Acknowledgement]:
        @wraps(handler)
        def handle_event(payload: Any = None, *_extra_arguments: object) -> Acknowledgement:
            try:
                user = authenticate_token(session.get("token", ""))
                check_profile_complete(user)
                return handler(user, schema.load(payload))
            except HANDLED_ERRORS as error:
                db.session.close()
                return refuse_event(to_service_error(error), payload)

        return handle_event

    return decorate_handler


@handle_as_member(ThreadJoinInputSchema())
def handle_thread_join(user: User, values: dict[str, Any]) -> Acknowledgement:
    """Answer the newest sequence. Every later message reaches this socket as `message:new`."""
    thread = queries.get_visible_membership(user, values["thread_id"]).thread
    return {"threadId": thread.id, "lastSequence": thread.last_sequence}


@handle_as_member(MessageSendInputSchema())
def handle_message_send(user: User, values: dict[str, Any]) -> Acknowledgement:
    message, is_new = service.send_message(user, **values)
    db.session.commit()
    if is_new:
        start_delivery(message)
    return {"message": MESSAGE_SCHEMA.dump(message)}


def register_socket_handlers(socketio: SocketIO) -> None:
    socketio.on_event("connect", handle_connect)
    socketio.on_event("thread:join", handle_thread_join)
    socketio.on_event("message:send", handle_message_send)


def disconnect_user_sockets(user_id: str) -> None:
    """Close every open socket of `user_id`, in any process. See `client_manager`."""
    socketio.close_room(get_user_room(user_id), namespace="/")
