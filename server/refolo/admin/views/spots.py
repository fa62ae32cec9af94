"""Spots, weather stations and ports."""

from collections.abc import Sequence
from typing import Any, ClassVar

from sqlalchemy import ColumnElement, and_, delete, select
from wtforms import Form, RadioField, SelectChoice, ValidationError

from refolo.accounts.models import User
from refolo.admin.fields import (
    CheckboxListField,
    CodeListField,
    CoordinateField,
    OptionalSelectField,
    TextField,
    build_choices,
)
from refolo.admin.formatting import format_count
from refolo.admin.queries import count_rows
from refolo.admin.views.base import EditorView
from refolo.alerts.models import WindAlert
from refolo.conditions.models import ConditionReport
from refolo.context import get_config
from refolo.extensions import db
from refolo.sea.models import CurrentInfo, TideEvent, WeatherWarning
from refolo.wind.models import ForecastPoint, Spot, SpotKind, Station, WindReading, WindSport

# The column that refers to a spot, the singular noun of its rows, and what happens to them.
DEPENDENT_ROWS: list[tuple[Any, str, str]] = [
    (WindAlert.spot_id, "wind alert", "{} set by members will be deleted."),
    (ConditionReport.spot_id, "condition report", "{} by members will be deleted."),
    (User.home_spot_id, "member", "{} will lose their home spot."),
    (Spot.source_spot_id, "other spot", "{} will lose the live wind taken from here."),
    (WindReading.spot_id, "wind reading", "{} will be deleted."),
    (ForecastPoint.spot_id, "forecast hour", "{} will be deleted."),
    (TideEvent.port_id, "tide time", "{} will be deleted."),
    (CurrentInfo.port_id, "current prediction", "{} will be deleted."),
]


def get_latitude_range() -> tuple[float, float]:
    return get_config().region.south, get_config().region.north


def get_longitude_range() -> tuple[float, float]:
    return get_config().region.west, get_config().region.east


def list_spot_choices(*conditions: ColumnElement[bool]) -> list[SelectChoice]:
    spots = db.session.scalars(select(Spot).where(*conditions).order_by(Spot.name))
    return [SelectChoice(spot.id, spot.name) for spot in spots]


def count_active_stations(spot_id: str) -> int:
    return count_rows(Station, Station.spot_id == spot_id, Station.revoked_at.is_(None))


def build_exclusive_warning_filter(port: Spot) -> ColumnElement[bool]:
    """Match the warnings that cover `port` and no other port."""
    return and_(
        WeatherWarning.ports.any(Spot.id == port.id), ~WeatherWarning.ports.any(Spot.id != port.id)
    )


class SpotForm(Form):
    name = TextField("Name", 60)
    kind = RadioField(
        "Kind",
        choices=build_choices(SpotKind),
        coerce=SpotKind,
        default=SpotKind.SPOT,
        description="All kinds appear on the wind map. Only ports appear on the Sea tab.",
    )
    lat = CoordinateField("Latitude", get_latitude_range)
    lon = CoordinateField("Longitude", get_longitude_range)
    sports = CheckboxListField("Sports", choices=build_choices(WindSport))
    source_spot_id = OptionalSelectField(
        "Live wind comes from",
        description="A place without a station can show a nearby one’s readings, under its name.",
    )
    tide_datum = TextField(
        "Tide datum",
        40,
        is_required=False,
        description="The level that tide heights are measured from, such as LAT.",
    )
    warning_area_codes = CodeListField(
        "Warning area codes",
        description="The codes that official bulletins use for this port’s area, with commas "
        "between them. Imported warnings for these codes appear at this port.",
    )

    def __init__(self, formdata: Any, obj: Spot | None) -> None:
        super().__init__(formdata, obj)
        self.spot_id = obj.id if obj else ""
        self.source_spot_id.choices = [
            SelectChoice("", "Its own station, if it has one"),
            *list_spot_choices(Spot.id != self.spot_id, Spot.source_spot_id.is_(None)),
        ]

    def validate_source_spot_id(self, field: OptionalSelectField) -> None:
        if field.data is None:
            return
        # Readings are resolved through one link only, so a chain would show no wind.
        if count_rows(Spot, Spot.source_spot_id == self.spot_id):
            raise ValidationError(
                "Other places take their wind from this one, so it needs its own."
            )
        if count_active_stations(self.spot_id):
            raise ValidationError(
                "This place has its own station. Revoke that station’s key first."
            )


class SpotView(EditorView[Spot]):
    model_class = Spot
    form = SpotForm
    item_name = "place"
    title_attribute = "name"
    column_searchable_list = ("name",)
    chip_labels: ClassVar = {"all": "All", "spot": "Spots", "station": "Stations", "port": "Ports"}

    def build_chip_filters(self) -> dict[str, ColumnElement[bool]]:
        return {kind: Spot.kind == kind for kind in SpotKind}

    def build_ordering(self) -> Sequence[Any]:
        return [Spot.name, Spot.id]

    def build_rows(self, items: Sequence[Spot]) -> Sequence[Any]:
        """Pair each spot with the name of its source spot, or None."""
        name_by_id = {choice.value: choice.label for choice in list_spot_choices()}
        return [(spot, name_by_id.get(spot.source_spot_id or "")) for spot in items]

    def describe_deletion(self, item: Spot) -> list[str]:
        sentences = ["It disappears from the map and from every list in the app."]
        for column, noun, template in DEPENDENT_ROWS:
            if row_count := count_rows(column.class_, column == item.id):
                sentences.append(template.format(format_count(row_count, noun)))
        if key_count := count_active_stations(item.id):
            sentences.append(f"{format_count(key_count, 'station key')} will stop working.")
        if warning_count := count_rows(WeatherWarning, build_exclusive_warning_filter(item)):
            sentences.append(f"{format_count(warning_count, 'warning')} for it will be deleted.")
        return sentences

    def delete_item(self, item: Spot) -> None:
        # Left without a port, a staff warning would apply to the whole region.
        db.session.execute(delete(WeatherWarning).where(build_exclusive_warning_filter(item)))
        db.session.delete(item)
