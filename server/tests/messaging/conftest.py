import pytest

from tests.messaging.factories import create_thread_between
from tests.support.client import create_auth_headers
from tests.support.factories import UserFactory


@pytest.fixture
def peer():
    return UserFactory(display_name="Marco T.", push_token="peer-push-token")


@pytest.fixture
def peer_headers(peer):
    return create_auth_headers(peer)


@pytest.fixture
def thread(member, peer):
    """A thread that `member` opened about a crew post of `peer`."""
    return create_thread_between(member, peer)
