from datetime import UTC, date, datetime, timedelta

import pytest
import time_machine

from refolo.accounts.models import UserStatus
from refolo.clock import get_region_date
from refolo.crew.models import CrewPostStatus, CrewPostType
from refolo.crew.tasks import close_ended_posts
from refolo.extensions import db
from refolo.moderation.models import Block, HiddenReason
from tests.support.client import create_auth_headers, run_concurrently
from tests.support.factories import CrewPostFactory, UserFactory


def get_date(day_offset):
    return get_region_date() + timedelta(days=day_offset)


def build_input(**overrides):
    return {
        "type": "seeking-crew",
        "title": "Bow and trimmer",
        "description": "Two days of racing.",
        "fromDate": get_date(5).isoformat(),
        "toDate": get_date(6).isoformat(),
        "port": "Messina",
        "places": 2,
    } | overrides


def list_post_ids(client, path="/crew-posts", headers=None):
    return [post["id"] for post in client.get(path, headers=headers).json["items"]]


def create_ended_post(user):
    return CrewPostFactory(user=user, from_date=get_date(-2), to_date=get_date(-1))


def test_created_post_is_on_the_board(client, member, member_headers):
    client.post("/crew-posts", json=build_input(), headers=member_headers)

    [post] = client.get("/crew-posts").json["items"]
    assert post.items() >= (build_input() | {"status": "active", "userId": member.id}).items()


def test_author_has_only_id_and_display_name(client):
    post = CrewPostFactory()

    author = client.get(f"/crew-posts/{post.id}").json["author"]

    assert author == {"id": post.user_id, "displayName": post.user.display_name}


def test_incomplete_profile_cannot_post(client):
    headers = create_auth_headers(UserFactory(terms_accepted_at=None))

    assert client.post("/crew-posts", json=build_input(), headers=headers).status_code == 403


@pytest.mark.parametrize(
    "overrides",
    [{"places": 0}, {"places": 21}, {"title": "  Bow  "}, {"port": ""}, {"type": "charter"}],
)
def test_invalid_field_is_named(client, member_headers, overrides):
    response = client.post("/crew-posts", json=build_input(**overrides), headers=member_headers)

    assert response.json["details"].keys() == overrides.keys()


@pytest.mark.parametrize(
    ("from_offset", "to_offset", "expected_code"),
    [
        (3, 2, "crew_dates_reversed"),
        (-3, -1, "crew_dates_past"),
        (1, 731, "crew_dates_out_of_range"),
    ],
)
def test_invalid_dates_are_refused(client, member_headers, from_offset, to_offset, expected_code):
    body = build_input(fromDate=str(get_date(from_offset)), toDate=str(get_date(to_offset)))

    response = client.post("/crew-posts", json=body, headers=member_headers)

    assert (response.status_code, response.json["code"]) == (422, expected_code)


def test_title_length_counts_code_points(client, member_headers):
    response = client.post("/crew-posts", json=build_input(title="🌊" * 80), headers=member_headers)

    assert response.status_code == 201


def test_parallel_retries_create_one_post(app, client, member_headers):
    body = build_input(idempotencyKey="key-1")

    run_concurrently(
        lambda _: app.test_client().post("/crew-posts", json=body, headers=member_headers), 5
    )

    assert len(list_post_ids(client)) == 1


def test_creation_is_rate_limited(client, member_headers):
    statuses = [
        client.post("/crew-posts", json=build_input(), headers=member_headers).status_code
        for _ in range(31)
    ]

    assert statuses == [201] * 30 + [429]


def test_board_filters_by_type(client):
    CrewPostFactory(type=CrewPostType.SEEKING_CREW)
    request = CrewPostFactory(type=CrewPostType.REQUEST)

    assert list_post_ids(client, "/crew-posts?type=request") == [request.id]


def test_board_pages_newest_first(client):
    oldest, middle, newest = CrewPostFactory.create_batch(3)

    first_page = client.get("/crew-posts?limit=2").json

    assert [post["id"] for post in first_page["items"]] == [newest.id, middle.id]
    assert list_post_ids(client, f"/crew-posts?cursor={first_page['nextCursor']}") == [oldest.id]


def test_board_runs_one_query(client, executed_statements):
    CrewPostFactory.create_batch(5)
    executed_statements.clear()

    client.get("/crew-posts")

    assert len(executed_statements) == 1


@pytest.mark.parametrize(
    ("time", "expected_count"),
    [(datetime(2025, 6, 1, 21, 59, tzinfo=UTC), 1), (datetime(2025, 6, 1, 22, 0, tzinfo=UTC), 0)],
)
def test_post_is_open_through_to_date_in_region_zone(client, time, expected_count):
    CrewPostFactory(from_date=date(2025, 5, 31), to_date=date(2025, 6, 1))

    with time_machine.travel(time, tick=False):
        assert len(list_post_ids(client)) == expected_count


