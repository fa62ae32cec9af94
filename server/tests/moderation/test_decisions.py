import pytest
from sqlalchemy import select

from refolo.accounts.models import UserStatus
from refolo.errors import InvalidInputError
from refolo.extensions import db
from refolo.moderation import service
from refolo.moderation.models import (
    ActionType,
    HiddenReason,
    ModerationAction,
    Report,
    ReportStatus,
    ReportTargetType,
)
from tests.moderation.factories import add_report, add_reports
from tests.support.factories import AdFactory, UserFactory

AD = ReportTargetType.AD
USER = ReportTargetType.USER


@pytest.fixture
def moderator():
    return UserFactory(is_staff=True)


@pytest.fixture
def hidden_ad(member):
    ad = AdFactory(user=member)
    add_reports(AD, ad, 3)
    return ad


def get_report_statuses():
    return set(db.session.scalars(select(Report.status)))


@pytest.mark.parametrize(
    ("apply_decision", "expected_reason", "expected_status"),
    [
        (service.restore_item, None, ReportStatus.DISMISSED),
        (service.dismiss_reports, None, ReportStatus.DISMISSED),
        (service.remove_item, HiddenReason.REMOVED, ReportStatus.ACTIONED),
    ],
)
def test_decision_closes_reports(
    hidden_ad, moderator, apply_decision, expected_reason, expected_status
):
    apply_decision(AD, hidden_ad.id, moderator)

    assert hidden_ad.moderation_reason == expected_reason
    assert get_report_statuses() == {expected_status}


def test_decision_records_moderator_and_target(hidden_ad, moderator):
    service.remove_item(AD, hidden_ad.id, moderator)

    record = db.session.scalars(select(ModerationAction)).one()
    assert (record.action, record.moderator, record.target_id) == (
        ActionType.REMOVE,
        moderator,
        hidden_ad.id,
    )


def test_same_members_cannot_hide_restored_item(hidden_ad, moderator):
    reporters = [report.reporter for report in db.session.scalars(select(Report))]
    service.restore_item(AD, hidden_ad.id, moderator)

    for reporter in reporters:
        add_report(AD, hidden_ad, reporter)

    assert hidden_ad.moderation_reason is None


def test_three_other_members_can_hide_restored_item(hidden_ad, moderator):
    service.restore_item(AD, hidden_ad.id, moderator)

    add_reports(AD, hidden_ad, 3)

    assert hidden_ad.moderation_reason == HiddenReason.REPORTED


def test_dismissal_does_not_restore_removed_item(hidden_ad, moderator):
    service.remove_item(AD, hidden_ad.id, moderator)

    service.dismiss_reports(AD, hidden_ad.id, moderator)

    assert hidden_ad.moderation_reason == HiddenReason.REMOVED


def test_owner_sees_why_item_is_hidden(client, member_headers, hidden_ad):
    ad = client.get(f"/ads/{hidden_ad.id}", headers=member_headers).json

    assert (ad["status"], ad["hiddenReason"]) == ("hidden", "reported")


def test_member_can_be_reported_again_after_dismissal(member, moderator):
    reporter = add_report(USER, member).reporter
    service.dismiss_reports(USER, member.id, moderator)

    add_report(USER, member, reporter)

    assert get_report_statuses() == {ReportStatus.OPEN}


def test_suspension_hides_content_and_closes_reports(client, member, moderator):
    AdFactory(user=member)
    add_report(USER, member)

    service.suspend_member(member, moderator)
    db.session.commit()

    assert client.get("/ads").json["items"] == []
    assert get_report_statuses() == {ReportStatus.ACTIONED}


def test_reinstatement_shows_content_again(client, moderator):
    ad = AdFactory(user__status=UserStatus.SUSPENDED)

    service.reinstate_member(ad.user, moderator)
    db.session.commit()

    assert client.get(f"/ads/{ad.id}").status_code == 200


def test_moderator_cannot_suspend_self(moderator):
    with pytest.raises(InvalidInputError):
        service.suspend_member(moderator, moderator)


def test_member_cannot_be_removed_as_item(member, moderator):
    with pytest.raises(InvalidInputError):
        service.remove_item(USER, member.id, moderator)
