from datetime import timedelta

import pytest
from sqlalchemy import select

from refolo.clock import get_current_time
from refolo.crew.models import CrewPostStatus
from refolo.extensions import db
from refolo.market.models import AdPhoto, AdStatus
from refolo.media.models import MediaFile, MediaKind
from refolo.media.service import get_thumbnail_url
from refolo.messaging.models import Thread
from refolo.messaging.tasks import delete_empty_threads
from refolo.moderation.models import HiddenReason
from tests.messaging.factories import (
    create_block,
    create_message,
    create_thread,
    create_thread_between,
)
from tests.support.client import create_auth_headers, run_concurrently
from tests.support.factories import AdFactory, CrewPostFactory, UserFactory


def open_ad_thread(client, ad, headers):
    return client.post("/threads", json={"subjectType": "ad", "subjectId": ad.id}, headers=headers)


def list_threads(client, headers):
    return client.get("/threads", headers=headers).json["items"]


def count_unread(client, headers):
    return client.get("/me/unread-count", headers=headers).json["count"]


def mark_read(client, thread, sequence, headers):
    client.put(f"/threads/{thread.id}/read", json={"sequence": sequence}, headers=headers)


def test_thread_joins_caller_and_owner(client, member, member_headers):
    ad = AdFactory()

    thread = open_ad_thread(client, ad, member_headers).json

    assert (thread["subjectId"], thread["memberIds"]) == (ad.id, [ad.user_id, member.id])


def test_parallel_contacts_share_one_thread(app, member_headers):
    ad = AdFactory()

    responses = run_concurrently(lambda _: open_ad_thread(app.test_client(), ad, member_headers), 5)

    assert len({response.json["id"] for response in responses}) == 1


def test_owner_cannot_contact_own_subject(client, member, member_headers):
    response = open_ad_thread(client, AdFactory(user=member), member_headers)

    assert response.json["code"] == "own_subject"


def test_sold_ad_accepts_no_new_thread(client, member_headers):
    response = open_ad_thread(client, AdFactory(owner_status=AdStatus.SOLD), member_headers)

    assert response.json["code"] == "subject_sold"


def test_draft_ad_accepts_no_thread(client, member_headers):
    response = open_ad_thread(client, AdFactory(owner_status=AdStatus.DRAFT), member_headers)

    assert response.status_code == 404


def test_blocked_member_cannot_open_thread(client, member, member_headers, peer):
    create_block(peer, member)

    assert open_ad_thread(client, AdFactory(user=peer), member_headers).json["code"] == "blocked"


def test_opening_threads_is_rate_limited(client, member_headers):
    ad = AdFactory()

    statuses = [open_ad_thread(client, ad, member_headers).status_code for _ in range(61)]

    assert statuses == [201] * 60 + [429]


def test_owner_sees_thread_from_first_message(client, member_headers, peer, peer_headers):
    thread_id = open_ad_thread(client, AdFactory(user=peer), member_headers).json["id"]
    assert list_threads(client, peer_headers) == []

    client.post(f"/threads/{thread_id}/messages", json={"text": "Hello"}, headers=member_headers)

    assert [thread["id"] for thread in list_threads(client, peer_headers)] == [thread_id]


def test_list_shows_last_message_and_unread_count(client, member, member_headers, peer, thread):
    create_message(thread, member, "Hello")
    create_message(thread, peer, "Hi")
    create_message(thread, peer, "Come aboard")

    [summary] = list_threads(client, member_headers)

    assert (summary["lastMessage"]["text"], summary["unreadCount"]) == ("Come aboard", 2)


def test_list_pages_by_latest_activity(client, member, member_headers, peer):
    first, second = (create_thread_between(member, peer) for _ in range(2))
    client.post(f"/threads/{first.id}/messages", json={"text": "Hello"}, headers=member_headers)

    page = client.get("/threads?limit=1", headers=member_headers).json
    next_page = client.get(f"/threads?cursor={page['nextCursor']}", headers=member_headers).json

    assert [item["id"] for item in page["items"] + next_page["items"]] == [first.id, second.id]


