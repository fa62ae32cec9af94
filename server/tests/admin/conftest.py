import pytest

from tests.admin.staff_client import BackOfficeClient
from tests.support.factories import UserFactory


@pytest.fixture
def editor():
    return UserFactory(is_staff=True, display_name="Editor")


@pytest.fixture
def visitor_client(app):
    return BackOfficeClient(app)


@pytest.fixture
def staff_client(app, editor, mailer):
    client = BackOfficeClient(app)
    client.sign_in(editor.email, mailer)
    return client
