"""A moderation queue: one crew post hidden by three reports, and a few open reports."""

from datetime import timedelta

from refolo.accounts.models import User
from refolo.clock import get_current_time, get_region_date
from refolo.crew.models import CrewPost, CrewPostType
from refolo.extensions import db
from refolo.moderation.models import ReportReason, ReportTargetType
from refolo.moderation.reports import create_report

SPAMMER_ID = "charter-deals"
HIDDEN_POST_ID = "paid-charter-crew"

# (target type, target id, reporter id, reason, note), newest first.
REPORTS = [
    ("ad", "ad-road-bike", "member2", "other", "I think this was sold weeks ago."),
    ("user", SPAMMER_ID, "member3", "fraud", "Keeps asking people for deposits."),
    ("crew", HIDDEN_POST_ID, "member5", "spam", None),
    ("crew", HIDDEN_POST_ID, "member3", "fraud", "The marina has never heard of this boat."),
    ("crew", HIDDEN_POST_ID, "member2", "fraud", "Wants money before naming the boat."),
]


def add_spam_post() -> None:
    now = get_current_time()
    spammer = User(
        id=SPAMMER_ID,
        email=f"{SPAMMER_ID}@refolo.test",
        display_name="Charter Deals",
        terms_accepted_at=now - timedelta(days=2),
        created_at=now - timedelta(days=2),
    )
    db.session.add(
        CrewPost(
            id=HIDDEN_POST_ID,
            user=spammer,
            type=CrewPostType.OFFER_A_BERTH,
            title="Free Atlantic crossing, deposit today",
            description="Last berths on a luxury catamaran. Send 400 euros today to hold yours.",
            from_date=get_region_date() + timedelta(days=20),
            to_date=get_region_date() + timedelta(days=45),
            port="Messina",
            places=6,
            created_at=now - timedelta(days=1),
        )
    )
    db.session.flush()


def seed_moderation() -> None:
    add_spam_post()
    for index, (target_type, target_id, reporter_id, reason, note) in enumerate(REPORTS):
        reporter = db.session.get_one(User, reporter_id)
        report = create_report(
            reporter, ReportTargetType(target_type), target_id, ReportReason(reason), note
        )
        report.created_at = get_current_time() - timedelta(hours=3 * index + 1)
    db.session.flush()
