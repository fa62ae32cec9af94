from datetime import UTC, datetime

import pytest
from sqlalchemy import delete

from refolo.crew.models import CrewPost
from refolo.extensions import db
from refolo.market.models import AdPhoto
from refolo.media.service import get_thumbnail_url
from refolo.moderation.models import (
    ActionType,
    ModerationAction,
    Report,
    ReportReason,
    ReportTargetType,
)
from refolo.moderation.reports import create_report
from tests.admin.factories import add_reports, add_rows, list_rows
from tests.media.factories import create_photo
from tests.messaging.factories import create_message, create_thread_between
from tests.support.factories import AdFactory, ConditionReportFactory, CrewPostFactory, UserFactory

QUEUE_PATH = "/admin/moderation/"
MARKUP = "<img src=x onerror=alert(1)>"


def decide(staff_client, post, decision):
    return staff_client.post(f"{QUEUE_PATH}crew/{post.id}/{decision}/")


def is_listed(client, post):
    return post.id in [item["id"] for item in client.get("/crew-posts").json["items"]]


@pytest.fixture
def hidden_post():
    post = CrewPostFactory()
    add_reports(ReportTargetType.CREW, post, count=3)
    return post


@pytest.fixture
def reported_post():
    post = CrewPostFactory()
    add_reports(ReportTargetType.CREW, post, note="Asks for a deposit")
    return post


def test_queue_groups_reports_by_item(staff_client, hidden_post):
    page = staff_client.read_page(QUEUE_PATH)

    assert page.count(hidden_post.title) == 1
    assert "Hidden until you decide" in page
    assert "3 reports" in page


def test_queue_puts_the_most_reported_item_first(staff_client, reported_post, hidden_post):
    page = staff_client.read_page(QUEUE_PATH)

    assert page.index(hidden_post.title) < page.index(reported_post.title)


def test_queue_shows_the_content_and_the_note(staff_client, reported_post):
    page = staff_client.read_page(QUEUE_PATH)

    assert reported_post.description in page
    assert "Asks for a deposit" in page


def test_queue_shows_the_photos_of_ads_and_condition_reports(staff_client):
    ad_photo, report_photo = create_photo(), create_photo()
    add_reports(ReportTargetType.AD, AdFactory(photos=[AdPhoto(position=0, media=ad_photo)]))
    add_reports(ReportTargetType.REPORT, ConditionReportFactory(photo=report_photo))

    html = staff_client.get(QUEUE_PATH).text

    assert get_thumbnail_url(ad_photo) in html
    assert get_thumbnail_url(report_photo) in html


def test_queue_shows_only_the_reported_message_of_a_thread(staff_client, member):
    sender = UserFactory()
    thread = create_thread_between(sender, member)
    create_message(thread, sender, "Private words")
    message = create_message(thread, sender, "Rude words")
    create_report(member, ReportTargetType.MESSAGE, message.id, ReportReason.OFFENSIVE)
    db.session.commit()

    page = staff_client.read_page(QUEUE_PATH)

    assert "Rude words" in page
    assert "Private words" not in page


def test_unreported_content_cannot_be_opened(staff_client, member):
    message = create_message(create_thread_between(UserFactory(), member), member, "Private words")

    assert staff_client.get(f"{QUEUE_PATH}message/{message.id}/").status_code == 404


def test_reported_member_can_be_suspended_but_not_removed(staff_client, member):
    add_reports(ReportTargetType.USER, member)

    page = staff_client.read_page(QUEUE_PATH)

    assert "Dismiss reports Suspend member" in page
    assert "Remove" not in page


def test_hidden_item_stays_in_the_queue_after_its_reports_are_erased(staff_client, hidden_post):
    db.session.execute(delete(Report))
    db.session.commit()

    assert hidden_post.title in staff_client.read_page(QUEUE_PATH)


def test_reports_on_erased_content_can_be_dismissed(staff_client, reported_post):
    db.session.execute(delete(CrewPost))
    db.session.commit()
    assert "Deleted content" in staff_client.read_page(QUEUE_PATH)

    decide(staff_client, reported_post, "dismiss")

    assert "No open reports" in staff_client.read_page(QUEUE_PATH)


def test_restore_lists_a_hidden_post_again(staff_client, client, hidden_post):
    decide(staff_client, hidden_post, "restore")

    assert is_listed(client, hidden_post)


def test_remove_hides_a_post(staff_client, client, reported_post):
    decide(staff_client, reported_post, "remove")

    assert not is_listed(client, reported_post)


def test_removed_post_can_be_restored_from_its_page(staff_client, reported_post):
    decide(staff_client, reported_post, "remove")

    html = staff_client.get(f"{QUEUE_PATH}crew/{reported_post.id}/").text

    assert f"{QUEUE_PATH}crew/{reported_post.id}/restore/" in html


@pytest.mark.parametrize("decision", ["restore", "remove", "dismiss"])
def test_decision_is_recorded_and_empties_the_queue(staff_client, editor, hidden_post, decision):
    decide(staff_client, hidden_post, decision)

    assert [(row.action, row.moderator) for row in list_rows(ModerationAction)] == [
        (decision, editor)
    ]
    assert "No open reports" in staff_client.read_page(QUEUE_PATH)


def test_history_says_who_decided_and_when_in_the_region_zone(staff_client, editor):
    post = CrewPostFactory()
    add_rows(
        ModerationAction(
            moderator=editor,
            action=ActionType.REMOVE,
            target_type=ReportTargetType.CREW,
            target_id=post.id,
            created_at=datetime(2025, 6, 1, 22, 30, tzinfo=UTC),
        )
    )

    page = staff_client.read_page("/admin/history/")

    assert f"Removed: {post.title} By Editor · 2 Jun 2025, 00:30" in page


@pytest.mark.parametrize(
    "path",
    [
        QUEUE_PATH,
        QUEUE_PATH + "crew/{post.id}/",
        "/admin/history/",
        "/admin/members/",
        "/admin/members/details/?id={post.user_id}",
        "/admin/members/suspend/?id={post.user_id}",
    ],
)
def test_text_of_members_is_escaped(staff_client, path):
    author = UserFactory(display_name=MARKUP)
    post = CrewPostFactory(user=author, title=MARKUP, description=MARKUP, port=MARKUP)
    add_reports(ReportTargetType.CREW, post, note=MARKUP)
    decide(staff_client, post, "dismiss")
    add_reports(ReportTargetType.CREW, post, note=MARKUP)

    html = staff_client.get(path.format(post=post)).text

    assert "&lt;img src=x" in html
    assert MARKUP not in html


def test_queue_runs_a_fixed_number_of_queries(staff_client, executed_statements):
    def count_queue_statements(added_ad_count):
        for _index in range(added_ad_count):
            ad = AdFactory(photos=[AdPhoto(position=0, media=create_photo())])
            add_reports(ReportTargetType.AD, ad, count=2)
        executed_statements.clear()
        staff_client.get(QUEUE_PATH)
        return len(executed_statements)

    assert count_queue_statements(1) == count_queue_statements(4)


def test_queue_is_paged(staff_client):
    for post in CrewPostFactory.create_batch(11):
        add_reports(ReportTargetType.CREW, post)

    assert staff_client.get(f"{QUEUE_PATH}?page=1").text.count("<article") == 1
