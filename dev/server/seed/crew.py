"""Posts on the crew board."""

from datetime import timedelta

from refolo.clock import get_current_time, get_region_date
from refolo.crew.models import CrewPost, CrewPostType
from refolo.extensions import db

# Newest first. `days` holds the offsets of fromDate and toDate from today.
POSTS = [
    {
        "id": "winter-series-crew",
        "user_id": "member2",
        "type": CrewPostType.SEEKING_CREW,
        "title": "Bow and trimmer for the winter series",
        "description": (
            "We race a 36-foot cruiser-racer and are two short for races 3 and 4. You should be "
            "comfortable with a symmetric spinnaker, but we care more about good company than "
            "about trophies.\n\nWe meet on the pontoon at 08:30 and are back by 16:00. Lunch and "
            "life jackets are on board; bring your own oilskins."
        ),
        "days": (6, 7),
        "port": "Messina",
        "places": 2,
    },
    {
        "id": "lipari-delivery",
        "user_id": "member3",
        "type": CrewPostType.OFFER_A_BERTH,
        "title": "Delivery to Lipari on a 42-footer",
        "description": (
            "Taking the boat to her summer mooring, with a night in Milazzo on the way. Two "
            "double cabins are free. We share food and fuel, and come back by hydrofoil."
        ),
        "days": (26, 28),
        "port": "Reggio Calabria",
        "places": 3,
    },
    {
        "id": "dinghy-sailor-request",
        "user_id": "member4",
        "type": CrewPostType.REQUEST,
        "title": "Dinghy sailor keen to learn keelboats",
        "description": (
            "Eight years in single-handers, free most weekends and happy to help with winter "
            "maintenance. I have my own gear and a car."
        ),
        "days": (22, 110),
        "port": "Scilla",
        "places": 1,
    },
    {
        "id": "strait-night-race",
        "user_id": "member1",
        "type": CrewPostType.SEEKING_CREW,
        "title": "Navigator for the night race",
        "description": (
            "Four of us on a 33-footer are looking for someone who knows the currents of the "
            "Strait. One training evening the week before."
        ),
        "days": (40, 41),
        "port": "Villa San Giovanni",
        "places": 1,
    },
    {
        "id": "costa-viola-day-sail",
        "user_id": "member5",
        "type": CrewPostType.OFFER_A_BERTH,
        "title": "Day sail along the Costa Viola",
        "description": "An easy day under the cliffs, weather permitting. Beginners are welcome.",
        "days": (14, 14),
        "port": "Bagnara Calabra",
        "places": 4,
    },
    {
        "id": "autumn-cup-crew",
        "user_id": "member1",
        "type": CrewPostType.SEEKING_CREW,
        "title": "Pit and mast for the club cup",
        "description": "Two windward-leeward races a day, and dinner at the club on Saturday.",
        "days": (-4, -3),
        "port": "Messina",
        "places": 2,
    },
]


def add_post(age: timedelta, days: tuple[int, int], **attributes: object) -> None:
    from_date, to_date = (get_region_date() + timedelta(days=offset) for offset in days)
    created_at = get_current_time() - age
    db.session.add(
        CrewPost(from_date=from_date, to_date=to_date, created_at=created_at, **attributes)
    )


def seed_crew() -> None:
    for index, post in enumerate(POSTS):
        add_post(timedelta(days=2 * index + 2), **post)
    db.session.flush()
