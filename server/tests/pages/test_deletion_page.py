import re

import pytest
from sqlalchemy import select

from refolo.accounts.models import User, UserStatus
from refolo.accounts.sign_in import MAX_REQUESTS_PER_CLIENT
from refolo.extensions import db
from tests.accounts.helpers import EMAIL, get_wrong_code, post_code_request, read_last_code
from tests.support.factories import UserFactory

CONFIRM_PATH = "/delete-account/confirm"


@pytest.fixture
def submit_form(client):
    """Post a form with the CSRF token of a freshly loaded page."""
    csrf_token = re.search(r'name="csrf_token" value="(.+?)"', client.get("/delete-account").text)[
        1
    ]

    def post_form(path="/delete-account", **values):
        return client.post(path, data={"csrf_token": csrf_token, "email": EMAIL, **values})

    return post_form


@pytest.fixture
def code(submit_form, mailer):
    submit_form()
    return read_last_code(mailer)


def get_user_statuses():
    return db.session.scalars(select(User.status)).all()


@pytest.mark.parametrize("status", [UserStatus.ACTIVE, UserStatus.SUSPENDED])
def test_code_deletes_account(submit_form, code, status):
    UserFactory(email=EMAIL, status=status)

    response = submit_form(CONFIRM_PATH, code=code)

    assert "Your account has been deleted" in response.text
    assert get_user_statuses() == [UserStatus.DELETED]


def test_mail_states_its_purpose_in_page_language(submit_form, mailer):
    submit_form("/delete-account?lang=it")

    assert "per eliminare il tuo account" in mailer.sent[0].body


def test_wrong_code_deletes_nothing(submit_form, code):
    UserFactory(email=EMAIL)

    response = submit_form(CONFIRM_PATH, code=get_wrong_code(code))

    assert "Attempts left: 4" in response.text
    assert get_user_statuses() == [UserStatus.ACTIVE]


def test_unknown_address_creates_no_account(submit_form, code):
    response = submit_form(CONFIRM_PATH, code=code)

    assert "There is nothing to delete" in response.text
    assert get_user_statuses() == []


@pytest.mark.parametrize("email", [EMAIL, "unknown@example.org"])
def test_code_step_does_not_reveal_whether_account_exists(submit_form, email):
    UserFactory(email=EMAIL)

    assert "We sent a 6-digit code" in submit_form(email=email).text


def test_code_request_needs_csrf_token(submit_form, mailer):
    assert submit_form(csrf_token="").status_code == 403
    assert mailer.sent == []


def test_confirmation_needs_csrf_token(submit_form, code):
    UserFactory(email=EMAIL)

    assert submit_form(CONFIRM_PATH, code=code, csrf_token="other").status_code == 403
    assert get_user_statuses() == [UserStatus.ACTIVE]


def test_malformed_address_is_kept_and_escaped(submit_form):
    html = submit_form(email='"><b>').text

    assert "Enter an address like" in html
    assert 'value="&#34;&gt;&lt;b&gt;"' in html


def test_smtp_outage_is_explained(submit_form, mailer):
    mailer.error = TimeoutError()

    response = submit_form()

    assert response.status_code == 503
    assert "We can’t send e-mail right now" in response.text


def test_client_limit_is_shared_with_api(client, submit_form):
    for _ in range(MAX_REQUESTS_PER_CLIENT):
        post_code_request(client, "malformed")

    response = submit_form()

    assert response.status_code == 429
    assert "Too many requests from your network" in response.text