@pytest.mark.parametrize(
    "attributes",
    [
        {"owner_status": CrewPostStatus.CLOSED},
        {"owner_status": CrewPostStatus.DELETED},
        {"moderation_reason": HiddenReason.REPORTED},
        {"to_date": date(2020, 1, 1)},
        {"user__status": UserStatus.SUSPENDED},
        {"user__status": UserStatus.DELETED},
    ],
)
def test_invisible_post_is_neither_listed_nor_readable(client, member_headers, attributes):
    post = CrewPostFactory(**attributes)

    assert list_post_ids(client, headers=member_headers) == []
    assert client.get(f"/crew-posts/{post.id}", headers=member_headers).status_code == 404


def test_block_hides_post_from_blocker_only(client, member, member_headers):
    post = CrewPostFactory()
    db.session.add(Block(blocker_id=member.id, blocked_id=post.user_id))
    db.session.commit()

    assert list_post_ids(client, headers=member_headers) == []
    assert list_post_ids(client) == [post.id]


def test_owner_edits_post(client, member, member_headers):
    path = f"/crew-posts/{CrewPostFactory(user=member).id}"

    client.put(path, json=build_input(places=5), headers=member_headers)

    assert client.get(path).json["places"] == 5


def test_closed_post_leaves_board_and_stays_in_own_list(client, member, member_headers):
    post = CrewPostFactory(user=member)

    client.post(f"/crew-posts/{post.id}/close", headers=member_headers)

    assert list_post_ids(client) == []
    [own_post] = client.get("/me/crew-posts", headers=member_headers).json["items"]
    assert own_post["status"] == "closed"


def test_reopened_post_returns_to_board(client, member, member_headers):
    post = CrewPostFactory(user=member, owner_status=CrewPostStatus.CLOSED)

    client.post(f"/crew-posts/{post.id}/reopen", headers=member_headers)

    assert list_post_ids(client) == [post.id]


def test_ended_post_is_closed_before_job_runs(client, member, member_headers):
    post = create_ended_post(member)

    assert client.get(f"/crew-posts/{post.id}", headers=member_headers).json["status"] == "closed"


@pytest.mark.parametrize(("method", "suffix"), [("PUT", ""), ("POST", "/reopen")])
def test_ended_post_cannot_change(client, member, member_headers, method, suffix):
    path = f"/crew-posts/{create_ended_post(member).id}{suffix}"

    response = client.open(path, method=method, json=build_input(), headers=member_headers)

    assert (response.status_code, response.json["code"]) == (409, "crew_post_ended")


@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("PUT", ""), ("POST", "/reopen")])
def test_hidden_post_keeps_its_reason_for_owner(client, member, member_headers, method, suffix):
    post = CrewPostFactory(user=member, moderation_reason=HiddenReason.REMOVED)

    response = client.open(
        f"/crew-posts/{post.id}{suffix}", method=method, json=build_input(), headers=member_headers
    )

    assert (response.json["status"], response.json["hiddenReason"]) == ("hidden", "removed")


def test_deleted_post_leaves_own_list_and_count(client, member, member_headers):
    kept_post, deleted_post = CrewPostFactory.create_batch(2, user=member)

    client.delete(f"/crew-posts/{deleted_post.id}", headers=member_headers)

    assert list_post_ids(client, "/me/crew-posts", member_headers) == [kept_post.id]
    assert client.get("/me/crew-posts/count", headers=member_headers).json == {"count": 1}


@pytest.mark.parametrize(
    ("method", "suffix"), [("PUT", ""), ("DELETE", ""), ("POST", "/close"), ("POST", "/reopen")]
)
def test_other_member_cannot_change_post(client, member_headers, method, suffix):
    path = f"/crew-posts/{CrewPostFactory().id}{suffix}"

    response = client.open(path, method=method, json=build_input(), headers=member_headers)

    assert response.status_code == 404


def test_job_closes_only_ended_posts(member):
    ended_post = create_ended_post(member)
    last_day_post = CrewPostFactory(from_date=get_date(0), to_date=get_date(0))

    close_ended_posts()

    db.session.expire_all()
    assert (ended_post.owner_status, last_day_post.owner_status) == ("closed", "active")


def test_key_of_a_deleted_post_creates_a_new_post(client, member_headers):
    body = build_input(idempotencyKey="key-1")
    post_id = client.post("/crew-posts", json=body, headers=member_headers).json["id"]
    client.delete(f"/crew-posts/{post_id}", headers=member_headers)

    client.post("/crew-posts", json=body, headers=member_headers)

    assert len(list_post_ids(client)) == 1
