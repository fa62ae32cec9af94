from concurrent.futures import ThreadPoolExecutor

from flask.testing import FlaskClient

from refolo.accounts.tokens import create_session_token
from refolo.extensions import db


class IsolatedClient(FlaskClient):
    """Gives each request its own application context and database session, as in production."""

    def open(self, *args, **kwargs):
        with self.application.app_context():
            return super().open(*args, **kwargs)


def create_auth_headers(user):
    token = create_session_token(user)
    db.session.commit()
    return {"Authorization": f"Bearer {token}"}


def run_concurrently(function, call_count):
    """Call `function(index)` from `call_count` threads and return the results."""
    with ThreadPoolExecutor(call_count) as executor:
        return list(executor.map(function, range(call_count)))
