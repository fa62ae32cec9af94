"""Reports that go through the service, so that they hide their target. Each call commits."""

from refolo.extensions import db
from refolo.moderation.models import ReportReason
from refolo.moderation.reports import create_report
from tests.support.factories import UserFactory


def add_report(target_type, target, reporter=None):
    report = create_report(reporter or UserFactory(), target_type, target.id, ReportReason.SPAM)
    db.session.commit()
    return report


def add_reports(target_type, target, report_count):
    return [add_report(target_type, target) for _ in range(report_count)]
