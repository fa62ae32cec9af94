"""Socket.IO event handlers."""

from flask_socketio import SocketIO


def register_socket_handlers(socketio: SocketIO) -> None:
    """Attach the messaging events to `socketio`."""


def disconnect_user_sockets(user_id: str) -> None:
    """Close every open socket of `user_id`, in any process."""
