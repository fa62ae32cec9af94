import pytest
from sqlalchemy import select

from refolo.accounts.models import User
from refolo.alerts.tasks import check_alerts
from refolo.extensions import db
from tests.alerts.factories import create_matching_alert
from tests.support.client import create_auth_headers, run_concurrently
from tests.support.factories import UserFactory


def register_token(client, headers, token="phone-1"):
    return client.put("/me/push-token", json={"token": token}, headers=headers)


def list_token_owner_ids(token="phone-1"):
    return db.session.scalars(select(User.id).where(User.push_token == token)).all()


def test_token_is_stored_for_the_caller(client, member, member_headers):
    response = register_token(client, member_headers)

    assert response.status_code == 204
    assert list_token_owner_ids() == [member.id]


def test_token_moves_to_the_second_member_on_a_phone(client, member, member_headers):
    UserFactory(push_token="phone-1")

    register_token(client, member_headers)

    assert list_token_owner_ids() == [member.id]


def test_second_member_gets_none_of_the_alerts_of_the_first(client, member_headers, push_sender):
    create_matching_alert(user=UserFactory(push_token="phone-1"))
    register_token(client, member_headers)

    check_alerts()

    assert push_sender.sent == []


def test_concurrent_claims_leave_one_owner(app):
    headers = [create_auth_headers(user) for user in UserFactory.create_batch(8)]

    responses = run_concurrently(lambda index: register_token(app.test_client(), headers[index]), 8)

    assert {response.status_code for response in responses} == {204}
    assert len(list_token_owner_ids()) == 1


@pytest.mark.parametrize("token", ["", "two words", "è", "x" * 2049, None], ids=range(5))
def test_invalid_token_is_refused(client, member_headers, token):
    assert register_token(client, member_headers, token).status_code == 422