def test_list_query_count_is_constant(client, member, member_headers, executed_statements):
    def add_threads_and_count_queries(pair_count):
        for subject in AdFactory.create_batch(pair_count) + CrewPostFactory.create_batch(
            pair_count
        ):
            create_message(create_thread(member, subject), subject.user)
        executed_statements.clear()
        list_threads(client, member_headers)
        return len(executed_statements)

    assert add_threads_and_count_queries(1) == add_threads_and_count_queries(5)


def test_subject_has_cover_thumbnail(client, member, member_headers):
    cover = MediaFile(kind=MediaKind.IMAGE, byte_count=1)
    create_thread(member, AdFactory(photos=[AdPhoto(position=0, media=cover)]))

    [summary] = list_threads(client, member_headers)

    assert summary["subject"]["thumbnailUrl"] == get_thumbnail_url(cover)


def test_closed_subject_keeps_title(client, member, member_headers):
    post = CrewPostFactory(owner_status=CrewPostStatus.CLOSED)
    create_thread(member, post)

    subject = list_threads(client, member_headers)[0]["subject"]

    assert (subject["title"], subject["isAvailable"]) == (post.title, False)


@pytest.mark.parametrize("factory", [AdFactory, CrewPostFactory])
@pytest.mark.parametrize(
    "attributes", [{"owner_status": "deleted"}, {"moderation_reason": HiddenReason.REMOVED}]
)
def test_removed_subject_is_not_described(client, member, member_headers, factory, attributes):
    create_thread(member, factory(**attributes))

    assert list_threads(client, member_headers)[0]["subject"] is None


def test_unread_total_sums_received_messages(client, member, member_headers, peer, thread):
    create_message(thread, peer)
    create_message(thread, member)
    create_message(create_thread_between(peer, member), peer)

    assert count_unread(client, member_headers) == 2


def test_read_marker_clears_messages_up_to_sequence(client, member_headers, peer, thread):
    for _ in range(3):
        create_message(thread, peer)

    mark_read(client, thread, 2, member_headers)

    assert count_unread(client, member_headers) == 1


def test_read_marker_never_moves_back(client, member_headers, peer, thread):
    create_message(thread, peer)
    mark_read(client, thread, 1, member_headers)

    mark_read(client, thread, 0, member_headers)

    assert count_unread(client, member_headers) == 0


def test_read_marker_does_not_cover_future_messages(client, member_headers, peer, thread):
    mark_read(client, thread, 99, member_headers)

    create_message(thread, peer)

    assert count_unread(client, member_headers) == 1


def test_history_pages_back(client, member_headers, peer, thread):
    for _ in range(3):
        create_message(thread, peer)
    path = f"/threads/{thread.id}/messages?limit=2"

    page = client.get(path, headers=member_headers).json
    older_page = client.get(f"{path}&cursor={page['nextCursor']}", headers=member_headers).json

    assert [item["sequence"] for item in page["items"] + older_page["items"]] == [3, 2, 1]


def test_catch_up_lists_later_messages_oldest_first(client, member_headers, peer, thread):
    for _ in range(3):
        create_message(thread, peer)

    page = client.get(f"/threads/{thread.id}/messages?after=1", headers=member_headers).json

    assert ([item["sequence"] for item in page["items"]], page["lastSequence"]) == ([2, 3], 3)


@pytest.mark.parametrize(
    ("method", "suffix"),
    [("GET", ""), ("GET", "/messages"), ("POST", "/messages"), ("PUT", "/read")],
)
def test_thread_is_private_to_its_members(client, thread, method, suffix):
    request = {"method": method, "json": {"text": "Hello", "sequence": 1}}
    path = f"/threads/{thread.id}{suffix}"

    visitor_response = client.open(path, **request)
    member_response = client.open(path, headers=create_auth_headers(UserFactory()), **request)

    assert (visitor_response.status_code, member_response.status_code) == (401, 404)


def test_job_deletes_only_old_empty_threads(member, peer):
    old_empty, old_used, new_empty = (create_thread_between(member, peer) for _ in range(3))
    create_message(old_used, member)
    old_empty.created_at = old_used.created_at = get_current_time() - timedelta(days=31)

    delete_empty_threads()

    assert set(db.session.scalars(select(Thread.id))) == {old_used.id, new_empty.id}
