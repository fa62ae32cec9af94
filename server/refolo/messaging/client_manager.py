"""Socket.IO client managers that can disconnect a user's sockets in every process."""

from socketio import Manager, RedisManager

REDIS_CHANNEL = "refolo-sockets"


class DisconnectingManager(Manager):  # type: ignore[misc]
    """Closing a room disconnects the sockets of this process that are in it."""

    def close_room(self, room: str, namespace: str) -> None:
        for socket_id, _ in list(self.get_participants(namespace, room)):
            self.server.disconnect(socket_id, namespace=namespace, ignore_queue=True)


class DisconnectingRedisManager(RedisManager, DisconnectingManager):  # type: ignore[misc]
    """RedisManager relays `close_room` to each process, where DisconnectingManager handles it."""


def create_client_manager(redis_url: str | None) -> DisconnectingManager:
    if redis_url is None:
        return DisconnectingManager()
    return DisconnectingRedisManager(redis_url, channel=REDIS_CHANNEL)
