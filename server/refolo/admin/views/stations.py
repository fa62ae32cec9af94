"""The keys with which weather stations upload readings."""

from collections.abc import Sequence
from typing import Any, ClassVar
from urllib.parse import urlsplit

from flask import flash, redirect, request, session
from flask.typing import ResponseReturnValue
from flask_admin.base import expose
from flask_admin.helpers import get_form_data, validate_form_on_submit
from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import joinedload
from wtforms import Form, SelectChoice, SelectField
from wtforms.validators import InputRequired

from refolo.admin.attention import get_reading_time_by_spot_id, is_station_silent
from refolo.admin.views.base import ListView
from refolo.admin.views.spots import list_spot_choices
from refolo.context import get_config
from refolo.extensions import db
from refolo.wind.models import Spot, Station
from refolo.wind.service import get_spot
from refolo.wind.stations import create_station, revoke_station

# Carries a new key across one redirect, so that reloading its page creates no second station.
NEW_STATION_SESSION_KEY = "new_station"
PLAIN_HTTP_PORT = 80


def list_station_spot_choices() -> list[SelectChoice]:
    return [SelectChoice("", "Choose a place"), *list_spot_choices(Spot.source_spot_id.is_(None))]


class StationForm(Form):
    spot_id = SelectField(
        "Where is the station?",
        [InputRequired("Choose a place.")],
        choices=list_station_spot_choices,
        description="Places that take their wind from another place aren’t listed.",
    )


class StationView(ListView[Station]):
    model_class = Station
    item_name = "station key"
    can_create = True
    load_options = (joinedload(Station.spot),)
    chip_labels: ClassVar = {"active": "Active", "revoked": "Revoked"}

    def build_chip_filters(self) -> dict[str, ColumnElement[bool]]:
        return {"active": Station.revoked_at.is_(None), "revoked": Station.revoked_at.is_not(None)}

    def build_ordering(self) -> Sequence[Any]:
        spot_name = select(Spot.name).where(Spot.id == Station.spot_id).scalar_subquery()
        return [spot_name, Station.created_at]

    def build_rows(self, items: Sequence[Station]) -> Sequence[Any]:
        """Return `(station, reading_time, is_silent)` tuples."""
        time_by_spot_id = get_reading_time_by_spot_id()
        pairs = [(station, time_by_spot_id.get(station.spot_id)) for station in items]
        return [(station, time, is_station_silent(time)) for station, time in pairs]

    @expose("/new/", methods=("GET", "POST"))
    def create_view(self) -> Any:
        form = StationForm(get_form_data())
        if not validate_form_on_submit(form):
            return self.render_form(
                "back_office/stations/form.html", form, return_url=self.get_return_url()
            )
        station, key = create_station(get_spot(form.spot_id.data))
        db.session.commit()
        session[NEW_STATION_SESSION_KEY] = {station.id: key}
        return redirect(self.get_url(".details_view", id=station.id))

    @expose("/details/")
    def details_view(self) -> Any:
        station = self.get_requested_item()
        public_url = urlsplit(get_config().public_url)
        # Consoles lack TLS. Behind an HTTPS address, the proxy accepts their uploads on port 80.
        console_port = public_url.port if public_url.scheme == "http" else None
        reading_time = get_reading_time_by_spot_id().get(station.spot_id)
        return self.render(
            "back_office/stations/details.html",
            station=station,
            key=session.pop(NEW_STATION_SESSION_KEY, {}).get(station.id),
            host=public_url.hostname,
            port=console_port or PLAIN_HTTP_PORT,
            reading_time=reading_time,
            is_silent=is_station_silent(reading_time),
        )

    @expose("/revoke/", methods=("GET", "POST"))
    def revoke_view(self) -> ResponseReturnValue:
        station = self.get_requested_item()
        if request.method != "POST":
            return self.render(
                "back_office/confirm.html",
                question=f"Revoke the key of the station at {station.spot.name}?",
                consequences=[
                    "Its uploads are refused at once. Past readings are kept.",
                    "Without another station, the live wind there becomes outdated and members’ "
                    "wind alerts for it stop.",
                    "This can’t be undone. To reconnect the station, create a new key.",
                ],
                action_label="Revoke key",
                cancel_url=self.get_url(".details_view", id=station.id),
            )
        revoke_station(station)
        db.session.commit()
        flash(f"The key of the station at {station.spot.name} was revoked.")
        return redirect(self.get_url(".index_view"))
