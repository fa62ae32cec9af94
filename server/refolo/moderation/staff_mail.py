"""Tells staff about newly reported items."""

import logging
from collections.abc import Sequence
from smtplib import SMTPRecipientsRefused

from flask_mail import Message
from sqlalchemy import select

from refolo.accounts.models import Language, User, UserStatus
from refolo.context import get_config, get_services
from refolo.extensions import db
from refolo.moderation.models import Report, ReportReason, ReportTargetType

logger = logging.getLogger(__name__)

TEXTS_BY_LANGUAGE: dict[Language, dict[str, str]] = {
    Language.ENGLISH: {
        "subject": "Refolo: new reports to review ({report_count})",
        "introduction": "Members have reported:",
        "link": "Review them in the back office: {url}",
        ReportTargetType.AD: "An ad",
        ReportTargetType.CREW: "A crew post",
        ReportTargetType.REPORT: "A condition report",
        ReportTargetType.MESSAGE: "A message",
        ReportTargetType.USER: "A member",
        ReportReason.SPAM: "spam",
        ReportReason.OFFENSIVE: "offensive",
        ReportReason.FRAUD: "fraud",
        ReportReason.OTHER: "another reason",
    },
    Language.ITALIAN: {
        "subject": "Refolo: nuove segnalazioni da verificare ({report_count})",
        "introduction": "Gli utenti hanno segnalato:",
        "link": "Verifica nel back office: {url}",
        ReportTargetType.AD: "Un annuncio",
        ReportTargetType.CREW: "Un post della bacheca equipaggi",
        ReportTargetType.REPORT: "Un aggiornamento sulle condizioni",
        ReportTargetType.MESSAGE: "Un messaggio",
        ReportTargetType.USER: "Un utente",
        ReportReason.SPAM: "spam",
        ReportReason.OFFENSIVE: "offensivo",
        ReportReason.FRAUD: "truffa",
        ReportReason.OTHER: "altro motivo",
    },
}


def build_staff_mail(email: str, language: Language, reports: Sequence[Report]) -> Message:
    """The mail holds no text or name from members, so staff inboxes keep nothing to erase."""
    texts = TEXTS_BY_LANGUAGE[language]
    lines = [f"- {texts[report.target_type]} ({texts[report.reason]})" for report in reports]
    link = texts["link"].format(url=f"{get_config().public_url}/admin/")
    return Message(
        subject=texts["subject"].format(report_count=len(reports)),
        recipients=[email],
        body="\n\n".join([texts["introduction"], "\n".join(lines), link]),
    )


def get_staff_recipients() -> list[tuple[str, Language]]:
    """Return the staff's addresses and languages, or the publisher's until staff exist."""
    staff = db.session.scalars(select(User).where(User.is_staff, User.status == UserStatus.ACTIVE))
    recipients = [(user.email, user.language) for user in staff if user.email]
    return recipients or [(get_config().publisher.email, Language.ENGLISH)]


def notify_staff() -> None:
    """Send each recipient one digest. An SMTP outage raises and leaves the reports pending."""
    reports = db.session.scalars(
        select(Report)
        .where(Report.is_notification_pending)
        .order_by(Report.created_at)
        .with_for_update(skip_locked=True)
    ).all()
    if not reports:
        return

    for email, language in get_staff_recipients():
        try:
            get_services().send_mail(build_staff_mail(email, language, reports))
        except SMTPRecipientsRefused:
            # Retrying for one dead mailbox would repeat the digest to the others on every run.
            logger.warning("The SMTP server refused a staff address")
    for report in reports:
        report.is_notification_pending = False
