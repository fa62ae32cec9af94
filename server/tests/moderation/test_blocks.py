import pytest

from tests.support.client import create_auth_headers, run_concurrently
from tests.support.factories import AdFactory, ConditionReportFactory, CrewPostFactory, UserFactory

CONTENT_PATHS = [
    (AdFactory, "/ads"),
    (AdFactory, "/ads?q=kite"),
    (AdFactory, "/ads/{item.id}"),
    (CrewPostFactory, "/crew-posts"),
    (CrewPostFactory, "/crew-posts/{item.id}"),
    (ConditionReportFactory, "/spots/{item.spot_id}/reports"),
]


def post_block(client, headers, blocked_id):
    return client.post("/me/blocks", json={"blockedId": blocked_id}, headers=headers)


def list_blocked_users(client, headers):
    return [
        block["blockedUser"] for block in client.get("/me/blocks", headers=headers).json["items"]
    ]


def is_shown(client, headers, path, item):
    response = client.get(path.format(item=item), headers=headers)
    return response.status_code == 200 and item.id in response.text


@pytest.mark.parametrize(("factory", "path"), CONTENT_PATHS)
def test_block_hides_content_from_blocker_only(client, member_headers, factory, path):
    item = factory()

    post_block(client, member_headers, item.user_id)

    assert not is_shown(client, member_headers, path, item)
    assert is_shown(client, create_auth_headers(UserFactory()), path, item)


def test_unblock_shows_content_again(client, member_headers):
    ad = AdFactory()
    post_block(client, member_headers, ad.user_id)

    client.delete(f"/me/blocks/{ad.user_id}", headers=member_headers)

    assert is_shown(client, member_headers, "/ads", ad)


def test_blocked_user_cannot_see_or_remove_block(client, member, member_headers):
    blocked_user = UserFactory()
    blocked_headers = create_auth_headers(blocked_user)
    post_block(client, member_headers, blocked_user.id)

    client.delete(f"/me/blocks/{member.id}", headers=blocked_headers)

    assert list_blocked_users(client, blocked_headers) == []
    assert len(list_blocked_users(client, member_headers)) == 1


def test_list_shows_names_latest_first(client, member_headers):
    users = UserFactory.create_batch(2)
    for user in users:
        post_block(client, member_headers, user.id)

    assert list_blocked_users(client, member_headers) == [
        {"id": user.id, "displayName": user.display_name} for user in reversed(users)
    ]


def test_list_omits_deleted_users(client, member_headers):
    user = UserFactory()
    post_block(client, member_headers, user.id)

    client.delete("/me", headers=create_auth_headers(user))

    assert list_blocked_users(client, member_headers) == []


def test_list_runs_fixed_number_of_queries(client, member_headers, executed_statements):
    for user in UserFactory.create_batch(5):
        post_block(client, member_headers, user.id)
    executed_statements.clear()

    list_blocked_users(client, member_headers)

    assert len(executed_statements) == 2


def test_concurrent_blocks_store_one_row(app, client, member_headers):
    user = UserFactory()

    responses = run_concurrently(
        lambda _: post_block(app.test_client(), member_headers, user.id), 6
    )

    assert {response.status_code for response in responses} == {201}
    assert len(list_blocked_users(client, member_headers)) == 1


def test_member_cannot_block_self(client, member, member_headers):
    assert post_block(client, member_headers, member.id).json["code"] == "cannot_block_self"


def test_unknown_user_answers_404(client, member_headers):
    assert post_block(client, member_headers, "missing").status_code == 404
