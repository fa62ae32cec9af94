"""Sends a push notification to a member's phone."""

from refolo.accounts.models import User, UserStatus
from refolo.context import get_services
from refolo.services import PushPayload


def send_push(user: User, payload: PushPayload) -> bool:
    """Return whether `payload` was handed to a transport. Transport errors propagate."""
    push_sender = get_services().push_sender
    accepts_push = user.status == UserStatus.ACTIVE and user.notifications_enabled
    if push_sender is None or user.push_token is None or not accepts_push:
        return False
    push_sender.send(user.push_token, payload)
    return True
