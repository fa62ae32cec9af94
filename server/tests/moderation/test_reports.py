import pytest
from sqlalchemy import select

from refolo.accounts.models import UserStatus
from refolo.accounts.service import suspend_user
from refolo.extensions import db
from refolo.market.models import AdStatus
from refolo.moderation.models import HiddenReason, Report, ReportTargetType
from refolo.moderation.routes import MAX_REPORTS_PER_HOUR
from tests.messaging.factories import create_message, create_thread_between
from tests.moderation.factories import add_report, add_reports
from tests.support.client import create_auth_headers, run_concurrently
from tests.support.factories import AdFactory, ConditionReportFactory, CrewPostFactory, UserFactory

CONTENT_KINDS = [
    (ReportTargetType.AD, AdFactory, "/ads"),
    (ReportTargetType.CREW, CrewPostFactory, "/crew-posts"),
    (ReportTargetType.REPORT, ConditionReportFactory, "/spots/{item.spot_id}/reports"),
]


def post_report(client, headers, target_type, target_id, **values):
    body = {"targetType": target_type, "targetId": target_id, "reason": "spam", **values}
    return client.post("/reports", json=body, headers=headers)


def get_moderation_reason(item):
    db.session.refresh(item)
    return item.moderation_reason


def test_report_is_stored_open_with_its_note(client, member_headers):
    response = post_report(client, member_headers, "ad", AdFactory().id, note=" Stolen kite ")

    assert response.status_code == 201
    assert (response.json["status"], response.json["note"]) == ("open", "Stolen kite")


@pytest.mark.parametrize(("target_type", "factory", "path"), CONTENT_KINDS)
@pytest.mark.parametrize(("report_count", "expected_item_count"), [(2, 1), (3, 0)])
def test_third_reporter_hides_item(
    client, target_type, factory, path, report_count, expected_item_count
):
    item = factory()

    add_reports(target_type, item, report_count)

    assert len(client.get(path.format(item=item)).json["items"]) == expected_item_count


def test_one_member_reporting_three_times_hides_nothing(client, member_headers):
    ad = AdFactory()

    report_ids = {post_report(client, member_headers, "ad", ad.id).json["id"] for _ in range(3)}

    assert len(report_ids) == 1
    assert get_moderation_reason(ad) is None


def test_three_concurrent_reporters_hide_item(app):
    posts = CrewPostFactory.create_batch(5)
    all_headers = [create_auth_headers(user) for user in UserFactory.create_batch(3)]

    def report_post(index):
        post_index, reporter_index = divmod(index, 3)
        post_report(app.test_client(), all_headers[reporter_index], "crew", posts[post_index].id)

    run_concurrently(report_post, 15)

    assert {get_moderation_reason(post) for post in posts} == {HiddenReason.REPORTED}


def test_concurrent_retries_store_one_report(app, member_headers):
    ad = AdFactory()

    responses = run_concurrently(
        lambda _: post_report(app.test_client(), member_headers, "ad", ad.id), 6
    )

    assert {response.json["id"] for response in responses} == {db.session.scalar(select(Report.id))}


def test_suspended_reporter_does_not_count():
    ad = AdFactory()
    suspend_user(add_report(ReportTargetType.AD, ad).reporter)

    add_reports(ReportTargetType.AD, ad, 2)

    assert get_moderation_reason(ad) is None


def test_reports_do_not_replace_removal():
    ad = AdFactory(moderation_reason=HiddenReason.REMOVED)

    add_reports(ReportTargetType.AD, ad, 3)

    assert get_moderation_reason(ad) == HiddenReason.REMOVED


def test_three_reports_do_not_suspend_member(member):
    add_reports(ReportTargetType.USER, member, 3)

    assert member.status == UserStatus.ACTIVE


def test_reported_message_is_hidden_for_reporter_only(client, member, member_headers):
    sender = UserFactory()
    thread = create_thread_between(sender, member)
    path = f"/threads/{thread.id}/messages"

    post_report(client, member_headers, "message", create_message(thread, sender).id)

    assert client.get(path, headers=member_headers).json["items"] == []
    assert len(client.get(path, headers=create_auth_headers(sender)).json["items"]) == 1


def test_own_content_cannot_be_reported(client, member, member_headers):
    response = post_report(client, member_headers, "ad", AdFactory(user=member).id)

    assert response.json["code"] == "cannot_report_self"


def test_draft_cannot_be_reported(client, member_headers):
    draft = AdFactory(owner_status=AdStatus.DRAFT)

    assert post_report(client, member_headers, "ad", draft.id).status_code == 404


@pytest.mark.parametrize("target_type", ReportTargetType)
def test_unknown_target_answers_404(client, member_headers, target_type):
    assert post_report(client, member_headers, target_type, "missing").status_code == 404


def test_reports_are_rate_limited_per_member(client, member_headers):
    ad = AdFactory()
    for _ in range(MAX_REPORTS_PER_HOUR):
        client.post("/reports", json={}, headers=member_headers)

    assert post_report(client, member_headers, "ad", ad.id).status_code == 429
    assert post_report(client, create_auth_headers(UserFactory()), "ad", ad.id).status_code == 201
