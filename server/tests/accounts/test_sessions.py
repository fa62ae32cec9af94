from datetime import timedelta

import jwt
import pytest
import time_machine
from sqlalchemy import select

from refolo.accounts import tasks
from refolo.accounts.models import AuthSession
from refolo.accounts.service import delete_user, reinstate_user, suspend_user
from refolo.accounts.tokens import TOKEN_LIFETIME
from refolo.clock import get_current_time
from refolo.errors import ConflictError
from refolo.extensions import db
from tests.messaging.socket_client import SocketClient
from tests.support.client import create_auth_headers
from tests.support.factories import UserFactory


def get_status(client, headers):
    return client.get("/me", headers=headers).status_code


def pass_token_lifetime():
    return time_machine.travel(get_current_time() + TOKEN_LIFETIME + timedelta(minutes=1))


@pytest.mark.parametrize(
    "header_value", ["", "Bearer", "Bearer x", "Bearer a.b.c", "Basic dXNlcg=="]
)
def test_malformed_token_answers_401(client, header_value):
    assert get_status(client, {"Authorization": header_value}) == 401


def test_token_signed_with_other_key_answers_401(client, member_headers):
    session_id = db.session.scalar(select(AuthSession.id))
    token = jwt.encode({"sub": session_id}, "another-secret-key-with-32-characters")

    assert get_status(client, {"Authorization": f"Bearer {token}"}) == 401


def test_expired_token_answers_401(client, member_headers):
    with pass_token_lifetime():
        assert get_status(client, member_headers) == 401


def test_job_deletes_only_expired_sessions(client, member, member_headers):
    with pass_token_lifetime():
        new_session = AuthSession(user_id=member.id)
        db.session.add(new_session)
        tasks.delete_expired_credentials()

    assert db.session.scalars(select(AuthSession)).all() == [new_session]


def test_sign_out_revokes_only_its_token(client, member, member_headers):
    other_phone_headers = create_auth_headers(member)

    client.delete("/auth/session", headers=member_headers)

    assert get_status(client, member_headers) == 401
    assert get_status(client, other_phone_headers) == 200


def test_sign_out_removes_push_token(client):
    user = UserFactory(push_token="phone-token")

    client.delete("/auth/session", headers=create_auth_headers(user))

    db.session.refresh(user)
    assert user.push_token is None


def test_reinstatement_does_not_restore_revoked_tokens(client, member, member_headers):
    suspend_user(member)
    db.session.commit()

    reinstate_user(member)
    db.session.commit()

    assert get_status(client, member_headers) == 401
    assert get_status(client, create_auth_headers(member)) == 200


@pytest.mark.parametrize("end_account", [suspend_user, delete_user])
def test_suspension_and_deletion_revoke_every_token(client, member, end_account):
    headers_by_phone = [create_auth_headers(member) for _ in range(2)]

    end_account(member)
    db.session.commit()

    assert [get_status(client, headers) for headers in headers_by_phone] == [401, 401]


@pytest.mark.parametrize("end_account", [suspend_user, delete_user])
def test_suspension_and_deletion_close_sockets(app, member, member_headers, end_account):
    socket = SocketClient(app, {"token": member_headers["Authorization"].removeprefix("Bearer ")})

    end_account(member)
    db.session.commit()

    assert not socket.is_connected()


@pytest.mark.parametrize("change_status", [suspend_user, reinstate_user])
def test_deleted_user_stays_deleted(member, change_status):
    delete_user(member)
    db.session.commit()

    with pytest.raises(ConflictError):
        change_status(member)
