"""A fictional season that starts this week, and two members' saved events."""

from calendar import SATURDAY
from datetime import timedelta

from slugify import slugify

from refolo.clock import get_region_date
from refolo.events.models import Event, EventSport, SeasonEntry
from refolo.extensions import db

# (title, sport, start in days after next Saturday, day count, venue, organiser, description)
EVENTS = [
    ("Club series, races 1 and 2", EventSport.SAILING, -21, 2, "Messina", "Circolo Vela Falce",
     "The opening weekend of the club series, on windward-leeward courses off the harbour."),
    ("Club series, races 3 and 4", EventSport.SAILING, 0, 2, "Messina", "Circolo Vela Falce",
     "The second weekend of the club series for ORC cruisers and sportsboats, with one race a day "
     "on a windward-leeward course north of the harbour.\n\nThe skippers' briefing is at 09:30 "
     "and the first warning signal at 11:00. Single-weekend entries close on Thursday evening."),
    ("Seabed clean-up day", EventSport.DIVING, 7, 1, "Scilla", "Gorgonia Blu Diving",
     "Certified divers lift lost nets and litter from the foot of the castle rock, while a shore "
     "team sorts and weighs the haul.\n\nAir fills are free. Bring your card, gloves and a knife."),
    ("Two Seas gran fondo", EventSport.CYCLING, 15, 1, "Villa San Giovanni", "Pedale dei Due Mari",
     "From the ferry port to the Aspromonte beech woods and back, over 72 or 124 km.\n\nRoads are "
     "closed for the first hour. A medical certificate is required for the long course."),
    ("Pellaro big air open", EventSport.KITESURF, 21, 2, "Punta Pellaro", "Kite Club La Punta",
     "Seven-minute heats scored on the three best jumps, in open, women's and under-18 "
     "divisions.\n\nThe contest runs on whichever day first holds 22 knots."),
    ("Optimist zonal trophy", EventSport.SAILING, 29, 1, "Reggio Calabria", "Vela Fata Morgana",
     "Three races for cadets and juniors from both shores, close enough to the promenade for "
     "families to follow every mark rounding."),
    ("Strait crossing", EventSport.WINDSURF, 35, 1, "Torre Faro", "Tavole di Cariddi",
     "A long-distance race to the Calabrian shore and back, started at slack water and escorted "
     "across the shipping lane.\n\nA helmet, an impact vest and a tow line are compulsory."),
    ("Wingfoil demo weekend", EventSport.WINGFOIL, 42, 2, "Gallico", "Foil Lab Gallico",
     "Try this year's wings and foils, with tow-behind lessons for beginners in the morning and a "
     "friendly slalom when the thermal fills in."),
    ("Reading the currents", EventSport.OTHER, 48, 1, "Ganzirri", "Amici dei Laghi",
     "An evening with two harbour pilots on the north-going and south-going streams, their "
     "eddies, and how to use both. Entry is free, from 18:30."),
    ("Round the islands offshore race", EventSport.SAILING, 55, 3, "Messina", "Circolo Vela Falce",
     "A 140-mile course out of the Strait, round Stromboli and Vulcano, and home. Fully crewed "
     "and double-handed boats are scored separately."),
    ("Freediving depth meeting", EventSport.DIVING, 64, 1, "Bagnara Calabra", "Apnea Costa Viola",
     "Constant weight and free immersion, with announced depths to 60 m and a safety team on "
     "every line."),
    ("Capo Peloro slalom cup", EventSport.WINDSURF, 77, 2, "Capo Peloro", "Tavole di Cariddi",
     "Downwind slalom for fins and foils under the old pylon, with beach finishes."),
    ("Lighthouse coast ride", EventSport.CYCLING, 85, 1, "Capo dell'Armi", "Pedale dei Due Mari",
     "A relaxed 55 km ride along the Ionian shore, with a stop for granita at the turn."),
    ("Downwinder to the point", EventSport.KITESURF, 98, 1, "Gallico", "Kite Club La Punta",
     "Ten miles with the northerly behind you, three safety boats, and a bus back to the start."),
    ("Foil marathon", EventSport.WINGFOIL, 112, 1, "Punta Pellaro", "Foil Lab Gallico",
     "As many laps of a two-mile triangle as you can sail in ninety minutes, solo or in relay."),
    ("Lateen sail gathering", EventSport.SAILING, 126, 2, "Scilla", "Vela Fata Morgana",
     "Wooden working boats parade below the fishermen's quarter on Saturday and race on Sunday."),
]  # fmt: skip

EVENT_IDS_BY_USER_ID = {
    "member1": ["club-series-races-1-and-2", "club-series-races-3-and-4", "pellaro-big-air-open"],
    "member2": ["club-series-races-3-and-4", "round-the-islands-offshore-race"],
}


def seed_events() -> None:
    today = get_region_date()
    next_saturday = today + timedelta(days=(SATURDAY - today.weekday()) % 7)
    for title, sport, day_offset, day_count, venue, organiser, description in EVENTS:
        start_date = next_saturday + timedelta(days=day_offset)
        event = Event(
            id=slugify(title),
            title=title,
            sport=sport,
            start_date=start_date,
            end_date=start_date + timedelta(days=day_count - 1),
            venue=venue,
            organiser=organiser,
            description=description,
        )
        db.session.add(event)
    db.session.flush()

    for user_id, event_ids in EVENT_IDS_BY_USER_ID.items():
        db.session.add_all(
            SeasonEntry(user_id=user_id, event_id=event_id) for event_id in event_ids
        )
    db.session.flush()
