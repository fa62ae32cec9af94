"""Threads of member1, two of them with unread messages."""

from datetime import timedelta

from refolo.accounts.models import User
from refolo.clock import get_current_time
from refolo.crew.models import CrewPost
from refolo.extensions import db
from refolo.market.models import Ad
from refolo.messaging.models import SubjectType, Thread, ThreadMembership
from refolo.messaging.service import add_memberships, send_message

# Each entry holds the age in minutes, whether the initiator sent it, and the text.
Script = list[tuple[int, bool, str]]

WINTER_SERIES_SCRIPT: Script = [
    (1610, True, "Hi Marco, is the trimmer's place still free? I've done two seasons on a J/80."),
    (1570, False, "It is! Have you flown a symmetric spinnaker?"),
    (1566, True, "Yes, mostly in light air."),
    (1565, True, "I can do both days."),
    (1540, False, "Perfect. Let me check with the rest of the crew tonight."),
    (14, False, "You're in. We meet at pontoon C at 08:30."),
    (13, False, "Bring warm layers, they're forecasting 18 knots from the north."),
]
NIGHT_RACE_SCRIPT: Script = [
    (190, True, "I'd like to navigate for you. I've raced the Strait at night four times."),
]
AD_SCRIPT: Script = [
    (4400, True, "Hello, is the dinghy still available?"),
    (4350, False, "Yes, you can come and see it at the weekend."),
    (4340, True, "Great, Saturday morning then. Thanks!"),
]


def add_thread(
    thread_id: str, subject: Ad | CrewPost, initiator_id: str, script: Script, unread_count: int
) -> None:
    thread = Thread(
        id=thread_id,
        subject_type=SubjectType.AD if isinstance(subject, Ad) else SubjectType.CREW,
        subject_id=subject.id,
        owner_id=subject.user_id,
        initiator_id=initiator_id,
    )
    add_memberships(thread)
    for age_minutes, is_from_initiator, text in script:
        sender = db.session.get_one(User, initiator_id if is_from_initiator else subject.user_id)
        message, _ = send_message(sender, thread_id, text, None)
        message.created_at = get_current_time() - timedelta(minutes=age_minutes)

    for user_id in thread.member_ids:
        membership = db.session.get_one(ThreadMembership, (thread_id, user_id))
        membership.last_activity_at = message.created_at
        membership.last_read_sequence = len(script) - (unread_count if user_id == "member1" else 0)


def seed_messaging() -> None:
    winter_series = db.session.get_one(CrewPost, "winter-series-crew")
    add_thread("winter-series", winter_series, "member1", WINTER_SERIES_SCRIPT, unread_count=2)

    night_race = db.session.get_one(CrewPost, "strait-night-race")
    add_thread("night-race", night_race, "member4", NIGHT_RACE_SCRIPT, unread_count=1)

    dinghy = db.session.get_one(Ad, "ad-dinghy")
    add_thread("dinghy-enquiry", dinghy, "member1", AD_SCRIPT, unread_count=0)
    db.session.flush()
