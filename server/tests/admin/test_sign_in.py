from dataclasses import replace
from datetime import timedelta

import pytest
import time_machine

from refolo.accounts.models import User, UserStatus
from refolo.accounts.service import reinstate_user, suspend_user
from refolo.accounts.sign_in import MAX_ATTEMPT_COUNT, MAX_REQUESTS_PER_ADDRESS
from refolo.admin.sessions import SESSION_LIFETIME
from refolo.clock import get_current_time
from refolo.extensions import db
from refolo.flask_settings import build_flask_settings
from refolo.media.service import get_media_url
from tests.admin.factories import list_rows
from tests.admin.staff_client import get_text, read_code
from tests.media.factories import create_photo
from tests.support.factories import UserFactory


def is_signed_in(client):
    return client.get("/admin/").status_code == 200


def read_answer(client, email):
    """Return the page that follows a code request, without the address that it quotes."""
    response = client.post("/admin/sign-in/", {"email": email}, follow_redirects=True)
    return response.status_code, get_text(response).replace(email, "")


def run_command(app, *arguments):
    return app.test_cli_runner().invoke(args=arguments)


def test_staff_sign_in_with_the_mailed_code(visitor_client, editor, mailer):
    visitor_client.sign_in(f" {editor.email.upper()} ", mailer)

    assert editor.email in visitor_client.read_page("/admin/")


@pytest.mark.parametrize(
    ("return_path", "expected_location"),
    [
        ("/admin/events/", "/admin/events/"),
        ("//example.org/admin/", "/admin/"),
        ("/admin/%0A", "/admin/"),
    ],
)
def test_sign_in_returns_only_to_a_back_office_page(
    visitor_client, editor, mailer, return_path, expected_location
):
    response = visitor_client.sign_in(editor.email, mailer, f"?url={return_path}")

    assert response.location == expected_location


def test_other_addresses_get_the_same_answer_as_staff(visitor_client, editor, member):
    emails = (editor.email, member.email, "unknown@example.org")

    assert len({read_answer(visitor_client, email) for email in emails}) == 1


def test_mail_outage_is_shown_for_every_address(visitor_client, editor, member, mailer):
    mailer.error = OSError()

    [(_status, text)] = {read_answer(visitor_client, user.email) for user in (editor, member)}

    assert "No code was sent" in text


def test_request_limit_is_shown_for_every_address(visitor_client, editor, member):
    for user in [editor, member] * MAX_REQUESTS_PER_ADDRESS:
        read_answer(visitor_client, user.email)

    [(_status, text)] = {read_answer(visitor_client, user.email) for user in (editor, member)}

    assert "Too many codes" in text


def test_code_request_runs_the_same_statements_for_every_address(
    visitor_client, editor, executed_statements
):
    def list_statements(email):
        executed_statements.clear()
        visitor_client.post("/admin/sign-in/", {"email": email})
        return list(executed_statements)

    assert list_statements(editor.email) == list_statements("unknown@example.org")


def test_member_with_a_correct_code_is_refused(visitor_client, member, mailer):
    response = visitor_client.sign_in(member.email, mailer)

    assert "no back-office access" in get_text(response)
    assert not is_signed_in(visitor_client)


def test_unknown_address_gets_no_account(visitor_client, mailer):
    visitor_client.sign_in("unknown@example.org", mailer)

    assert list_rows(User) == []


def test_wrong_code_does_not_reveal_the_role(visitor_client, member):
    visitor_client.post("/admin/sign-in/", {"email": member.email})

    response = visitor_client.post("/admin/sign-in/code/", {"code": "wrong"})

    assert "That code is wrong." in get_text(response)


def test_correct_code_is_refused_after_five_wrong_ones(visitor_client, editor, mailer):
    visitor_client.post("/admin/sign-in/", {"email": editor.email})
    for _attempt in range(MAX_ATTEMPT_COUNT):
        visitor_client.post("/admin/sign-in/code/", {"code": "wrong"})

    response = visitor_client.post("/admin/sign-in/code/", {"code": read_code(mailer.sent[0])})

    assert "Too many wrong codes" in get_text(response)


@pytest.mark.parametrize("email", ["editor.example.org", "first,second@example.org"])
def test_malformed_address_is_kept_with_a_message(visitor_client, email):
    response = visitor_client.post("/admin/sign-in/", {"email": email})

    assert "Enter an e-mail address." in response.text
    assert f'value="{email}"' in response.text


def test_cookie_is_hidden_from_scripts_and_other_sites(staff_client):
    cookie = staff_client.http.get_cookie("session")

    assert (cookie.http_only, cookie.same_site) == (True, "Lax")


def test_cookie_is_absent_from_cacheable_responses(staff_client):
    response = staff_client.get(get_media_url(create_photo()))

    assert "public" in response.headers["Cache-Control"]
    assert "Set-Cookie" not in response.headers


def test_cookie_is_secure_under_an_https_address(config):
    settings = build_flask_settings(replace(config, public_url="https://example.org"))

    assert settings["SESSION_COOKIE_SECURE"]


def test_sign_out_invalidates_a_copy_of_the_cookie(staff_client, visitor_client):
    visitor_client.http.set_cookie("session", staff_client.http.get_cookie("session").value)

    staff_client.post("/admin/sign-out/")

    assert not is_signed_in(visitor_client)


def test_suspension_ends_the_session_for_good(staff_client, editor):
    suspend_user(editor)
    db.session.commit()
    reinstate_user(editor)
    db.session.commit()

    assert not is_signed_in(staff_client)


def test_session_expires(staff_client):
    with time_machine.travel(get_current_time() + SESSION_LIFETIME + timedelta(minutes=1)):
        assert not is_signed_in(staff_client)


def test_revoked_role_ends_the_session_for_good(app, staff_client, editor):
    run_command(app, "revoke-staff", editor.email)
    run_command(app, "grant-staff", editor.email)

    assert not is_signed_in(staff_client)


def test_revoke_staff_removes_the_role(app, editor):
    run_command(app, "revoke-staff", editor.email)

    assert [user.is_staff for user in list_rows(User)] == [False]


def test_grant_staff_creates_an_account_that_can_sign_in(app, visitor_client, mailer):
    run_command(app, "grant-staff", "New.Editor@Example.org")

    visitor_client.sign_in("new.editor@example.org", mailer)

    assert is_signed_in(visitor_client)


def test_grant_staff_promotes_a_member(app, member):
    run_command(app, "grant-staff", member.email)

    assert [user.is_staff for user in list_rows(User)] == [True]


def test_grant_staff_refuses_a_suspended_account(app):
    user = UserFactory(status=UserStatus.SUSPENDED)

    result = run_command(app, "grant-staff", user.email)

    assert (result.exit_code, "suspended" in result.output) == (1, True)


@pytest.mark.parametrize(
    ("command", "email", "expected_message"),
    [
        ("grant-staff", "editor", "is not an e-mail address"),
        ("grant-staff", "editor@localhost", "is not an e-mail address"),
        ("revoke-staff", "unknown@example.org", "does not have the staff role"),
    ],
)
def test_command_names_the_cause_of_a_failure(app, command, email, expected_message):
    result = run_command(app, command, email)

    assert result.exit_code != 0
    assert expected_message in result.output
