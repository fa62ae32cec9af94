from smtplib import SMTPRecipientsRefused

import pytest

from refolo.accounts.models import Language
from refolo.extensions import db
from refolo.moderation.models import ReportTargetType
from refolo.moderation.tasks import notify_staff
from tests.moderation.factories import add_report
from tests.support.factories import AdFactory, CrewPostFactory, UserFactory


@pytest.fixture
def reported_ad():
    ad = AdFactory()
    add_report(ReportTargetType.AD, ad)
    return ad


def test_each_staff_member_is_mailed_in_their_language(mailer, reported_ad):
    english_editor = UserFactory(is_staff=True)
    italian_editor = UserFactory(is_staff=True, language=Language.ITALIAN)

    notify_staff()

    assert {message.recipients[0]: message.subject for message in mailer.sent} == {
        english_editor.email: "Refolo: new reports to review (1)",
        italian_editor.email: "Refolo: nuove segnalazioni da verificare (1)",
    }


def test_publisher_is_mailed_while_there_is_no_staff(config, mailer, reported_ad):
    notify_staff()

    assert [message.recipients for message in mailer.sent] == [[config.publisher.email]]


def test_one_digest_lists_every_new_item(mailer, reported_ad):
    add_report(ReportTargetType.CREW, CrewPostFactory())

    notify_staff()

    [message] = mailer.sent
    assert "- An ad (spam)\n- A crew post (spam)" in message.body


def test_later_report_on_same_item_sends_nothing(mailer, reported_ad):
    notify_staff()
    add_report(ReportTargetType.AD, reported_ad)

    notify_staff()

    assert len(mailer.sent) == 1


def test_mail_is_retried_after_smtp_outage(mailer, reported_ad):
    mailer.error = ConnectionRefusedError()
    with pytest.raises(ConnectionRefusedError):
        notify_staff()
    db.session.rollback()
    mailer.error = None

    notify_staff()

    assert len(mailer.sent) == 1


def test_refused_address_is_not_retried(mailer, reported_ad):
    mailer.error = SMTPRecipientsRefused({})
    notify_staff()
    mailer.error = None

    notify_staff()

    assert mailer.sent == []
